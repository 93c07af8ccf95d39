import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import type { LookupOptions } from '../../services/Tracker';
import type { AppContext } from '../../state/thunk';
import { lookUpShipment } from './lookUpShipment';
import type { Shipment } from './shipment';
import { listActiveShipments } from './shipmentQueries';
import { applyTrackedShipment, updateShipment } from './shipmentRepository';

const MIN_REFRESH_INTERVAL_SECONDS = 120;
/** The server responds from its cache for this long, so an earlier lookup brings nothing new. */
const CACHE_TTL_MINUTES = 30;
const MAX_NOT_FOUND_DAYS = 30;
/** The system ends a background task after 30 s. No lookup starts after this time. */
const BATCH_TIMEOUT_SECONDS = 15;

export type RefreshOutcome =
  | { type: 'refreshed' }
  | { type: 'throttled'; waitSeconds: number }
  | { type: 'failed'; code: ApiErrorCode }
  /** The batch reached BATCH_TIMEOUT_SECONDS before this shipment. */
  | { type: 'skipped' };

/** Tells whether opening the shipment should look it up. */
export function isRefreshDue({ status, staleReason, lastCheckedAt }: Shipment, now: Date): boolean {
  if (status === 'delivered') return false;
  return staleReason !== null || differenceInMinutes(now, lastCheckedAt) >= CACHE_TTL_MINUTES;
}

/** DHL deletes old numbers, and each lookup of one would spend its quota. */
function isNumberExpired({ staleReason, lastCheckedAt }: Shipment, now: Date): boolean {
  return (
    staleReason === 'shipment_not_found' &&
    differenceInDays(now, lastCheckedAt) >= MAX_NOT_FOUND_DAYS
  );
}

function getWaitSeconds({ lastRefreshedAt }: Shipment, now: Date): number {
  // A refresh in the future means that the device's clock was set back.
  if (lastRefreshedAt === null || new Date(lastRefreshedAt) > now) return 0;
  return Math.max(0, MIN_REFRESH_INTERVAL_SECONDS - differenceInSeconds(now, lastRefreshedAt));
}

/** Stores what the server returns. A failure leaves the saved data as it is. */
async function fetchShipment(
  { db, services }: AppContext,
  trackingNumber: string,
  options: LookupOptions,
): Promise<{ staleReason: ApiErrorCode | null; hasResult: boolean }> {
  try {
    const tracked = await lookUpShipment(services, trackingNumber, options);
    await applyTrackedShipment(db, tracked);
    return { staleReason: tracked.staleReason ?? null, hasResult: true };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { staleReason: error.body.code, hasResult: error.body.code === 'shipment_not_found' };
  }
}

export async function refreshShipment(
  context: AppContext,
  { shipment, ...options }: { shipment: Shipment } & LookupOptions,
): Promise<RefreshOutcome> {
  const { db, services } = context;
  // A background refresh neither delays the user's next one nor shows them a temporary failure.
  const isInteractive = options.mode !== 'background';
  const waitSeconds = getWaitSeconds(shipment, services.clock.now());
  if (isInteractive && waitSeconds > 0) return { type: 'throttled', waitSeconds };

  const { staleReason, hasResult } = await fetchShipment(context, shipment.trackingNumber, options);
  if (isInteractive) {
    const lastRefreshedAt = hasResult ? services.clock.now().toISOString() : null;
    await updateShipment(db, shipment.id, { staleReason, lastRefreshedAt });
  } else if (staleReason === 'shipment_not_found') {
    await updateShipment(db, shipment.id, { staleReason });
  }
  return staleReason ? { type: 'failed', code: staleReason } : { type: 'refreshed' };
}

/** Refreshes undelivered shipments one at a time, starting with the one whose data is oldest. */
export async function refreshActiveShipments(
  context: AppContext,
  options: LookupOptions,
): Promise<RefreshOutcome[]> {
  const { clock } = context.services;
  const startedAt = clock.now();
  const shipments = (await listActiveShipments(context.db))
    .filter((shipment) => !isNumberExpired(shipment, startedAt))
    .sort((first, second) => Date.parse(first.lastCheckedAt) - Date.parse(second.lastCheckedAt));

  const outcomes: RefreshOutcome[] = [];
  for (const shipment of shipments) {
    const hasTimedOut = differenceInSeconds(clock.now(), startedAt) >= BATCH_TIMEOUT_SECONDS;
    const outcome: RefreshOutcome = hasTimedOut
      ? { type: 'skipped' }
      : await refreshShipment(context, { shipment, ...options });
    outcomes.push(outcome);
    if (outcome.type === 'failed' && outcome.code === 'network') break;
  }
  return outcomes;
}

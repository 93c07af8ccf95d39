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
/** The server answers from its cache for this long, so an earlier lookup brings nothing new. */
const CACHE_TTL_MINUTES = 30;
/** DHL forgets old numbers, and each lookup of one would spend its quota. */
const MAX_UNANSWERED_DAYS = 30;
/** The system ends a background task after 30 s. No lookup starts after this time. */
const BATCH_TIMEOUT_SECONDS = 15;

export type RefreshOutcome =
  | { type: 'refreshed' }
  | { type: 'throttled'; waitSeconds: number }
  | { type: 'failed'; code: ApiErrorCode };

/** Tells whether opening the shipment should look it up. */
export function isRefreshDue({ status, staleReason, lastCheckedAt }: Shipment, now: Date): boolean {
  if (staleReason !== null) return true;
  return status !== 'delivered' && differenceInMinutes(now, lastCheckedAt) >= CACHE_TTL_MINUTES;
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
    const tracked = await lookUpShipment(services.tracker, trackingNumber, options);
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
  // The user did not ask for a background refresh, so it neither delays theirs nor shows its failure.
  const isInteractive = options.mode !== 'background';
  const waitSeconds = getWaitSeconds(shipment, services.clock.now());
  if (isInteractive && waitSeconds > 0) return { type: 'throttled', waitSeconds };

  const { staleReason, hasResult } = await fetchShipment(context, shipment.trackingNumber, options);
  if (isInteractive) {
    const lastRefreshedAt = hasResult ? services.clock.now().toISOString() : null;
    await updateShipment(db, shipment.id, { staleReason, lastRefreshedAt });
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
    .filter(({ lastCheckedAt }) => differenceInDays(startedAt, lastCheckedAt) < MAX_UNANSWERED_DAYS)
    .sort((first, second) => Date.parse(first.lastCheckedAt) - Date.parse(second.lastCheckedAt));

  const outcomes: RefreshOutcome[] = [];
  for (const shipment of shipments) {
    if (differenceInSeconds(clock.now(), startedAt) >= BATCH_TIMEOUT_SECONDS) break;
    const outcome = await refreshShipment(context, { shipment, ...options });
    outcomes.push(outcome);
    if (outcome.type === 'failed' && outcome.code === 'network') break;
  }
  return outcomes;
}

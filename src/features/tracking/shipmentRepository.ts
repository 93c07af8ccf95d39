import { v4 as createUuid } from 'uuid';

import type { Db } from '../../database/schema';
import { splitIntoBatches } from '../../database/splitIntoBatches';
import type { TrackedShipment } from '../../services/Tracker';
import { findLinkedQuote, writeQuoteLink } from './quoteLinkRepository';
import {
  getShipmentStage,
  type Shipment,
  type ShipmentEvent,
  type ShipmentWithEvents,
} from './shipment';
import { findShipmentByNumber, findShipmentWithEvents } from './shipmentQueries';

/** Everything that Undo needs. */
export interface DeletedShipment extends ShipmentWithEvents {
  quoteId: string | null;
}

function toCarrierColumns(tracked: TrackedShipment) {
  return {
    carrier: tracked.carrier,
    trackingNumber: tracked.trackingNumber,
    status: tracked.status,
    customsStage: tracked.customsStage ?? null,
    statusDescription: tracked.statusDescription ?? tracked.events[0]?.description ?? null,
    remark: tracked.remark ?? null,
    nextSteps: tracked.nextSteps ?? null,
    origin: tracked.origin ?? null,
    destination: tracked.destination ?? null,
    estimatedDelivery: tracked.estimatedDelivery ?? null,
    service: tracked.service ?? null,
    weightKg: tracked.weightKg ?? null,
    pieces: tracked.pieces ?? null,
    lastEventTimestamp: tracked.events[0]?.timestamp ?? null,
    lastCheckedAt: new Date(tracked.lastCheckedAt).toISOString(),
  };
}

function toEventRows(shipmentId: string, { events }: TrackedShipment): ShipmentEvent[] {
  return events.map(({ timestamp = null, location = null, description, statusCode }, position) => ({
    shipmentId,
    position,
    timestamp,
    location,
    description,
    statusCode,
  }));
}

async function insertEvents(db: Db, events: readonly ShipmentEvent[]): Promise<void> {
  for (const batch of splitIntoBatches(events)) {
    await db.insertInto('shipmentEvents').values(batch).execute();
  }
}

export async function replaceEvents(
  db: Db,
  shipmentId: string,
  events: readonly ShipmentEvent[],
): Promise<void> {
  await db.deleteFrom('shipmentEvents').where('shipmentId', '=', shipmentId).execute();
  await insertEvents(db, events);
}

export async function insertShipment(
  db: Db,
  { shipment, events }: ShipmentWithEvents,
): Promise<void> {
  await db.insertInto('shipments').values(shipment).execute();
  await insertEvents(db, events);
}

export async function updateShipment(
  db: Db,
  id: string,
  changes: Partial<Shipment>,
): Promise<void> {
  await db.updateTable('shipments').set(changes).where('id', '=', id).execute();
}

/** Saves the first lookup of a number and returns the new shipment's id. */
export async function createShipment(db: Db, tracked: TrackedShipment, now: Date): Promise<string> {
  const id = createUuid();
  const createdAt = now.toISOString();
  const shipment: Shipment = {
    ...toCarrierColumns(tracked),
    id,
    label: null,
    lastRefreshedAt: createdAt,
    staleReason: tracked.staleReason ?? null,
    hasUnseenChange: 0,
    createdAt,
    updatedAt: createdAt,
  };
  const events = toEventRows(id, tracked);
  await db
    .transaction()
    .execute((transaction) => insertShipment(transaction, { shipment, events }));
  return id;
}

/** Replaces DHL's data in the saved shipment with the same number, if there is one. */
export function applyTrackedShipment(db: Db, tracked: TrackedShipment): Promise<void> {
  const columns = toCarrierColumns(tracked);
  return db.transaction().execute(async (transaction) => {
    const saved = await findShipmentByNumber(transaction, tracked.trackingNumber);
    if (!saved) return;
    // A response can arrive after a newer push. A delivery is final, so it is never outdated.
    if (columns.lastCheckedAt < saved.lastCheckedAt && columns.status !== 'delivered') return;

    const hasChanged = getShipmentStage(columns) !== getShipmentStage(saved);
    await updateShipment(transaction, saved.id, {
      ...columns,
      staleReason: tracked.staleReason ? saved.staleReason : null,
      hasUnseenChange: hasChanged ? 1 : saved.hasUnseenChange,
    });
    await replaceEvents(transaction, saved.id, toEventRows(saved.id, tracked));
  });
}

/** Clears and returns the unseen changes in one statement, so each goes to exactly one caller. */
export function claimChangedShipments(db: Db): Promise<Shipment[]> {
  return db
    .updateTable('shipments')
    .set({ hasUnseenChange: 0 })
    .where('hasUnseenChange', '=', 1)
    .returningAll()
    .execute();
}

export function deleteShipment(db: Db, id: string): Promise<DeletedShipment | null> {
  return db.transaction().execute(async (transaction) => {
    const saved = await findShipmentWithEvents(transaction, id);
    const quote = await findLinkedQuote(transaction, id);
    await transaction.deleteFrom('shipments').where('id', '=', id).execute();
    return saved && { ...saved, quoteId: quote?.id ?? null };
  });
}

export function restoreShipment(db: Db, deleted: DeletedShipment, now: Date): Promise<void> {
  const { id, trackingNumber } = deleted.shipment;
  return db.transaction().execute(async (transaction) => {
    // The user can track the number again while Undo is still offered.
    await transaction
      .deleteFrom('shipments')
      .where('trackingNumber', '=', trackingNumber)
      .execute();
    await insertShipment(transaction, deleted);
    await writeQuoteLink(transaction, { shipmentId: id, quoteId: deleted.quoteId }, now);
  });
}

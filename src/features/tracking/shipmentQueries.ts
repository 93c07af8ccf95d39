import { sql } from 'kysely';

import type { Db } from '../../database/schema';
import type { Shipment, ShipmentWithEvents } from './shipment';

export const SHIPMENT_PAGE_SIZE = 50;

/** SQLite uses the index shipmentsInListOrder only for this literal expression. */
const isDelivered = sql<0 | 1>`(status = 'delivered')`;

function selectShipments(db: Db) {
  return db.selectFrom('shipments').selectAll();
}

/** Returns one page of the list: undelivered shipments first, each group newest first. */
export function listShipmentPage(db: Db, pageIndex: number): Promise<Shipment[]> {
  return selectShipments(db)
    .orderBy(isDelivered)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(SHIPMENT_PAGE_SIZE)
    .offset(pageIndex * SHIPMENT_PAGE_SIZE)
    .execute();
}

/** Returns the newest page of undelivered shipments, which are kept current without being opened. */
export function listActiveShipments(db: Db): Promise<Shipment[]> {
  return selectShipments(db)
    .where(isDelivered, '=', 0)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(SHIPMENT_PAGE_SIZE)
    .execute();
}

export function findShipmentById(db: Db, id: string): Promise<Shipment | undefined> {
  return selectShipments(db).where('id', '=', id).executeTakeFirst();
}

export function findShipmentByNumber(
  db: Db,
  trackingNumber: string,
): Promise<Shipment | undefined> {
  return selectShipments(db).where('trackingNumber', '=', trackingNumber).executeTakeFirst();
}

export async function findShipmentWithEvents(
  db: Db,
  id: string,
): Promise<ShipmentWithEvents | null> {
  const shipment = await findShipmentById(db, id);
  if (!shipment) return null;
  const events = await db
    .selectFrom('shipmentEvents')
    .selectAll()
    .where('shipmentId', '=', id)
    .orderBy('position')
    .execute();
  return { shipment, events };
}

import type { Insertable, Transaction } from 'kysely';

import type { DatabaseSchema, Db } from '../../../database/schema';
import { splitIntoBatches } from '../../../database/splitIntoBatches';
import type { ShipmentEventRow, ShipmentRow } from '../../../database/tables/shipments';
import { upsertQuotes } from '../../quotes/quoteRepository';
import { insertShipment, replaceEvents, updateShipment } from '../../tracking/shipmentRepository';
import type { ShipmentRecord } from '../backupFormat';
import type { ReportProgress } from '../progress';
import { listRecordsToWrite } from './mergePlan';
import type { RestorePlan } from './planRestore';

/** Writing a quote calculates it, so a larger batch would block the JavaScript thread. */
const QUOTE_BATCH_SIZE = 50;

/** A replace deletes the old row first, so it suits only tables that no foreign key references. */
async function replaceRows<
  Table extends 'drafts' | 'rateAlerts' | 'rateSnapshots' | 'productCosts',
>(db: Db, table: Table, rows: readonly Insertable<DatabaseSchema[Table]>[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await db.replaceInto(table).values(batch).execute();
  }
}

/** A restored status is not a change to notify, and the shipment can be refreshed at once. */
function buildShipmentRow({ events, ...columns }: ShipmentRecord): ShipmentRow {
  return { ...columns, lastRefreshedAt: null, staleReason: null, hasUnseenChange: 0 };
}

function buildEventRows({ id, events }: ShipmentRecord): ShipmentEventRow[] {
  return events.map((event, position) => ({ ...event, shipmentId: id, position }));
}

function insertShipmentRecord(db: Db, record: ShipmentRecord): Promise<void> {
  return insertShipment(db, { shipment: buildShipmentRow(record), events: buildEventRows(record) });
}

async function updateShipmentRecord(db: Db, record: ShipmentRecord): Promise<void> {
  await updateShipment(db, record.id, buildShipmentRow(record));
  await replaceEvents(db, record.id, buildEventRows(record));
}

/** Writes all of `plan` except the settings, which are not in the database. */
export async function writePlan(
  transaction: Transaction<DatabaseSchema>,
  plan: RestorePlan,
  reportProgress: ReportProgress,
): Promise<void> {
  const quoteBatches = splitIntoBatches(listRecordsToWrite(plan.quotes), QUOTE_BATCH_SIZE);
  const draftRows = plan.drafts.added.map(({ key, draft }) => ({
    key,
    content: JSON.stringify(draft),
  }));
  const steps = [
    ...plan.shipments.added.map((record) => () => insertShipmentRecord(transaction, record)),
    ...plan.shipments.updated.map((record) => () => updateShipmentRecord(transaction, record)),
    ...quoteBatches.map((batch) => () => upsertQuotes(transaction, batch)),
    () => replaceRows(transaction, 'drafts', draftRows),
    () => replaceRows(transaction, 'rateAlerts', listRecordsToWrite(plan.rateAlerts)),
    () => replaceRows(transaction, 'rateSnapshots', listRecordsToWrite(plan.rateSnapshots)),
    () => replaceRows(transaction, 'productCosts', listRecordsToWrite(plan.productCosts)),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await reportProgress((index + 1) / steps.length);
  }
}

import type { Db } from '../../database/schema';
import type { DraftsRootState } from '../calculator/draft/draftsSlice';
import type { Quote } from '../quotes/quote';
import { listQuotes } from '../quotes/quoteRepository';
import { listAlerts } from '../rate-alerts/rateAlertRepository';
import type { SettingsRootState } from '../settings/settingsSlice';
import type { BackupData, ShipmentRecord } from './backupFormat';
import type { ReportProgress } from './progress';

const QUOTE_PAGE_SIZE = 250;

/** Drafts and settings are read from Redux, which is ahead of their storage. */
export type BackupRootState = DraftsRootState & SettingsRootState;

export type RecordCounts = Record<'quotes' | 'scenarios' | 'shipments' | 'rateAlerts', number>;

export async function countRecords(db: Db): Promise<RecordCounts> {
  const rowCount = db.fn.countAll<number>().as('rowCount');
  const quotes = await db
    .selectFrom('quotes')
    .select(({ fn }) => [rowCount, fn.count<number>('parentQuoteId').as('scenarioCount')])
    .executeTakeFirstOrThrow();
  const shipments = await db.selectFrom('shipments').select(rowCount).executeTakeFirstOrThrow();
  const rateAlerts = await db.selectFrom('rateAlerts').select(rowCount).executeTakeFirstOrThrow();
  return {
    quotes: quotes.rowCount - quotes.scenarioCount,
    scenarios: quotes.scenarioCount,
    shipments: shipments.rowCount,
    rateAlerts: rateAlerts.rowCount,
  };
}

/** Returns every base quote and scenario, in id order. */
export async function readAllQuotes(db: Db, reportProgress: ReportProgress): Promise<Quote[]> {
  const counts = await countRecords(db);
  const quotes: Quote[] = [];
  while (true) {
    const page = await listQuotes(db, { afterId: quotes.at(-1)?.id, limit: QUOTE_PAGE_SIZE });
    if (page.length === 0) return quotes;
    quotes.push(...page);
    await reportProgress(quotes.length / (counts.quotes + counts.scenarios));
  }
}

/** Omits the columns that describe this device's refreshes and notifications. */
export async function readShipmentRecords(db: Db): Promise<ShipmentRecord[]> {
  const shipments = await db.selectFrom('shipments').selectAll().orderBy('id').execute();
  const events = await db.selectFrom('shipmentEvents').selectAll().orderBy('position').execute();

  const recordsById = new Map<string, ShipmentRecord>();
  for (const { lastRefreshedAt, staleReason, hasUnseenChange, ...shipment } of shipments) {
    recordsById.set(shipment.id, { ...shipment, events: [] });
  }
  for (const { shipmentId, position, ...event } of events) {
    recordsById.get(shipmentId)?.events.push(event);
  }
  return [...recordsById.values()];
}

/** Reads in one transaction, so that a concurrent write cannot leave a dangling reference. */
export function readDeviceData(
  db: Db,
  { settings, drafts }: BackupRootState,
  reportProgress: ReportProgress,
): Promise<BackupData> {
  return db.transaction().execute(async (transaction) => ({
    settings,
    quotes: await readAllQuotes(transaction, reportProgress),
    drafts: Object.entries(drafts).map(([key, draft]) => ({ key, draft })),
    shipments: await readShipmentRecords(transaction),
    rateAlerts: await listAlerts(transaction),
    rateSnapshots: await transaction
      .selectFrom('rateSnapshots')
      .selectAll()
      .orderBy('id')
      .execute(),
    productCosts: await transaction.selectFrom('productCosts').selectAll().orderBy('id').execute(),
  }));
}

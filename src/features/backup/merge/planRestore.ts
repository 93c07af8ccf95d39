import type { Db } from '../../../database/schema';
import { findLatestOfficialSnapshot } from '../../exchange-rate/rateRepository';
import { listAlerts } from '../../rate-alerts/rateAlertRepository';
import type { Settings } from '../../settings/settingsSchema';
import type { BackupData, BackupSection } from '../backupFormat';
import { readShipmentRecords, type BackupRootState } from '../readDeviceData';
import { groupByOutcome, planMergeById, type MergePlan } from './mergePlan';
import { findNewerQuoteIds, planQuotes, QUOTE_VERSION_COLUMNS } from './planQuotes';
import { planRateAlerts } from './planRateAlerts';
import { planShipments } from './planShipments';

export type RestorePlan = { settings: MergePlan<Settings> } & {
  [Section in Exclude<BackupSection, 'settings'>]: MergePlan<BackupData[Section][number]>;
};

/** Decides what restoring `backup` does to each record. It writes nothing. */
export async function planRestore(
  db: Db,
  state: BackupRootState,
  backup: BackupData,
): Promise<RestorePlan> {
  const localQuotes = await db.selectFrom('quotes').select(QUOTE_VERSION_COLUMNS).execute();
  const localSnapshots = await db.selectFrom('rateSnapshots').selectAll().execute();
  const localCosts = await db.selectFrom('productCosts').selectAll().execute();
  const currentSnapshot = await findLatestOfficialSnapshot(db);

  const shipments = planShipments(await readShipmentRecords(db), backup.shipments);
  const incomingQuotes = backup.quotes.map((quote) => {
    const localId = quote.shipmentId && shipments.localIdsByIncomingId.get(quote.shipmentId);
    return localId ? { ...quote, shipmentId: localId } : quote;
  });
  // The draft of a saved quote has the quote's id as its key, and would hide a later save.
  const outdatedDraftKeys = findNewerQuoteIds(localQuotes, backup.quotes);

  return {
    quotes: planQuotes(localQuotes, incomingQuotes),
    shipments: shipments.plan,
    rateAlerts: planRateAlerts(await listAlerts(db), backup.rateAlerts, currentSnapshot?.rate),
    rateSnapshots: planMergeById(localSnapshots, backup.rateSnapshots, (row) => row.fetchedAt),
    productCosts: planMergeById(localCosts, backup.productCosts, (row) => row.updatedAt),
    drafts: groupByOutcome(backup.drafts, ({ key }) =>
      key in state.drafts || outdatedDraftKeys.has(key) ? 'kept' : 'added',
    ),
    settings: groupByOutcome([backup.settings], ({ updatedAt }) =>
      (updatedAt ?? '') > (state.settings.updatedAt ?? '') ? 'updated' : 'kept',
    ),
  };
}

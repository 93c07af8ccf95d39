import type { Migration } from '../applyMigrations';
import { rateSnapshotsMigration } from './001_rateSnapshots';
import { draftsMigration } from './002_drafts';
import { quotesMigration } from './003_quotes';
import { rateAlertsMigration } from './004_rateAlerts';
import { shipmentsMigration } from './005_shipments';
import { productCostsMigration } from './006_productCosts';
import { accountMigration } from './007_account';
import { formDraftsMigration } from './008_formDrafts';

/** A released migration never changes, and a new one goes last. */
export const migrations: readonly Migration[] = [
  rateSnapshotsMigration,
  draftsMigration,
  quotesMigration,
  rateAlertsMigration,
  shipmentsMigration,
  productCostsMigration,
  accountMigration,
  formDraftsMigration,
];

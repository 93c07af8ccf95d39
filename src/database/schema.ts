import type { Kysely } from 'kysely';

import type { AccountRow } from './tables/account';
import type { DraftRow } from './tables/drafts';
import type { FormDraftRow } from './tables/formDrafts';
import type { ProductCostRow } from './tables/productCosts';
import type { QuoteProductRow, QuoteRow } from './tables/quotes';
import type { RateAlertRow } from './tables/rateAlerts';
import type { RateSnapshotRow } from './tables/rateSnapshots';
import type { ShipmentEventRow, ShipmentRow } from './tables/shipments';

/** Decimals are text, instants are ISO 8601 text in UTC, and booleans are 0 or 1. */
export interface DatabaseSchema {
  rateSnapshots: RateSnapshotRow;
  drafts: DraftRow;
  quotes: QuoteRow;
  quoteProducts: QuoteProductRow;
  rateAlerts: RateAlertRow;
  shipments: ShipmentRow;
  shipmentEvents: ShipmentEventRow;
  productCosts: ProductCostRow;
  account: AccountRow;
  formDrafts: FormDraftRow;
}

export type Db = Kysely<DatabaseSchema>;

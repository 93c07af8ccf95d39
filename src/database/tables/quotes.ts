export interface QuoteRow extends DerivedQuoteColumns {
  id: string;
  /** This and `scenarioName` are set on a scenario and null on a base quote. */
  parentQuoteId: string | null;
  scenarioName: string | null;
  shipmentId: string | null;
  supplier: string;
  notes: string;
  rateFetchedAt: string;
  createdAt: string;
  updatedAt: string;
  /** The `QuoteInput` as JSON: the items, the costs, the exchange rate and the tax rates. */
  input: string;
}

/** Computed on every write, so that a list neither parses `input` nor calculates. */
interface DerivedQuoteColumns {
  supplierKey: string;
  searchText: string;
  /** The first product name that is not blank, or ''. */
  productName: string;
  itemCount: number;
  route: 'exempt' | 'simplified';
  totalCostPen: string;
  taxesUsd: string;
  customsPaymentPen: string;
  marginPct: string | null;
  hasPartialMargin: 0 | 1;
}

/** One row for each distinct product name in a base quote. Derived from `QuoteRow.input`. */
export interface QuoteProductRow {
  productKey: string;
  quoteId: string;
  /** The quote's `createdAt`. */
  createdAt: string;
  productName: string;
}

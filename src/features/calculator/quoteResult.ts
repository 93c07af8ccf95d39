import type { Measures } from './measureItems';
import type { QuoteInput } from './quoteInput';

export type QuoteRoute = 'exempt' | 'simplified';

export const COST_COMPONENTS = ['product', 'freight', 'taxes', 'other'] as const;

export type CostComponent = (typeof COST_COMPONENTS)[number];

/** The figures of the whole shipment that the result bar, lists and comparisons show. */
export interface QuoteTotals {
  route: QuoteRoute;
  exceedsSimplifiedLimit: boolean;
  fobUsd: string;
  taxesUsd: string;
  /** The taxes at `rateUsed`. */
  customsPaymentPen: string;
  totalCostPen: string;
  /** Over all units. In a quote with one item, it is that item's unit cost. */
  averageUnitCostPen: string;
  /** This and the margins cover the items with a selling price, and are null without any. */
  projectedIncomePen: string | null;
  marginTotalPen: string | null;
  marginPct: string | null;
  /** Some items have a selling price and others do not. */
  hasPartialMargin: boolean;
}

export interface QuoteItemResult {
  /** The item's unrounded share of the quote's `totalCostPen`. */
  totalCostPen: string;
  unitCostPen: string;
  marginUnitPen: string | null;
  marginPct: string | null;
}

/** Only the three taxes are rounded to the cent. */
export interface QuoteResult extends QuoteTotals {
  insuranceUsd: string;
  cifUsd: string;
  adValoremUsd: string;
  ipmUsd: string;
  igvUsd: string;
  /** The IGV and IPM that an IGV filer pays at customs and recovers. It is not a cost. */
  taxCreditPen: string;
  /** `totalCostPen` plus `taxCreditPen`. */
  cashOutlayPen: string;
  totalCostUsd: string;
  /** The terms of `totalCostPen`. `freight` includes paid insurance. */
  costComponentsPen: Record<CostComponent, string>;
  marginTotalUsd: string | null;
  items: QuoteItemResult[];
  /** The measure by which freight was allocated to `items`. */
  freightBasis: keyof Measures;
}

export interface CalculatedQuote {
  input: QuoteInput;
  result: QuoteResult;
}

/** Whether a margin, as an amount or a percentage, is negative. */
export function isLoss(margin: string): boolean {
  return Number(margin) < 0;
}

import { calculateQuoteTotals } from '../../calculator/calculateQuote';
import { Decimal, toDecimalString } from '../../calculator/decimal';
import { countUnits } from '../../calculator/measureItems';
import type { QuoteInput, QuoteItemInput } from '../../calculator/quoteInput';
import type { QuoteTotals } from '../../calculator/quoteResult';
import { hasSalePrice } from '../../calculator/saleTerms';

/** One of several versions of a quote that are shown side by side. */
export interface Variant {
  name: string;
  input: QuoteInput;
  totals: QuoteTotals;
  /** Over the units that have a selling price. Null without any. */
  averageUnitMarginPen: string | null;
}

export function divideAmongUnits(total: string, items: readonly QuoteItemInput[]): string {
  return toDecimalString(new Decimal(total).div(countUnits(items)));
}

export function calculateVariant(name: string, input: QuoteInput): Variant {
  const totals = calculateQuoteTotals(input);
  const averageUnitMarginPen =
    totals.marginTotalPen &&
    divideAmongUnits(totals.marginTotalPen, input.items.filter(hasSalePrice));
  return { name, input, totals, averageUnitMarginPen };
}

import { calculateQuote } from '../calculateQuote';
import { applyPercent, Decimal, dropGuardDigits, ZERO } from '../decimal';
import type { QuoteInput } from '../quoteInput';
import { getSaleTerms } from '../saleTerms';

/**
 * Returns, for each item, the lowest selling price in whole cents with a margin of at least
 * `targetMarginPct`. An entry is null for an item that costs nothing. The result is null when the
 * target and the selling fee together take the whole price.
 */
export function solveSalePrices(
  input: QuoteInput,
  targetMarginPct: string,
): (string | null)[] | null {
  const { netFraction, feeFraction } = getSaleTerms(input);
  const costFraction = netFraction
    .minus(applyPercent(netFraction, targetMarginPct))
    .minus(feeFraction);
  if (dropGuardDigits(costFraction).lte(ZERO)) {
    return null;
  }
  return calculateQuote(input).items.map(({ unitCostPen }) => {
    const salePricePen = dropGuardDigits(new Decimal(unitCostPen).div(costFraction));
    return salePricePen.eq(ZERO) ? null : salePricePen.toFixed(2, Decimal.roundUp);
  });
}

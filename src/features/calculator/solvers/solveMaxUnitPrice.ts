import { calculateQuoteTotals } from '../calculateQuote';
import { FOB_LIMITS_USD } from '../customsRates';
import { Decimal, ONE_HUNDREDTH } from '../decimal';
import type { QuoteInput } from '../quoteInput';
import type { QuoteTotals } from '../quoteResult';

export interface MaxUnitPrice {
  /** In the quote's `inputCurrency`. */
  unitPrice: string;
  /** What one more cent would cross. */
  limitedBy: 'targetMargin' | 'exemptLimit' | 'simplifiedLimit';
}

function findLimit(totals: QuoteTotals, nextTotals: QuoteTotals): MaxUnitPrice['limitedBy'] {
  if (nextTotals.exceedsSimplifiedLimit) {
    return 'simplifiedLimit';
  }
  return nextTotals.route === totals.route ? 'targetMargin' : 'exemptLimit';
}

/**
 * Returns the highest supplier price in whole cents that keeps `targetMarginPct` within the
 * simplified limit. The result is null if the quote has several items or no such price is positive.
 *
 * The margin never rises with the price, not even where taxes begin, so a binary search over the
 * real calculation needs no inverse formula and no special case for the exempt limit.
 */
export function solveMaxUnitPrice(input: QuoteInput, targetMarginPct: string): MaxUnitPrice | null {
  if (input.items.length !== 1) {
    return null;
  }

  function calculateTotalsAt(priceCents: number): QuoteTotals {
    const unitPrice = ONE_HUNDREDTH.times(priceCents).toFixed();
    return calculateQuoteTotals({
      ...input,
      items: input.items.map((item) => ({ ...item, unitPrice })),
    });
  }

  function isFeasible(priceCents: number): boolean {
    const { marginPct, exceedsSimplifiedLimit } = calculateTotalsAt(priceCents);
    return (
      !exceedsSimplifiedLimit && marginPct !== null && new Decimal(marginPct).gte(targetMarginPct)
    );
  }

  let feasibleCents = 0;
  // One unit at this price exceeds the simplified limit in either currency.
  let infeasibleCents = new Decimal(FOB_LIMITS_USD.simplified)
    .plus(1)
    .times(input.rateUsed)
    .times(100)
    .round()
    .toNumber();
  while (infeasibleCents - feasibleCents > 1) {
    const middleCents = Math.floor((feasibleCents + infeasibleCents) / 2);
    if (isFeasible(middleCents)) {
      feasibleCents = middleCents;
    } else {
      infeasibleCents = middleCents;
    }
  }
  if (feasibleCents === 0) {
    return null;
  }
  return {
    unitPrice: ONE_HUNDREDTH.times(feasibleCents).toFixed(2),
    limitedBy: findLimit(calculateTotalsAt(feasibleCents), calculateTotalsAt(infeasibleCents)),
  };
}

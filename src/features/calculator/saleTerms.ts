import { applyPercent, Decimal, ONE, ZERO } from './decimal';
import type { QuoteInput, QuoteItemInput } from './quoteInput';

/** Fractions of the full selling price. */
export interface SaleTerms {
  /** What remains after the IGV and IPM that an IGV filer owes on a sale. */
  netFraction: Decimal;
  feeFraction: Decimal;
}

export interface Margin {
  amountPen: Decimal;
  /** Over the net income. */
  percent: Decimal;
}

export function getSaleTerms({
  taxRegime,
  taxRates,
  sellingFeePct,
}: Pick<QuoteInput, 'taxRegime' | 'taxRates' | 'sellingFeePct'>): SaleTerms {
  const salesTaxPct =
    taxRegime === 'igvFiler' ? new Decimal(taxRates.igvPct).plus(taxRates.ipmPct) : ZERO;
  return {
    netFraction: ONE.div(ONE.plus(applyPercent(ONE, salesTaxPct))),
    feeFraction: applyPercent(ONE, sellingFeePct ?? ZERO),
  };
}

/** A selling price of 0 means that the item is not for sale. */
export function hasSalePrice(item: QuoteItemInput): boolean {
  return Number(item.salePricePen) > 0;
}

/** Returns null when `incomePen` is zero: goods that are not sold make no loss. */
export function calculateMargin(
  incomePen: Decimal,
  costPen: Decimal,
  terms: SaleTerms,
): Margin | null {
  if (incomePen.eq(ZERO)) {
    return null;
  }
  const netIncomePen = incomePen.times(terms.netFraction);
  const amountPen = netIncomePen.minus(incomePen.times(terms.feeFraction)).minus(costPen);
  return { amountPen, percent: amountPen.times(100).div(netIncomePen) };
}

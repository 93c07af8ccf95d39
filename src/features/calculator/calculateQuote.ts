import { calculateLandedCost, type LandedCost } from './calculateLandedCost';
import { createCostAllocator } from './createCostAllocator';
import { Decimal, toDecimalString, ZERO } from './decimal';
import { getFreightBasis, sumOverUnits } from './measureItems';
import type { QuoteInput } from './quoteInput';
import type { QuoteItemResult, QuoteResult, QuoteTotals } from './quoteResult';
import { calculateMargin, getSaleTerms, hasSalePrice } from './saleTerms';

export type { QuoteInput, QuoteResult };

function buildTotals(input: QuoteInput, cost: LandedCost): QuoteTotals {
  const { customs, componentsPen } = cost;
  const pricedItems = input.items.filter(hasSalePrice);
  const hasPartialMargin = pricedItems.length > 0 && pricedItems.length < input.items.length;
  const pricedCostPen = hasPartialMargin
    ? createCostAllocator(input, cost)(pricedItems)
    : cost.totalPen;
  const incomePen = sumOverUnits(pricedItems, 'salePricePen');
  const margin = calculateMargin(incomePen, pricedCostPen, getSaleTerms(input));

  return {
    route: customs.route,
    exceedsSimplifiedLimit: customs.exceedsSimplifiedLimit,
    fobUsd: toDecimalString(customs.fobUsd),
    insuranceUsd: toDecimalString(customs.insuranceUsd),
    cifUsd: toDecimalString(customs.cifUsd),
    adValoremUsd: toDecimalString(customs.adValoremUsd),
    ipmUsd: toDecimalString(customs.ipmUsd),
    igvUsd: toDecimalString(customs.igvUsd),
    taxesUsd: toDecimalString(customs.taxesUsd),
    customsPaymentPen: toDecimalString(customs.taxesUsd.times(input.rateUsed)),
    taxCreditPen: toDecimalString(cost.taxCreditPen),
    cashOutlayPen: toDecimalString(cost.totalPen.plus(cost.taxCreditPen)),
    totalCostUsd: toDecimalString(cost.totalPen.div(input.rateUsed)),
    totalCostPen: toDecimalString(cost.totalPen),
    averageUnitCostPen: toDecimalString(cost.totalPen.div(cost.measures.quantity)),
    costComponentsPen: {
      product: toDecimalString(componentsPen.product),
      freight: toDecimalString(componentsPen.freight),
      taxes: toDecimalString(componentsPen.taxes),
      other: toDecimalString(componentsPen.other),
    },
    projectedIncomePen: margin && toDecimalString(incomePen),
    marginTotalPen: margin && toDecimalString(margin.amountPen),
    marginTotalUsd: margin && toDecimalString(margin.amountPen.div(input.rateUsed)),
    marginPct: margin && toDecimalString(margin.percent),
    hasPartialMargin,
  };
}

function buildItemResults(input: QuoteInput, cost: LandedCost): QuoteItemResult[] {
  const allocateCost = createCostAllocator(input, cost);
  const saleTerms = getSaleTerms(input);

  return input.items.map((item) => {
    const unitCostPen = allocateCost([{ ...item, quantity: 1 }]);
    const margin = calculateMargin(new Decimal(item.salePricePen ?? ZERO), unitCostPen, saleTerms);
    return {
      totalCostPen: toDecimalString(unitCostPen.times(item.quantity)),
      unitCostPen: toDecimalString(unitCostPen),
      marginUnitPen: margin && toDecimalString(margin.amountPen),
      marginPct: margin && toDecimalString(margin.percent),
    };
  });
}

export function calculateQuote(input: QuoteInput): QuoteResult {
  const cost = calculateLandedCost(input);
  return {
    ...buildTotals(input, cost),
    items: buildItemResults(input, cost),
    freightBasis: getFreightBasis(cost.measures),
  };
}

/** `calculateQuote` without the per-item results, which are most of its cost on a long quote. */
export function calculateQuoteTotals(input: QuoteInput): QuoteTotals {
  return buildTotals(input, calculateLandedCost(input));
}

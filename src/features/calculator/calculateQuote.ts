import { calculateLandedCost, type LandedCost } from './calculateLandedCost';
import { createCostAllocator } from './createCostAllocator';
import { Decimal, toDecimalString, ZERO } from './decimal';
import { getFreightBasis, sumOverUnits } from './measureItems';
import type { QuoteInput } from './quoteInput';
import type { QuoteItemResult, QuoteResult, QuoteTotals } from './quoteResult';
import { calculateMargin, getSaleTerms, hasSalePrice, type Margin } from './saleTerms';

export type { QuoteInput, QuoteResult };

/** The sale of the items that have a selling price. */
interface Sale {
  incomePen: Decimal;
  margin: Margin | null;
  isPartial: boolean;
}

function calculateSale(input: QuoteInput, cost: LandedCost): Sale {
  const pricedItems = input.items.filter(hasSalePrice);
  const isPartial = pricedItems.length > 0 && pricedItems.length < input.items.length;
  const costPen = isPartial ? createCostAllocator(input, cost)(pricedItems) : cost.totalPen;
  const incomePen = sumOverUnits(pricedItems, 'salePricePen');
  return { incomePen, margin: calculateMargin(incomePen, costPen, getSaleTerms(input)), isPartial };
}

function buildTotals(input: QuoteInput, cost: LandedCost, sale: Sale): QuoteTotals {
  const { customs } = cost;
  const { margin } = sale;
  return {
    route: customs.route,
    exceedsSimplifiedLimit: customs.exceedsSimplifiedLimit,
    fobUsd: toDecimalString(customs.fobUsd),
    taxesUsd: toDecimalString(customs.taxesUsd),
    customsPaymentPen: toDecimalString(customs.taxesUsd.times(input.rateUsed)),
    totalCostPen: toDecimalString(cost.totalPen),
    averageUnitCostPen: toDecimalString(cost.totalPen.div(cost.measures.quantity)),
    projectedIncomePen: margin && toDecimalString(sale.incomePen),
    marginTotalPen: margin && toDecimalString(margin.amountPen),
    marginPct: margin && toDecimalString(margin.percent),
    hasPartialMargin: sale.isPartial,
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
  const sale = calculateSale(input, cost);
  const { customs, componentsPen } = cost;
  return {
    ...buildTotals(input, cost, sale),
    insuranceUsd: toDecimalString(customs.insuranceUsd),
    cifUsd: toDecimalString(customs.cifUsd),
    adValoremUsd: toDecimalString(customs.adValoremUsd),
    ipmUsd: toDecimalString(customs.ipmUsd),
    igvUsd: toDecimalString(customs.igvUsd),
    taxCreditPen: toDecimalString(cost.taxCreditPen),
    cashOutlayPen: toDecimalString(cost.totalPen.plus(cost.taxCreditPen)),
    totalCostUsd: toDecimalString(cost.totalPen.div(input.rateUsed)),
    costComponentsPen: {
      product: toDecimalString(componentsPen.product),
      freight: toDecimalString(componentsPen.freight),
      taxes: toDecimalString(componentsPen.taxes),
      other: toDecimalString(componentsPen.other),
    },
    marginTotalUsd: sale.margin && toDecimalString(sale.margin.amountPen.div(input.rateUsed)),
    items: buildItemResults(input, cost),
    freightBasis: getFreightBasis(cost.measures),
  };
}

/** The part of `calculateQuote` that runs on each keystroke. */
export function calculateQuoteTotals(input: QuoteInput): QuoteTotals {
  const cost = calculateLandedCost(input);
  return buildTotals(input, cost, calculateSale(input, cost));
}

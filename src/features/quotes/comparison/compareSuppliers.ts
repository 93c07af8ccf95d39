import { normalizeSearchText } from '../../../lib/text/normalizeSearchText';
import { calculateLandedCost } from '../../calculator/calculateLandedCost';
import { createCostAllocator } from '../../calculator/createCostAllocator';
import { Decimal, roundToCent, toDecimalString } from '../../calculator/decimal';
import { countUnits, sumOverUnits } from '../../calculator/measureItems';
import type { QuoteInput, QuoteItemInput } from '../../calculator/quoteInput';
import type { QuoteRoute } from '../../calculator/quoteResult';
import { calculateMargin, getSaleTerms, hasSalePrice } from '../../calculator/saleTerms';
import { applyTerms, type Terms } from '../currentTerms';
import type { Quote } from '../quote';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 5;

/** The compared product's share of one quote. */
export interface Offer {
  quoteId: string;
  supplier: string;
  createdAt: string;
  route: QuoteRoute;
  exceedsSimplifiedLimit: boolean;
  hasOtherProducts: boolean;
  quantity: number;
  /** Rounded to the cent, so that offers that show the same cost are tied. */
  unitCostPen: string;
  totalCostPen: string;
  marginTotalPen: string | null;
  marginPct: string | null;
}

export interface Comparison {
  productName: string;
  terms: Terms;
  /** From the lowest unit cost to the highest. */
  offers: Offer[];
  lowestCostPen: string;
  /** Every offer with the lowest unit cost. */
  winners: Offer[];
  /** Against the next cheapest offer. Null when all are tied. */
  saving: { unitAmountPen: string; runnerUp: Offer } | null;
}

export function listProductItems({ items }: QuoteInput, productKey: string): QuoteItemInput[] {
  return items.filter((item) => normalizeSearchText(item.productName) === productKey);
}

function calculateOffer(quote: Quote, productKey: string, terms: Terms): Offer | null {
  const input = applyTerms(quote.input, terms);
  const items = listProductItems(input, productKey);
  if (items.length === 0) return null;

  const cost = calculateLandedCost(input);
  const allocateCost = createCostAllocator(input, cost);
  const totalCostPen = allocateCost(items);
  const quantity = countUnits(items);
  const pricedItems = items.filter(hasSalePrice);
  const incomePen = sumOverUnits(pricedItems, 'salePricePen');
  const margin = calculateMargin(incomePen, allocateCost(pricedItems), getSaleTerms(input));

  return {
    quoteId: quote.id,
    supplier: quote.supplier,
    createdAt: quote.createdAt,
    route: cost.customs.route,
    exceedsSimplifiedLimit: cost.customs.exceedsSimplifiedLimit,
    hasOtherProducts: items.length < input.items.length,
    quantity,
    unitCostPen: toDecimalString(roundToCent(totalCostPen.div(quantity))),
    totalCostPen: toDecimalString(totalCostPen),
    marginTotalPen: margin && toDecimalString(margin.amountPen),
    marginPct: margin && toDecimalString(margin.percent),
  };
}

/**
 * Calculates every quote under `terms`, so that the day on which it was saved decides nothing.
 * Returns null when too few of `quotes` hold the product.
 */
export function compareSuppliers(
  quotes: readonly Quote[],
  productName: string,
  terms: Terms,
): Comparison | null {
  const productKey = normalizeSearchText(productName);
  const offers = quotes
    .flatMap((quote) => calculateOffer(quote, productKey, terms) ?? [])
    .sort((first, second) => new Decimal(first.unitCostPen).cmp(second.unitCostPen));
  const lowestCostPen = offers[0]?.unitCostPen;
  if (lowestCostPen === undefined || offers.length < MIN_COMPARED_COUNT) return null;

  const winners = offers.filter((offer) => offer.unitCostPen === lowestCostPen);
  const runnerUp = offers[winners.length];
  const saving = runnerUp
    ? { runnerUp, unitAmountPen: new Decimal(runnerUp.unitCostPen).minus(lowestCostPen).toFixed() }
    : null;
  return { productName, terms, offers, lowestCostPen, winners, saving };
}

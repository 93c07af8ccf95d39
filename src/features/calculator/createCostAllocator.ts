import type { LandedCost } from './calculateLandedCost';
import { ZERO, type Decimal } from './decimal';
import { getFreightBasis, getValueBasis, measureItems } from './measureItems';
import type { QuoteInput, QuoteItemInput } from './quoteInput';

/** Returns the share of the landed cost, in PEN, of a subset of the quote's items. */
export type CostAllocator = (items: readonly QuoteItemInput[]) => Decimal;

/**
 * Freight is allocated by weight, taxes by CIF, and everything else by value. An item's CIF is its
 * freight plus terms allocated by value, so the total splits into two pools: freight with the taxes
 * levied on it, and the remainder. Dividing each pool once leaves no division per item.
 */
export function createCostAllocator(input: QuoteInput, cost: LandedCost): CostAllocator {
  const valueBasis = getValueBasis(cost.measures);
  const freightBasis = getFreightBasis(cost.measures);

  const taxesOnFreightPen =
    cost.customs.route === 'exempt'
      ? ZERO
      : cost.componentsPen.taxes.times(input.freightUsd).div(cost.customs.cifUsd);
  const freightPoolPen = cost.freightPen.plus(taxesOnFreightPen);
  const freightPoolRate = freightPoolPen.div(cost.measures[freightBasis]);
  const valuePoolRate = cost.totalPen.minus(freightPoolPen).div(cost.measures[valueBasis]);

  return (items) => {
    const measures = measureItems(items);
    return freightPoolRate
      .times(measures[freightBasis])
      .plus(valuePoolRate.times(measures[valueBasis]));
  };
}

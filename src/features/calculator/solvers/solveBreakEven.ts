import { calculateLandedCost } from '../calculateLandedCost';
import { Decimal, dropGuardDigits, ONE, ZERO } from '../decimal';
import { countUnits, sumOverUnits } from '../measureItems';
import type { QuoteInput } from '../quoteInput';
import { getSaleTerms, hasSalePrice } from '../saleTerms';

export interface BreakEven {
  /** Greater than `availableUnitCount` when selling everything does not recover the outlay. */
  requiredUnitCount: number;
  availableUnitCount: number;
}

/**
 * Returns the units to sell, at the average selling price, to recover the cash outlay.
 * The result is null when no item has a selling price or a sale yields no cash.
 */
export function solveBreakEven(input: QuoteInput): BreakEven | null {
  const pricedItems = input.items.filter(hasSalePrice);
  const { netFraction, feeFraction } = getSaleTerms(input);
  if (pricedItems.length === 0 || netFraction.minus(feeFraction).lte(ZERO)) {
    return null;
  }
  const { totalPen, taxCreditPen } = calculateLandedCost(input);
  const availableUnitCount = countUnits(pricedItems);
  const incomePen = sumOverUnits(pricedItems, 'salePricePen');

  function countUnitsToRecover(amountPen: Decimal, retainedFraction: Decimal): number {
    const unitCount = amountPen.times(availableUnitCount).div(incomePen.times(retainedFraction));
    return dropGuardDigits(unitCount).round(0, Decimal.roundUp).toNumber();
  }

  // An IGV filer keeps the IGV of each sale until the tax credit is used up, and owes it from then
  // on. Each phase gives a lower bound; for everyone else the two bounds are equal.
  const requiredUnitCount = Math.max(
    countUnitsToRecover(totalPen.plus(taxCreditPen), ONE.minus(feeFraction)),
    countUnitsToRecover(totalPen, netFraction.minus(feeFraction)),
  );
  return { requiredUnitCount, availableUnitCount };
}

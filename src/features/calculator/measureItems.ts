import { weakMapMemoize } from '@reduxjs/toolkit';

import { Decimal, sumDecimals, ZERO } from './decimal';
import { MAX_ITEM_COUNT, type QuoteItemInput } from './quoteInput';

/** The sums by which a shipment's costs are allocated to its items. */
export interface Measures {
  quantity: Decimal;
  /** In the quote's `inputCurrency`. */
  value: Decimal;
  /** Zero unless every item has a weight. */
  weightKg: Decimal;
}

export function countUnits(items: readonly QuoteItemInput[]): number {
  return items.reduce((unitCount, item) => unitCount + item.quantity, 0);
}

/** Memoized, since each keystroke sums every item again and changes one at most. */
const multiplyByQuantity = weakMapMemoize(
  (unitValue: string, quantity: number) => new Decimal(unitValue).times(quantity),
  { maxSize: 10 * MAX_ITEM_COUNT },
);

/** Sums a per-unit field over all units. An absent value counts as zero. */
export function sumOverUnits(
  items: readonly QuoteItemInput[],
  field: 'unitPrice' | 'unitWeightKg' | 'salePricePen',
): Decimal {
  return sumDecimals(items.map((item) => multiplyByQuantity(item[field] ?? '0', item.quantity)));
}

export function measureItems(items: readonly QuoteItemInput[]): Measures {
  const hasAllWeights = items.every((item) => item.unitWeightKg);
  return {
    quantity: new Decimal(countUnits(items)),
    value: sumOverUnits(items, 'unitPrice'),
    weightKg: hasAllWeights ? sumOverUnits(items, 'unitWeightKg') : ZERO,
  };
}

/** Items that are all free have no value to allocate by. */
export function getValueBasis(measures: Measures): keyof Measures {
  return measures.value.gt(ZERO) ? 'value' : 'quantity';
}

export function getFreightBasis(measures: Measures): keyof Measures {
  return measures.weightKg.gt(ZERO) ? 'weightKg' : getValueBasis(measures);
}

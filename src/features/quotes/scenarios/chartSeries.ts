import { isLoss } from '../../calculator/quoteResult';
import type { Variant } from './variant';

export const SERIES = ['cost', 'profit', 'loss'] as const;
export const SERIES_COLORS = {
  cost: 'chartFreight',
  profit: 'chartProduct',
  loss: 'negative',
} as const;

export interface Bar {
  series: (typeof SERIES)[number];
  amountPen: string;
}

/** A variant without a selling price has no margin bar. */
export function listBars({ totals, averageUnitMarginPen }: Variant): Bar[] {
  const costBar: Bar = { series: 'cost', amountPen: totals.averageUnitCostPen };
  if (averageUnitMarginPen === null) return [costBar];
  const series = isLoss(averageUnitMarginPen) ? 'loss' : 'profit';
  return [costBar, { series, amountPen: averageUnitMarginPen }];
}

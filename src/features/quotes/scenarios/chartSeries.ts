import Big from 'big.js';

import { formatAmount } from '../../../lib/money';
import { isLoss } from '../../calculator/quoteResult';
import type { Variant } from './variant';

export const SERIES = ['cost', 'profit', 'loss'] as const;
export const SERIES_COLORS = {
  cost: 'chartFreight',
  profit: 'chartProduct',
  loss: 'negative',
} as const;

/** From this amount up, the cents would make a bar too wide for three variants to fit. */
const MIN_ROUNDED_AMOUNT_PEN = 1000;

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

export function formatBarLabel({ amountPen }: Bar): string {
  const amount = new Big(amountPen);
  if (amount.abs().lt(MIN_ROUNDED_AMOUNT_PEN)) return formatAmount(amountPen);
  return formatAmount(amount.toFixed(0, Big.roundHalfUp)).replace('.00', '');
}

import Big from 'big.js';

import type { RateAlertRow } from '../../database/tables/rateAlerts';

export const MAX_ALERT_COUNT = 20;

export type RateAlert = RateAlertRow;
export type AlertCondition = Pick<RateAlert, 'direction' | 'threshold'>;

export function isConditionMet({ direction, threshold }: AlertCondition, rate: string): boolean {
  return direction === 'below' ? new Big(rate).lte(threshold) : new Big(rate).gte(threshold);
}

export function isSameCondition(first: AlertCondition, second: AlertCondition): boolean {
  return first.direction === second.direction && new Big(first.threshold).eq(second.threshold);
}

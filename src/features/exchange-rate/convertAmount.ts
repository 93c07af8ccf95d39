import Big from 'big.js';

import type { Currency } from '../../lib/money';

/** Converts amount from currency to the other one. */
export function convertAmount(amount: string, currency: Currency, rate: string): string {
  const value = new Big(amount);
  return (currency === 'USD' ? value.times(rate) : value.div(rate)).toFixed();
}

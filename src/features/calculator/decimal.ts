import Big from 'big.js';

const RESULT_DECIMAL_PLACES = 16;
const GUARD_DIGIT_COUNT = 8;

/** A big.js constructor whose quotients keep guard digits beyond those of a result. */
export const Decimal = Big();
Decimal.DP = RESULT_DECIMAL_PLACES + GUARD_DIGIT_COUNT;
export type Decimal = Big;

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);
export const ONE_HUNDREDTH = new Decimal('0.01');

/**
 * Restores a value that a division made inexact. 1 ÷ 3 × 0.015 is 0.004999…, which would round
 * down to the cent although the exact 0.005 rounds up.
 */
export function dropGuardDigits(value: Decimal): Decimal {
  return value.round(RESULT_DECIMAL_PLACES);
}

export function toDecimalString(value: Decimal): string {
  return dropGuardDigits(value).toFixed();
}

export function roundToCent(value: Decimal): Decimal {
  return dropGuardDigits(value).round(2, Big.roundHalfUp);
}

export function applyPercent(base: Decimal, percent: Decimal | string): Decimal {
  return base.times(percent).times(ONE_HUNDREDTH);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((sum, value) => sum.plus(value), ZERO);
}

import Big from 'big.js';

import { CURRENCY_SYMBOLS, type Currency } from './currency';
import { formatAmountInput } from './formatInput';

const MINUS_SIGN = '−';

function groupThousands(decimal: string): string {
  return decimal.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(?:\d{3})+$)/g, ','));
}

function formatDecimal(value: string, decimalPlaces: number, prefix = ''): string {
  // Rounding precedes the sign test so that -0.001 does not print as a negative zero.
  const rounded = new Big(value).round(decimalPlaces, Big.roundHalfUp);
  const digits = groupThousands(rounded.abs().toFixed(decimalPlaces));
  return `${rounded.lt(0) ? MINUS_SIGN : ''}${prefix}${digits}`;
}

/** "1,234.50" */
export function formatAmount(value: string): string {
  return formatDecimal(value, 2);
}

/** "S/ 1,234.50" or "−US$ 6.30" */
export function formatMoney(value: string, currency: Currency): string {
  return formatDecimal(value, 2, `${CURRENCY_SYMBOLS[currency]} `);
}

/** "US$ 1,234.50" or "US$ 0.125", for a price that is multiplied by a quantity. */
export function formatUnroundedMoney(value: string, currency: Currency): string {
  return `${CURRENCY_SYMBOLS[currency]} ${groupThousands(formatAmountInput(value))}`;
}

export function formatPen(value: string): string {
  return formatMoney(value, 'PEN');
}

export function formatUsd(value: string): string {
  return formatMoney(value, 'USD');
}

/** "3.500" */
export function formatExchangeRate(value: string): string {
  return formatDecimal(value, 3);
}

/** "43.11 %" */
export function formatPercent(value: string, decimalPlaces = 2): string {
  return `${formatDecimal(value, decimalPlaces)} %`;
}

/** "1,000" */
export function formatQuantity(quantity: number): string {
  return groupThousands(String(quantity));
}

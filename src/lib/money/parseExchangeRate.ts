import { hasConflictingCurrency, stripCurrencySymbol } from './currency';
import { parseDecimal, type DecimalRange } from './parseDecimal';

export const EXCHANGE_RATE_RANGE: DecimalRange = { min: 1, max: 10 };

/** Parses an exchange rate in PEN per USD. */
export function parseExchangeRate(text: string): string | null {
  return hasConflictingCurrency(text, 'PEN')
    ? null
    : parseDecimal(stripCurrencySymbol(text), EXCHANGE_RATE_RANGE);
}

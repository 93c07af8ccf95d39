import { hasConflictingCurrency, stripCurrencySymbol, type Currency } from './currency';
import { parseDecimal, type DecimalRange } from './parseDecimal';

export const AMOUNT_RANGE: DecimalRange = { min: 0, max: 10_000_000 };

const GROUPED_FORMATS = [
  { pattern: /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/, groupSeparator: /,/g },
  // A lone point is decimal in Peru: points group only when repeated or followed by a comma.
  { pattern: /^[1-9]\d{0,2}(?:\.\d{3})+(?:\.\d{3}|,\d*)$/, groupSeparator: /\./g },
  { pattern: /^[1-9]\d{0,2}(?:\s\d{3})+(?:[.,]\d*)?$/, groupSeparator: /\s/g },
];

function removeGroupSeparators(text: string): string {
  const format = GROUPED_FORMATS.find(({ pattern }) => pattern.test(text));
  return format ? text.replace(format.groupSeparator, '') : text;
}

/** Parses a typed or pasted amount of money to a decimal string, or null if `text` is invalid. */
export function parseAmount(text: string): string | null {
  return parseDecimal(removeGroupSeparators(stripCurrencySymbol(text)), AMOUNT_RANGE);
}

/** Like parseAmount, but a symbol of another currency than `currency` makes `text` invalid. */
export function parseMoney(text: string, currency: Currency): string | null {
  return hasConflictingCurrency(text, currency) ? null : parseAmount(text);
}

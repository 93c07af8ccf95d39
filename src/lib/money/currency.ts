import { trimNumberText } from './trimNumberText';

export const CURRENCIES = ['USD', 'PEN'] as const;

export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = { USD: 'US$', PEN: 'S/' };

/** Matches a symbol, code or name before or after the number. */
const SYMBOL_PATTERNS: Record<Currency, RegExp> = {
  USD: /^(?:usd?\s?\$|usd|\$)|(?:usd?\s?\$|usd|\$|d[oó]lar(?:es)?|dollars?)$/gi,
  PEN: /^(?:s\/\.?|pen)|(?:s\/\.?|pen|sol(?:es)?)$/gi,
};

function detectCurrency(text: string): Currency | null {
  const trimmedText = trimNumberText(text);
  return CURRENCIES.find((currency) => trimmedText.match(SYMBOL_PATTERNS[currency])) ?? null;
}

/** Removes the symbols of one currency, so text that names both currencies stays invalid. */
export function stripCurrencySymbol(text: string): string {
  const currency = detectCurrency(text);
  const trimmedText = trimNumberText(text);
  return currency ? trimmedText.replace(SYMBOL_PATTERNS[currency], '').trim() : trimmedText;
}

export function hasConflictingCurrency(text: string, fieldCurrency: Currency): boolean {
  const currency = detectCurrency(text);
  return currency !== null && currency !== fieldCurrency;
}

import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  formatAmountInput,
  formatExchangeRateInput,
  hasConflictingCurrency,
  parseExchangeRate,
  parseLength,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseWeight,
  type Currency,
} from '../../../lib/money';
import { MAX_AD_VALOREM_PCT } from '../customsRates';
import { Decimal } from '../decimal';

function parseInteger(text: string): string | null {
  return parseQuantity(text)?.toString() ?? null;
}

function parseAdValorem(text: string): string | null {
  const percent = parsePercent(text);
  return percent !== null && new Decimal(percent).lte(MAX_AD_VALOREM_PCT) ? percent : null;
}

const PARSERS = {
  USD: (text: string) => parseMoney(text, 'USD'),
  PEN: (text: string) => parseMoney(text, 'PEN'),
  integer: parseInteger,
  percent: parsePercent,
  adValorem: parseAdValorem,
  exchangeRate: parseExchangeRate,
  weight: parseWeight,
  length: parseLength,
};

export type FieldKind = keyof typeof PARSERS;

export type FieldError = Exclude<FieldKind, Currency> | 'amount' | `expected${Currency}`;

/**
 * Returns the decimal in `text`, or null if it is blank or invalid. Memoized, since each keystroke
 * parses every field.
 */
export const parseField = weakMapMemoize(
  (kind: FieldKind, text: string): string | null => PARSERS[kind](text),
  { maxSize: 100 },
);

export function isBlankText(text: string): boolean {
  return text.trim() === '';
}

/** Returns null for valid or blank `text`. */
export function getFieldError(kind: FieldKind, text: string): FieldError | null {
  if (isBlankText(text) || parseField(kind, text) !== null) {
    return null;
  }
  if (kind === 'USD' || kind === 'PEN') {
    return hasConflictingCurrency(text, kind) ? `expected${kind}` : 'amount';
  }
  return kind;
}

/** Returns the text that shows `value` in a field, without rounding it. */
export function formatFieldValue(kind: FieldKind, value: string | undefined): string {
  if (value === undefined) {
    return '';
  }
  if (kind === 'USD' || kind === 'PEN') {
    return formatAmountInput(value);
  }
  return kind === 'exchangeRate' ? formatExchangeRateInput(value) : value;
}

import Big from 'big.js';

/** Bounds the cost of arithmetic on pasted text. A double printed in full is shorter. */
export const MAX_DECIMAL_LENGTH = 32;

const DECIMAL_PATTERN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

export interface DecimalRange {
  min: number;
  max: number;
}

/**
 * Parses unsigned digits with at most one separator, which is always the decimal one.
 * Returns plain notation without redundant zeros, or null if `text` is invalid or outside `range`.
 */
export function parseDecimal(text: string, range: DecimalRange): string | null {
  if (text.length >= MAX_DECIMAL_LENGTH || !DECIMAL_PATTERN.test(text)) {
    return null;
  }
  const value = new Big(text.replace(',', '.'));
  return value.gte(range.min) && value.lte(range.max) ? value.toFixed() : null;
}

import { parseDecimal, type DecimalRange } from './parseDecimal';

const LENGTH_RANGE: DecimalRange = { min: 0, max: 1_000 };

/** Parses a length in centimeters. */
export function parseLength(text: string): string | null {
  return parseDecimal(text.trim().replace(/cm$/i, '').trim(), LENGTH_RANGE);
}

import { parseDecimal, type DecimalRange } from './parseDecimal';
import { trimNumberText } from './trimNumberText';

const LENGTH_RANGE: DecimalRange = { min: 0, max: 1_000 };

/** Parses a length in centimeters. */
export function parseLength(text: string): string | null {
  return parseDecimal(trimNumberText(text).replace(/cm$/i, '').trim(), LENGTH_RANGE);
}

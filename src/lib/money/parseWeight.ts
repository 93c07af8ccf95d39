import { parseDecimal, type DecimalRange } from './parseDecimal';
import { trimNumberText } from './trimNumberText';

export const WEIGHT_RANGE: DecimalRange = { min: 0, max: 10_000 };

/** Parses a weight in kilograms. */
export function parseWeight(text: string): string | null {
  return parseDecimal(trimNumberText(text).replace(/kg$/i, '').trim(), WEIGHT_RANGE);
}

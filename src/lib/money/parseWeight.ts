import { parseDecimal, type DecimalRange } from './parseDecimal';

export const WEIGHT_RANGE: DecimalRange = { min: 0, max: 10_000 };

/** Parses a weight in kilograms. */
export function parseWeight(text: string): string | null {
  return parseDecimal(text.trim().replace(/kg$/i, '').trim(), WEIGHT_RANGE);
}

import { parseDecimal, type DecimalRange } from './parseDecimal';

export const PERCENT_RANGE: DecimalRange = { min: 0, max: 100 };

export function parsePercent(text: string): string | null {
  return parseDecimal(text.trim().replace(/%$/, '').trim(), PERCENT_RANGE);
}

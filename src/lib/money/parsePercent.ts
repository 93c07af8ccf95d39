import { parseDecimal, type DecimalRange } from './parseDecimal';
import { trimNumberText } from './trimNumberText';

export const PERCENT_RANGE: DecimalRange = { min: 0, max: 100 };

export function parsePercent(text: string): string | null {
  return parseDecimal(trimNumberText(text).replace(/%$/, '').trim(), PERCENT_RANGE);
}

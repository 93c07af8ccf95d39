import { trimNumberText } from './trimNumberText';

export const MAX_QUANTITY = 1_000_000;

const QUANTITY_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[,\s]\d{3})+)$/;

/** Parses an integer from 1 to MAX_QUANTITY. "1.000" is invalid because it reads as 1 or 1000. */
export function parseQuantity(text: string): number | null {
  if (!QUANTITY_PATTERN.test(trimNumberText(text))) {
    return null;
  }
  const quantity = Number(text.replace(/\D/g, ''));
  return quantity >= 1 && quantity <= MAX_QUANTITY ? quantity : null;
}

const NARROW_CHARACTER = /[.,fijlrtí]/;
const WIDE_CHARACTER = /[A-Zmw]/;

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 4.6;
  return WIDE_CHARACTER.test(character) ? 10.8 : 8.4;
}

/** Returns the approximate width of `text` in the label text variant, in points. */
export function estimateLabelWidth(text: string): number {
  return Array.from(text, estimateCharacterWidth).reduce((sum, width) => sum + width, 0);
}

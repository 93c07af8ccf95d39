/** Advance widths of Inter SemiBold at 13 pt. The first pattern that matches applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[\s.,ijlíI]/, width: 3.6 },
  { pattern: /[frt/()]/, width: 5.2 },
  { pattern: /[mwMW%—…]/, width: 12.6 },
  { pattern: /[a-zá-ü]/, width: 7.9 },
  { pattern: /[\d−+$]/, width: 8.5 },
];
const DEFAULT_CHARACTER_WIDTH = 9.6;

function estimateCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
  return match?.width ?? DEFAULT_CHARACTER_WIDTH;
}

/** Returns the approximate width of `text` in the label text variant, in points. */
export function estimateLabelWidth(text: string): number {
  return Array.from(text, estimateCharacterWidth).reduce((sum, width) => sum + width, 0);
}

/** Returns the width at which a whole number of columns fills `visibleWidth`. */
export function fitColumnWidth(
  visibleWidth: number,
  minColumnWidth: number,
  columnCount: number,
): number {
  const visibleCount = Math.min(Math.floor(visibleWidth / minColumnWidth), columnCount);
  return visibleCount === 0 ? minColumnWidth : visibleWidth / visibleCount;
}

function truncateWord(word: string, maxWidth: number): string {
  if (estimateLabelWidth(word) <= maxWidth) return word;
  let prefix = '';
  for (const character of word) {
    if (estimateLabelWidth(`${prefix}${character}…`) > maxWidth) break;
    prefix += character;
  }
  return `${prefix}…`;
}

/** Ends each word wider than `maxWidth` with an ellipsis, so that `text` wraps only between words. */
export function truncateLongWords(text: string, maxWidth: number): string {
  return text.replace(/[^ -]+/g, (word) => truncateWord(word, maxWidth));
}

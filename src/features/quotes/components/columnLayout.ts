import { estimateTextWidth } from '../../../theme/estimateTextWidth';
import { lightTheme } from '../../../theme/theme';

/** Returns the approximate width of `text` in the label text variant, in points. */
export function estimateLabelWidth(text: string): number {
  return estimateTextWidth(text, lightTheme.textVariants.label.fontSize);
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

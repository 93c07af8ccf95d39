/** Advance widths of Inter SemiBold at 13 pt. The first pattern that matches applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[\s.,ijlíI]/, width: 3.6 },
  { pattern: /[frt/()]/, width: 5.2 },
  { pattern: /[mwMW%—]/, width: 12.6 },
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

/**
 * Breaks `text` at spaces only, where the platform would also break inside a long word.
 * The last line holds the words that remain, so any line can exceed `maxWidth`.
 */
export function wrapLabel(text: string, maxWidth: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(/ +/)) {
    const extendedLine = [...lines.slice(-1), word].join(' ');
    const isSameLine =
      lines.length === maxLineCount || estimateLabelWidth(extendedLine) <= maxWidth;
    if (isSameLine) lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return lines;
}

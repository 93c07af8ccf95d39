/** Matches the space after a currency symbol or before a percent sign. */
const UNIT_SPACE_PATTERN = /(S\/|US\$) (?=\d)|(\d) (?=%)/g;

/**
 * Replaces the space in each "S/ 12.50", "US$ 200" and "18 %" of a sentence with a no-break space.
 * A figure alone keeps its space, so that it wraps there and not between digits if it is too wide.
 */
export function bindUnitsToNumbers(text: string): string {
  const hasSeveralSpaces = text.indexOf(' ') !== text.lastIndexOf(' ');
  return hasSeveralSpaces ? text.replace(UNIT_SPACE_PATTERN, '$1$2\u00a0') : text;
}

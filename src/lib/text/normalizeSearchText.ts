const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns the key under which texts that differ only in case, accents or spacing are equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

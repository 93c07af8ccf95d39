/** Removes the direction marks and zero-width characters that contacts and chat apps copy. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');
}

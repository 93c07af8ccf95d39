import { normalizeSearchText } from '../../lib/text/normalizeSearchText';

/** Gives a singular and its plural the same stem: reloj and relojes, phone and phones. */
function removePluralSuffix(word: string): string {
  return word.length > 3 ? word.replace(/[es]+$/, '') : word;
}

export function splitIntoStems(text: string): string[] {
  return (normalizeSearchText(text).match(/[a-z0-9]+/g) ?? []).map(removePluralSuffix);
}

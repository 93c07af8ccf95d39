import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import { removeInvisibleCharacters } from '../../lib/text/removeInvisibleCharacters';

const MAX_USERNAME_LENGTH = 30;
/** 3 to 30 of a-z, 0-9 and hyphen, not all of them hyphens. */
const USERNAME_PATTERN = /^(?!-+$)[a-z0-9-]{3,30}$/;

/** Returns the username in its stored form, or null if `text` is invalid. */
export function parseUsername(text: string): string | null {
  const username = removeInvisibleCharacters(text).trim().replace(/^@/, '').toLowerCase();
  return USERNAME_PATTERN.test(username) ? username : null;
}

/** Returns the valid username that is closest to `text`, such as a store's name, or null. */
export function deriveUsername(text: string): string | null {
  const words = normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
  return parseUsername(words.join('-').slice(0, MAX_USERNAME_LENGTH).replace(/-$/, ''));
}

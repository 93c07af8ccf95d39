import { removeInvisibleCharacters } from '../../lib/text/removeInvisibleCharacters';

/** A host name with a dot and no user information, then an optional port and path. */
const ADDRESS_PATTERN = /^[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d+)?([/?#]\S*)?$/;

/** Returns an https URL, adding the scheme if `text` has none. Any other scheme gives null. */
export function parseHttpsUrl(text: string): string | null {
  const address = removeInvisibleCharacters(text)
    .trim()
    .replace(/^https:\/\//i, '');
  return ADDRESS_PATTERN.test(address) ? `https://${address}` : null;
}

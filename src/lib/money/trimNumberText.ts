import { removeInvisibleCharacters } from '../text/removeInvisibleCharacters';

/** A number copied from a chat or a web page can carry direction marks as well as spaces. */
export function trimNumberText(text: string): string {
  return removeInvisibleCharacters(text).trim();
}

/** Spaces, hyphens, dashes, and the invisible marks that chat apps copy with a number. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069-]/g;
const TRACKING_NUMBER_PATTERN = /^[a-z0-9]{10,39}$/i;
/** 10 digits, whole or grouped as on a waybill, that are not part of a longer number. */
const EXPRESS_NUMBERS = /(?<!\d[ -])\b(?:\d{10}|\d{2} \d{4} \d{4})\b(?![ -]\d)/g;

/** Returns the number in upper case without separators, or null if it is not 10 to 39 alphanumerics. */
export function parseTrackingNumber(text: string): string | null {
  const compactText = text.replace(SEPARATORS, '');
  return TRACKING_NUMBER_PATTERN.test(compactText) ? compactText.toUpperCase() : null;
}

/** Like parseTrackingNumber, but it also reads the one Express number in a message or a link. */
export function findTrackingNumber(text: string): string | null {
  const [number, ...otherNumbers] = new Set(text.match(EXPRESS_NUMBERS)?.map(parseTrackingNumber));
  return number && otherNumbers.length === 0 ? number : parseTrackingNumber(text);
}

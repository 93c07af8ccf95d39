/** Spaces, hyphens, dashes, and the invisible marks that chat apps copy with a number. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069-]/g;
const TRACKING_NUMBER_PATTERN = /^[a-z0-9]{10,39}$/i;

/** Returns the number in upper case without separators, or null if it is not 10 to 39 alphanumerics. */
export function parseTrackingNumber(text: string): string | null {
  const compactText = text.replace(SEPARATORS, '');
  return TRACKING_NUMBER_PATTERN.test(compactText) ? compactText.toUpperCase() : null;
}

import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

import { removeInvisibleCharacters } from '../../lib/text/removeInvisibleCharacters';

function parseValidNumber(text: string): PhoneNumber | null {
  const phoneNumber = parsePhoneNumberFromString(removeInvisibleCharacters(text), 'PE');
  return phoneNumber?.isValid() ? phoneNumber : null;
}

/** Returns the number in E.164, or null if it is invalid. Without a country code it is Peruvian. */
export function parseContactNumber(text: string): string | null {
  return parseValidNumber(text)?.number ?? null;
}

/** "+51 987 654 321", or null if `text` is invalid. */
export function formatContactNumber(text: string): string | null {
  return parseValidNumber(text)?.formatInternational() ?? null;
}

import { z } from 'zod/v3';

import { removeInvisibleCharacters } from '../../lib/text/removeInvisibleCharacters';

const emailSchema = z.string().email().max(254);

/** Returns the address in the form that identifies an account, or null if `text` is invalid. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(removeInvisibleCharacters(text).trim().toLowerCase()).data ?? null;
}

export const CODE_LENGTH = 6;

/** The server's minimum interval between two codes for one address. */
export const RESEND_DELAY_SECONDS = 60;

/** Returns the six digits of a code that is alone or inside a sentence, or null without one. */
export function parseSignInCode(text: string): string | null {
  return /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0].replace(/\D/g, '') ?? null;
}

/**
 * Returns the digits of the code field after an edit. A pasted code replaces previousDigits, and a
 * digit typed after a complete code starts a new one.
 */
export function applyCodeEdit(previousDigits: string, text: string): string {
  const insertedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const codeText = previousDigits.length === CODE_LENGTH ? insertedText : text;
  return parseSignInCode(insertedText) ?? codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

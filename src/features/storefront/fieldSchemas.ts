import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

export type Translate = TFunction<'storefront'>;

export function createTextSchema(t: Translate, maxLength: number) {
  return z.string().trim().max(maxLength, t('tooLong', { maxLength }));
}

/** Extends parseText to an optional field: blank text parses to ''. */
export function allowBlank(parseText: (text: string) => string | null) {
  return (text: string) => (text.trim() === '' ? '' : parseText(text));
}

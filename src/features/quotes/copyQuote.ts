import type { QuoteContent } from '../calculator/quoteInput';
import { applyTerms, type Terms } from './currentTerms';

export const COPY_KINDS = ['repeatOrder', 'anotherSupplier'] as const;

export type CopyKind = (typeof COPY_KINDS)[number];

export function getCopyDraftKey(kind: CopyKind, quoteId: string): string {
  return `${kind}:${quoteId}`;
}

/** A copy for another supplier also drops the notes, which describe the first supplier's offer. */
export function copyQuote(
  { input, supplier, notes, rateFetchedAt }: QuoteContent,
  kind: CopyKind,
  terms: Terms | null,
): QuoteContent {
  return {
    input: terms ? applyTerms(input, terms) : input,
    rateFetchedAt,
    ...(kind === 'repeatOrder' ? { supplier, notes } : { supplier: '', notes: '' }),
  };
}

import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';

import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import { calculateQuoteTotals } from '../calculator/calculateQuote';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  quoteInputSchema,
  type QuoteContent,
  type QuoteInput,
} from '../calculator/quoteInput';

export const MAX_SCENARIO_NAME_LENGTH = 40;

/** Timestamps are ordered as text, which requires the one format of `Date.toISOString`. */
export const timestampSchema = z.string().datetime({ precision: 3 });

export const quoteSchema = z
  .object({
    id: z.string().uuid(),
    /** Set on a scenario. It names a base quote, never another scenario. */
    parentQuoteId: z.string().uuid().nullable(),
    scenarioName: z.string().min(1).max(MAX_SCENARIO_NAME_LENGTH).nullable(),
    shipmentId: z.string().uuid().nullable(),
    input: quoteInputSchema,
    supplier: z.string().max(MAX_NAME_LENGTH),
    notes: z.string().max(MAX_NOTES_LENGTH),
    rateFetchedAt: z.string().datetime({ offset: true }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((quote) => (quote.parentQuoteId === null) === (quote.scenarioName === null), {
    message: 'Expected parentQuoteId and scenarioName to be both set or both null',
    path: ['scenarioName'],
  });

/** A saved `QuoteContent`: a base quote or one of its scenarios. */
export type Quote = z.infer<typeof quoteSchema>;

export interface QuoteFamily {
  /** The requested quote: `baseQuote` itself or one of `scenarios`. */
  quote: Quote;
  baseQuote: Quote;
  scenarios: Quote[];
}

/** The last quote of the previous page. */
export type QuoteCursor = Pick<Quote, 'createdAt' | 'id'>;

export type SaveRejection = 'overLimit' | 'outOfRange';

export function createQuote(
  { input, supplier, notes, rateFetchedAt }: QuoteContent,
  now: Date,
): Quote {
  const createdAt = now.toISOString();
  return {
    id: createUuid(),
    parentQuoteId: null,
    scenarioName: null,
    shipmentId: null,
    input,
    supplier,
    notes,
    rateFetchedAt,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Advances `updatedAt` even when `now` is behind it, or restoring a backup would revert the edit. */
export function editQuote(quote: Quote, changes: Partial<Quote>, now: Date): Quote {
  const updatedAtMs = Math.max(now.getTime(), Date.parse(quote.updatedAt) + 1);
  return { ...quote, ...changes, updatedAt: new Date(updatedAtMs).toISOString() };
}

export function getQuoteKind({ scenarioName }: Pick<Quote, 'scenarioName'>): 'quote' | 'scenario' {
  return scenarioName === null ? 'quote' : 'scenario';
}

/** Returns the items' names that are not blank. */
export function listProductNames({ items }: QuoteInput): string[] {
  return items.map((item) => item.productName.trim()).filter((productName) => productName !== '');
}

/** Returns the distinct products, each under its normalized name. */
export function getProductNamesByKey(input: QuoteInput): Map<string, string> {
  return new Map(listProductNames(input).map((name) => [normalizeSearchText(name), name]));
}

/** Applies the calculator's conditions for saving to an input that was derived instead of typed. */
export function findSaveRejection(input: QuoteInput): SaveRejection | null {
  if (calculateQuoteTotals(input).exceedsSimplifiedLimit) return 'overLimit';
  return quoteInputSchema.safeParse(input).success ? null : 'outOfRange';
}

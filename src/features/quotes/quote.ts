import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, quoteInputSchema } from '../calculator/quoteInput';

export const MAX_SCENARIO_NAME_LENGTH = 40;

/** Timestamps are ordered as text, which requires the one format of `Date.toISOString`. */
const timestampSchema = z.iso.datetime({ precision: 3 });

export const quoteSchema = z
  .object({
    id: z.uuid(),
    /** Set on a scenario. It names a base quote, never another scenario. */
    parentQuoteId: z.uuid().nullable(),
    scenarioName: z.string().min(1).max(MAX_SCENARIO_NAME_LENGTH).nullable(),
    shipmentId: z.uuid().nullable(),
    input: quoteInputSchema,
    supplier: z.string().max(MAX_NAME_LENGTH),
    notes: z.string().max(MAX_NOTES_LENGTH),
    rateFetchedAt: z.iso.datetime({ offset: true }),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((quote) => (quote.parentQuoteId === null) === (quote.scenarioName === null), {
    error: 'Expected parentQuoteId and scenarioName to be both set or both null',
    path: ['scenarioName'],
  });

/** A saved `QuoteContent`: a base quote or one of its scenarios. */
export type Quote = z.infer<typeof quoteSchema>;

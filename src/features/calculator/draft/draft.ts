import { z } from 'zod/v3';

import { CATEGORY_IDS } from '../../import-guide/categories';
import { quoteInputSchema } from '../quoteInput';

const draftItemSchema = z.object({
  /** Unique within the draft. */
  id: z.number().int().safe(),
  productName: z.string(),
  quantity: z.string(),
  unitPrice: z.string(),
  salePricePen: z.string(),
  unitWeightKg: z.string(),
  categoryId: z.enum(CATEGORY_IDS).nullable(),
});

const storedTermsSchema = quoteInputSchema
  .pick({ rateUsed: true, taxRates: true, taxRegime: true })
  .extend({ rateFetchedAt: z.string() });

/** A quote as it is typed: every number is the text of its field, valid or not. */
export const draftSchema = quoteInputSchema
  .pick({ inputCurrency: true, commissionMode: true, insuranceMode: true })
  .extend({
    items: z.array(draftItemSchema).min(1),
    supplier: z.string(),
    notes: z.string(),
    freightUsd: z.string(),
    commissionValue: z.string(),
    otherCostsUsd: z.string(),
    insuranceValue: z.string(),
    adValoremPct: z.string(),
    isCustomAdValorem: z.boolean(),
    originChargesUsd: z.string(),
    localCostsPen: z.string(),
    paymentExchangeRate: z.string(),
    sellingFeePct: z.string(),
    rateOverride: z.string(),
    /** The payment rate as typed, and the rate in use then. Set while `rateOverride` scales it. */
    unscaledRates: z.object({ rateUsed: z.string(), paymentExchangeRate: z.string() }).optional(),
    /** Null in a new quote, which follows the current rate and settings. */
    storedTerms: storedTermsSchema.nullable(),
  });

export type Draft = z.infer<typeof draftSchema>;
export type DraftItem = z.infer<typeof draftItemSchema>;

export function getDraftOrigin(draft: Draft): 'new' | 'saved' {
  return draft.storedTerms ? 'saved' : 'new';
}

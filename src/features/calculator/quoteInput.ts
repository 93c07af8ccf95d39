import Big from 'big.js';
import { z } from 'zod/v3';

import {
  AMOUNT_RANGE,
  CURRENCIES,
  EXCHANGE_RATE_RANGE,
  MAX_DECIMAL_LENGTH,
  MAX_QUANTITY,
  PERCENT_RANGE,
  WEIGHT_RANGE,
  type DecimalRange,
} from '../../lib/money';
import { CATEGORY_IDS } from '../import-guide/categories';
import { TAX_REGIMES } from '../settings/settingsSchema';
import { MAX_AD_VALOREM_PCT } from './customsRates';

export const MAX_ITEM_COUNT = 100;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;

function createDecimalSchema({ min, max }: DecimalRange) {
  const isInRange = (value: string) => new Big(value).gte(min) && new Big(value).lte(max);
  // The pipe keeps malformed text, on which Big throws, from reaching isInRange.
  return z
    .string()
    .max(MAX_DECIMAL_LENGTH)
    .regex(/^\d+(?:\.\d+)?$/)
    .pipe(z.string().refine(isInRange, `Expected a decimal from ${min} to ${max}`));
}

const amountSchema = createDecimalSchema(AMOUNT_RANGE);
const percentSchema = createDecimalSchema(PERCENT_RANGE);
const exchangeRateSchema = createDecimalSchema(EXCHANGE_RATE_RANGE);

const quoteItemInputSchema = z.object({
  productName: z.string().max(MAX_NAME_LENGTH),
  quantity: z.number().int().min(1).max(MAX_QUANTITY),
  /** In the quote's `inputCurrency`. */
  unitPrice: amountSchema,
  salePricePen: amountSchema.optional(),
  unitWeightKg: createDecimalSchema(WEIGHT_RANGE).optional(),
  /** Selects the permit warning. It affects no figure. */
  categoryId: z.enum(CATEGORY_IDS).optional(),
});

export const quoteInputSchema = z.object({
  items: z.array(quoteItemInputSchema).min(1).max(MAX_ITEM_COUNT),
  inputCurrency: z.enum(CURRENCIES),
  freightUsd: amountSchema,
  commissionMode: z.enum(['amount', 'percent']),
  commissionValue: amountSchema,
  otherCostsUsd: amountSchema,
  /** With 'uninsured', `insuranceValue` is a percentage of FOB that enters CIF but not the cost. */
  insuranceMode: z.enum(['amount', 'percent', 'uninsured']),
  insuranceValue: amountSchema,
  adValoremPct: createDecimalSchema({ min: 0, max: MAX_AD_VALOREM_PCT }),
  /** SUNAT's sell rate, in PEN per USD. */
  rateUsed: exchangeRateSchema,
  taxRates: z.object({ igvPct: percentSchema, ipmPct: percentSchema }),
  /** Sales tax and inland shipping in the exporting country, which are part of FOB. */
  originChargesUsd: amountSchema.optional(),
  /** Services billed in Peru, which are outside the tax base. */
  localCostsPen: amountSchema.optional(),
  /** The card's or bank's rate, which converts every USD cost except the taxes. */
  paymentExchangeRate: exchangeRateSchema.optional(),
  taxRegime: z.enum(TAX_REGIMES).optional(),
  /** A percentage of the full selling price. */
  sellingFeePct: percentSchema.optional(),
});

export type QuoteInput = z.infer<typeof quoteInputSchema>;
export type QuoteItemInput = z.infer<typeof quoteItemInputSchema>;

/** Everything that the calculator edits in a quote. */
export interface QuoteContent {
  input: QuoteInput;
  supplier: string;
  notes: string;
  /** ISO 8601 timestamp of `input.rateUsed`. */
  rateFetchedAt: string;
}

import { createSelector } from '@reduxjs/toolkit';

import { changeExchangeRate } from '../calculator/changeExchangeRate';
import { DEFAULT_TAX_RATES } from '../calculator/customsRates';
import type { QuoteInput } from '../calculator/quoteInput';
import { selectCurrentRate } from '../exchange-rate/exchangeRateSlice';
import { selectSettings } from '../settings/settingsSlice';

export type Terms = Required<Pick<QuoteInput, 'rateUsed' | 'taxRegime'>>;

/** The terms of a quote made now, or null while there is no exchange rate. */
export const selectCurrentTerms = createSelector(
  [selectCurrentRate, selectSettings],
  (snapshot, { taxRegime }): Terms | null => snapshot && { rateUsed: snapshot.rate, taxRegime },
);

export function applyTerms(input: QuoteInput, { rateUsed, taxRegime }: Terms): QuoteInput {
  return { ...changeExchangeRate(input, rateUsed), taxRegime, taxRates: DEFAULT_TAX_RATES };
}

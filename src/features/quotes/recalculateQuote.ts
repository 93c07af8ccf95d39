import Big from 'big.js';

import { changeExchangeRate } from '../calculator/changeExchangeRate';
import type { RateSnapshot } from '../exchange-rate/rateSnapshot';
import { editQuote, findSaveRejection, type Quote, type QuoteFamily } from './quote';

type Rate = Pick<RateSnapshot, 'rate' | 'fetchedAt'>;

export function usesRate({ input }: Quote, rate: string): boolean {
  return new Big(input.rateUsed).eq(rate);
}

export function recalculateQuote(quote: Quote, { rate, fetchedAt }: Rate, now: Date): Quote {
  const input = changeExchangeRate(quote.input, rate);
  return editQuote(quote, { input, rateFetchedAt: fetchedAt }, now);
}

/**
 * Recalculates the scenarios that share the base quote's rate, so that they go on differing from it
 * only in what the user changed. One that could not be saved at the new rate is left out.
 */
export function recalculateScenarios(
  { baseQuote, scenarios }: QuoteFamily,
  rate: Rate,
  now: Date,
): Quote[] {
  return scenarios
    .filter((scenario) => usesRate(scenario, baseQuote.input.rateUsed))
    .map((scenario) => recalculateQuote(scenario, rate, now))
    .filter((scenario) => findSaveRejection(scenario.input) === null);
}

import { createSelector } from '@reduxjs/toolkit';

import {
  selectCurrentRate,
  type ExchangeRateRootState,
} from '../../exchange-rate/exchangeRateSlice';
import { selectSettings, type SettingsRootState } from '../../settings/settingsSlice';
import { calculateQuoteTotals } from '../calculateQuote';
import { DEFAULT_TAX_RATES } from '../customsRates';
import type { QuoteRoute } from '../quoteResult';
import type { Draft } from './draft';
import { getQuoteFieldKinds } from './draftFields';
import type { DraftsRootState } from './draftsSlice';
import { getFieldError, parseField } from './fieldKinds';
import { parseDraft, type DraftTerms } from './parseDraft';

export type CalculatorRootState = DraftsRootState & ExchangeRateRootState & SettingsRootState;

export interface DraftSource {
  draftKey: string;
  /** What the calculator shows until the first edit. */
  initialDraft: Draft;
  /** The calculator that is open. */
  route: QuoteRoute;
}

const selectNewQuoteTerms = createSelector(
  [selectCurrentRate, selectSettings],
  (currentRate, settings): DraftTerms => ({
    rateUsed: currentRate?.rate ?? null,
    rateFetchedAt: currentRate?.fetchedAt ?? null,
    taxRates: DEFAULT_TAX_RATES,
    taxRegime: settings.taxRegime,
  }),
);

/** The exempt calculator has no insurance or ad valorem field in which to correct invalid text. */
function resetInvalidCustomsFields(draft: Draft, initialDraft: Draft): Draft {
  const kinds = getQuoteFieldKinds(draft);
  const { insuranceMode, insuranceValue } = getFieldError(
    kinds.insuranceValue,
    draft.insuranceValue,
  )
    ? initialDraft
    : draft;
  const adValoremPct =
    parseField(kinds.adValoremPct, draft.adValoremPct) ?? initialDraft.adValoremPct;
  return { ...draft, insuranceMode, insuranceValue, adValoremPct };
}

export function createDraftSelectors({ draftKey, initialDraft, route }: DraftSource) {
  const selectIsEdited = (state: CalculatorRootState) => state.drafts[draftKey] !== undefined;
  const selectDraft = (state: CalculatorRootState) => state.drafts[draftKey] ?? initialDraft;
  const selectTerms = (state: CalculatorRootState): DraftTerms =>
    selectDraft(state).storedTerms ?? selectNewQuoteTerms(state);
  const selectParsedDraft = createSelector([selectDraft, selectTerms], (draft, terms) =>
    parseDraft(route === 'exempt' ? resetInvalidCustomsFields(draft, initialDraft) : draft, terms),
  );
  const selectInput = (state: CalculatorRootState) => selectParsedDraft(state).input;
  const selectTotals = createSelector(
    [selectInput],
    (input) => input && calculateQuoteTotals(input),
  );
  const selectFobUsd = (state: CalculatorRootState) => selectTotals(state)?.fobUsd;
  const selectNeedsSimplified = (state: CalculatorRootState) =>
    route === 'exempt' && selectTotals(state)?.route === 'simplified';
  /** The exempt calculator shows no results for a taxed order. */
  const selectShownInput = (state: CalculatorRootState) =>
    selectNeedsSimplified(state) ? null : selectInput(state);

  return {
    selectIsEdited,
    selectDraft,
    selectTerms,
    selectParsedDraft,
    selectInput,
    selectTotals,
    selectFobUsd,
    selectNeedsSimplified,
    selectShownInput,
  };
}

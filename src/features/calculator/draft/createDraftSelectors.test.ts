import { buildExemptInput } from '../../../../test/builders/quoteInput';
import { exchangeRateSlice } from '../../exchange-rate/exchangeRateSlice';
import { createManualSnapshot } from '../../exchange-rate/rateSnapshot';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import type { QuoteRoute } from '../quoteResult';
import { createDraftFromContent } from './createDraft';
import { createDraftSelectors } from './createDraftSelectors';
import type { Draft } from './draft';

const storedInput = buildExemptInput({
  rateUsed: '3.3',
  taxRegime: 'standard',
  taxRates: { igvPct: '15', ipmPct: '3' },
});
const initialDraft = createDraftFromContent({
  input: storedInput,
  supplier: '',
  notes: '',
  rateFetchedAt: '2026-06-01T14:00:00Z',
});

/** Selects from a state whose current rate is 3.9 and whose regime is igvFiler. */
function selectInput(changes: Partial<Draft>, route: QuoteRoute = 'exempt') {
  return createDraftSelectors({ draftKey: 'key', initialDraft, route }).selectInput({
    drafts: { key: { ...initialDraft, ...changes } },
    settings: { ...DEFAULT_SETTINGS, taxRegime: 'igvFiler' },
    exchangeRate: {
      ...exchangeRateSlice.getInitialState(),
      manual: createManualSnapshot('3.9', new Date()),
    },
  });
}

it('keeps the stored rate, tax rates and regime of a reopened quote', () => {
  expect(selectInput({})).toEqual(storedInput);
});

it('follows the current rate, tax rates and regime in a new quote', () => {
  expect(selectInput({ storedTerms: null })).toMatchObject({
    rateUsed: '3.9',
    taxRegime: 'igvFiler',
    taxRates: { igvPct: '16', ipmPct: '2' },
  });
});

it('ignores invalid text in the fields that the exempt calculator does not show', () => {
  expect(selectInput({ insuranceValue: '1.2.3', adValoremPct: '' }, 'exempt')).toEqual(storedInput);
});

it('returns no input for an invalid insurance in the simplified calculator', () => {
  expect(selectInput({ insuranceValue: '1.2.3' }, 'simplified')).toBeNull();
});

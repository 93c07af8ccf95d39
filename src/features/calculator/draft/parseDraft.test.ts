import * as fc from 'fast-check';

import {
  buildItem,
  buildQuoteInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../../test/builders/quoteInput';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { DEFAULT_TAX_RATES } from '../customsRates';
import { createBlankDraft, createBlankItem, createDraftFromContent } from './createDraft';
import type { Draft } from './draft';
import { parseDraft } from './parseDraft';

const terms = {
  rateUsed: '3.5',
  rateFetchedAt: '2027-01-09T14:00:00Z',
  taxRates: DEFAULT_TAX_RATES,
};
const filledItem = { ...createBlankItem(0), quantity: '2', unitPrice: '12,5' };

function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return { ...createBlankDraft(DEFAULT_SETTINGS), items: [filledItem], ...overrides };
}

it('reads blank costs as 0 and omits blank options', () => {
  const expected = buildQuoteInput({
    items: [buildItem({ productName: '', quantity: 2, unitPrice: '12.5' })],
  });

  expect(parseDraft(buildDraft(), terms).input).toStrictEqual(expected);
});

it('requires the quantity and the price of a blank draft', () => {
  expect(parseDraft(createBlankDraft(DEFAULT_SETTINGS), terms)).toEqual({
    input: null,
    invalidFields: [
      { name: 'quantity', itemId: 0 },
      { name: 'unitPrice', itemId: 0 },
    ],
  });
});

it('ignores an item without any text', () => {
  const draft = buildDraft({ items: [createBlankItem(1), filledItem] });

  expect(parseDraft(draft, terms).input?.items).toHaveLength(1);
});

it.each([
  ['freightUsd', { freightUsd: '1.2.3' }],
  ['freightUsd', { freightUsd: 'S/ 20' }],
  ['localCostsPen', { localCostsPen: '$20' }],
  ['commissionValue', { commissionMode: 'percent', commissionValue: '101' }],
  ['adValoremPct', { adValoremPct: '30.5' }],
  ['adValoremPct', { adValoremPct: '' }],
  ['rateOverride', { rateOverride: '345' }],
] as const)('reports %s as invalid for %j', (name, overrides) => {
  expect(parseDraft(buildDraft(overrides), terms)).toEqual({
    input: null,
    invalidFields: [{ name }],
  });
});

it('returns no input without an exchange rate', () => {
  expect(parseDraft(buildDraft(), { ...terms, rateUsed: null })).toEqual({
    input: null,
    invalidFields: [],
  });
});

it('prefers rateOverride to the rate of the terms', () => {
  expect(parseDraft(buildDraft({ rateOverride: '3,8' }), terms).input?.rateUsed).toBe('3.8');
});

it('inverts createDraftFromContent', () => {
  fc.assert(
    fc.property(quoteInputArbitrary, (input) => {
      const draft = createDraftFromContent({
        input,
        supplier: '',
        notes: '',
        rateFetchedAt: terms.rateFetchedAt,
      });

      expect(parseDraft(draft, draft.storedTerms).input).toEqual(input);
    }),
    PROPERTY_OPTIONS,
  );
});

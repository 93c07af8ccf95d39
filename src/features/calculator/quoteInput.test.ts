import * as fc from 'fast-check';

import {
  buildItem,
  buildQuoteInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../test/builders/quoteInput';
import { MAX_ITEM_COUNT, quoteInputSchema } from './quoteInput';

it('returns a valid input unchanged', () => {
  fc.assert(
    fc.property(quoteInputArbitrary, (input) => {
      expect(quoteInputSchema.parse(input)).toEqual(input);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['no items', { items: [] }],
  ['too many items', { items: Array(MAX_ITEM_COUNT + 1).fill(buildItem()) }],
  ['a quantity of 0', { items: [buildItem({ quantity: 0 })] }],
  ['an unknown categoryId', { items: [{ ...buildItem(), categoryId: 'spaceships' }] }],
  ['a rateUsed of 0', { rateUsed: '0' }],
  ['a negative amount', { freightUsd: '-1' }],
  ['an amount in exponent notation', { freightUsd: '1e999999' }],
  ['an amount that is a number', { freightUsd: 20 }],
  ['an adValoremPct over 30', { adValoremPct: '31' }],
])('rejects %s', (_description, overrides) => {
  expect(quoteInputSchema.safeParse({ ...buildQuoteInput(), ...overrides }).success).toBe(false);
});

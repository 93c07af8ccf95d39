import Big from 'big.js';
import * as fc from 'fast-check';

import {
  buildItem,
  buildQuoteInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../test/builders/quoteInput';
import { calculateQuote } from './calculateQuote';
import { listCostShares } from './listCostShares';

it('rounds the taxes half up, as the customs payment is rounded', () => {
  const input = buildQuoteInput({ items: [buildItem({ unitPrice: '202.23' })], freightUsd: '18' });

  const taxShare = listCostShares(calculateQuote(input)).find(
    ({ component }) => component === 'taxes',
  );

  expect(taxShare?.amountPen).toBe('177.77');
});

it('returns no share for an order that costs nothing', () => {
  const input = buildQuoteInput({ items: [buildItem({ unitPrice: '0' })] });

  expect(listCostShares(calculateQuote(input))).toEqual([]);
});

it('returns amounts that add up to the shown total and percentages that add up to 100', () => {
  fc.assert(
    fc.property(quoteInputArbitrary, (input) => {
      const result = calculateQuote(input);
      fc.pre(result.totalCostPen !== '0');

      const shares = listCostShares(result);

      const sumField = (field: 'amountPen' | 'percent') =>
        shares.reduce((sum, share) => sum.plus(share[field]), new Big(0)).toFixed(2);
      expect(sumField('amountPen')).toBe(new Big(result.totalCostPen).toFixed(2));
      expect(sumField('percent')).toBe('100.00');
    }),
    PROPERTY_OPTIONS,
  );
});

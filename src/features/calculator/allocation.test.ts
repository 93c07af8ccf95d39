import Big from 'big.js';
import * as fc from 'fast-check';

import {
  buildItem,
  buildQuoteInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../test/builders/quoteInput';
import { calculateQuote, type QuoteInput } from './calculateQuote';
import { roundShares } from './roundShares';

/** A rate of 1 makes the PEN shares equal to the USD inputs. */
function calculateShares(overrides: Partial<QuoteInput>) {
  const result = calculateQuote(buildQuoteInput({ rateUsed: '1', ...overrides }));
  return result.items.map((item) => item.totalCostPen);
}

describe('cost allocation', () => {
  it('allocates freight by weight when every item has one', () => {
    const items = [
      buildItem({ unitPrice: '75', unitWeightKg: '1' }),
      buildItem({ unitPrice: '25', unitWeightKg: '3' }),
    ];

    expect(calculateShares({ items, freightUsd: '40' })).toEqual(['85', '55']);
  });

  it('allocates freight by value when an item has no weight', () => {
    const items = [
      buildItem({ unitPrice: '75', unitWeightKg: '1' }),
      buildItem({ unitPrice: '25' }),
    ];

    expect(calculateShares({ items, freightUsd: '40' })).toEqual(['105', '35']);
  });

  it('allocates freight by value when every weight is zero', () => {
    const items = ['75', '25'].map((unitPrice) => buildItem({ unitPrice, unitWeightKg: '0' }));

    expect(calculateShares({ items, freightUsd: '40' })).toEqual(['105', '35']);
  });

  it('allocates other costs by value even when items have weights', () => {
    const items = ['75', '25'].map((unitPrice) => buildItem({ unitPrice, unitWeightKg: '1' }));

    expect(calculateShares({ items, otherCostsUsd: '8', localCostsPen: '4' })).toEqual([
      '84',
      '28',
    ]);
  });

  it("allocates taxes by each item's CIF", () => {
    const items = ['1', '3'].map((unitWeightKg) => buildItem({ unitPrice: '300', unitWeightKg }));

    const shares = calculateShares({
      items,
      freightUsd: '400',
      insuranceValue: '0',
      adValoremPct: '0',
    });

    expect(shares).toEqual(['472', '708']);
  });

  it('allocates nothing by value to a free item', () => {
    const items = [buildItem(), buildItem({ unitPrice: '0' })];

    expect(calculateShares({ items, freightUsd: '40' })).toEqual(['140', '0']);
  });

  it('allocates by quantity when every item is free', () => {
    const items = [1, 3].map((quantity) => buildItem({ quantity, unitPrice: '0' }));

    expect(calculateShares({ items, freightUsd: '40' })).toEqual(['10', '30']);
  });
});

describe('roundShares', () => {
  it('gives the missing cents to the largest remainders, with ties to the lowest index', () => {
    const shares = [100, 100, 100, 1].map((value) =>
      new Big('0.2').times(value).div(301).toFixed(),
    );

    expect(roundShares(shares, '0.2')).toEqual(['0.07', '0.07', '0.06', '0.00']);
  });

  it('rounds to whole numbers when decimalPlaces is 0', () => {
    expect(roundShares(['33.3', '33.4', '33.3'], '100', 0)).toEqual(['33', '34', '33']);
  });

  it("makes a quote's shown shares add up to its shown total", () => {
    fc.assert(
      fc.property(quoteInputArbitrary, (input) => {
        const { items, totalCostPen } = calculateQuote(input);

        const shares = roundShares(
          items.map((item) => item.totalCostPen),
          totalCostPen,
        );

        const actualTotal = shares.reduce((sum, share) => sum.plus(share), new Big(0));
        expect(actualTotal.toFixed(2)).toBe(new Big(totalCostPen).toFixed(2));
        expect(shares.filter((share) => share.startsWith('-'))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

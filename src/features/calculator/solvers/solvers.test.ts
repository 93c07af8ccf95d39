import Big from 'big.js';
import * as fc from 'fast-check';

import {
  buildExemptInput,
  buildItem,
  buildQuoteInput,
  buildSimplifiedInput,
  createDecimalArbitrary,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../../test/builders/quoteInput';
import { calculateQuote } from '../calculateQuote';
import type { QuoteInput, QuoteItemInput } from '../quoteInput';
import { solveBreakEven } from './solveBreakEven';
import { solveMaxUnitPrice } from './solveMaxUnitPrice';
import { solveSalePrices } from './solveSalePrices';

const targetArbitrary = createDecimalArbitrary(0, 75);

const oneItemInputArbitrary = quoteInputArbitrary.map((input) => ({
  ...input,
  items: input.items.slice(0, 1),
}));

function changeItem(input: QuoteInput, itemIndex: number, changes: Partial<QuoteItemInput>) {
  const items = input.items.map((item, index) =>
    index === itemIndex ? { ...item, ...changes } : item,
  );
  return { ...input, items };
}

function meetsTarget(input: QuoteInput, itemIndex: number, targetMarginPct: string) {
  const marginPct = calculateQuote(input).items[itemIndex]?.marginPct;
  return marginPct ? new Big(marginPct).gte(targetMarginPct) : false;
}

describe('solveSalePrices', () => {
  it('rounds the price up to the cent', () => {
    expect(solveSalePrices(buildExemptInput(), '40')).toEqual(['102.09']);
  });

  it('does not round up an exact price', () => {
    expect(solveSalePrices(buildExemptInput({ taxRegime: 'igvFiler' }), '50')).toEqual(['144.55']);
  });

  it('returns null when the target and the fee take the whole price', () => {
    expect(solveSalePrices(buildExemptInput({ sellingFeePct: '20' }), '80')).toBeNull();
  });

  it('returns a null entry for an item that costs nothing', () => {
    const input = buildQuoteInput({ items: [buildItem(), buildItem({ unitPrice: '0' })] });

    expect(solveSalePrices(input, '30')).toEqual(['500.00', null]);
  });

  it('returns the lowest prices that meet the target in calculateQuote', () => {
    fc.assert(
      fc.property(quoteInputArbitrary, targetArbitrary, (input, target) => {
        const prices = solveSalePrices(input, target);

        expect(prices).toHaveLength(input.items.length);
        prices?.forEach((salePricePen, index) => {
          fc.pre(salePricePen !== null);
          const lowerPrice = new Big(salePricePen).minus('0.01').toFixed();
          expect(meetsTarget(changeItem(input, index, { salePricePen }), index, target)).toBe(true);
          expect(
            meetsTarget(changeItem(input, index, { salePricePen: lowerPrice }), index, target),
          ).toBe(false);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('solveBreakEven', () => {
  it('rounds the unit count up', () => {
    expect(solveBreakEven(buildExemptInput())).toEqual({
      requiredUnitCount: 6,
      availableUnitCount: 10,
    });
  });

  it('returns null without a selling price', () => {
    expect(solveBreakEven(buildQuoteInput())).toBeNull();
  });

  it('returns null when the fee takes the whole price', () => {
    expect(solveBreakEven(buildExemptInput({ sellingFeePct: '100' }))).toBeNull();
  });

  it('requires more units than are available at a loss', () => {
    const input = changeItem(buildExemptInput(), 0, { salePricePen: '50' });

    expect(solveBreakEven(input)).toEqual({ requiredUnitCount: 13, availableUnitCount: 10 });
  });

  it("offsets an IGV filer's sales tax with the import tax credit", () => {
    expect(solveBreakEven(buildSimplifiedInput({ taxRegime: 'igvFiler' }))?.requiredUnitCount).toBe(
      28,
    );
  });

  it("deducts an IGV filer's sales tax when there is no credit", () => {
    expect(solveBreakEven(buildExemptInput({ taxRegime: 'igvFiler' }))?.requiredUnitCount).toBe(7);
  });

  it("returns the lowest unit count whose cash covers calculateQuote's outlay", () => {
    fc.assert(
      fc.property(
        oneItemInputArbitrary,
        createDecimalArbitrary(1, 400),
        (baseInput, salePricePen) => {
          const input = changeItem(baseInput, 0, { salePricePen });
          const { cashOutlayPen, taxCreditPen } = calculateQuote(input);
          function coversOutlay(unitCount: number) {
            const income = new Big(salePricePen).times(unitCount);
            const fee = income.times(input.sellingFeePct ?? 0).div(100);
            const salesTax =
              input.taxRegime === 'igvFiler' ? income.times(18).div(118) : new Big(0);
            const taxDue = salesTax.gt(taxCreditPen) ? salesTax.minus(taxCreditPen) : 0;
            return income.minus(fee).minus(taxDue).gte(cashOutlayPen);
          }

          const unitCount = solveBreakEven(input)?.requiredUnitCount ?? NaN;

          expect([coversOutlay(unitCount - 1), coversOutlay(unitCount)]).toEqual([false, true]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('solveMaxUnitPrice', () => {
  it('returns the price at which the margin reaches the target', () => {
    expect(solveMaxUnitPrice(buildExemptInput(), '40')).toEqual({
      unitPrice: '18.07',
      limitedBy: 'targetMargin',
    });
  });

  it('stops at the exempt limit when taxes would break the target', () => {
    expect(solveMaxUnitPrice(buildExemptInput(), '30')).toEqual({
      unitPrice: '20.00',
      limitedBy: 'exemptLimit',
    });
  });

  it('stops at the simplified limit', () => {
    const input = changeItem(buildExemptInput(), 0, { salePricePen: '5000' });

    expect(solveMaxUnitPrice(input, '30')).toEqual({
      unitPrice: '200.00',
      limitedBy: 'simplifiedLimit',
    });
  });

  it('returns null when the other costs alone break the target', () => {
    expect(solveMaxUnitPrice(buildExemptInput({ freightUsd: '300' }), '40')).toBeNull();
  });

  it('returns null for several items', () => {
    const item = buildItem({ salePricePen: '900' });

    expect(solveMaxUnitPrice(buildQuoteInput({ items: [item, item] }), '10')).toBeNull();
  });

  it('returns the highest price that meets the target in calculateQuote', () => {
    fc.assert(
      fc.property(oneItemInputArbitrary, targetArbitrary, (input, target) => {
        const solution = solveMaxUnitPrice(input, target);
        fc.pre(solution !== null);

        const solvedInput = changeItem(input, 0, { unitPrice: solution.unitPrice });
        const higherPriceInput = changeItem(input, 0, {
          unitPrice: new Big(solution.unitPrice).plus('0.01').toFixed(),
        });
        expect(meetsTarget(solvedInput, 0, target)).toBe(true);
        expect(
          meetsTarget(higherPriceInput, 0, target) &&
            !calculateQuote(higherPriceInput).exceedsSimplifiedLimit,
        ).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

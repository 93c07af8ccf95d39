import * as fc from 'fast-check';

import type { QuoteInput, QuoteItemInput } from '../../src/features/calculator/quoteInput';

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

export function buildItem(overrides: Partial<QuoteItemInput> = {}): QuoteItemInput {
  return { productName: 'Reloj deportivo', quantity: 1, unitPrice: '100', ...overrides };
}

/** One item of 100 USD with no other cost, under the default settings, at a rate of 3.50. */
export function buildQuoteInput(overrides: Partial<QuoteInput> = {}): QuoteInput {
  return {
    items: [buildItem()],
    inputCurrency: 'USD',
    freightUsd: '0',
    commissionMode: 'amount',
    commissionValue: '0',
    otherCostsUsd: '0',
    insuranceMode: 'percent',
    insuranceValue: '1.5',
    adValoremPct: '4',
    rateUsed: '3.5',
    taxRates: { igvPct: '16', ipmPct: '2' },
    ...overrides,
  };
}

/** The order of acceptance check 1: a total of 612.50 PEN and a margin of 48.96 %. */
export function buildExemptInput(overrides: Partial<QuoteInput> = {}): QuoteInput {
  return buildQuoteInput({
    items: [buildItem({ quantity: 10, unitPrice: '15', salePricePen: '120' })],
    freightUsd: '20',
    commissionValue: '5',
    ...overrides,
  });
}

/** The order of acceptance check 3: a CIF of 558.25 USD and taxes of 140.02 USD. */
export function buildSimplifiedInput(overrides: Partial<QuoteInput> = {}): QuoteInput {
  return buildQuoteInput({
    items: [
      buildItem({
        productName: 'Audífonos Bluetooth',
        quantity: 50,
        unitPrice: '10',
        salePricePen: '89',
      }),
    ],
    freightUsd: '50',
    adValoremPct: '6',
    ...overrides,
  });
}

export function createDecimalArbitrary(
  min: number,
  max: number,
  decimalPlaces = 2,
): fc.Arbitrary<string> {
  const scale = 10 ** decimalPlaces;
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map((stepCount) => String(stepCount / scale));
}

const itemArbitrary: fc.Arbitrary<QuoteItemInput> = fc.record(
  {
    productName: fc.constantFrom('', 'Lámpara LED', 'Mochila urbana'),
    quantity: fc.integer({ min: 1, max: 30 }),
    unitPrice: createDecimalArbitrary(0, 25),
    salePricePen: createDecimalArbitrary(1, 400),
    unitWeightKg: createDecimalArbitrary(0, 5, 3),
  },
  { requiredKeys: ['productName', 'quantity', 'unitPrice'], noNullPrototype: true },
);

export const quoteInputArbitrary: fc.Arbitrary<QuoteInput> = fc
  .record(
    {
      items: fc.array(itemArbitrary, { minLength: 1, maxLength: 6 }),
      inputCurrency: fc.constantFrom('USD', 'PEN'),
      freightUsd: createDecimalArbitrary(0, 300),
      commissionMode: fc.constantFrom('amount', 'percent'),
      commissionValue: createDecimalArbitrary(0, 15),
      otherCostsUsd: createDecimalArbitrary(0, 100),
      insuranceMode: fc.constantFrom('amount', 'percent', 'uninsured'),
      insuranceValue: createDecimalArbitrary(0, 5),
      adValoremPct: createDecimalArbitrary(0, 30, 0),
      rateUsed: createDecimalArbitrary(3, 4, 3),
      originChargesUsd: createDecimalArbitrary(0, 40),
      localCostsPen: createDecimalArbitrary(0, 200),
      paymentExchangeRate: createDecimalArbitrary(3, 5, 3),
      taxRegime: fc.constantFrom('standard', 'igvFiler'),
      sellingFeePct: createDecimalArbitrary(0, 15),
    },
    { requiredKeys: ['items'] },
  )
  .map(buildQuoteInput);

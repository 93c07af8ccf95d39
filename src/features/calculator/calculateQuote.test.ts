import Big from 'big.js';
import * as fc from 'fast-check';

import {
  buildExemptInput,
  buildItem,
  buildQuoteInput,
  buildSimplifiedInput,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../test/builders/quoteInput';
import { calculateQuote } from './calculateQuote';

describe('route', () => {
  it.each([
    ['200', 'exempt', false],
    ['200.004', 'exempt', false],
    ['200.005', 'simplified', false],
    ['2000.004', 'simplified', false],
    ['2000.01', 'simplified', true],
  ])(
    'for FOB %s is %s with exceedsSimplifiedLimit %s',
    (unitPrice, route, exceedsSimplifiedLimit) => {
      const result = calculateQuote(buildQuoteInput({ items: [buildItem({ unitPrice })] }));

      expect(result).toMatchObject({ route, exceedsSimplifiedLimit });
    },
  );

  it('is exempt for 661.60 PEN at 3.308, which is exactly 200 USD', () => {
    const input = buildQuoteInput({
      items: [buildItem({ unitPrice: '661.6' })],
      inputCurrency: 'PEN',
      rateUsed: '3.308',
    });

    expect(calculateQuote(input)).toMatchObject({ route: 'exempt', fobUsd: '200' });
  });

  it('counts originChargesUsd toward the exempt limit', () => {
    const input = buildQuoteInput({
      items: [buildItem({ unitPrice: '189' })],
      originChargesUsd: '13.23',
    });

    expect(calculateQuote(input)).toMatchObject({ route: 'simplified', fobUsd: '202.23' });
  });

  it('is decided on the whole shipment when each item is under the limit', () => {
    const items = ['150', '130', '100'].map((unitPrice) => buildItem({ unitPrice }));

    const result = calculateQuote(buildQuoteInput({ items, freightUsd: '80' }));

    expect(result).toMatchObject({ route: 'simplified', taxesUsd: '106.08' });
  });
});

describe('landed cost', () => {
  it('has no insurance or taxes on the exempt route', () => {
    expect(calculateQuote(buildExemptInput())).toMatchObject({
      fobUsd: '150',
      insuranceUsd: '0',
      taxesUsd: '0',
      totalCostUsd: '175',
      totalCostPen: '612.5',
      items: [{ unitCostPen: '61.25' }],
    });
  });

  it('puts the rounded ad valorem into the base of IPM and IGV', () => {
    expect(calculateQuote(buildSimplifiedInput())).toMatchObject({
      cifUsd: '558.25',
      adValoremUsd: '33.5',
      ipmUsd: '11.84',
      igvUsd: '94.68',
      taxesUsd: '140.02',
    });
  });

  it("reproduces a customs broker's published case", () => {
    const input = buildQuoteInput({
      items: [buildItem({ unitPrice: '2000' })],
      freightUsd: '450',
      insuranceMode: 'amount',
      insuranceValue: '50',
      adValoremPct: '6',
    });

    expect(calculateQuote(input)).toMatchObject({
      cifUsd: '2500',
      adValoremUsd: '150',
      ipmUsd: '53',
      igvUsd: '424',
      totalCostUsd: '3127',
    });
  });

  it("reproduces a reseller's published costing, whose notional insurance is taxed but not paid", () => {
    const input = buildQuoteInput({
      items: [buildItem({ unitPrice: '1173.93' })],
      freightUsd: '35',
      insuranceMode: 'uninsured',
      insuranceValue: '0.75',
      otherCostsUsd: '87.5',
      rateUsed: '3.41',
    });

    expect(calculateQuote(input)).toMatchObject({
      cifUsd: '1217.734475',
      totalCostUsd: '1573.1',
      totalCostPen: '5364.271',
    });
  });

  it('takes a percent commission on FOB', () => {
    const input = buildSimplifiedInput({ commissionMode: 'percent', commissionValue: '5' });

    expect(calculateQuote(input).totalCostUsd).toBe('723.27');
  });

  it('adds localCostsPen outside the tax base', () => {
    const result = calculateQuote(buildSimplifiedInput({ localCostsPen: '70' }));

    expect(result).toMatchObject({ taxesUsd: '140.02', totalCostUsd: '718.27' });
  });

  it('converts USD costs at paymentExchangeRate and taxes at rateUsed', () => {
    const result = calculateQuote(buildSimplifiedInput({ paymentExchangeRate: '3.64' }));

    expect(result).toMatchObject({
      customsPaymentPen: '490.07',
      totalCostPen: '2522.1',
      totalCostUsd: '720.6',
    });
  });

  it('does not reconvert prices typed in PEN', () => {
    const input = buildQuoteInput({
      inputCurrency: 'PEN',
      freightUsd: '10',
      paymentExchangeRate: '3.7',
    });

    expect(calculateQuote(input).totalCostPen).toBe('137');
  });

  it('keeps an exact half cent through a currency round trip', () => {
    const input = buildQuoteInput({
      items: [buildItem({ unitPrice: '100.3' })],
      inputCurrency: 'PEN',
      rateUsed: '3',
      commissionMode: 'percent',
      commissionValue: '5',
    });

    expect(calculateQuote(input).totalCostPen).toBe('105.315');
  });

  it('has tax rows in whole cents that add up to taxesUsd', () => {
    fc.assert(
      fc.property(quoteInputArbitrary, (input) => {
        const { adValoremUsd, ipmUsd, igvUsd, taxesUsd } = calculateQuote(input);
        const shownRows = [adValoremUsd, ipmUsd, igvUsd].map((tax) => new Big(tax).round(2));

        expect(shownRows.reduce((sum, tax) => sum.plus(tax)).toFixed()).toBe(taxesUsd);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('margin', () => {
  it('is the selling price minus the unit cost', () => {
    expect(calculateQuote(buildExemptInput())).toMatchObject({
      projectedIncomePen: '1200',
      marginTotalPen: '587.5',
      marginTotalUsd: '167.8571428571428571',
      marginPct: '48.9583333333333333',
      hasPartialMargin: false,
      items: [{ marginUnitPen: '58.75' }],
    });
  });

  it.each([undefined, '0'])('is null when salePricePen is %s', (salePricePen) => {
    expect(calculateQuote(buildQuoteInput({ items: [buildItem({ salePricePen })] }))).toMatchObject(
      {
        projectedIncomePen: null,
        marginTotalPen: null,
        marginTotalUsd: null,
        marginPct: null,
        items: [{ marginUnitPen: null, marginPct: null }],
      },
    );
  });

  it('is negative below cost', () => {
    const result = calculateQuote(buildQuoteInput({ items: [buildItem({ salePricePen: '280' })] }));

    expect(result).toMatchObject({ marginTotalPen: '-70', marginPct: '-25' });
  });

  it('covers only the items that have a selling price', () => {
    const items = [buildItem({ salePricePen: '500' }), buildItem()];

    expect(calculateQuote(buildQuoteInput({ items }))).toMatchObject({
      marginTotalPen: '150',
      marginPct: '30',
      hasPartialMargin: true,
    });
  });

  it('deducts sellingFeePct of the full price', () => {
    const result = calculateQuote(buildExemptInput({ sellingFeePct: '5' }));

    expect(result.items).toMatchObject([{ marginUnitPen: '52.75' }]);
  });
});

describe('IGV filer', () => {
  it.each([
    [undefined, 39.77],
    ['5', 33.87],
  ])('with sellingFeePct %s has a margin of %d %% of the net price', (sellingFeePct, expected) => {
    const result = calculateQuote(buildExemptInput({ taxRegime: 'igvFiler', sellingFeePct }));

    expect(Number(result.marginPct)).toBeCloseTo(expected);
  });

  it('pays import IGV and IPM at customs without counting them as cost', () => {
    expect(calculateQuote(buildSimplifiedInput({ taxRegime: 'igvFiler' }))).toMatchObject({
      customsPaymentPen: '490.07',
      totalCostUsd: '591.75',
      taxCreditPen: '372.82',
      cashOutlayPen: '2443.945',
    });
  });
});

import { buildOffer } from '../../../../test/builders/quote';
import { buildItem } from '../../../../test/builders/quoteInput';
import type { Quote } from '../quote';
import { compareSuppliers } from './compareSuppliers';
import { selectDefaultQuotes } from './selectDefaultQuotes';

function compareQuotes(...quotes: Quote[]) {
  return compareSuppliers(quotes, 'Reloj deportivo', { rateUsed: '3.5', taxRegime: 'standard' });
}

describe('compareSuppliers', () => {
  it('ranks by unit cost, not by total cost', () => {
    const { winners } = compareQuotes(buildOffer('Small', { quantity: 2 }), buildOffer('Large'));

    expect(winners).toMatchObject([{ supplier: 'Large', unitCostPen: '61.25' }]);
  });

  it('ignores the exchange rates at which the quotes were saved', () => {
    const { offers } = compareQuotes(
      buildOffer('Higher price', { unitPrice: '16' }, { rateUsed: '3.2' }),
      buildOffer('Lower price', {}, { rateUsed: '3.9' }),
    );

    expect(offers).toMatchObject([
      { supplier: 'Lower price', unitCostPen: '61.25' },
      { supplier: 'Higher price', unitCostPen: '64.75' },
    ]);
  });

  it('ignores the tax regimes under which the quotes were saved', () => {
    const { winners } = compareQuotes(
      buildOffer('Filer', { quantity: 50, unitPrice: '16' }, { taxRegime: 'igvFiler' }),
      buildOffer('Standard', { quantity: 50 }),
    );

    expect(winners).toMatchObject([{ supplier: 'Standard' }]);
  });

  it('measures the saving of tied winners against the next cheapest offer', () => {
    const comparison = compareQuotes(
      buildOffer('A'),
      buildOffer('B', { unitPrice: '17' }),
      buildOffer('C'),
    );

    expect(comparison).toMatchObject({
      winners: [{ supplier: 'A' }, { supplier: 'C' }],
      saving: { unitAmountPen: '7', runnerUp: { supplier: 'B' } },
    });
  });

  it('has no saving when the unit costs are equal to the cent', () => {
    const { saving } = compareQuotes(buildOffer('A'), buildOffer('B', { unitPrice: '15.001' }));

    expect(saving).toBeNull();
  });

  it('counts only the share of the matching items in a mixed order', () => {
    const items = [
      buildItem({ productName: ' RELOJ  déportivo', quantity: 2, unitPrice: '10' }),
      buildItem({ productName: 'Mochila', unitPrice: '50' }),
      buildItem({ quantity: 3, unitPrice: '10' }),
    ];

    const { winners } = compareQuotes(buildOffer('Mixed', {}, { items }), buildOffer('Single'));

    expect(winners).toMatchObject([
      { quantity: 5, totalCostPen: '218.75', marginPct: null, hasOtherProducts: true },
    ]);
  });

  it('returns null when only one quote holds the product', () => {
    expect(compareQuotes(buildOffer('A'), buildOffer('B', { productName: 'Mochila' }))).toBeNull();
  });
});

describe('selectDefaultQuotes', () => {
  it('selects the first quote of each supplier', () => {
    const quotes = ['Yiwu', 'YIWU', 'Canton'].map((supplier) => buildOffer(supplier));

    expect(selectDefaultQuotes(quotes)).toEqual([quotes[0].id, quotes[2].id]);
  });

  it('selects at most five quotes', () => {
    expect(selectDefaultQuotes(Array.from({ length: 7 }, () => buildOffer('')))).toHaveLength(5);
  });
});

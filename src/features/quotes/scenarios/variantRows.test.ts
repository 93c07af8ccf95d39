import { buildExemptInput, buildItem } from '../../../../test/builders/quoteInput';
import { createI18n } from '../../../i18n/createI18n';
import { calculateVariant } from './variant';
import { buildInputRows } from './variantRows';

const t = createI18n('en').getFixedT('en', ['quotes', 'calculator']);

function listChangedRowIds(baseOverrides, scenarioOverrides) {
  const variants = [baseOverrides, scenarioOverrides].map((overrides) =>
    calculateVariant('', buildExemptInput(overrides)),
  );
  return buildInputRows(variants, t)
    .filter((row) => row.cells[1].isChanged)
    .map((row) => row.id);
}

it.each([
  ['rate', { rateUsed: '3.7' }],
  ['paymentRate', { paymentExchangeRate: '3.6' }],
  ['unitPrice', { inputCurrency: 'PEN' }],
  ['originCharges', { originChargesUsd: '9' }],
  ['freight', { freightUsd: '9' }],
  ['insurance', { insuranceMode: 'uninsured' }],
  ['commission', { commissionMode: 'percent' }],
  ['otherCosts', { otherCostsUsd: '9' }],
  ['localCosts', { localCostsPen: '9' }],
  ['adValorem', { adValoremPct: '11' }],
  ['sellingFee', { sellingFeePct: '9' }],
])('marks only the %s row for %j', (expectedRowId, changes) => {
  expect(listChangedRowIds({}, changes)).toEqual([expectedRowId]);
});

it('marks quantities that moved between items without changing their sum', () => {
  const items = [buildItem({ quantity: 1 }), buildItem({ quantity: 3 })];

  expect(listChangedRowIds({ items }, { items: items.toReversed() })).toEqual(['quantity']);
});

import { findListedProducts } from './quoteItems';

const LAMP_ITEM = { name: 'Lámpara LED', unitCostPen: '21.80', sourceQuoteId: 'quote' };
const RENAMED_LAMP = { id: 'lamp', name: 'Lámpara de mesa', sourceQuoteId: 'quote' };
const COSTS = { lamp: '21.80' };

it('finds a product by its name, ignoring case and accents', () => {
  const product = { ...RENAMED_LAMP, name: 'lampara led' };

  expect(findListedProducts([LAMP_ITEM], [product], {})).toEqual([product]);
});

it('finds a renamed product by its cost', () => {
  expect(findListedProducts([LAMP_ITEM], [RENAMED_LAMP], COSTS)).toEqual([RENAMED_LAMP]);
});

it('ignores a cost that several items have', () => {
  const items = [LAMP_ITEM, { ...LAMP_ITEM, name: 'Lámpara roja' }];

  expect(findListedProducts(items, [RENAMED_LAMP], COSTS)).toEqual([undefined, undefined]);
});

it('ignores a product of another quote', () => {
  const product = { ...RENAMED_LAMP, name: LAMP_ITEM.name, sourceQuoteId: 'other-quote' };

  expect(findListedProducts([LAMP_ITEM], [product], COSTS)).toEqual([undefined]);
});

import { createI18n } from '../../i18n/createI18n';
import { createProductFormSchema, NEW_PRODUCT_VALUES } from './productForm';

const schema = createProductFormSchema(createI18n('en').getFixedT('en', 'storefront'));

function parseForm(overrides) {
  return schema.safeParse({ ...NEW_PRODUCT_VALUES, name: 'Reloj', pricePen: '120', ...overrides });
}

it.each([
  ['pricePen', 'S/. 120,5', '120.50'],
  ['pricePen', '1,250', '1250.00'],
  ['stock', '0', 0],
  ['stock', '1,000', 1000],
  ['unitCostPen', '0,125', '0.125'],
  ['unitCostPen', ' ', null],
  ['name', ' Reloj ', 'Reloj'],
])('parses %s %j as %j', (field, text, expected) => {
  expect(parseForm({ [field]: text }).data[field]).toBe(expected);
});

it.each([
  ['pricePen', '-5', 'Enter an amount like 89.90.'],
  ['pricePen', '0.125', 'Use at most 2 decimal places.'],
  ['pricePen', 'US$ 30', 'Enter this amount in soles.'],
  ['stock', '', 'Enter a whole number from 0 to 1,000,000.'],
  ['stock', '1.000', 'Enter a whole number from 0 to 1,000,000.'],
  ['name', ' ', 'Enter the product’s name.'],
  ['name', 'x'.repeat(81), 'Use at most 80 characters.'],
])('rejects %s %j', (field, text, message) => {
  expect(parseForm({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('hides a product that has no price', () => {
  expect(parseForm({ pricePen: '', visible: true }).data).toMatchObject({
    pricePen: '0.00',
    visible: false,
  });
});

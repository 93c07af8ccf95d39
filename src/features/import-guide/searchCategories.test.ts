import { CATEGORY_IDS } from './categories';
import { searchCategories } from './searchCategories';

it('returns every category for a blank query', () => {
  expect(searchCategories(' ')).toEqual(CATEGORY_IDS);
});

it.each([
  ['cosmeticos', 'cosmetics'],
  ['COSMÉTICOS', 'cosmetics'],
  ['lipstick', 'cosmetics'],
  ['zapat', 'footwear'],
  ['tv', 'televisions'],
  ['ropa usada', 'usedClothing'],
  ['Celular Xiaomi Redmi 13', 'phones'],
])('returns for %j the category %s first', (query, expected) => {
  expect(searchCategories(query)[0]).toBe(expected);
});

it('finds the categories of an agency', () => {
  expect(searchCategories('senasa')).toEqual(['plants', 'animalProducts', 'pesticides']);
});

it('returns no category for an unlisted product', () => {
  expect(searchCategories('bicicleta')).toEqual([]);
});

import { suggestCategory } from './suggestCategory';

it.each([
  ['Celular Xiaomi Redmi 13', 'phones'],
  ['CELULARES', 'phones'],
  ['Xiaomi Redmi Note 13', 'phones'],
  ['Apple iPhone 15 Pro 128 GB', 'phones'],
  ['Celular con funda', 'phones'],
  ['Unlocked Android phone', 'phones'],
  ['Audífonos Bluetooth', 'earphones'],
  ['Cargador de celular', 'chargers'],
  ['Cargador laptop', 'chargers'],
  ['iPhone charger', 'chargers'],
  ['Laptop backpack', 'bags'],
  ['Laptop HP 512GB SSD', 'laptops'],
  ['Relojes deportivos', 'watches'],
  ['Set de 12 labiales', 'cosmetics'],
  ['Vitamin C serum', 'cosmetics'],
  ['Protector solar', 'cosmetics'],
  ['Celular de juguete', 'toys'],
  ['Summer dresses', 'clothing'],
  ['Ropa usada', 'usedClothing'],
  ['Casacas usadas', 'usedClothing'],
  ['Zapatillas Nike de segunda mano', 'usedClothing'],
  ['Used denim jackets', 'usedClothing'],
  ['Laptop usada', 'laptops'],
  ['Semillas de tomate', 'plants'],
  ['Stun gun', 'weapons'],
])('suggests for %j the category %s', (productName, expected) => {
  expect(suggestCategory(productName)).toBe(expected);
});

it.each([
  '',
  'Lámpara LED',
  'Funda para celular',
  'Funda de celular',
  'Phone case',
  'iPhone 15 case',
  'Case iPhone 15',
  'Protector iPhone 15',
  'Batería de iPhone',
  'iPhone tripod',
  'Aro de luz celular',
  'Organizador de maquillaje',
  'Frasco de perfume',
  'Dispensador de shampoo',
  'Makeup mirror',
  'Planta artificial',
  'Plant pot',
  'Massage gun',
  'Pistola de silicona',
  'Molde de chocolate',
  'Chocolate mold',
  'Perfume bottles',
  'Router bits',
])('suggests no category for %j', (productName) => {
  expect(suggestCategory(productName)).toBeNull();
});

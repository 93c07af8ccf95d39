import { bindUnitsToNumbers } from './bindUnitsToNumbers';

it.each([
  ['Ahorras S/ 3.45 por unidad', 'Ahorras S/\u00a03.45 por unidad'],
  ['De US$ 4 a US$ 117', 'De US$\u00a04 a US$\u00a0117'],
  ['Venta −10 %', 'Venta −10\u00a0%'],
])('binds each unit of "%s" to its number', (text, expected) => {
  expect(bindUnitsToNumbers(text)).toBe(expected);
});

it('keeps the space of a figure alone', () => {
  expect(bindUnitsToNumbers('S/ 612.50')).toBe('S/ 612.50');
});

it('keeps the spaces around a unit that has no number', () => {
  expect(bindUnitsToNumbers('En US$ o en % del FOB')).toBe('En US$ o en % del FOB');
});

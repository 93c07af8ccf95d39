import { formatBarLabel } from './chartSeries';

it.each([
  ['999.5', '999.50'],
  ['1234.5', '1,235'],
  ['-1234.4', '−1,234'],
])('labels a bar of %s as %s', (amountPen, expectedLabel) => {
  expect(formatBarLabel({ series: 'cost', amountPen })).toBe(expectedLabel);
});

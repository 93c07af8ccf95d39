import { getStatutoryTaxRates } from './customsRates';

it.each([
  [2025, '16', '2'],
  [2026, '15.5', '2.5'],
  [2027, '15', '3'],
  [2028, '14.5', '3.5'],
  [2029, '14', '4'],
  [2035, '14', '4'],
])('returns for %d an IGV of %s and an IPM of %s', (year, igvPct, ipmPct) => {
  expect(getStatutoryTaxRates(year)).toEqual({ igvPct, ipmPct });
});

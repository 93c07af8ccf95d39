import Big from 'big.js';
import * as fc from 'fast-check';

import {
  formatAmount,
  formatAmountInput,
  formatExchangeRate,
  formatExchangeRateInput,
  formatPen,
  formatPercent,
  formatQuantity,
  formatUnroundedMoney,
  formatUsd,
  parseAmount,
} from '.';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };

function createAmountArbitrary(decimalPlaces: number) {
  const scale = 10 ** decimalPlaces;
  return fc
    .integer({ min: 0, max: 10_000_000 * scale })
    .map((unitCount) => new Big(unitCount).div(scale).toFixed());
}

describe('display formats', () => {
  it.each([
    { format: formatPen, value: '1234.5', expected: 'S/ 1,234.50' },
    { format: formatPen, value: '-6.3', expected: '−S/ 6.30' },
    { format: formatUsd, value: '1234567.891', expected: 'US$ 1,234,567.89' },
    { format: formatAmount, value: '999.995', expected: '1,000.00' },
    { format: formatExchangeRate, value: '3.5', expected: '3.500' },
    { format: formatPercent, value: '43.1136', expected: '43.11 %' },
  ])('formats $value as $expected', ({ format, value, expected }) => {
    expect(format(value)).toBe(expected);
  });

  it('rounds half up where a binary float rounds down', () => {
    expect(formatAmount('1.005')).toBe('1.01');
  });

  it('omits the sign of a negative value that rounds to zero', () => {
    expect(formatAmount('-0.001')).toBe('0.00');
  });

  it('groups an unrounded price and keeps its decimal places', () => {
    expect(formatUnroundedMoney('1173.9255', 'USD')).toBe('US$ 1,173.9255');
  });

  it('groups the thousands of a quantity', () => {
    expect(formatQuantity(12_500)).toBe('12,500');
  });

  it.each([formatAmount, formatPen, formatUsd])('parseAmount inverts %p', (format) => {
    fc.assert(
      fc.property(createAmountArbitrary(2), (amount) => parseAmount(format(amount)) === amount),
      PROPERTY_OPTIONS,
    );
  });
});

describe('input formats', () => {
  it.each([
    { format: formatAmountInput, value: '1250', expected: '1250.00' },
    { format: formatAmountInput, value: '0.125', expected: '0.125' },
    { format: formatExchangeRateInput, value: '3.5', expected: '3.500' },
    { format: formatExchangeRateInput, value: '3.4567', expected: '3.4567' },
  ])('formats $value as $expected', ({ format, value, expected }) => {
    expect(format(value)).toBe(expected);
  });

  it('never changes the value of an amount', () => {
    fc.assert(
      fc.property(
        createAmountArbitrary(6),
        (amount) => parseAmount(formatAmountInput(amount)) === amount,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

import Big from 'big.js';

// Input text is never rounded, and never grouped: deleting a digit of "1,250" would turn its
// group separator into a decimal one.
function padDecimalPlaces(value: string, minDecimalPlaces: number): string {
  const decimal = new Big(value);
  const padded = decimal.toFixed(minDecimalPlaces);
  return decimal.eq(padded) ? padded : decimal.toFixed();
}

/** The text that an amount field shows on blur: "1250.00", "0.125". */
export function formatAmountInput(value: string): string {
  return padDecimalPlaces(value, 2);
}

/** The text that an exchange rate field shows on blur: "3.500", "3.4567". */
export function formatExchangeRateInput(value: string): string {
  return padDecimalPlaces(value, 3);
}

import { CURRENCY_SYMBOLS, formatExchangeRate } from '../../lib/money';

/** Returns the price of one dollar, such as "S/ 3.500". */
export function formatRateInSoles(rate: string): string {
  return `${CURRENCY_SYMBOLS.PEN} ${formatExchangeRate(rate)}`;
}

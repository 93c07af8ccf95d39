export { bindUnitsToNumbers } from './bindUnitsToNumbers';
export { CURRENCIES, CURRENCY_SYMBOLS, hasConflictingCurrency, type Currency } from './currency';
export {
  formatAmount,
  formatExchangeRate,
  formatMoney,
  formatPen,
  formatPercent,
  formatQuantity,
  formatUnroundedMoney,
  formatUsd,
} from './format';
export { formatAmountInput, formatExchangeRateInput } from './formatInput';
export { AMOUNT_RANGE, parseAmount, parseMoney } from './parseAmount';
export { MAX_DECIMAL_LENGTH, type DecimalRange } from './parseDecimal';
export { EXCHANGE_RATE_RANGE, parseExchangeRate } from './parseExchangeRate';
export { parseLength } from './parseLength';
export { PERCENT_RANGE, parsePercent } from './parsePercent';
export { MAX_QUANTITY, parseQuantity } from './parseQuantity';
export { WEIGHT_RANGE, parseWeight } from './parseWeight';

import { Decimal } from './decimal';
import type { QuoteInput } from './quoteInput';

/** Keeps the rounding error under a cent on the largest simplified shipment. */
const PAYMENT_RATE_DECIMAL_PLACES = 6;

export type ExchangeRates = Pick<QuoteInput, 'rateUsed' | 'paymentExchangeRate'>;

/** Replaces `rateUsed` and scales `paymentExchangeRate` in proportion, keeping the bank's spread. */
export function changeExchangeRate<Input extends ExchangeRates>(
  input: Input,
  rateUsed: string,
): Input {
  if (!input.paymentExchangeRate) {
    return { ...input, rateUsed };
  }
  const paymentExchangeRate = new Decimal(input.paymentExchangeRate)
    .times(rateUsed)
    .div(input.rateUsed)
    .round(PAYMENT_RATE_DECIMAL_PLACES)
    .toFixed();
  return { ...input, rateUsed, paymentExchangeRate };
}

import { buildQuoteInput } from '../../../test/builders/quoteInput';
import { changeExchangeRate } from './changeExchangeRate';

it('replaces only rateUsed when there is no paymentExchangeRate', () => {
  expect(changeExchangeRate(buildQuoteInput(), '3.8')).toStrictEqual(
    buildQuoteInput({ rateUsed: '3.8' }),
  );
});

it('scales paymentExchangeRate in proportion', () => {
  const input = buildQuoteInput({ rateUsed: '3.5', paymentExchangeRate: '3.6' });

  expect(changeExchangeRate(input, '3.675').paymentExchangeRate).toBe('3.78');
});

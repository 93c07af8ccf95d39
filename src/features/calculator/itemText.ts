import type { TFunction } from 'i18next';

import {
  CURRENCY_SYMBOLS,
  formatAmountInput,
  formatQuantity,
  type Currency,
} from '../../lib/money';
import type { QuoteItemInput } from './quoteInput';

/** Returns the product's name, or its position if it has none: "Product 2". */
export function getItemName(
  t: TFunction<'calculator'>,
  item: { productName: string },
  index: number,
): string {
  return item.productName.trim() || t('items.numbered', { number: index + 1 });
}

/** "10 × US$ 0.125". The price is not rounded, since it is multiplied by the quantity. */
export function formatOrderLine(item: QuoteItemInput, currency: Currency): string {
  return `${formatQuantity(item.quantity)} × ${CURRENCY_SYMBOLS[currency]} ${formatAmountInput(item.unitPrice)}`;
}

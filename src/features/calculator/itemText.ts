import type { TFunction } from 'i18next';

import { formatQuantity, formatUnroundedMoney, type Currency } from '../../lib/money';
import type { QuoteItemInput } from './quoteInput';

/** Returns the product's name, or its position if it has none: "Product 2". */
export function getItemName(
  t: TFunction<'calculator'>,
  item: { productName: string },
  index: number,
): string {
  return item.productName.trim() || t('items.numbered', { number: index + 1 });
}

/** "10 × US$ 0.125" */
export function formatOrderLine(item: QuoteItemInput, currency: Currency): string {
  return `${formatQuantity(item.quantity)} × ${formatUnroundedMoney(item.unitPrice, currency)}`;
}

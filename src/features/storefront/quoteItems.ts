import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import type { Product } from '../../services/StorefrontApi';
import { calculateQuote } from '../calculator/calculateQuote';
import { Decimal, roundToCent } from '../calculator/decimal';
import type { Quote } from '../quotes/quote';
import type { ProductFormValues } from './productForm';

/** The values of the product editor that one item of a quote provides. */
export type QuoteItemValues = Omit<ProductFormValues, 'description' | 'visible'>;

function formatCents(amount: string | undefined): string {
  return amount === undefined ? '' : roundToCent(new Decimal(amount)).toFixed(2);
}

export function listQuoteItemValues({ id, input }: Quote): QuoteItemValues[] {
  const results = calculateQuote(input).items;
  return input.items.map((item, index) => ({
    name: item.productName,
    pricePen: formatCents(item.salePricePen),
    stock: String(item.quantity),
    unitCostPen: formatCents(results[index]?.unitCostPen),
    sourceQuoteId: id,
  }));
}

/** Returns the product that already sells item. */
export function findListedProduct(products: Product[], item: QuoteItemValues): Product | undefined {
  const itemName = normalizeSearchText(item.name);
  return products.find(
    ({ sourceQuoteId, name }) =>
      sourceQuoteId === item.sourceQuoteId && normalizeSearchText(name) === itemName,
  );
}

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

/**
 * Returns, for each of a quote's items, the product that already sells it. A renamed product is
 * identified by its cost, unless several items have that cost.
 */
export function findListedProducts(
  items: QuoteItemValues[],
  products: Product[],
  costsByProductId: Record<string, string>,
): (Product | undefined)[] {
  const candidates = products.filter(
    ({ sourceQuoteId }) => sourceQuoteId === items[0]?.sourceQuoteId,
  );
  const candidatesByName = new Map(
    candidates.map((product) => [normalizeSearchText(product.name), product]),
  );

  function findByCost(cost: string): Product | undefined {
    const isUnique = items.filter(({ unitCostPen }) => unitCostPen === cost).length === 1;
    return isUnique ? candidates.find(({ id }) => costsByProductId[id] === cost) : undefined;
  }

  return items.map(
    ({ name, unitCostPen }) =>
      candidatesByName.get(normalizeSearchText(name)) ?? findByCost(unitCostPen),
  );
}

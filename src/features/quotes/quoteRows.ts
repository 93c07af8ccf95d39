import type { QuoteProductRow, QuoteRow } from '../../database/tables/quotes';
import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import { calculateQuoteTotals } from '../calculator/calculateQuote';
import type { QuoteInput } from '../calculator/quoteInput';
import type { Quote } from './quote';

export const QUOTE_COLUMNS = [
  'id',
  'parentQuoteId',
  'scenarioName',
  'shipmentId',
  'input',
  'supplier',
  'notes',
  'rateFetchedAt',
  'quotes.createdAt',
  'updatedAt',
] as const;

function listProductNames({ items }: QuoteInput): string[] {
  return items.map((item) => item.productName.trim()).filter((productName) => productName !== '');
}

export function parseQuoteRow(row: Pick<QuoteRow, keyof Quote>): Quote {
  return { ...row, input: JSON.parse(row.input) as QuoteInput };
}

export function buildQuoteRow(quote: Quote): QuoteRow {
  const totals = calculateQuoteTotals(quote.input);
  const productNames = listProductNames(quote.input);
  return {
    ...quote,
    input: JSON.stringify(quote.input),
    supplierKey: normalizeSearchText(quote.supplier),
    searchText: normalizeSearchText([...productNames, quote.supplier, quote.notes].join(' ')),
    productName: productNames[0] ?? '',
    itemCount: quote.input.items.length,
    route: totals.route,
    totalCostPen: totals.totalCostPen,
    taxesUsd: totals.taxesUsd,
    customsPaymentPen: totals.customsPaymentPen,
    marginPct: totals.marginPct,
  };
}

/** A scenario has no rows, since it is neither suggested nor compared with other suppliers. */
export function buildProductRows(quote: Quote): QuoteProductRow[] {
  if (quote.parentQuoteId !== null) return [];
  const namesByKey = new Map(
    listProductNames(quote.input).map((name) => [normalizeSearchText(name), name]),
  );
  return [...namesByKey].map(([productKey, productName]) => ({
    productKey,
    quoteId: quote.id,
    createdAt: quote.createdAt,
    productName,
  }));
}

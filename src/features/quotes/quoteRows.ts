import type { QuoteProductRow, QuoteRow } from '../../database/tables/quotes';
import { normalizeSearchText } from '../../lib/text/normalizeSearchText';
import type { QuoteInput } from '../calculator/quoteInput';
import { getProductNamesByKey, listProductNames, type Quote } from './quote';
import { summarizeQuote } from './quoteSummary';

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

export function parseQuoteRow(row: Pick<QuoteRow, keyof Quote>): Quote {
  return { ...row, input: JSON.parse(row.input) as QuoteInput };
}

export function buildQuoteRow(quote: Quote): QuoteRow {
  const { input, supplier, notes } = quote;
  return {
    ...quote,
    ...summarizeQuote(quote),
    input: JSON.stringify(input),
    supplierKey: normalizeSearchText(supplier),
    searchText: normalizeSearchText([...listProductNames(input), supplier, notes].join(' ')),
  };
}

/** A scenario has no rows, since it is neither suggested nor compared with other suppliers. */
export function buildProductRows(quote: Quote): QuoteProductRow[] {
  if (quote.parentQuoteId !== null) return [];
  return [...getProductNamesByKey(quote.input)].map(([productKey, productName]) => ({
    productKey,
    quoteId: quote.id,
    createdAt: quote.createdAt,
    productName,
  }));
}

import type { Db } from '../../database/schema';
import type { QuoteRoute } from '../calculator/quoteResult';
import { matchAllWords } from './matchAllWords';
import type { QuoteCursor } from './quote';
import { SUMMARY_COLUMNS, type QuoteSummary } from './quoteSummary';

export interface QuoteFilter {
  search?: string;
  route?: QuoteRoute;
  supplierKey?: string;
}

interface QuotePageRequest extends QuoteFilter {
  cursor?: QuoteCursor | null;
  limit: number;
}

export interface HistoryEntry extends QuoteSummary {
  scenarios: QuoteSummary[];
}

function selectSummaries(db: Db) {
  return db.selectFrom('quotes').select(SUMMARY_COLUMNS);
}

export async function findQuoteSummary(db: Db, id: string): Promise<QuoteSummary | null> {
  return (await selectSummaries(db).where('id', '=', id).executeTakeFirst()) ?? null;
}

/** Returns a page of base quotes, newest first. */
export function listQuoteSummaries(
  db: Db,
  { search, route, supplierKey, cursor, limit }: QuotePageRequest,
): Promise<QuoteSummary[]> {
  let query = selectSummaries(db).where('parentQuoteId', 'is', null);
  if (search) query = query.where(matchAllWords('searchText', search));
  if (route) query = query.where('route', '=', route);
  if (supplierKey) query = query.where('supplierKey', '=', supplierKey);
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(cursor.createdAt, cursor.id)),
    );
  }
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

/** `listQuoteSummaries` with each quote's scenarios, oldest first. */
export async function listHistoryEntries(
  db: Db,
  request: QuotePageRequest,
): Promise<HistoryEntry[]> {
  const quotes = await listQuoteSummaries(db, request);
  const quoteIds = quotes.map((quote) => quote.id);
  const scenarios = await selectSummaries(db)
    .select('parentQuoteId')
    .where('parentQuoteId', 'in', quoteIds)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return quotes.map((quote) => ({
    ...quote,
    scenarios: scenarios.filter((scenario) => scenario.parentQuoteId === quote.id),
  }));
}

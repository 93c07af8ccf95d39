import type { Db } from '../../database/schema';
import { matchAllWords } from './matchAllWords';

/** A product or a supplier, under all its spellings. */
export interface SavedName {
  key: string;
  /** The spelling in the newest quote. */
  name: string;
  quoteCount: number;
}

export interface SavedNameFilter {
  field: 'productName' | 'supplier';
  search: string;
  minQuoteCount?: number;
}

function selectProductNames(db: Db) {
  return db
    .selectFrom('quoteProducts')
    .select(['productKey as key', 'productName as name', 'createdAt'])
    .as('names');
}

function selectSupplierNames(db: Db) {
  return db
    .selectFrom('quotes')
    .select(['supplierKey as key', 'supplier as name', 'createdAt'])
    .where('parentQuoteId', 'is', null)
    .where('supplierKey', '>', '')
    .as('names');
}

/** Returns a page of the names in base quotes, the most recently used first. */
export function listSavedNames(
  db: Db,
  { field, search, minQuoteCount = 1 }: SavedNameFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<SavedName[]> {
  return db
    .selectFrom(field === 'supplier' ? selectSupplierNames(db) : selectProductNames(db))
    .select(({ fn }) => [
      'key',
      // SQLite reads a bare column from the row that holds the max().
      'name',
      fn.max('createdAt').as('lastUsedAt'),
      fn.countAll<number>().as('quoteCount'),
    ])
    .where(matchAllWords('key', search))
    .groupBy('key')
    .having(({ fn }) => fn.countAll(), '>=', minQuoteCount)
    .orderBy('lastUsedAt', 'desc')
    .orderBy('key')
    .limit(limit)
    .offset(offset)
    .execute();
}

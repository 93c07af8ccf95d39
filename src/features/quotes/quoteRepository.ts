import type { Transaction } from 'kysely';

import type { DatabaseSchema, Db } from '../../database/schema';
import { splitIntoBatches } from '../../database/splitIntoBatches';
import type { Quote, QuoteCursor, QuoteFamily } from './quote';
import { buildProductRows, buildQuoteRow, parseQuoteRow, QUOTE_COLUMNS } from './quoteRows';

function selectQuotes(db: Db) {
  return db.selectFrom('quotes').select(QUOTE_COLUMNS);
}

export async function findQuote(db: Db, id: string): Promise<Quote | null> {
  const row = await selectQuotes(db).where('id', '=', id).executeTakeFirst();
  return row ? parseQuoteRow(row) : null;
}

/** Returns the scenarios of a base quote, oldest first. */
export async function listScenarios(db: Db, parentQuoteId: string): Promise<Quote[]> {
  const rows = await selectQuotes(db)
    .where('parentQuoteId', '=', parentQuoteId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(parseQuoteRow);
}

export async function findQuoteFamily(db: Db, id: string): Promise<QuoteFamily | null> {
  const quote = await findQuote(db, id);
  const baseQuote = quote?.parentQuoteId ? await findQuote(db, quote.parentQuoteId) : quote;
  if (!quote || !baseQuote) return null;
  return { quote, baseQuote, scenarios: await listScenarios(db, baseQuote.id) };
}

export async function listQuotesById(db: Db, ids: readonly string[]): Promise<Quote[]> {
  const rows = await selectQuotes(db).where('id', 'in', ids).orderBy('createdAt', 'desc').execute();
  return rows.map(parseQuoteRow);
}

/** Returns a page of the base quotes that hold a product, newest first. */
export async function listProductQuotes(
  db: Db,
  { productKey, cursor, limit }: { productKey: string; cursor: QuoteCursor | null; limit: number },
): Promise<Quote[]> {
  let query = selectQuotes(db)
    .innerJoin('quoteProducts', 'quoteId', 'id')
    .where('productKey', '=', productKey);
  if (cursor) {
    query = query.where((eb) =>
      eb(
        eb.refTuple('quoteProducts.createdAt', 'quoteId'),
        '<',
        eb.tuple(cursor.createdAt, cursor.id),
      ),
    );
  }
  const rows = await query
    .orderBy('quoteProducts.createdAt', 'desc')
    .orderBy('quoteId', 'desc')
    .limit(limit)
    .execute();
  return rows.map(parseQuoteRow);
}

/** Pages through base quotes and scenarios in id order. `afterId` is the previous page's last id. */
export async function listQuotes(
  db: Db,
  { afterId = '', limit }: { afterId?: string; limit: number },
): Promise<Quote[]> {
  const rows = await selectQuotes(db)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(parseQuoteRow);
}

async function upsertQuoteRows(db: Db, quotes: readonly Quote[]): Promise<void> {
  await db
    .insertInto('quotes')
    .values(quotes.map(buildQuoteRow))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({
        parentQuoteId: eb.ref('excluded.parentQuoteId'),
        scenarioName: eb.ref('excluded.scenarioName'),
        shipmentId: eb.ref('excluded.shipmentId'),
        supplier: eb.ref('excluded.supplier'),
        notes: eb.ref('excluded.notes'),
        rateFetchedAt: eb.ref('excluded.rateFetchedAt'),
        createdAt: eb.ref('excluded.createdAt'),
        updatedAt: eb.ref('excluded.updatedAt'),
        supplierKey: eb.ref('excluded.supplierKey'),
        searchText: eb.ref('excluded.searchText'),
        productName: eb.ref('excluded.productName'),
        itemCount: eb.ref('excluded.itemCount'),
        route: eb.ref('excluded.route'),
        totalCostPen: eb.ref('excluded.totalCostPen'),
        taxesUsd: eb.ref('excluded.taxesUsd'),
        customsPaymentPen: eb.ref('excluded.customsPaymentPen'),
        marginPct: eb.ref('excluded.marginPct'),
        hasPartialMargin: eb.ref('excluded.hasPartialMargin'),
        input: eb.ref('excluded.input'),
      })),
    )
    .execute();
}

async function replaceProductRows(db: Db, quotes: readonly Quote[]): Promise<void> {
  const quoteIds = quotes.map((quote) => quote.id);
  await db.deleteFrom('quoteProducts').where('quoteId', 'in', quoteIds).execute();
  for (const rows of splitIntoBatches(quotes.flatMap(buildProductRows))) {
    await db.insertInto('quoteProducts').values(rows).execute();
  }
}

/** Inserts each quote or overwrites the one with its id, which keeps that quote's scenarios. */
export async function upsertQuotes(
  transaction: Transaction<DatabaseSchema>,
  quotes: readonly Quote[],
): Promise<void> {
  for (const batch of splitIntoBatches(quotes)) {
    await upsertQuoteRows(transaction, batch);
    await replaceProductRows(transaction, batch);
  }
}

/** `upsertQuotes` in a transaction of its own. */
export function saveQuotes(db: Db, quotes: readonly Quote[]): Promise<void> {
  return db.transaction().execute((transaction) => upsertQuotes(transaction, quotes));
}

/** Deletes a quote with its scenarios and returns them all, for `restoreQuotes` to undo it. */
export function deleteQuote(db: Db, id: string): Promise<Quote[]> {
  return db.transaction().execute(async (transaction) => {
    const quote = await findQuote(transaction, id);
    if (!quote) return [];
    const scenarios = await listScenarios(transaction, id);
    await transaction.deleteFrom('quotes').where('id', '=', id).execute();
    return [quote, ...scenarios];
  });
}

/** A shipment has one quote, so a restored quote loses a link that another has taken meanwhile. */
export function restoreQuotes(db: Db, quotes: readonly Quote[]): Promise<void> {
  const shipmentIds = quotes.flatMap((quote) => quote.shipmentId ?? []);
  return db.transaction().execute(async (transaction) => {
    const rows = await selectQuotes(transaction).where('shipmentId', 'in', shipmentIds).execute();
    const linkedShipmentIds = new Set(rows.map((row) => row.shipmentId));
    const restoredQuotes = quotes.map((quote) =>
      linkedShipmentIds.has(quote.shipmentId) ? { ...quote, shipmentId: null } : quote,
    );
    await upsertQuotes(transaction, restoredQuotes);
  });
}

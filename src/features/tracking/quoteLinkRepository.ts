import type { Db } from '../../database/schema';
import type { QuoteSummary } from '../quotes/quoteSummary';
import { findQuoteSummary } from '../quotes/quoteSummaryRepository';
import type { Shipment } from './shipment';

export interface QuoteLink {
  shipmentId: string;
  /** null removes the shipment's link. */
  quoteId: string | null;
}

export async function findLinkedQuote(db: Db, shipmentId: string): Promise<QuoteSummary | null> {
  const quote = await db
    .selectFrom('quotes')
    .select('id')
    .where('shipmentId', '=', shipmentId)
    .executeTakeFirst();
  return quote ? findQuoteSummary(db, quote.id) : null;
}

export function findLinkedShipment(db: Db, quoteId: string): Promise<Shipment | undefined> {
  return db
    .selectFrom('quotes')
    .innerJoin('shipments', 'shipments.id', 'quotes.shipmentId')
    .selectAll('shipments')
    .where('quotes.id', '=', quoteId)
    .executeTakeFirst();
}

/** A shipment has one quote, so a new link replaces the previous one. */
export async function writeQuoteLink(
  transaction: Db,
  { shipmentId, quoteId }: QuoteLink,
  now: Date,
): Promise<void> {
  const updateQuotes = transaction.updateTable('quotes').set({ updatedAt: now.toISOString() });
  await updateQuotes.set({ shipmentId: null }).where('shipmentId', '=', shipmentId).execute();
  if (quoteId !== null) await updateQuotes.set({ shipmentId }).where('id', '=', quoteId).execute();
}

export function saveQuoteLink(db: Db, link: QuoteLink, now: Date): Promise<void> {
  return db.transaction().execute((transaction) => writeQuoteLink(transaction, link, now));
}

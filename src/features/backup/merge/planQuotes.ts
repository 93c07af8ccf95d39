import type { Quote } from '../../quotes/quote';
import { BackupError } from '../BackupError';
import { createMergePlan, type MergePlan } from './mergePlan';

export const QUOTE_VERSION_COLUMNS = ['id', 'parentQuoteId', 'shipmentId', 'updatedAt'] as const;

export type QuoteVersion = Pick<Quote, (typeof QUOTE_VERSION_COLUMNS)[number]>;

/** Returns the ids of the `quotes` that are newer than the quote with their id in `otherQuotes`. */
export function findNewerQuoteIds(
  quotes: readonly QuoteVersion[],
  otherQuotes: readonly QuoteVersion[],
): Set<string> {
  const otherById = new Map(otherQuotes.map((quote) => [quote.id, quote]));
  const newerQuotes = quotes.filter(({ id, updatedAt }) => {
    const other = otherById.get(id);
    return other !== undefined && updatedAt > other.updatedAt;
  });
  return new Set(newerQuotes.map(({ id }) => id));
}

/**
 * Matches by id. A shipment has one quote, so an incoming quote loses its link when a quote that
 * the device keeps holds that shipment. `incomingQuotes` must name shipments by their local ids.
 */
export function planQuotes(
  localQuotes: readonly QuoteVersion[],
  incomingQuotes: readonly Quote[],
): MergePlan<Quote> {
  const localById = new Map(localQuotes.map((quote) => [quote.id, quote]));
  const replacedIds = findNewerQuoteIds(incomingQuotes, localQuotes);
  const linkedShipmentIds = new Set(
    localQuotes.filter(({ id }) => !replacedIds.has(id)).map(({ shipmentId }) => shipmentId),
  );
  const plan = createMergePlan<Quote>();

  for (const [index, incoming] of incomingQuotes.entries()) {
    const local = localById.get(incoming.id);
    if (local && local.parentQuoteId !== incoming.parentQuoteId) {
      throw new BackupError('invalidReference', { section: 'quotes', index });
    }
    const shipmentId = linkedShipmentIds.has(incoming.shipmentId) ? null : incoming.shipmentId;
    // Deleting a shipment unlinks its quote without changing the quote's updatedAt.
    const restoresLink =
      local?.updatedAt === incoming.updatedAt && local.shipmentId === null && shipmentId !== null;

    if (local && !replacedIds.has(local.id) && !restoresLink) {
      plan.kept.push(incoming);
    } else {
      plan[local ? 'updated' : 'added'].push({ ...incoming, shipmentId });
      linkedShipmentIds.add(shipmentId);
    }
  }
  return plan;
}

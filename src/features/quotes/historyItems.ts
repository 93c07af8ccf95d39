import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameWeek } from 'date-fns/isSameWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { getQuoteKind } from './quote';
import type { QuoteSummary } from './quoteSummary';
import type { HistoryEntry } from './quoteSummaryRepository';

const MONDAY = 1;

export interface HeadingItem {
  type: 'heading';
  /** For a month, the ISO 8601 instant at which it starts. */
  id: string;
  period: 'today' | 'yesterday' | 'thisWeek' | 'month';
}

export interface QuoteItem {
  type: 'quote' | 'scenario';
  id: string;
  quote: QuoteSummary;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type HistoryItem = HeadingItem | QuoteItem;

function getPeriod(createdAt: string, now: Date): HeadingItem['period'] {
  const dayCount = differenceInCalendarDays(now, createdAt);
  // A quote is in the future after the device's clock is set back.
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return isSameWeek(now, createdAt, { weekStartsOn: MONDAY }) ? 'thisWeek' : 'month';
}

function createHeading(createdAt: string, now: Date): HeadingItem {
  const period = getPeriod(createdAt, now);
  const id = period === 'month' ? startOfMonth(createdAt).toISOString() : period;
  return { type: 'heading', id, period };
}

export function buildQuoteItems(quotes: readonly QuoteSummary[]): QuoteItem[] {
  return quotes.map((quote, index) => ({
    type: getQuoteKind(quote),
    id: quote.id,
    quote,
    isFirstInGroup: index === 0,
    isLastInGroup: index === quotes.length - 1,
  }));
}

/** Flattens `entries` into a heading for each period, then each quote followed by its scenarios. */
export function buildHistoryItems(entries: readonly HistoryEntry[], now: Date): HistoryItem[] {
  const groups = new Map<string, { heading: HeadingItem; quotes: QuoteSummary[] }>();
  for (const entry of entries) {
    const heading = createHeading(entry.createdAt, now);
    const group = groups.get(heading.id) ?? { heading, quotes: [] };
    group.quotes.push(entry, ...entry.scenarios);
    groups.set(heading.id, group);
  }
  return [...groups.values()].flatMap(({ heading, quotes }) => [
    heading,
    ...buildQuoteItems(quotes),
  ]);
}

import { randomUUID } from 'node:crypto';

import type { QuoteItemInput } from '../../src/features/calculator/quoteInput';
import type { Quote } from '../../src/features/quotes/quote';
import { buildExemptInput } from './quoteInput';

const DEFAULT_TIMESTAMP = '2025-01-10T14:00:00.000Z';

/** A base quote with a new id and the order of acceptance check 1. */
export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: randomUUID(),
    parentQuoteId: null,
    scenarioName: null,
    shipmentId: null,
    input: buildExemptInput(),
    supplier: 'Yiwu Time',
    notes: '',
    rateFetchedAt: DEFAULT_TIMESTAMP,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildScenario(baseQuote: Quote, overrides: Partial<Quote> = {}): Quote {
  return {
    ...baseQuote,
    id: randomUUID(),
    parentQuoteId: baseQuote.id,
    scenarioName: 'Scenario 1',
    ...overrides,
  };
}

/** `buildQuote` from `supplier`, with changes to its one item. */
export function buildOffer(
  supplier: string,
  itemOverrides: Partial<QuoteItemInput> = {},
  inputOverrides: Partial<Quote['input']> = {},
): Quote {
  const [item] = buildExemptInput().items;
  const items = [{ ...item, ...itemOverrides }];
  return buildQuote({ supplier, input: buildExemptInput({ items, ...inputOverrides }) });
}

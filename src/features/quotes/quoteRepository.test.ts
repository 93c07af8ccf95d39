import * as fc from 'fast-check';

import { buildOffer, buildQuote, buildScenario } from '../../../test/builders/quote';
import {
  buildItem,
  PROPERTY_OPTIONS,
  quoteInputArbitrary,
} from '../../../test/builders/quoteInput';
import { saveShipment } from '../../../test/builders/shipment';
import { createTestDatabase } from '../../../test/createTestDatabase';
import type { Quote } from './quote';
import {
  deleteQuote,
  findQuote,
  findQuoteFamily,
  listProductQuotes,
  listQuotes,
  restoreQuotes,
  saveQuotes,
} from './quoteRepository';
import { findQuoteSummary, listHistoryEntries, listQuoteSummaries } from './quoteSummaryRepository';
import { listSavedNames } from './savedNameRepository';

const FIRST_PAGE = { offset: 0, cursor: null, limit: 10 };
const LATER_TIMESTAMP = '2025-02-01T00:00:00.000Z';

async function createDatabaseWith(quotes: Quote[]) {
  const db = await createTestDatabase();
  await saveQuotes(db, quotes);
  return db;
}

function listIds(quotes: { id: string }[]) {
  return quotes.map((quote) => quote.id);
}

describe('saveQuotes', () => {
  it('stores any input unchanged', async () => {
    const db = await createTestDatabase();
    await fc.assert(
      fc.asyncProperty(quoteInputArbitrary, async (input) => {
        const quote = buildQuote({ input });
        await saveQuotes(db, [quote]);
        expect(await findQuote(db, quote.id)).toEqual(quote);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('updates the cached results of an overwritten quote', async () => {
    const quote = buildQuote();
    const db = await createDatabaseWith([quote]);

    await saveQuotes(db, [{ ...buildOffer('', { quantity: 20 }), id: quote.id }]);

    expect(await findQuoteSummary(db, quote.id)).toMatchObject({ route: 'simplified' });
  });

  it('keeps the scenarios of an overwritten quote', async () => {
    const quote = buildQuote();
    const scenario = buildScenario(quote);
    const db = await createDatabaseWith([scenario, quote]);

    await saveQuotes(db, [{ ...quote, notes: 'Edited' }]);

    expect(await findQuoteFamily(db, quote.id)).toMatchObject({ scenarios: [scenario] });
  });

  it('writes nothing when one scenario has no base quote', async () => {
    const db = await createTestDatabase();

    await expect(saveQuotes(db, [buildQuote(), buildScenario(buildQuote())])).rejects.toThrow(
      'FOREIGN KEY',
    );

    expect(await listQuotes(db, FIRST_PAGE)).toEqual([]);
  });

  it('writes more products than one statement has parameters for', async () => {
    const items = Array.from({ length: 100 }, (_, index) =>
      buildItem({ productName: `P${index}` }),
    );
    const db = await createDatabaseWith(
      Array.from({ length: 100 }, () => buildOffer('', {}, { items })),
    );

    const names = await listSavedNames(db, { field: 'productName', search: 'p99' }, FIRST_PAGE);

    expect(names).toMatchObject([{ name: 'P99', quoteCount: 100 }]);
  });
});

describe('deleteQuote', () => {
  it('deletes and returns the quote with its scenarios', async () => {
    const quote = buildQuote();
    const scenario = buildScenario(quote);
    const db = await createDatabaseWith([quote, scenario]);

    expect(await deleteQuote(db, quote.id)).toEqual([quote, scenario]);
    expect(await listQuotes(db, FIRST_PAGE)).toEqual([]);
  });
});

describe('restoreQuotes', () => {
  it('restores the link to a shipment', async () => {
    const db = await createTestDatabase();
    const quote = buildQuote({ shipmentId: await saveShipment(db) });

    await restoreQuotes(db, [quote]);

    expect(await findQuote(db, quote.id)).toEqual(quote);
  });

  it('drops the link to a shipment that another quote has taken', async () => {
    const db = await createTestDatabase();
    const quote = buildQuote({ shipmentId: await saveShipment(db) });
    await saveQuotes(db, [buildQuote({ shipmentId: quote.shipmentId })]);

    await restoreQuotes(db, [quote]);

    expect(await findQuote(db, quote.id)).toEqual({ ...quote, shipmentId: null });
  });
});

describe.each([
  ['listQuoteSummaries', listQuoteSummaries],
  ['listProductQuotes', listProductQuotes],
])('%s', (_name, listPage) => {
  it('returns each quote once across pages when the timestamps are equal', async () => {
    const quotes = Array.from({ length: 5 }, () => buildQuote());
    const db = await createDatabaseWith(quotes);
    const request = { productKey: 'reloj deportivo', limit: 3 };

    const firstPage = await listPage(db, { ...request, cursor: null });
    const secondPage = await listPage(db, { ...request, cursor: firstPage.at(-1) });

    expect(listIds([...firstPage, ...secondPage])).toEqual(listIds(quotes).sort().reverse());
  });
});

describe('listHistoryEntries', () => {
  it('lists base quotes newest first, each with its scenarios', async () => {
    const olderQuote = buildQuote();
    const newerQuote = buildQuote({ createdAt: LATER_TIMESTAMP });
    const scenario = buildScenario(olderQuote);
    const db = await createDatabaseWith([olderQuote, newerQuote, scenario]);

    expect(await listHistoryEntries(db, FIRST_PAGE)).toMatchObject([
      { id: newerQuote.id, scenarios: [] },
      { id: olderQuote.id, scenarios: [{ id: scenario.id }] },
    ]);
  });

  it.each([
    ['LAMPARA', 1],
    ['  lám ', 1],
    ['munoz led', 1],
    ['mochila', 1],
    ['adelanto', 1],
    ['lampara reloj', 0],
    ['%', 0],
    ["' or 1=1 --", 0],
  ])('matches the search "%s" with %i quotes', async (search, expectedCount) => {
    const items = ['Lámpara LED', 'Mochila'].map((productName) => buildItem({ productName }));
    const db = await createDatabaseWith([
      { ...buildOffer('Muñoz', {}, { items }), notes: 'Pide adelanto' },
    ]);

    expect(await listHistoryEntries(db, { ...FIRST_PAGE, search })).toHaveLength(expectedCount);
  });
});

describe('listSavedNames', () => {
  it.each([
    ['productName', 'Lámpara LED'],
    ['supplier', 'Muñoz'],
  ] as const)('merges the spellings of a %s under the newest one', async (field, expectedName) => {
    const db = await createDatabaseWith([
      { ...buildOffer('Muñoz', { productName: 'Lámpara LED' }), createdAt: LATER_TIMESTAMP },
      buildOffer('MUNOZ', { productName: ' lampara  led' }),
    ]);

    const names = await listSavedNames(db, { field, search: '' }, FIRST_PAGE);

    expect(names).toMatchObject([{ name: expectedName, quoteCount: 2 }]);
  });

  it.each(['productName', 'supplier'] as const)(
    'omits a %s that is blank or only in a scenario',
    async (field) => {
      const quote = buildOffer('', { productName: '' });
      const { input, supplier } = buildQuote();
      const db = await createDatabaseWith([quote, buildScenario(quote, { input, supplier })]);

      expect(await listSavedNames(db, { field, search: '' }, FIRST_PAGE)).toEqual([]);
    },
  );

  it('drops the old name of a renamed product', async () => {
    const quote = buildQuote();
    const db = await createDatabaseWith([quote]);
    await saveQuotes(db, [{ ...buildOffer('', { productName: 'Mochila' }), id: quote.id }]);

    const names = await listSavedNames(db, { field: 'productName', search: '' }, FIRST_PAGE);

    expect(names).toMatchObject([{ name: 'Mochila' }]);
  });
});

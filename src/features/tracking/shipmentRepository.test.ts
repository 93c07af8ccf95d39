import { buildQuote } from '../../../test/builders/quote';
import { saveShipment } from '../../../test/builders/shipment';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { FakeDatabase } from '../../../test/fakes/FakeDatabase';
import { createTrackedShipment } from '../../../test/fakes/FakeTracker';
import { saveQuotes } from '../quotes/quoteRepository';
import { findLinkedQuote, findLinkedShipment, saveQuoteLink } from './quoteLinkRepository';
import { findShipmentById, findShipmentWithEvents, listShipmentPage } from './shipmentQueries';
import { applyTrackedShipment, deleteShipment, restoreShipment } from './shipmentRepository';

async function createFixture() {
  const database = new FakeDatabase();
  const db = await createTestDatabase(database);
  return { database, db, id: await saveShipment(db, { label: 'Earphones' }) };
}

async function linkNewQuote(db, shipmentId) {
  const quote = buildQuote();
  await saveQuotes(db, [quote]);
  await saveQuoteLink(db, { shipmentId, quoteId: quote.id }, new Date());
  return quote.id;
}

describe('applyTrackedShipment', () => {
  it('replaces the events', async () => {
    const { db, id } = await createFixture();
    const event = { description: 'Clearance event', statusCode: 'transit' } as const;

    await applyTrackedShipment(db, createTrackedShipment({ events: [event, event] }));

    expect((await findShipmentWithEvents(db, id)).events).toMatchObject([event, event]);
  });

  it('keeps the label', async () => {
    const { db, id } = await createFixture();

    await applyTrackedShipment(db, createTrackedShipment());

    expect((await findShipmentById(db, id)).label).toBe('Earphones');
  });

  it('clears a detail that DHL no longer reports', async () => {
    const { db, id } = await createFixture();

    await applyTrackedShipment(db, createTrackedShipment({ weightKg: undefined }));

    expect((await findShipmentById(db, id)).weightKg).toBeNull();
  });

  it('ignores data older than the saved data', async () => {
    const { db, id } = await createFixture();

    await applyTrackedShipment(
      db,
      createTrackedShipment({ status: 'pre-transit', lastCheckedAt: '2020-01-01T00:00:00Z' }),
    );

    expect((await findShipmentById(db, id)).status).toBe('transit');
  });

  it('does not recreate a deleted shipment', async () => {
    const { database, db, id } = await createFixture();
    await deleteShipment(db, id);

    await applyTrackedShipment(db, createTrackedShipment());

    expect(await database.countRows('shipments')).toBe(0);
    expect(await database.countRows('shipmentEvents')).toBe(0);
  });

  it('changes nothing when a write fails', async () => {
    const { database, db, id } = await createFixture();
    const expected = await findShipmentWithEvents(db, id);
    database.failingStatement = /insert into "shipmentEvents"/;

    await expect(
      applyTrackedShipment(db, createTrackedShipment({ status: 'failure' })),
    ).rejects.toThrow('SQLITE_FULL');

    expect(await findShipmentWithEvents(db, id)).toEqual(expected);
  });
});

describe('restoreShipment', () => {
  it('restores the shipment, its events and its link', async () => {
    const { db, id } = await createFixture();
    const quoteId = await linkNewQuote(db, id);
    const expected = await findShipmentWithEvents(db, id);

    await restoreShipment(db, await deleteShipment(db, id), new Date());

    expect(await findShipmentWithEvents(db, id)).toEqual(expected);
    expect((await findLinkedQuote(db, id)).id).toBe(quoteId);
  });

  it('replaces a copy that was tracked after the deletion', async () => {
    const { db, id } = await createFixture();
    const deleted = await deleteShipment(db, id);
    await saveShipment(db);

    await restoreShipment(db, deleted, new Date());

    expect(await listShipmentPage(db, 0)).toEqual([deleted.shipment]);
  });
});

describe('saveQuoteLink', () => {
  it('unlinks the previous quote of the shipment', async () => {
    const { db, id } = await createFixture();
    const previousQuoteId = await linkNewQuote(db, id);

    await linkNewQuote(db, id);

    expect(await findLinkedShipment(db, previousQuoteId)).toBeUndefined();
  });
});

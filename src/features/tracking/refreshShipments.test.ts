import { saveShipment } from '../../../test/builders/shipment';
import { createFakeServices } from '../../../test/createFakeServices';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { refreshActiveShipments, refreshShipment } from './refreshShipments';
import { findShipmentById } from './shipmentQueries';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createContext() {
  const services = createFakeServices();
  return { services, db: await createTestDatabase(services.database) };
}

describe('refreshShipment', () => {
  async function createFixture(ageMs) {
    const context = await createContext();
    const id = await saveShipment(context.db);
    context.services.clock.advanceTime(ageMs);
    const readShipment = () => findShipmentById(context.db, id);
    const refresh = async (mode) =>
      refreshShipment(context, { shipment: await readShipment(), language: 'es', mode });
    return { ...context.services, readShipment, refresh };
  }

  it('makes no lookup inside 2 minutes and returns the remaining time', async () => {
    const { tracker, refresh } = await createFixture(45_000);

    expect(await refresh('refresh')).toEqual({ type: 'throttled', waitSeconds: 75 });
    expect(tracker.lookups).toEqual([]);
  });

  it('starts a new interval with each refresh', async () => {
    const { refresh } = await createFixture(2 * MINUTE_MS);

    expect(await refresh('refresh')).toEqual({ type: 'refreshed' });
    expect(await refresh('refresh')).toEqual({ type: 'throttled', waitSeconds: 120 });
  });

  it('allows a refresh after the clock was set back', async () => {
    const { refresh } = await createFixture(-DAY_MS);

    expect(await refresh('refresh')).toEqual({ type: 'refreshed' });
  });

  it('starts no interval when the device is offline', async () => {
    const { networkStatus, refresh } = await createFixture(2 * MINUTE_MS);
    networkStatus.setOnline(false);
    await refresh('refresh');
    networkStatus.setOnline(true);

    expect(await refresh('refresh')).toEqual({ type: 'refreshed' });
  });

  it('starts no interval in background mode', async () => {
    const { refresh } = await createFixture(2 * MINUTE_MS);
    await refresh('background');

    expect(await refresh('refresh')).toEqual({ type: 'refreshed' });
  });

  it.each([
    ['refresh', 'tracking_quota_exceeded'],
    ['background', null],
  ])('in %s mode stores the staleReason %s', async (mode, expected) => {
    const { tracker, refresh, readShipment } = await createFixture(2 * MINUTE_MS);
    tracker.setShipment({ staleReason: 'tracking_quota_exceeded' });

    await refresh(mode);

    expect((await readShipment()).staleReason).toBe(expected);
  });
});

describe('refreshActiveShipments', () => {
  async function createFixture(ageDaysByNumber: Record<string, number>) {
    const context = await createContext();
    for (const [trackingNumber, ageDays] of Object.entries(ageDaysByNumber)) {
      const lastCheckedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
      await saveShipment(context.db, { trackingNumber, lastCheckedAt });
    }
    const lookup = jest.spyOn(context.services.tracker, 'lookup');
    async function listRefreshedNumbers() {
      await refreshActiveShipments(context, { language: 'es', mode: 'background' });
      return lookup.mock.calls.map(([trackingNumber]) => trackingNumber);
    }
    return { ...context, lookup, listRefreshedNumbers };
  }

  it('starts with the oldest data and continues past an unknown number', async () => {
    const { listRefreshedNumbers } = await createFixture({ B: 2, C: 1, A: 3 });

    expect(await listRefreshedNumbers()).toEqual(['A', 'B', 'C']);
  });

  it('skips a delivered shipment', async () => {
    const { db, listRefreshedNumbers } = await createFixture({ A: 1 });
    await saveShipment(db, { status: 'delivered' });

    expect(await listRefreshedNumbers()).toEqual(['A']);
  });

  it('looks up a shipment after months without a refresh', async () => {
    const { listRefreshedNumbers } = await createFixture({ A: 60 });

    expect(await listRefreshedNumbers()).toEqual(['A']);
  });

  it('skips a number that is not found 30 days after DHL last returned it', async () => {
    const { lookup, listRefreshedNumbers } = await createFixture({ A: 29, B: 31 });
    await listRefreshedNumbers();
    lookup.mockClear();

    expect(await listRefreshedNumbers()).toEqual(['A']);
  });

  it('runs one lookup at a time and starts none after 15 s', async () => {
    const { services, lookup, listRefreshedNumbers } = await createFixture({ A: 3, B: 2, C: 1 });
    lookup.mockImplementation(async () => {
      await Promise.resolve();
      services.clock.advanceTime(8000);
      return 'notFound';
    });

    expect(await listRefreshedNumbers()).toEqual(['A', 'B']);
  });

  it('stops at a network failure', async () => {
    const { services, listRefreshedNumbers } = await createFixture({ A: 2, B: 1 });
    services.networkStatus.setOnline(false);

    expect(await listRefreshedNumbers()).toEqual(['A']);
  });
});

import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  buildCompleteBackup,
  buildLargeBackup,
  VERSION_1_PATH,
} from '../../../test/builders/backup';
import { backupArbitrary } from '../../../test/builders/backupArbitrary';
import { buildQuote } from '../../../test/builders/quote';
import { PROPERTY_OPTIONS } from '../../../test/builders/quoteInput';
import { saveShipment } from '../../../test/builders/shipment';
import { createTestDevice } from '../../../test/createTestDevice';
import { createRateRecord } from '../../../test/fakes/FakeRateSource';
import { saveSnapshots } from '../exchange-rate/rateRepository';
import { createManualSnapshot, createOfficialSnapshot } from '../exchange-rate/rateSnapshot';
import { createQuote } from '../quotes/quote';
import { saveQuotes } from '../quotes/quoteRepository';
import { createAlert } from '../rate-alerts/rateAlertRepository';
import { countChanges } from './merge/summarizePlan';

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 100 };

/** These belong to the session, which never leaves its device. */
const SESSION_TABLES = ['account', 'formDrafts'];

/** Returns the sections of a backup in a form that ignores the order of their records. */
function indexSections({ format, version, createdAt, settings, ...sections }) {
  const entries = Object.entries(sections).flatMap(([section, records]) =>
    records.map((record) => [`${section}/${record.id ?? record.key}`, record]),
  );
  return { settings, ...Object.fromEntries(entries) };
}

it('returns equal data from a backup and a restore on an empty device', async () => {
  const property = fc.asyncProperty(backupArbitrary, async (data) => {
    const source = await createTestDevice(data);
    const target = await createTestDevice();

    await target.restoreText(await source.exportText());

    expect(await target.dumpState()).toEqual(await source.dumpState());
    expect(indexSections(await target.readData())).toEqual(indexSections(data));
  });
  await fc.assert(property, OPTIONS);
});

it('changes nothing on a second restore, whatever the device held', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (local, incoming) => {
    const device = await createTestDevice(local);
    await device.restoreData(incoming);
    const expected = await device.dumpState();

    const summary = await device.restoreData(incoming);

    expect(await device.dumpState()).toEqual(expected);
    expect(countChanges(summary)).toBe(0);
  });
  await fc.assert(property, OPTIONS);
});

it('merges into one quote for each shipment and one alert for each condition', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (local, incoming) => {
    const device = await createTestDevice(local);

    await device.restoreData(incoming);

    const { quotes, rateAlerts } = await device.readData();
    const shipmentIds = quotes.flatMap((quote) => quote.shipmentId ?? []);
    const thresholds = rateAlerts.map((alert) => alert.threshold);
    expect(shipmentIds).toEqual([...new Set(shipmentIds)]);
    expect(thresholds).toEqual([...new Set(thresholds)]);
  });
  await fc.assert(property, OPTIONS);
});

// A new table fails this test until the backup and buildCompleteBackup cover it.
it('carries rows of every table of the database', async () => {
  const source = await createTestDevice(buildCompleteBackup());
  const target = await createTestDevice();

  await target.restoreText(await source.exportText());

  const emptyTables = Object.entries(await target.dumpTables()).filter(
    ([table, rows]) => rows.length === 0 && !SESSION_TABLES.includes(table),
  );
  expect(emptyTables).toEqual([]);
});

it('restores records as the other features write them', async () => {
  const source = await createTestDevice();
  const target = await createTestDevice();
  const now = source.services.clock.now();
  await saveQuotes(source.db, [createQuote(buildQuote(), now)]);
  await saveShipment(source.db);
  await createAlert(source.db, { direction: 'above', threshold: '3.6' }, now);
  await saveSnapshots(source.db, [
    createManualSnapshot('3.55', now),
    createOfficialSnapshot(createRateRecord(3.5)),
  ]);

  await target.restoreText(await source.exportText());

  expect(await target.readData()).toEqual(await source.readData());
});

it('carries more quotes than one page or batch holds', async () => {
  const source = await createTestDevice(buildLargeBackup(260));
  const target = await createTestDevice();

  await target.restoreText(await source.exportText());

  expect(await target.services.database.countRows('quotes')).toBe(260);
});

it('restores every record of the version 1 file', async () => {
  const text = readFileSync(VERSION_1_PATH, 'utf8');
  const device = await createTestDevice();

  await device.restoreText(text);

  expect(indexSections(await device.readData())).toMatchObject(indexSections(JSON.parse(text)));
});

it('leaves the session token out of the file', async () => {
  const device = await createTestDevice(buildCompleteBackup());
  device.services.tokenStorage.value = 'secret-session-token';

  expect(await device.exportText()).not.toContain('secret-session-token');
});

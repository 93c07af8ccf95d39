import { saveQuotes } from '../../src/features/quotes/quoteRepository';
import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createDatabaseFile } from '../browser/createDatabaseFile';
import { fetchStandInShipment, STAND_IN_NUMBERS } from '../browser/standInShipments';
import { buildQuote } from '../builders/quote';
import { buildSimplifiedInput } from '../builders/quoteInput';
import { saveShipment } from '../builders/shipment';
import { test } from './fixtures';

const catalogs = { es, en };
const labelsByState = {
  inTransit: 'Mochilas',
  paymentDue: 'Audífonos',
  failure: 'Lámpara LED',
  preTransit: 'Fundas',
  delivered: 'Reloj deportivo',
};
const LONG_LABEL = 'Repuestos y accesorios de cocina para la campaña de Navidad';
const LONG_NUMBER = 'JJD'.padEnd(39, '0149990008');

function createSampleDatabase(serverUrl: string, language: string) {
  return createDatabaseFile(async (db) => {
    await saveShipment(db, {
      label: LONG_LABEL,
      trackingNumber: STAND_IN_NUMBERS.outage,
      origin: 'Los Angeles Gateway, USA',
      destination: 'San Juan de Lurigancho, PE',
      lastCheckedAt: new Date(Date.now() - 2 * 3_600_000).toISOString(),
    });
    const idsByState: Record<string, string> = {};
    for (const [state, label] of Object.entries(labelsByState).reverse()) {
      const tracked = await fetchStandInShipment(serverUrl, STAND_IN_NUMBERS[state], language);
      idsByState[state] = await saveShipment(db, { ...tracked, label });
    }
    await saveQuotes(db, [
      buildQuote(),
      buildQuote({ input: buildSimplifiedInput(), shipmentId: idsByState.paymentDue }),
    ]);
  });
}

test('new number', async ({ app, page, language, takeScreenshot }) => {
  const { common, failures, tracking } = catalogs[language];
  await app.open();
  await page.getByRole('tab', { name: common.tabs.track }).click();
  await page.getByText(tracking.list.emptyTitle).waitFor();
  await takeScreenshot('empty');

  for (const [name, text, message] of [
    ['invalid', '12345', tracking.form.invalid],
    ['not-found', STAND_IN_NUMBERS.unknown, failures.codes.shipment_not_found],
    ['outage', STAND_IN_NUMBERS.outage, failures.codes.tracking_unavailable],
  ]) {
    await page.getByRole('textbox').fill(text);
    await page.keyboard.press('Enter');
    await page.getByText(message).waitFor();
    await takeScreenshot(name);
  }

  const lookupRoute = new Promise((resolve) => page.route('**/shipments/*', resolve));
  await page.getByRole('textbox').fill(LONG_NUMBER);
  await page.keyboard.press('Enter');
  await takeScreenshot('looking-up');
  await (
    await lookupRoute
  ).fulfill({
    status: 503,
    json: { code: 'tracking_quota_exceeded', message: 'daily quota is spent' },
  });
  await page.getByRole('alert').waitFor();
  await takeScreenshot('quota-exceeded');
});

test('loading list', async ({ app, page, language, takeScreenshot }) => {
  await app.open();
  await app.blockDatabase();
  await page.getByRole('tab', { name: catalogs[language].common.tabs.track }).click();
  await takeScreenshot('loading');
});

test('unreadable list', async ({ app, page, language, takeScreenshot }) => {
  const databasePath = await createDatabaseFile((db) => db.schema.dropTable('shipments').execute());
  await app.open({ databasePath });
  await page.getByRole('tab', { name: catalogs[language].common.tabs.track }).click();
  await page.getByRole('alert').waitFor();
  await takeScreenshot('load-failed');
});

test('rare stages', async ({ app, page, language, takeScreenshot }) => {
  const { common, tracking } = catalogs[language];
  const shipmentsByState = {
    unknown: { trackingNumber: LONG_NUMBER, status: 'unknown', events: [] },
    released: { trackingNumber: '7000000001', customsStage: 'released' },
    inCustoms: {
      trackingNumber: '7000000002',
      customsStage: 'in-customs',
      service: 'Global Forwarding Air Freight Economy',
      weightKg: '12345.678',
      pieces: 1200,
      estimatedDelivery: '2099-09-30',
      lastCheckedAt: new Date(Date.now() - 2 * 3_600_000).toISOString(),
    },
  };
  const databasePath = await createDatabaseFile(async (db) => {
    for (const shipment of Object.values(shipmentsByState)) await saveShipment(db, shipment);
    await db.updateTable('shipments').set({ hasUnseenChange: 1 }).execute();
  });
  // The outdated shipment stays in its refreshing state.
  await page.route('**/shipments/*', () => {});
  await app.open({ databasePath, notificationPermission: 'denied' });
  await page.getByRole('tab', { name: common.tabs.track }).click();
  await page.getByRole('button', { name: LONG_NUMBER }).waitFor();
  await takeScreenshot('list-unseen-changes');

  for (const [state, { trackingNumber }] of Object.entries(shipmentsByState)) {
    await page.getByRole('tab', { name: common.tabs.track }).click();
    await page.getByRole('button', { name: trackingNumber }).click();
    await page.getByRole('button', { name: tracking.detail.copy }).waitFor();
    await takeScreenshot(`detail-${state}`);
  }
  await page.getByRole('button', { name: tracking.link.addQuote }).click();
  await takeScreenshot('quote-picker-empty', { fullPage: false });
});

test.describe('saved shipments', () => {
  test.beforeEach(async ({ app, page, language, serverUrl }) => {
    const databasePath = await createSampleDatabase(serverUrl, language);
    await app.open({ databasePath, notificationPermission: 'undetermined' });
    await page.getByRole('tab', { name: catalogs[language].common.tabs.track }).click();
    await page.getByRole('button', { name: labelsByState.inTransit }).waitFor();
  });

  test('stages', async ({ page, language, takeScreenshot }) => {
    const { common, tracking } = catalogs[language];
    await takeScreenshot('list');
    for (const [state, label] of Object.entries({ ...labelsByState, stale: LONG_LABEL })) {
      await page.getByRole('button', { name: label }).click();
      await page.getByRole('button', { name: tracking.detail.copy }).waitFor();
      await takeScreenshot(`detail-${state}`);
      await page.getByRole('tab', { name: common.tabs.track }).click();
    }
  });

  test('actions', async ({ app, page, language, takeScreenshot }) => {
    const { common, tracking } = catalogs[language];
    await page.getByRole('button', { name: labelsByState.inTransit }).click();
    for (const [name, action] of [
      ['rename', tracking.label.edit],
      ['quote-picker', tracking.link.addQuote],
    ]) {
      await page.getByRole('button', { name: action }).click();
      await page.getByRole('dialog').waitFor();
      await takeScreenshot(name, { fullPage: false });
      await page.getByRole('button', { name: common.close }).click();
    }
    await app.setOnline(false);
    await page.getByRole('button', { name: tracking.refresh.action }).click();
    await page.getByText(tracking.detail.estimatedDelivery).scrollIntoViewIfNeeded();
    await takeScreenshot('offline-throttled');
    await page.getByRole('tab', { name: common.tabs.track }).click();
    await takeScreenshot('list-offline', { fullPage: false });
  });

  test('linked quote', async ({ page, language, takeScreenshot }) => {
    const { link } = catalogs[language].tracking;
    await page.getByRole('button', { name: labelsByState.paymentDue }).click();
    await page.getByRole('button', { name: 'Audífonos Bluetooth' }).click();
    await page.getByText(link.shipment).waitFor();
    await takeScreenshot('linked-quote');
    await page.getByRole('button', { name: link.remove }).click();
    await page.getByRole('button', { name: link.addShipment }).click();
    await page.getByRole('dialog').waitFor();
    await takeScreenshot('shipment-picker', { fullPage: false });
  });

  test('loading detail', async ({ app, page, takeScreenshot }) => {
    await app.blockDatabase();
    await page.getByRole('button', { name: labelsByState.inTransit }).click();
    await takeScreenshot('detail-loading');
  });

  test('deleted while open', async ({ page, language, takeScreenshot }) => {
    const { detail, stages } = catalogs[language].tracking;
    await page.getByRole('button', { name: labelsByState.paymentDue }).click();
    await page.getByRole('button', { name: 'Audífonos Bluetooth' }).click();
    await page.getByRole('button', { name: stages['payment-due'].label }).click();
    await page.getByRole('button', { name: detail.delete }).click();
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
    await page.getByText(detail.missingTitle).waitFor();
    await takeScreenshot('deleted');
  });
});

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
});

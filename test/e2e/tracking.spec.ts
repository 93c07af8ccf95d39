import type { Page } from '@playwright/test';

import { advanceShipment } from '../../dev/serverControls';
import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/fixtures';
import { STAND_IN_NUMBERS } from '../browser/standInShipments';

function openTrackTab(page: Page) {
  return page.getByRole('tab', { name: 'Track' }).click();
}

async function submitTrackingNumber(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'DHL tracking number' }).fill(text);
  await page.getByRole('button', { name: 'Track', exact: true }).click();
}

/** Tracks a number, returns to the list, and resolves to the shipment's card. */
async function addShipment(page: Page, trackingNumber: string) {
  await submitTrackingNumber(page, trackingNumber);
  await page.getByRole('list', { name: 'History' }).waitFor();
  await openTrackTab(page);
  const card = page.getByRole('button', { name: trackingNumber });
  await card.waitFor();
  return card;
}

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await openTrackTab(page);
});

test('shows the origin, destination and 3 events of a known number', async ({ page }) => {
  await submitTrackingNumber(page, '12 3456 7891');

  await expect(page.getByLabel('Origin: Shenzhen, CN')).toBeVisible();
  await expect(page.getByLabel('Destination: Lima, PE')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Departed.*Miami/,
    /Processed.*Hong Kong/,
    /picked up.*Shenzhen/,
  ]);
});

test('saves nothing for an unknown number', async ({ page }) => {
  await submitTrackingNumber(page, STAND_IN_NUMBERS.unknown);

  await expect(page.getByText('No DHL shipment with this number')).toBeVisible();
  await expect(page.getByText('No shipments yet')).toBeVisible();
});

test('reports a DHL outage', async ({ page }) => {
  await submitTrackingNumber(page, STAND_IN_NUMBERS.outage);

  await expect(page.getByRole('alert')).toContainText('DHL isn’t responding');
});

test('shows the saved timeline after an offline restart', async ({ app, page }) => {
  const card = await addShipment(page, STAND_IN_NUMBERS.inTransit);
  await app.setOnline(false);

  await app.restart();
  await openTrackTab(page);
  await expect(card).toContainText('Offline · data from');
  await card.click();

  await expect(page.getByRole('listitem')).toHaveCount(3);
});

test('shows a pushed change and notifies it once', async ({ app, page, serverUrl }) => {
  const card = await addShipment(page, STAND_IN_NUMBERS.preTransit);

  await advanceShipment(serverUrl, STAND_IN_NUMBERS.preTransit);
  await expect(card).toContainText('In transit');
  await app.runBackgroundTask();
  await app.runBackgroundTask();

  await expect(app.getNotifications()).toHaveText([/5678901235: In transit/]);
});

test('deletes a shipment with a swipe', async ({ page }) => {
  const { x, y, width } = await (await addShipment(page, STAND_IN_NUMBERS.delivered)).boundingBox();

  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 40, { steps: 12 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).click();

  await expect(page.getByText('No shipments yet')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the list and a shipment are accessible in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const card = await addShipment(page, STAND_IN_NUMBERS.paymentDue);
    await expectAccessible(page);

    await card.click();
    await page.getByRole('list', { name: 'History' }).waitFor();
    await expectAccessible(page);
  });
}

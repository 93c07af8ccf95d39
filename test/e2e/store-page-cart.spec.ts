import type { Page } from '@playwright/test';

import { expect, test } from '../browser/store-page/fixtures';
import { readWhatsAppMessage } from '../browser/store-page/readWhatsAppMessage';

function addToCart(page: Page, productName: string, clickCount = 1) {
  return page.getByRole('button', { name: `Add to order: ${productName}` }).click({ clickCount });
}

function getCartSummary(page: Page) {
  return page.getByRole('button', { name: 'View order' });
}

async function openCart(page: Page) {
  await getCartSummary(page).click();
  return page.getByRole('dialog', { name: 'Your order' });
}

function pressOrder(page: Page) {
  // The dialog's button, while it is open, comes after the bar's.
  return page.getByRole('button', { name: 'Order on WhatsApp' }).last().click();
}

test('sends one message with every item and the total', async ({ page, store }) => {
  await store.addProduct('Polo H&M #2 + envío', { pricePen: '599.95' });
  await store.addProduct('<script>', { pricePen: '0.10' });
  await page.goto(store.url);
  await addToCart(page, 'Polo H&M #2 + envío', 2);
  await addToCart(page, '<script>', 3);
  await expect(getCartSummary(page)).toContainText('5 units S/ 1,200.20');

  await pressOrder(page);

  expect(await readWhatsAppMessage(page)).toBe(
    "Hi, I'd like to place this order:\n\n" +
      '2 × Polo H&M #2 + envío: S/ 1,199.90\n3 × <script>: S/ 0.30\n\n' +
      `Total: S/ 1,200.20\n\n${store.url}`,
  );
});

test('shows markup in a product name as text', async ({ page, store }) => {
  const name = '<img src=x onerror=alert(1)> $& {price}';
  await store.addProduct(name);
  await page.goto(store.url);
  await addToCart(page, name);

  const dialog = await openCart(page);

  await expect(dialog.getByRole('heading', { level: 3 })).toHaveText(name);
});

test('keeps the cart across paging, a product page and a reload', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.url);
  await addToCart(page, 'Audífonos Bluetooth');
  await page.getByRole('link', { name: 'Next' }).click();
  await page.getByRole('link', { name: 'Set de ping pong' }).click();
  await page.waitForURL('**/products/*');
  await page.getByRole('button', { name: 'Add to order', exact: true }).click();

  await page.reload();

  await expect(getCartSummary(page)).toContainText('2 units S/ 147.00');
});

test('keeps the scroll position when the cart opens and closes', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.url);
  await addToCart(page, 'Audífonos Bluetooth');

  await openCart(page);
  await page.keyboard.press('Escape');

  await expect(getCartSummary(page)).toBeFocused();
  expect(await page.evaluate(() => scrollY)).toBe(0);
});

test('refuses a 51st different product', async ({ page, store }) => {
  await Promise.all(Array.from({ length: 51 }, (_, index) => store.addProduct(`Cable ${index}`)));

  for (const pageNumber of [1, 2, 3]) {
    await page.goto(`${store.url}?page=${pageNumber}`);
    await page
      .getByRole('button', { name: 'Add to order' })
      .evaluateAll((buttons: HTMLElement[]) => buttons.forEach((button) => button.click()));
  }

  await expect(page.getByRole('status')).toHaveText('An order takes up to 50 different products.');
  await expect(getCartSummary(page)).toContainText('50 units');
});

test('orders when the browser blocks storage', async ({ page, store }) => {
  await store.addProduct('Reloj');
  await page.addInitScript(() => {
    Storage.prototype.getItem = Storage.prototype.setItem = () => {
      throw new DOMException('storage is blocked', 'SecurityError');
    };
  });
  await page.goto(store.url);
  await addToCart(page, 'Reloj');

  await pressOrder(page);

  expect(await readWhatsAppMessage(page)).toContain('1 × Reloj');
});

test.describe('with 3 of 5 watches in the cart', () => {
  let productId: string;

  test.beforeEach(async ({ page, store }) => {
    ({ id: productId } = await store.addProduct('Reloj', { pricePen: '100', stock: 5 }));
    await page.goto(store.url);
    await addToCart(page, 'Reloj', 3);
  });

  test('stops adding at the stock', async ({ page }) => {
    await addToCart(page, 'Reloj', 3);

    await expect(page.getByRole('status')).toHaveText('Maximum available: 5');
    await expect(getCartSummary(page)).toContainText('5 units');
  });

  for (const [buttonName, expectedText] of [
    ['Add one unit', 'Total S/ 400.00'],
    ['Remove one unit', 'Total S/ 200.00'],
    ['Remove from order', 'Your order is empty'],
    ['Clear', 'Your order is empty'],
  ]) {
    test(`shows "${expectedText}" after "${buttonName}"`, async ({ page }) => {
      const dialog = await openCart(page);

      await dialog.getByRole('button', { name: buttonName }).click();

      await expect(dialog.getByText(expectedText)).toBeVisible();
    });
  }

  for (const [typedText, expectedQuantity, expectedMessage] of [
    [' 4 ', '4', ''],
    ['99', '5', 'Maximum available: 5'],
    ['1.5', '3', 'Type the quantity with digits only.'],
    ['', '3', 'Type the quantity with digits only.'],
  ]) {
    test(`sets the quantity to ${expectedQuantity} for "${typedText}"`, async ({ page }) => {
      const dialog = await openCart(page);
      const field = dialog.getByRole('textbox', { name: 'Quantity' });

      await field.fill(typedText);
      await field.press('Enter');

      await expect(field).toHaveValue(expectedQuantity);
      await expect(dialog.getByRole('status')).toHaveText(expectedMessage);
    });
  }

  for (const buttonName of ['Clear', 'Remove from order']) {
    test(`restores the cart with Undo after "${buttonName}"`, async ({ page }) => {
      const dialog = await openCart(page);
      await dialog.getByRole('button', { name: buttonName }).click();

      await dialog.getByRole('button', { name: 'Undo' }).click();

      await expect(dialog.getByText('Total S/ 300.00')).toBeVisible();
    });
  }

  test('follows a change made in another tab', async ({ page, context, store }) => {
    const otherTab = await context.newPage();
    await otherTab.goto(store.url);

    await addToCart(otherTab, 'Reloj');

    await expect(getCartSummary(page)).toContainText('4 units');
  });

  test('does not show the cart in another store', async ({ page, sampleStore }) => {
    await page.goto(sampleStore.url);

    await expect(getCartSummary(page)).toBeHidden();
  });

  for (const [changes, expectedNotice] of [
    [{ visible: false }, 'Reloj is no longer available.'],
    [{ stock: 0 }, 'Reloj sold out.'],
    [{ stock: 2 }, 'Reloj: the quantity dropped to 2 because stock ran low.'],
    [{ pricePen: '120' }, 'Reloj now costs S/ 120.00.'],
  ] as const) {
    test(`stops the order after a change to ${JSON.stringify(changes)}`, async ({
      page,
      store,
    }) => {
      await store.api.updateProduct(productId, changes);

      await pressOrder(page);

      await expect(page.getByRole('alert')).toContainText(expectedNotice);
      await expect(page).toHaveURL(store.url);
    });
  }

  test('stops the order for a change that an earlier page found', async ({ page, store }) => {
    await store.api.updateProduct(productId, { pricePen: '120' });
    await page.reload();
    await expect(getCartSummary(page)).toContainText('S/ 360.00');
    await page.reload();

    await pressOrder(page);

    await expect(page.getByRole('alert')).toContainText('Reloj now costs S/ 120.00.');
  });

  test('reports only the latest of two price changes', async ({ page, store }) => {
    await store.api.updateProduct(productId, { pricePen: '120' });
    await page.reload();
    await expect(getCartSummary(page)).toContainText('S/ 360.00');
    await store.api.updateProduct(productId, { pricePen: '130' });

    await pressOrder(page);

    await expect(page.getByRole('alert').getByRole('paragraph')).toHaveText(
      'Reloj now costs S/ 130.00.',
    );
  });

  test('orders at the new price and stock after the review', async ({ page, store }) => {
    await store.api.updateProduct(productId, { pricePen: '120', stock: 2 });
    await pressOrder(page);
    await expect(page.getByRole('alert')).toBeVisible();

    await pressOrder(page);

    expect(await readWhatsAppMessage(page)).toContain('2 × Reloj: S/ 240.00');
  });

  test('shows "Store unavailable" instead of ordering from it', async ({ page, store }) => {
    await store.updateSettings({ published: false });

    await pressOrder(page);

    await expect(page.getByRole('heading', { name: 'Store unavailable' })).toBeVisible();
  });

  test('reports a failed check and orders on retry', async ({ page, context }) => {
    await context.setOffline(true);
    await pressOrder(page);
    await expect(page.getByRole('alert')).toContainText("We couldn't confirm prices and stock.");
    await context.setOffline(false);

    await pressOrder(page);

    expect(await readWhatsAppMessage(page)).toContain('3 × Reloj');
  });
});

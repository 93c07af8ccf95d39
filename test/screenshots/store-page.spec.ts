import { mergeTests, type Page } from '@playwright/test';

import { expect, test as storePageTest } from '../browser/store-page/fixtures';
import { runDuringDatabaseOutage } from '../browser/store-page/runDuringDatabaseOutage';
import { test as screenshotTest } from './fixtures';

const test = mergeTests(screenshotTest, storePageTest);
const VIEWPORT_ONLY = { fullPage: false };

async function addToCart(page: Page, cardIndexes: number[]) {
  for (const index of cardIndexes) await page.locator('.add-button').nth(index).click();
  await page.evaluate(() => scrollTo(0, 0));
}

for (const [prefix, options] of [
  ['phone', {}],
  ['desktop', { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 }],
] as const) {
  test.describe(prefix, () => {
    test.use(options);

    test('listing and cart', async ({ page, sampleStore, takeScreenshot }) => {
      await page.goto(sampleStore.url);
      await addToCart(page, [0, 0, 1, 2, 2]);
      await takeScreenshot(`${prefix}-listing`, VIEWPORT_ONLY);
      await page.locator('#cart-open').click();
      await takeScreenshot(`${prefix}-cart`, VIEWPORT_ONLY);
      await page.locator('.cart-line-remove').first().click();
      await takeScreenshot(`${prefix}-cart-line-removed`, VIEWPORT_ONLY);
      await page.locator('#cart-clear').click();
      await takeScreenshot(`${prefix}-cart-empty`, VIEWPORT_ONLY);
    });

    test('last page', async ({ page, sampleStore, takeScreenshot }) => {
      await page.goto(`${sampleStore.url}?page=2`);
      await takeScreenshot(`${prefix}-last-page`);
    });

    test('product', async ({ page, sampleStore, takeScreenshot }) => {
      await page.goto(sampleStore.productUrl, { waitUntil: 'networkidle' });
      await takeScreenshot(`${prefix}-product`);
    });

    test('long text and no photos', async ({ page, store, takeScreenshot }) => {
      await store.updateSettings({
        name: 'Importaciones y Distribuciones Tecnológicas del Sur E.I.R.L.',
        description:
          'Tecnología, hogar y moda importada. Envíos a todo el Perú y entrega contra pago en Lima y Callao, de lunes a sábado.',
      });
      await store.addProduct('Mochila urbana', { pricePen: '1285', stock: 0 });
      await store.addProduct('Polo H&M #2 + envío', { pricePen: '1234.50', stock: 1 });
      await store.addProduct('W'.repeat(80), { pricePen: '0.50' });
      const product = await store.addProduct(
        'Audífonos inalámbricos con cancelación activa de ruido y estuche de carga rápida',
        { pricePen: '9999999.99' },
      );
      await page.goto(store.url);
      await takeScreenshot(`${prefix}-long-listing`);
      await addToCart(page, [0, 0, 1, 2, 2]);
      await takeScreenshot(`${prefix}-stock-limit`, VIEWPORT_ONLY);
      await page.goto(product.url);
      await takeScreenshot(`${prefix}-long-product`, VIEWPORT_ONLY);
      await page.locator('#cart-open').click();
      await takeScreenshot(`${prefix}-long-cart`, VIEWPORT_ONLY);
    });

    test('search', async ({ page, sampleStore, takeScreenshot }) => {
      await page.goto(`${sampleStore.url}?q=plegable`);
      await takeScreenshot(`${prefix}-search`, VIEWPORT_ONLY);
      await page.goto(`${sampleStore.url}?q=drone`);
      await takeScreenshot(`${prefix}-search-no-results`, VIEWPORT_ONLY);
    });

    test('empty store', async ({ page, store, takeScreenshot }) => {
      await page.goto(store.url);
      await takeScreenshot(`${prefix}-empty-store`);
    });

    test('unavailable', async ({ page, store, takeScreenshot }) => {
      await page.goto(`${store.url}/products/${crypto.randomUUID()}`);
      await takeScreenshot(`${prefix}-product-unavailable`);
      await store.updateSettings({ published: false });
      await page.goto(store.url);
      await takeScreenshot(`${prefix}-store-unavailable`);
    });

    test('PostgreSQL down', ({ page, takeScreenshot }) =>
      runDuringDatabaseOutage(async (serverUrl) => {
        await page.goto(`${serverUrl}/@tecno-sur`);
        await takeScreenshot(`${prefix}-database-down`);
      }));
  });
}

test('sold-out product', async ({ page, sampleStore, takeScreenshot }) => {
  await page.goto(sampleStore.soldOutProductUrl);
  await takeScreenshot('sold-out-product', VIEWPORT_ONLY);
});

test('200 % text', async ({ page, context, sampleStore, takeScreenshot }) => {
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto(`${sampleStore.url}?page=2`);
  await takeScreenshot('large-text-listing', VIEWPORT_ONLY);
  await page.locator('.add-button').click();
  await takeScreenshot('large-text-card', VIEWPORT_ONLY);
  await page.locator('#cart-open').click();
  await takeScreenshot('large-text-cart', VIEWPORT_ONLY);
});

test('cart notices', async ({ page, store, takeScreenshot }) => {
  const watch = await store.addProduct('Reloj deportivo');
  const backpack = await store.addProduct('Mochila urbana');
  await page.goto(store.url);
  await addToCart(page, [0, 1]);
  await store.api.updateProduct(watch.id, { pricePen: '99' });
  await store.api.updateProduct(backpack.id, { stock: 0 });
  await page.reload();
  await expect(page.locator('#cart-bar-notice')).toBeVisible();
  await takeScreenshot('cart-changed-bar', VIEWPORT_ONLY);
  await page.locator('#cart-open').click();
  await takeScreenshot('cart-changed', VIEWPORT_ONLY);

  await page.context().setOffline(true);
  await page.locator('dialog .order-button').click();
  await expect(page.locator('#cart-error')).toBeVisible();
  await takeScreenshot('cart-offline', VIEWPORT_ONLY);
});

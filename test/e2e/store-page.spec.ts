import type { Page } from '@playwright/test';

import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/store-page/fixtures';
import { MAX_PAGE_BYTES, measurePageWeight } from '../browser/store-page/measurePageWeight';
import { readWhatsAppMessage } from '../browser/store-page/readWhatsAppMessage';

// The context fixture fails any test that logs a console error, a CSP violation included.

function measureHorizontalOverflow(page: Page) {
  return page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
}

test('keeps a page of 24 products within 30 KB', async ({ page, sampleStore }) => {
  const byteCount = await measurePageWeight(page, sampleStore.url);

  await expect(page.getByRole('heading', { level: 3 })).toHaveCount(24);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_PAGE_BYTES);
});

test('loads nothing from another origin', async ({ page, sampleStore, serverUrl }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(sampleStore.url);
  await page.goto(sampleStore.productUrl);

  expect([...origins]).toEqual([serverUrl]);
});

test('keeps the chosen language through a search and a product', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.url);

  await page.getByRole('link', { name: 'Español' }).click();
  await page.getByRole('searchbox', { name: 'Buscar en la tienda' }).fill('reloj');
  await page.getByRole('button', { name: 'Buscar' }).click();
  await page.getByRole('link', { name: 'Reloj deportivo' }).click();

  await expect(page.getByRole('link', { name: 'Pedir uno por WhatsApp' })).toBeVisible();
});

test('selects a gallery photo without a history entry', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.productUrl);
  const thumbnail = page.getByRole('link', { name: 'Photo 3 of 4', exact: true });

  await thumbnail.click();

  await expect(page.getByAltText('Audífonos Bluetooth. Photo 3 of 4')).toBeInViewport({
    ratio: 0.9,
  });
  await expect(thumbnail).toHaveAttribute('aria-current', 'true');
  await expect(page).toHaveURL(sampleStore.productUrl);
});

test('opens the large size of a gallery photo', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.productUrl);

  await page.getByAltText('Audífonos Bluetooth. Photo 1 of 4').click();

  await expect(page).toHaveURL(/\/large$/);
});

test('returns from a product to the search that found it', async ({ page, sampleStore }) => {
  const searchUrl = `${sampleStore.url}?q=plegable`;
  await page.goto(searchUrl);
  await page.getByRole('link', { name: 'Paraguas plegable' }).click();
  await page.waitForURL('**/products/*');

  await page.getByRole('link', { name: 'Back to Tecno Sur' }).click();

  await expect(page).toHaveURL(searchUrl);
});

test('goes from a shared product link to its store', async ({ page, sampleStore }) => {
  await page.goto(sampleStore.productUrl);

  await page.getByRole('link', { name: 'Back to Tecno Sur' }).click();

  await expect(page).toHaveURL(sampleStore.url);
});

test('fits the longest text at 320 px and 200 % font size', async ({ page, context, store }) => {
  await store.updateSettings({ name: 'W'.repeat(60), description: 'W'.repeat(160) });
  const product = await store.addProduct('W'.repeat(80), {
    description: 'W'.repeat(1000),
    pricePen: '99999999.99',
  });
  await page.setViewportSize({ width: 320, height: 568 });
  const session = await context.newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  for (const url of [`${store.url}?q=${'w'.repeat(80)}`, product.url]) {
    await page.goto(url);
    await page.getByRole('button', { name: 'Add to order' }).click();

    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    expect(await measureHorizontalOverflow(page), url).toBe(0);
  }
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('finds a product and orders it', async ({ page, sampleStore }) => {
    await page.goto(sampleStore.url);

    await page.getByRole('searchbox').fill('AUDIFONOS');
    await page.getByRole('searchbox').press('Enter');
    await expect(page.getByText('1 product', { exact: true })).toBeVisible();
    await page.getByRole('link', { name: 'Audífonos Bluetooth' }).click();
    await page.getByRole('link', { name: 'Order one on WhatsApp' }).click();

    expect(await readWhatsAppMessage(page)).toContain('1 × Audífonos Bluetooth: S/ 89.00');
  });

  test('opens the next page', async ({ page, sampleStore }) => {
    await page.goto(sampleStore.url);

    await page.getByRole('link', { name: 'Next' }).click();

    await expect(page.getByText('Page 2 of 2')).toBeVisible();
  });

  test('selects a gallery photo', async ({ page, sampleStore }) => {
    await page.goto(sampleStore.productUrl);

    await page.getByRole('link', { name: 'Photo 3 of 4', exact: true }).click();

    await expect(page.getByAltText('Audífonos Bluetooth. Photo 3 of 4')).toBeInViewport({
      ratio: 0.9,
    });
  });

  test('hides the cart controls', async ({ page, sampleStore }) => {
    await page.goto(sampleStore.url);

    await expect(page.getByRole('button', { name: /order/i })).toHaveCount(0);
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`has no accessibility violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('in the listing', async ({ page, sampleStore }) => {
      for (const query of ['', '?page=2', '?q=drone']) {
        await page.goto(sampleStore.url + query);
        await expectAccessible(page);
      }
    });

    test('in product pages', async ({ page, sampleStore }) => {
      for (const url of [sampleStore.productUrl, sampleStore.soldOutProductUrl]) {
        await page.goto(url);
        await expectAccessible(page);
      }
    });

    test('in the cart', async ({ page, store }) => {
      const product = await store.addProduct('Reloj', { stock: 1 });
      await page.goto(store.url);
      await page.getByRole('button', { name: 'Add to order' }).click();
      await expectAccessible(page);

      await store.api.updateProduct(product.id, { pricePen: '99' });
      await page.getByRole('button', { name: 'Order on WhatsApp' }).click();
      await expect(page.getByRole('alert')).toBeVisible();
      await expectAccessible(page);
    });

    test('in the empty and unavailable pages', async ({ page, store }) => {
      for (const url of [store.url, `${store.url}-unknown`]) {
        await page.goto(url);
        await expectAccessible(page);
      }
    });
  });
}

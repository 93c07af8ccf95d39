import { MAX_PHOTO_COUNT } from '../../src/features/storefront/product';
import { createSeller } from '../browser/createSeller';
import { createUniqueName } from '../browser/signIn';
import { test } from './storeFixtures';

test('products and settings', async ({
  app,
  seller,
  text,
  products,
  serverUrl,
  takeScreenshot,
}) => {
  await app.open((await createSeller(serverUrl, products)).session);
  await seller.getTab().click();
  await seller.pressButton(text.qr.show);
  await takeScreenshot('qr-code', { fullPage: false });
  await seller.pressButton(seller.catalog.common.close);
  await takeScreenshot('products');

  await seller.getField(text.products.search).click();
  await takeScreenshot('search-focused', { fullPage: false });
  await seller.getField(text.products.search).fill('tomatodo');
  await takeScreenshot('search');
  await seller.getField(text.products.search).fill('bicicleta');
  await takeScreenshot('search-no-match');

  await seller.pressButton(text.settings.title);
  await takeScreenshot('settings');
  await seller.pressButton(text.deletion.account.action);
  await takeScreenshot('delete-account', { fullPage: false });
  await seller.pressButton(seller.catalog.common.cancel);
  await seller.pressButton(new RegExp(`^${text.form.editTitle}`));
  await takeScreenshot('details');
});

test('long names and large amounts', async ({
  app,
  page,
  seller,
  text,
  products,
  serverUrl,
  takeScreenshot,
}) => {
  const product = {
    name: 'Máquina selladora al vacío industrial de doble cámara con accesorios y repuestos',
    pricePen: '9999999.99',
    stock: 1_000_000,
    unitCostPen: '1234567.89',
    jpegs: Array(MAX_PHOTO_COUNT).fill(products[0].jpegs[0]),
  };
  const { session } = await createSeller(serverUrl, [product], {
    name: 'Importaciones y Distribuciones Hermanos Quispe Huamán S.A.C.',
    username: createUniqueName('importaciones-quispe'),
    paymentMethods: ['yape', 'cash'],
  });
  await app.open(session);
  await seller.getTab().click();
  await seller.pressButton(text.qr.show);
  await takeScreenshot('long-qr-code', { fullPage: false });
  await seller.pressButton(seller.catalog.common.close);
  await takeScreenshot('long-products');

  await seller.pressButton(/^Máquina/);
  await takeScreenshot('long-editor');
  await seller.goBack();
  await seller.pressButton(text.settings.title);
  await takeScreenshot('long-settings');
  await seller.goBack();

  await page.route(`${serverUrl}/products/*`, (route) => route.abort());
  await page.getByRole('switch', { name: product.name }).click();
  await page.getByRole('status').waitFor();
  await takeScreenshot('long-change-failed', { fullPage: false });
});

test('failed deletion', async ({ app, page, seller, text, serverUrl, takeScreenshot }) => {
  await app.open((await createSeller(serverUrl)).session);
  await seller.getTab().click();
  await seller.pressButton(text.settings.title);
  await seller.pressButton(text.deletion.store.action);
  await page.route(`${serverUrl}/store`, (route) => route.abort());
  await seller.pressButton(text.deletion.confirm);
  await page.getByRole('alert').waitFor();
  await takeScreenshot('delete-store-failed', { fullPage: false });

  await seller.pressButton(seller.catalog.common.cancel);
  await seller.goBack();
  await takeScreenshot('refresh-failed');
});

test('unavailable', async ({ app, page, seller, serverUrl, takeScreenshot }) => {
  const { api, session, store } = await createSeller(serverUrl, [
    { name: 'Reloj deportivo', pricePen: '120', stock: 10 },
  ]);
  const storeRoute = new Promise((resolve) =>
    page.route(`${serverUrl}/store`, resolve, { times: 1 }),
  );
  await app.open(session);
  await seller.getTab().click();
  await takeScreenshot('loading');
  await (await storeRoute).abort();
  await seller.getButton(seller.catalog.common.retry).waitFor();
  await takeScreenshot('load-failed');

  const response = { json: { ...store, suspended: true, supportEmail: 'soporte@arribo.test' } };
  await page.route(`${serverUrl}/store`, (route) => route.fulfill(response), { times: 1 });
  await seller.pressButton(seller.catalog.common.retry);
  await seller.getPublishToggle().waitFor();
  await app.setOnline(false);
  await takeScreenshot('suspended-offline');

  await api.deleteSession();
  await app.setOnline(true);
  await seller.getButton(seller.catalog.auth.signIn).waitFor();
  await takeScreenshot('expired');
});

import { demoProducts } from '../../dev/demoStore/demoProducts';
import { MAX_PHOTO_COUNT, MAX_PRODUCT_COUNT } from '../../src/features/storefront/product';
import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { createSeller } from '../browser/createSeller';
import { renderIllustration } from '../browser/renderIllustration';
import { createUniqueEmail, createUniqueName } from '../browser/signIn';
import { StoreScreen } from '../browser/StoreScreen';
import { test as base } from './fixtures';

const test = base.extend({
  seller: ({ page, language }, use) => use(new StoreScreen(page, language)),
  text: ({ seller }, use) => use(seller.catalog.storefront),
  products: [
    async ({ browser }, use) => {
      const page = await browser.newPage({
        viewport: { width: 400, height: 400 },
        isMobile: false,
      });
      const products = [];
      for (const { illustrations, ...fields } of demoProducts) {
        const jpegs = [];
        for (const illustration of illustrations)
          jpegs.push(await renderIllustration(page, illustration));
        products.push({ ...fields, jpegs, unitCostPen: '61.25' });
      }
      await page.close();
      await use(products);
    },
    { scope: 'worker' },
  ],
});

test('first use', async ({ app, page, seller, text, serverUrl, takeScreenshot }) => {
  const { store: otherStore } = await createSeller(serverUrl);
  const email = createUniqueEmail();
  const codeField = seller.getField(seller.catalog.auth.code.label);
  await app.open();
  await seller.getTab().click();
  await takeScreenshot('signed-out', { fullPage: false });

  await seller.pressButton(text.intro.create);
  await takeScreenshot('email');
  await seller.pressButton(seller.catalog.auth.email.submit);
  await takeScreenshot('email-invalid');
  await seller.requestCode(email);
  await codeField.fill('482');
  await takeScreenshot('code');
  await codeField.fill('482000');
  await page.getByRole('alert').waitFor();
  await takeScreenshot('code-wrong');

  await seller.enterEmailedCode(serverUrl, email);
  await seller.pressButton(text.form.create);
  await takeScreenshot('setup-errors');
  await seller.fillSetup(otherStore.username);
  await seller.getField(text.form.contactNumber).blur();
  await page.getByText(seller.catalog.failures.fields.taken).waitFor();
  await takeScreenshot('setup-taken');
  await seller.getField(text.username.label).fill(createUniqueName('tecno'));
  await page.getByText(text.username.available).waitFor();
  await page.getByRole('switch').click();
  await takeScreenshot('setup-free');

  await seller.pressButton(text.form.create);
  await seller.getPublishToggle().waitFor();
  await page.getByText(text.form.created).waitFor({ state: 'hidden' });
  await takeScreenshot('empty', { fullPage: false });

  await page.route(`${serverUrl}/store`, (route) => route.abort(), { times: 1 });
  await seller.getPublishToggle().click();
  await page.getByRole('alert').waitFor();
  await takeScreenshot('publish-failed', { fullPage: false });
});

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

test('editor', async ({ app, page, seller, text, products, serverUrl, takeScreenshot }) => {
  await app.open((await createSeller(serverUrl, products.slice(0, 1))).session);
  await seller.getTab().click();
  await seller.pressButton(/^Audífonos/);
  await seller.pressButton(/ 2$/);
  await takeScreenshot('photo-actions', { fullPage: false });
  await seller.pressButton(text.photos.makeCover);
  await takeScreenshot('editor');
  await seller.goBack();
  await takeScreenshot('unsaved-changes', { fullPage: false });
  await seller.pressButton(text.unsavedChanges.discard);

  await seller.pressButton(text.products.add);
  await app.denyCamera();
  await seller.pressButton(text.photos.camera);
  await seller.getField(text.editor.price).fill('US$ 30');
  await seller.pressButton(text.editor.add);
  await takeScreenshot('editor-errors');

  await seller.addPhotos([Buffer.from('not a photo')]);
  await seller.getButton(text.photos.remove).waitFor();
  await page.route(`${serverUrl}/photos`, () => {});
  await seller.addPhotos(products[1].jpegs);
  await takeScreenshot('editor-uploads');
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

test('restored draft after a lost response', async ({
  app,
  page,
  seller,
  text,
  serverUrl,
  takeScreenshot,
}) => {
  const { session } = await createSeller(serverUrl);
  // The session's prepared database would not survive the restart.
  await app.open({ token: session.token });
  await seller.getTab().click();
  await seller.pressButton(text.products.addFirst);
  await seller.getField(text.editor.name).fill('Mochila urbana');
  await page.route(`${serverUrl}/products`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await seller.pressButton(text.editor.add);
  await page.getByRole('alert').waitFor();

  await app.restart();
  await seller.getTab().click();
  await seller.pressButton(text.products.add);
  await page.getByText(text.draft.restoredAfterSubmit).waitFor();
  await takeScreenshot('editor-restored-submitted', { fullPage: false });
});

test('restored draft of a deleted product', async ({
  app,
  page,
  seller,
  text,
  serverUrl,
  takeScreenshot,
}) => {
  const { api, session } = await createSeller(serverUrl, [
    { name: 'Reloj deportivo', pricePen: '120', draft: { values: { unitCostPen: '135.00' } } },
  ]);
  await app.open(session);
  await seller.getTab().click();
  await seller.pressButton(/^Reloj/);
  await page.getByText(text.draft.restored).waitFor();
  await takeScreenshot('editor-restored');

  const [{ id }] = await api.listProducts();
  await api.deleteProduct(id);
  const saveRoute = new Promise((resolve) => page.route(`${serverUrl}/products/${id}`, resolve));
  await seller.pressButton(text.saveChanges);
  await takeScreenshot('editor-saving', { fullPage: false });
  await (await saveRoute).continue();
  await page.getByText(text.editor.deletedElsewhere).waitFor();
  await takeScreenshot('editor-deleted', { fullPage: false });
});

test('full store', async ({ app, page, seller, text, serverUrl, takeScreenshot }) => {
  const { api, session } = await createSeller(serverUrl, [{ name: 'Reloj', pricePen: '120' }]);
  const [product] = await api.listProducts();
  const products = Array.from({ length: MAX_PRODUCT_COUNT }, () => ({
    ...product,
    id: crypto.randomUUID(),
  }));
  await page.route(`${serverUrl}/products`, (route) => route.fulfill({ json: { products } }));
  await app.open(session);
  await seller.getTab().click();
  await seller.pressButton(text.products.add);
  await page.getByText(text.editor.storeFull).waitFor();
  await takeScreenshot('full');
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

test('sign-in limit', async ({ app, page, seller, text, serverUrl, takeScreenshot }) => {
  const { auth } = seller.catalog;
  const json = { code: 'rate_limited', message: 'too many codes', retryAfterSeconds: 2400 };
  await page.route(`${serverUrl}/auth/request`, (route) => route.fulfill({ status: 429, json }));
  await app.open();
  await seller.getTab().click();
  await seller.pressButton(text.intro.signIn);
  await seller.getField(auth.email.label).fill('ventas@example.com');
  await seller.pressButton(auth.email.submit);
  await page.getByRole('alert').waitFor();
  await takeScreenshot('email-rate-limited');
});

test('from a quote', async ({ app, page, language, seller, text, serverUrl, takeScreenshot }) => {
  const calculator = new CalculatorScreen(page, language);
  await app.open((await createSeller(serverUrl)).session);
  await calculator.open('simplified');
  await calculator.fillProducts(THREE_PRODUCTS);
  await calculator.press(new RegExp(`^${seller.catalog.common.save}`));
  await seller.pressButton(`Reloj deportivo, ${text.sell.action}`);
  await seller.getField(text.editor.name).waitFor();
  await app.setOnline(false);
  await seller.pressButton(text.editor.add);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await takeScreenshot('editor-prefilled-offline');

  await app.setOnline(true);
  await seller.pressButton(text.editor.add);
  await seller.getButton(text.sell.openStore).scrollIntoViewIfNeeded();
  await takeScreenshot('quote-items', { fullPage: false });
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

import { MAX_PRODUCT_COUNT } from '../../src/features/storefront/product';
import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { createSeller } from '../browser/createSeller';
import { test } from './storeFixtures';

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
  await seller.addProductWithLostResponse(serverUrl);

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

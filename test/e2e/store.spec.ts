import { demoProducts } from '../../dev/demoStore/demoProducts';
import { lightColors } from '../../src/theme/colors';
import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { createSeller } from '../browser/createSeller';
import { expectAccessible } from '../browser/expectAccessible';
import { renderIllustration } from '../browser/renderIllustration';
import { createUniqueEmail, createUniqueName } from '../browser/signIn';
import { test as base, expect } from '../browser/store-page/fixtures';
import { readWhatsAppMessage } from '../browser/store-page/readWhatsAppMessage';
import { StoreScreen } from '../browser/StoreScreen';

const WATCH = { name: 'Reloj', pricePen: '120', stock: 10 };

const test = base.extend<{ seller: StoreScreen; jpeg: Buffer }>({
  seller: ({ page }, use) => use(new StoreScreen(page)),
  jpeg: async ({ page }, use) =>
    use(await renderIllustration(page, demoProducts[1].illustrations[0])),
});

test('acceptance check 11: goes from a quote to a public page that takes WhatsApp orders', async ({
  app,
  page,
  seller,
  jpeg,
  serverUrl,
}) => {
  test.slow();
  const { store: otherStore } = await createSeller(serverUrl);
  const email = createUniqueEmail();
  const username = createUniqueName('tecno');
  const calculator = new CalculatorScreen(page);
  await app.open();

  await test.step('save a quote of three products', async () => {
    await calculator.open('simplified');
    await calculator.fillProducts(THREE_PRODUCTS);
    await calculator.press(/^Save/);
  });

  await test.step('sign in with the emailed code', async () => {
    await seller.pressButton('Reloj deportivo, Sell in my store');
    await seller.requestCode(email);
    await seller.enterEmailedCode(serverUrl, email);
  });

  await test.step('set up with a taken username, then a free one', async () => {
    await seller.fillSetup(otherStore.username);
    await Promise.all([
      page.waitForResponse((response) => response.status() === 409),
      seller.pressButton('Create store'),
    ]);
    await expect(page.getByRole('alert')).toHaveText('That username is taken.');
    await seller.getField('Username').fill(username);
    await page.getByText('That username is free.').waitFor();
    await seller.pressButton('Create store');
  });

  await test.step('add the products: one with a photo, one hidden', async () => {
    await seller.addPhotos([jpeg]);
    await seller.getButton('Photo 1, Cover').waitFor();
    await seller.pressButton('Add to my store');
    await seller.pressButton('Mochila urbana, Sell in my store');
    await seller.pressButton('Add to my store');
    await seller.pressButton('Lámpara LED, Sell in my store');
    await page.getByRole('switch', { name: 'Visible in your store' }).click();
    await seller.pressButton('Add to my store');
  });

  await test.step('open the address that the app shows', async () => {
    await seller.pressButton('View my store');
    await page.goto(`http://${await page.getByText(`/@${username}`).textContent()}`);
    await expect(page.getByRole('heading', { level: 3 })).toHaveText([
      'Mochila urbana',
      'Reloj deportivo',
    ]);
  });

  await test.step('see the photo and order on WhatsApp', async () => {
    await page.getByRole('link', { name: 'Reloj deportivo', exact: true }).click();
    await expect(page.getByAltText(/^Reloj deportivo/)).not.toHaveJSProperty('naturalWidth', 0);
    await page.getByRole('link', { name: 'Order one on WhatsApp' }).click();
    expect(await readWhatsAppMessage(page)).toContain('Reloj deportivo');
  });
});

test('asks before leaving a form with unsaved text', async ({ app, seller, serverUrl }) => {
  await app.open((await createSeller(serverUrl)).session);
  await seller.getTab().click();
  await seller.pressButton('Add product');
  await seller.getField('Name').fill('Mochila');

  await seller.goBack();
  await seller.pressButton('Keep editing');
  await expect(seller.getField('Name')).toHaveValue('Mochila');

  await seller.goBack();
  await seller.pressButton('Discard changes');
  await expect(seller.getPublishToggle()).toBeVisible();
});

test('opens a blank form after its text was discarded', async ({ app, seller, serverUrl }) => {
  await app.open((await createSeller(serverUrl)).session);
  await seller.getTab().click();
  await seller.pressButton('Add product');
  await seller.getField('Name').fill('Mochila');
  await seller.goBack();
  await seller.pressButton('Discard changes');

  await seller.pressButton('Add product');
  await seller.getField('Name').click();

  await expect(seller.getField('Name')).toHaveValue('');
});

test('asks before leaving a restored form', async ({ app, seller, serverUrl }) => {
  const draft = { values: { name: 'Reloj deportivo' } };
  await app.open((await createSeller(serverUrl, [{ ...WATCH, draft }])).session);
  await seller.getTab().click();
  await seller.pressButton(/^Reloj/);
  await expect(seller.getField('Name')).toHaveValue('Reloj deportivo');

  await seller.goBack();

  await expect(seller.getButton('Keep editing')).toBeVisible();
});

test('leaves an unchanged form without asking', async ({ app, seller, serverUrl }) => {
  await app.open((await createSeller(serverUrl, [WATCH])).session);
  await seller.getTab().click();
  await seller.pressButton(/^Reloj/);
  await seller.getField('Price').focus();

  await seller.goBack();

  await expect(seller.getPublishToggle()).toBeVisible();
});

test('makes one product when the response to a create is lost', async ({
  app,
  page,
  seller,
  serverUrl,
}) => {
  const { api, session } = await createSeller(serverUrl);
  await app.open(session);
  await seller.getTab().click();
  await seller.pressButton('Add product');
  await seller.getField('Name').fill('Mochila');
  await seller.addProductWithLostResponse(serverUrl);
  await expect(page.getByRole('alert')).toContainText('We couldn’t connect');

  await seller.getField('Name').fill('Mochila urbana');
  await seller.pressButton('Add to my store');

  await expect(seller.getPublishToggle()).toBeVisible();
  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila urbana' }]);
});

test('makes one product when a draft is saved again after a lost response and a restart', async ({
  app,
  seller,
  serverUrl,
}) => {
  const { api, session } = await createSeller(serverUrl);
  // The session's prepared database would not survive the restart.
  await app.open({ token: session.token });
  await seller.getTab().click();
  await seller.pressButton('Add product');
  await seller.getField('Name').fill('Mochila');
  await seller.addProductWithLostResponse(serverUrl);
  await app.restart();
  await seller.getTab().click();
  await seller.pressButton('Add');
  await expect(seller.getField('Name')).toHaveValue('Mochila');

  await seller.getField('Name').fill('Mochila urbana');
  await seller.pressButton('Add to my store');

  await expect(seller.getPublishToggle()).toBeVisible();
  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila urbana' }]);
});

test('keeps the text and the photo through an expired session', async ({
  app,
  seller,
  jpeg,
  serverUrl,
}) => {
  const { api, email, session } = await createSeller(serverUrl);
  await app.open(session);
  await seller.getTab().click();
  await seller.pressButton('Add product');
  await seller.getField('Name').fill('Mochila');
  await api.deleteSession();

  await seller.addPhotos([jpeg]);
  await seller.requestCode(email);
  await seller.enterEmailedCode(serverUrl, email);
  await seller.pressButton('Try again');

  await expect(seller.getButton('Photo 1, Cover')).toBeVisible();
  await expect(seller.getField('Name')).toHaveValue('Mochila');
});

test('counts five fast taps on minus', async ({ app, seller, serverUrl }) => {
  const { api, session } = await createSeller(serverUrl, [WATCH]);
  await app.open(session);
  await seller.getTab().click();

  await seller.getButton('Subtract 1 from the stock of Reloj').click({ clickCount: 5 });

  await expect.poll(() => api.listProducts()).toMatchObject([{ stock: 5 }]);
});

test('draws the QR code dark on light in the dark theme', async ({
  app,
  page,
  seller,
  serverUrl,
}) => {
  await app.open({ ...(await createSeller(serverUrl)).session, theme: 'dark' });
  await seller.getTab().click();

  await seller.pressButton('Show QR code');

  const qrCode = page.getByRole('img', { name: /^QR code of/ });
  await expect(qrCode.locator('rect')).toHaveAttribute('fill', lightColors.surface);
  await expect(qrCode.locator('path')).toHaveAttribute('fill', lightColors.text);
});

for (const theme of ['light', 'dark'] as const) {
  test(`sign-in and setup are accessible in the ${theme} theme`, async ({
    app,
    page,
    seller,
    serverUrl,
  }) => {
    const email = createUniqueEmail();
    await app.open({ theme });
    await seller.getTab().click();
    await seller.getButton('Create my store').waitFor();
    await expectAccessible(page);

    await seller.pressButton('Create my store');
    await seller.getField('Email').waitFor();
    await expectAccessible(page);

    await seller.requestCode(email);
    await expectAccessible(page);

    await seller.enterEmailedCode(serverUrl, email);
    await seller.fillSetup('Tecno Sur');
    await expectAccessible(page);
  });

  test(`the seller's pages are accessible in the ${theme} theme`, async ({
    app,
    page,
    seller,
    jpeg,
    serverUrl,
  }) => {
    const products = [
      { ...WATCH, jpegs: [jpeg], unitCostPen: '61.25' },
      { name: 'Mochila', pricePen: '0' },
    ];
    await app.open({ ...(await createSeller(serverUrl, products)).session, theme });
    await seller.getTab().click();
    await seller.getButton(/^Reloj/).waitFor();
    await expectAccessible(page);

    await seller.pressButton(/^Reloj/);
    await seller.getField('Name').waitFor();
    await expectAccessible(page);

    await seller.goBack();
    await seller.pressButton('Store settings');
    await seller.getButton('Sign out').waitFor();
    await expectAccessible(page);

    await seller.pressButton(/^Store details/);
    await seller.getField('Store name').waitFor();
    await expectAccessible(page);
  });
}

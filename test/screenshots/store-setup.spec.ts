import { createSeller } from '../browser/createSeller';
import { createUniqueEmail, createUniqueName } from '../browser/signIn';
import { test } from './storeFixtures';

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

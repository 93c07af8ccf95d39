import { expectAccessible } from '../browser/expectAccessible';
import { expect, test } from '../browser/fixtures';

test('shows a rate change that the server pushes', async ({ app, page, setRate }) => {
  const socketOpened = page.waitForEvent('websocket');
  await app.open();
  await socketOpened;
  await expect(page.getByText('S/ 3.500')).toBeVisible();

  await setRate(3.58);

  await expect(page.getByText('S/ 3.580')).toBeVisible();
});

test('opens the Rate tab from the notification of an alert', async ({ app, page, setRate }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Rate' }).click();
  await page.getByLabel('Alert rate').fill('3.45');
  await page.getByRole('button', { name: 'Create alert' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await page.getByRole('tab', { name: 'More' }).click();
  await setRate(3.44);
  await app.runBackgroundTask();

  await app.getNotifications().click();

  await expect(page.getByRole('tab', { name: 'Rate', selected: true })).toBeVisible();
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("shows SUNAT's date as published", async ({ app, page, request, serverUrl }) => {
      const { date } = await (await request.get(`${serverUrl}/rates/latest`)).json();
      const expectedDate = new Date(date).toLocaleDateString('en-GB', {
        day: 'numeric',
        month: 'long',
        timeZone: 'UTC',
      });
      await app.open();

      await page.getByRole('tab', { name: 'Rate' }).click();

      await expect(page.getByText(`SUNAT · ${expectedDate}`)).toBeVisible();
    });
  });
}

for (const theme of ['light', 'dark'] as const) {
  for (const name of ['Calculate', 'Rate', 'More']) {
    test(`the ${name} tab has no axe violation in the ${theme} theme`, async ({ app, page }) => {
      await app.open({ theme });
      await expect(page.getByText('S/ 3.500')).toBeVisible();

      await page.getByRole('tab', { name }).click();

      await expectAccessible(page);
    });
  }
}

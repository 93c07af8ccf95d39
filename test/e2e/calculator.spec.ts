import { CalculatorScreen, THREE_PRODUCTS } from '../browser/CalculatorScreen';
import { expectAccessible } from '../browser/expectAccessible';
import { expect, test as base } from '../browser/fixtures';

const EXEMPT_ORDER = {
  quantity: '10',
  unitPrice: '15',
  freightUsd: '20',
  commissionValue: '5',
  salePricePen: '120',
};

const test = base.extend<{ calculator: CalculatorScreen }>({
  calculator: async ({ app, page }, use) => {
    await app.open();
    await use(new CalculatorScreen(page));
  },
});

test("prices an exempt order at the server's rate", async ({ page, calculator }) => {
  await calculator.open('exempt');

  await calculator.fill(EXEMPT_ORDER);

  await expect(page.getByLabel('Unit profit: S/ 58.75')).toBeVisible();
  await expect(page.getByText('US$ 150.00 of 200')).toBeVisible();
  await expect(page.getByText('US$ 175.00')).toBeVisible();
  await expect(page.getByText('S/ 612.50', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Unit cost: S/ 61.25')).toBeVisible();
  await expect(page.getByLabel('Margin: 48.96 %')).toBeVisible();
});

test('shows the taxes of a simplified order', async ({ page, calculator }) => {
  await calculator.open('simplified');

  await calculator.fill({
    quantity: '1',
    unitPrice: '500',
    freightUsd: '50',
    insuranceValue: '1.5',
  });
  await calculator.select('6 %');

  await expect(page.getByLabel('CIF value: US$ 558.25')).toBeVisible();
  await expect(page.getByLabel('Ad valorem 6 %: US$ 33.50')).toBeVisible();
  await expect(page.getByLabel('IPM 2 %: US$ 11.84')).toBeVisible();
  await expect(page.getByLabel('IGV 16 %: US$ 94.68')).toBeVisible();
});

test('scrolls to the breakdown from the result bar', async ({ page, calculator }) => {
  await calculator.open('simplified');
  await calculator.fill({ ...EXEMPT_ORDER, quantity: '20' });

  await calculator.press(/^Cost per unit/);

  await expect(page.getByRole('heading', { name: 'Customs taxes' })).toBeInViewport();
});

test('updates the breakdown while a field keeps the focus', async ({ page, calculator }) => {
  await calculator.open('exempt');
  await calculator.fill({ quantity: '10', unitPrice: '15' });

  await calculator.getField('freightUsd').pressSequentially('20');

  await expect(page.getByLabel('Unit cost: S/ 59.50')).toBeVisible();
});

for (const unitPrice of ['15', '999.99', '9999999']) {
  test(`clips no digit of the result bar at 320 pt with a unit price of ${unitPrice}`, async ({
    app,
    page,
  }) => {
    await app.open({ width: 320 });
    const calculator = new CalculatorScreen(page);
    await calculator.open('simplified');

    await calculator.fill({ quantity: '1', unitPrice, salePricePen: '40' });

    const figures = page.getByRole('button', { name: /Margin/ }).getByText(/\d/);
    await expect
      .poll(() =>
        figures.evaluateAll((elements) =>
          elements.map((element) => element.scrollWidth - element.clientWidth),
        ),
      )
      .toEqual([0, 0]);
  });
}

test('focuses the first invalid field on Save', async ({ calculator }) => {
  await calculator.open('exempt');
  await calculator.fill({ quantity: '10', freightUsd: '1.2.3' });

  await calculator.press('Save');

  await expect(calculator.getField('unitPrice')).toBeFocused();
});

test('taxes a three-product order as one shipment', async ({ page, calculator }) => {
  await calculator.open('exempt');

  await calculator.fillProducts(THREE_PRODUCTS);
  await calculator.fill({ freightUsd: '80' });
  await calculator.press('Switch to Simplified');

  await expect(page.getByLabel('Total taxes: US$ 106.08')).toBeVisible();
});

test('has no accessibility violation with every section open', async ({ page, calculator }) => {
  await calculator.open('simplified');
  await calculator.fillProducts(THREE_PRODUCTS);
  await calculator.press('More options');
  await calculator.press(/^CIF value/);

  await expectAccessible(page);
});

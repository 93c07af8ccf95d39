import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../test/createFakeServices';
import { renderApp } from '../../../../../test/renderApp';
import {
  EXEMPT_ORDER,
  fillFields,
  openCalculator,
  SIMPLIFIED_ORDER,
  typeWithoutBlur,
} from '../../../../../test/steps/calculator';
import { pressButton } from '../../../../../test/steps/controls';
import { lightColors } from '../../../../theme/colors';

async function showResults(order: Record<string, string>, services = createFakeServices()) {
  await renderApp(services);
  await openCalculator('Simplified');
  await fillFields(order);
}

it('shows costs and no margin without a selling price', async () => {
  await showResults(SIMPLIFIED_ORDER);

  expect(screen.getByLabelText('Total cost: S/ 2,397.78')).toBeOnTheScreen();
  expect(screen.queryByText(/margin|profit|loss/i)).not.toBeOnTheScreen();
});

it('labels a negative margin as a loss and shows it in red', async () => {
  await showResults({ ...EXEMPT_ORDER, 'Selling price per unit (optional)': '50' });

  expect(screen.getByText('Total loss · −US$ 32.14')).toBeOnTheScreen();
  expect(screen.getByText('−S/ 112.50')).toHaveStyle({ color: lightColors.negativeOnHero });
});

it('shows the units to sell to recover the outlay', async () => {
  await showResults(EXEMPT_ORDER);

  expect(screen.getByText('Sell 6 of 10 units')).toBeOnTheScreen();
});

it('shows what to pay at customs in soles', async () => {
  await showResults(SIMPLIFIED_ORDER);

  expect(screen.getByLabelText('To pay at customs: S/ 443.91')).toBeOnTheScreen();
});

it("shows a tax row's formula with the order's numbers", async () => {
  await showResults(SIMPLIFIED_ORDER);

  await pressButton(/^IGV 16 %/);

  expect(screen.getByText('(CIF 558.25 + ad valorem 22.33) × 16 %')).toBeOnTheScreen();
});

it("gives the current year's split between IGV and IPM", async () => {
  const services = createFakeServices();
  services.clock.setTime('2028-06-01T14:00:00Z');

  await showResults(SIMPLIFIED_ORDER, services);

  expect(screen.getByText(/In 2028 .* IGV at 14\.5 % and IPM at 3\.5 %/)).toBeOnTheScreen();
});

it("shows an IGV filer's tax credit", async () => {
  const services = createFakeServices();
  services.settingsStorage.value = JSON.stringify({ taxRegime: 'igvFiler' });

  await showResults(SIMPLIFIED_ORDER, services);

  expect(screen.getByText(/S\/ 365\.75 of IGV and IPM is a tax credit/)).toBeOnTheScreen();
});

it('marks a result over the simplified limit as a reference', async () => {
  await showResults({ Quantity: '1', 'Unit price': '2000.01' });

  expect(screen.getByText(/^For reference only/)).toBeOnTheScreen();
});

describe('while a field has the focus', () => {
  it('keeps the previous breakdown until typing pauses', async () => {
    await showResults(EXEMPT_ORDER);

    await typeWithoutBlur('Freight', '30');

    expect(screen.getByText('S/ 612.50')).toBeOnTheScreen();
  });

  it.each(['Exempt', 'Simplified'] as const)(
    'hides the tax-free total in %s on the keystroke that takes FOB over 200 USD',
    async (calculator) => {
      await renderApp();
      await openCalculator(calculator);
      await fillFields(EXEMPT_ORDER);

      await typeWithoutBlur('Quantity', '100');

      expect(screen.queryByText('S/ 612.50')).not.toBeOnTheScreen();
    },
  );

  it('hides the total on the keystroke that makes a field invalid', async () => {
    await showResults(EXEMPT_ORDER);

    await typeWithoutBlur('Freight', '20..');

    expect(screen.queryByText('S/ 612.50')).not.toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../steps/calculator';
import { chooseOption, pressButton } from '../steps/controls';

it('acceptance check 1: the exempt calculator shows the cost and the margin', async () => {
  await renderApp();
  await openCalculator('Exempt');

  await fillFields(EXEMPT_ORDER);

  expect(screen.getByText('US$ 150.00 of 200')).toBeOnTheScreen();
  expect(screen.getByText('US$ 175.00')).toBeOnTheScreen();
  expect(screen.getByText('S/ 612.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit cost: S/ 61.25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unit profit: S/ 58.75')).toBeOnTheScreen();
  expect(screen.getByLabelText('Margin: 48.96 %')).toBeOnTheScreen();
});

it('acceptance check 2: an order over 200 USD switches to Simplified with the same inputs', async () => {
  await renderApp();
  await openCalculator('Exempt');
  await fillFields({ Quantity: '20', 'Unit price': '15' });
  expect(screen.getByText('Your order is over US$ 200')).toBeOnTheScreen();

  await pressButton('Switch to Simplified');

  expect(screen.getByText('Customs taxes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('20');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('15.00');
});

it('acceptance check 3: the simplified calculator shows CIF and each tax', async () => {
  await renderApp();
  await openCalculator('Simplified');

  await fillFields({ Quantity: '1', 'Unit price': '500', Freight: '50', Insurance: '1.5' });
  await chooseOption('6 %');

  expect(screen.getByLabelText('CIF value: US$ 558.25')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ad valorem 6 %: US$ 33.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('IPM 2 %: US$ 11.84')).toBeOnTheScreen();
  expect(screen.getByLabelText('IGV 16 %: US$ 94.68')).toBeOnTheScreen();
});

it('acceptance check 4: an order over 2,000 USD shows an error and is not saved', async () => {
  const { services } = await renderApp();
  await openCalculator('Simplified');
  await fillFields({ Quantity: '1', 'Unit price': '2,100' });

  await pressButton('Save');

  expect(screen.getByText('Exceeds simplified limit')).toBeOnTheScreen();
  expect(screen.getByText('Not saved: the FOB value is over US$ 2,000.')).toBeOnTheScreen();
  expect(await services.database.countRows('quotes')).toBe(0);
});

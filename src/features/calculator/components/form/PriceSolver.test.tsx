import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../../../../../test/steps/calculator';
import { chooseOption, pressButton } from '../../../../../test/steps/controls';

const SALE_PRICE_LABEL = 'Selling price per unit (optional)';

beforeEach(async () => {
  await renderApp();
  await openCalculator('Exempt');
  await fillFields(EXEMPT_ORDER);
  await pressButton('What should I charge?');
});

it('applies the selling price for a target margin with one tap', async () => {
  await chooseOption('40 %');

  await pressButton('Use this price');

  expect(screen.getByLabelText(SALE_PRICE_LABEL)).toHaveDisplayValue('102.09');
});

it('restores the typed selling price on Undo', async () => {
  await pressButton('Use this price');

  await pressButton('Undo');

  expect(screen.getByLabelText(SALE_PRICE_LABEL)).toHaveDisplayValue('120.00');
});

it('explains a supplier price that stops at the exempt limit', async () => {
  await chooseOption('30 %');

  expect(screen.getByLabelText(/pay the supplier.*US\$ 20\.00/)).toBeOnTheScreen();
  expect(screen.getByText(/where taxes take you below that margin/)).toBeOnTheScreen();
});

it('says that no price reaches a margin of 100 %', async () => {
  await fillFields({ 'Target margin': '100' });

  expect(screen.getByText(/No price reaches that margin/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/renderApp';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../../../../../test/steps/calculator';
import { pressButton } from '../../../../../test/steps/controls';

beforeEach(async () => {
  await renderApp();
  await openCalculator('Exempt');
});

it('applies an estimate of the freight by volumetric weight', async () => {
  await pressButton('Estimate freight');
  await fillFields({
    'Price per kilo': '8',
    'Actual weight': '3',
    Length: '40',
    Width: '30',
    Height: '20',
  });

  await pressButton('Use this freight');

  expect(screen.getByLabelText('Freight')).toHaveDisplayValue('38.40');
});

it('offers no freight estimate while a dimension is missing', async () => {
  await pressButton('Estimate freight');

  await fillFields({ 'Price per kilo': '8', 'Actual weight': '3', Length: '40' });

  expect(screen.getByRole('button', { name: 'Use this freight' })).toBeDisabled();
});

describe('an order with a unit weight', () => {
  beforeEach(async () => {
    await pressButton('More options');
    await fillFields({ ...EXEMPT_ORDER, 'Weight per unit': '0.25' });
    await pressButton('Estimate freight');
  });

  async function reopenWithQuantity(quantity: string) {
    await pressButton('Close');
    await fillFields({ Quantity: quantity });
    await pressButton('Estimate freight');
  }

  it('updates the prefilled weight when the quantity changes', async () => {
    await reopenWithQuantity('12');

    expect(screen.getByLabelText('Actual weight')).toHaveDisplayValue('3');
  });

  it('keeps a typed weight when the quantity changes', async () => {
    await fillFields({ 'Actual weight': '4' });

    await reopenWithQuantity('12');

    expect(screen.getByLabelText('Actual weight')).toHaveDisplayValue('4');
  });
});

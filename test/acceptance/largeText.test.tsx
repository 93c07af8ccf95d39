import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { EXEMPT_ORDER, fillFields, openCalculator } from '../steps/calculator';
import { pressButton } from '../steps/controls';

beforeEach(async () => {
  await renderApp();
  await openCalculator('Exempt');
});

it('limits the font scale of a toast', async () => {
  await fillFields(EXEMPT_ORDER);

  await pressButton('Save');

  expect(await screen.findByText('Quote saved')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('limits the font scale of a sheet’s title', async () => {
  await pressButton('Estimate freight');

  const title = screen.getByRole('heading', { name: 'Estimate freight' });
  expect(title).toHaveProp('maxFontSizeMultiplier', 1.4);
});

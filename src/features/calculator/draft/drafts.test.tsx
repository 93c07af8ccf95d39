import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { fillFields, openCalculator } from '../../../../test/steps/calculator';
import { pressButton } from '../../../../test/steps/controls';
import { DRAFT_WRITE_DELAY_MS } from './draftsSlice';

async function typeDraft() {
  const app = await renderApp();
  await openCalculator('Exempt');
  await fillFields({ 'Product name': 'Lámpara LED', Freight: '1.2.3' });
  return app;
}

function advanceToDraftWrite() {
  return act(() => jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS));
}

it('restores typed text, valid or not, in the other calculator after a restart', async () => {
  const { restartApp } = await typeDraft();
  await advanceToDraftWrite();

  await restartApp();
  await openCalculator('Simplified');

  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Lámpara LED');
  expect(screen.getByLabelText('Freight')).toHaveDisplayValue('1.2.3');
  expect(screen.getByText('This is the calculation you left unsaved.')).toBeOnTheScreen();
});

it('writes the draft at once when the app leaves the foreground', async () => {
  const { services } = await typeDraft();

  await act(async () => services.appLifecycle.setForeground(false));

  expect(await services.database.countRows('drafts')).toBe(1);
});

it('reports a failed write', async () => {
  const { services } = await typeDraft();
  services.database.failingStatement = /into "drafts"/;

  await advanceToDraftWrite();

  expect(screen.getByText(/couldn’t store your draft/)).toBeOnTheScreen();
});

it('retries a failed write when the app leaves the foreground', async () => {
  const { services } = await typeDraft();
  services.database.failingStatement = /into "drafts"/;
  await advanceToDraftWrite();
  services.database.failingStatement = null;

  await act(async () => services.appLifecycle.setForeground(false));

  expect(await services.database.countRows('drafts')).toBe(1);
});

it('clears the fields and the stored draft on Start over', async () => {
  const { services } = await typeDraft();
  await advanceToDraftWrite();

  await pressButton('Start over');
  await advanceToDraftWrite();

  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('');
  expect(await services.database.countRows('drafts')).toBe(0);
});

it('restores the draft when Start over is undone', async () => {
  await typeDraft();
  await pressButton('Start over');

  await pressButton('Undo');

  expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Lámpara LED');
});

it('starts with the default currency and insurance of the settings', async () => {
  const services = createFakeServices();
  services.settingsStorage.value = JSON.stringify({
    defaultCurrency: 'PEN',
    defaultInsurancePct: '0.75',
  });
  await renderApp(services);

  await openCalculator('Simplified');

  expect(screen.getByRole('radio', { name: 'Prices in soles' })).toBeChecked();
  expect(screen.getByLabelText('Insurance')).toHaveDisplayValue('0.75');
});

it('refuses to save without an exchange rate', async () => {
  const services = createFakeServices();
  services.networkStatus.setOnline(false);
  await renderApp(services);
  await openCalculator('Exempt');
  await fillFields({ Quantity: '1', 'Unit price': '10' });

  await pressButton('Save');

  expect(screen.getByText('Not saved: the exchange rate is missing.')).toBeOnTheScreen();
});

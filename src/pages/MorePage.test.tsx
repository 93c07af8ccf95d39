import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices';
import { renderApp } from '../../test/renderApp';
import { chooseOption, openTab, pressButton, typeInField } from '../../test/steps/controls';

it.each([
  { locale: 'es-PE', expectedTab: 'Calcular' },
  { locale: 'qu-PE', expectedTab: 'Calcular' },
  { locale: 'en_GB', expectedTab: 'Calculate' },
])('shows the tab $expectedTab on a device set to $locale', async ({ locale, expectedTab }) => {
  const services = createFakeServices();
  services.device.locale = locale;

  await renderApp(services);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeOnTheScreen();
});

it('changes the language at once', async () => {
  await renderApp();
  await openTab('More');
  await pressButton('Language, English');

  await chooseOption('Español');

  expect(await screen.findByRole('heading', { name: 'Más' })).toBeOnTheScreen();
});

it('keeps the default insurance after a restart', async () => {
  const { restartApp } = await renderApp();
  await openTab('More');
  await pressButton('Insurance, 1.5 %');
  await typeInField('Insurance percentage', '0,75');
  await pressButton('Save');

  await restartApp();
  await openTab('More');

  expect(await screen.findByRole('button', { name: 'Insurance, 0.75 %' })).toBeOnTheScreen();
});

it('reverts a setting whose write fails, and says so', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.settingsStorage, 'write').mockRejectedValue(new Error('disk full'));
  await openTab('More');

  await chooseOption('Dark');

  expect(await screen.findByText(/couldn’t be completed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it("reads the notification permission again on returning from the system's settings", async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  await renderApp(services);
  await openTab('More');
  await pressButton('Notifications, Blocked');
  await act(async () => services.appLifecycle.setForeground(false));

  services.notifications.permission = 'granted';
  await act(async () => services.appLifecycle.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
});

it('shows the disclaimer in About', async () => {
  await renderApp();
  await openTab('More');

  await pressButton('About Arribo');

  expect(await screen.findByRole('heading', { name: 'Results are estimates' })).toBeOnTheScreen();
});

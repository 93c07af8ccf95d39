import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/createFakeServices';
import { createRateRecord } from '../../../../test/fakes/FakeRateSource';
import { renderApp } from '../../../../test/renderApp';
import { openTab, pressButton, typeInField } from '../../../../test/steps/controls';
import { createFirstAlert } from '../../../../test/steps/rateAlerts';

it('asks for permission only when the first alert is switched on', async () => {
  const { services } = await renderApp();
  await openTab('Rate');
  expect(services.notifications.permission).toBe('undetermined');

  await createFirstAlert('3.40');

  expect(services.notifications.permission).toBe('granted');
});

it('keeps the alert and links to settings when permission is denied', async () => {
  const services = createFakeServices();
  services.notifications.promptResponse = 'denied';
  await renderApp(services);
  await createFirstAlert('3.40');

  await pressButton('Open settings');

  expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'USD at or below S/ 3.400' })).toBeChecked();
  expect(services.notifications.openSettingsCount).toBe(1);
});

it('shows the current rate under the threshold', async () => {
  await renderApp();

  await openTab('Rate');

  expect(await screen.findByText('It’s S/ 3.500 right now.')).toBeOnTheScreen();
});

it('rejects a threshold outside 1 to 10', async () => {
  await renderApp();
  await openTab('Rate');
  await typeInField('Alert rate', '345');

  await pressButton('Create alert');

  expect(await screen.findByText('Enter a rate from 1 to 10, such as 3.500.')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('shows no error after the empty threshold loses focus', async () => {
  await renderApp();
  await openTab('Rate');

  await fireEvent(await screen.findByLabelText('Alert rate'), 'blur');

  expect(screen.queryByText(/^Enter a rate/)).toBeNull();
});

it('rejects a second alert with the same condition', async () => {
  await renderApp();
  await createFirstAlert('3.40');
  await pressButton('New alert');
  await typeInField('Alert rate', '3,4');

  await pressButton('Create alert');

  expect(await screen.findByText('You already have this alert.')).toBeOnTheScreen();
});

it('keeps the typed threshold when the write fails', async () => {
  const { services } = await renderApp();
  services.database.failingStatement = /insert into "rateAlerts"/;
  await openTab('Rate');
  await typeInField('Alert rate', '3.4');

  await pressButton('Create alert');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be completed/);
  expect(screen.getByLabelText('Alert rate')).toHaveDisplayValue('3.4');
});

it('switches an alert off', async () => {
  await renderApp();
  await createFirstAlert('3.40');

  await fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('changes the threshold of an alert', async () => {
  await renderApp();
  await createFirstAlert('3.40');
  await pressButton(/^Edit alert/);
  await typeInField('Alert rate', '3.45');

  await pressButton('Save');

  expect(await screen.findByRole('switch', { name: 'USD at or below S/ 3.450' })).toBeOnTheScreen();
});

it('restores a deleted alert with Undo', async () => {
  await renderApp();
  await createFirstAlert('3.40');
  await pressButton(/^Edit alert/);
  await pressButton('Delete alert');
  await screen.findByRole('button', { name: 'Create alert' });

  await pressButton('Undo');

  expect(await screen.findByRole('switch', { name: 'USD at or below S/ 3.400' })).toBeOnTheScreen();
});

it('notifies when a pushed rate crosses the threshold', async () => {
  const { services } = await renderApp();
  await createFirstAlert('3.40');

  await act(async () =>
    services.realtimeClient.pushUpdate({ type: 'rate', rate: createRateRecord(3.39) }),
  );

  await waitFor(() => expect(services.notifications.shown).toHaveLength(1));
});

it('does not repeat a notification after a restart', async () => {
  const { services, restartApp } = await renderApp();
  await createFirstAlert('3.60');
  await act(() => services.backgroundScheduler.runTask());

  await restartApp();
  await act(() => services.backgroundScheduler.runTask());

  expect(services.notifications.shown).toHaveLength(1);
});

it('opens the Rate tab when its notification is pressed', async () => {
  const { services } = await renderApp();

  await act(async () => services.notifications.pressNotification({ target: { screen: 'rate' } }));

  expect(await screen.findByRole('heading', { name: 'Rate' })).toBeOnTheScreen();
});

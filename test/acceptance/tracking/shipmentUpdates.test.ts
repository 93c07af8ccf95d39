import { act, screen } from '@testing-library/react-native';

import { createTrackedShipment, KNOWN_TRACKING_NUMBER } from '../../fakes/FakeTracker';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../steps/controls';
import { createServicesWithShipment, renderShipment, renderTrackTab } from '../../steps/tracking';

async function pushChange(services, changes) {
  services.tracker.setShipment(changes);
  const shipment = createTrackedShipment(changes);
  await act(async () => services.realtimeClient.pushUpdate({ type: 'shipment', shipment }));
}

async function runBackgroundTask(services) {
  services.notifications.permission = 'granted';
  await act(() => services.backgroundScheduler.runTask());
}

it('subscribes to the saved shipments', async () => {
  const { services } = await renderShipment();

  expect(services.realtimeClient.watchedTrackingNumbers).toEqual([KNOWN_TRACKING_NUMBER]);
});

it('marks a pushed change in the list', async () => {
  const { services } = await renderTrackTab(await createServicesWithShipment());

  await pushChange(services, { customsStage: 'in-customs' });

  expect(
    await screen.findByRole('button', { name: /In customs.*Has an update/ }),
  ).toBeOnTheScreen();
});

it('does not notify a change that the user saw on the shipment’s page', async () => {
  const { services } = await renderShipment();
  await pushChange(services, { customsStage: 'in-customs' });
  await screen.findByText('In customs');

  await runBackgroundTask(services);

  expect(services.notifications.shown).toEqual([]);
});

it('notifies a change while the shipment’s page is open in the background', async () => {
  const { services } = await renderShipment();
  await act(async () => services.appLifecycle.setForeground(false));
  services.tracker.setShipment({ status: 'delivered' });

  await runBackgroundTask(services);

  expect(services.notifications.shown).toMatchObject([{ title: 'Earphones: Delivered' }]);
});

it('opens the shipment of a pressed notification', async () => {
  const { services } = await renderApp(await createServicesWithShipment());
  services.tracker.setShipment({ customsStage: 'payment-due' });
  await runBackgroundTask(services);

  await act(async () => services.notifications.pressNotification(services.notifications.shown[0]));

  expect(await screen.findByText(/held until its taxes/)).toBeOnTheScreen();
});

it('says that the shipment of a pressed notification was deleted', async () => {
  const { services } = await renderApp();
  const target = { screen: 'shipment', shipmentId: 'deleted' } as const;

  await act(async () => services.notifications.pressNotification({ target }));

  expect(await screen.findByText('This shipment is no longer saved')).toBeOnTheScreen();
});

it('asks for the notification permission from the shipment’s page', async () => {
  const { services } = await renderShipment();

  await pressButton(/^Notify me of changes/);

  expect(services.notifications.permission).toBe('granted');
});

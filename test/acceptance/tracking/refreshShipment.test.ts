import { act, screen } from '@testing-library/react-native';

import { saveShipment } from '../../builders/shipment';
import { createTestDatabase } from '../../createTestDatabase';
import { createApiError } from '../../fakes/createApiError';
import { createTrackedShipment } from '../../fakes/FakeTracker';
import {
  createServicesWithShipment,
  openShipment,
  openTrackTab,
  pullToRefresh,
  renderShipment,
  renderTrackTab,
} from '../../steps/tracking';

const MINUTE_MS = 60_000;

it('reaches DHL with a pull after 2 minutes', async () => {
  const { services } = await renderShipment();
  services.clock.advanceTime(2 * MINUTE_MS);
  services.tracker.setShipment({ customsStage: 'in-customs' });

  await pullToRefresh();

  expect(await screen.findByText('In customs')).toBeOnTheScreen();
  expect(services.tracker.lookups.at(-1).mode).toBe('refresh');
});

it('says when the next refresh is possible, also after a restart', async () => {
  const { services, restartApp } = await renderShipment();
  services.clock.advanceTime(30_000);
  await restartApp();
  await openTrackTab();
  await openShipment();

  await pullToRefresh();

  expect(await screen.findByText(/^You can refresh again in 1 min (29|30) s/)).toBeOnTheScreen();
});

it.each([
  ['shipment_not_found', 'No DHL shipment with this number'],
  ['tracking_quota_exceeded', /limit of DHL lookups/],
  ['tracking_unavailable', /DHL isn’t responding/],
  ['tracking_not_configured', /isn’t enabled on this server/],
] as const)('keeps the timeline and gives its age after %s', async (code, expectedMessage) => {
  const { services } = await renderShipment();
  services.clock.advanceTime(5 * MINUTE_MS);
  services.tracker.error = createApiError(code);

  await pullToRefresh();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Showing data from 5 min ago')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});

it('keeps the timeline and gives its age while offline', async () => {
  const { services } = await renderShipment();
  services.clock.advanceTime(120 * MINUTE_MS);

  await act(async () => services.networkStatus.setOnline(false));

  expect(await screen.findByText('Offline · data from 2 h ago')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});

it('explains a shipment that the server returned from an expired cache', async () => {
  await renderShipment({ staleReason: 'tracking_unavailable' });

  expect(screen.getByText(/DHL isn’t responding/)).toBeOnTheScreen();
});

it('looks a shipment up when it is opened after 30 minutes', async () => {
  const { services } = await renderTrackTab(await createServicesWithShipment());
  await screen.findByText('In transit');
  services.clock.advanceTime(30 * MINUTE_MS);
  services.tracker.setShipment({ customsStage: 'released' });

  await openShipment();

  expect(await screen.findByText('Released')).toBeOnTheScreen();
  expect(services.tracker.lookups.at(-1).mode).toBe('standard');
});

it('refreshes the list with a pull', async () => {
  const { services } = await renderTrackTab(await createServicesWithShipment());
  await screen.findByText('In transit');
  services.clock.advanceTime(2 * MINUTE_MS);
  services.tracker.setShipment({ status: 'failure' });

  await pullToRefresh();

  expect(await screen.findByText('Not delivered')).toBeOnTheScreen();
});

it('marks the shipment that a pull of the list could not update', async () => {
  const { services } = await renderTrackTab(await createServicesWithShipment());
  await screen.findByText('In transit');
  services.clock.advanceTime(5 * MINUTE_MS);
  services.tracker.error = createApiError('tracking_unavailable');

  await pullToRefresh();

  expect(await screen.findByText('Couldn’t update · data from 5 min ago')).toBeOnTheScreen();
});

it('says how many shipments a slow pull of the list left out', async () => {
  const { services } = await renderTrackTab(await createServicesWithShipment());
  await screen.findByText('In transit');
  await saveShipment(await createTestDatabase(services.database), { trackingNumber: '5550001112' });
  services.clock.advanceTime(2 * MINUTE_MS);
  jest.spyOn(services.tracker, 'lookup').mockImplementation(async () => {
    services.clock.advanceTime(15_000);
    return createTrackedShipment();
  });

  await pullToRefresh();

  expect(await screen.findByText(/^1 shipment is left to update/)).toBeOnTheScreen();
});

it('offers no refresh of a delivered shipment', async () => {
  await renderShipment({ status: 'delivered' });

  expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
});

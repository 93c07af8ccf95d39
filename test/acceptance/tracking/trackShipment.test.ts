import { screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { KNOWN_TRACKING_NUMBER } from '../../fakes/FakeTracker';
import { pressButton } from '../../steps/controls';
import { advanceTimers } from '../../steps/timers';
import {
  createServicesWithShipment,
  openTrackTab,
  renderTrackTab,
  submitTrackingNumber,
} from '../../steps/tracking';

it('acceptance check 8: a known number shows its origin, destination and 3 events', async () => {
  await renderTrackTab();

  await submitTrackingNumber(KNOWN_TRACKING_NUMBER);

  expect(await screen.findByLabelText('Origin: Shenzhen, China')).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination: Lima, Peru')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});

it('acceptance check 9: an unknown number shows the not-found message and saves nothing', async () => {
  const { services } = await renderTrackTab();

  await submitTrackingNumber('9999999999');

  expect(await screen.findByText('No DHL shipment with this number')).toBeOnTheScreen();
  expect(await services.database.countRows('shipments')).toBe(0);
});

it('lists a tracked shipment with its status', async () => {
  await renderTrackTab();
  await submitTrackingNumber('12 3456-7891');
  await screen.findAllByRole('listitem');

  await openTrackTab();

  expect(
    await screen.findByRole('button', { name: /^1234567891, Shenzhen → Lima, In transit/ }),
  ).toBeOnTheScreen();
});

it('rejects a short number without a lookup', async () => {
  const { services } = await renderTrackTab();

  await submitTrackingNumber('12345');

  expect(await screen.findByRole('alert')).toHaveTextContent(/10 to 39/);
  expect(services.tracker.lookups).toEqual([]);
});

it('pastes the number out of a message', async () => {
  const { services } = await renderTrackTab();
  services.clipboard.text = 'Your DHL number is 12 3456 7891\n';

  await pressButton('Paste');

  expect(await screen.findByDisplayValue(KNOWN_TRACKING_NUMBER)).toBeOnTheScreen();
});

it('opens a saved number while offline', async () => {
  const services = await createServicesWithShipment();
  services.networkStatus.setOnline(false);
  await renderTrackTab(services);

  await submitTrackingNumber(KNOWN_TRACKING_NUMBER);

  expect(await screen.findAllByRole('listitem')).toHaveLength(3);
});

it('opens the shipment after retryAfterSeconds', async () => {
  const { services } = await renderTrackTab();
  jest
    .spyOn(services.tracker, 'lookup')
    .mockRejectedValueOnce(createApiError('tracking_busy', { retryAfterSeconds: 4 }));
  await submitTrackingNumber(KNOWN_TRACKING_NUMBER);

  await advanceTimers(4000);

  expect(await screen.findAllByRole('listitem')).toHaveLength(3);
});

it.each([
  ['tracking_quota_exceeded', /limit of DHL lookups/],
  ['rate_limited', /limit of DHL lookups/],
  ['tracking_unavailable', /DHL isn’t responding/],
  ['tracking_not_configured', /isn’t enabled on this server/],
  ['network', /Check your internet/],
] as const)('explains %s and keeps the typed number', async (code, expectedMessage) => {
  const { services } = await renderTrackTab();
  services.tracker.error = createApiError(code);

  await submitTrackingNumber(KNOWN_TRACKING_NUMBER);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByDisplayValue(KNOWN_TRACKING_NUMBER)).toBeOnTheScreen();
});

it('reports a failed save and stores no part of the shipment', async () => {
  const { services } = await renderTrackTab();
  services.database.failingStatement = /insert into "shipmentEvents"/;

  await submitTrackingNumber(KNOWN_TRACKING_NUMBER);

  expect(await screen.findByRole('alert')).toHaveTextContent(/free space/);
  expect(await services.database.countRows('shipments')).toBe(0);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { KNOWN_TRACKING_NUMBER } from '../../fakes/FakeTracker';
import { deleteRow, pressButton } from '../../steps/controls';
import {
  createServicesWithShipment,
  openTrackTab,
  renderShipment,
  renderTrackTab,
} from '../../steps/tracking';

it('shows the service, weight and pieces', async () => {
  await renderShipment();

  expect(screen.getByLabelText('Service: Express Worldwide')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight: 2.5 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pieces: 1')).toBeOnTheScreen();
});

it('leaves out the details that DHL does not report', async () => {
  await renderShipment({ origin: undefined, weightKg: undefined, pieces: undefined });

  expect(screen.queryByText(/^(Origin|Weight|Pieces|Estimated delivery)$/)).toBeNull();
});

it('leads with the estimated delivery', async () => {
  jest.setSystemTime(new Date('2027-01-09T12:00'));

  await renderShipment({ estimatedDelivery: '2027-01-12' });

  expect(screen.getByText('Tuesday 12 Jan')).toBeOnTheScreen();
});

it.each([
  [
    'an instant in the device’s time zone',
    new Date(2025, 0, 7, 22, 40).toISOString(),
    '7 Jan 2025, 22:40',
  ],
  ['a local time as written', '2025-01-07T22:40:00', '7 Jan 2025, 22:40 (local time)'],
  ['a date with no time', '2025-01-07', '7 Jan 2025'],
])('shows %s', async (_name, timestamp, expectedText) => {
  await renderShipment({ events: [{ timestamp, description: 'Sorted', statusCode: 'transit' }] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['in-customs', /Customs is reviewing/],
  ['payment-due', /held until its taxes/],
  ['released', /has cleared customs/],
])('explains the customs stage %s', async (customsStage, expectedText) => {
  await renderShipment({ customsStage });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows DHL’s remark on a hold that has no customs stage', async () => {
  await renderShipment({ remark: 'An inspection is pending.' });

  expect(screen.getByText('An inspection is pending.')).toBeOnTheScreen();
});

it('copies the tracking number', async () => {
  const { services } = await renderShipment();

  await pressButton('Copy tracking number');

  expect(services.clipboard.text).toBe(KNOWN_TRACKING_NUMBER);
});

it('opens the shipment on DHL’s site', async () => {
  const { services } = await renderShipment();

  await pressButton('Open on DHL’s site');

  expect(services.device.openedUrls).toEqual([
    'https://www.dhl.com/pe-en/home/tracking.html?tracking-id=1234567891&submit=1',
  ]);
});

it('shows a new label in the list', async () => {
  await renderShipment();

  await pressButton('Rename');
  await fireEvent.changeText(screen.getByLabelText('Shipment name'), ' LED lamps ');
  await pressButton('Save');
  await openTrackTab();

  expect(await screen.findByRole('button', { name: /^LED lamps,/ })).toBeOnTheScreen();
});

it('returns to the empty list after deleting the only shipment', async () => {
  await renderShipment();

  await pressButton('Delete shipment');

  expect(await screen.findByText('No shipments yet')).toBeOnTheScreen();
});

it('restores a shipment deleted from the list with Undo', async () => {
  await renderTrackTab(await createServicesWithShipment());
  await deleteRow(/^Earphones/);
  await screen.findByText('No shipments yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Earphones/ })).toBeOnTheScreen();
});

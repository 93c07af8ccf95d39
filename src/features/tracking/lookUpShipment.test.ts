import { createApiError } from '../../../test/fakes/createApiError';
import { FakeDevice } from '../../../test/fakes/FakeDevice';
import { FakeTracker, KNOWN_TRACKING_NUMBER } from '../../../test/fakes/FakeTracker';
import { lookUpShipment } from './lookUpShipment';

function startFailingLookup(error, device = new FakeDevice()) {
  const tracker = new FakeTracker();
  tracker.error = error;
  const lookup = lookUpShipment({ tracker, device }, KNOWN_TRACKING_NUMBER, {
    language: 'es',
    mode: 'standard',
  });
  return { tracker, result: lookup.catch((rejection) => rejection) };
}

it('retries tracking_busy after retryAfterSeconds', async () => {
  const { tracker, result } = startFailingLookup(
    createApiError('tracking_busy', { retryAfterSeconds: 4 }),
  );

  await jest.advanceTimersByTimeAsync(3999);
  tracker.error = null;
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toMatchObject({ trackingNumber: KNOWN_TRACKING_NUMBER });
  expect(tracker.lookups).toHaveLength(2);
});

it('rejects tracking_busy without starting a timer while timers are paused', async () => {
  const device = new FakeDevice();
  device.areTimersPaused = true;
  const error = createApiError('tracking_busy', { retryAfterSeconds: 4 });

  const { result } = startFailingLookup(error, device);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
  expect(await result).toBe(error);
});

it.each([
  ['tracking_busy', 5, 4],
  ['tracking_busy', 60, 1],
  ['tracking_quota_exceeded', 5, 1],
] as const)(
  'rejects %s with a wait of %i s after %i lookups',
  async (code, retryAfterSeconds, expectedCount) => {
    const error = createApiError(code, { retryAfterSeconds });
    const { tracker, result } = startFailingLookup(error);

    await jest.runAllTimersAsync();

    expect(await result).toBe(error);
    expect(tracker.lookups).toHaveLength(expectedCount);
  },
);

import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/createFakeServices';
import { createApiError } from '../../../test/fakes/createApiError';
import { createRateRecord } from '../../../test/fakes/FakeRateSource';
import { renderApp } from '../../../test/renderApp';
import { pressButton, typeInField } from '../../../test/steps/controls';
import { advanceTimers } from '../../../test/steps/timers';

function advanceMinutes(minuteCount) {
  return advanceTimers(minuteCount * 60_000);
}

/** Renders the app at 3.500, after which the server's rate becomes 3.600. */
async function renderWithOutdatedRate() {
  const { services } = await renderApp();
  await screen.findByText('S/ 3.500');
  services.rateSource.setRate(3.6);
  return services;
}

async function renderWithManualRate(text) {
  const services = createFakeServices();
  services.networkStatus.setOnline(false);
  const app = await renderApp(services);
  await pressButton('Enter the rate');
  await typeInField('Exchange rate', text);
  await pressButton('Use this rate');
  return app;
}

it('shows the first screen while the rate request is pending', async () => {
  const services = createFakeServices();
  jest.spyOn(services.rateSource, 'fetch').mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(screen.getByRole('progressbar', { name: 'Checking with SUNAT…' })).toBeOnTheScreen();
});

it('does not refresh before 30 minutes', async () => {
  const services = await renderWithOutdatedRate();

  await advanceMinutes(29);

  expect(services.rateSource.fetchCount).toBe(1);
});

it('refreshes after 30 minutes in the foreground', async () => {
  await renderWithOutdatedRate();

  await advanceMinutes(30);

  expect(await screen.findByText('S/ 3.600')).toBeOnTheScreen();
});

it('does not refresh in the background', async () => {
  const services = await renderWithOutdatedRate();
  await act(async () => services.appLifecycle.setForeground(false));

  await advanceMinutes(90);

  expect(services.rateSource.fetchCount).toBe(1);
});

it.each([
  { minuteCount: 5, expectedFetchCount: 1 },
  { minuteCount: 45, expectedFetchCount: 2 },
])(
  'has fetched $expectedFetchCount times on returning after $minuteCount minutes',
  async ({ minuteCount, expectedFetchCount }) => {
    const services = await renderWithOutdatedRate();
    await act(async () => services.appLifecycle.setForeground(false));
    await advanceMinutes(minuteCount);

    await act(async () => services.appLifecycle.setForeground(true));

    expect(services.rateSource.fetchCount).toBe(expectedFetchCount);
  },
);

it('refreshes on reconnecting', async () => {
  const services = await renderWithOutdatedRate();
  await act(async () => services.networkStatus.setOnline(false));

  await act(async () => services.networkStatus.setOnline(true));

  expect(await screen.findByText('S/ 3.600')).toBeOnTheScreen();
});

it('shows a pushed rate', async () => {
  const services = await renderWithOutdatedRate();

  await act(async () =>
    services.realtimeClient.pushUpdate({ type: 'rate', rate: createRateRecord(3.7) }),
  );

  expect(await screen.findByText('S/ 3.700')).toBeOnTheScreen();
});

it('keeps the last rate and shows its age when the server fails', async () => {
  const services = await renderWithOutdatedRate();
  services.rateSource.error = createApiError('internal');

  await advanceMinutes(40);

  expect(screen.getByText('S/ 3.500')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t update · rate from \d\d min ago$/)).toBeOnTheScreen();
});

it('shows the age of a rate that the server has not updated for 2 hours', async () => {
  const services = createFakeServices();
  const record = createRateRecord(3.5, new Date(Date.now() - 120 * 60_000));
  jest.spyOn(services.rateSource, 'fetch').mockResolvedValue(record);
  jest.spyOn(services.rateSource, 'fetchHistory').mockResolvedValue([record]);

  await renderApp(services);

  expect(await screen.findByText('Couldn’t update · rate from 2 h ago')).toBeOnTheScreen();
});

it('reports no failure while it refreshes after hours in the background', async () => {
  const services = await renderWithOutdatedRate();
  await act(async () => services.appLifecycle.setForeground(false));
  services.clock.advanceTime(180 * 60_000);
  jest.spyOn(services.rateSource, 'fetch').mockReturnValue(new Promise(() => {}));

  await act(async () => services.appLifecycle.setForeground(true));

  expect(screen.queryByText(/^Couldn’t update/)).toBeNull();
});

it('labels a typed rate as manual, after a restart too', async () => {
  const { restartApp } = await renderWithManualRate('3,456');

  await restartApp();

  expect(screen.getByRole('button', { name: /^Manual exchange rate S\/ 3.456/ })).toBeOnTheScreen();
});

it("replaces the manual rate with SUNAT's when it arrives", async () => {
  const { services } = await renderWithManualRate('3.456');

  await act(async () => services.networkStatus.setOnline(true));

  expect(await screen.findByRole('button', { name: /S\/ 3.500 SUNAT/ })).toBeOnTheScreen();
});

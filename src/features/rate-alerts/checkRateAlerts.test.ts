import { createFakeServices } from '../../../test/createFakeServices';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { saveManualSnapshot } from '../exchange-rate/rateRepository';
import { createManualSnapshot } from '../exchange-rate/rateSnapshot';
import { checkRateAlerts, notifyFiredAlerts } from './checkRateAlerts';
import { createAlert } from './rateAlertRepository';

async function createContextWithAlert(direction, threshold) {
  const services = createFakeServices();
  services.notifications.permission = 'granted';
  const db = await createTestDatabase(services.database);
  await createAlert(db, { direction, threshold }, new Date());
  return { services, db };
}

async function checkAtRates(context, rates) {
  for (const rate of rates) {
    context.services.rateSource.setRate(rate);
    await checkRateAlerts(context, 'en');
  }
}

it.each([
  { direction: 'below', rates: [3.601], expectedCount: 0 },
  { direction: 'below', rates: [3.6], expectedCount: 1 },
  { direction: 'below', rates: [3.58, 3.55, 3.6], expectedCount: 1 },
  { direction: 'below', rates: [3.58, 3.61, 3.59], expectedCount: 2 },
  { direction: 'above', rates: [3.599], expectedCount: 0 },
  { direction: 'above', rates: [3.6], expectedCount: 1 },
  { direction: 'above', rates: [3.62, 3.5, 3.7], expectedCount: 2 },
])(
  'an alert $direction 3.6 notifies $expectedCount times for $rates',
  async ({ direction, rates, expectedCount }) => {
    const context = await createContextWithAlert(direction, '3.6');

    await checkAtRates(context, rates);

    expect(context.services.notifications.shown).toHaveLength(expectedCount);
  },
);

it('notifies once for concurrent background and foreground checks', async () => {
  const context = await createContextWithAlert('below', '3.6');

  await Promise.all([
    checkRateAlerts(context, 'en'),
    checkRateAlerts(context, 'en'),
    notifyFiredAlerts(context, 'en'),
  ]);

  expect(context.services.notifications.shown).toHaveLength(1);
});

it('notifies each of several alerts', async () => {
  const context = await createContextWithAlert('below', '3.6');
  await createAlert(context.db, { direction: 'below', threshold: '3.55' }, new Date());

  await checkAtRates(context, [3.5]);

  expect(context.services.notifications.shown).toHaveLength(2);
});

it('ignores a manual rate', async () => {
  const context = await createContextWithAlert('below', '3.6');
  await saveManualSnapshot(context.db, createManualSnapshot('3.2', new Date()));

  await notifyFiredAlerts(context, 'en');

  expect(context.services.notifications.shown).toEqual([]);
});

it('ignores a disabled alert', async () => {
  const context = await createContextWithAlert('below', '3.6');
  await context.db.updateTable('rateAlerts').set({ enabled: 0 }).execute();

  await checkAtRates(context, [3.5]);

  expect(context.services.notifications.shown).toEqual([]);
});

it('is silent while permission is denied', async () => {
  const context = await createContextWithAlert('below', '3.6');
  context.services.notifications.permission = 'denied';

  await checkAtRates(context, [3.5]);

  expect(context.services.notifications.shown).toEqual([]);
});

it('re-arms while permission is denied', async () => {
  const context = await createContextWithAlert('below', '3.6');
  await checkAtRates(context, [3.58]);
  context.services.notifications.permission = 'denied';
  await checkAtRates(context, [3.62]);
  context.services.notifications.permission = 'granted';

  await checkAtRates(context, [3.58]);

  expect(context.services.notifications.shown).toHaveLength(2);
});

it('notifies at the next check when showing the notification fails', async () => {
  const context = await createContextWithAlert('below', '3.6');
  jest.spyOn(context.services.notifications, 'show').mockRejectedValueOnce(new Error('no channel'));

  await checkAtRates(context, [3.5, 3.5]);

  expect(context.services.notifications.shown).toHaveLength(1);
});

it('writes the notification in the given language', async () => {
  const context = await createContextWithAlert('below', '3.6');

  await checkRateAlerts(context, 'es');

  expect(context.services.notifications.shown[0].title).toBe('El dólar está a S/ 3.500');
});

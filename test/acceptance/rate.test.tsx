import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../createFakeServices';
import { renderApp } from '../renderApp';
import { openTab } from '../steps/controls';
import { createFirstAlert } from '../steps/rateAlerts';

it('acceptance check 6: shows the cached rate and its age on the Rate screen when offline', async () => {
  const { services, restartApp } = await renderApp();
  await screen.findByText('S/ 3.500');
  await act(async () => services.networkStatus.setOnline(false));
  services.clock.advanceTime(3 * 60 * 60_000);

  await restartApp();
  await openTab('Rate');

  expect(await screen.findByText('S/ 3.500')).toBeOnTheScreen();
  expect(screen.getByText('Offline · rate from 3 h ago')).toBeOnTheScreen();
});

it('acceptance check 10: notifies once when the rate crosses an alert', async () => {
  const services = createFakeServices();
  services.rateSource.setRate(3.62);
  await renderApp(services);
  await createFirstAlert('3.60');

  services.rateSource.setRate(3.58);
  await act(() => services.backgroundScheduler.runTask());
  expect(services.notifications.shown).toMatchObject([{ title: 'The dollar is at S/ 3.580' }]);

  await act(() => services.backgroundScheduler.runTask());
  expect(services.notifications.shown).toHaveLength(1);
});

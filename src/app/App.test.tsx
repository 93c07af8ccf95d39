import { act, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/createFakeServices';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/steps/controls';
import { App } from './App';

it('renders no themed content until the settings are read', async () => {
  const services = createFakeServices();
  jest.spyOn(services.settingsStorage, 'read').mockReturnValue(new Promise(() => {}));

  await render(<App services={services} />);

  expect(screen.queryByText(/./)).toBeNull();
});

it('starts on retry after the database failed to open', async () => {
  const services = createFakeServices();
  services.database.failsToOpen = true;
  await render(<App services={services} />);
  await screen.findByText('We couldn’t open your data');

  services.database.failsToOpen = false;
  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Calculate' })).toBeOnTheScreen();
});

it('closes the socket in the background', async () => {
  const { services } = await renderApp();
  expect(services.realtimeClient.isConnected).toBe(true);

  await act(async () => services.appLifecycle.setForeground(false));

  expect(services.realtimeClient.isConnected).toBe(false);
});

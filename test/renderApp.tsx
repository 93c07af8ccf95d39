import { render, screen } from '@testing-library/react-native';

import { App } from '../src/app/App';
import { createFakeServices, type FakeServices } from './createFakeServices';

async function startApp(services: FakeServices) {
  await render(<App services={services} />);
  await screen.findAllByRole('tab');
}

/** Renders the whole app and waits for its first screen. */
export async function renderApp(services = createFakeServices()) {
  await startApp(services);
  return {
    services,
    /** Starts the app again. Only what it wrote to the services survives. */
    restartApp: async () => {
      await screen.unmount();
      await startApp(services);
    },
  };
}

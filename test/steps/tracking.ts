import { act, screen } from '@testing-library/react-native';

import { saveShipment } from '../builders/shipment';
import { createFakeServices } from '../createFakeServices';
import { createTestDatabase } from '../createTestDatabase';
import { renderApp } from '../renderApp';
import { openTab, pressButton, typeInField } from './controls';

export async function openTrackTab() {
  await openTab('Track');
  await screen.findByLabelText('DHL tracking number');
}

export async function renderTrackTab(services = createFakeServices()) {
  const app = await renderApp(services);
  await openTrackTab();
  return app;
}

export async function submitTrackingNumber(text: string) {
  await typeInField('DHL tracking number', text);
  await pressButton('Track');
}

/** Returns the services of a device that has just tracked a shipment and named it Earphones. */
export async function createServicesWithShipment(overrides = {}) {
  const services = createFakeServices();
  services.tracker.setShipment(overrides);
  await saveShipment(await createTestDatabase(services.database), {
    label: 'Earphones',
    ...overrides,
  });
  return services;
}

export async function openShipment() {
  await pressButton(/^Earphones/);
  await screen.findByRole('button', { name: /^Link a quote|^Unlink/ });
}

export async function renderShipment(overrides = {}) {
  const app = await renderTrackTab(await createServicesWithShipment(overrides));
  await openShipment();
  return app;
}

/** Pulls down the scroll view that holds DHL's attribution, which both pages have. */
export async function pullToRefresh() {
  let element = await screen.findByText('Delivered by Deutsche Post DHL Group');
  while (!element.props.refreshControl) element = element.parent;
  await act(async () => element.props.refreshControl.props.onRefresh());
}

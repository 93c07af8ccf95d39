import { screen } from '@testing-library/react-native';

import { saveQuotes } from '../../../src/features/quotes/quoteRepository';
import { buildQuote } from '../../builders/quote';
import { buildExemptInput, buildSimplifiedInput } from '../../builders/quoteInput';
import { createTestDatabase } from '../../createTestDatabase';
import { EXEMPT_ORDER, fillFields } from '../../steps/calculator';
import { pressButton, typeInField } from '../../steps/controls';
import { goBack } from '../../steps/navigation';
import {
  createServicesWithShipment,
  openShipment,
  renderTrackTab,
  submitTrackingNumber,
} from '../../steps/tracking';

async function renderLinkedShipment(input) {
  const services = await createServicesWithShipment({ customsStage: 'payment-due' });
  await saveQuotes(await createTestDatabase(services.database), [buildQuote({ input })]);
  await renderTrackTab(services);
  await openShipment();
  await pressButton(/^Link a quote/);
  await pressButton(new RegExp(`^${input.items[0].productName}`));
  await screen.findByText('Linked quote');
  return services;
}

it('shows the linked quote’s taxes beside a payment due, at today’s rate', async () => {
  await renderLinkedShipment(buildSimplifiedInput({ rateUsed: '3.8' }));

  expect(
    await screen.findByLabelText('Taxes estimated in your quote: US$ 140.02'),
  ).toBeOnTheScreen();
  expect(screen.getByText('S/ 490.07 at today’s rate')).toBeOnTheScreen();
});

it('says that an exempt quote expected no taxes', async () => {
  await renderLinkedShipment(buildExemptInput());

  expect(await screen.findByText(/Your quote expected no taxes/)).toBeOnTheScreen();
});

it('links a quote that was calculated from the empty picker', async () => {
  await renderTrackTab(await createServicesWithShipment());
  await openShipment();
  await pressButton(/^Link a quote/);

  await pressButton('Start a calculation');
  await fillFields(EXEMPT_ORDER);
  await pressButton('Save');
  await pressButton(/^Link a quote/);
  await pressButton(/^Untitled quote/);

  expect(await screen.findByText('Linked quote')).toBeOnTheScreen();
});

it('returns to the shipment from a scenario that was created from the empty picker', async () => {
  await renderTrackTab(await createServicesWithShipment());
  await openShipment();
  await pressButton(/^Link a quote/);
  await pressButton('Start a calculation');
  await fillFields(EXEMPT_ORDER);
  await pressButton('Duplicate as scenario');
  await pressButton('Create scenario');
  await screen.findByRole('button', { name: 'Rename' });

  await goBack();

  expect(await screen.findByRole('button', { name: /^Link a quote/ })).toBeOnTheScreen();
});

it('removes the link', async () => {
  await renderLinkedShipment(buildExemptInput());

  await pressButton('Unlink');

  expect(await screen.findByRole('button', { name: /^Link a quote/ })).toBeOnTheScreen();
});

it('shows the shipment on the linked quote’s page', async () => {
  await renderLinkedShipment(buildExemptInput());

  await pressButton('Reloj deportivo, S/ 612.50');

  expect(await screen.findByRole('button', { name: 'Earphones, Payment due' })).toBeOnTheScreen();
});

it('removes the header action of an open shipment that is deleted through its quote', async () => {
  await renderLinkedShipment(buildExemptInput());
  await pressButton('Reloj deportivo, S/ 612.50');
  await pressButton('Earphones, Payment due');

  await pressButton('Delete shipment');
  await goBack();

  await screen.findByText('This shipment is no longer saved');
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});

it('links a new tracking number from the quote’s page', async () => {
  const services = await renderLinkedShipment(buildExemptInput());
  services.tracker.setShipment({ trackingNumber: '5550001112' });
  await pressButton('Reloj deportivo, S/ 612.50');
  await screen.findByText('Linked shipment');
  await pressButton('Unlink');

  await pressButton(/^Link a shipment/);
  await submitTrackingNumber('5550001112');

  expect(await screen.findByText('Linked shipment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '5550001112, In transit' })).toBeOnTheScreen();
});

it('keeps the link when the quote is edited', async () => {
  await renderLinkedShipment(buildExemptInput());
  await pressButton('Reloj deportivo, S/ 612.50');

  await typeInField('Quantity', '12');
  await pressButton(/^Save/);
  await pressButton('Earphones, Payment due');

  expect(
    await screen.findByRole('button', { name: 'Reloj deportivo, S/ 717.50' }),
  ).toBeOnTheScreen();
});

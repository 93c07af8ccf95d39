import { act, screen } from '@testing-library/react-native';

import { DRAFT_PHOTO_TTL_MS } from '../../../src/features/storefront/useFormDraft';
import { createApiError } from '../../fakes/createApiError';
import { openTab, pressButton, typeInField } from '../../steps/controls';
import { findDashboard, holdNextResponse, renderNewProduct } from '../../steps/store';

async function submitWithLostResponse({ api }) {
  const { failResponse } = holdNextResponse(api, 'createProduct');
  await pressButton('Add to my store');
  await failResponse(createApiError('timeout'));
  await screen.findByText(/^The server took too long/);
}

async function restoreDraft({ restartApp }) {
  await restartApp();
  await openTab('Store');
  await pressButton('Add');
  await screen.findByText(/^This product may already be in your store/);
}

async function renderRestoredDraft() {
  const app = await renderNewProduct();
  await submitWithLostResponse(app);
  await restoreDraft(app);
  return app;
}

async function submitProduct() {
  await pressButton('Add to my store');
  await findDashboard();
}

it('makes one product when the restored draft is saved', async () => {
  const { api } = await renderRestoredDraft();

  await submitProduct();

  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila' }]);
});

it('makes one product with the latest values when the restored draft is edited', async () => {
  const { api } = await renderRestoredDraft();
  await typeInField('Name', 'Mochila urbana');
  await typeInField('Price', '95');

  await submitProduct();

  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila urbana', pricePen: '95.00' }]);
  expect(screen.getAllByText(/^Mochila/)).toHaveLength(1);
});

it('makes one product after a second restart', async () => {
  const app = await renderRestoredDraft();
  await typeInField('Price', '95');
  await restoreDraft(app);

  await submitProduct();

  expect(await app.api.listProducts()).toMatchObject([{ pricePen: '95.00' }]);
});

it('makes one product when the photos of the draft have expired', async () => {
  const app = await renderNewProduct();
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Photo 1, Cover' });
  await submitWithLostResponse(app);
  app.services.clock.advanceTime(DRAFT_PHOTO_TTL_MS);
  await restoreDraft(app);

  await submitProduct();

  expect(await app.api.listProducts()).toMatchObject([{ name: 'Mochila' }]);
});

it('makes a separate product after the restored draft is discarded', async () => {
  const { api } = await renderRestoredDraft();
  await pressButton('Discard');
  await typeInField('Name', 'Gorra');

  await submitProduct();

  expect(await api.listProducts()).toMatchObject([{ name: 'Gorra' }, { name: 'Mochila' }]);
});

it('makes one product after Discard is undone', async () => {
  const { api } = await renderRestoredDraft();
  await pressButton('Discard');
  await pressButton('Undo');

  await submitProduct();

  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila' }]);
});

it('sends no request until the draft is stored', async () => {
  const { api, services } = await renderNewProduct();
  const releaseStatements = services.database.holdStatements();

  await pressButton('Add to my store');

  expect(await api.listProducts()).toEqual([]);
  await act(async () => releaseStatements());
  await findDashboard();
});

it('creates the product when the draft cannot be stored', async () => {
  const { api, services } = await renderNewProduct();
  services.database.failingStatement = /into "formDrafts"/;

  await submitProduct();

  expect(await api.listProducts()).toMatchObject([{ name: 'Mochila' }]);
});

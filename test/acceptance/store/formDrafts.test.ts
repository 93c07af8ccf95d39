import { act, screen } from '@testing-library/react-native';

import { DRAFT_WRITE_DELAY_MS } from '../../../src/features/calculator/draft/draftsSlice';
import { DRAFT_PHOTO_TTL_MS } from '../../../src/features/storefront/useFormDraft';
import { openTab, pressButton, typeInField } from '../../steps/controls';
import {
  createSignedInServices,
  findDashboard,
  renderStore,
  renderStoreTab,
  signIn,
  signOut,
  STORE_INPUT,
  submitSetup,
} from '../../steps/store';
import { advanceTimers } from '../../steps/timers';

const RESTORED_MESSAGE = 'We recovered what you left unsaved.';

function countDrafts({ database }) {
  return database.countRows('formDrafts');
}

async function restartInStoreTab({ restartApp }) {
  await restartApp();
  await openTab('Store');
}

async function renderEditedProduct() {
  const app = await renderStore();
  await pressButton(/^Reloj/);
  await typeInField('Description', 'Sumergible');
  return app;
}

async function reopenProduct(app) {
  await restartInStoreTab(app);
  await pressButton(/^Reloj/);
  await screen.findByText(RESTORED_MESSAGE);
}

async function renderEditedSetup() {
  const app = await renderStoreTab(await createSignedInServices());
  await pressButton('Create my store');
  await typeInField('Store name', 'Tecno Norte');
  await advanceTimers(DRAFT_WRITE_DELAY_MS);
  return app;
}

async function addPhoto() {
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Photo 1, Cover' });
}

describe('writing', () => {
  it('writes once after typing pauses', async () => {
    const { services } = await renderEditedProduct();

    for (const text of ['1', '13', '130']) await typeInField('Price', text);
    await advanceTimers(DRAFT_WRITE_DELAY_MS);

    const { executedStatements } = services.database;
    expect(executedStatements.filter((sql) => sql.includes('into "formDrafts"'))).toHaveLength(1);
  });

  it('writes at once when the app leaves the foreground', async () => {
    const { services } = await renderEditedProduct();

    await act(async () => services.appLifecycle.setForeground(false));

    expect(await countDrafts(services)).toBe(1);
  });

  it('reports a failed write', async () => {
    const { services } = await renderEditedProduct();
    services.database.failingStatement = /into "formDrafts"/;

    await advanceTimers(DRAFT_WRITE_DELAY_MS);

    expect(screen.getByText(/couldn’t store your draft/)).toBeOnTheScreen();
  });
});

describe('restoring after a restart', () => {
  it('restores the text of a new product, valid or not', async () => {
    const app = await renderStore();
    await pressButton('Add');
    await typeInField('Price', '1.2.3');

    await restartInStoreTab(app);
    await pressButton('Add');

    await screen.findByText(RESTORED_MESSAGE);
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.2.3');
  });

  it('restores the setup form', async () => {
    await restartInStoreTab(await renderEditedSetup());

    await pressButton('Create my store');

    expect(await screen.findByDisplayValue('Tecno Norte')).toBeOnTheScreen();
  });

  it('keeps the newer server value of a field that was not edited', async () => {
    const app = await renderEditedProduct();
    const [{ id }] = await app.api.listProducts();
    await app.api.updateProduct(id, { stock: 8 });
    await reopenProduct(app);

    await pressButton('Save changes');

    await findDashboard();
    expect(await app.api.listProducts()).toMatchObject([{ description: 'Sumergible', stock: 8 }]);
  });

  it('restores an uploaded photo', async () => {
    const app = await renderEditedProduct();
    await addPhoto();

    await reopenProduct(app);

    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  it('leaves out an upload that the server may have purged', async () => {
    const app = await renderEditedProduct();
    await addPhoto();
    app.services.clock.advanceTime(DRAFT_PHOTO_TTL_MS);

    await reopenProduct(app);

    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });

  it('leaves out a username that was locked meanwhile', async () => {
    const app = await renderStore({ store: { published: false } });
    await pressButton('Store settings');
    await pressButton(/^Store details/);
    await typeInField('Store name', 'Tecno Norte');
    await typeInField('Username', 'tecno-norte');
    await app.api.saveStore(STORE_INPUT);

    await restartInStoreTab(app);
    await pressButton('Store settings');
    await pressButton(/^Store details/);

    await screen.findByDisplayValue('Tecno Norte');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(STORE_INPUT.username);
  });

  it('does not show the draft of one product in a new one', async () => {
    await restartInStoreTab(await renderEditedProduct());

    await pressButton('Add');
    await advanceTimers(DRAFT_WRITE_DELAY_MS);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });

  it('does not show a draft to another account', async () => {
    const app = await renderEditedSetup();
    await app.api.deleteSession();
    await restartInStoreTab(app);

    await pressButton('Sign in');
    await signIn('otra@example.com');
    await pressButton('Create my store');
    await advanceTimers(DRAFT_WRITE_DELAY_MS);

    expect(screen.getByLabelText('Store name')).toHaveDisplayValue('');
  });

  it('opens the saved product when its draft cannot be read', async () => {
    const app = await renderEditedProduct();
    await restartInStoreTab(app);
    app.services.database.failingStatement = /from "formDrafts"/;

    await pressButton(/^Reloj/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Reloj');
  });
});

describe('deleting', () => {
  it('returns to the saved values on Discard', async () => {
    const app = await renderEditedProduct();
    await reopenProduct(app);

    await pressButton('Discard');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
    expect(await countDrafts(app.services)).toBe(0);
  });

  it('undoes Discard', async () => {
    await reopenProduct(await renderEditedProduct());
    await pressButton('Discard');

    await pressButton('Undo');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Sumergible');
  });

  it('deletes the draft of a saved product', async () => {
    const app = await renderEditedProduct();
    await reopenProduct(app);

    await pressButton('Save changes');

    await findDashboard();
    expect(await countDrafts(app.services)).toBe(0);
  });

  it('deletes the draft of a completed setup', async () => {
    const { services } = await renderEditedSetup();

    await submitSetup();

    await findDashboard();
    expect(await countDrafts(services)).toBe(0);
  });

  it('deletes the draft of a deleted product', async () => {
    const app = await renderEditedProduct();
    await reopenProduct(app);

    await pressButton('Delete product');
    await pressButton('Yes, delete');

    await findDashboard();
    expect(await countDrafts(app.services)).toBe(0);
  });

  it('deletes the drafts at sign-out', async () => {
    const app = await renderEditedProduct();
    await restartInStoreTab(app);

    await signOut();

    expect(await countDrafts(app.services)).toBe(0);
  });

  it.each(['Delete store', 'Delete account'])('deletes the drafts on %s', async (action) => {
    const app = await renderEditedProduct();
    await restartInStoreTab(app);
    await pressButton('Store settings');

    await pressButton(action);
    await pressButton('Yes, delete');

    await screen.findByText('Sell what you import');
    expect(await countDrafts(app.services)).toBe(0);
  });
});

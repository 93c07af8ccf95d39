import { screen } from '@testing-library/react-native';

import { createApiError } from '../../fakes/createApiError';
import { pressButton } from '../../steps/controls';
import { findDashboard, renderStore } from '../../steps/store';

async function renderEditor() {
  const app = await renderStore();
  await pressButton(/^Reloj/);
  return app;
}

async function savePhotoIds(api) {
  await pressButton('Save changes');
  await findDashboard();
  const [product] = await api.listProducts();
  return product.photos;
}

it('shows the progress of an upload and blocks saving until it ends', async () => {
  const { api } = await renderEditor();
  jest
    .spyOn(api, 'uploadPhoto')
    .mockImplementation((_image, onProgress) => new Promise(() => onProgress(0.4)));

  await pressButton('Camera');

  expect(await screen.findByLabelText('Photo 1, Cover, Uploading: 40 %')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Uploading photos…' })).toBeDisabled();
});

it('saves the chosen cover first', async () => {
  const { api } = await renderEditor();
  const uploadPhoto = jest.spyOn(api, 'uploadPhoto');
  await pressButton('Camera');
  await pressButton('Gallery');

  await pressButton('Photo 2');
  await pressButton('Make it the cover');

  const [first, second] = await Promise.all(uploadPhoto.mock.results.map(({ value }) => value));
  expect(await savePhotoIds(api)).toEqual([second.id, first.id]);
});

it('retries a failed upload', async () => {
  const { api } = await renderEditor();
  jest.spyOn(api, 'uploadPhoto').mockRejectedValueOnce(createApiError('timeout'));
  await pressButton('Gallery');

  await pressButton('Try again');

  expect(await savePhotoIds(api)).toHaveLength(1);
});

it('saves without a refused photo once it is removed', async () => {
  const { api } = await renderEditor();
  jest
    .spyOn(api, 'uploadPhoto')
    .mockRejectedValue(createApiError('unsupported_photo_format', { photoFormat: 'HEIC' }));
  await pressButton('Gallery');
  await screen.findByText(/^We don’t accept HEIC photos/);

  await pressButton('Remove photo');

  expect(await savePhotoIds(api)).toEqual([]);
});

it('removes a stored photo', async () => {
  const { api } = await renderEditor();
  await pressButton('Gallery');

  await pressButton('Photo 1, Cover');
  await pressButton('Remove photo');

  expect(await savePhotoIds(api)).toEqual([]);
});

it('stops at five photos', async () => {
  const { services } = await renderEditor();

  for (let tap = 0; tap < 5; tap += 1) await pressButton('Gallery');

  await screen.findByText('5 of 5');
  expect(services.imagePicker.requests.map(({ maxCount }) => maxCount)).toEqual([5, 4, 3, 2, 1]);
  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

it('offers the settings when the permission is denied', async () => {
  const { services } = await renderEditor();
  services.imagePicker.result = { status: 'permissionDenied' };
  await pressButton('Camera');

  await pressButton('Open settings');

  expect(services.device.openSettingsCount).toBe(1);
});

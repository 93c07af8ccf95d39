import * as Keychain from 'react-native-keychain';

import { FakeTextStorage } from '../../../test/fakes/FakeTextStorage';
import { createTokenStorage } from './createTokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const library = jest.mocked(Keychain);
const entry = { service: 'pe.arribo.app.session', storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH };

async function createSignedInStorage() {
  const tokenStorage = createTokenStorage(new FakeTextStorage());
  await tokenStorage.write('jwt');
  return tokenStorage;
}

beforeEach(() => {
  jest.clearAllMocks();
  library.setGenericPassword.mockResolvedValue(entry);
  library.getGenericPassword.mockResolvedValue({ ...entry, username: 'token', password: 'jwt' });
});

it('writes the token for this device only, without a biometric prompt', async () => {
  await createSignedInStorage();

  expect(library.setGenericPassword).toHaveBeenCalledWith('token', 'jwt', {
    ...entry,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('reads the token that this installation wrote', async () => {
  const tokenStorage = await createSignedInStorage();

  expect(await tokenStorage.read()).toBe('jwt');
});

it('ignores a token that a previous installation left in the keychain', async () => {
  expect(await createTokenStorage(new FakeTextStorage()).read()).toBeNull();
});

it('returns null when the keychain has no entry, as on a restored phone', async () => {
  const tokenStorage = await createSignedInStorage();
  library.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.read()).toBeNull();
});

it('returns null when the entry cannot be decrypted', async () => {
  const tokenStorage = await createSignedInStorage();
  library.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await tokenStorage.read()).toBeNull();
});

it('rejects when the keychain does not store the token', async () => {
  library.setGenericPassword.mockResolvedValue(false);

  await expect(createSignedInStorage()).rejects.toThrow('write keychain entry');
});

it('deletes the keychain entry on clear', async () => {
  const tokenStorage = await createSignedInStorage();

  await tokenStorage.clear();

  expect(library.resetGenericPassword).toHaveBeenCalledWith({ service: entry.service });
  expect(await tokenStorage.read()).toBeNull();
});

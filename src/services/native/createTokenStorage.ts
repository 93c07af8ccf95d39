import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TextStorage } from '../TextStorage';

const service = 'pe.arribo.app.session';

/**
 * Keeps the session token in the keychain. The iOS keychain outlives an uninstall, so the token
 * counts only while sessionMarker, which an uninstall deletes, is set.
 */
export function createTokenStorage(sessionMarker: TextStorage): TextStorage {
  return {
    async read() {
      if ((await sessionMarker.read()) === null) return null;
      // An entry that cannot be decrypted must not block the sign-in that replaces it.
      const credentials = await getGenericPassword({ service }).catch(() => null);
      return credentials ? credentials.password : null;
    },
    async write(token) {
      const result = await setGenericPassword('token', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`write keychain entry ${service}: the keychain returned false`);
      await sessionMarker.write('true');
    },
    async clear() {
      await sessionMarker.clear();
      await resetGenericPassword({ service });
    },
  };
}

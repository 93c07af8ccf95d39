import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { TextStorage } from '../TextStorage';

const storage = createAsyncStorage('preferences');

/** Creates unencrypted storage for key. An uninstall deletes it. */
export function createTextStorage(key: string): TextStorage {
  return {
    read: () => storage.getItem(key),
    write: (value) => storage.setItem(key, value),
    clear: () => storage.removeItem(key),
  };
}

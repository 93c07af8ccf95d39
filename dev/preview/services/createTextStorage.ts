import type { TextStorage } from '../../../src/services/TextStorage';

export function createTextStorage(key: string): TextStorage {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Dirs, FileSystem as FileAccess } from 'react-native-file-access';

import type { FileSystem } from '../FileSystem';

const LOCAL_COPY_NAME = 'document';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: chat and storage apps often label a JSON file application/octet-stream.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`copy ${uri} to the cache: ${copy.copyError}`);
  return copy.localUri;
}

export const fileSystem: FileSystem = {
  async pickFile() {
    const document = await pickDocument();
    if (!document) return null;

    // An Android content provider need not report a size. A local copy always has one.
    const uri = document.size === null ? await copyToCache(document.uri) : document.uri;
    return {
      name: document.name ?? LOCAL_COPY_NAME,
      sizeBytes: document.size ?? (await FileAccess.stat(uri)).size,
      readText: () => FileAccess.readFile(uri),
    };
  },

  async writeTemporaryFile(fileName, text) {
    // The cache is the only private directory that react-native-share's FileProvider exposes.
    const path = `${Dirs.CacheDir}/${fileName}`;
    await FileAccess.writeFile(path, text);
    return `file://${encodeURI(path)}`;
  },
};

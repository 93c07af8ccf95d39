import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { FileSystem as FileAccess } from 'react-native-file-access';

import { fileSystem } from './fileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { readFile: jest.fn(), stat: jest.fn(), writeFile: jest.fn() },
}));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A42';
const pickDocuments = pick as jest.Mock;
const fileAccess = jest.mocked(FileAccess);

function setPickedSize(size: number | null) {
  pickDocuments.mockResolvedValue([{ uri: CONTENT_URI, name: 'arribo.json', size }]);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('returns the name and size without reading the file', async () => {
  setPickedSize(2048);

  expect(await fileSystem.pickFile()).toMatchObject({ name: 'arribo.json', sizeBytes: 2048 });
  expect(fileAccess.readFile).not.toHaveBeenCalled();
});

it('reads a picked file through its content URI', async () => {
  setPickedSize(2);
  fileAccess.readFile.mockResolvedValue('{}');
  const file = await fileSystem.pickFile();

  expect(await file?.readText()).toBe('{}');
  expect(fileAccess.readFile).toHaveBeenCalledWith(CONTENT_URI);
});

it('measures a local copy when the provider reports no size', async () => {
  setPickedSize(null);
  const localUri = 'file:///cache/1/document';
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: CONTENT_URI, localUri }]);
  (fileAccess.stat as jest.Mock).mockResolvedValue({ size: 4096 });

  expect(await fileSystem.pickFile()).toMatchObject({ sizeBytes: 4096 });
  expect(fileAccess.stat).toHaveBeenCalledWith(localUri);
});

it('rejects when the local copy fails', async () => {
  setPickedSize(null);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: CONTENT_URI, copyError: 'ENOSPC' }]);

  await expect(fileSystem.pickFile()).rejects.toThrow('ENOSPC');
});

it('returns null when the user cancels', async () => {
  pickDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileSystem.pickFile()).toBeNull();
});

it('rejects with any other picker error', async () => {
  pickDocuments.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(fileSystem.pickFile()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('writes a temporary file to the cache and returns its encoded URI', async () => {
  const uri = await fileSystem.writeTemporaryFile('cotización 1.csv', 'a,b');

  expect(fileAccess.writeFile).toHaveBeenCalledWith('/cache/cotización 1.csv', 'a,b');
  expect(uri).toBe('file:///cache/cotizaci%C3%B3n%201.csv');
});

const STORE_NAME = 'files';
const FILE_KEY = 'arribo.sqlite';

function openFileStore(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('arribo');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('open IndexedDB', { cause: request.error }));
  });
}

/** Resolves to the request's result once its transaction has committed. */
async function runRequest(createRequest: (store: IDBObjectStore) => IDBRequest): Promise<unknown> {
  const connection = await openFileStore();
  const transaction = connection.transaction(STORE_NAME, 'readwrite');
  const request = createRequest(transaction.objectStore(STORE_NAME));
  // IndexedDB closes the connection after its transactions end.
  connection.close();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () =>
      reject(new Error(`access ${FILE_KEY} in IndexedDB`, { cause: transaction.error }));
  });
}

/** Where the bytes of the SQLite file are kept between starts of the app. */
export interface DatabaseFile {
  read(): Promise<Uint8Array | undefined>;
  /** Absent when changes stay in memory. */
  write?: (bytes: Uint8Array) => Promise<unknown>;
}

export const indexedDbFile: DatabaseFile = {
  read: () => runRequest((store) => store.get(FILE_KEY)) as Promise<Uint8Array | undefined>,
  write: (bytes) => runRequest((store) => store.put(bytes, FILE_KEY)),
};

export async function deleteDatabaseFile(): Promise<void> {
  await runRequest((store) => store.delete(FILE_KEY));
}

/** Returns a file that is never written back, so a benchmark does not time sql.js's export. */
export function createPreparedFile(url: string): DatabaseFile {
  return {
    async read() {
      const response = await fetch(url);
      return response.bytes();
    },
  };
}

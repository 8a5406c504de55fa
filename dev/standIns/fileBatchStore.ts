/** Files that were written together. One blob per batch keeps the record count, and so the launch time, low. */
export interface FileBatch {
  id: string;
  blob: Blob;
  /** The start and end offsets within `blob`, by file path. */
  ranges: Record<string, [number, number]>;
}

const DATABASE_NAME = 'tentlight-files';
const STORE_NAME = 'batches';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME, { keyPath: 'id' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let connection: Promise<IDBDatabase> | undefined;

async function runRequest<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  connection ??= openDatabase();
  const transaction = (await connection).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export function loadBatches(): Promise<FileBatch[]> {
  return runRequest('readonly', (store) => store.getAll());
}

/** Deletes the record once `batch` holds no file. */
export async function saveBatch(batch: FileBatch): Promise<void> {
  if (Object.keys(batch.ranges).length === 0) await runRequest('readwrite', (store) => store.delete(batch.id));
  else await runRequest('readwrite', (store) => store.put(batch));
}

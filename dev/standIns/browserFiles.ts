import { loadBatches, saveBatch, type FileBatch } from './fileBatchStore';
import type { WritableFiles } from './writableFiles';

/**
 * Files in IndexedDB. Directories are implicit in the paths. `getUri` is synchronous, so it resolves a stored
 * file only after any other method has settled.
 */
export function createBrowserFiles(): WritableFiles {
  const batchByPath = new Map<string, FileBatch>();
  const objectUrlByPath = new Map<string, string>();

  function indexBatch(batch: FileBatch): void {
    for (const path of Object.keys(batch.ranges)) batchByPath.set(path, batch);
  }
  const loading = loadBatches().then((batches) => batches.forEach(indexBatch));

  function getBlob(path: string): Blob {
    const batch = batchByPath.get(path);
    if (!batch) throw new Error(`File not found: ${path}`);
    return batch.blob.slice(...batch.ranges[path], path.endsWith('.webp') ? 'image/webp' : '');
  }

  async function listFilePaths(directory: string): Promise<string[]> {
    await loading;
    return [...batchByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri(path) {
      if (!batchByPath.has(path)) return 'about:invalid';
      const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(getBlob(path));
      objectUrlByPath.set(path, objectUrl);
      return objectUrl;
    },
    readBytes: (path) => loading.then(async () => new Uint8Array(await getBlob(path).arrayBuffer())),
    readText: (path) => loading.then(() => getBlob(path).text()),
    createDirectory: () => loading,
    async listDirectory(directory) {
      const childNames = (await listFilePaths(directory)).map((path) => path.slice(directory.length + 1).split('/')[0]);
      return [...new Set(childNames)];
    },
    async deleteDirectory(directory) {
      const changedBatches = new Set<FileBatch>();
      for (const path of await listFilePaths(directory)) {
        const batch = batchByPath.get(path);
        if (!batch) continue;
        delete batch.ranges[path];
        changedBatches.add(batch);
        batchByPath.delete(path);
        URL.revokeObjectURL(objectUrlByPath.get(path) ?? '');
        objectUrlByPath.delete(path);
      }
      await Promise.all([...changedBatches].map(saveBatch));
    },
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async writeFiles(contents) {
      const batch: FileBatch = { id: crypto.randomUUID(), blob: new Blob(Object.values(contents)), ranges: {} };
      let offset = 0;
      for (const [path, content] of Object.entries(contents)) {
        const endOffset = offset + content.byteLength;
        batch.ranges[path] = [offset, endOffset];
        offset = endOffset;
      }
      await loading;
      await saveBatch(batch);
      indexBatch(batch);
    },
  };
}

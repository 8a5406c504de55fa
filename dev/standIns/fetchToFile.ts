import type { DownloadOptions } from '../../types/adapters';
import type { WritableFiles } from './writableFiles';

export async function fetchToFile(
  files: WritableFiles,
  url: string,
  outputPath: string,
  options?: DownloadOptions,
): Promise<void> {
  const response = await fetch(url, { signal: options?.signal, credentials: 'omit', referrerPolicy: 'no-referrer' });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned HTTP ${response.status}`);

  const reader = response.body.getReader();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    receivedBytes += chunk.value.byteLength;
    options?.onProgress(receivedBytes);
  }
  await files.writeFiles({ [outputPath]: new Uint8Array(await new Blob(chunks).arrayBuffer()) });
}

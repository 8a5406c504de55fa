import { strToU8 } from 'fflate';
import type { WritableFiles } from '../../dev/standIns/writableFiles';
import type { DownloadOptions, PackServiceAdapter } from '../../types/adapters';
import type { PackArchive } from './packBuilder';

export type FakeResponse =
  /** Never answers. */
  | { kind: 'timeout' }
  | { kind: 'serverError' }
  /** The right length with one byte changed. */
  | { kind: 'corrupt' }
  /** Writes half of the file and then sends nothing. */
  | { kind: 'stall' }
  | { kind: 'body'; text: string }
  /** Sends one chunk after each interval, and ignores the abort signal. */
  | { kind: 'slow'; chunkCount: number; intervalMs: number };

/** An in-memory pack host. */
export interface FakePackService extends PackServiceAdapter {
  archives: PackArchive[];
  /** By URL: `index.json` or `RUT-1.zip`. A URL without an entry is answered at once. */
  responses: Record<string, FakeResponse | undefined>;
  requestedUrls: string[];
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

export function createFakePackService(files: WritableFiles, archives: PackArchive[]): FakePackService {
  async function sendResponse(
    url: string,
    body: Uint8Array | undefined,
    outputPath: string,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    async function sendBytes(bytes: Uint8Array): Promise<void> {
      await files.writeFiles({ [outputPath]: new Uint8Array(bytes) });
      onProgress(bytes.byteLength);
    }

    service.requestedUrls.push(url);
    const response = service.responses[url];
    if (!body) throw new Error('HTTP 404');
    switch (response?.kind) {
      case undefined:
        return sendBytes(body);
      case 'timeout':
        return rejectOnAbort(signal);
      case 'serverError':
        throw new Error('HTTP 500');
      case 'corrupt':
        return sendBytes(body.map((byte, index) => (index === 0 ? byte ^ 0xff : byte)));
      case 'stall':
        await sendBytes(body.subarray(0, body.length / 2));
        return rejectOnAbort(signal);
      case 'body':
        return sendBytes(strToU8(response.text));
      case 'slow':
        for (let sentCount = 1; sentCount <= response.chunkCount; sentCount++) {
          await new Promise((resolve) => setTimeout(resolve, response.intervalMs));
          await sendBytes(body.subarray(0, (body.length * sentCount) / response.chunkCount));
        }
    }
  }

  const service: FakePackService = {
    archives,
    responses: {},
    requestedUrls: [],
    downloadIndex: (outputPath, options) =>
      sendResponse(
        'index.json',
        strToU8(JSON.stringify(service.archives.map(({ entry }) => entry))),
        outputPath,
        options,
      ),
    downloadPack: (url, outputPath, options) =>
      sendResponse(url, service.archives.find(({ entry }) => entry.url === url)?.bytes, outputPath, options),
  };
  return service;
}

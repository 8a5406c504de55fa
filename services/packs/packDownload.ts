import { validatePackIndex } from '../../build/app/validators';
import { findExceededJsonLimit } from '../../rules/jsonLimits';
import type { Adapters, DownloadOptions } from '../../types/adapters';
import type { PackIndexEntry } from '../../types/pack';
import { InstallError } from './installError';
import { MAX_INDEX_BYTES, STALL_TIMEOUT_MS } from './limits';
import { assertFreeSpace, discardDirectory, runInTemporaryDirectory } from './packFiles';

interface DownloadRequest extends Partial<DownloadOptions> {
  /** The temporary directory that `startDownload` writes into. */
  outputDirectory: string;
  maxBytes: number;
  startDownload(options: DownloadOptions): Promise<void>;
}

/** Rejects at once on a stall, an oversized body or `signal`, without waiting for the transfer to stop. */
export async function runDownload({ network, files }: Adapters, request: DownloadRequest): Promise<void> {
  const { outputDirectory, maxBytes, signal } = request;
  if (await network.isOffline()) throw new InstallError('offline', 'The device has no network connection');
  if (signal?.aborted) throw new InstallError('offline', 'The download was canceled');

  await new Promise<void>((resolve, reject) => {
    const transfer = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    let lastReceivedBytes = 0;

    function abortTransfer(error: InstallError): void {
      clearTimeout(stallTimer);
      reject(error);
      transfer.abort();
    }
    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      const abortStalledTransfer = (): void =>
        abortTransfer(new InstallError('offline', `No data for ${STALL_TIMEOUT_MS} ms`));
      stallTimer = setTimeout(abortStalledTransfer, STALL_TIMEOUT_MS);
    }
    function onProgress(receivedBytes: number): void {
      if (transfer.signal.aborted || receivedBytes <= lastReceivedBytes) return;
      if (receivedBytes > maxBytes)
        return abortTransfer(new InstallError('corrupt', `The body exceeds ${maxBytes} bytes`));
      lastReceivedBytes = receivedBytes;
      restartStallTimer();
      request.onProgress?.(receivedBytes);
    }

    signal?.addEventListener('abort', () => abortTransfer(new InstallError('offline', 'The download was canceled')));
    restartStallTimer();
    request
      .startDownload({ signal: transfer.signal, onProgress })
      .then(resolve, (error) => reject(new InstallError('offline', `The download failed: ${String(error)}`)))
      .finally(() => {
        clearTimeout(stallTimer);
        // An aborted transfer can still write its file after the caller has cleaned up.
        if (transfer.signal.aborted) void discardDirectory(files, outputDirectory);
      });
  }).catch(async (error) => {
    // The download library reports a full disk and a network error with the same code.
    await assertFreeSpace(files, maxBytes);
    throw error;
  });
}

function parsePackIndex(text: string): PackIndexEntry[] {
  let index: unknown;
  try {
    index = JSON.parse(text);
  } catch {
    // A captive portal answers every request with HTML and status 200.
    throw new InstallError('offline', 'index.json is not JSON');
  }
  const exceededLimit = findExceededJsonLimit(text);
  if (exceededLimit) throw new InstallError('corrupt', `index.json ${exceededLimit}`);
  if (!validatePackIndex(index)) throw new InstallError('corrupt', 'index.json does not match the schema');
  if (new Set(index.map((entry) => entry.bookId)).size !== index.length) {
    throw new InstallError('corrupt', 'index.json lists a bookId twice');
  }
  return index;
}

export function downloadPackIndex(adapters: Adapters, signal?: AbortSignal): Promise<PackIndexEntry[]> {
  return runInTemporaryDirectory(adapters, async (outputDirectory) => {
    const indexPath = `${outputDirectory}/index.json`;
    await runDownload(adapters, {
      outputDirectory,
      maxBytes: MAX_INDEX_BYTES,
      signal,
      startDownload: (options) => adapters.packService.downloadIndex(indexPath, options),
    });
    return parsePackIndex(await adapters.files.readText(indexPath));
  });
}

import type { DownloadOptions, PackServiceAdapter } from '../../types/adapters';

type DownloadFile = (url: string, outputPath: string, options: DownloadOptions) => Promise<void>;

/** `hostUrl` is the address above `packs/index.json`. A debug build may have none; its downloads then fail. */
export function createHttpPackService(hostUrl: string | undefined, downloadFile: DownloadFile): PackServiceAdapter {
  async function downloadFromHost(url: string, outputPath: string, options: DownloadOptions): Promise<void> {
    if (!hostUrl) throw new Error('extra.packHostUrl is missing from the app configuration');
    const baseUrl = `${hostUrl.replace(/\/+$/, '')}/packs/`;
    const resolvedUrl = new URL(url, baseUrl);
    // An index must not be able to send a request to a third party.
    if (resolvedUrl.origin !== new URL(baseUrl).origin) throw new Error(`Pack URL ${url} is not on ${hostUrl}`);
    await downloadFile(resolvedUrl.href, outputPath, options);
  }

  return {
    downloadIndex: (outputPath, options) => downloadFromHost('index.json', outputPath, options),
    downloadPack: downloadFromHost,
  };
}

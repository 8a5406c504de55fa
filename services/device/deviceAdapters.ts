import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import type { Adapters, DownloadOptions } from '../../types/adapters';
import type { BundledContent } from '../../types/pack';
import { createHttpPackService } from '../packs/httpPackService';
import { createDeviceAccessibility } from './deviceAccessibility';
import { deviceBackButton } from './deviceBackButton';
import { deviceDocuments } from './deviceDocuments';
import { deviceFiles, resolveFile } from './deviceFiles';
import { deviceUnzip } from './deviceUnzip';
import { createExternalDisplay } from './externalDisplay';
import { universalAdapters } from './universalAdapters';

async function downloadFile(url: string, outputPath: string, { signal, onProgress }: DownloadOptions): Promise<void> {
  const task = File.createDownloadTask(url, resolveFile(outputPath), {
    // A background session waits for connectivity instead of failing, and its transfers outlive the process.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  try {
    await task.downloadAsync();
  } finally {
    task.release();
  }
}

async function copyAsset(assetModule: number, outputPath: string): Promise<void> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetModule} has no localUri`);
  await new File(localUri).copy(resolveFile(outputPath));
}

export function createDeviceAdapters(content: BundledContent): Adapters {
  return {
    ...universalAdapters,
    files: deviceFiles,
    unzip: deviceUnzip,
    documents: deviceDocuments,
    packService: createHttpPackService(Constants.expoConfig?.extra?.packHostUrl, downloadFile),
    bundledAssets: { content, copyAsset },
    accessibility: createDeviceAccessibility(),
    backButton: deviceBackButton,
    display: createExternalDisplay(),
  };
}

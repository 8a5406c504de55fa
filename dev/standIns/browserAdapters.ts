import { Asset } from 'expo-asset';
import { universalAdapters } from '../../services/device/universalAdapters';
import { createHttpPackService } from '../../services/packs/httpPackService';
import type { Adapters } from '../../types/adapters';
import type { BundledContent } from '../../types/pack';
import { createBrowserAccessibility } from './browserAccessibility';
import { createBrowserBackButton } from './browserBackButton';
import { browserDocuments } from './browserDocuments';
import { createBrowserFiles } from './browserFiles';
import { fetchToFile } from './fetchToFile';
import { createFflateUnzip } from './fflateUnzip';
import { createSecondWindowDisplay } from './secondWindow';

export function createBrowserAdapters(content: BundledContent, packHostUrl: string): Adapters {
  const files = createBrowserFiles();
  return {
    ...universalAdapters,
    files,
    unzip: createFflateUnzip(files),
    documents: browserDocuments,
    packService: createHttpPackService(packHostUrl, (url, outputPath, options) =>
      fetchToFile(files, url, outputPath, options),
    ),
    bundledAssets: {
      content,
      copyAsset: (assetModule, outputPath) => fetchToFile(files, Asset.fromModule(assetModule).uri, outputPath),
    },
    accessibility: createBrowserAccessibility(),
    backButton: createBrowserBackButton(),
    display: createSecondWindowDisplay(),
  };
}

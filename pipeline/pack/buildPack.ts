import type { AssembledBook } from './assembleAvailablePacks';
import { createPackArchive, type PackArchive } from './packArchive';
import { rasterizeArt, type ArtFiles } from './rasterize';

export interface BuiltPack extends AssembledBook, PackArchive {
  artFiles: ArtFiles;
}

/** Rasterizes an assembled book's art and zips its pack, in memory. */
export async function buildPack(
  assembled: AssembledBook,
  onProgress: (doneCount: number) => void = () => {},
): Promise<BuiltPack> {
  const artFiles = await rasterizeArt(assembled.artSources, onProgress);
  return { ...assembled, ...createPackArchive(assembled.pack, artFiles), artFiles };
}

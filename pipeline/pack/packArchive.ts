import { Value } from '@sinclair/typebox/value';
import { strToU8, zipSync, type Zippable } from 'fflate';
import type { Pack, PackIndexEntry } from '../../types/pack';
import { PackSchema } from '../../types/packSchema';
import { ContentError } from '../content/contentError';
import { computeSha256 } from '../hash';
import type { ArtFiles } from './rasterize';

export interface PackArchive {
  entry: PackIndexEntry;
  zip: Uint8Array;
}

// A zip stores local time, so a local date gives the same bytes in every time zone.
const FIXED_MODIFICATION_TIME = '2020-01-01T00:00:00';

/** Validates `pack` and zips it with its art. The same input gives the same bytes. */
export function createPackArchive(pack: Pack, artFiles: ArtFiles): PackArchive {
  const error = Value.Errors(PackSchema, pack).First();
  if (error)
    throw new ContentError(pack.bookId, `pack.json${error.path}: ${error.message}, got ${JSON.stringify(error.value)}`);

  const files: Zippable = { 'pack.json': strToU8(JSON.stringify(pack)) };
  // WebP is already compressed, and a stored file unzips faster.
  for (const [name, bytes] of Object.entries(artFiles)) files[`art/${name}.webp`] = [bytes, { level: 0 }];
  const zip = zipSync(files, { mtime: FIXED_MODIFICATION_TIME });

  const { bookId, title, canonOrder, version, chapterCount, summary } = pack;
  const url = `${bookId}-${version}.zip`;
  return {
    zip,
    entry: {
      bookId,
      title,
      canonOrder,
      version,
      chapterCount,
      summary,
      sizeBytes: zip.length,
      sha256: computeSha256(zip),
      url,
    },
  };
}

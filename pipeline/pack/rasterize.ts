import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import sharp, { type Sharp } from 'sharp';
import { CANVAS_SIZE } from '../art/part';
import { computeSha256 } from '../hash';
import { RASTER_CACHE_DIRECTORY } from '../paths';

export interface ArtSource {
  id: string;
  kind: 'scene' | 'treasure' | 'mapDrawing' | 'mapTile';
  svg: string;
}

/** WebP files by name, without the extension. */
export type ArtFiles = Record<string, Uint8Array>;

interface Variant {
  suffix: string;
  quality: number;
  width?: number;
  isSilhouette?: boolean;
}

const SILHOUETTE_RGB = [30, 42, 74];
const WEBP_EFFORT = 2;
const SVG_DENSITY = 72;
// Fills the picture's half of a 1080p television, and keeps the nine packs within 45 MB.
const SCENE_PIXEL_SIZE = 1024;

const VARIANTS: Record<ArtSource['kind'], Variant[]> = {
  scene: [
    { suffix: '', quality: 52, width: SCENE_PIXEL_SIZE },
    { suffix: '-small', quality: 50, width: 224 },
  ],
  treasure: [
    { suffix: '', quality: 70 },
    { suffix: '-silhouette', quality: 50, width: 256, isSilhouette: true },
  ],
  mapDrawing: [{ suffix: '', quality: 70 }],
  mapTile: [{ suffix: '', quality: 82 }],
};

function encodeVariant(image: Sharp, { width, quality, isSilhouette }: Variant): Promise<Buffer> {
  if (width) image.resize(width);
  if (isSilhouette) image.linear([0, 0, 0], SILHOUETTE_RGB);
  return image.webp({ quality, effort: WEBP_EFFORT }).toBuffer();
}

const getCachePath = (source: ArtSource, variant: Variant): string =>
  path.join(
    RASTER_CACHE_DIRECTORY,
    `${computeSha256(source.svg, JSON.stringify([variant, WEBP_EFFORT, sharp.versions]))}.webp`,
  );

async function writeVariantsToCache(source: ArtSource): Promise<void> {
  const scale = source.kind === 'scene' ? SCENE_PIXEL_SIZE / CANVAS_SIZE : 1;
  const rendering = sharp(Buffer.from(source.svg), { density: SVG_DENSITY * scale });
  if (source.kind === 'scene' || source.kind === 'mapTile') rendering.removeAlpha();
  const { data, info } = await rendering.raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  for (const variant of VARIANTS[source.kind]) {
    // The rename keeps an interrupted build from leaving a truncated cache entry.
    const temporaryPath = path.join(RASTER_CACHE_DIRECTORY, `${randomUUID()}.tmp`);
    await writeFile(temporaryPath, await encodeVariant(sharp(data, { raw }), variant));
    await rename(temporaryPath, getCachePath(source, variant));
  }
}

async function rasterizeSource(source: ArtSource): Promise<[string, Uint8Array][]> {
  const files = VARIANTS[source.kind].map((variant) => ({
    name: source.id + variant.suffix,
    cachePath: getCachePath(source, variant),
  }));
  if (!files.every(({ cachePath }) => existsSync(cachePath))) await writeVariantsToCache(source);
  return Promise.all(
    files.map(async ({ name, cachePath }): Promise<[string, Uint8Array]> => [name, await readFile(cachePath)]),
  );
}

/** Rasterizes `sources` in parallel, through a cache keyed by content. */
export async function rasterizeArt(sources: ArtSource[], onProgress: (doneCount: number) => void): Promise<ArtFiles> {
  await mkdir(RASTER_CACHE_DIRECTORY, { recursive: true });
  let doneCount = 0;
  const rasterizeAndReport = async (source: ArtSource): Promise<[string, Uint8Array][]> => {
    const files = await rasterizeSource(source);
    onProgress(++doneCount);
    return files;
  };
  const files = await pMap(sources, rasterizeAndReport, { concurrency: availableParallelism() + 1 });
  return Object.fromEntries(files.flat());
}

import path from 'node:path';
import type { CatalogBook } from '../../types/pack';
import type { BuiltPack } from '../pack/buildPack';
import type { ArtFiles } from '../pack/rasterize';
import { APP_BUILD_DIRECTORY } from '../paths';
import { writeDirectory, writeFileIfChanged } from '../writeOutput';

function createCatalogBook({ entry, pack }: BuiltPack): CatalogBook {
  const cover = pack.scenes.find((scene) => scene.id === pack.coverId) ?? pack.scenes[0];
  return { ...entry, cover, places: pack.places, treasures: pack.treasures, journeys: pack.journeys ?? [] };
}

const listCatalogArtNames = ({ cover, treasures, places }: CatalogBook): string[] => [
  cover.id,
  `${cover.id}-small`,
  ...treasures.flatMap(({ imageId }) => [imageId, `${imageId}-silhouette`]),
  ...places.flatMap(({ artId }) => artId ?? []),
];

const formatAssetEntry = (key: string, relativePath: string): string => `    '${key}': require('./${relativePath}'),`;

/** Writes the catalog, its art, the map’s tiles and the bundled packs, with the module through which the app imports them. */
export function writeBundledContent(builtPacks: BuiltPack[], mapTiles: ArtFiles): void {
  const catalog = builtPacks.map(createCatalogBook);
  const artFiles = Object.fromEntries(
    [mapTiles, ...builtPacks.map((built) => built.artFiles)].flatMap((files) => Object.entries(files)),
  );
  const artNames = [...new Set(catalog.flatMap(listCatalogArtNames)), ...Object.keys(mapTiles)];
  const bundledPacks = builtPacks.filter(({ book }) => book.bundled);

  writeDirectory(
    path.join(APP_BUILD_DIRECTORY, 'art'),
    Object.fromEntries(artNames.map((name) => [`${name}.webp`, artFiles[name]])),
  );
  writeDirectory(
    path.join(APP_BUILD_DIRECTORY, 'packs'),
    Object.fromEntries(bundledPacks.map(({ entry, zip }) => [entry.url, zip])),
  );
  writeFileIfChanged(path.join(APP_BUILD_DIRECTORY, 'catalog.json'), JSON.stringify(catalog));

  const moduleLines = [
    "import type { BundledContent } from '../../types/pack';",
    'export const bundledContent: BundledContent = {',
    "  catalog: require('./catalog.json'),",
    '  packs: {',
    ...bundledPacks.map(({ entry }) => formatAssetEntry(entry.bookId, `packs/${entry.url}`)),
    '  },',
    '  art: {',
    ...artNames.map((name) => formatAssetEntry(name, `art/${name}.webp`)),
    '  },',
    '};',
  ];
  writeFileIfChanged(path.join(APP_BUILD_DIRECTORY, 'bundledContent.ts'), `${moduleLines.join('\n')}\n`);
}

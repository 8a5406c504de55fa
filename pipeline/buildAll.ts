import { writeBundledContent } from './app/writeBundledContent';
import { writeEmblems } from './app/writeEmblems';
import { writeIdentity } from './app/writeIdentity';
import { writeValidators } from './app/writeValidators';
import { listBooks } from './content/books';
import { composeMapTiles } from './map/composeTiles';
import { assembleAvailablePacks, type AssembledBook } from './pack/assembleAvailablePacks';
import { buildPack, type BuiltPack } from './pack/buildPack';
import { rasterizeArt } from './pack/rasterize';
import { writeReleases } from './pack/releases';
import { PACKS_DIRECTORY } from './paths';
import { writeDirectory } from './writeOutput';

async function buildPackWithProgress(assembled: AssembledBook, position: string): Promise<BuiltPack> {
  const { pack, artSources } = assembled;
  const built = await buildPack(assembled, (doneCount) => {
    if (process.stdout.isTTY)
      process.stdout.write(`${position} ${pack.title}: picture ${doneCount} of ${artSources.length}\r`);
  });
  const megabytes = (built.zip.length / 1e6).toFixed(1);
  console.log(
    `${position} ${pack.title}: ${pack.chapterCount} chapters, ${pack.lines.length} lines, ${pack.scenes.length} scenes, ${megabytes} MB`,
  );
  return built;
}

/** Writes build/packs and build/app. Resolves to a notice for each book that was left out. */
export async function buildAll(isRelease: boolean): Promise<string[]> {
  console.log('Compiling the script and composing the pictures');
  const { assembledBooks, notices } = assembleAvailablePacks(listBooks(), isRelease);

  const builtPacks: BuiltPack[] = [];
  for (const [index, assembled] of assembledBooks.entries()) {
    builtPacks.push(await buildPackWithProgress(assembled, `[${index + 1}/${assembledBooks.length}]`));
  }
  const packIndex = builtPacks.map(({ entry }) => entry);
  writeDirectory(PACKS_DIRECTORY, {
    ...Object.fromEntries(builtPacks.map(({ entry, zip }) => [entry.url, zip])),
    'index.json': `${JSON.stringify(packIndex, null, 2)}\n`,
  });

  console.log('Drawing the map');
  const mapTiles = await rasterizeArt(composeMapTiles(), () => {});

  console.log('Writing the app’s bundled content');
  writeBundledContent(builtPacks, mapTiles);
  writeValidators();
  writeEmblems();
  await writeIdentity();

  if (isRelease) writeReleases(assembledBooks);
  return notices;
}

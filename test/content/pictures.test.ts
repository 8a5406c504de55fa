import { describe, expect, it } from 'vitest';
import { findPictureProblems } from '../../pipeline/art/composePicture';
import { getBook } from '../../pipeline/content/books';
import { readChapterFile } from '../../pipeline/content/chapterFile';
import { listDuplicates, packIndex, packs } from './builtContent';

const scenes = packs.flatMap((pack) => {
  const book = getBook(pack.bookId);
  const entries = pack.chapters.flatMap(({ chapter }) => readChapterFile(book, chapter).scenes);
  return pack.scenes.map((scene, index) => ({ ...scene, picture: entries[index].picture }));
});

/** A picture's setting and parts, without the hour, weather, positions and tints. */
function getComposition({ picture }) {
  const [header, ...partLines] = picture.trim().split('\n');
  return [header.split(' ')[0], ...partLines.map((line) => line.replace(/ (\d+|(size|y|color):\S+)/g, '')).sort()].join(
    '\n',
  );
}

describe('pictures', () => {
  it('number at least 700', () => {
    expect(scenes.length).toBeGreaterThanOrEqual(700);
  });

  it('each have a composition of their own', () => {
    expect(listDuplicates(scenes.map(getComposition))).toEqual([]);
  });

  it('each have a description of their own', () => {
    expect(listDuplicates(scenes.map((scene) => scene.alt))).toEqual([]);
  });

  it('pass the layout check', () => {
    expect(
      scenes.flatMap(({ id, picture }) => findPictureProblems(picture, id).map((problem) => `${id}: ${problem}`)),
    ).toEqual([]);
  });

  it('keep all packs within 45 MB', () => {
    expect(packIndex.reduce((total, entry) => total + entry.sizeBytes, 0)).toBeLessThanOrEqual(45_000_000);
  });
});

describe('treasures', () => {
  it('number at least 100', () => {
    expect(packs.flatMap((pack) => pack.treasures).length).toBeGreaterThanOrEqual(100);
  });

  it.each(packs)('number at least four in $title', (pack) => {
    expect(pack.treasures.length).toBeGreaterThanOrEqual(4);
  });
});

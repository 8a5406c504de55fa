import { strToU8, zipSync } from 'fflate';
import { getArtPath, listRequiredArtNames } from '../../rules/packArt';
import type { CatalogBook, Pack, PackIndexEntry, ScriptLine } from '../../types/pack';
import { computeSha256 } from './nodeAdapters';

export interface PackArchive {
  pack: Pack;
  entry: PackIndexEntry;
  bytes: Uint8Array<ArrayBuffer>;
}

type LineTemplate = [verse: number, scene: number, roleId: string, text: string, fields?: Partial<ScriptLine>];

/** Every chapter has these ten lines in two scenes. Lines 1, 2, 5 and 7 unlock an item; line 2 is a cue. */
function listLineTemplates(prefix: string): LineTemplate[] {
  return [
    [1, 1, 'narrator', 'A family set out at dawn.'],
    [2, 1, 'narrator', 'They came to Bethel.', { unlockIds: ['bethel'] }],
    [3, 1, 'narrator', 'At the well she said,', { cue: true, unlockIds: [`${prefix}-well`] }],
    [3, 1, 'traveler', 'Let us rest here tonight.'],
    [4, 1, 'god', 'I am with you.'],
    [5, 2, 'crowd', 'Bring out the lamp!', { unlockIds: [`${prefix}-lamp`] }],
    [6, 2, 'narrator', 'A battle broke out.'],
    [7, 2, 'narrator', 'It ended at the ford.', { unlockIds: [`${prefix}-ford`] }],
    [8, 2, 'traveler', 'Now there is peace.'],
    [9, 2, 'narrator', 'So they went home.'],
  ];
}

/** A small valid pack. Verses 6-7 of chapter 2 are a sensitive passage. */
export function buildTestPack(overrides: Partial<Pack> = {}): Pack {
  const { bookId = 'RUT', chapterCount = 3 } = overrides;
  const prefix = bookId.toLowerCase();
  const chapterNumbers = Array.from({ length: chapterCount }, (_, index) => index + 1);
  const placeNames = { bethel: 'Bethel', [`${prefix}-well`]: 'The Well', [`${prefix}-ford`]: 'The Ford' };
  return {
    format: 1,
    bookId,
    title: `Book ${bookId}`,
    canonOrder: 8,
    version: 1,
    chapterCount,
    hasArtVariants: true,
    roles: [
      { id: 'narrator', name: 'Narrator', kind: 'narrator', about: 'Tells the story' },
      { id: 'god', name: 'God', kind: 'god', about: 'The LORD' },
      { id: 'traveler', name: 'Traveler', kind: 'character', about: 'On a journey' },
      { id: 'crowd', name: 'The town', kind: 'character', about: 'The neighbors', together: true },
    ],
    chapters: chapterNumbers.map((chapter) => ({ chapter, title: `Title ${chapter}`, intro: 'Intro.', talk: 'Why?' })),
    lines: chapterNumbers.flatMap((chapter) =>
      listLineTemplates(prefix).map(([verse, scene, roleId, text, fields], index) => ({
        chapter,
        index,
        roleId,
        text,
        verseRef: `${bookId} ${chapter}:${verse}`,
        unlockIds: [],
        illustrationId: `${prefix}-${chapter}-${scene}`,
        ...fields,
      })),
    ),
    scenes: chapterNumbers.flatMap((chapter) =>
      [1, 2].map((scene) => ({
        id: `${prefix}-${chapter}-${scene}`,
        chapter,
        title: `Scene ${scene}`,
        alt: 'A road.',
        focus: [0.5, 0.5],
      })),
    ),
    notes: chapterCount < 2 ? [] : [{ verseRef: `${bookId} 2:6-7`, kind: 'violent', summary: 'There was a fight.' }],
    words: [],
    places: Object.entries(placeNames).map(([id, name]) => ({
      id,
      name,
      x: 0.5,
      y: 0.5,
      kind: 'city',
      note: 'A place.',
      firstRef: `${bookId} 1:2`,
    })),
    treasures: [
      {
        id: `${prefix}-lamp`,
        name: 'The Lamp',
        imageId: `${prefix}-lamp-art`,
        verseRef: `${bookId} 1:5`,
        note: 'A lamp.',
      },
    ],
    questions: chapterNumbers.flatMap((chapter) =>
      [1, 2, 3, 4, 5].map((verse) => ({
        id: `${prefix}-${chapter}-q${verse}`,
        chapter,
        category: `Story ${bookId} ${chapter}`,
        value: verse * 100,
        prompt: `Question ${verse} of chapter ${chapter}?`,
        answer: 'Bethel',
        choices: ['Bethel', 'Moab', 'Egypt'],
        verseRef: `${bookId} ${chapter}:${verse}`,
      })),
    ),
    ...overrides,
  };
}

/** Pairs `bytes` with an index entry whose size and checksum match them. */
export function describeArchive(pack: Pack, bytes: Uint8Array<ArrayBuffer>): PackArchive {
  const { bookId, title, canonOrder, version, chapterCount } = pack;
  const fileFields = { sizeBytes: bytes.byteLength, sha256: computeSha256(bytes), url: `${bookId}-${version}.zip` };
  return { pack, bytes, entry: { bookId, title, canonOrder, version, chapterCount, ...fileFields } };
}

/** Each picture's content is its own name. `fileOverrides` adds or replaces entries; null removes one. */
export function buildPackArchive(
  pack: Pack = buildTestPack(),
  fileOverrides: Record<string, Uint8Array | string | null> = {},
): PackArchive {
  const artFiles = Object.fromEntries(listRequiredArtNames(pack).map((artName) => [getArtPath(artName), artName]));
  const entries = Object.entries<Uint8Array | string | null>({
    'pack.json': JSON.stringify(pack),
    ...artFiles,
    ...fileOverrides,
  }).flatMap(([entryPath, content]) =>
    content === null ? [] : [[entryPath, typeof content === 'string' ? strToU8(content) : content]],
  );
  return describeArchive(pack, new Uint8Array(zipSync(Object.fromEntries(entries), { mtime: '2026-01-01', level: 1 })));
}

export function buildCatalogBook({ pack, entry }: PackArchive): CatalogBook {
  return {
    ...entry,
    cover: pack.scenes[0],
    places: pack.places,
    treasures: pack.treasures,
    journeys: pack.journeys ?? [],
  };
}

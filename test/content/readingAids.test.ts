import { describe, expect, it } from 'vitest';
import { hasVerseOverlap, parseVerseRef } from '../../rules/verseRef';
import { lines, packs } from './builtContent';

const EVERYDAY_NAMES = new Set(
  `Aaron Abraham Adam Almighty Amen Anna Banner Ben Benjamin Beth Dan David Deborah Edna Egypt Egyptian Egyptians Eve Ham
  Hebrew Hebrews Israel Israelite Israelites Jacob Jonah Jonathan Jordan Joseph Joshua Judith Meeting Michael Moses Nile
  Noah Nod Passover Rachel Ruth Sabbath Sabbaths Samson Sarah Seth`.split(/\s+/),
);

const words = packs.flatMap((pack) => pack.words);
const noteRanges = packs.flatMap((pack) => pack.notes).map((note) => parseVerseRef(note.verseRef));

describe('hard words', () => {
  it('respells every name that is not everyday English', () => {
    const lowercaseWords = new Set(lines.flatMap((line) => line.text.match(/\b[a-z]+\b/g) ?? []));
    const respelledWords = new Set(words.filter((entry) => entry.say).map((entry) => entry.word));
    const names = new Set(lines.flatMap((line) => line.text.match(/(?<=[a-z,][ -])[A-Z][a-z]+/g) ?? []));
    const hardNames = [...names].filter((name) => !EVERYDAY_NAMES.has(name) && !lowercaseWords.has(name.toLowerCase()));
    expect(hardNames.filter((name) => !respelledWords.has(name))).toEqual([]);
  });

  it('marks one stressed syllable in each respelling', () => {
    expect(words.filter(({ say }) => say && !/^([a-z]+-)*[A-Z]+(-[a-z]+)*$/.test(say))).toEqual([]);
  });

  it('defines at least 200 words', () => {
    expect(new Set(words.filter((entry) => entry.meaning).map((entry) => entry.word)).size).toBeGreaterThanOrEqual(200);
  });
});

describe('passages for grown-ups', () => {
  it.each([
    'GEN 19:5',
    'GEN 19:33',
    'GEN 34:2',
    'GEN 38:9',
    'LEV 15:16',
    'LEV 18:7',
    'LEV 20:15',
    'NUM 25:8',
    'NUM 31:17',
    'DEU 22:25',
    'DEU 28:53',
    'JDG 3:22',
    'JDG 19:25',
    'JDG 19:29',
  ])('include %s', (verseRef) => {
    expect(noteRanges.some((range) => hasVerseOverlap(range, parseVerseRef(verseRef)))).toBe(true);
  });

  it('include every verse with explicit vocabulary', () => {
    const explicitLines = lines.filter((line) => /prostitut|\bsex|\brape|\bsemen|testicle|foreskin/i.test(line.text));
    const unmarkedLines = explicitLines.filter(
      (line) => !noteRanges.some((range) => hasVerseOverlap(range, parseVerseRef(line.verseRef))),
    );
    expect(unmarkedLines.map((line) => line.verseRef)).toEqual([]);
  });

  it('cover under a tenth of the verses', () => {
    const notedVerseCount = noteRanges.reduce((total, range) => total + range.lastVerse - range.firstVerse + 1, 0);
    expect(notedVerseCount).toBeLessThan(new Set(lines.map((line) => line.verseRef)).size / 10);
  });
});

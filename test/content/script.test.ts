import { describe, expect, it } from 'vitest';
import { getBook } from '../../pipeline/content/books';
import { verifyLines } from '../../pipeline/script/verifyLines';
import { loadBookVerses } from '../../pipeline/source/loadBookVerses';
import { countWords } from '../../rules/readingTime';
import { shouldSkipBook } from '../support/builtPacks';
import { getLinesOfVerse, lines, listDuplicates, packs } from './builtContent';

const listSpeakers = (verseRef) => [...new Set(getLinesOfVerse(verseRef).map((line) => line.roleId))];
const getVerseText = (verseRef) =>
  getLinesOfVerse(verseRef)
    .map((line) => line.text)
    .join(' ');

describe.each(packs)('$title', (pack) => {
  it('holds every word of its source once, in order, under its own verse', () => {
    expect(() => verifyLines(pack.bookId, loadBookVerses(getBook(pack.bookId)), pack.lines)).not.toThrow();
  });

  it('gives each chapter its own title', () => {
    expect(listDuplicates(pack.chapters.map((chapter) => chapter.title))).toEqual([]);
  });
});

describe('the script', () => {
  it('has no line over 40 words', () => {
    expect(lines.filter((line) => countWords(line.text) > 40)).toEqual([]);
  });

  it('has no line without a word', () => {
    expect(lines.filter((line) => !/\w/.test(line.text))).toEqual([]);
  });

  it('has at least 800 directions', () => {
    expect(lines.filter((line) => line.direction).length).toBeGreaterThanOrEqual(800);
  });

  it('has no catch-all role', () => {
    expect(
      packs.flatMap((pack) => pack.roles).filter((role) => /^(Speaker|Voice|Someone|Man|Woman)$/.test(role.name)),
    ).toEqual([]);
  });

  it.each([
    ['GEN 1:5', ['narrator']],
    ['GEN 3:4', ['narrator', 'serpent']],
    ['GEN 22:7', ['narrator', 'isaac', 'abraham']],
    ['GEN 22:11', ['narrator', 'angel-of-the-lord', 'abraham']],
    ['EXO 3:4', ['narrator', 'god', 'moses']],
    ['EXO 26:1', ['god']],
    ['DEU 5:7', ['moses']],
    ['DEU 6:4', ['moses']],
    ['DEU 27:16', ['moses', 'israelites']],
    ['DEU 34:5', ['narrator']],
  ])('gives %s to %j', (verseRef, expectedSpeakers) => {
    expect(listSpeakers(verseRef)).toEqual(expectedSpeakers);
  });

  it('removes the outer quotation marks that reopen in EXO 16:16', () => {
    expect(getVerseText('EXO 16:16')).toMatch(/^This is the thing [^“”]+$/);
  });

  it('labels Abraham as Abram before Genesis 17, and only then', () => {
    const abrahamLines = lines.filter((line) => line.roleId === 'abraham');
    expect(abrahamLines.map((line) => line.label)).toEqual(
      abrahamLines.map((line) => (line.chapter < 17 ? 'Abram' : undefined)),
    );
  });
});

describe('the divine name', () => {
  it('is always adapted', () => {
    expect(lines.filter((line) => /\b(Yahweh|Yah|(the|O) the LORD)\b/i.test(line.text))).toEqual([]);
  });

  it.each([
    ['GEN 15:2', 'Lord GOD,'],
    ['GEN 22:14', '“The LORD Will Provide”'],
    ['EXO 28:36', 'HOLY TO THE LORD'],
    ['EXO 32:11', 'the LORD his God, and said, LORD,'],
    ['NUM 10:35', 'Rise up, O LORD,'],
  ])('reads in %s as "%s"', (verseRef, expectedText) => {
    expect(getVerseText(verseRef)).toContain(expectedText);
  });
});

describe.skipIf(shouldSkipBook('TOB'))('Tobit', () => {
  it('completes the 250 chapters', () => {
    expect(packs.flatMap((pack) => pack.chapters)).toHaveLength(250);
  });

  it('completes the 7,453 verses', () => {
    expect(new Set(lines.map((line) => line.verseRef)).size).toBe(7453);
  });

  it.each([
    ['TOB 1:2', ['narrator']],
    ['TOB 1:3', ['tobit']],
    ['TOB 2:14', ['tobit', 'anna']],
    ['TOB 3:7', ['narrator']],
    ['TOB 4:2', ['narrator', 'tobit']],
    ['TOB 5:8', ['narrator', 'raphael', 'tobias', 'tobit']],
    ['TOB 8:18', ['narrator']],
    ['TOB 9:5', ['narrator']],
  ])('gives %s to %j', (verseRef, expectedSpeakers) => {
    expect(listSpeakers(verseRef)).toEqual(expectedSpeakers);
  });
});

import { describe, expect, it } from 'vitest';
import { hasVerseOverlap, parseVerseRef } from '../../rules/verseRef';

describe('parseVerseRef', () => {
  it('parses one verse', () => {
    expect(parseVerseRef('GEN 3:1')).toEqual({ bookId: 'GEN', chapter: 3, firstVerse: 1, lastVerse: 1 });
  });

  it('parses a range', () => {
    expect(parseVerseRef('GEN 10:15-18')).toEqual({ bookId: 'GEN', chapter: 10, firstVerse: 15, lastVerse: 18 });
  });

  it('rejects another format', () => {
    expect(() => parseVerseRef('Genesis 3')).toThrow('Invalid verseRef "Genesis 3"');
  });
});

describe('hasVerseOverlap', () => {
  it.each([
    ['GEN 10:15', true],
    ['GEN 10:18-20', true],
    ['GEN 10:19', false],
    ['GEN 11:15', false],
    ['EXO 10:15', false],
  ])('of GEN 10:15-18 and %s is %s', (verseRef, expected) => {
    expect(hasVerseOverlap(parseVerseRef('GEN 10:15-18'), parseVerseRef(verseRef))).toBe(expected);
  });
});

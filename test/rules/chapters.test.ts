import { describe, expect, it } from 'vitest';
import { mapLineIndex } from '../../rules/lineMapping';
import { findNextChapter } from '../../rules/nextChapter';

describe('findNextChapter', () => {
  const books = [
    { bookId: 'GEN', chapterCount: 2, status: 'installed' },
    { bookId: 'EXO', chapterCount: 1, status: 'notInstalled' },
    { bookId: 'RUT', chapterCount: 2, status: 'installed' },
  ] as const;

  it.each([
    ['starts at the first chapter', [], 'GEN 1'],
    ['follows the chapter completed last', ['GEN 1', 'RUT 1'], 'RUT 2'],
    ['passes over a book that is not installed', ['GEN 1', 'GEN 2'], 'RUT 1'],
    ['wraps around to an unread chapter', ['GEN 1', 'RUT 1', 'RUT 2'], 'GEN 2'],
    ['offers a download once every installed chapter is read', ['GEN 1', 'GEN 2', 'RUT 1', 'RUT 2'], 'EXO 1'],
    ['reads on when everything is read', ['GEN 2', 'EXO 1', 'RUT 1', 'RUT 2', 'GEN 1'], 'GEN 2'],
  ])('%s', (_, completedRefs, expected) => {
    const progress = completedRefs.map((ref, index) => ({
      bookId: ref.slice(0, 3),
      chapter: Number(ref.slice(4)),
      lastCompletedAt: `2026-03-0${index + 1}T00:00:00.000Z`,
    }));
    const { bookId, chapter } = findNextChapter(books, progress);
    expect(`${bookId} ${chapter}`).toBe(expected);
  });
});

describe('mapLineIndex', () => {
  it.each([
    ['an unchanged chapter', [1, 2, 2, 3], [1, 2, 2, 3], [0, 1, 2, 3]],
    ['a split verse', [1, 2, 3], [1, 1, 2, 2, 3], [0, 2, 4]],
    ['joined lines', [1, 1, 1, 2], [1, 2], [0, 0, 0, 1]],
    ['a verse merged into the one before', [1, 2, 3], [1, 1, 3], [0, 1, 2]],
  ])('maps %s', (_, oldVerses, newVerses, expected) => {
    expect(oldVerses.map((_, index) => mapLineIndex(oldVerses, newVerses, index))).toEqual(expected);
  });
});

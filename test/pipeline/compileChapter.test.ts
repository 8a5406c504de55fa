import { describe, expect, it } from 'vitest';
import { compileChapter } from '../../pipeline/chapter/compileChapter';
import { getBook, listBooks } from '../../pipeline/content/books';
import { loadRoles } from '../../pipeline/content/cast';
import { readChapterFile } from '../../pipeline/content/chapterFile';
import { loadBookVerses } from '../../pipeline/source/loadBookVerses';

const book = getBook('RUT');
const file = readChapterFile(book, 1);
const input = { bookId: 'RUT', chapter: 1, bookVerses: loadBookVerses(book), rolesById: loadRoles(listBooks()) };

describe('compileChapter', () => {
  it.each([
    ['an unknown role', { speeches: file.speeches.replace('| ruth |', '| rooth |') }, /^RUT 1:16: role "rooth"/],
    ['a scene over 450 words', { scenes: [file.scenes[0], { ...file.scenes[1], from: 2 }] }, /^RUT 1:2: the scene has/],
    ['lines before the first scene', { scenes: file.scenes.slice(1) }, /^RUT 1:1: the first scene/],
    ['an echo that is not in its verse', { echoes: '3 I will go' }, /^RUT 1:3: no line/],
    [
      'a question from a passage for grown-ups',
      { notes: '22 | violent | A summary.' },
      /^RUT 1:22: questions must not/,
    ],
    ['an answer that is not in its verse', { questions: '100 | 3 | Who? | Boaz | Lot | Eve' }, /^RUT 1:3: the answer/],
    [
      'a missing question value',
      { questions: '100 | 3 | Who? | Elimelech | Lot | Eve' },
      /no question has the value 200/,
    ],
    ['a quotation that names its speaker', { quotations: '20 Don’t call ... Naomi' }, /^RUT 1:20: .*names its speaker/],
    ['a puzzle word that is not in its verse', { puzzleWords: '3 Boaz | A farmer' }, /^RUT 1:3: puzzle word/],
    [
      'a note past the last verse',
      { notes: '22-23 | violent | A summary.' },
      /^RUT 1:23: the source has no such verse/,
    ],
  ])('rejects %s', (_name, change, expectedMessage) => {
    expect(() => compileChapter({ ...input, file: { ...file, ...change } })).toThrow(expectedMessage);
  });
});

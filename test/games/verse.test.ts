import { expect, it } from 'vitest';
import { extractVerseText, findVerseScene } from '../../rules/games/verse';
import { extractChapterText, extractGameContent } from '../../rules/packChapters';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';

it('puts speech in quotation marks', () => {
  const chapterText = extractChapterText(readBuiltPack('GEN'), 1);
  expect(extractVerseText(chapterText, 'GEN 1:3')).toMatch(/^God said, “[^“”]+light,” and [^“”]+$/);
});

it.each(readPackIndex())('reveals a verse, and no sensitive scene, for every answer in $title', ({ bookId }) => {
  const pack = readBuiltPack(bookId);
  for (const { chapter } of pack.chapters) {
    const chapterText = extractChapterText(pack, chapter);
    const { questions, quotations, scenes } = extractGameContent(pack, chapterText);
    for (const { verseRef } of [...questions, ...quotations]) {
      expect(extractVerseText(chapterText, verseRef), verseRef).not.toBe('');
      expect([...scenes, null], verseRef).toContain(findVerseScene(chapterText, verseRef));
    }
  }
});

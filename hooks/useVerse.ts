import { useTranslation } from 'react-i18next';
import { extractVerseText, findVerseScene } from '../rules/games/verse';
import { getVerseLabel, parseVerseRef } from '../rules/verseRef';
import type { Scene } from '../types/pack';
import { useBookTitle } from './useBookTitle';
import { useSubscribedQuery } from './useServiceQuery';

interface Verse {
  bookId: string;
  reference: string;
  text: string;
  scene: Scene | null;
}

/** Null while it loads. A verse whose book was deleted has no text or scene. */
export function useVerse(verseRef: string): Verse | null {
  const { t } = useTranslation('games');
  const { bookId, chapter } = parseVerseRef(verseRef);
  const book = useBookTitle(bookId);
  const { data: chapterText, hasError } = useSubscribedQuery({
    key: [bookId, chapter],
    topics: ['content'],
    load: ({ content }) => content.loadChapter(bookId, chapter),
  });
  if (!chapterText && !hasError) return null;
  return {
    bookId,
    reference: t('verseRef', { book, verse: getVerseLabel(verseRef) }),
    text: chapterText ? extractVerseText(chapterText, verseRef) : '',
    scene: chapterText ? findVerseScene(chapterText, verseRef) : null,
  };
}

import { useTranslation } from 'react-i18next';
import { extractVerseText, findVerseScene } from '../rules/games/verse';
import { parseVerseRef } from '../rules/verseRef';
import type { Scene } from '../types/pack';
import { useSubscribedQuery } from './useServiceQuery';
import { useBooks } from './useServiceSnapshot';

interface Verse {
  bookId: string;
  reference: string;
  text: string;
  scene: Scene | null;
}

export function useBookTitle(bookId: string): string {
  return useBooks().find((book) => book.bookId === bookId)?.title ?? bookId;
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
    reference: t('verseRef', { book, verse: verseRef.split(' ')[1] }),
    text: chapterText ? extractVerseText(chapterText, verseRef) : '',
    scene: chapterText ? findVerseScene(chapterText, verseRef) : null,
  };
}

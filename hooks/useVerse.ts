import { useTranslation } from 'react-i18next';
import { extractVerseText } from '../rules/games/verseText';
import { parseVerseRef } from '../rules/verseRef';
import { useSubscribedQuery } from './useServiceQuery';
import { useBooks } from './useServiceSnapshot';

export function useBookTitle(bookId: string): string {
  return useBooks().find((book) => book.bookId === bookId)?.title ?? bookId;
}

/** `text` is empty while it loads, and when the book is not installed. */
export function useVerse(verseRef: string): { reference: string; text: string } {
  const { t } = useTranslation('games');
  const { bookId, chapter } = parseVerseRef(verseRef);
  const book = useBookTitle(bookId);
  const { data: text = '' } = useSubscribedQuery({
    key: [verseRef],
    topics: ['content'],
    load: async ({ content }) => extractVerseText(await content.loadChapter(bookId, chapter), verseRef),
  });
  return { reference: t('verseRef', { book, verse: verseRef.split(' ')[1] }), text };
}

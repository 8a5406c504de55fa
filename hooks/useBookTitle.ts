import { useBooks } from './useServiceSnapshot';

export function useBookTitleLookup(): (bookId: string) => string {
  const books = useBooks();
  return (bookId) => books.find((book) => book.bookId === bookId)?.title ?? bookId;
}

export function useBookTitle(bookId: string): string {
  const getBookTitle = useBookTitleLookup();
  return getBookTitle(bookId);
}

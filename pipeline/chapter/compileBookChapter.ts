import type { Role } from '../../types/pack';
import type { Book } from '../content/books';
import { readChapterFile } from '../content/chapterFile';
import { loadBookVerses } from '../source/loadBookVerses';
import { compileChapter, type CompiledChapter } from './compileChapter';

/** Reads a chapter's file and text from disk and compiles them. */
export const compileBookChapter = (book: Book, chapter: number, rolesById: Map<string, Role>): CompiledChapter =>
  compileChapter({
    bookId: book.bookId,
    chapter,
    file: readChapterFile(book, chapter),
    bookVerses: loadBookVerses(book),
    rolesById,
  });

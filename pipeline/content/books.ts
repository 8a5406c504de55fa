import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Type, type Static } from '@sinclair/typebox';
import { CONTENT_DIRECTORY } from '../paths';
import { ContentError } from './contentError';
import { readYamlFile } from './readYamlFile';

const BookFileSchema = Type.Object(
  {
    title: Type.String(),
    canonOrder: Type.Integer(),
    version: Type.Integer(),
    source: Type.Union([Type.Literal('npm'), Type.Literal('sword')]),
    /** For a SWORD source: the first 16 hexadecimal digits of the SHA-256 of the annotated text. */
    edition: Type.Optional(Type.String()),
    summary: Type.String(),
    /** A verse whose scene is the book's cover. */
    cover: Type.String({ pattern: '^\\d+:\\d+$' }),
    /** True when the pack ships inside the app. */
    bundled: Type.Optional(Type.Boolean()),
  },
  { additionalProperties: false },
);

export interface Book extends Static<typeof BookFileSchema> {
  bookId: string;
  directory: string;
}

/** Lists, in canon order, every subdirectory of `contentDirectory` that has a `book.yaml`. */
export function listBooks(contentDirectory: string = CONTENT_DIRECTORY): Book[] {
  return readdirSync(contentDirectory)
    .map((bookId) => ({ bookId, directory: path.join(contentDirectory, bookId) }))
    .filter(({ directory }) => existsSync(path.join(directory, 'book.yaml')))
    .map((book) => ({ ...book, ...readYamlFile(path.join(book.directory, 'book.yaml'), BookFileSchema) }))
    .sort((first, second) => first.canonOrder - second.canonOrder);
}

export function getBook(bookId: string): Book {
  const books = listBooks();
  const book = books.find((candidate) => candidate.bookId === bookId.toUpperCase());
  if (!book)
    throw new ContentError(bookId, `unknown book id; expected one of ${books.map((known) => known.bookId).join(' ')}`);
  return book;
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { Type, type Static } from '@sinclair/typebox';
import type { Book } from './books';
import { readYamlFile } from './readYamlFile';

const SceneEntrySchema = Type.Object(
  {
    from: Type.Integer(),
    title: Type.String({ maxLength: 36 }),
    alt: Type.String(),
    event: Type.Optional(Type.Boolean()),
    picture: Type.String(),
  },
  { additionalProperties: false },
);

// The string blocks hold rows of `|`-separated cells; docs/adding-a-book.md lists their columns.
const ChapterFileSchema = Type.Object(
  {
    title: Type.String({ maxLength: 36 }),
    story: Type.String({ maxLength: 28 }),
    intro: Type.String({ maxLength: 240 }),
    talk: Type.String({ maxLength: 180 }),
    speeches: Type.Optional(Type.String()),
    storyteller: Type.Optional(Type.String()),
    notes: Type.Optional(Type.String()),
    scenes: Type.Array(SceneEntrySchema, { minItems: 2 }),
    echoes: Type.String(),
    questions: Type.String(),
    quotations: Type.Optional(Type.String()),
    puzzleWords: Type.Optional(Type.String()),
  },
  { additionalProperties: false },
);

export type SceneEntry = Static<typeof SceneEntrySchema>;
export type ChapterFile = Static<typeof ChapterFileSchema>;

const getChapterFilePath = (book: Book, chapter: number): string =>
  path.join(book.directory, `${String(chapter).padStart(2, '0')}.yaml`);

export const hasChapterFile = (book: Book, chapter: number): boolean => existsSync(getChapterFilePath(book, chapter));

export const readChapterFile = (book: Book, chapter: number): ChapterFile =>
  readYamlFile(getChapterFilePath(book, chapter), ChapterFileSchema);

/** Lists the chapters from 1 up to the first that has no file, so that a book in progress can be tried. */
export function listAuthoredChapters(book: Book): number[] {
  const chapters: number[] = [];
  while (hasChapterFile(book, chapters.length + 1)) chapters.push(chapters.length + 1);
  return chapters;
}

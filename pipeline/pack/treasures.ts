import { existsSync } from 'node:fs';
import path from 'node:path';
import { Type } from '@sinclair/typebox';
import { hasVerseOverlap, parseVerseRef } from '../../rules/verseRef';
import type { ScriptLine, Treasure } from '../../types/pack';
import type { Book } from '../content/books';
import { ContentError } from '../content/contentError';
import { readYamlFile } from '../content/readYamlFile';
import { findWords } from '../script/excerpt';

const TreasuresFileSchema = Type.Array(
  Type.Object(
    {
      id: Type.String(),
      name: Type.String(),
      verse: Type.String({ pattern: '^\\d+:\\d+$' }),
      words: Type.String(),
      note: Type.String(),
    },
    { additionalProperties: false },
  ),
);

/** Returns the book's treasures, and adds each one's id to the `unlockIds` of the line that names it. */
export function assignTreasures(book: Book, lines: ScriptLine[]): Treasure[] {
  const filePath = path.join(book.directory, 'treasures.yaml');
  if (!existsSync(filePath)) return [];

  const authoredChapters = new Set(lines.map((line) => line.chapter));
  const entries = readYamlFile(filePath, TreasuresFileSchema).filter(({ verse }) =>
    authoredChapters.has(parseInt(verse, 10)),
  );
  return entries.map(({ id, name, verse, words, note }) => {
    const verseRef = `${book.bookId} ${verse}`;
    const range = parseVerseRef(verseRef);
    const verseLines = lines.filter((line) => hasVerseOverlap(parseVerseRef(line.verseRef), range));
    const namingLine = verseLines.find((line) => findWords(line.text, words).length > 0);
    if (!namingLine) throw new ContentError(verseRef, `no line holds the words "${words}" of treasure "${id}"`);
    namingLine.unlockIds.push(id);
    return { id, name, imageId: `treasure-${id}`, verseRef, note };
  });
}

// npm run script -- text|lines|check BOOK [CHAPTERS]
import type { ScriptLine } from '../../types/pack';
import { compileBookChapter } from '../chapter/compileBookChapter';
import { listSpeakerIds, type CompiledChapter } from '../chapter/compileChapter';
import { getBook, listBooks, type Book } from '../content/books';
import { loadRoles } from '../content/cast';
import { hasChapterFile } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { createChapterText, PARAGRAPH_SEPARATOR } from '../script/chapterText';
import { scanQuotations } from '../script/quotationMarks';
import { loadBookVerses } from '../source/loadBookVerses';
import { countWords } from '../../rules/readingTime';
import { reportContentError, runCommand } from './runCommand';
import { selectChapters } from './selectChapters';

/** Prints each verse with the chapter's running word count, and the speeches that its marks give in ⟦brackets⟧. */
function printText(book: Book, chapter: number): void {
  const { text, verses } = createChapterText(book.bookId, chapter, loadBookVerses(book));
  const characters = text.split('');
  for (const { start, end } of scanQuotations(text).quotations) {
    characters[start] = `⟦${characters[start]}`;
    characters[end - 1] += '⟧';
  }
  console.log(`\n# ${book.bookId} ${chapter} (${countWords(text)} words)`);
  for (const { verse, start, end } of verses) {
    const verseText = characters
      .slice(start, end)
      .join('')
      .replaceAll(PARAGRAPH_SEPARATOR, ' ')
      .replaceAll('\n', ' / ');
    console.log(`${verse} ${verseText} [${countWords(text.slice(0, end))}]`);
  }
}

function formatSpeaker(line: ScriptLine): string {
  return `${listSpeakerIds(line).join('+').toUpperCase()}${line.label ? ` as ${line.label}` : ''}${line.cue ? ' (cue)' : ''}`;
}

/** Prints the script with one paragraph for each change of speaker. */
function printLines({ chapter, lines }: CompiledChapter): void {
  const parts = lines.map((line, index) => {
    const previous: ScriptLine | undefined = lines[index - 1];
    const speaker = previous && formatSpeaker(previous) === formatSpeaker(line) ? '' : `\n${formatSpeaker(line)}:`;
    const verse = previous?.verseRef === line.verseRef ? '' : ` [${line.verseRef.split(':')[1]}]`;
    return `${speaker}${verse}${line.direction ? ` {${line.direction}}` : ''} ${line.text.replaceAll('\n', ' / ')}`;
  });
  console.log(`\n# ${chapter.chapter}. ${chapter.title}${parts.join('')}`);
}

function printTotals(chapters: CompiledChapter[]): void {
  const lines = chapters.flatMap((chapter) => chapter.lines);
  const scenes = chapters.flatMap((chapter) => chapter.scenes);
  const directionCount = lines.filter((line) => line.direction).length;
  console.log(
    `${chapters.length} valid chapters, ${lines.length} lines, ${directionCount} directions, ${scenes.length} scenes`,
  );
}

/** Compiles the chapters that have a file, reporting each chapter's first fault. */
function compileValidChapters(book: Book, chapters: number[]): CompiledChapter[] {
  const rolesById = loadRoles(listBooks());
  const compiled: CompiledChapter[] = [];
  for (const chapter of chapters.filter((candidate) => hasChapterFile(book, candidate))) {
    try {
      compiled.push(compileBookChapter(book, chapter, rolesById));
    } catch (error) {
      reportContentError(error);
    }
  }
  return compiled;
}

void runCommand(([mode, bookId, range]) => {
  if (!['text', 'lines', 'check'].includes(mode) || !bookId)
    throw new ContentError('usage', 'npm run script -- text|lines|check GEN [1-3]');
  const book = getBook(bookId);
  const chapters = selectChapters(book, range);
  if (mode === 'text') chapters.forEach((chapter) => printText(book, chapter));
  else if (mode === 'lines') compileValidChapters(book, chapters).forEach(printLines);
  else printTotals(compileValidChapters(book, chapters));
});

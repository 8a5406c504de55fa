import type { Chapter, PassageNote, PuzzleWord, Question, Quotation, Role, ScriptLine } from '../../types/pack';
import type { ChapterFile } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { buildLines } from '../script/buildLines';
import { createChapterText } from '../script/chapterText';
import { resolveSpeeches } from '../script/speeches';
import { verifyLines } from '../script/verifyLines';
import type { Verse } from '../source/verse';
import type { ChapterContext } from './chapterContext';
import { assignEchoes } from './echoes';
import { compileNotes } from './notes';
import { compilePuzzleWords } from './puzzleWords';
import { compileQuestions } from './questions';
import { compileQuotations } from './quotations';
import { assignScenes, type CompiledScene } from './scenes';

export interface ChapterInput {
  bookId: string;
  chapter: number;
  file: ChapterFile;
  bookVerses: Verse[];
  rolesById: Map<string, Role>;
}

export interface CompiledChapter {
  chapter: Chapter;
  lines: ScriptLine[];
  scenes: CompiledScene[];
  notes: PassageNote[];
  questions: Question[];
  quotations: Quotation[];
  puzzleWords: PuzzleWord[];
}

export const listSpeakerIds = (line: ScriptLine): string[] => [line.roleId, ...(line.withRoleIds ?? [])];

/** Joins a chapter's text with its annotations. Throws a `ContentError` that names the verse of the first fault. */
export function compileChapter({ bookId, chapter, file, bookVerses, rolesById }: ChapterInput): CompiledChapter {
  const verses = bookVerses.filter((verse) => verse.chapter === chapter);
  const chapterText = createChapterText(bookId, chapter, verses);
  const speeches = resolveSpeeches(file.speeches, chapterText);
  const lines = buildLines(file, chapterText, speeches);
  verifyLines(bookId, verses, lines);
  for (const line of lines) {
    const unknownId = listSpeakerIds(line).find((roleId) => !rolesById.has(roleId));
    if (unknownId) throw new ContentError(line.verseRef, `role "${unknownId}" is in no cast.yaml`);
  }

  const { notes, notedVerses } = compileNotes(file.notes, chapterText);
  const context: ChapterContext = { file, chapterText, speeches, lines, notedVerses };
  const scenes = assignScenes(context);
  assignEchoes(context);
  return {
    chapter: { chapter, title: file.title, intro: file.intro, talk: file.talk, story: file.story },
    lines,
    scenes,
    notes,
    questions: compileQuestions(context),
    quotations: compileQuotations(context, scenes, rolesById),
    puzzleWords: compilePuzzleWords(context),
  };
}

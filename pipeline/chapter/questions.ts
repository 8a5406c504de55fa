import type { Question } from '../../types/pack';
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { createSeededRandom } from '../random';
import { getVerseSpan } from '../script/chapterText';
import { parseExcerpt } from '../script/excerpt';
import { createContentId, getChildSafeVerseRef, type ChapterContext } from './chapterContext';

const QUESTION_VALUES = [100, 200, 300, 400, 500];
const MIN_WRONG_CHOICE_COUNT = 2;
const STOP_WORDS = new Set([
  'a',
  'an',
  'the',
  'and',
  'of',
  'to',
  'in',
  'on',
  'his',
  'her',
  'their',
  'it',
  'he',
  'they',
  's',
]);

const listSignificantWords = (text: string): string[] =>
  (text.toLowerCase().match(/\w+/g) ?? []).filter((word) => !STOP_WORDS.has(word));

function compileQuestion(cells: string[], id: string, context: ChapterContext): Question {
  const { chapterText, file } = context;
  const [valueCell, verses = '', prompt, answer, ...wrongChoices] = cells;
  const excerpt = parseExcerpt(verses, chapterText);
  const verseRef = getChildSafeVerseRef(context, excerpt, 'questions');
  if (wrongChoices.length < MIN_WRONG_CHOICE_COUNT || new Set([answer, ...wrongChoices]).size <= wrongChoices.length) {
    throw new ContentError(
      verseRef,
      `a question needs an answer and ${MIN_WRONG_CHOICE_COUNT} or more distinct wrong choices`,
    );
  }

  const { start } = getVerseSpan(chapterText, excerpt.firstVerse);
  const { end } = getVerseSpan(chapterText, excerpt.lastVerse);
  const verseWords = new Set(listSignificantWords(chapterText.text.slice(start, end)));
  if (!listSignificantWords(answer).some((word) => verseWords.has(word))) {
    throw new ContentError(verseRef, `the answer "${answer}" shares no word with the cited verse`);
  }

  const answerIndex = Math.floor(createSeededRandom(id)() * (wrongChoices.length + 1));
  const choices = wrongChoices.toSpliced(answerIndex, 0, answer);
  return {
    id,
    chapter: chapterText.chapter,
    category: file.story,
    value: Number(valueCell),
    prompt,
    answer,
    choices,
    verseRef,
  };
}

/** Compiles the rows `value | verses | prompt | answer | wrong | wrong | wrong`. */
export function compileQuestions(context: ChapterContext): Question[] {
  const { chapterText, file } = context;
  const questions = parseRows(file.questions).map((cells, index) =>
    compileQuestion(cells, createContentId(chapterText, `q${index + 1}`), context),
  );
  const missingValue = QUESTION_VALUES.find((value) => !questions.some((question) => question.value === value));
  if (missingValue)
    throw new ContentError(`${chapterText.bookId} ${chapterText.chapter}`, `no question has the value ${missingValue}`);
  return questions;
}

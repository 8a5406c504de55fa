import type { ScriptLine } from '../../types/pack';
import { sortBy, sumBy } from '../collections';
import type { MeasuredLine } from './script';
import { groupIntoSentences } from './turns';

const MAX_EASY_DIFFICULTY = 14;
const MAX_EASY_PART_DIFFICULTY = 18;
const MAX_FALLBACK_DIFFICULTY = 24;

/** "Hadoram, Uzal, Diklah," is short but not easy. */
function isNameList({ words = [], wordCount }: MeasuredLine): boolean {
  return words.length > 1 && words.length >= wordCount / 2;
}

function isEasyLine(line: MeasuredLine): boolean {
  return line.difficulty <= MAX_EASY_DIFFICULTY && !isNameList(line);
}

/** A part that is easy on average may have a slightly harder line, so that a beginner gets to play a character. */
export function isEasyPart(partLines: MeasuredLine[]): boolean {
  return (
    partLines.every((line) => line.difficulty <= MAX_EASY_PART_DIFFICULTY) &&
    sumBy(partLines, (line) => line.difficulty) <= MAX_EASY_DIFFICULTY * partLines.length
  );
}

/** Easy lines that are whole sentences, in reading order, so that a beginner never takes over mid-sentence. */
export function listEasySentences(lines: MeasuredLine[], scriptLines: ScriptLine[]): MeasuredLine[] {
  return groupIntoSentences(lines, scriptLines)
    .filter((sentence) => sentence.length === 1)
    .flat()
    .filter(isEasyLine);
}

/** The lines acceptable for a beginner who would otherwise have none, easiest first. */
export function listFallbackLines(lines: MeasuredLine[]): MeasuredLine[] {
  return sortBy(
    lines.filter((line) => line.difficulty <= MAX_FALLBACK_DIFFICULTY),
    (line) => [Number(isNameList(line)), line.difficulty],
  );
}

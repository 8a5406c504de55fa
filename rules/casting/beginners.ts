import type { ScriptLine } from '../../types/pack';
import { sortBy } from './collections';
import type { MeasuredLine } from './script';
import { groupIntoSentences } from './turns';

const MAX_EASY_DIFFICULTY = 14;
const MAX_FALLBACK_DIFFICULTY = 24;

export function isEasyLine(line: MeasuredLine): boolean {
  return line.difficulty <= MAX_EASY_DIFFICULTY;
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
    (line) => [line.difficulty],
  );
}

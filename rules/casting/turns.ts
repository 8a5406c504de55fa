import type { ScriptLine } from '../../types/pack';
import { sumWords, type MeasuredLine } from './script';

/** Successive lines of one role that go to one reader. Other roles' lines may lie between them. */
export type LineGroup = MeasuredLine[];

/** About three sentences. */
export const MAX_TURN_WORDS = 60;
/** A sentence that reaches this length, such as a list of names, is split at the next line. */
const MAX_SENTENCE_WORDS = 80;
const SENTENCE_END_PATTERN = /[.!?][”’"')\]\s]*$/;

export function isSentenceEnd(line: ScriptLine): boolean {
  return SENTENCE_END_PATTERN.test(line.text);
}

/** Appends each group to the previous group of its role where `shouldMerge` holds. Keeps reading order. */
function mergeGroups(groups: LineGroup[], shouldMerge: (previous: LineGroup, next: LineGroup) => boolean): LineGroup[] {
  const mergedGroups: LineGroup[] = [];
  const lastGroupByRoleId = new Map<string, LineGroup>();
  for (const group of groups) {
    const previous = lastGroupByRoleId.get(group[0].roleId);
    if (previous && shouldMerge(previous, group)) {
      previous.push(...group);
    } else {
      const copy = [...group];
      mergedGroups.push(copy);
      lastGroupByRoleId.set(group[0].roleId, copy);
    }
  }
  return mergedGroups;
}

export function groupIntoSentences(lines: MeasuredLine[], scriptLines: ScriptLine[]): LineGroup[] {
  // Another role can end the sentence: "He said," is complete once the speech that it announces is.
  return mergeGroups(
    lines.map((line) => [line]),
    (sentence, [next]) =>
      sumWords(sentence) < MAX_SENTENCE_WORDS &&
      !scriptLines.slice(sentence[sentence.length - 1].index, next.index).some(isSentenceEnd),
  );
}

export function groupIntoTurns(sentences: LineGroup[], maxTurnWords: number): LineGroup[] {
  return mergeGroups(sentences, (turn, sentence) => sumWords(turn) + sumWords(sentence) <= maxTurnWords);
}

import { autoAssignCast, buildReadingPlan, DEFAULT_CASTING_OPTIONS, getChapterScript } from '../../rules/casting';

export const createSentence = (wordCount, ending = '.') => Array(wordCount).fill('word').join(' ') + ending;

/** Each row is `[roleId, text or word count, other line fields]`, and row `i` is verse `i + 1`. */
export function createScript(rows, noteRanges = []) {
  const lines = rows.map(([roleId, text, fields], index) => ({
    chapter: 1,
    index,
    roleId,
    text: typeof text === 'number' ? createSentence(text) : text,
    verseRef: `GEN 1:${index + 1}`,
    unlockIds: [],
    illustrationId: null,
    ...fields,
  }));
  const roles = lines
    .flatMap((line) => [line.roleId, ...(line.withRoleIds ?? [])])
    .map((id) => ({
      id,
      name: id,
      about: id,
      kind: id === 'narrator' || id === 'god' ? id : 'character',
      together: id === 'crowd',
    }));
  const notes = noteRanges.map((range) => ({
    verseRef: `GEN 1:${range}`,
    kind: 'violent',
    summary: `Summary ${range}.`,
  }));
  return getChapterScript({ lines, roles, notes }, 1);
}

export const repeatRows = (count, ...rows) => Array.from({ length: count }, () => rows).flat();

export const createReaders = (levelsById) => Object.entries(levelsById).map(([id, level]) => ({ id, level }));

export const createEqualReaders = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `r${index}`, level: 'confident' }));

export function createInput(script, readers, options = {}, history = {}) {
  return { script, readers, options: { ...DEFAULT_CASTING_OPTIONS, ...options }, history };
}

export const buildAutoPlan = (input) => buildReadingPlan(input, autoAssignCast(input));

export const listLineIndexes = (plan, readerId) =>
  plan.lines.flatMap((line, index) => (line.readerIds?.includes(readerId) ? index : []));

export const listKinds = (plan) => plan.lines.map((line) => line.kind);

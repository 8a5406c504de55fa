import type { CastingHistory, ChapterScript, Reader, ReaderHistory, ReadingPlan, RolePart } from '../../types/casting';
import { sortBy } from '../collections';
import { DEFAULT_CASTING_OPTIONS, listReadingLines, measureParts } from './script';

const ROTATION_FIELDS = ['lastNarratorAt', 'lastGodAt', 'lastLeadAt'] as const;
export type RotationField = (typeof ROTATION_FIELDS)[number];

/** Milliseconds since the epoch, or 0 for never. */
function getTimestamp(history: CastingHistory, reader: Reader, field: keyof ReaderHistory): number {
  const timestamp = history[reader.id]?.[field];
  return timestamp ? Date.parse(timestamp) : 0;
}

export function sortByLongestWait(readers: Reader[], history: CastingHistory): Reader[] {
  return sortBy(readers, (reader) => [getTimestamp(history, reader, 'lastReadAt')]);
}

/** Maps the ids of the rotating roles (Narrator, God and the lead, in that order) to their history fields. */
export function getRotationFields(parts: RolePart[]): Map<string, RotationField> {
  const roles = sortBy(parts, (part) => [-part.wordCount]).map((part) => part.role);
  const fields = new Map<string, RotationField>();
  ['narrator', 'god', 'character'].forEach((kind, index) => {
    const role = roles.find((candidate) => candidate.kind === kind && !candidate.together);
    if (role) fields.set(role.id, ROTATION_FIELDS[index]);
  });
  return fields;
}

/** A sort key that is lowest for the reader who is next in the rotation of `field`. */
export function getRotationKey(history: CastingHistory, reader: Reader, field: RotationField): number[] {
  // A guest never has history, and would otherwise always come first.
  // A tie goes to whoever is next as Narrator, which keeps the rotations from colliding.
  return [
    Number(reader.isGuest === true),
    getTimestamp(history, reader, field),
    getTimestamp(history, reader, 'lastNarratorAt'),
  ];
}

/** Returns `history` after a reading of `plan`. Crowd lines and echoes do not end a reader's wait. */
export function updateCastingHistory(
  history: CastingHistory,
  script: ChapterScript,
  plan: ReadingPlan,
  readAt: string,
): CastingHistory {
  const updatedHistory = { ...history };
  function setTimestamp(readerId: string, field: keyof ReaderHistory): void {
    updatedHistory[readerId] = { ...updatedHistory[readerId], [field]: readAt };
  }

  const speakerIds = new Set(plan.lines.flatMap((line) => (line.kind === 'spoken' ? line.readerIds : [])));
  for (const readerId of speakerIds) setTimestamp(readerId, 'lastReadAt');

  const startLineIndex = plan.lines.findIndex((line) => line.kind !== 'beforeStart');
  const lines = listReadingLines(script, { ...DEFAULT_CASTING_OPTIONS, startLineIndex }).filter((line) => !line.note);
  for (const [roleId, field] of getRotationFields(measureParts(script, lines))) {
    if (plan.principalReaderIds[roleId]) setTimestamp(plan.principalReaderIds[roleId], field);
  }
  return updatedHistory;
}

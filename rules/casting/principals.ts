import type { CastingInput, Reader, RolePart } from '../../types/casting';
import { Counter, findMinBy, sortBy } from '../collections';
import { isEasyPart } from './beginners';
import { listReplies } from './dialogue';
import { getRotationFields, getRotationKey } from './history';
import { filterByRole, type MeasuredLine } from './script';

/** A character stays in one voice up to this many even shares. */
const MAX_SINGLE_VOICE_SHARES = 1.4;
/** A part above this length, about two minutes, is shared as soon as it exceeds one even share, like the Narrator. */
const MONOLOGUE_WORDS = 260;

/** What Auto-assign divides, and among whom. Crowd lines and sensitive lines are excluded. */
export interface CastingScope {
  input: CastingInput;
  lines: MeasuredLine[];
  parts: RolePart[];
  /** Longest wait first. */
  primaryReaders: Reader[];
  /** Beginners who read beside more fluent readers. */
  beginners: Reader[];
  /** Words per primary reader. */
  evenShare: number;
}

/** Reader ids by role id. The first is the role's principal reader. */
export type DraftCast = Record<string, string[]>;

export function isLongPart({ input, evenShare }: CastingScope, part: RolePart): boolean {
  const maxShares = part.role.kind === 'narrator' || part.wordCount > MONOLOGUE_WORDS ? 1 : MAX_SINGLE_VOICE_SHARES;
  return input.options.shareLongParts && part.lineCount > 1 && part.wordCount > maxShares * evenShare;
}

/** Gives each part one reader. Parts in `pinnedIds` (reader ids by role id) keep theirs. */
export function assignPrincipals(scope: CastingScope, pinnedIds: Record<string, string>): DraftCast {
  const { input, lines, parts, primaryReaders, beginners, evenShare } = scope;
  const rotationFields = getRotationFields(parts);
  const jointRoleIds = lines.map((line) => line.roleIds).filter((roleIds) => roleIds.length > 1);
  const replyRoleIds = listReplies(input.script, lines).map((pair) => pair.flatMap((line) => line.roleIds));
  const cast: DraftCast = {};
  const wordCounts = new Counter();

  function countConflicts(roleIdGroups: string[][], roleId: string, reader: Reader): number {
    return roleIdGroups.filter((ids) => ids.includes(roleId) && ids.some((id) => cast[id]?.[0] === reader.id)).length;
  }

  function chooseReader(roleId: string, wordCount: number): Reader {
    const isEasy = isEasyPart(filterByRole(lines, roleId));
    const field = rotationFields.get(roleId);
    // A rotation needs a fixed order for ties, and the order by waiting time changes with every reading.
    const candidates = field ? input.readers.filter((reader) => primaryReaders.includes(reader)) : primaryReaders;
    return findMinBy(isEasy ? [...beginners, ...candidates] : candidates, (reader) => {
      const assignedWords = wordCounts.get(reader.id);
      return [
        countConflicts(jointRoleIds, roleId, reader),
        Number(assignedWords > 0),
        Math.max(0, assignedWords + wordCount - MAX_SINGLE_VOICE_SHARES * evenShare),
        countConflicts(replyRoleIds, roleId, reader),
        ...(field ? getRotationKey(input.history, reader, field) : []),
        assignedWords,
      ];
    });
  }

  // Pinned roles first, then the rotating roles in their order, then the rest from largest to smallest.
  const orderedParts = sortBy(parts, ({ role, wordCount }) => [
    Number(!pinnedIds[role.id]),
    ...(rotationFields.has(role.id) ? [0, 0] : [1, -wordCount]),
  ]);
  for (const part of orderedParts) {
    // Other readers absorb whatever the principal of a long part has no room for.
    const wordCount = isLongPart(scope, part) ? evenShare / 2 : part.wordCount;
    const readerId = pinnedIds[part.role.id] ?? chooseReader(part.role.id, wordCount).id;
    cast[part.role.id] = [readerId];
    wordCounts.add(readerId, wordCount);
  }
  return cast;
}

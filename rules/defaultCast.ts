import type { CastingHistory, ChapterScript, Reader } from '../types/casting';
import type { CastSetup } from '../types/reading';
import { autoAssignCast, DEFAULT_CASTING_OPTIONS } from './casting';

/** Auto-assigns `script` with all of `members` present, no guests and the default options. */
export function createDefaultCastSetup(script: ChapterScript, members: Reader[], history: CastingHistory): CastSetup {
  const options = DEFAULT_CASTING_OPTIONS;
  const cast = autoAssignCast({ script, readers: members, options, history });
  return { cast, options, memberIds: members.map(({ id }) => id), guests: [] };
}

import type { CastingHistory, CastingPreferences, ChapterScript, Reader } from '../types/casting';
import type { CastSetup } from '../types/reading';
import { autoAssignCast, DEFAULT_CASTING_OPTIONS } from './casting';

/** The whole chapter with all of `members` present, no guests and no role assigned. */
export function createUnassignedSetup(members: Reader[], { shareLongParts, speakCues }: CastingPreferences): CastSetup {
  const options = { ...DEFAULT_CASTING_OPTIONS, shareLongParts, speakCues };
  return { cast: {}, options, memberIds: members.map(({ id }) => id), guests: [] };
}

/** The result of `createUnassignedSetup`, auto-assigned. */
export function createDefaultCastSetup(
  script: ChapterScript,
  members: Reader[],
  history: CastingHistory,
  preferences: CastingPreferences = DEFAULT_CASTING_OPTIONS,
): CastSetup {
  const setup = createUnassignedSetup(members, preferences);
  return { ...setup, cast: autoAssignCast({ script, readers: members, options: setup.options, history }) };
}

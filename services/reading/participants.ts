import { normalizeName } from '../../rules/names';
import type { CastingInput, ChapterScript } from '../../types/casting';
import type { Guest, Member, Participant, SessionSetup } from '../../types/records';
import type { SqlReader } from '../database/database';
import { assertValidMemberName, selectActiveMembers, selectMembers } from '../family/memberStore';
import { ServiceError } from '../serviceError';
import { selectCastingHistory } from './castingHistoryStore';

function toGuest({ id, name, color, avatar, level }: Guest): Guest {
  return { id, name: normalizeName(name), color, avatar, level };
}

export async function selectParticipants(
  reader: SqlReader,
  familyId: string,
  guests: readonly Guest[],
): Promise<Participant[]> {
  const members = await selectMembers(reader, familyId);
  return [
    ...members.map(({ id, name, color, avatar, level, archived }) => ({
      id,
      name,
      color,
      avatar,
      level,
      archived,
      isGuest: false,
    })),
    ...guests.map((guest) => ({ ...guest, archived: false, isGuest: true })),
  ];
}

/** The fields of `setup` that a session stores. */
export function normalizeSetup({ memberIds, guests, options }: SessionSetup): SessionSetup {
  return { memberIds, guests: guests.map(toGuest), options };
}

function assertValidSetup(
  { memberIds, guests, options }: SessionSetup,
  presentMembers: readonly Member[],
  script: ChapterScript,
): void {
  const readerIds = [...memberIds, ...guests.map((guest) => guest.id)];
  if (readerIds.length === 0 || new Set(readerIds).size !== readerIds.length) {
    throw new ServiceError('invalidInput', `memberIds and guests must hold distinct ids, at least one: [${readerIds}]`);
  }
  if (presentMembers.length !== memberIds.length) {
    throw new ServiceError('invalidInput', `memberIds must be active members of the family: [${memberIds}]`);
  }
  if (!script.lines[options.startLineIndex]) {
    throw new ServiceError('invalidInput', `startLineIndex ${options.startLineIndex} is out of range`);
  }
  guests.forEach((guest, index) => assertValidMemberName(guest.name, guests.slice(0, index)));
}

/** Validates `setup`. Readers keep the order of `memberIds`, then of `guests`. */
export async function loadCastingInput(
  reader: SqlReader,
  familyId: string,
  setup: SessionSetup,
  script: ChapterScript,
): Promise<CastingInput> {
  const activeMembers = await selectActiveMembers(reader, familyId);
  const presentMembers = setup.memberIds.flatMap((memberId) => activeMembers.find(({ id }) => id === memberId) ?? []);
  assertValidSetup(setup, presentMembers, script);
  return {
    script,
    readers: [
      ...presentMembers.map(({ id, level }) => ({ id, level })),
      ...setup.guests.map(({ id, level }) => ({ id, level, isGuest: true })),
    ],
    options: setup.options,
    history: await selectCastingHistory(reader, familyId),
  };
}

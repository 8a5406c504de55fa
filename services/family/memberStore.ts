import { normalizeName, validateMemberName } from '../../rules/names';
import type { Adapters } from '../../types/adapters';
import type { LocalDate, Member, MemberInput } from '../../types/records';
import type { SqlReader, Transaction } from '../database/database';
import { NameError, ServiceError } from '../serviceError';

export const MAX_ACTIVE_MEMBERS = 100;

type MemberRow = Omit<Member, 'archived'> & { archived: number };

const SELECT_MEMBERS =
  'SELECT id, familyId, name, color, avatar, level, points, lineCount, createdAt, archived FROM members';

function parseMemberRow(row: MemberRow): Member {
  return { ...row, archived: row.archived === 1 };
}

export async function selectMembers(reader: SqlReader, familyId: string): Promise<Member[]> {
  const rows = await reader.query<MemberRow>(`${SELECT_MEMBERS} WHERE familyId = ? ORDER BY rowid`, [familyId]);
  return rows.map(parseMemberRow);
}

export async function selectActiveMembers(reader: SqlReader, familyId: string): Promise<Member[]> {
  return (await selectMembers(reader, familyId)).filter((member) => !member.archived);
}

export async function selectMember(reader: SqlReader, memberId: string): Promise<Member> {
  const [row] = await reader.query<MemberRow>(`${SELECT_MEMBERS} WHERE id = ?`, [memberId]);
  if (!row) throw new ServiceError('notFound', `No member has id ${memberId}`);
  return parseMemberRow(row);
}

export function assertValidMemberName(name: string, others: readonly MemberInput[]): void {
  const reason = validateMemberName(
    name,
    others.map((other) => other.name),
  );
  if (reason) throw new NameError('memberName', reason);
}

/** Throws unless the family can take another active member called `name`. */
export async function assertCanJoinFamily(reader: SqlReader, familyId: string, name: string): Promise<void> {
  const activeMembers = await selectActiveMembers(reader, familyId);
  assertValidMemberName(name, activeMembers);
  if (activeMembers.length >= MAX_ACTIVE_MEMBERS) {
    throw new ServiceError('tooManyMembers', `A family has at most ${MAX_ACTIVE_MEMBERS} active members`);
  }
}

/** Resolves to the id of the new member. */
export async function insertMember(
  transaction: Transaction,
  { crypto, clock }: Adapters,
  familyId: string,
  { name, color, avatar, level }: MemberInput,
): Promise<string> {
  await assertCanJoinFamily(transaction, familyId, name);
  const memberId = crypto.createId();
  await transaction.run(
    'INSERT INTO members (id, familyId, name, color, avatar, level, createdAt) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [memberId, familyId, normalizeName(name), color, avatar, level, clock.getNow().toISOString()],
  );
  return memberId;
}

/** Adds `points` to the entry of `date` for each occurrence of an id in `memberIds`. */
export async function awardPoints(
  transaction: Transaction,
  memberIds: readonly string[],
  points: number,
  date: LocalDate,
): Promise<void> {
  // SQLite's parser needs a WHERE clause between a SELECT and ON CONFLICT.
  await transaction.run(
    `INSERT INTO point_entries (memberId, date, points) SELECT value, ?, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET points = points + excluded.points`,
    [date, points, JSON.stringify(memberIds)],
  );
}

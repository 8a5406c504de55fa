import type { Family } from '../../types/records';
import type { SqlReader } from '../database/database';
import { ServiceError } from '../serviceError';

type BooleanColumn = 'sceneCountsForDay' | 'shareLongParts' | 'speakCues';
type FamilyRow = Omit<Family, 'meetingDays' | BooleanColumn> & { meetingDays: string } & Record<BooleanColumn, number>;

function parseFamilyRow(row: FamilyRow): Family {
  return {
    ...row,
    meetingDays: JSON.parse(row.meetingDays),
    sceneCountsForDay: row.sceneCountsForDay === 1,
    shareLongParts: row.shareLongParts === 1,
    speakCues: row.speakCues === 1,
  };
}

export async function selectFamilies(reader: SqlReader): Promise<Family[]> {
  return (await reader.query<FamilyRow>('SELECT * FROM families ORDER BY rowid')).map(parseFamilyRow);
}

export async function selectFamily(reader: SqlReader, familyId: string): Promise<Family> {
  const [row] = await reader.query<FamilyRow>('SELECT * FROM families WHERE id = ?', [familyId]);
  if (!row) throw new ServiceError('notFound', `No family has id ${familyId}`);
  return parseFamilyRow(row);
}

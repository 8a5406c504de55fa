import { sumBy } from '../../rules/collections';
import type { FamilyExport, FamilyOverview } from '../../types/backup';
import type { SqlReader } from '../database/database';

export function summarizeExport({ family, members, chapterProgress, pointEntries }: FamilyExport): FamilyOverview {
  return {
    name: family.name,
    lastReadDate: family.lastReadDate,
    memberCount: members.filter(({ archived }) => !archived).length,
    chapterCount: chapterProgress.length,
    points: sumBy(pointEntries, ([, , points]) => points),
  };
}

export async function selectFamilyOverview(reader: SqlReader, familyId: string): Promise<FamilyOverview | null> {
  const [overview] = await reader.query<FamilyOverview>(
    `SELECT name, lastReadDate,
       (SELECT count(*) FROM members WHERE familyId = families.id AND NOT archived) AS memberCount,
       (SELECT count(*) FROM chapter_progress WHERE familyId = families.id) AS chapterCount,
       (SELECT sum(points) FROM members WHERE familyId = families.id) AS points
     FROM families WHERE id = ?`,
    [familyId],
  );
  return overview ?? null;
}

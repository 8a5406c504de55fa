import { listWeekDates } from '../../rules/week';
import type { LeaderboardService } from '../../types/achievements';
import { selectMembers } from '../family/memberStore';
import type { ServiceContext } from '../serviceContext';
import { selectAchievementStatuses } from './achievementStore';
import type { BookTargetsLoader } from './bookTargets';

export function createLeaderboardService(
  { database }: ServiceContext,
  loadBookTargets: BookTargetsLoader,
): LeaderboardService {
  return {
    async listMemberScores(familyId, today) {
      const weekDates = listWeekDates(today);
      const [members, weekRows] = await Promise.all([
        selectMembers(database, familyId),
        database.query<{ memberId: string; weekPoints: number; weekDayCount: number }>(
          `SELECT memberId, sum(points) AS weekPoints, count(*) AS weekDayCount FROM point_entries
           WHERE memberId IN (SELECT id FROM members WHERE familyId = ?) AND date BETWEEN ? AND ? GROUP BY memberId`,
          [familyId, weekDates[0], weekDates[6]],
        ),
      ]);
      return members.map((member) => {
        const { weekPoints = 0, weekDayCount = 0 } = weekRows.find(({ memberId }) => memberId === member.id) ?? {};
        return { member, weekPoints, weekDayCount };
      });
    },

    listAchievements: async (familyId, today) =>
      selectAchievementStatuses(database, familyId, { books: await loadBookTargets(database), today, narratorIds: [] }),
  };
}

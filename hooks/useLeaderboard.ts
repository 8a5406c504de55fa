import { useActiveFamily } from '../providers/FamilyContext';
import { buildCalendarMonth } from '../rules/calendar';
import type { AchievementStatus, MemberScore } from '../types/achievements';
import type { LocalDate } from '../types/records';
import { useCachedQuery } from './useCachedQuery';
import { useServiceQuery, type QueryResult } from './useServiceQuery';
import { useToday } from './useToday';

export function useMemberScores(): QueryResult<MemberScore[]> {
  const familyId = useActiveFamily().family.id;
  const today = useToday();
  return useCachedQuery('memberScores', {
    key: [familyId, today],
    topics: ['family', 'progress'],
    load: ({ leaderboard }) => leaderboard.listMemberScores(familyId, today),
  });
}

/** The days read in the month that is `monthOffset` months from the current one. */
export function useDaysRead(monthOffset: number): QueryResult<LocalDate[]> {
  const familyId = useActiveFamily().family.id;
  const { firstDate, lastDate } = buildCalendarMonth(useToday(), monthOffset);
  return useCachedQuery('daysRead', {
    key: [familyId, firstDate],
    topics: ['progress'],
    load: ({ progress }) => progress.listDaysRead(familyId, firstDate, lastDate),
  });
}

export function useAchievements(): QueryResult<AchievementStatus[]> {
  const familyId = useActiveFamily().family.id;
  const today = useToday();
  return useServiceQuery({
    key: [familyId, today],
    topics: ['family', 'progress', 'unlocks', 'content'],
    load: ({ leaderboard }) => leaderboard.listAchievements(familyId, today),
  });
}

import { useActiveFamily } from '../providers/FamilyContext';
import type { AchievementStatus, MemberScore } from '../types/achievements';
import { useServiceQuery, type QueryResult } from './useServiceQuery';
import { useToday } from './useToday';

export function useMemberScores(): QueryResult<MemberScore[]> {
  const familyId = useActiveFamily().family.id;
  const today = useToday();
  return useServiceQuery({
    key: [familyId, today],
    topics: ['family', 'progress'],
    urgentTopics: ['family', 'progress'],
    load: ({ leaderboard }) => leaderboard.listMemberScores(familyId, today),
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

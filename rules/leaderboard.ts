import type { LeaderboardPeriod, MemberScore, Standing } from '../types/achievements';
import type { Member } from '../types/records';

const MAX_STEP_COUNT = 5;
const LARGE_GROUP_STEP_COUNT = 3;

export interface PodiumStep {
  rank: number;
  points: number;
  members: Member[];
}

/** Highest first, ranked 1, 1, 3. An archived member is listed only with points in `period`. */
export function rankMembers(scores: readonly MemberScore[], period: LeaderboardPeriod): Standing[] {
  const sorted = scores
    .map((score) => ({ ...score, points: period === 'week' ? score.weekPoints : score.member.points }))
    .filter(({ member, points }) => !member.archived || points > 0)
    .sort((first, second) => second.points - first.points);
  return sorted.map((score) => ({
    ...score,
    rank: score.points === 0 ? null : sorted.findIndex(({ points }) => points === score.points) + 1,
  }));
}

/** One step per rank. A small family gets a step for every rank, so that no child is the only one left off. */
export function listPodiumSteps(standings: readonly Standing[]): PodiumStep[] {
  const steps: PodiumStep[] = [];
  for (const { rank, points, member } of standings) {
    if (rank === null) break;
    const sharedStep = steps.find((step) => step.rank === rank);
    if (sharedStep) sharedStep.members.push(member);
    else steps.push({ rank, points, members: [member] });
  }
  return steps.length <= MAX_STEP_COUNT ? steps : steps.slice(0, LARGE_GROUP_STEP_COUNT);
}

/** The beginners and non-readers who took part. Their lines are fewer, so points understate their effort. */
export function listEarlyReaders(standings: readonly Standing[]): Member[] {
  return standings
    .filter(({ member, points }) => points > 0 && !member.archived && ['nonReader', 'beginner'].includes(member.level))
    .map(({ member }) => member);
}

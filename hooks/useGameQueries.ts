import { useActiveFamily } from '../providers/FamilyContext';
import type { Game, GameAvailability, TeamGameResult } from '../types/games';
import type { GameType, Member } from '../types/records';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export interface GameOverview {
  availability: GameAvailability;
  gamesInProgress: Game[];
  /** Archived members included. */
  members: Member[];
}

export function useGameAvailability(): QueryResult<GameAvailability> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['progress', 'content'],
    load: ({ games }) => games.getAvailability(familyId),
  });
}

/** A screen that plays a game holds its state, so it passes false for `isRefreshedByGames`. */
export function useGameOverview({ isRefreshedByGames }: { isRefreshedByGames: boolean }): QueryResult<GameOverview> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['family', 'progress', 'content', ...(isRefreshedByGames ? (['games'] as const) : [])],
    async load(services) {
      const [availability, gamesInProgress, members] = await Promise.all([
        services.games.getAvailability(familyId),
        services.games.listGamesInProgress(familyId),
        services.members.listMembers(familyId, { includeArchived: true }),
      ]);
      return { availability, gamesInProgress, members };
    },
  });
}

export function useGameResults(limit: number, offset: number): QueryResult<TeamGameResult[]> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId, limit, offset],
    topics: ['games'],
    load: ({ games }) => games.listResults(familyId, limit, offset),
  });
}

/** The family's best score when the caller mounted. Zero until it has loaded. */
export function useBestScore(gameType: GameType): number {
  const familyId = useActiveFamily().family.id;
  const { data: bestScore = 0 } = useServiceQuery({
    key: [familyId, gameType],
    topics: [],
    load: ({ games }) => games.getBestScore(familyId, gameType),
  });
  return bestScore;
}

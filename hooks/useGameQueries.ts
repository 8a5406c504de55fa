import { useActiveFamily } from '../providers/FamilyContext';
import type { Game, GameAvailability, TeamGameResult } from '../types/games';
import type { Member } from '../types/records';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

const MAX_LISTED_RESULTS = 100;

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

export function useGameResults(): QueryResult<TeamGameResult[]> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['games'],
    load: ({ games }) => games.listResults(familyId, MAX_LISTED_RESULTS),
  });
}

import { computeTeamLimits, DEALERS } from '../../rules/games/catalog';
import { type DealContext } from '../../rules/games/dealing';
import { createSeededRandom } from '../../rules/random';
import { areTeamsValid, findLowestLevel } from '../../rules/games/teams';
import { countChaptersUntilGames } from '../../rules/games/unlock';
import { POINTS_PER_QUIZ_WIN } from '../../rules/points';
import { createChapterKey } from '../../rules/verseRef';
import type { ChapterIndexEntry, Game, GameAvailability, GameService } from '../../types/games';
import type { ChapterRef, GameType, Member } from '../../types/records';
import type { CollectionService, ContentService } from '../../types/services';
import { createCachedLoader } from '../cachedLoader';
import { awardPoints, selectActiveMembers } from '../family/memberStore';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { createChapterIndexLoader } from './chapterIndex';
import { deleteGame, recordAskedItems, replaceGame, selectAskedTimes, selectGames, updateGame } from './gameStore';
import { insertResult, selectBestScore, selectLatestResults, selectResult } from './resultStore';

interface FinishedChapters extends Omit<GameAvailability, 'teamLimits'> {
  /** The installed ones. Empty while the games are locked. */
  entries: ChapterIndexEntry[];
}

/** What a deal reads before its teams are known. */
interface DealInputs extends Pick<DealContext, 'askedTimes' | 'listedWords'> {
  entries: ChapterIndexEntry[];
  members: Pick<Member, 'id' | 'level'>[];
}

/** Story order is the only game that cannot continue without its book's pictures. */
function hasRequiredPictures(game: Game, index: readonly ChapterIndexEntry[]): boolean {
  if (game.gameType !== 'storyOrder') return true;
  const sceneIds = new Set(index.flatMap(({ eventSceneIds }) => eventSceneIds));
  return game.rounds.every(({ cards }) => cards.every(({ scene }) => sceneIds.has(scene.id)));
}

export function createGameService(
  context: ServiceContext,
  content: ContentService,
  collection: CollectionService,
): GameService {
  const { adapters, database, events } = context;
  const loadChapterIndex = createChapterIndexLoader(context);

  async function loadFinishedChapters(familyId: string): Promise<FinishedChapters> {
    const chapters = await database.query<ChapterRef>(
      'SELECT bookId, chapter FROM chapter_progress WHERE familyId = ?',
      [familyId],
    );
    const entriesByKey = new Map((await loadChapterIndex()).map((entry) => [createChapterKey(entry), entry]));
    const entries = chapters.flatMap((chapter) => entriesByKey.get(createChapterKey(chapter)) ?? []);
    const missingChapters = chapters.filter((chapter) => !entriesByKey.has(createChapterKey(chapter)));
    const chaptersUntilUnlock = countChaptersUntilGames(chapters.length);
    return {
      chaptersUntilUnlock,
      missingBookIds: [...new Set(missingChapters.map(({ bookId }) => bookId))],
      entries: chaptersUntilUnlock > 0 ? [] : entries,
    };
  }

  async function loadListedWords(): Promise<string[]> {
    const [index, { places }] = await Promise.all([loadChapterIndex(), collection.loadCatalog()]);
    return [...index.flatMap(({ words }) => words), ...places.flatMap(({ name }) => name.split(' '))];
  }

  const loadDealInputs = createCachedLoader(
    events,
    ['family', 'progress', 'content', 'games'],
    async (familyId: string, gameType: GameType): Promise<DealInputs> => ({
      entries: (await loadFinishedChapters(familyId)).entries,
      members: (await selectActiveMembers(database, familyId)).map(({ id, level }) => ({ id, level })),
      askedTimes: await selectAskedTimes(database, familyId, gameType),
      listedWords: await loadListedWords(),
    }),
  );

  function createDealContext(teams: string[][], { members, askedTimes, listedWords }: DealInputs): DealContext {
    const memberIds = members.map((member) => member.id);
    if (!areTeamsValid(teams, memberIds)) {
      throw new ServiceError('invalidInput', 'teams must be non-empty lists of distinct active member ids');
    }
    const id = adapters.crypto.createId();
    return {
      header: { id, startedAt: adapters.clock.getNow().toISOString(), teams },
      teamLevels: teams.map((team) => findLowestLevel(members.filter((member) => team.includes(member.id)))),
      askedTimes,
      listedWords,
      random: createSeededRandom(id),
    };
  }

  return {
    async getAvailability(familyId) {
      const { entries, ...availability } = await loadFinishedChapters(familyId);
      return { ...availability, teamLimits: computeTeamLimits(entries) };
    },

    async listGamesInProgress(familyId) {
      const [games, index] = await Promise.all([selectGames(database, familyId), loadChapterIndex()]);
      return games.filter((game) => hasRequiredPictures(game, index));
    },

    // `startGame` loads again after a failure, and reports it.
    preloadDeal: (familyId, gameType) => void loadDealInputs(familyId, gameType).catch(() => undefined),

    async startGame({ familyId, gameType, teams }, onDealt) {
      const dealer = DEALERS[gameType];
      const dealInputs = await loadDealInputs(familyId, gameType);
      const { entries } = dealInputs;
      const dealContext = createDealContext(teams, dealInputs);
      const teamLimit = dealer.computeTeamLimit(entries);
      if (teams.length > teamLimit) {
        throw new ServiceError(
          'gameUnavailable',
          `${gameType} has a team limit of ${teamLimit}; received ${teams.length} teams`,
        );
      }
      const chapters = await content.loadGameContent(dealer.chooseChapters(entries, dealContext));
      const game = dealer.dealGame(chapters, dealContext);
      onDealt?.(game);
      await database.runTransaction(async (transaction) => {
        await replaceGame(transaction, familyId, game);
        transaction.emitOnCommit('games');
      });
      return game;
    },

    saveGame: (familyId, game) =>
      database.runTransaction(async (transaction) => {
        await updateGame(transaction, familyId, game);
        transaction.emitOnCommit('games');
      }),

    endGame: (familyId, game) =>
      database.runTransaction(async (transaction) => {
        const wasInProgress = await deleteGame(transaction, familyId, game);
        if (!wasInProgress) return selectResult(transaction, familyId, game.id);

        await insertResult(transaction, familyId, game);
        await recordAskedItems(transaction, familyId, game, adapters.clock.getNow());
        const result = await selectResult(transaction, familyId, game.id);
        if (game.gameType === 'jeopardy') {
          await awardPoints(transaction, result.winnerIds, POINTS_PER_QUIZ_WIN, adapters.clock.getLocalDate());
          transaction.emitOnCommit('family', 'progress');
        }
        transaction.emitOnCommit('games');
        return result;
      }),

    listResults: (familyId, limit, offset = 0) => selectLatestResults(database, familyId, limit, offset),

    getBestScore: (familyId, gameType) => selectBestScore(database, familyId, gameType),
  };
}

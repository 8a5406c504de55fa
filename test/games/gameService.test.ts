import { describe, expect, it } from 'vitest';
import { GAME_TYPES } from '../../rules/games/catalog';
import { closeClue, listClues, markAnswer, selectClue } from '../../rules/games/quiz';
import { chooseSpeaker } from '../../rules/games/quotation';
import { readBuiltPack } from '../support/builtPacks';
import { buildMemberInput, listMemberPoints } from '../support/readingActions';
import { interceptWrites } from '../support/writeFaults';
import { createGameFixture, listChapters, playClue, readBuiltArchive } from './fixtures';

const NO_GAMES = { jeopardy: 0, word: 0, whoSaid: 0, storyOrder: 0 };

describe('availability', () => {
  it('locks every game under three chapters', async () => {
    const { games, familyId, startGame } = await createGameFixture(listChapters('RUT', 1, 2));
    expect(await games.getAvailability(familyId)).toMatchObject({ chaptersUntilUnlock: 1, teamLimits: NO_GAMES });
    await expect(startGame('storyOrder')).rejects.toMatchObject({ code: 'gameUnavailable' });
  });

  it('offers the quiz, but no story game, after law chapters only', async () => {
    const { games, familyId } = await createGameFixture(listChapters('LEV', 1, 7));
    expect((await games.getAvailability(familyId)).teamLimits).toMatchObject({
      jeopardy: 4,
      whoSaid: 0,
      storyOrder: 0,
    });
  });

  it('names a deleted book that holds finished chapters', async () => {
    const { services, games, familyId } = await createGameFixture();
    expect((await games.getAvailability(familyId)).missingBookIds).toEqual([]);
    await services.library.deleteBook('RUT');
    expect(await games.getAvailability(familyId)).toEqual({
      chaptersUntilUnlock: 0,
      missingBookIds: ['RUT'],
      teamLimits: NO_GAMES,
    });
  });
});

describe('starting', () => {
  it('titles the columns by chapter when one story must fill the board', async () => {
    const { startGame } = await createGameFixture(listChapters('RUT', 1, 3));
    const chapterTitles = readBuiltPack('RUT')
      .chapters.slice(0, 3)
      .map(({ title }) => title);
    expect((await startGame('jeopardy')).columns.map(({ title }) => title).sort()).toEqual(chapterTitles.sort());
  });

  it('repeats no question of the last game while others remain', async () => {
    const { games, familyId, startGame } = await createGameFixture(listChapters('JOS', 1, 24));
    const first = await startGame('jeopardy');
    const askedKeys = listClues(first).map(({ key }) => key);
    await games.endGame(
      familyId,
      askedKeys.reduce((game, key) => closeClue(markAnswer(selectClue(game, key), 'pass')), first),
    );
    expect(listClues(await startGame('jeopardy')).filter(({ key }) => askedKeys.includes(key))).toEqual([]);
  });

  it('deals to a member who joined after the deal was preloaded', async () => {
    const { services, games, familyId, startGame } = await createGameFixture();
    games.preloadDeal(familyId, 'word');
    // Queued behind the preload's own queries.
    await games.getAvailability(familyId);
    const { id } = await services.members.addMember(familyId, buildMemberInput('Yusuf'));
    expect((await startGame('word', [[id]])).teams).toEqual([[id]]);
  });

  it('accepts a place of a book that is not installed as an anagram', async () => {
    const { memberIds, startGame } = await createGameFixture(listChapters('GEN', 2, 4), {
      catalogArchives: [readBuiltArchive('JOS')],
    });
    const { rounds } = await startGame('word', [memberIds]);
    expect(rounds[0].puzzles.find(({ key }) => key === 'ABEL').answers).toContain('EBAL');
  });

  it('deals three pictures to a group with a child who cannot read', async () => {
    const { memberIds, startGame } = await createGameFixture();
    expect((await startGame('storyOrder', [memberIds])).rounds.map(({ cards }) => cards.length)).toEqual([3, 3, 3]);
  });

  it('refuses no teams, an empty team, a repeated member and an unknown one', async () => {
    const {
      memberIds: [memberId],
      startGame,
    } = await createGameFixture();
    for (const teams of [[], [[memberId], []], [[memberId], [memberId]], [['unknown']]]) {
      await expect(startGame('jeopardy', teams)).rejects.toMatchObject({ code: 'invalidInput' });
    }
  });
});

describe('a game in progress', () => {
  it.each(GAME_TYPES)('of %s survives a relaunch and the removal of a player', async (gameType) => {
    const { services, familyId, memberIds, startGame } = await createGameFixture();
    const game = await startGame(gameType);
    expect(await services.members.removeMember(memberIds[0])).toBe('archived');
    const { games } = await services.relaunch();
    expect(await games.listGamesInProgress(familyId)).toEqual([game]);
    expect(Object.keys((await games.endGame(familyId, game)).scores)).toContain(memberIds[0]);
  });

  it('is not offered when a word has over 40 letters', async () => {
    const { services, games, familyId, startGame } = await createGameFixture();
    const game = await startGame('word');
    Object.assign(game.rounds[0].puzzles[0], { scramble: 'A'.repeat(41), answers: ['A'.repeat(41)] });
    await services.connection.run('UPDATE games_in_progress SET state = ?', [JSON.stringify(game)]);
    expect(await games.listGamesInProgress(familyId)).toEqual([]);
  });

  it('outlives its book, except that Story order waits for the reinstall', async () => {
    const { services, games, familyId, startGame } = await createGameFixture();
    const [quiz, storyGame] = [await startGame('jeopardy'), await startGame('storyOrder')];
    await services.library.deleteBook('RUT');
    expect(await games.listGamesInProgress(familyId)).toEqual([quiz]);
    await services.library.installBook('RUT');
    expect(await games.listGamesInProgress(familyId)).toEqual([quiz, storyGame]);
  });

  it.each([
    ['truncated JSON', (game) => JSON.stringify(game).slice(0, 99)],
    ['another shape', () => '{}'],
    ['an unknown member', (game) => JSON.stringify({ ...game, teams: [['unknown']] })],
    ['an unknown open clue', (game) => JSON.stringify({ ...game, openClueKey: 'unknown' })],
  ])('is left out when it is stored with %s', async (_, serializeGame) => {
    const { services, games, familyId, startGame } = await createGameFixture();
    await services.connection.run('UPDATE games_in_progress SET state = ?', [
      serializeGame(await startGame('jeopardy')),
    ]);
    expect(await games.listGamesInProgress(familyId)).toEqual([]);
  });

  it('is not overwritten by a late save of the game before it', async () => {
    const { games, familyId, startGame } = await createGameFixture();
    const [earlierGame, game] = [await startGame('word'), await startGame('word')];
    await games.saveGame(familyId, earlierGame);
    expect(await games.listGamesInProgress(familyId)).toEqual([game]);
  });
});

describe('ending', () => {
  it('saves the teams, scores and winners', async () => {
    const { games, familyId, pairs, startGame } = await createGameFixture();
    await games.endGame(familyId, playClue(await startGame('jeopardy'), 0, 300, 'right'));
    const teams = [
      { memberIds: pairs[0], score: 300, isWinner: true },
      { memberIds: pairs[1], score: 0, isWinner: false },
    ];
    expect(await games.listResults(familyId, 10)).toMatchObject([{ gameType: 'jeopardy', winnerIds: pairs[0], teams }]);
    expect(await games.listGamesInProgress(familyId)).toEqual([]);
  });

  it('awards 25 points once when called twice', async () => {
    const { services, games, family, familyId, startGame } = await createGameFixture();
    const game = playClue(await startGame('jeopardy'), 0, 300, 'right');
    const [firstResult, secondResult] = await Promise.all([
      games.endGame(familyId, game),
      games.endGame(familyId, game),
    ]);
    expect(secondResult).toEqual(firstResult);
    expect(await listMemberPoints(services, family)).toEqual([25, 25, 0, 0]);
  });

  it('awards every tied team', async () => {
    const { services, games, family, familyId, startGame } = await createGameFixture();
    await games.endGame(familyId, playClue(playClue(await startGame('jeopardy'), 0, 100, 'right'), 1, 100, 'right'));
    expect(await listMemberPoints(services, family)).toEqual([25, 25, 25, 25]);
  });

  it('has no winner at zero', async () => {
    const { games, familyId, startGame } = await createGameFixture();
    expect((await games.endGame(familyId, await startGame('jeopardy'))).winnerIds).toEqual([]);
  });

  it('awards no points for a win at another game', async () => {
    const { services, games, family, familyId, pairs, startGame } = await createGameFixture();
    const game = await startGame('whoSaid');
    expect((await games.endGame(familyId, chooseSpeaker(game, game.rounds[0].answerIndex))).winnerIds).toEqual(
      pairs[0],
    );
    expect(await listMemberPoints(services, family)).toEqual([0, 0, 0, 0]);
  });

  it('keeps the game and awards nothing when any one write fails', async () => {
    let writesUntilFailure = Infinity;
    const configureAdapters = (adapters) =>
      interceptWrites(adapters, () => {
        if (writesUntilFailure-- === 0) throw new Error('SQLITE_FULL');
      });
    const { services, games, family, familyId, startGame } = await createGameFixture(undefined, { configureAdapters });
    const game = playClue(await startGame('jeopardy'), 0, 300, 'right');
    for (let writeIndex = 0; ; writeIndex++) {
      writesUntilFailure = writeIndex;
      if (await games.endGame(familyId, game).catch(() => null)) break;
      expect(await games.listGamesInProgress(familyId)).toHaveLength(1);
      expect(await listMemberPoints(services, family)).toEqual([0, 0, 0, 0]);
    }
    expect(await listMemberPoints(services, family)).toEqual([25, 25, 0, 0]);
  });
});

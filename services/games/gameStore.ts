import { validateGame } from '../../build/app/validators';
import { listAskedKeys } from '../../rules/games/catalog';
import { isGameConsistent } from '../../rules/games/integrity';
import type { Game } from '../../types/games';
import type { GameType } from '../../types/records';
import type { SqlReader, Transaction } from '../database/database';
import { selectMembers } from '../family/memberStore';

const WHERE_SAME_GAME = `WHERE familyId = ? AND gameType = ? AND state ->> 'id' = ?`;

/** Omits a row that fails validation. The next game of its type replaces that row. */
export async function selectGames(reader: SqlReader, familyId: string): Promise<Game[]> {
  const rows = await reader.query<{ gameType: string; state: string }>(
    'SELECT gameType, state FROM games_in_progress WHERE familyId = ? AND json_valid(state)',
    [familyId],
  );
  const memberIds = (await selectMembers(reader, familyId)).map(({ id }) => id);
  return rows.flatMap(({ gameType, state }) => {
    const game: unknown = JSON.parse(state);
    return validateGame(game) && game.gameType === gameType && isGameConsistent(game, memberIds) ? [game] : [];
  });
}

export async function replaceGame(transaction: Transaction, familyId: string, game: Game): Promise<void> {
  await transaction.run('REPLACE INTO games_in_progress (familyId, gameType, state) VALUES (?, ?, ?)', [
    familyId,
    game.gameType,
    JSON.stringify(game),
  ]);
}

export async function updateGame(transaction: Transaction, familyId: string, game: Game): Promise<void> {
  await transaction.run(`UPDATE games_in_progress SET state = ? ${WHERE_SAME_GAME}`, [
    JSON.stringify(game),
    familyId,
    game.gameType,
    game.id,
  ]);
}

/** Resolves to false when `game` is not in progress. */
export async function deleteGame(transaction: Transaction, familyId: string, game: Game): Promise<boolean> {
  const parameters = [familyId, game.gameType, game.id];
  return (await transaction.run(`DELETE FROM games_in_progress ${WHERE_SAME_GAME}`, parameters)) > 0;
}

/** Epoch milliseconds by item key. */
export async function selectAskedTimes(
  reader: SqlReader,
  familyId: string,
  gameType: GameType,
): Promise<Map<string, number>> {
  // One JSON value crosses the bridge much faster than a thousand rows.
  const [{ askedTimes }] = await reader.query<{ askedTimes: string }>(
    `SELECT json_group_array(json_array(questionId, unixepoch(lastAskedAt) * 1000)) AS askedTimes
     FROM asked_questions WHERE familyId = ? AND gameType = ?`,
    [familyId, gameType],
  );
  return new Map(JSON.parse(askedTimes));
}

export async function recordAskedItems(
  transaction: Transaction,
  familyId: string,
  game: Game,
  askedAt: Date,
): Promise<void> {
  await transaction.run(
    `REPLACE INTO asked_questions (familyId, gameType, questionId, lastAskedAt)
     SELECT ?, ?, value, ? FROM json_each(?)`,
    [familyId, game.gameType, askedAt.toISOString(), JSON.stringify(listAskedKeys(game))],
  );
}

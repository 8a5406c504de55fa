import { computeScores, isWinningScore } from '../../rules/games/catalog';
import type { Game, TeamGameResult, TeamResult } from '../../types/games';
import type { GameResult, GameType } from '../../types/records';
import type { SqlReader, Transaction } from '../database/database';
import { ServiceError } from '../serviceError';

type ResultRow = Omit<GameResult, 'scores' | 'winnerIds'>;

interface ScoreRow {
  gameResultId: string;
  memberId: string;
  teamIndex: number | null;
  score: number;
  isWinner: number;
}

/** A row with a null `teamIndex` is a team of one. */
function groupScoresByTeam(rows: readonly ScoreRow[]): TeamResult[] {
  const teams = new Map<number | string, TeamResult>();
  for (const { memberId, teamIndex, score, isWinner } of rows) {
    const teamKey = teamIndex ?? memberId;
    const memberIds = [...(teams.get(teamKey)?.memberIds ?? []), memberId];
    teams.set(teamKey, { memberIds, score, isWinner: isWinner === 1 });
  }
  return [...teams.values()];
}

async function attachScores(reader: SqlReader, resultRows: readonly ResultRow[]): Promise<TeamGameResult[]> {
  const scoreRows = await reader.query<ScoreRow>(
    `SELECT game_scores.* FROM game_scores JOIN members ON members.id = memberId
     WHERE gameResultId IN (SELECT value FROM json_each(?)) ORDER BY teamIndex, members.rowid`,
    [JSON.stringify(resultRows.map(({ id }) => id))],
  );
  return resultRows.map((result) => {
    const rows = scoreRows.filter(({ gameResultId }) => gameResultId === result.id);
    return {
      ...result,
      scores: Object.fromEntries(rows.map(({ memberId, score }) => [memberId, score])),
      winnerIds: rows.filter(({ isWinner }) => isWinner).map(({ memberId }) => memberId),
      teams: groupScoresByTeam(rows),
    };
  });
}

export async function selectLatestResults(
  reader: SqlReader,
  familyId: string,
  limit: number,
  offset: number,
): Promise<TeamGameResult[]> {
  const rows = await reader.query<ResultRow>(
    'SELECT * FROM game_results WHERE familyId = ? ORDER BY startedAt DESC, rowid DESC LIMIT ? OFFSET ?',
    [familyId, limit, offset],
  );
  return attachScores(reader, rows);
}

export async function selectResult(reader: SqlReader, familyId: string, gameId: string): Promise<TeamGameResult> {
  const rows = await reader.query<ResultRow>('SELECT * FROM game_results WHERE familyId = ? AND id = ?', [
    familyId,
    gameId,
  ]);
  const [result] = await attachScores(reader, rows);
  if (!result) throw new ServiceError('notFound', `Family ${familyId} has no result for game ${gameId}`);
  return result;
}

export async function selectBestScore(reader: SqlReader, familyId: string, gameType: GameType): Promise<number> {
  const [{ bestScore }] = await reader.query<{ bestScore: number | null }>(
    `SELECT max(score) AS bestScore FROM game_results JOIN game_scores ON gameResultId = id
     WHERE familyId = ? AND gameType = ?`,
    [familyId, gameType],
  );
  return bestScore ?? 0;
}

export async function insertResult(transaction: Transaction, familyId: string, game: Game): Promise<void> {
  const scores = computeScores(game);
  const scoreRows = game.teams.flatMap((memberIds, teamIndex) =>
    memberIds.map((memberId) => [memberId, teamIndex, scores[teamIndex], isWinningScore(scores[teamIndex], scores)]),
  );
  await transaction.run('INSERT INTO game_results (id, familyId, gameType, startedAt) VALUES (?, ?, ?, ?)', [
    game.id,
    familyId,
    game.gameType,
    game.startedAt,
  ]);
  await transaction.run(
    `INSERT INTO game_scores (gameResultId, memberId, teamIndex, score, isWinner)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [game.id, JSON.stringify(scoreRows)],
  );
}

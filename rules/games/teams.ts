import type { ReadingLevel } from '../../types/casting';
import type { Member } from '../../types/records';
import { findMinBy, sortBy, sumBy } from '../collections';
import { shuffleItems, type Random } from '../random';

type Player = Pick<Member, 'id' | 'level'>;

export const LEVEL_STRENGTHS: Record<ReadingLevel, number> = { nonReader: 1, beginner: 2, confident: 3, adult: 4 };

/** `players` must not be empty. */
export function findLowestLevel(players: readonly Player[]): ReadingLevel {
  return findMinBy(players, ({ level }) => [LEVEL_STRENGTHS[level]]).level;
}

/** Member ids by team. Team sizes differ by at most one, and the next strongest reader joins the weakest team. */
export function balanceTeams(players: readonly Player[], teamCount: number, random: Random): string[][] {
  const teams = Array.from({ length: teamCount }, (): Player[] => []);
  const getStrength = ({ level }: Player): number => LEVEL_STRENGTHS[level];
  for (const player of sortBy(shuffleItems(players, random), (candidate) => [-getStrength(candidate)])) {
    findMinBy(teams, (team) => [team.length, sumBy(team, getStrength)]).push(player);
  }
  return teams.map((team) => team.map(({ id }) => id));
}

/** One team for each player, weakest reader first, so that a game that ends early has not skipped the youngest. */
export function createSoloTeams(players: readonly Player[]): string[][] {
  return sortBy(players, ({ level }) => [LEVEL_STRENGTHS[level]]).map(({ id }) => [id]);
}

/** A null `teamIndex` takes the member out of the game. */
export function assignToTeam(teams: readonly string[][], memberId: string, teamIndex: number | null): string[][] {
  return teams.map((team, index) => {
    const otherIds = team.filter((id) => id !== memberId);
    return index === teamIndex ? [...otherIds, memberId] : otherIds;
  });
}

/** True when there is a team, none is empty, and each player is one of `memberIds` and on one team only. */
export function areTeamsValid(teams: readonly string[][], memberIds: readonly string[]): boolean {
  const playerIds = teams.flat();
  return (
    teams.length > 0 &&
    teams.every((team) => team.length > 0) &&
    new Set(playerIds).size === playerIds.length &&
    playerIds.every((id) => memberIds.includes(id))
  );
}

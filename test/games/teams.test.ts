import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumBy } from '../../rules/collections';
import { createSeededRandom } from '../../rules/random';
import { balanceTeams, createSoloTeams, LEVEL_STRENGTHS } from '../../rules/games/teams';

const computeSpread = (values: number[]) => Math.max(...values) - Math.min(...values);
const levelLists = fc.array(fc.constantFrom('nonReader', 'beginner', 'confident', 'adult'), {
  minLength: 4,
  maxLength: 40,
});

it('balances any group into teams that differ by at most one player in size and one adult in strength', () => {
  fc.assert(
    fc.property(levelLists, fc.integer({ min: 2, max: 4 }), fc.string(), (levels, teamCount, seed) => {
      const players = levels.map((level, index) => ({ id: String(index), level }));
      const teams = balanceTeams(players, teamCount, createSeededRandom(seed));
      const strengths = teams.map((team) => sumBy(team, (id) => LEVEL_STRENGTHS[levels[Number(id)]]));
      expect(teams.flat().sort()).toEqual(players.map(({ id }) => id).sort());
      expect(computeSpread(teams.map((team) => team.length))).toBeLessThanOrEqual(1);
      expect(computeSpread(strengths)).toBeLessThanOrEqual(LEVEL_STRENGTHS.adult);
    }),
    { seed: 8 },
  );
});

it('gives the first turn to the weakest reader', () => {
  const teams = createSoloTeams([
    { id: 'mom', level: 'adult' },
    { id: 'sam', level: 'beginner' },
    { id: 'lulu', level: 'nonReader' },
  ]);
  expect(teams).toEqual([['lulu'], ['sam'], ['mom']]);
});

import { sumBy } from '../collections';

// The word game, Who said it? and Story order are sequences of rounds that the teams play in rotation.

export interface RoundGame<Round = unknown> {
  teams: string[][];
  rounds: Round[];
  roundIndex: number;
}

export function getCurrentRound<Round>({ rounds, roundIndex }: RoundGame<Round>): Round {
  return rounds[roundIndex];
}

export function getRoundTeamIndex({ teams, roundIndex }: RoundGame): number {
  return roundIndex % teams.length;
}

export function isLastRound({ rounds, roundIndex }: RoundGame): boolean {
  return roundIndex === rounds.length - 1;
}

export function updateCurrentRound<State extends RoundGame<object>>(
  game: State,
  changes: Partial<State['rounds'][number]>,
): State {
  const rounds = game.rounds.map((round, index) => (index === game.roundIndex ? { ...round, ...changes } : round));
  return { ...game, rounds };
}

export function advanceRound<State extends RoundGame>(game: State): State {
  return isLastRound(game) ? game : { ...game, roundIndex: game.roundIndex + 1 };
}

export function sumRoundScores<Round>(
  { teams, rounds }: RoundGame<Round>,
  scoreRound: (round: Round) => number,
): number[] {
  return teams.map((_, teamIndex) => {
    const teamRounds = rounds.filter((_round, roundIndex) => roundIndex % teams.length === teamIndex);
    return sumBy(teamRounds, scoreRound);
  });
}

import type { ComponentType, ReactElement } from 'react';
import { useGameLabels, type TeamLabel } from '../../hooks/useGameLabels';
import { useGamePlay, type GamePlay } from '../../hooks/useGamePlay';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import type { Game } from '../../types/games';
import type { Member } from '../../types/records';
import { VictoryScreen } from './victory/VictoryScreen';

export interface PlayViewProps<State extends Game> extends Omit<GamePlay<State>, 'result'> {
  teams: TeamLabel[];
}

export interface GameSessionOptions {
  /** Archived members included. */
  members: Member[];
  onPlayAgain: () => void;
}

interface GameSessionProps<State extends Game> extends GameSessionOptions {
  initialGame: State;
  PlayView: ComponentType<PlayViewProps<State>>;
}

/** Holds one game's state, from its first move to its result. */
export function GameSession<State extends Game>({
  initialGame,
  PlayView,
  members,
  onPlayAgain,
}: GameSessionProps<State>): ReactElement {
  const { game, result, updateGame, endGame } = useGamePlay(initialGame);
  const { labelTeam, labelResult } = useGameLabels(members);
  useScreenAwake();
  const teams = game.teams.map((memberIds, teamIndex) => labelTeam(game.gameType, memberIds, teamIndex));
  if (result) return <VictoryScreen game={game} teams={teams} result={labelResult(result)} onPlayAgain={onPlayAgain} />;
  return <PlayView game={game} teams={teams} updateGame={updateGame} endGame={endGame} />;
}

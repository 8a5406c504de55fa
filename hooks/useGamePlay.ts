import { useRef, useState } from 'react';
import { useActiveFamily } from '../providers/FamilyContext';
import { useServices } from '../providers/ServicesContext';
import { reportWriteFailure } from '../providers/writeFailureStore';
import type { Game, TeamGameResult } from '../types/games';

export interface GamePlay<State extends Game> {
  game: State;
  /** Null until the game has ended. */
  result: TeamGameResult | null;
  /** Applies `update` to the latest state, shows it at once and saves it in the background. */
  updateGame: (update: (game: State) => State) => void;
  endGame: () => Promise<void>;
}

export function useGamePlay<State extends Game>(initialGame: State): GamePlay<State> {
  const services = useServices();
  const familyId = useActiveFamily().family.id;
  const [game, setGame] = useState(initialGame);
  const [result, setResult] = useState<TeamGameResult | null>(null);
  // A timer tick and a tap can both arrive before the next render.
  const latestGame = useRef(initialGame);

  function saveLatestGame(): void {
    services.games.saveGame(familyId, latestGame.current).catch((error) => reportWriteFailure(error, saveLatestGame));
  }

  function updateGame(update: (game: State) => State): void {
    const nextGame = update(latestGame.current);
    if (nextGame === latestGame.current) return;
    latestGame.current = nextGame;
    setGame(nextGame);
    saveLatestGame();
  }

  async function endGame(): Promise<void> {
    setResult(await services.games.endGame(familyId, latestGame.current));
    services.playHaptic('success');
  }

  return { game, result, updateGame, endGame };
}

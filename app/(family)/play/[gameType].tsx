import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GameScreen } from '../../../components/games/GameScreen';
import { GAME_TYPES } from '../../../rules/games/catalog';

export default function GameRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ gameType: string }>();
  const gameType = GAME_TYPES.find((type) => type === parameters.gameType);
  return gameType ? <GameScreen key={gameType} gameType={gameType} /> : <Redirect href="/games" />;
}

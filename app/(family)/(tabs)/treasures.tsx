import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TreasuresScreen } from '../../../components/treasures/TreasuresScreen';

export default function TreasuresRoute(): ReactElement {
  const { treasureId, bookId } = useLocalSearchParams<{ treasureId?: string; bookId?: string }>();
  return <TreasuresScreen treasureId={treasureId} bookId={bookId} />;
}

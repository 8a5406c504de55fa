import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CastingScreen } from '../../../../components/casting/CastingScreen';

export default function CastRoute(): ReactElement {
  const { bookId, chapter } = useLocalSearchParams<{ bookId: string; chapter: string }>();
  return <CastingScreen bookId={bookId} chapter={Number(chapter)} />;
}

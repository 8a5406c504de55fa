import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LibraryScreen } from '../../../components/library/LibraryScreen';

export default function LibraryRoute(): ReactElement {
  const { bookId, chapter } = useLocalSearchParams<{ bookId?: string; chapter?: string }>();
  return <LibraryScreen bookId={bookId} chapter={chapter ? Number(chapter) : undefined} />;
}

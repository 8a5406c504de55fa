import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameList } from '../../hooks/useNameList';
import { useBooks } from '../../hooks/useServiceSnapshot';
import type { GameAvailability } from '../../types/games';
import type { GameType } from '../../types/records';
import { EmptyMessage } from '../ui/StatusMessage';

function openLibrary(): void {
  if (router.canDismiss()) router.dismissTo('/library');
  else router.navigate('/library');
}

/** Says why `gameType` cannot be dealt, and leads to the Library. */
export function UnavailableMessage({
  availability,
  gameType,
}: {
  availability: GameAvailability;
  gameType: GameType;
}): ReactElement {
  const { t } = useTranslation('games');
  const { formatList } = useNameList();
  const { chaptersUntilUnlock, missingBookIds } = availability;
  const missingBooks = useBooks().filter(({ bookId }) => missingBookIds.includes(bookId));

  function getExplanation(): { title: string; message: string } {
    if (chaptersUntilUnlock > 0) {
      return { title: t('unavailable.title'), message: t('unavailable.chapters', { count: chaptersUntilUnlock }) };
    }
    if (missingBooks.length === 0) return { title: t('unavailable.title'), message: t(`unavailable.${gameType}`) };
    const books = formatList(missingBooks.map(({ title }) => title));
    return { title: t('unavailable.missingTitle'), message: t('unavailable.missingBooks', { books }) };
  }

  return (
    <EmptyMessage
      isCompact
      icon="book-outline"
      {...getExplanation()}
      action={{ label: t('unavailable.action'), onPress: openLibrary }}
    />
  );
}

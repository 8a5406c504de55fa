import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { openLibraryBook } from '../../hooks/navigation';
import { useBookTitleLookup } from '../../hooks/useBookTitle';
import { useBooks } from '../../hooks/useServiceSnapshot';
import { filterByBook } from '../../rules/collectionCatalog';
import { getPlaceFeature, type MapPlace } from '../../rules/map/places';
import { parseVerseRef } from '../../rules/verseRef';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Row } from '../ui/Row';
import { FEATURE_STYLES } from './mapStyle';

interface PlaceListProps {
  places: MapPlace[];
  bookId: string | null;
  onSelect: (place: MapPlace) => void;
}

/** The found places by name, then how many each book still hides. */
export function PlaceList({ places, bookId, onSelect }: PlaceListProps): ReactElement {
  const { t } = useTranslation('map');
  const getBookTitle = useBookTitleLookup();
  const foundPlaces = places
    .filter((place) => place.unlock)
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  const lockedPlaces = places.filter((place) => !place.unlock);
  const lockedRows = useBooks()
    .filter((book) => bookId === null || book.bookId === bookId)
    .map((book) => ({ book, count: filterByBook(lockedPlaces, book.bookId).length }))
    .filter(({ count }) => count > 0)
    .map(({ book, count }) => (
      <Row
        key={book.bookId}
        role="link"
        title={t('list.locked', { count, book: book.title })}
        leading={<IconBadge icon="help" color={colors.goldText} backgroundColor={colors.goldTint} />}
        onPress={() => openLibraryBook(book.bookId)}
      />
    ));

  function renderPlace({ item: place }: { item: MapPlace }): ReactElement {
    const feature = getPlaceFeature(place);
    const { icon, color } = FEATURE_STYLES[feature];
    const firstMention = parseVerseRef(place.firstRef);
    return (
      <Row
        title={place.name}
        subtitle={t('list.subtitle', {
          feature: t(`features.${feature}`),
          book: getBookTitle(firstMention.bookId),
          chapter: firstMention.chapter,
        })}
        leading={<IconBadge icon={icon} color={colors.onAccent} backgroundColor={color} />}
        onPress={() => onSelect(place)}
      />
    );
  }

  return (
    <FlatList
      data={foundPlaces}
      renderItem={renderPlace}
      ListEmptyComponent={
        <AppText color={colors.secondaryText} style={styles.empty}>
          {t('list.empty')}
        </AppText>
      }
      ListFooterComponent={<>{lockedRows}</>}
    />
  );
}

const styles = StyleSheet.create({ empty: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useBooks } from '../../hooks/useServiceSnapshot';
import { filterByBook } from '../../rules/collectionCatalog';
import type { MapJourney } from '../../rules/map/journeys';
import { countFoundPlaces, type MapPlace } from '../../rules/map/places';
import { ChoicePill } from '../ui/Pill';

interface BookFilterProps {
  places: MapPlace[];
  /** Null selects all places. */
  bookId: string | null;
  /** While a journey is shown, it is the selected option. */
  journey?: MapJourney;
  onSelectBook: (bookId: string | null) => void;
  onSelectJourney: (journey: MapJourney) => void;
}

export function BookFilter({ places, bookId, journey, onSelectBook, onSelectJourney }: BookFilterProps): ReactElement {
  const { t } = useTranslation('map');
  const bookOptions = [{ bookId: null, title: t('filter.all') }, ...useBooks()].map((book) => ({
    title: book.title,
    optionPlaces: filterByBook(places, book.bookId),
    isSelected: !journey && book.bookId === bookId,
    onPress: () => onSelectBook(book.bookId),
  }));
  const journeyOptions = journey
    ? [{ title: journey.title, optionPlaces: journey.stops, isSelected: true, onPress: () => onSelectJourney(journey) }]
    : [];

  return (
    // The key returns the row to its start, where a journey's option is.
    <ScrollView
      key={journey?.id}
      horizontal
      role="radiogroup"
      aria-label={t('filter.title')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {[...journeyOptions, ...bookOptions]
        .filter(({ optionPlaces }) => optionPlaces.length > 0)
        .map(({ title, optionPlaces, ...pillProps }) => {
          const counts = { title, found: countFoundPlaces(optionPlaces), total: optionPlaces.length };
          return (
            <ChoicePill
              key={title}
              label={t('filter.label', counts)}
              aria-label={t('filter.accessibleLabel', counts)}
              {...pillProps}
            />
          );
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

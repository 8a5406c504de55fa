import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useBooks } from '../../hooks/useServiceSnapshot';
import { filterByBook } from '../../rules/collectionCatalog';
import { countTreasures, type TreasureEntry } from '../../rules/treasureCollection';
import { ChoicePill } from '../ui/Pill';

interface TreasureFilterProps {
  entries: TreasureEntry[];
  /** Null selects all books. */
  bookId: string | null;
  onSelect: (bookId: string | undefined) => void;
}

export function TreasureFilter({ entries, bookId, onSelect }: TreasureFilterProps): ReactElement {
  const { t } = useTranslation('treasures');
  const options = useBooks()
    .map((book) => ({
      id: book.bookId,
      title: book.title,
      ...countTreasures(filterByBook(entries, book.bookId)),
    }))
    .filter(({ total }) => total > 0);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter.title')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
    >
      <ChoicePill
        feedback="highlight"
        label={t('filter.all')}
        isSelected={bookId === null}
        onPress={() => onSelect(undefined)}
      />
      {options.map((option) => (
        <ChoicePill
          key={option.id}
          feedback="highlight"
          label={t('filter.label', option)}
          aria-label={t('filter.accessibleLabel', option)}
          isSelected={option.id === bookId}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });

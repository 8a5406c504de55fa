import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, fonts, radii, spacing } from '../../constants/theme';
import { useHasScreenPainted } from '../../hooks/afterPaint';
import { useBookTitleLookup } from '../../hooks/useBookTitle';
import { useLayout } from '../../hooks/useLayout';
import { buildTreasureRows, type TreasureEntry, type TreasureRow } from '../../rules/treasureCollection';
import { AppText } from '../ui/AppText';
import { SectionHeading } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { TreasureNiche } from './TreasureNiche';

/** At 100% text. */
const MIN_TILE_WIDTHS = { phone: 104, tablet: 140 };
const MIN_COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 4;

interface TreasureTileProps {
  entry: TreasureEntry;
  caption: string;
  label: string;
  width: number;
  isSelected: boolean;
  onSelect: (treasureId: string) => void;
}

const TreasureTile = memo(function TreasureTile({
  entry,
  caption,
  label,
  width,
  isSelected,
  onSelect,
}: TreasureTileProps): ReactElement {
  return (
    <Touchable
      feedback="highlight"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      allowRepeat
      onPress={() => onSelect(entry.id)}
      style={[styles.tile, { width }, isSelected && styles.selected]}
    >
      <TreasureNiche entry={entry} width={width - spacing.md} />
      <AppText
        variant="caption"
        align="center"
        maxScale={1.6}
        color={entry.unlock && colors.ink}
        style={entry.unlock && styles.name}
      >
        {caption}
      </AppText>
    </Touchable>
  );
});

interface TreasureGridProps {
  entries: TreasureEntry[];
  width: number;
  selectedId: string | undefined;
  header: ReactElement;
  onSelect: (treasureId: string) => void;
}

export function TreasureGrid({ entries, width, selectedId, header, onSelect }: TreasureGridProps): ReactElement {
  const { t } = useTranslation('treasures');
  const { isTablet, textScale } = useLayout();
  const getBookTitle = useBookTitleLookup();
  const hasPainted = useHasScreenPainted();
  const minTileWidth = MIN_TILE_WIDTHS[isTablet ? 'tablet' : 'phone'] * Math.sqrt(Math.max(1, textScale));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / minTileWidth));
  const rows = useMemo(() => buildTreasureRows(entries, columnCount), [columnCount, entries]);

  function renderTile(entry: TreasureEntry): ReactElement {
    const book = getBookTitle(entry.bookIds[0]);
    return (
      <TreasureTile
        key={entry.id}
        entry={entry}
        caption={entry.unlock ? entry.name : book}
        label={entry.unlock ? entry.name : t('hiddenLabel', { book })}
        width={Math.floor(width / columnCount)}
        isSelected={entry.id === selectedId}
        onSelect={onSelect}
      />
    );
  }

  function renderRow({ item: row }: { item: TreasureRow }): ReactElement {
    if (row.kind === 'tiles') return <View style={styles.row}>{row.entries.map(renderTile)}</View>;
    return (
      <View style={styles.heading}>
        <SectionHeading
          title={row.bookId ? t('sections.hidden', { book: getBookTitle(row.bookId) }) : t('sections.found')}
        />
      </View>
    );
  }

  return (
    <FlatList
      testID="treasure-grid"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={hasPainted ? 5 : 1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  header: { gap: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.gold, backgroundColor: colors.card },
  name: { fontFamily: fonts.strong },
});

import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { filterByBook } from '../../rules/collectionCatalog';
import { type TreasureEntry } from '../../rules/treasureCollection';
import { Skeleton } from '../ui/Skeleton';
import { TwoPane } from '../ui/TwoPane';
import { CollectionHero } from './CollectionHero';
import { Showcase } from './Showcase';
import { ShowcaseModal } from './ShowcaseModal';
import { TreasureFilter } from './TreasureFilter';
import { TreasureGrid } from './TreasureGrid';

const SHOWCASE_WIDTH_FRACTION = 0.42;
const SHOWCASE_HEIGHT_FRACTIONS = { regularText: 0.32, largeText: 0.44 };

const selectTreasure = (treasureId: string | undefined): void => router.setParams({ treasureId });
const clearSelection = (): void => selectTreasure(undefined);
const selectBook = (bookId: string | undefined): void => router.setParams({ bookId, treasureId: undefined });

export type TreasureParams = { treasureId?: string; bookId?: string };

/** The grid, with the carousel beside it on a tablet and over it on a phone. */
export const TreasureBrowser = memo(function TreasureBrowser({
  entries,
  treasureId,
  bookId,
}: TreasureParams & { entries: TreasureEntry[] }): ReactElement {
  const { isTablet, isWide, isLargeText, width, height, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const requestedEntry = entries.find(({ id }) => id === treasureId);
  // The filter is ignored when it would hide the requested treasure, or every treasure.
  const filterableBookIds = requestedEntry?.bookIds ?? entries.flatMap(({ bookIds }) => bookIds);
  const filterBookId = filterableBookIds.find((id) => id === bookId) ?? null;

  const visibleEntries = useMemo(() => filterByBook(entries, filterBookId), [entries, filterBookId]);
  const selectedIndex = Math.max(
    0,
    visibleEntries.findIndex(({ id }) => id === treasureId),
  );
  const showcaseProps = { entries: visibleEntries, selectedIndex, onSelect: selectTreasure };
  const isSideBySide = isTablet && isWide;
  const contentWidth = Math.min(width - insets.left - insets.right, sizes.wideContentWidth) - 2 * gutter;
  const showcaseWidth = isSideBySide ? Math.round(contentWidth * SHOWCASE_WIDTH_FRACTION) : contentWidth;

  const grid = (
    <TreasureGrid
      entries={visibleEntries}
      width={isSideBySide ? contentWidth - showcaseWidth - gutter : contentWidth}
      selectedId={isTablet ? visibleEntries[selectedIndex].id : undefined}
      onSelect={selectTreasure}
      header={
        <>
          {!isTablet && <CollectionHero entries={entries} onSelect={selectTreasure} />}
          <TreasureFilter entries={entries} bookId={filterBookId} onSelect={selectBook} />
        </>
      }
    />
  );

  if (!isTablet) {
    return (
      <>
        {grid}
        {requestedEntry && <ShowcaseModal {...showcaseProps} onClose={clearSelection} />}
      </>
    );
  }
  return (
    <View style={[styles.panes, isSideBySide && styles.row]}>
      <Showcase
        {...showcaseProps}
        isHorizontal={!isSideBySide}
        hasInvitation={!requestedEntry && !entries[0].unlock}
        style={[
          styles.showcase,
          isSideBySide
            ? { width: showcaseWidth, marginBottom: spacing.lg }
            : { height: height * SHOWCASE_HEIGHT_FRACTIONS[isLargeText ? 'largeText' : 'regularText'] },
        ]}
      />
      {grid}
    </View>
  );
});

export function TreasureBrowserSkeleton(): ReactElement {
  const { isTablet, isWide, height } = useLayout();
  return (
    <TwoPane
      isStacked={!(isTablet && isWide)}
      startFraction={SHOWCASE_WIDTH_FRACTION}
      start={
        <Skeleton
          shape="card"
          height={height * SHOWCASE_HEIGHT_FRACTIONS.regularText}
          radius={radii.lg}
          style={styles.grow}
        />
      }
      end={<Skeleton shape="card" height={200} count={3} />}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, rowGap: spacing.lg, columnGap: spacing.xl },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  showcase: { borderRadius: radii.lg },
});

import { useNavigation } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import libraryPicture from '../../build/app/identity/library-tile.webp';
import { colors, spacing } from '../../constants/theme';
import { useGameAvailability } from '../../hooks/useGameQueries';
import { useHomeTotals } from '../../hooks/useHomeData';
import { useLayout } from '../../hooks/useLayout';
import { useMemberScores } from '../../hooks/useLeaderboard';
import { useServiceSnapshot } from '../../hooks/useServiceSnapshot';
import { useActiveFamily } from '../../providers/FamilyContext';
import { sumBy } from '../../rules/collections';
import { rankMembers } from '../../rules/leaderboard';
import type { Standing } from '../../types/achievements';
import { GameArt } from '../games/art/GameArt';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TouchableCard } from '../ui/Card';
import { InlineError } from '../ui/InlineError';
import { FocusedImage } from '../ui/SceneImage';
import { SectionHeading } from '../ui/Section';
import { MapTileArt, PodiumTileArt, TreasureTileArt } from './TileArt';

interface TileProps {
  screen: 'library' | 'map' | 'treasures' | 'games' | 'leaderboard';
  /** Undefined while it loads. */
  caption: string | undefined;
  backgroundColor?: string;
  minWidth?: number;
}

function Tile({
  screen,
  caption,
  backgroundColor,
  minWidth = 92,
  children,
}: PropsWithChildren<TileProps>): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLargeText, textScale } = useLayout();
  // `router.navigate` would replace the route's params, which renders the preloaded screen again.
  const navigation = useNavigation<{ navigate(routeName: string): void }>();
  const title = t(`screens.${screen}`);
  // A tile must not have the same accessible name as its tab.
  const hasTab = screen !== 'leaderboard';
  return (
    <TouchableCard
      role="link"
      aria-label={hasTab ? `${title}, ${caption ?? t('loading')}` : title}
      accessibilityHint={hasTab ? undefined : caption}
      onPress={() => navigation.navigate(screen)}
      style={isLargeText ? styles.rowTile : [styles.tile, { flexBasis: minWidth * textScale }]}
    >
      <View style={[styles.art, isTablet && styles.tabletArt, isLargeText && styles.rowArt, { backgroundColor }]}>
        {children}
      </View>
      <View style={styles.text}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption">{caption ?? ' '}</AppText>
      </View>
    </TouchableCard>
  );
}

export function ExploreTiles(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { isTwoPane, width, isLargeText } = useLayout();
  const { members } = useActiveFamily();
  const chapterTotal = useServiceSnapshot('books', ({ library }) =>
    sumBy(library.listBooks(), (book) => book.chapterCount),
  );
  const queries = [useHomeTotals(), useGameAvailability(), useMemberScores()] as const;
  const [{ data: totals }, { data: games }, { data: scores }] = queries;
  const failedQueries = queries.filter(({ hasError }) => hasError);
  const standings = scores && rankMembers(scores, 'week');
  const rankedMembers = standings?.map(({ member }) => member) ?? members;
  const isPodiumLarge = width > 1000 && !isLargeText;

  function getGamesCaption(): string | undefined {
    if (!games) return undefined;
    if (games.chaptersUntilUnlock > 0) return t('tiles.gamesLocked', { count: games.chaptersUntilUnlock });
    return t('tiles.gamesReady', { count: Object.values(games.teamLimits).filter((limit) => limit > 0).length });
  }

  function getLeaderCaption([leader, runnerUp]: Standing[]): string {
    if (!leader?.points) return t(members.some(({ points }) => points > 0) ? 'tiles.newWeek' : 'tiles.noPoints');
    return leader.rank === runnerUp?.rank ? t('tiles.tie') : t('tiles.leader', { name: leader.member.name });
  }

  return (
    <View style={[styles.tiles, isTwoPane && !isLargeText && styles.tile]}>
      <SectionHeading title={t('tiles.title')} />
      {failedQueries.length > 0 && (
        <>
          <InlineError message={t('common:loadFailure.title')} />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => Promise.all(failedQueries.map(({ reload }) => reload()))}
          />
        </>
      )}
      <View style={[styles.row, styles.pictureRow]}>
        <Tile
          screen="library"
          caption={totals && t('tiles.library', { count: totals.chaptersRead, total: chapterTotal })}
        >
          <FocusedImage source={libraryPicture} focus={[0.5, 0.5]} style={StyleSheet.absoluteFill} />
        </Tile>
        <Tile
          screen="map"
          caption={totals && t('tiles.map', { count: totals.placesFound })}
          backgroundColor={colors.goldTint}
        >
          <MapTileArt />
        </Tile>
      </View>
      <View style={styles.row}>
        <Tile
          screen="treasures"
          caption={totals && t('tiles.treasures', { count: totals.treasuresFound, total: totals.treasureTotal })}
          backgroundColor={colors.night}
        >
          <TreasureTileArt imageId={totals?.featuredImageId} />
        </Tile>
        <Tile screen="games" caption={getGamesCaption()} backgroundColor={colors.lapis}>
          <GameArt gameType="whoSaid" style={StyleSheet.absoluteFill} />
        </Tile>
        <Tile
          screen="leaderboard"
          caption={standings && getLeaderCaption(standings)}
          backgroundColor={colors.goldTint}
          minWidth={120}
        >
          <PodiumTileArt members={rankedMembers} isLarge={isPodiumLarge} />
        </Tile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: spacing.sm },
  pictureRow: { flexGrow: 2.4 },
  tile: { flexGrow: 1 },
  rowTile: { width: '100%', flexDirection: 'row' },
  art: { flexGrow: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tabletArt: { minHeight: 100 },
  rowArt: { flexGrow: 0, width: 104 },
  text: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { fontSize: 16 },
});

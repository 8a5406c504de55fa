import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import libraryPicture from '../../build/app/identity/library-tile.webp';
import mapPicture from '../../build/app/identity/map-tile.webp';
import { colors, memberColors, spacing } from '../../constants/theme';
import { useGameAvailability } from '../../hooks/useGameQueries';
import type { HomeTotals } from '../../hooks/useHomeData';
import { useLayout } from '../../hooks/useLayout';
import { useMemberScores } from '../../hooks/useLeaderboard';
import { useServiceSnapshot } from '../../hooks/useServiceSnapshot';
import { useActiveFamily } from '../../providers/FamilyContext';
import { sumBy } from '../../rules/collections';
import { rankMembers } from '../../rules/leaderboard';
import type { Standing } from '../../types/achievements';
import { AppText } from '../ui/AppText';
import { AvatarStack } from '../ui/Avatar';
import { TouchableCard } from '../ui/Card';
import { Emblem } from '../ui/Emblem';
import { FocusedImage } from '../ui/SceneImage';
import { SectionHeading } from '../ui/Section';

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
  const { isLargeText, textScale } = useLayout();
  const title = t(`screens.${screen}`);
  return (
    <TouchableCard
      role="link"
      aria-label={title}
      accessibilityHint={caption}
      onPress={() => router.navigate(`/${screen}`)}
      style={isLargeText ? styles.rowTile : [styles.tile, { flexBasis: minWidth * textScale }]}
    >
      <View style={[styles.art, isLargeText && styles.rowArt, { backgroundColor }]}>{children}</View>
      <View style={styles.text}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption">{caption ?? ' '}</AppText>
      </View>
    </TouchableCard>
  );
}

export function ExploreTiles({ totals }: { totals: HomeTotals | undefined }): ReactElement {
  const { t } = useTranslation('home');
  const { isTwoPane, width, isLargeText } = useLayout();
  const { members } = useActiveFamily();
  const chapterTotal = useServiceSnapshot('books', ({ library }) =>
    sumBy(library.listBooks(), (book) => book.chapterCount),
  );
  const { data: games } = useGameAvailability();
  const { data: scores } = useMemberScores();
  const standings = scores && rankMembers(scores, 'week');
  const rankedMembers = standings?.map(({ member }) => member) ?? members;
  const emblemSize = width > 1000 && !isLargeText ? 88 : 46;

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
    <View style={[styles.tiles, isTwoPane && styles.tile]}>
      <SectionHeading title={t('tiles.title')} />
      <View style={[styles.row, styles.pictureRow]}>
        <Tile
          screen="library"
          caption={totals && t('tiles.library', { count: totals.chaptersRead, total: chapterTotal })}
        >
          <FocusedImage source={libraryPicture} focus={[0.5, 0.5]} style={StyleSheet.absoluteFill} />
        </Tile>
        <Tile screen="map" caption={totals && t('tiles.map', { count: totals.placesFound })}>
          <FocusedImage source={mapPicture} focus={[0.5, 0.5]} style={StyleSheet.absoluteFill} />
        </Tile>
      </View>
      <View style={styles.row}>
        <Tile
          screen="treasures"
          caption={totals && t('tiles.treasures', { count: totals.treasuresFound, total: totals.treasureTotal })}
          backgroundColor={colors.lapis}
        >
          <Emblem id="amphora" size={emblemSize} color={colors.gold} />
        </Tile>
        <Tile screen="games" caption={getGamesCaption()} backgroundColor={memberColors.teal}>
          <Emblem id="dice" size={emblemSize} color={colors.nightText} />
        </Tile>
        <Tile
          screen="leaderboard"
          caption={standings && getLeaderCaption(standings)}
          backgroundColor={colors.goldTint}
          minWidth={120}
        >
          <AvatarStack members={rankedMembers.slice(0, 3)} size={Math.min(52, Math.round(emblemSize * 0.8))} />
        </Tile>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: spacing.sm },
  pictureRow: { flexGrow: 1.5 },
  tile: { flexGrow: 1 },
  rowTile: { width: '100%', flexDirection: 'row' },
  art: { flexGrow: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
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

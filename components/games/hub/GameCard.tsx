import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import type { GameType } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { GameArt } from '../art/GameArt';

const STATUS_ICONS = { play: 'play', resume: 'play', locked: 'lock-closed' } as const;

export type GameStatus = keyof typeof STATUS_ICONS;

interface GameCardProps {
  gameType: GameType;
  status: GameStatus;
}

function CardButton({
  gameType,
  status,
  style,
  children,
}: PropsWithChildren<GameCardProps & { style: StyleProp<ViewStyle> }>): ReactElement {
  const { t } = useTranslation('games');
  return (
    <TouchableCard
      aria-label={`${t(`titles.${gameType}`)}, ${t(`hub.${status}`)}`}
      accessibilityHint={t(`summaries.${gameType}`)}
      onPress={() => router.push({ pathname: '/play/[gameType]', params: { gameType } })}
      style={style}
    >
      {children}
    </TouchableCard>
  );
}

export function HeroGameCard({ gameType, status }: GameCardProps): ReactElement {
  const { t } = useTranslation('games');
  const { isTablet, textScale } = useGameLayout();
  return (
    <CardButton gameType={gameType} status={status} style={styles.hero}>
      <GameArt gameType={gameType} style={{ height: isTablet ? 296 : 164 }} />
      <View style={styles.heroCaption}>
        <View style={[styles.heroText, { flexBasis: 160 * textScale }]}>
          <AppText variant="title" color={colors.nightText}>
            {t(`titles.${gameType}`)}
          </AppText>
          <AppText variant="caption" color={colors.nightSecondaryText}>
            {t(`summaries.${gameType}`)}
          </AppText>
        </View>
        <View style={[styles.heroAction, status === 'locked' && styles.lockedAction]}>
          <Icon name={STATUS_ICONS[status]} size={18} color={colors.night} />
          <AppText variant="strong" color={colors.night}>
            {t(`hub.${status}`)}
          </AppText>
        </View>
      </View>
    </CardButton>
  );
}

export function GameCard({ gameType, status, isInRow }: GameCardProps & { isInRow: boolean }): ReactElement {
  const { t } = useTranslation('games');
  const { isLargeText, isTablet, isShort } = useGameLayout();
  const isArtAbove = isInRow || (isLargeText && !isTablet);
  return (
    <CardButton gameType={gameType} status={status} style={[isInRow && styles.fill, !isArtAbove && styles.row]}>
      <GameArt gameType={gameType} style={isArtAbove ? { height: isShort ? 104 : 148 } : styles.sideArt} />
      <View style={[styles.text, !isArtAbove && styles.fill]}>
        <AppText variant="heading">{t(`titles.${gameType}`)}</AppText>
        <AppText variant="caption">{t(`summaries.${gameType}`)}</AppText>
        {status !== 'play' && (
          <Pill
            tone={status === 'resume' ? 'accent' : 'neutral'}
            icon={STATUS_ICONS[status]}
            label={t(`hub.${status}`)}
          />
        )}
      </View>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hero: { borderRadius: radii.lg, borderWidth: 0, backgroundColor: colors.night },
  heroCaption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  heroText: { flexGrow: 1, flexShrink: 1 },
  heroAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.gold,
  },
  lockedAction: { backgroundColor: colors.nightSecondaryText },
  sideArt: { width: 140, minHeight: 104 },
  text: { alignItems: 'flex-start', justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyAlpha, colors, radii, spacing } from '../../../constants/theme';
import { useGameLayout } from '../../../hooks/useGameLayout';
import { POINTS_PER_QUIZ_WIN } from '../../../rules/points';
import type { GameType } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { GAME_ART_ASPECT_RATIO, GameArt } from '../art/GameArt';
import { GameButton } from '../GameButton';
import { GameFrame } from '../GameFrame';

export interface SetupProps {
  gameType: GameType;
  teamLimit: number;
  /** The teams of the game that has just ended. */
  previousTeams?: string[][];
  onStart: (teams: string[][]) => Promise<void>;
}

interface SetupLayoutProps {
  gameType: GameType;
  canStart?: boolean;
  onStart?: () => Promise<void>;
  children: ReactNode;
}

export function SetupLayout({ gameType, canStart, onStart, children }: SetupLayoutProps): ReactElement {
  const { t } = useTranslation('games');
  const { isWide, isTablet, isTwoPane, isLargeText, gutter } = useGameLayout();
  const hasRoomForArt = isTwoPane || !isLargeText;
  // On a phone, a locked game's explanation takes the space of its instructions.
  const hasInstructions = isTwoPane || onStart !== undefined;
  return (
    <GameFrame
      gameType={gameType}
      phaseKey="setup"
      actions={onStart && <GameButton icon="play" label={t('setup.start')} disabled={!canStart} onPress={onStart} />}
    >
      <View style={[styles.panes, { gap: gutter }, isWide && styles.row]}>
        <View style={[{ gap: gutter }, isWide && styles.fill]}>
          {hasRoomForArt && <GameArt gameType={gameType} style={styles.art} />}
          {hasInstructions && (
            <AppText
              color={colors.nightText}
              align="center"
              maxScale={1.4}
              style={isTablet && styles.largeInstructions}
            >
              {t(`instructions.${gameType}`, { points: POINTS_PER_QUIZ_WIN })}
            </AppText>
          )}
        </View>
        <View style={[styles.panel, { padding: gutter }, isWide && styles.fill]}>{children}</View>
      </View>
    </GameFrame>
  );
}

const styles = StyleSheet.create({
  panes: { marginVertical: 'auto' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  art: {
    aspectRatio: GAME_ART_ASPECT_RATIO,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: applyAlpha(colors.gold, 0.7),
  },
  largeInstructions: { fontSize: 20 },
  panel: { gap: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.page },
});

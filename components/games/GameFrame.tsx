import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { useGameLayout } from '../../hooks/useGameLayout';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/usePressGuard';
import type { GameType } from '../../types/records';
import { AppText } from '../ui/AppText';
import { FocusScope } from '../ui/FocusScope';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { GameBackdrop } from './art/GameBackdrop';

export function returnToHub(): void {
  router.dismissTo('/games');
}

/** Absorbs the second half of a double tap, which would land on a control of the phase that the first half opened. */
function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive ? <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} /> : null;
}

export interface GameFrameProps {
  gameType: GameType;
  /** Changes whenever different controls replace those on screen. */
  phaseKey: string;
  subtitle?: string;
  headerControls?: ReactNode;
  /** The main buttons, which stay on screen. */
  actions?: ReactNode;
  children: ReactNode;
}

export function GameFrame({
  gameType,
  phaseKey,
  subtitle,
  headerControls,
  actions,
  children,
}: GameFrameProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const { isTablet, isShort, isLargeText } = useGameLayout();
  const areActionsInHeader = isShort && !isLargeText;
  const header = (
    <View style={styles.row}>
      <IconButton variant="night" icon="chevron-back" label={t('common:back')} onPress={returnToHub} />
      <View style={styles.title}>
        <AppText variant={isTablet ? 'title' : 'heading'} color={colors.nightText} maxScale={1.2} role="heading">
          {t(`titles.${gameType}`)}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color={colors.gold} maxScale={1.2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {areActionsInHeader && <View style={styles.row}>{actions}</View>}
      {headerControls}
    </View>
  );
  return (
    <View style={styles.frame}>
      <StatusBar style="light" />
      <Screen
        backdrop={<GameBackdrop gameType={gameType} />}
        scrollKey={phaseKey}
        header={header}
        footer={actions && !areActionsInHeader && <View style={[styles.row, styles.footer]}>{actions}</View>}
      >
        <FocusScope style={styles.phase}>{children}</FocusScope>
      </Screen>
      <DoubleTapGuard key={phaseKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  phase: { flexGrow: 1, gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, marginLeft: spacing.xs },
  footer: { alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: sizes.narrowContentWidth },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useGameLayout } from '../../hooks/useGameLayout';

/** Puts `status` (the scores and the prompt) above the game, or beside it on a phone in landscape. */
export function PlayLayout({ status, children }: { status: ReactNode; children: ReactNode }): ReactElement {
  const { isShort, isTablet } = useGameLayout();
  const gap = isTablet ? spacing.lg : spacing.md;
  return (
    <View style={[styles.grow, { gap }, isShort && styles.row]}>
      <View style={[{ gap }, isShort && styles.sidebar]}>{status}</View>
      <View style={[styles.grow, styles.main, { gap }, isShort && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flexShrink: 1, flexBasis: 0 },
  row: { flexDirection: 'row' },
  sidebar: { width: 180, paddingTop: spacing.lg },
  main: { justifyContent: 'center' },
});

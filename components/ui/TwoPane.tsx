import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

interface TwoPaneProps {
  start: ReactNode;
  end: ReactNode;
  /** The share of the width that `start` takes, in (0, 1). */
  startFraction?: number;
  style?: StyleProp<ViewStyle>;
}

/** Side by side on a tablet or in landscape; stacked on an upright phone. */
export function TwoPane({ start, end, startFraction = 0.5, style }: TwoPaneProps): ReactElement {
  const { isTwoPane, gutter } = useLayout();
  return (
    <View style={[{ gap: gutter }, isTwoPane && styles.row, style]}>
      <View style={[styles.pane, isTwoPane && { flex: startFraction }]}>{start}</View>
      <View style={[styles.pane, isTwoPane && { flex: 1 - startFraction }]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, pane: { gap: spacing.lg } });

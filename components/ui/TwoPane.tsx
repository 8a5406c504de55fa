import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

interface TwoPaneProps {
  start: ReactNode;
  end: ReactNode;
  /** The share of the width that `start` takes, in (0, 1). */
  startFraction?: number;
  /** Stacks the panes at any width. Unlike rendering another layout, this keeps their state on rotation. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Side by side on a tablet or in landscape; stacked on a phone in portrait. */
export function TwoPane({ start, end, startFraction = 0.5, isStacked, style }: TwoPaneProps): ReactElement {
  const { isTwoPane, gutter } = useLayout();
  const isRow = isTwoPane && !isStacked;
  return (
    <View style={[{ gap: gutter }, isRow && styles.row, style]}>
      <View style={[styles.pane, isRow && { flex: startFraction }]}>{start}</View>
      <View style={[styles.pane, isRow && { flex: 1 - startFraction }]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, pane: { gap: spacing.lg } });

import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { computeTvMetrics, type TvMetrics } from '../../rules/stage/tvMetrics';

const TvMetricsContext = createContext<TvMetrics | null>(null);

export function useTvMetrics(): TvMetrics {
  const metrics = use(TvMetricsContext);
  if (!metrics) throw new Error('useTvMetrics must be called inside TvSurface');
  return metrics;
}

/** Fills its parent and provides its own size, because `useWindowDimensions` describes the device. */
export function TvSurface({ children }: PropsWithChildren): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const metrics = useMemo(() => size && computeTvMetrics(size), [size]);
  return (
    <View style={styles.surface} onLayout={handleLayout}>
      {metrics && <TvMetricsContext value={metrics}>{children}</TvMetricsContext>}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.night } });

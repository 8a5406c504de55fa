import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMapData } from '../../hooks/useMapData';
import type { Size } from '../../types/size';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { MapExplorer } from './MapExplorer';

export function MapScreen({ placeId }: { placeId?: string }): ReactElement {
  const { data, hasError, reload } = useMapData();
  const windowHeight = useLayout().height;
  const [viewport, setViewport] = useState<Size>();

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void {
    // A hidden tab has no size, and must keep its camera.
    if (width > 0 && (width !== viewport?.width || height !== viewport.height)) setViewport({ width, height });
  }

  if (hasError) {
    return (
      <Screen hasTabBar>
        <ErrorMessage onRetry={reload} />
      </Screen>
    );
  }
  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {data && viewport ? (
        <MapExplorer data={data} viewport={viewport} placeId={placeId} />
      ) : (
        <Skeleton height={windowHeight} radius={0} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { toMapBounds } from '../../rules/map/camera';
import { frameMapDetail } from '../../rules/map/tiles';
import type { Position, TileLevel } from '../../types/map';
import type { Size } from '../../types/size';
import { TileLayer } from './TileLayer';

interface MapDetailProps {
  /** In map units. */
  center: Position;
  level: TileLevel;
}

/** Fills its parent with a still view of the map, loading only the tiles that show. */
export const MapDetail = memo(function MapDetail({ center, level }: MapDetailProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();

  function renderTiles(viewport: Size): ReactElement {
    const camera = frameMapDetail(center, level.maxScale, viewport);
    const bounds = toMapBounds({ left: 0, top: 0, right: viewport.width, bottom: viewport.height }, camera);
    const transform = [{ translateX: camera.x }, { translateY: camera.y }, { scale: camera.scale }];
    return (
      <View style={[styles.origin, { transform }]}>
        <TileLayer level={level} bounds={bounds} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.viewport} onLayout={handleLayout}>
      {size && renderTiles(size)}
    </View>
  );
});

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  origin: { width: 1, height: 1, transformOrigin: 'left top' },
});

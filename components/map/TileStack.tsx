import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { MapCamera } from '../../hooks/useMapCamera';
import { toMapBounds } from '../../rules/map/camera';
import { isLevelCovered, selectTileLevels } from '../../rules/map/tiles';
import type { TileLevel } from '../../types/map';
import { TileLayer } from './TileLayer';

type TileStackProps = Pick<MapCamera, 'camera' | 'viewportBounds' | 'renderWindow'>;

interface CulledLevelProps extends Omit<TileStackProps, 'renderWindow'> {
  level: TileLevel;
  loadedTileIds: SharedValue<string[]>;
}

/** Hides a level while finer tiles cover it, which saves drawing the whole screen once more in every frame. */
function CulledLevel({
  level,
  camera,
  viewportBounds,
  loadedTileIds,
  children,
}: PropsWithChildren<CulledLevelProps>): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: isLevelCovered(level, toMapBounds(viewportBounds, camera.get()), loadedTileIds.get()) ? 0 : 1,
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** The tile levels for the render window, from the coarsest to the finest. */
export function TileStack({ renderWindow, ...cameraProps }: TileStackProps): ReactElement[] {
  const loadedTileIds = useSharedValue<string[]>([]);
  const handleTileChange = useCallback(
    (tileId: string, isLoaded: boolean) =>
      loadedTileIds.modify((tileIds) => {
        'worklet';
        return isLoaded ? [...tileIds, tileId] : tileIds.filter((id) => id !== tileId);
      }),
    [loadedTileIds],
  );

  return selectTileLevels(renderWindow.scale).map((level, index) => (
    <CulledLevel key={level.gridSize} level={level} loadedTileIds={loadedTileIds} {...cameraProps}>
      {/* The overview stays whole, so that a fast pan never outruns the art. */}
      <TileLayer
        level={level}
        bounds={index === 0 ? level.bounds : renderWindow.bounds}
        onTileChange={handleTileChange}
      />
    </CulledLevel>
  ));
}

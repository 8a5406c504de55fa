import { Image } from 'expo-image';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import { getPixelsPerUnit, listTiles, TILE_PIXEL_HEIGHT, TILE_PIXEL_WIDTH } from '../../rules/map/tiles';
import type { Bounds, Tile, TileLevel } from '../../types/map';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';

/** A tile is laid out near the size at which it is shown, so that a low-density screen rasterizes no surplus pixels. */
const POINTS_PER_PIXEL = 0.65;
const TILE_WIDTH = TILE_PIXEL_WIDTH * POINTS_PER_PIXEL;
const TILE_HEIGHT = TILE_PIXEL_HEIGHT * POINTS_PER_PIXEL;

interface TileListener {
  /** Called when a tile has loaded, and again when it unmounts. */
  onTileChange?: (tileId: string, isLoaded: boolean) => void;
}

const TileImage = memo(function TileImage({
  id,
  column,
  row,
  onTileChange,
}: Omit<Tile, 'bounds'> & TileListener): ReactElement {
  const { collection } = useServices();
  useEffect(() => () => onTileChange?.(id, false), [id, onTileChange]);
  return (
    <Image
      source={collection.getPicture(id)}
      accessibilityLabel=""
      contentFit="fill"
      allowDownscaling={false}
      loading="eager"
      onDisplay={() => onTileChange?.(id, true)}
      style={[styles.tile, { left: column * TILE_WIDTH, top: row * TILE_HEIGHT }]}
    />
  );
});

/** The tiles of `level` that overlap `bounds`, at one point per map unit. */
export function TileLayer({
  level,
  bounds,
  onTileChange,
}: { level: TileLevel; bounds: Bounds } & TileListener): ReactElement {
  const pointsPerUnit = getPixelsPerUnit(level) * POINTS_PER_PIXEL;
  return (
    <View style={[styles.layer, COMPOSITED_LAYER_STYLE, { transform: [{ scale: 1 / pointsPerUnit }] }]}>
      {listTiles(level, bounds).map(({ id, column, row }) => (
        <TileImage key={id} id={id} column={column} row={row} onTileChange={onTileChange} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, transformOrigin: 'left top' },
  // The extra point covers the antialiased seam between two tiles.
  tile: { position: 'absolute', width: TILE_WIDTH + 1, height: TILE_HEIGHT + 1 },
});

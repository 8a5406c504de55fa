import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { RenderWindow } from '../../hooks/useMapCamera';
import { groupBy } from '../../rules/collections';
import { hasOverlap, scaleBounds } from '../../rules/map/geometry';
import { DOT_SIZE, layoutDotPatches, type DotPatch } from '../../rules/map/journeyDots';
import type { MapJourney } from '../../rules/map/journeys';
import type { Position } from '../../types/map';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';
import { getJourneyColor } from './mapStyle';

/** A stroke so short that only its round caps show. */
const traceDot = ({ x, y }: Position): string => `M${x.toFixed(1)} ${y.toFixed(1)}h.1`;

const Patch = memo(function Patch({ patch: { bounds, dots } }: { patch: DotPatch }): ReactElement {
  const { left, top } = bounds;
  const width = bounds.right - left;
  const height = bounds.bottom - top;
  const dotsByJourneyId = groupBy(dots, ({ journey }) => journey.id);
  return (
    <View style={[styles.patch, { left, top }]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {[...dotsByJourneyId].map(([journeyId, journeyDots]) => (
          <Path
            key={journeyId}
            testID={`journey-${journeyId}`}
            d={journeyDots.map(traceDot).join('')}
            fill="none"
            stroke={getJourneyColor(journeyDots[0].journey)}
            strokeOpacity={0.7}
            strokeWidth={DOT_SIZE}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
});

interface JourneyDotsProps {
  journeys: MapJourney[];
  renderWindow: RenderWindow;
}

/** The found legs as dotted lines. A device rasterizes an SVG view whole, so a pan mounts only the small ones that enter. */
export function JourneyDots({ journeys, renderWindow: { bounds, scale } }: JourneyDotsProps): ReactElement {
  const patches = useMemo(() => layoutDotPatches(journeys, scale), [journeys, scale]);
  const renderedBounds = scaleBounds(bounds, scale);
  return (
    <View style={[styles.layer, { transform: [{ scale: 1 / scale }] }]}>
      {patches
        .filter((patch) => hasOverlap(patch.bounds, renderedBounds))
        .map((patch) => (
          <Patch key={patch.id} patch={patch} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: 1, height: 1, transformOrigin: 'left top', ...COMPOSITED_LAYER_STYLE },
  patch: { position: 'absolute', ...COMPOSITED_LAYER_STYLE },
});

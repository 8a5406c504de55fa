import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import type { RenderWindow } from '../../hooks/useMapCamera';
import { getDistance, traceOpenCurve } from '../../rules/map/geometry';
import { DOT_SIZE } from '../../rules/map/journeyDots';
import type { MapJourney } from '../../rules/map/journeys';
import type { Position } from '../../types/map';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';
import { getJourneyColor } from './mapStyle';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRACE_DURATION_MS = 3000;

/** A solid line that grows along one leg once the legs before it are complete. */
function TracedLeg({ points, index, legCount }: { points: Position[]; index: number; legCount: number }): ReactElement {
  const length = points.slice(1).reduce((sum, point, pointIndex) => sum + getDistance(points[pointIndex], point), 0);
  const progress = useSharedValue(0);
  useEffect(() => {
    const duration = TRACE_DURATION_MS / legCount;
    progress.set(withDelay(index * duration, withTiming(1, { duration, easing: Easing.linear })));
  }, [index, legCount, progress]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  return <AnimatedPath d={traceOpenCurve(points)} strokeDasharray={[length, length]} animatedProps={animatedProps} />;
}

interface JourneyTraceProps {
  journey: MapJourney;
  renderWindow: RenderWindow;
}

/** Covers only the render window: a device rasterizes an SVG view whole, and the zoomed map is too large for that. */
export function JourneyTrace({ journey, renderWindow: { bounds, scale } }: JourneyTraceProps): ReactElement {
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const transform = [{ translateX: bounds.left }, { translateY: bounds.top }, { scale: 1 / scale }];
  return (
    <View style={[styles.layer, COMPOSITED_LAYER_STYLE, { width: width * scale, height: height * scale, transform }]}>
      <Svg width="100%" height="100%" viewBox={`${bounds.left} ${bounds.top} ${width} ${height}`}>
        <G fill="none" stroke={getJourneyColor(journey)} strokeWidth={DOT_SIZE / scale} strokeLinecap="round">
          {journey.foundLegs.map((points, index, legs) => (
            <TracedLeg key={index} points={points} index={index} legCount={legs.length} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' } });

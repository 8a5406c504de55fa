import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illuminationColors } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { BAND_SIZE, computeVineLength, drawCircle, drawRosette, drawVine } from './frameOrnament';

const CORNER_SCALE = 1.3;
const ROSETTE_PATH = drawRosette();
const STUDS_PATH = [5.5, 34.5].flatMap((x) => [5.5, 34.5].map((y) => drawCircle(x, y, 1.9))).join('');
const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, left: 0 },
  { bottom: 0, right: 0 },
];

interface BorderProps {
  edge: 'top' | 'bottom' | 'left' | 'right';
  length: number;
  thickness: number;
}

function Border({ edge, length, thickness }: BorderProps): ReactElement {
  const isVertical = edge === 'left' || edge === 'right';
  const vineLength = computeVineLength(length / thickness);
  const vine = drawVine(vineLength);
  return (
    <View style={[styles.piece, { [edge]: 0, [isVertical ? 'top' : 'left']: thickness }]}>
      <Svg
        width={isVertical ? thickness : length}
        height={isVertical ? length : thickness}
        viewBox={isVertical ? `0 0 ${BAND_SIZE} ${vineLength}` : `0 0 ${vineLength} ${BAND_SIZE}`}
        preserveAspectRatio="none"
      >
        <G transform={isVertical ? 'matrix(0 1 1 0 0 0)' : undefined}>
          <Rect width={vineLength} height={BAND_SIZE} fill={illuminationColors.darkGold} />
          <Rect y={1.2} width={vineLength} height={BAND_SIZE - 2.4} fill={colors.gold} />
          <Rect y={4} width={vineLength} height={BAND_SIZE - 8} fill={colors.lapis} />
          <Path d={vine.leaves} fill={illuminationColors.leaf} />
          <Path d={vine.stem} fill="none" stroke={colors.gold} strokeWidth={1.8} strokeLinecap="round" />
          <Path d={vine.whitePetals} fill={colors.nightText} />
          <Path d={vine.redPetals} fill={illuminationColors.vermilion} />
          <Path d={vine.goldDots} fill={colors.gold} />
        </G>
      </Svg>
    </View>
  );
}

function Corner({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BAND_SIZE} ${BAND_SIZE}`}>
      <Rect width={40} height={40} rx={3} fill={illuminationColors.darkGold} />
      <Rect x={1.2} y={1.2} width={37.6} height={37.6} rx={2} fill={colors.gold} />
      <Path d={STUDS_PATH} fill={colors.lapis} />
      <Circle cx={20} cy={20} r={15.5} fill={colors.accent} stroke={colors.goldTint} strokeWidth={1.2} />
      <Path d={ROSETTE_PATH} fill={colors.nightText} />
      <Circle cx={20} cy={20} r={3.6} fill={colors.gold} stroke={colors.accent} />
    </Svg>
  );
}

/** Renders again only when its size changes. */
const Ornament = memo(function Ornament({ thickness }: { thickness: number }): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View aria-hidden style={styles.ornament} onLayout={handleLayout}>
      {size && (
        <>
          <Border edge="top" length={size.width - 2 * thickness} thickness={thickness} />
          <Border edge="bottom" length={size.width - 2 * thickness} thickness={thickness} />
          <Border edge="left" length={size.height - 2 * thickness} thickness={thickness} />
          <Border edge="right" length={size.height - 2 * thickness} thickness={thickness} />
        </>
      )}
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.piece, position]}>
          <Corner size={thickness * CORNER_SCALE} />
        </View>
      ))}
    </View>
  );
});

interface IlluminatedFrameProps {
  thickness: number;
  backgroundColor: string;
}

/** Fills its parent, and insets `children` by `thickness`. */
export function IlluminatedFrame({
  thickness,
  backgroundColor,
  children,
}: PropsWithChildren<IlluminatedFrameProps>): ReactElement {
  return (
    <View style={[styles.frame, { padding: thickness, backgroundColor }]}>
      {children}
      <Ornament thickness={thickness} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  ornament: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute' },
});

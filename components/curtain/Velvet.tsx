import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, illuminationColors } from '../../constants/theme';
import type { Size } from '../../types/size';

const { velvet, velvetHighlight, velvetShadow, darkGold } = illuminationColors;

/** The left edge of each fold, and the right edge of the last, in hundredths of a panel. Uneven, as cloth hangs. */
const FOLD_EDGES = { narrow: [0, 22, 51, 73, 100], wide: [0, 9, 22, 30, 44, 55, 63, 77, 87, 100] };
const WIDE_PANEL_WIDTH = 320;
const SWAG: Size = { width: 120, height: 52 };

export const VelvetPanel = memo(function VelvetPanel({ width, height }: Size): ReactElement {
  const edges = FOLD_EDGES[width >= WIDE_PANEL_WIDTH ? 'wide' : 'narrow'];
  return (
    <Svg width={width} height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id="velvetFold" x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={velvetShadow} />
          <Stop offset={0.28} stopColor={velvet} />
          <Stop offset={0.55} stopColor={velvetHighlight} />
          <Stop offset={0.8} stopColor={velvet} />
          <Stop offset={1} stopColor={velvetShadow} />
        </LinearGradient>
        <LinearGradient id="velvetShade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={velvetShadow} stopOpacity={0.9} />
          <Stop offset={0.35} stopColor={velvetShadow} stopOpacity={0.1} />
          <Stop offset={1} stopColor={velvetShadow} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={velvetShadow} />
      {edges.slice(1).map((edge, index) => (
        <Rect key={edge} x={edges[index]} width={edge - edges[index]} height={100} fill="url(#velvetFold)" />
      ))}
      <Rect width={100} height={100} fill="url(#velvetShade)" />
    </Svg>
  );
});

/** The row of fringed swags along the top of the curtain. */
export const Valance = memo(function Valance({ width, height }: Size): ReactElement {
  const swagCount = Math.max(1, Math.round((width / height) * (SWAG.height / SWAG.width)));
  const offsets = Array.from({ length: swagCount + 1 }, (_, index) => index * SWAG.width);
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${swagCount * SWAG.width} ${SWAG.height}`}
      preserveAspectRatio="none"
    >
      {offsets.map((offset) => (
        <G key={offset} transform={`translate(${offset} 0)`}>
          <Path d="M0 17Q60 70 120 17" fill="none" stroke={colors.gold} strokeWidth={8} strokeDasharray="1.2 1.2" />
          <Path d="M-0.5 0V14Q60 66 120.5 14V0z" fill={velvetHighlight} />
          <Path
            d="M0 8Q60 56 120 8Q60 46 0 8zM4 0Q60 42 116 0Q60 31 4 0zM22 0Q60 22 98 0Q60 12 22 0z"
            fill={velvetShadow}
            opacity={0.5}
          />
          <Path d="M0 14Q60 66 120 14" fill="none" stroke={colors.gold} strokeWidth={2.4} />
          <Path d="M-0.7 10h1.4v20h-1.4zM-2.5 31h5l2.5 15h-10z" fill={darkGold} />
          <Path
            d="M-5 12a5 5 0 1 0 10 0a5 5 0 1 0 -10 0zM-3 30a3 3 0 1 0 6 0a3 3 0 1 0 -6 0zM-1 32h2l1 14h-4z"
            fill={colors.gold}
          />
        </G>
      ))}
    </Svg>
  );
});

/** A pool of warm light that fills its parent. */
export function Spotlight(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="spotlight">
          <Stop offset={0} stopColor={colors.ember} stopOpacity={0.75} />
          <Stop offset={1} stopColor={colors.ember} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill="url(#spotlight)" />
    </Svg>
  );
}

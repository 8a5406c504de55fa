import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, gradients } from '../../constants/theme';

/** `[x, y, radius]` in a 400 by 400 sky. They keep to the sides, clear of a centered title. */
const STARS = [
  [14, 10, 2],
  [30, 96, 6],
  [12, 150, 3],
  [70, 122, 2.5],
  [118, 92, 2],
  [232, 8, 2],
  [292, 98, 2.5],
  [306, 12, 3],
  [340, 128, 3],
  [372, 92, 7],
  [388, 14, 4],
  [390, 160, 2.5],
];
const STARS_PATH = drawSparkles(STARS);

/** Returns one SVG path with a four-pointed star for each `[x, y, radius]`. */
export function drawSparkles(stars: number[][]): string {
  return stars
    .map(([x, y, radius]) => {
      const tips = [`${x + radius} ${y}`, `${x} ${y + radius}`, `${x - radius} ${y}`, `${x} ${y - radius}`];
      return `M${tips[3]}${tips.map((tip) => `Q${x} ${y} ${tip}`).join('')}`;
    })
    .join('');
}

/** Fills its parent with the night gradient and a few stars. Turn `hasStars` off where text would cover them. */
export function NightSky({ hasStars = true }: { hasStars?: boolean }): ReactElement {
  return (
    <LinearGradient colors={gradients.night} style={StyleSheet.absoluteFill}>
      {hasStars && (
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMin slice" aria-hidden>
          <Path d={STARS_PATH} fill={colors.gold} opacity={0.7} />
        </Svg>
      )}
    </LinearGradient>
  );
}

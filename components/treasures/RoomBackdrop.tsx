import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, illuminationColors } from '../../constants/theme';

// In view box units. The origin is the center of the rays, behind the selected treasure.
const FRAMINGS = {
  banner: { viewBox: '-300 -190 600 360', preserveAspectRatio: 'xMidYMin slice' },
  pane: { viewBox: '-185 -190 370 360', preserveAspectRatio: 'xMidYMax meet' },
};
const RAY_COUNT = 16;
const RAY_LENGTH = 700;
const STARS = [
  [-84, -262],
  [-28, -214],
  [44, -280],
  [96, -232],
  [170, -270],
  [-270, -150],
  [-222, -96],
  [-178, -164],
  [-96, -170],
  [-284, -40],
  [268, -160],
  [226, -104],
  [182, -170],
  [92, -166],
  [286, -52],
];
const LAMP_OFFSETS = [-138, 138];

function getRayPoint(turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  return `${Math.round(RAY_LENGTH * Math.sin(angle))} ${Math.round(RAY_LENGTH * Math.cos(angle))}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRayPoint((index - 0.25) / RAY_COUNT)}L${getRayPoint((index + 0.25) / RAY_COUNT)}Z`,
).join('');
const STARS_PATH = STARS.map(([x, y]) => `M${x} ${y - 6}q1 5 6 6q-5 1 -6 6q-1 -5 -6 -6q5 -1 6 -6Z`).join('');

/** Rays, stars and two hanging lamps. It fills its parent. */
export const RoomBackdrop = memo(function RoomBackdrop({ framing }: { framing: keyof typeof FRAMINGS }): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" {...FRAMINGS[framing]}>
        <Path d={RAYS_PATH} fill={colors.lapis} opacity={0.6} />
        <Path d={STARS_PATH} fill={colors.gold} opacity={0.8} />
        {LAMP_OFFSETS.map((x) => (
          <G key={x} transform={`translate(${x} -112)`}>
            <Circle cy={-6} r={30} fill={colors.gold} opacity={0.08} />
            <Circle cy={-6} r={18} fill={colors.gold} opacity={0.14} />
            <Path d="M0 -500V-36L-14 0M0 -36L14 0" fill="none" stroke={illuminationColors.darkGold} />
            <Path d="M0 -18q9 12 0 17q-9 -5 0 -17Z" fill={colors.nightText} />
            <Path d="M-16 0h32q-3 12 -13 14l-3 7l-3 -7q-10 -2 -13 -14Z" fill={colors.gold} />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderBottomWidth: 2,
    borderColor: illuminationColors.darkGold,
  },
});

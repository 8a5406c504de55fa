import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, illuminationColors } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { drawSparkles } from './NightSky';

const STARS_PATH = drawSparkles([
  [22, 34, 3.5],
  [34, 17, 2],
  [73, 22, 4.5],
  [86, 42, 2],
]);

/** Tentlight's tent under stars, with `icon` in its lit doorway. */
export function StatusArt({ icon, size }: { icon: IconName; size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.lapis} />
        <Path d={STARS_PATH} fill={colors.gold} />
        <Path d="M10 80H90A50 50 0 0 1 10 80Z" fill={colors.night} />
        <Path d="M27 80H73L80 90A50 50 0 0 1 20 90Z" fill={colors.gold} />
        <Path d="M49.4 26V13L59 16.5L50.6 19.5V26Z" fill={colors.gold} />
        <Path d="M50 23Q39 40 22 47L16 80H84L78 47Q61 40 50 23Z" fill={illuminationColors.velvetHighlight} />
        <Path d="M50 23Q39 40 22 47H78Q61 40 50 23Z" fill={colors.ember} />
        <Path d="M50 38Q31 52 27 80H73Q69 52 50 38Z" fill={colors.goldTint} />
      </Svg>
      <View style={styles.doorway}>
        <Icon name={icon} size={Math.round(size / 4)} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  doorway: {
    position: 'absolute',
    top: '50%',
    bottom: '20%',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

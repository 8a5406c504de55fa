import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { gameColors } from '../../../constants/gameTheme';
import { colors, radii } from '../../../constants/theme';
import { drawStar } from '../art/shapes';

const OUTER_BURST_PATH = drawStar(200, 200, 290, { pointCount: 20, innerRatio: 0.62 });
const INNER_BURST_PATH = drawStar(200, 200, 170, { pointCount: 20, innerRatio: 0.7 });

/** The container of an open clue, on the device and on the TV. */
export function ClueCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
          <Path d={OUTER_BURST_PATH} fill={colors.lapis} opacity={0.35} />
          <Path d={INNER_BURST_PATH} fill={colors.lapis} opacity={0.35} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: gameColors.boardCell,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radii } from '../../constants/theme';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that it is one large target with one accessible name. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.feedback }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={value}
      allowRepeat
      {...rowProps}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.card },
});

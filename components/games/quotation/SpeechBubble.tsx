import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../../constants/theme';
import { Entrance } from '../../ui/motion';
import { QuestionMedallion } from '../art/parts';

const DRAWING_WIDTH = 140;
const DRAWING_HEIGHT = 128;
const TAIL_HEIGHT = 18;

interface SpeechBubbleProps {
  scale: number;
  hasMedallion: boolean;
}

export function SpeechBubble({ scale, hasMedallion, children }: PropsWithChildren<SpeechBubbleProps>): ReactElement {
  const height = hasMedallion ? DRAWING_HEIGHT : TAIL_HEIGHT;
  return (
    <Entrance effect="zoom">
      <View style={[styles.bubble, { padding: 20 * scale }]}>{children}</View>
      <Svg
        width={DRAWING_WIDTH * scale}
        height={height * scale}
        viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}
        style={styles.drawing}
        aria-hidden
      >
        <Path d="M28 0H62Q56 8 60 17Q40 14 28 0Z" fill={colors.scriptPage} />
        {hasMedallion && <QuestionMedallion x={70} y={68} />}
      </Svg>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: spacing.sm, borderRadius: radii.lg + spacing.sm, backgroundColor: colors.scriptPage },
  drawing: { alignSelf: 'center', marginTop: -1 },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../../constants/theme';
import type { StageLine } from '../../types/stage';
import { CueText, LineHeading, LineMark } from './LineHeading';
import { ScriptureText } from './ScriptureText';

/** A past or coming line. A child may be holding the device, so a sensitive line shows its text only when current. */
export const NearbyLine = memo(function NearbyLine({
  line,
  fontSize,
}: {
  line: StageLine;
  fontSize: number;
}): ReactElement {
  return (
    <View style={styles.line}>
      {line.cue && !line.isSensitive ? <CueText cue={line.cue} /> : null}
      <LineHeading line={line} fontSize={12} />
      <LineMark line={line} />
      {!line.isSensitive && (
        <ScriptureText
          text={line.text}
          fontFamily={line.kind === 'summary' ? fonts.body : fonts.scripture}
          fontSize={fontSize}
          color={colors.secondaryText}
          maxScale={1.5}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

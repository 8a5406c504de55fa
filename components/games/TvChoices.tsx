import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { getChoiceLetter } from '../../rules/games/quiz';
import { useTvMetrics } from '../tv/TvSurface';
import { TvText } from '../tv/TvText';

export function TvChoices({
  choices,
  backgroundColor,
}: {
  choices: readonly string[];
  backgroundColor: string;
}): ReactElement {
  const { scale } = useTvMetrics();
  return (
    <View style={[styles.choices, { gap: 20 * scale }]}>
      {choices.map((choice, index) => (
        <View key={index} style={[styles.choice, { gap: 24 * scale, padding: 24 * scale, backgroundColor }]}>
          <TvText variant="display" fontSize={48} color={colors.gold}>
            {getChoiceLetter(index)}
          </TvText>
          <TvText variant="strong" fontSize={42} style={styles.text}>
            {choice}
          </TvText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  choice: { width: '48%', flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  text: { flex: 1 },
});

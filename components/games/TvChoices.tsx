import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useTvMetrics } from '../tv/TvSurface';
import { TvText } from '../tv/TvText';

interface TvChoice {
  text: string;
  backgroundColor: string;
  letter?: string;
}

export function TvChoices({ choices }: { choices: readonly TvChoice[] }): ReactElement {
  const { scale } = useTvMetrics();
  const width = choices.length === 3 ? '32%' : '48%';
  return (
    <View style={[styles.choices, { gap: 20 * scale }]}>
      {choices.map(({ text, backgroundColor, letter }, index) => (
        <View key={index} style={[styles.choice, { width, gap: 24 * scale, padding: 24 * scale, backgroundColor }]}>
          {letter && (
            <TvText variant="display" fontSize={48} color={colors.gold}>
              {letter}
            </TvText>
          )}
          <TvText variant="strong" fontSize={42} align={letter ? 'left' : 'center'} style={styles.text}>
            {text}
          </TvText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  choice: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.md },
  text: { flex: 1 },
});

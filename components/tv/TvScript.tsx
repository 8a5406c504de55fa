import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { computeScriptPaneWidth } from '../../rules/stage/tvLayout';
import { LineBuffer } from '../stage/LineBuffer';
import { TapArea } from '../stage/LineGestures';
import { TvScriptLines, type RevealProps } from './TvScriptLines';
import { useTvMetrics } from './TvSurface';

/** The stage's left pane. */
export function TvScript(revealProps: RevealProps): ReactElement {
  const metrics = useTvMetrics();
  return (
    <View testID="tv-script" style={{ width: computeScriptPaneWidth(metrics) }}>
      {/* Only a phone's stage can be too small for a line. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
        <TapArea style={styles.grow}>
          <LineBuffer
            minHeight={metrics.height - 2 * metrics.frameThickness}
            renderLine={(position) => <TvScriptLines position={position} {...revealProps} />}
          />
        </TapArea>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

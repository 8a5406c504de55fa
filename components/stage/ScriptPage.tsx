import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useScrollDetection } from '../../hooks/useScrollDetection';
import { LineAnnouncer } from './LineAnnouncer';
import { LineBuffer } from './LineBuffer';
import { TapArea } from './LineGestures';
import { ScriptLines } from './ScriptLines';

interface ScriptPageProps {
  hasPastLines: boolean;
  /** Lies above the lines, and must shrink when the current line needs its space. */
  picture?: ReactNode;
  /** The height of `picture` before it shrinks. */
  pictureHeight?: number;
}

export function ScriptPage({ hasPastLines, picture, pictureHeight = 0 }: ScriptPageProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const lineOffset = useRef(0);
  const [hasScrolledRef, scrollProps] = useScrollDetection();
  const scrollToLine = useCallback(
    (offset: number) => {
      lineOffset.current = offset;
      // Most pages never scroll, and a scroll command would delay each of their lines.
      if (offset > 0 || hasScrolledRef.current) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    },
    [hasScrolledRef],
  );

  return (
    <View style={styles.page} onLayout={handleLayout}>
      {picture}
      {size && (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          alwaysBounceVertical={false}
          {...scrollProps}
          onContentSizeChange={() => scrollToLine(lineOffset.current)}
          testID="script-page"
          style={[styles.lines, { maxHeight: size.height }]}
          contentContainerStyle={styles.grow}
        >
          <TapArea style={styles.grow}>
            <LineAnnouncer>
              <LineBuffer
                minHeight={size.height - pictureHeight}
                renderLine={(position) => (
                  <ScriptLines
                    position={position}
                    size={{ ...size, height: size.height - pictureHeight }}
                    maxHeight={size.height}
                    hasPastLines={hasPastLines}
                    onShow={scrollToLine}
                  />
                )}
              />
            </LineAnnouncer>
          </TapArea>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  lines: { flexGrow: 1, flexShrink: 0 },
  grow: { flexGrow: 1 },
});

import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { LineAnnouncer } from './LineAnnouncer';
import { LineBuffer } from './LineBuffer';
import { TapArea } from './LineGestures';
import { ScriptLines } from './ScriptLines';

const SCROLL_EVENT_INTERVAL_MS = 1000;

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
  const hasScrolled = useRef(false);
  const scrollToLine = useCallback((offset: number) => {
    lineOffset.current = offset;
    // Most pages never scroll, and a scroll command would delay each of their lines.
    if (offset > 0 || hasScrolled.current) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }, []);

  return (
    <View style={styles.page} onLayout={handleLayout}>
      {picture}
      {size && (
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          alwaysBounceVertical={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={() => (hasScrolled.current = true)}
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

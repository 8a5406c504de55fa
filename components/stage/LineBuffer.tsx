import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { scheduleAfterPaint } from '../../hooks/afterPaint';
import { useLiveReading } from '../../providers/liveReadingStore';

const IsLineShownContext = createContext(true);

/** False inside the hidden slot of a `LineBuffer`. */
export function useIsLineShown(): boolean {
  return use(IsLineShownContext);
}

/** Wraps a line's controls, and keeps those of the hidden line out of a browser's tab order. */
export function LineControls({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, !useIsLineShown() && styles.hiddenControls]} />;
}

interface LineBufferProps {
  /** Renders the line at `position`. Its result must not depend on the store's own position. */
  renderLine: (position: number) => ReactNode;
  /** The style of each slot. */
  style?: StyleProp<ViewStyle>;
}

function LineSlot({ parity, renderLine, style }: LineBufferProps & { parity: 0 | 1 }): ReactElement {
  const position = useLiveReading((state) => state.position);
  const lineCount = useLiveReading(({ script }) => script.lines.length);
  const isShown = position % 2 === parity;
  const [renderedPosition, setRenderedPosition] = useState(isShown ? position : null);
  if (isShown && renderedPosition !== position) setRenderedPosition(position);

  useEffect(() => {
    if (!isShown) return scheduleAfterPaint(() => setRenderedPosition(position + 1));
  }, [isShown, position]);

  const content = useMemo(
    () => renderedPosition !== null && renderedPosition < lineCount && renderLine(renderedPosition),
    [lineCount, renderLine, renderedPosition],
  );
  // Without `collapsable`, a device would flatten the shown slot and move its children on every swap.
  return (
    <View aria-hidden={!isShown} collapsable={false} style={[styles.slot, style, !isShown && styles.hiddenSlot]}>
      <IsLineShownContext value={isShown}>{content}</IsLineShownContext>
    </View>
  );
}

/**
 * A double buffer: while one slot shows the current line, the other renders the next one out of sight, so that Next
 * only swaps them. The parent must have no padding, and must not render again when the position changes.
 */
export function LineBuffer(props: LineBufferProps): ReactElement {
  return (
    <>
      <LineSlot parity={0} {...props} />
      <LineSlot parity={1} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  slot: { overflow: 'hidden' },
  // `display: 'none'` would discard the layout. In a browser, an inherited property would restyle every descendant.
  hiddenSlot: {
    position: 'absolute',
    inset: 0,
    opacity: 0,
    ...Platform.select<ViewStyle>({ web: { zIndex: -1 }, default: { pointerEvents: 'none' } }),
  },
  hiddenControls: { visibility: 'hidden' },
});

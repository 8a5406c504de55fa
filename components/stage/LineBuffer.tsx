import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { scheduleAfterPaint } from '../../hooks/afterPaint';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useLiveReading } from '../../providers/liveReadingStore';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';

/** One slot holds the even positions, and the other the odd ones. */
type Parity = 0 | 1;

function getParity(position: number): Parity {
  return position % 2 === 0 ? 0 : 1;
}

const SlotParityContext = createContext<Parity | null>(null);

/** False inside the hidden slot of a `LineBuffer`. */
export function useIsLineShown(): boolean {
  const parity = use(SlotParityContext);
  return useLiveReading(({ position }) => parity === null || getParity(position) === parity);
}

/** Wraps a line's controls, and keeps those of the hidden line out of a browser's tab order. */
export function LineControls({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, !useIsLineShown() && styles.hiddenControls]} />;
}

interface LineBufferProps {
  /** Renders the line at `position`. Its result must not depend on the store's own position. */
  renderLine: (position: number) => ReactNode;
  /** The buffer grows past this height only for a line that needs more. */
  minHeight: number;
}

type LineSlotProps = LineBufferProps & Pick<ViewProps, 'onLayout'> & { parity: Parity };

function LineSlot({ parity, renderLine, minHeight, onLayout }: LineSlotProps): ReactElement {
  const position = useLiveReading((state) => state.position);
  const lineCount = useLiveReading(({ script }) => script.lines.length);
  const isShown = getParity(position) === parity;
  const [renderedPosition, setRenderedPosition] = useState(isShown ? position : null);
  if (isShown && renderedPosition !== position) setRenderedPosition(position);

  useEffect(() => {
    if (!isShown) return scheduleAfterPaint(() => setRenderedPosition(position + 1));
  }, [isShown, position]);

  const content = useMemo(
    () => (
      <SlotParityContext value={parity}>
        {renderedPosition !== null && renderedPosition < lineCount && renderLine(renderedPosition)}
      </SlotParityContext>
    ),
    [lineCount, parity, renderLine, renderedPosition],
  );
  // Without `collapsable`, a device could flatten the shown slot and move its children on every swap.
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      onLayout={onLayout}
      style={[styles.slot, { minHeight, transform: [{ translateX: isShown ? '0%' : '-101%' }] }]}
    >
      {content}
    </View>
  );
}

/**
 * A double buffer: while one slot shows the current line, the other renders the next one out of sight. Next then changes
 * two transforms, with no layout. The parent must not render again when the position changes.
 */
export function LineBuffer(props: LineBufferProps): ReactElement {
  const [evenSize, handleEvenLayout] = useMeasuredSize();
  const [oddSize, handleOddLayout] = useMeasuredSize();
  const height = useLiveReading(({ position }) => [evenSize, oddSize][getParity(position)]?.height);
  return (
    <View style={[styles.buffer, { height, minHeight: props.minHeight }]}>
      <LineSlot parity={0} onLayout={handleEvenLayout} {...props} />
      <LineSlot parity={1} onLayout={handleOddLayout} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  buffer: { overflow: 'hidden' },
  slot: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', ...COMPOSITED_LAYER_STYLE },
  hiddenControls: { visibility: 'hidden' },
});

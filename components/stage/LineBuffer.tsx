import { createContext, memo, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useLiveReading, useLiveReadingStore, type LiveReadingState } from '../../providers/liveReadingStore';
import type { SlotIndex } from '../../rules/stage/lineSlots';
import { COMPOSITED_LAYER_STYLE } from '../ui/compositing';

const SlotIndexContext = createContext<SlotIndex | null>(null);

/** False inside the hidden slot of a `LineBuffer`, until the swap that shows it is painted. */
export function useIsLinePainted(): boolean {
  const slotIndex = use(SlotIndexContext);
  return useLiveReading(({ painted }) => slotIndex === null || slotIndex === painted.slotIndex);
}

/** The `tabIndex` of a control in a line, which keeps the hidden line out of the tab order. */
export function useLineTabIndex(): 0 | -1 {
  return useIsLinePainted() ? 0 : -1;
}

/** Follows the store without a render. */
function useShownSlotIndex(): SharedValue<SlotIndex> {
  const store = useLiveReadingStore();
  const shownIndex = useSharedValue(store.getState().slots.shownIndex);
  useLayoutEffect(() => {
    const updateShownIndex = ({ slots }: LiveReadingState): void => shownIndex.set(slots.shownIndex);
    updateShownIndex(store.getState());
    return store.subscribe(updateShownIndex);
  }, [shownIndex, store]);
  return shownIndex;
}

interface LineBufferProps {
  /** Renders the line at `position`. Its result must not depend on the store's own position. */
  renderLine: (position: number) => ReactNode;
  /** The buffer grows past this height only for a line that needs more. */
  minHeight: number;
}

interface SlotContentProps extends Pick<LineBufferProps, 'renderLine'> {
  index: SlotIndex;
}

const SlotContent = memo(function SlotContent({ index, renderLine }: SlotContentProps): ReactElement {
  const position = useLiveReading(({ slots }) => slots.positions[index]);
  return <SlotIndexContext value={index}>{position !== null && renderLine(position)}</SlotIndexContext>;
});

interface LineSlotProps extends LineBufferProps, SlotContentProps, Pick<ViewProps, 'onLayout'> {
  shownIndex: SharedValue<SlotIndex>;
}

function LineSlot({ index, shownIndex, renderLine, minHeight, onLayout }: LineSlotProps): ReactElement {
  const isPainted = useLiveReading(({ painted }) => painted.slotIndex === index);
  const swapStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shownIndex.get() === index ? '0%' : '-101%' }],
  }));
  return (
    <Animated.View aria-hidden={!isPainted} onLayout={onLayout} style={[styles.slot, { minHeight }, swapStyle]}>
      <SlotContent index={index} renderLine={renderLine} />
    </Animated.View>
  );
}

/**
 * A double buffer: while one slot shows the current line, the other renders the next one out of sight. Next then changes
 * two transforms, and renders only if the slots differ in height. The parent must not render when the position changes.
 */
export function LineBuffer(props: LineBufferProps): ReactElement {
  const shownIndex = useShownSlotIndex();
  const [firstSize, handleFirstLayout] = useMeasuredSize();
  const [secondSize, handleSecondLayout] = useMeasuredSize();
  const height = useLiveReading(({ slots }) => [firstSize, secondSize][slots.shownIndex]?.height);
  return (
    <View style={[styles.buffer, { height, minHeight: props.minHeight }]}>
      <LineSlot index={0} shownIndex={shownIndex} onLayout={handleFirstLayout} {...props} />
      <LineSlot index={1} shownIndex={shownIndex} onLayout={handleSecondLayout} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  buffer: { overflow: 'hidden' },
  slot: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden', ...COMPOSITED_LAYER_STYLE },
});

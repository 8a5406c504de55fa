import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useScrollDetection, type ScrollDetectionProps } from './useScrollDetection';

interface ScrollToSelection {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollProps: ScrollDetectionProps;
  recordOffset(itemId: string, offset: number): void;
  /** An item that was pressed is already in view, and must not move under the finger. */
  recordPress(itemId: string): void;
}

/** Scrolls a list to an item that the app or a link has selected. */
export function useScrollToSelection(selectedId: string | undefined): ScrollToSelection {
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedId = useRef<string>(undefined);
  const [hasScrolledRef, scrollProps] = useScrollDetection();
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = selectedId === undefined ? undefined : offsets[selectedId];
  useEffect(() => {
    if (selectedOffset === undefined || selectedId === revealedId.current) return;
    // The first selection may load late, and must not undo a scroll that came before it.
    const isLateFirstSelection = revealedId.current === undefined && hasScrolledRef.current;
    if (!isLateFirstSelection) scrollViewRef.current?.scrollTo({ y: selectedOffset, animated: false });
    // Later layouts, such as a download's progress bar above the item, must not scroll again.
    revealedId.current = selectedId;
  }, [hasScrolledRef, selectedId, selectedOffset]);
  return {
    scrollViewRef,
    scrollProps,
    recordOffset: (itemId, offset) => setOffsets((previous) => ({ ...previous, [itemId]: offset })),
    recordPress(itemId) {
      revealedId.current = itemId;
    },
  };
}

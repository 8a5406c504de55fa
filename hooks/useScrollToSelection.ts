import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

interface ScrollToSelection {
  scrollViewRef: RefObject<ScrollView | null>;
  recordOffset(itemId: string, offset: number): void;
  /** An item that was pressed is already in view, and must not move under the finger. */
  recordPress(itemId: string): void;
}

/** Scrolls a list to an item that the app or a link has selected. */
export function useScrollToSelection(selectedId: string | undefined): ScrollToSelection {
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedId = useRef<string>(undefined);
  const [offsets, setOffsets] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = selectedId === undefined ? undefined : offsets[selectedId];
  useEffect(() => {
    if (selectedOffset === undefined || selectedId === revealedId.current) return;
    scrollViewRef.current?.scrollTo({ y: selectedOffset, animated: false });
    // Later layouts, such as a download's progress bar above the item, must not scroll again.
    revealedId.current = selectedId;
  }, [selectedId, selectedOffset]);
  return {
    scrollViewRef,
    recordOffset: (itemId, offset) => setOffsets((previous) => ({ ...previous, [itemId]: offset })),
    recordPress(itemId) {
      revealedId.current = itemId;
    },
  };
}

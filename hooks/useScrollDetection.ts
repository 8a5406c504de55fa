import { useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Only the first event matters. */
const SCROLL_EVENT_INTERVAL_MS = 1000;

export type ScrollDetectionProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/** Returns a ref that is true once a scroll view has scrolled, and the props to give that view. */
export function useScrollDetection(): [RefObject<boolean>, ScrollDetectionProps] {
  const hasScrolledRef = useRef(false);
  const onScroll = (): void => {
    hasScrolledRef.current = true;
  };
  return [hasScrolledRef, { onScroll, scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS }];
}

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../types/size';

/** Returns a view's size, null until its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width <= 0 || height <= 0) return;
    // `onLayout` also fires when the view only moves, which needs no render.
    setSize((previous) => (previous?.width === width && previous.height === height ? previous : { width, height }));
  }, []);
  return [size, handleLayout];
}

import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { ZOOM_FACTOR, type MapCamera } from './useMapCamera';

const KEY_PAN_DISTANCE = 120;
/** The wheel distance, in pixels, that zooms by `ZOOM_FACTOR`. */
const WHEEL_ZOOM_DISTANCE = 300;

/** Binds the wheel, the arrow keys, plus and minus. React Native reports these events only in a browser. */
export function useMapDesktopInput(viewRef: RefObject<View | null>, { panBy, zoomBy }: MapCamera): void {
  const handleWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    zoomBy(ZOOM_FACTOR ** (-event.deltaY / WHEEL_ZOOM_DISTANCE), { x: event.clientX - left, y: event.clientY - top });
  });

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const actionsByKey: Record<string, (() => void) | undefined> = {
      ArrowLeft: () => panBy({ x: KEY_PAN_DISTANCE, y: 0 }),
      ArrowRight: () => panBy({ x: -KEY_PAN_DISTANCE, y: 0 }),
      ArrowUp: () => panBy({ x: 0, y: KEY_PAN_DISTANCE }),
      ArrowDown: () => panBy({ x: 0, y: -KEY_PAN_DISTANCE }),
      '+': () => zoomBy(ZOOM_FACTOR),
      '=': () => zoomBy(ZOOM_FACTOR),
      '-': () => zoomBy(1 / ZOOM_FACTOR),
    };
    const action = actionsByKey[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    element.addEventListener('wheel', (event) => handleWheel(event, element), {
      passive: false,
      signal: controller.signal,
    });
    element.addEventListener('keydown', (event) => handleKeyDown(event), { signal: controller.signal });
    return () => controller.abort();
  }, [viewRef]);
}

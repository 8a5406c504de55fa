import { useEffect, useState } from 'react';
import { useLiveReadingStore, type LiveReadingState } from '../providers/liveReadingStore';
import { scheduleAfterPaint } from './afterPaint';

/** `useLiveReading` for what may follow a new line: the value changes once that is painted. `selector` must be stable. */
export function useDeferredReading(selector: (state: LiveReadingState) => number): number {
  const store = useLiveReadingStore();
  const [value, setValue] = useState(() => selector(store.getState()));
  useEffect(() => {
    const updateValue = (): void => setValue(selector(store.getState()));
    updateValue();
    return store.subscribe((state, previousState) => {
      if (selector(state) !== selector(previousState)) scheduleAfterPaint(updateValue);
    });
  }, [selector, store]);
  return value;
}

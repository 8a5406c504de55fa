import { useEffect, useState } from 'react';
import { selectCurrentLine, useLiveReadingStore } from '../providers/liveReadingStore';
import { scheduleAfterPaint } from './afterPaint';

/** The current scene's index. It changes just after the scene's first line is painted, so it never delays that line. */
export function usePaintedSceneIndex(): number {
  const store = useLiveReadingStore();
  const [sceneIndex, setSceneIndex] = useState(() => selectCurrentLine(store.getState()).sceneIndex);
  useEffect(() => {
    const updateSceneIndex = (): void => setSceneIndex(selectCurrentLine(store.getState()).sceneIndex);
    updateSceneIndex();
    return store.subscribe((state, previousState) => {
      if (selectCurrentLine(state).sceneIndex !== selectCurrentLine(previousState).sceneIndex)
        scheduleAfterPaint(updateSceneIndex);
    });
  }, [store]);
  return sceneIndex;
}

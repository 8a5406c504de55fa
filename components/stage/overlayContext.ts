import { createContext, use } from 'react';
import type { GlossaryEntry } from '../../types/pack';

export type StageOverlay = { kind: 'menu' | 'stop' | 'tvHelp' } | { kind: 'definition'; entry: GlossaryEntry };

export const OpenOverlayContext = createContext<((overlay: StageOverlay) => void) | null>(null);

export function useOpenOverlay(): (overlay: StageOverlay) => void {
  const openOverlay = use(OpenOverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay must be called inside OpenOverlayContext');
  return openOverlay;
}

import type { ReactElement } from 'react';
import { create } from 'zustand';

/** The views that features have put on the external display. The last one is shown; with none, the family's card. */
export const useAudienceStore = create<{ views: ReactElement[] }>(() => ({ views: [] }));

/** Returns the function that removes `view`. */
export function showAudienceView(view: ReactElement): () => void {
  useAudienceStore.setState(({ views }) => ({ views: [...views, view] }));
  return () => useAudienceStore.setState(({ views }) => ({ views: views.filter((other) => other !== view) }));
}

import { create } from 'zustand';

/** The text size setting as a factor. A store, not a context, because the external display is a separate React root. */
export const useTextScaleStore = create<{ textScale: number }>(() => ({ textScale: 1 }));

export function useTextScale(): number {
  return useTextScaleStore((state) => state.textScale);
}

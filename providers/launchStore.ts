import { create } from 'zustand';

/** Work that would compete with the launch waits for `isHomeReady`. */
export const useLaunchStore = create(() => ({ isHomeReady: false }));

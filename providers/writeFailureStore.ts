import { create } from 'zustand';

interface WriteFailureState {
  failure: { retry?: () => unknown } | null;
  /** Ids of the mounted banners. Each modal has its own native window, so only the last one is rendered. */
  bannerIds: string[];
}

export const useWriteFailureStore = create<WriteFailureState>(() => ({ failure: null, bannerIds: [] }));

/** Tells the user that a change was not saved, and offers `retry` if given. */
export function reportWriteFailure(error: unknown, retry?: () => unknown): void {
  console.warn('Write failed', error);
  useWriteFailureStore.setState({ failure: { retry } });
}

export function dismissWriteFailure(): void {
  useWriteFailureStore.setState({ failure: null });
}

/** Returns the function that unregisters `bannerId`. */
export function registerFailureBanner(bannerId: string): () => void {
  useWriteFailureStore.setState(({ bannerIds }) => ({ bannerIds: [...bannerIds, bannerId] }));
  return () =>
    useWriteFailureStore.setState(({ bannerIds }) => ({ bannerIds: bannerIds.filter((id) => id !== bannerId) }));
}

import { create } from 'zustand';

interface WriteFailureState {
  failure: { retry?: () => unknown } | null;
}

export const useWriteFailureStore = create<WriteFailureState>(() => ({ failure: null }));

/** Tells the user that a change was not saved, and offers `retry` if given. */
export function reportWriteFailure(error: unknown, retry?: () => unknown): void {
  console.warn('Write failed', error);
  useWriteFailureStore.setState({ failure: { retry } });
}

export function dismissWriteFailure(): void {
  useWriteFailureStore.setState({ failure: null });
}

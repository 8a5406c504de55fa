// The stage shows a line before its transaction commits, and fast presses queue several transactions.
// The journal is one key-value write per move, so a kill loses none of the queued moves.
import type { SettingsStoreAdapter } from '../../types/adapters';
import type { JournaledReadingService, ReadingService } from '../../types/services';

type Move = [sessionId: string, lineIndex: number, scriptRevision: number];

const STORAGE_KEY = 'tentlight.pendingMoves';

/** Applies the moves that the last run left uncommitted. A move is idempotent, so a committed one may repeat. */
async function replayMoves(reading: ReadingService, store: SettingsStoreAdapter): Promise<void> {
  const moves: Move[] = JSON.parse((await store.getItem(STORAGE_KEY)) ?? '[]');
  if (moves.length === 0) return;
  await Promise.allSettled(moves.map((move) => reading.moveToLine(...move)));
  await store.setItem(STORAGE_KEY, '[]');
}

/** Replays the journal, then returns `reading` with a `saveShownLine` that journals each move until it settles. */
export async function addMoveJournal(
  reading: ReadingService,
  store: SettingsStoreAdapter,
): Promise<JournaledReadingService> {
  // The database is the record and reports its own failures, so a journal failure blocks neither a launch nor a move.
  await replayMoves(reading, store).catch(() => undefined);
  const pendingMoves = new Set<Move>();
  const writeJournal = (): Promise<void> =>
    store.setItem(STORAGE_KEY, JSON.stringify([...pendingMoves])).catch(() => undefined);

  return {
    ...reading,
    async saveShownLine(sessionId, lineIndex, scriptRevision) {
      const move: Move = [sessionId, lineIndex, scriptRevision];
      pendingMoves.add(move);
      void writeJournal();
      try {
        return await reading.moveToLine(...move);
      } finally {
        pendingMoves.delete(move);
        void writeJournal();
      }
    },
  };
}

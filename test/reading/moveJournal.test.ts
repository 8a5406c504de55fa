import { describe, expect, it } from 'vitest';
import { createTestServices } from '../support/createTestServices';
import { listMemberPoints } from '../support/readingActions';
import { copyStorage } from '../support/writeFaults';
import { createReadingFixture } from './readingFixture';

/** Requests the moves, and relaunches from the storage as it was before any of them committed. */
async function relaunchWithQueuedMoves(lineIndexes) {
  const fixture = await createReadingFixture();
  const moves = lineIndexes.map((lineIndex) =>
    fixture.reading.saveShownLine(fixture.sessionId, lineIndex, fixture.started.scriptRevision),
  );
  const rootDirectory = copyStorage(fixture.services.rootDirectory);
  await Promise.all(moves);
  return { ...fixture, relaunched: await createTestServices({ rootDirectory }) };
}

describe('a kill with queued moves', () => {
  it('keeps the last position', async () => {
    const { relaunched, familyId } = await relaunchWithQueuedMoves([1, 2, 3, 2]);
    expect((await relaunched.reading.getOpenSession(familyId)).currentLine).toBe(2);
  });

  it('gives the same points as an uninterrupted run', async () => {
    const { services, relaunched, family } = await relaunchWithQueuedMoves([1, 2, 3, 2]);
    expect(await listMemberPoints(relaunched, family)).toEqual(await listMemberPoints(services, family));
  });

  it('completes the chapter whose last line was shown', async () => {
    const { relaunched, familyId } = await relaunchWithQueuedMoves([9]);
    expect(await relaunched.progress.listChapterProgress(familyId)).toMatchObject([{ completedCount: 1 }]);
  });
});

it('does not replay a committed move', async () => {
  const { services, reading, familyId, sessionId, started } = await createReadingFixture();
  await reading.saveShownLine(sessionId, 2, started.scriptRevision);
  await reading.pauseReading(sessionId);
  const relaunched = await services.relaunch();
  expect((await relaunched.reading.getOpenSession(familyId)).state).toBe('paused');
});

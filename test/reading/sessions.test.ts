import { describe, expect, it } from 'vitest';
import { getLineReaderIds, listPerformedLineIndexes } from '../../rules/casting';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import {
  buildMemberInput,
  createTestFamily,
  finishReading,
  listMemberPoints,
  startTestReading,
} from '../support/readingActions';
import { createReadingFixture } from './readingFixture';

function listPlannedReaderIds(plan) {
  return [...new Set(listPerformedLineIndexes(plan).flatMap((lineIndex) => getLineReaderIds(plan, lineIndex)))];
}

describe('starting', () => {
  it('refuses a cast with an unassigned role', async () => {
    await expect(createReadingFixture({ cast: { crowd: 'everyone' } })).rejects.toMatchObject({
      code: 'castIncomplete',
    });
  });

  it('refuses a sensitive passage that no present reader may read', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(services, [buildMemberInput('Sam')]);
    await expect(startTestReading(services, family, { chapter: 2 })).rejects.toMatchObject({ code: 'castIncomplete' });
  });

  it('refuses a member of another family', async () => {
    const { services, family, cast } = await createReadingFixture();
    const { familyId } = await createTestFamily(services, [buildMemberInput('Ana')], 'Class');
    await expect(startTestReading(services, { ...family, familyId }, { cast })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('refuses a second session until the host agrees to abandon the first', async () => {
    const { services, reading, family, familyId, sessionId } = await createReadingFixture();
    await expect(startTestReading(services, family, { chapter: 3 })).rejects.toMatchObject({
      code: 'openSessionExists',
    });
    expect((await reading.getOpenSession(familyId)).id).toBe(sessionId);
  });

  it('starts one session for two overlapping requests', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(services);
    await Promise.allSettled([startTestReading(services, family), startTestReading(services, family)]);
    expect(await services.connection.query('SELECT state FROM sessions')).toEqual([{ state: 'performing' }]);
  });

  it('rotates the Narrator between readings', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(
      services,
      ['A', 'B', 'C'].map((name) => buildMemberInput(name)),
    );
    const narratorIds = [];
    for (let readingIndex = 0; readingIndex < 3; readingIndex++) {
      const { session } = await startTestReading(services, family);
      narratorIds.push(session.assignments.narrator[0]);
      await finishReading(services, session.id);
    }
    expect(narratorIds.sort()).toEqual([...family.memberIds].sort());
  });
});

describe('resuming', () => {
  it('reopens at the same line with the same cast and TV mode after a relaunch', async () => {
    const { services, reading, family, sessionId, cast, started } = await createReadingFixture();
    await reading.moveToLine(sessionId, 6);
    await reading.setTvMode(sessionId, true);
    const relaunched = await services.relaunch();
    expect(await relaunched.reading.resumeReading(sessionId)).toMatchObject({
      session: { currentLine: 6, assignments: cast, tvMode: true },
      plan: started.plan,
      finds: [],
    });
    expect(await listMemberPoints(relaunched, family)).toEqual([5, 3]);
  });

  it('sets a paused session to performing', async () => {
    const { reading, familyId, sessionId } = await createReadingFixture();
    await reading.pauseReading(sessionId);
    expect((await reading.getOpenSession(familyId)).state).toBe('paused');
    expect((await reading.resumeReading(sessionId)).session.state).toBe('performing');
  });

  it('refuses to resume a session for another family', async () => {
    const { reading, sessionId } = await createReadingFixture();
    await expect(reading.resumeReading(sessionId, { familyId: 'other' })).rejects.toMatchObject({ code: 'notFound' });
  });

  it('resumes an abandoned session at its line, after the same question', async () => {
    const { services, reading, family, familyId, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 4);
    await startTestReading(services, family, { chapter: 3, abandonOpenSession: true });
    await expect(reading.resumeReading(sessionId)).rejects.toMatchObject({ code: 'openSessionExists' });
    await reading.resumeReading(sessionId, { abandonOpenSession: true });
    expect(await reading.listResumableSessions(familyId)).toMatchObject([
      { chapter: 1, state: 'performing', currentLine: 4 },
      { chapter: 3, state: 'abandoned' },
    ]);
  });

  it('refuses a move in an abandoned session', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture();
    await startTestReading(services, family, { chapter: 3, abandonOpenSession: true });
    await expect(reading.moveToNextLine(sessionId)).rejects.toMatchObject({ code: 'sessionAbandoned' });
  });

  it('counts the first line of the next scene only on resume after a stop', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 4);
    await Promise.all([reading.stopAtSceneEnd(sessionId), reading.stopAtSceneEnd(sessionId)]);
    expect(await listMemberPoints(services, family)).toEqual([3, 2]);
    expect(await reading.resumeReading(sessionId)).toMatchObject({
      session: { currentLine: 5 },
      finds: [{ itemId: 'rut-lamp' }],
    });
  });
});

describe('recasting', () => {
  it('keeps the points of a member who leaves, and lists them at the Curtain', async () => {
    const { services, reading, family, sessionId, miraId, cast, started } = await createReadingFixture();
    await reading.moveToLine(sessionId, 4);
    const { plan } = await reading.recastReading(sessionId, { ...started.setup, memberIds: [miraId], cast });
    expect(listPlannedReaderIds(plan)).toEqual([miraId]);
    const summary = await finishReading(services, sessionId);
    expect(summary.readers.map((reader) => reader.points)).toEqual([18, 12]);
    expect(await listMemberPoints(services, family)).toEqual([18, 12]);
  });

  it('lists a guest who left at the Curtain', async () => {
    const guests = [{ id: 'guest', ...buildMemberInput('Teta') }];
    const { services, reading, sessionId, cast, started } = await createReadingFixture({ guests });
    await reading.moveToLine(sessionId, 6);
    await reading.recastReading(sessionId, { ...started.setup, guests: [], cast });
    expect((await finishReading(services, sessionId)).readers[2]).toMatchObject({
      participant: { name: 'Teta' },
      lineCount: 1,
    });
  });

  it('applies a cast that the host chose without rebalancing it', async () => {
    const { reading, sessionId, samId, started } = await createReadingFixture();
    const cast = { narrator: [samId], god: [samId], traveler: [samId], crowd: [samId] };
    const { plan, session } = await reading.recastReading(sessionId, { ...started.setup, cast });
    expect(session.assignments).toEqual(cast);
    expect(listPlannedReaderIds(plan)).toEqual([samId]);
  });

  it('leaves no sensitive line for Back after the host skips a passage half-way', async () => {
    const { reading, sessionId, cast, started } = await createReadingFixture({ chapter: 2 });
    await reading.moveToLine(sessionId, 7);
    const options = { ...started.setup.options, passagePolicy: { mode: 'skip' } };
    const { plan } = await reading.recastReading(sessionId, { ...started.setup, options, cast });
    expect(plan.lines.filter((line) => line.isSensitive)).toEqual([]);
  });

  it('skips sensitive passages when the only adult was archived during a pause', async () => {
    const { services, reading, sessionId, miraId, samId } = await createReadingFixture({ chapter: 2 });
    await services.members.removeMember(miraId);
    const { plan } = await reading.resumeReading(sessionId);
    expect(listPlannedReaderIds(plan)).toEqual([samId]);
    expect(plan.lines.slice(6, 8).map((line) => line.kind)).toEqual(['summary', 'skipped']);
  });
});

describe('a reading level that changed during a pause', () => {
  it('takes the sensitive passages from a member who is no longer an adult', async () => {
    const { services, reading, sessionId, miraId } = await createReadingFixture({ chapter: 2 });
    await services.members.updateMember(miraId, { level: 'confident' });
    const { plan } = await reading.resumeReading(sessionId);
    expect(plan.lines.slice(6, 8).map((line) => line.kind)).toEqual(['summary', 'skipped']);
  });

  it('takes away the sensitive passages that Back leads to', async () => {
    const { services, reading, sessionId, miraId } = await createReadingFixture({ chapter: 2 });
    await reading.moveToLine(sessionId, 8);
    await services.members.updateMember(miraId, { level: 'confident' });
    const { plan } = await reading.resumeReading(sessionId);
    expect(plan.lines.slice(6, 8).map((line) => line.kind)).toEqual(['summary', 'skipped']);
  });

  it('leaves a non-reader no line to read alone', async () => {
    const { services, reading, sessionId, samId } = await createReadingFixture();
    await services.members.updateMember(samId, { level: 'nonReader' });
    const { plan } = await reading.resumeReading(sessionId);
    expect(plan.lines.filter((line) => line.readerIds?.includes(samId))).toEqual([]);
  });
});

describe('pack changes during a reading', () => {
  /** Version 2 splits verse 1 into three lines and gives verse 8 to a new role. */
  function buildUpgradeArchive() {
    const pack = buildTestPack({ version: 2 });
    pack.roles.push({ id: 'elder', name: 'Elder', kind: 'character', about: 'Sits at the gate' });
    pack.lines[8].roleId = 'elder';
    pack.lines.unshift({ ...pack.lines[0] }, { ...pack.lines[0] });
    pack.lines.filter((line) => line.chapter === 1).forEach((line, index) => (line.index = index));
    return buildPackArchive(pack);
  }

  it('resumes at the same verse after an upgrade, and counts no verse twice', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture(
      {},
      { hostedArchives: [buildUpgradeArchive()] },
    );
    await reading.moveToLine(sessionId, 3);
    await services.library.checkForUpdates();
    await services.library.installBook('RUT');
    const { session, text, plan } = await reading.resumeReading(sessionId);
    expect(text.lines[session.currentLine]).toMatchObject({ index: 5, verseRef: 'RUT 1:3', roleId: 'traveler' });
    expect(getLineReaderIds(plan, 10)).toHaveLength(1);
    expect(await listMemberPoints(services, family)).toEqual([3, 1]);
  });

  it('finishes after an upgrade that lowers the line indexes', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture(
      { cast: undefined },
      { bundledArchives: [buildUpgradeArchive()] },
    );
    await reading.moveToLine(sessionId, 3);
    const upgraded = await services.relaunch({ bundledArchives: [buildPackArchive(buildTestPack({ version: 3 }))] });
    const summary = await finishReading(upgraded, sessionId);
    expect(await listMemberPoints(upgraded, family)).toEqual(summary.readers.map((reader) => reader.points));
    expect(summary.finds).toHaveLength(4);
  });

  it('keeps the position while the book is deleted', async () => {
    const { services, reading, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 6);
    await services.library.deleteBook('RUT');
    await expect(reading.resumeReading(sessionId)).rejects.toMatchObject({ code: 'bookNotInstalled' });
    await services.library.installBook('RUT');
    expect((await reading.resumeReading(sessionId)).session.currentLine).toBe(6);
  });
});

describe('next reading', () => {
  it('is the open session, with its current scene', async () => {
    const { services, reading, familyId, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 6);
    expect(await services.progress.getNextReading(familyId)).toMatchObject({
      session: { id: sessionId },
      scene: { id: 'rut-1-2' },
    });
  });

  it('is the following chapter after a completed one', async () => {
    const { services, familyId, sessionId } = await createReadingFixture();
    await finishReading(services, sessionId);
    expect(await services.progress.getNextReading(familyId)).toMatchObject({
      session: null,
      chapter: 2,
      summary: { hasSensitivePassages: true },
    });
  });

  it('has no summary when the book of the open session is deleted', async () => {
    const { services, familyId } = await createReadingFixture();
    await services.library.deleteBook('RUT');
    expect(await services.progress.getNextReading(familyId)).toMatchObject({ bookId: 'RUT', summary: null });
  });
});

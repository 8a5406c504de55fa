import { describe, expect, it, vi } from 'vitest';
import { createTestServices } from '../support/createTestServices';
import {
  buildMemberInput,
  createTestFamily,
  finishReading,
  listMemberPoints,
  readChapter,
} from '../support/readingActions';
import { createReadingFixture } from './readingFixture';

const listItemIds = (finds) => finds.map((find) => find.itemId);
const listResults = (summary) =>
  summary.readers.map(({ participant, lineCount, points }) => [participant.name, lineCount, points]);
const ALL_ITEM_IDS = ['bethel', 'rut-well', 'rut-lamp', 'rut-ford'];

describe('points', () => {
  it('counts the first line at the start', async () => {
    const { services, family } = await createReadingFixture();
    expect(await listMemberPoints(services, family)).toEqual([1, 0]);
  });

  it('earns nothing more for going back and forward', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 3);
    await reading.moveToPreviousLine(sessionId);
    await reading.moveToNextLine(sessionId);
    expect(await listMemberPoints(services, family)).toEqual([3, 1]);
  });

  it('stores both of two overlapping line saves', async () => {
    const { services, reading, familyId, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 2);
    await Promise.all([reading.moveToNextLine(sessionId), reading.moveToNextLine(sessionId)]);
    expect((await services.members.listMembers(familyId))[1]).toMatchObject({ lineCount: 2, points: 2 });
  });

  it('gives every reader of a crowd line its point', async () => {
    const { services, reading, family, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 5);
    expect(await listMemberPoints(services, family)).toEqual([4, 3]);
  });

  it('lists a guest at the Curtain without points', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(services);
    const [miraId] = family.memberIds;
    const summary = await readChapter(services, family, {
      guests: [{ id: 'guest', ...buildMemberInput(' Teta ') }],
      cast: { narrator: ['guest'], god: [miraId], traveler: [miraId], crowd: [miraId] },
    });
    expect(listResults(summary)).toEqual([
      ['Mira', 4, 14],
      ['Teta', 6, 0],
    ]);
    expect(summary.finds[0]).toMatchObject({ memberId: null, guestName: 'Teta' });
    expect(await listMemberPoints(services, family)).toEqual([14, 0]);
  });

  it('counts a child who only echoes as taking part', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(services, [
      buildMemberInput('Mira', 'adult'),
      buildMemberInput('Bo', 'nonReader'),
    ]);
    const mira = [family.memberIds[0]];
    await readChapter(services, family, { cast: { narrator: mira, god: mira, traveler: mira, crowd: mira } });
    expect((await listMemberPoints(services, family))[1]).toBeGreaterThan(10);
  });

  it('dates each point by the day on which it was earned', async () => {
    const { services, miraId, sessionId } = await createReadingFixture();
    services.adapters.clock.setTime('2026-03-03T08:00:00Z');
    await finishReading(services, sessionId);
    expect(
      await services.connection.query('SELECT date, points FROM point_entries WHERE memberId = ?', [miraId]),
    ).toEqual([
      { date: '2026-03-02', points: 1 },
      { date: '2026-03-03', points: 16 },
    ]);
  });
});

describe('completion', () => {
  it('does not complete before the last line', async () => {
    const { reading, sessionId } = await createReadingFixture();
    expect(await reading.moveToLine(sessionId, 8)).toMatchObject({ session: { state: 'performing' }, summary: null });
  });

  it('awards ten points and one per line at the last line', async () => {
    const { services, family, familyId, sessionId } = await createReadingFixture();
    const summary = await finishReading(services, sessionId);
    expect(listResults(summary)).toEqual([
      ['Mira', 7, 17],
      ['Sam', 4, 14],
    ]);
    expect(summary.streak).toEqual({ before: 0, after: 1 });
    expect(await listMemberPoints(services, family)).toEqual([17, 14]);
    expect(await services.progress.listChapterProgress(familyId)).toMatchObject([{ chapter: 1, completedCount: 1 }]);
  });

  it('neither undoes nor repeats anything after the last line', async () => {
    const { services, reading, family, familyId, sessionId } = await createReadingFixture();
    const summary = await finishReading(services, sessionId);
    expect(await reading.moveToPreviousLine(sessionId)).toMatchObject({
      session: { state: 'completed', currentLine: 8 },
      summary,
    });
    await reading.moveToNextLine(sessionId);
    await reading.moveToNextLine(sessionId);
    expect(await listMemberPoints(services, family)).toEqual([17, 14]);
    expect(await services.progress.listChapterProgress(familyId)).toMatchObject([{ completedCount: 1 }]);
  });

  it('reopens a completed session at its Curtain after a relaunch', async () => {
    const { services, sessionId } = await createReadingFixture();
    const summary = await finishReading(services, sessionId);
    expect((await (await services.relaunch()).reading.resumeReading(sessionId)).summary).toEqual(summary);
  });

  it.each([-1, 10, 1.5, NaN])('refuses line index %s', async (lineIndex) => {
    const { reading, sessionId } = await createReadingFixture();
    await expect(reading.moveToLine(sessionId, lineIndex)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('emits no change event for an ordinary move', async () => {
    const { services, reading, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 2);
    const listener = vi.fn();
    services.events.subscribe(['session', 'family', 'progress', 'unlocks'], listener);
    await reading.moveToNextLine(sessionId);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('unlocks', () => {
  it('returns a find for the toast, credited to the reader of the line', async () => {
    const { reading, miraId, sessionId } = await createReadingFixture();
    expect((await reading.moveToNextLine(sessionId)).finds).toMatchObject([
      { itemId: 'bethel', itemType: 'place', name: 'Bethel', memberId: miraId },
    ]);
  });

  it('credits nobody for a find on a crowd line', async () => {
    const { reading, sessionId } = await createReadingFixture();
    await reading.moveToLine(sessionId, 4);
    expect((await reading.moveToNextLine(sessionId)).finds).toMatchObject([
      { itemType: 'treasure', artId: 'rut-lamp-art', memberId: null, guestName: null },
    ]);
  });

  it('keeps the first unlock when the chapter is read again', async () => {
    const { services, family, familyId, sessionId } = await createReadingFixture();
    await finishReading(services, sessionId);
    const unlocks = await services.collection.listUnlocks(familyId);
    expect((await readChapter(services, family)).finds).toEqual([]);
    expect(await services.collection.listUnlocks(familyId)).toEqual(unlocks);
  });

  it('grants the finds of a skipped passage with its summary', async () => {
    const { reading, sessionId } = await createReadingFixture({
      chapter: 2,
      options: { passagePolicy: { mode: 'skip' } },
    });
    await reading.moveToLine(sessionId, 5);
    expect(listItemIds((await reading.moveToNextLine(sessionId)).finds)).toEqual(['rut-ford']);
    expect((await reading.moveToNextLine(sessionId)).session.currentLine).toBe(8);
  });

  it('grants the find of an unspoken cue, but no point', async () => {
    const { services, sessionId } = await createReadingFixture({ options: { speakCues: false } });
    const summary = await finishReading(services, sessionId);
    expect(listItemIds(summary.finds)).toEqual(ALL_ITEM_IDS);
    expect(summary.readers[0].lineCount).toBe(6);
  });

  it('grants nothing from before the scene that the reading starts at', async () => {
    const { services, started, sessionId } = await createReadingFixture({ options: { startLineIndex: 5 } });
    expect(listItemIds(started.finds)).toEqual(['rut-lamp']);
    expect(listItemIds((await finishReading(services, sessionId)).finds)).toEqual(['rut-lamp', 'rut-ford']);
  });

  it('keeps the unlocks of two families apart', async () => {
    const { services, sessionId } = await createReadingFixture();
    await finishReading(services, sessionId);
    const secondFamily = await createTestFamily(services, [buildMemberInput('Ana')], 'Sunday school');
    expect(listItemIds((await readChapter(services, secondFamily)).finds)).toEqual(ALL_ITEM_IDS);
  });
});

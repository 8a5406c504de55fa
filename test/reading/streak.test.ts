import { expect, it } from 'vitest';
import { createTestServices } from '../support/createTestServices';
import { createTestFamily, finishReading, readChapter } from '../support/readingActions';
import { createReadingFixture } from './readingFixture';

async function readWithStreak({ streak, lastReadDate, time, timeZone = 'UTC' }) {
  const services = await createTestServices();
  const family = await createTestFamily(services);
  await services.connection.run('UPDATE families SET streakCurrent = ?, streakLongest = ?, lastReadDate = ?', [
    streak,
    streak,
    lastReadDate,
  ]);
  services.adapters.clock.setTime(time, timeZone);
  const summary = await readChapter(services, family);
  return { change: summary.streak, ...(await services.families.getActiveFamily()) };
}

it('continues across the start of daylight saving time', async () => {
  expect(
    await readWithStreak({
      streak: 3,
      lastReadDate: '2026-03-29',
      time: '2026-03-30T00:10:00+02:00',
      timeZone: 'Europe/Amsterdam',
    }),
  ).toMatchObject({
    change: { before: 3, after: 4 },
    streakCurrent: 4,
    streakLongest: 4,
    timezone: 'Europe/Amsterdam',
  });
});

it('keeps the streak and its date after travel west', async () => {
  expect(
    await readWithStreak({
      streak: 5,
      lastReadDate: '2026-06-10',
      time: '2026-06-09T21:30:00-07:00',
      timeZone: 'America/Los_Angeles',
    }),
  ).toMatchObject({ streakCurrent: 5, lastReadDate: '2026-06-10' });
});

it('restarts at 1 after a lapse and keeps the longest', async () => {
  expect(await readWithStreak({ streak: 6, lastReadDate: '2026-03-01', time: '2026-03-04T12:00:00Z' })).toMatchObject({
    change: { before: 0, after: 1 },
    streakLongest: 6,
  });
});

it('does not count a finished scene by default', async () => {
  const { services, reading, sessionId } = await createReadingFixture();
  await reading.moveToLine(sessionId, 4);
  await reading.stopAtSceneEnd(sessionId);
  expect((await services.families.getActiveFamily()).lastReadDate).toBeNull();
});

it('counts the day on the last line of a scene for a family that chose so', async () => {
  const { services, reading, familyId, sessionId } = await createReadingFixture();
  await services.families.updateFamily(familyId, { sceneCountsForDay: true });
  const listDaysRead = () => services.progress.listDaysRead(familyId, '2026-03-01', '2026-03-31');
  await reading.moveToLine(sessionId, 3);
  expect(await listDaysRead()).toEqual([]);
  await reading.moveToNextLine(sessionId);
  expect(await listDaysRead()).toEqual(['2026-03-02']);
});

it('shows at the Curtain a rise that an earlier scene of the reading made', async () => {
  const { services, familyId, sessionId } = await createReadingFixture();
  await services.families.updateFamily(familyId, { sceneCountsForDay: true });
  expect((await finishReading(services, sessionId)).streak).toEqual({ before: 0, after: 1 });
});

it('keeps the longest streak when the meeting days change', async () => {
  const services = await createTestServices();
  const family = await createTestFamily(services);
  await services.families.updateFamily(family.familyId, { meetingDays: [0] });
  for (const date of ['2026-03-01', '2026-03-08']) {
    services.adapters.clock.setTime(`${date}T10:00:00Z`);
    await readChapter(services, family);
  }
  await services.families.updateFamily(family.familyId, { meetingDays: [0, 1, 2, 3, 4, 5, 6] });
  services.adapters.clock.setTime('2026-03-15T10:00:00Z');
  await readChapter(services, family);
  expect(await services.families.getActiveFamily()).toMatchObject({ streakCurrent: 1, streakLongest: 2 });
});

it.each([
  ['continues on the first of the new meeting days', '2026-03-11', 2],
  ['restarts after a new meeting day is missed', '2026-03-12', 1],
])('after a move from Sundays to Wednesdays on a Thursday, the streak %s', async (_, date, expectedStreak) => {
  const services = await createTestServices();
  const family = await createTestFamily(services);
  await services.families.updateFamily(family.familyId, { meetingDays: [0] });
  services.adapters.clock.setTime('2026-03-01T10:00:00Z');
  await readChapter(services, family);
  services.adapters.clock.setTime('2026-03-05T10:00:00Z');
  await services.families.updateFamily(family.familyId, { meetingDays: [3] });
  services.adapters.clock.setTime(`${date}T10:00:00Z`);
  expect((await readChapter(services, family)).streak.after).toBe(expectedStreak);
});

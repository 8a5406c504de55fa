import { expect, it } from 'vitest';
import { getAchievementId } from '../../rules/achievements';
import { exportText, importText } from '../backup/backupActions';
import { createReadingFixture } from '../reading/readingFixture';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { createTestFamily, finishReading, readChapter, startTestReading } from '../support/readingActions';

const tobitArchive = buildPackArchive(buildTestPack({ bookId: 'TOB', canonOrder: 9 }));

async function createFixture(options = {}) {
  const services = await createTestServices({ catalogArchives: [tobitArchive], ...options });
  return { services, family: await createTestFamily(services) };
}

async function getAchievement(services, { familyId }, id, memberId = null) {
  const achievements = await services.leaderboard.listAchievements(familyId, services.adapters.clock.getLocalDate());
  return achievements.find((achievement) => getAchievementId(achievement) === id && achievement.memberId === memberId);
}

/** Resolves to the ids that the Curtain celebrates. */
async function readOnDay(services, family, day, options?) {
  services.adapters.clock.setTime(new Date(Date.UTC(2026, 2, day, 19)).toISOString());
  return (await readChapter(services, family, options)).achievements.map(getAchievementId);
}

it('celebrates the first chapter, its places, first lines and the first Narrator', async () => {
  const { services, family } = await createFixture();
  const [mira, sam] = family.memberIds;
  const cast = { narrator: [mira], god: [sam], traveler: [sam], crowd: 'everyone' };
  expect((await readChapter(services, family, { cast })).achievements).toEqual([
    { kind: 'firstChapter', book: null, memberIds: [] },
    { kind: 'bookPlaces', book: { bookId: 'RUT', title: 'Book RUT' }, memberIds: [] },
    { kind: 'firstLine', book: null, memberIds: [mira, sam] },
    { kind: 'firstNarrator', book: null, memberIds: [mira] },
  ]);
});

it('credits a Narrator who left before the end', async () => {
  const { services, reading, sessionId, miraId, samId, cast, started } = await createReadingFixture();
  await reading.recastReading(sessionId, { ...started.setup, memberIds: [samId], cast });
  const { achievements } = await finishReading(services, sessionId);
  expect(achievements).toContainEqual({ kind: 'firstNarrator', book: null, memberIds: [miraId, samId] });
});

it('celebrates each streak once, on the day that reaches it', async () => {
  const { services, family } = await createFixture();
  const celebrations = [];
  for (let day = 1; day <= 31; day++) {
    const ids = await readOnDay(services, family, day);
    celebrations.push(...ids.filter((id) => id.startsWith('streak')).map((id) => [day, id]));
  }
  expect(celebrations).toEqual([
    [7, 'streak7'],
    [30, 'streak30'],
  ]);
});

it('shows the current streak, not the longest, as progress', async () => {
  const { services, family } = await createFixture();
  for (const day of [1, 2, 3, 9]) await readOnDay(services, family, day);
  expect(await getAchievement(services, family, 'streak7')).toMatchObject({
    count: 1,
    targetCount: 7,
    unlockedAt: null,
  });
});

it('finishes a book with its last distinct chapter', async () => {
  const { services, family } = await createFixture();
  for (const chapter of [3, 1, 1])
    expect(await readOnDay(services, family, 1, { chapter })).not.toContain('bookFinished:RUT');
  expect(await readOnDay(services, family, 1, { chapter: 2 })).toContain('bookFinished:RUT');
});

it('counts the treasures of books that are not installed', async () => {
  const { services, family } = await createFixture();
  await readChapter(services, family);
  expect(await getAchievement(services, family, 'allTreasures')).toMatchObject({
    count: 1,
    targetCount: 2,
    unlockedAt: null,
  });
});

it("celebrates a member's hundredth line", async () => {
  const { services, family } = await createFixture();
  const soloFamily = { ...family, memberIds: [family.memberIds[0]] };
  for (let count = 1; count <= 9; count++) expect(await readOnDay(services, soloFamily, 1)).not.toContain('lines100');
  expect(await readOnDay(services, soloFamily, 1)).toEqual(['lines100']);
});

it("keeps an absent member's achievement for their next Curtain", async () => {
  const { services, family } = await createFixture();
  const [mira, sam] = family.memberIds;
  await startTestReading(services, { ...family, memberIds: [sam] });
  await readChapter(services, { ...family, memberIds: [mira] }, { abandonOpenSession: true });
  expect(await getAchievement(services, family, 'firstLine', sam)).toMatchObject({ count: 1, unlockedAt: null });
  expect(await readOnDay(services, family, 2)).toContain('firstLine');
});

it('keeps a finished book when an upgrade adds a chapter', async () => {
  const { services, family } = await createFixture({
    hostedArchives: [buildPackArchive(buildTestPack({ version: 2, chapterCount: 4 }))],
  });
  for (const chapter of [1, 2, 3]) await readChapter(services, family, { chapter });
  await services.library.checkForUpdates();
  await services.library.installBook('RUT');
  expect(await getAchievement(services, family, 'bookFinished:RUT')).toMatchObject({
    targetCount: 4,
    unlockedAt: expect.any(String),
  });
});

it('lists an imported achievement of a book that the device does not know', async () => {
  const { services, family } = await createFixture();
  await readChapter(services, family);
  const otherDevice = await createTestServices({ bundledArchives: [tobitArchive] });
  await importText(otherDevice, await exportText(services, family.familyId));
  expect(await getAchievement(otherDevice, family, 'bookPlaces:RUT')).toMatchObject({ unlockedAt: expect.any(String) });
});

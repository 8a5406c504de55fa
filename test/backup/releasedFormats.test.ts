// The fixtures hold one family as release 1.0 stored and exported it. They are never regenerated.
import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory, createTestServices } from '../support/createTestServices';
import { DATABASE_FILE_NAME } from '../support/nodeAdapters';
import { finishReading } from '../support/readingActions';
import { dumpFamilyTables, FIXTURES_DIRECTORY, importText, readFixtureExport } from './backupActions';

function openFixtureDatabase() {
  const rootDirectory = createTemporaryDirectory();
  fs.copyFileSync(path.join(FIXTURES_DIRECTORY, 'database-version-1.db'), path.join(rootDirectory, DATABASE_FILE_NAME));
  return createTestServices({ rootDirectory });
}

async function importFixtureExport() {
  const services = await createTestServices();
  await importText(services, readFixtureExport());
  return services;
}

it('reads the same records from both fixtures', async () => {
  expect(await dumpFamilyTables(await importFixtureExport())).toEqual(
    await dumpFamilyTables(await openFixtureDatabase()),
  );
});

describe('a database of version 1', () => {
  async function openFixtureFamily() {
    const services = await openFixtureDatabase();
    return { services, familyId: (await services.families.getActiveFamily()).id };
  }

  it('keeps the members and their points', async () => {
    const { services, familyId } = await openFixtureFamily();
    const members = await services.members.listMembers(familyId, { includeArchived: true });
    expect(members.map(({ name, points, archived }) => [name, points, archived])).toEqual([
      ['Mariam', 67, false],
      ['Zoë', 40, false],
      ['مينا', 44, true],
    ]);
  });

  it('keeps the achievements', async () => {
    const { services, familyId } = await openFixtureFamily();
    const achievements = await services.leaderboard.listAchievements(familyId, '2026-03-04');
    const familyKinds = achievements
      .filter(({ memberId, unlockedAt }) => !memberId && unlockedAt)
      .map(({ kind }) => kind);
    expect(familyKinds).toEqual(['firstChapter', 'allTreasures', 'bookFinished', 'bookPlaces']);
  });

  it('keeps the game result and the game in progress', async () => {
    const { services, familyId } = await openFixtureFamily();
    expect(await services.games.listResults(familyId, 10)).toHaveLength(1);
    expect(await services.games.listGamesInProgress(familyId)).toHaveLength(1);
  });

  it('finishes the paused reading and continues the streak', async () => {
    const { services, familyId } = await openFixtureFamily();
    services.adapters.clock.setTime('2026-03-04T19:00:00Z');
    const session = await services.reading.getOpenSession(familyId);
    expect(session).toMatchObject({ chapter: 2, currentLine: 4 });
    expect((await finishReading(services, session.id)).streak).toEqual({ before: 3, after: 4 });
  });
});

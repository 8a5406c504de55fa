import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseExport } from '../../services/backup/parseExport';
import { ImportError } from '../../services/serviceError';
import { createTestServices } from '../support/createTestServices';
import { createEditedJsonArbitrary } from '../support/editedJson';
import { finishReading } from '../support/readingActions';
import { yieldToTestRunner } from '../support/yieldToTestRunner';
import { exportText, readFixtureExport } from './backupActions';

const fixtureText = readFixtureExport();

/** Returns null for a refusal, and throws any other error. */
function parseOrRefuse(text) {
  try {
    return parseExport(text);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportError);
    return null;
  }
}

it('accepts or refuses a file with any span of text overwritten', () => {
  const property = fc.property(
    fc.nat(fixtureText.length),
    fc.nat(40),
    fc.string({ unit: 'binary' }),
    (offset, length, text) => {
      parseOrRefuse(fixtureText.slice(0, offset) + text + fixtureText.slice(offset + length));
    },
  );
  fc.assert(property, { seed: 9, numRuns: 500 });
});

it('can use and export again every edited file that it accepts', async () => {
  const services = await createTestServices();
  let acceptedCount = 0;
  const property = fc.asyncProperty(createEditedJsonArbitrary(fixtureText), async (text) => {
    const data = parseOrRefuse(text);
    if (!data) return;
    acceptedCount++;
    const familyId = data.family.id;
    await services.backup.eraseAllData();
    await services.backup.importFamily(data);
    await services.leaderboard.listAchievements(familyId, '2026-03-04');
    await services.games.listResults(familyId, 10);
    for (const game of await services.games.listGamesInProgress(familyId)) await services.games.endGame(familyId, game);
    const nextReading = await services.progress.getNextReading(familyId);
    if (nextReading?.session && nextReading.summary) {
      await services.reading.resumeReading(nextReading.session.id);
      await finishReading(services, nextReading.session.id);
    }
    parseExport(await exportText(services, familyId));
  });
  await fc.assert(property.afterEach(yieldToTestRunner), { seed: 9, numRuns: 200 });
  expect(acceptedCount).toBeGreaterThan(20);
});

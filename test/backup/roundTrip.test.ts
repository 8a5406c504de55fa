import fc from 'fast-check';
import { expect, it } from 'vitest';
import { validateMemberName } from '../../rules/names';
import { ServiceError } from '../../services/serviceError';
import { createTestServices } from '../support/createTestServices';
import { buildMemberInput, createTestFamily, readChapter, startTestReading } from '../support/readingActions';
import { yieldToTestRunner } from '../support/yieldToTestRunner';
import { dumpFamilyTables, exportText, GUEST, importText, startQuiz } from './backupActions';

const DAY_MS = 86_400_000;

async function updateOpenReading(services, { familyId }, update) {
  const session = await services.reading.getOpenSession(familyId);
  if (session) await update(await services.reading.resumeReading(session.id));
}

function buildReadingOptions({ number, flag }) {
  const options = {
    speakCues: flag,
    startLineIndex: number === 0 ? 5 : 0,
    passagePolicy: { mode: flag ? 'adult' : 'skip' },
  };
  return { chapter: (number % 3) + 1, guests: flag ? [GUEST] : [], options, abandonOpenSession: true };
}

const ACTIONS = {
  read: (services, family, step) => readChapter(services, family, buildReadingOptions(step)),
  start: (services, family, step) => startTestReading(services, family, buildReadingOptions(step)),
  move: (services, family, { number }) =>
    updateOpenReading(services, family, ({ session }) => services.reading.moveToLine(session.id, number)),
  stop: (services, family) =>
    updateOpenReading(services, family, ({ session }) => services.reading.stopAtSceneEnd(session.id)),
  recast: (services, family, { flag }) =>
    updateOpenReading(services, family, ({ session, setup }) =>
      services.reading.recastReading(session.id, {
        ...setup,
        guests: [],
        memberIds: family.memberIds.slice(flag ? 0 : -1),
        cast: session.assignments,
      }),
    ),
  addMember: (services, { familyId }, { name, flag }) =>
    services.members.addMember(familyId, buildMemberInput(name, flag ? 'nonReader' : 'adult')),
  removeMember: (services, { memberIds }, { number }) =>
    services.members.removeMember(memberIds[number % memberIds.length]),
  editFamily: (services, { familyId }, { name, number, flag }) =>
    services.families.updateFamily(familyId, { name, meetingDays: [number % 7], sceneCountsForDay: flag }),
  advanceClock: async ({ adapters: { clock } }, _, { number }) =>
    clock.setTime(new Date(clock.getNow().getTime() + (number - 2) * DAY_MS).toISOString()),
  async playQuiz(services, family, { flag }) {
    for (const number of [3, 4, 5]) await readChapter(services, family, buildReadingOptions({ number, flag }));
    const game = await startQuiz(services, family);
    if (flag) await services.games.endGame(family.familyId, game);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'start', 'move'),
  number: fc.nat(9),
  flag: fc.boolean(),
  name: fc.oneof(fc.string(), fc.string({ unit: 'binary' })).filter((name) => validateMemberName(name) === null),
});

function ignoreRefusal(error) {
  if (!(error instanceof ServiceError)) throw error;
}

it('gives back the same records after export, erase and import', async () => {
  const services = await createTestServices();
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (steps) => {
    await services.backup.eraseAllData();
    const { familyId } = await createTestFamily(services);
    for (const step of steps) {
      const memberIds = (await services.members.listMembers(familyId)).map(({ id }) => id);
      await ACTIONS[step.action](services, { familyId, memberIds }, step).catch(ignoreRefusal);
    }
    const expectedTables = await dumpFamilyTables(services);

    const text = await exportText(services, familyId);
    await services.backup.eraseAllData();
    await importText(services, text);

    expect(await dumpFamilyTables(services)).toEqual(expectedTables);
  });
  await fc.assert(property.afterEach(yieldToTestRunner), { seed: 9, numRuns: 15 });
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getLineReaderIds, listPerformedLineIndexes } from '../../rules/casting';
import { parseExport } from '../../services/backup/parseExport';
import { ServiceError } from '../../services/serviceError';
import { exportText } from '../backup/backupActions';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { buildMemberInput, createTestFamily, startTestReading } from '../support/readingActions';
import { yieldToTestRunner } from '../support/yieldToTestRunner';

const LEVELS = ['nonReader', 'beginner', 'confident', 'adult'] as const;

const SELECT_VIOLATIONS = `
  SELECT 'points differ from entries' AS violation FROM members
    WHERE points != (SELECT total(points) FROM point_entries WHERE memberId = members.id)
  UNION SELECT 'points differ from lines and chapters' FROM members WHERE points != (
    SELECT count(*) + 10 * count(DISTINCT CASE state WHEN 'completed' THEN sessionId END)
    FROM line_reads JOIN sessions ON sessions.id = sessionId WHERE memberId = members.id)
  UNION SELECT 'two open sessions' FROM sessions WHERE state IN ('performing', 'paused') GROUP BY familyId HAVING count(*) > 1
  UNION SELECT 'duplicate unlock' FROM unlocks GROUP BY familyId, itemId HAVING count(*) > 1
  UNION SELECT 'progress differs from sessions'
    WHERE (SELECT total(completedCount) FROM chapter_progress) != (SELECT count(*) FROM sessions WHERE state = 'completed')`;

function expectValidReaders({ plan, setup, participants, summary }) {
  const adultIds = participants.filter(({ level }) => level === 'adult').map(({ id }) => id);
  const presentIds = [...setup.memberIds, ...setup.guests.map((guest) => guest.id)];
  for (const lineIndex of listPerformedLineIndexes(plan)) {
    const readerIds = getLineReaderIds(plan, lineIndex);
    expect(readerIds).not.toEqual([]);
    expect(presentIds).toEqual(expect.arrayContaining(readerIds));
    if (plan.lines[lineIndex].isSensitive && !summary) expect(adultIds).toEqual(expect.arrayContaining(readerIds));
  }
}

/** Each version drops a different line from every chapter. */
function buildVersion(version) {
  const pack = buildTestPack({ version });
  const lines = pack.lines
    .filter(({ index }) => index !== version % 10)
    .map((line, index) => ({ ...line, index: index % 9 }));
  return buildPackArchive({ ...pack, lines });
}

it('keeps its invariants over 3,000 random actions', async () => {
  let services = await createTestServices();
  const { familyId } = await createTestFamily(services);
  let sessionId = '';
  let version = 1;

  async function pickMemberIds(seed) {
    const members = await services.members.listMembers(familyId);
    return members
      .filter((_, index) => (seed >> (index % 8)) & 1 || index === seed % members.length)
      .map(({ id }) => id);
  }
  const pickGuests = (seed) =>
    seed % 3 === 0 ? [{ id: String(seed % 2).repeat(16), ...buildMemberInput('Guest') }] : [];
  const moveForward = () => services.reading.moveToNextLine(sessionId);
  const actions = [
    ...Array(14).fill(moveForward),
    () => services.reading.moveToPreviousLine(sessionId),
    () => services.reading.pauseReading(sessionId),
    () => services.reading.stopAtSceneEnd(sessionId),
    async (seed) => {
      const reading = await startTestReading(
        services,
        { familyId, memberIds: await pickMemberIds(seed) },
        {
          chapter: 1 + (seed % 3),
          guests: pickGuests(seed >> 2),
          abandonOpenSession: seed % 7 < 3,
          options: {
            speakCues: seed % 2 === 0,
            startLineIndex: seed % 5 === 0 ? 5 : 0,
            passagePolicy: { mode: seed % 11 < 6 ? 'adult' : 'skip' },
          },
        },
      );
      sessionId = reading.session.id;
      expectValidReaders(reading);
    },
    async (seed) => {
      const sessions = await services.reading.listResumableSessions(familyId);
      sessionId = sessions[seed % sessions.length]?.id ?? sessionId;
      expectValidReaders(await services.reading.resumeReading(sessionId, { abandonOpenSession: true }));
    },
    async (seed) => {
      const { setup, session } = await services.reading.resumeReading(sessionId);
      const changes = { memberIds: await pickMemberIds(seed), guests: pickGuests(seed), cast: session.assignments };
      expectValidReaders(await services.reading.recastReading(sessionId, { ...setup, ...changes }));
    },
    async (seed) =>
      seed % 5 < 2
        ? services.members.addMember(familyId, buildMemberInput(`Member ${seed % 12}`, LEVELS[seed % 4]))
        : services.members.removeMember((await pickMemberIds(seed))[0]),
    async (seed) => services.members.updateMember((await pickMemberIds(seed))[0], { level: LEVELS[(seed >> 3) % 4] }),
    async (seed) => {
      services = await services.relaunch(seed % 4 === 0 ? { bundledArchives: [buildVersion(++version)] } : {});
    },
  ];

  const steps = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...actions), fc.nat(100_000))), {
    seed: 7,
    numRuns: 3000,
  });
  for (const [stepIndex, [runAction, seed]] of steps.entries()) {
    await runAction(seed).catch((error) => {
      if (!(error instanceof ServiceError) || error.code === 'invalidInput') throw error;
    });
    expect(await services.connection.query(SELECT_VIOLATIONS), `step ${stepIndex}`).toEqual([]);
    if (stepIndex % 100 !== 99) continue;
    expect(parseExport(await exportText(services, familyId)).family.id).toBe(familyId);
    await yieldToTestRunner();
  }
  const completedSessions = await services.connection.query(`SELECT id FROM sessions WHERE state = 'completed'`);
  expect(completedSessions.length).toBeGreaterThan(40);
});

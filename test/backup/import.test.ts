import { describe, expect, it, vi } from 'vitest';
import { buildUniqueFamilyName } from '../../rules/backup/exportNames';
import { parseExport } from '../../services/backup/parseExport';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive } from '../support/packBuilder';
import { createTestFamily, finishReading, listMemberPoints } from '../support/readingActions';
import { listStoredFiles } from '../support/storageInspection';
import {
  createFamilyWithHistory,
  dumpFamilyTables,
  exportText,
  GUEST,
  importText,
  pickFile,
  readFixtureExport,
} from './backupActions';

const fixtureText = readFixtureExport();
const UNKNOWN_ID = '0000000000000000';

function editFixture(edit) {
  const data = JSON.parse(fixtureText);
  edit(data);
  return JSON.stringify(data);
}

async function listFamilyNames(services) {
  return (await services.families.listFamilies()).map(({ name }) => name);
}

describe('parseExport', () => {
  it.each([
    ['a byte order mark', `\uFEFF${fixtureText}`],
    ['CRLF line ends', fixtureText.replaceAll('\n', '\r\n')],
    ['indentation', JSON.stringify(JSON.parse(fixtureText), null, '\t')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(fixtureText)).reverse()))],
    ['local timestamps', fixtureText.replace(/T19:00(:[\d.]+)Z/g, ' 22:30$1+03:30')],
    ['decomposed accents', fixtureText.normalize('NFD')],
  ])('reads a file with %s as the original', (_, text) => {
    expect(parseExport(text)).toEqual(parseExport(fixtureText));
  });

  it.each([
    ['emptyFile', ' \n'],
    ['wrongFile', '{}'],
    ['wrongFile', 'null'],
    ['wrongFile', Buffer.from(buildPackArchive().bytes).toString()],
    ['incomplete', fixtureText.slice(0, fixtureText.length / 2)],
    ['newerFormat', '{ "app": "tentlight", "format": 2 }'],
    ['tooLarge', `{ "app": "tentlight", "family": ${'['.repeat(100)}`],
  ])('refuses file %# as %s', (reason, text) => {
    expect(() => parseExport(text)).toThrow(expect.objectContaining({ reason }));
  });

  it.each([
    ['/daysRead/0/date', (data) => (data.daysRead[0].date = '2026-02-29')],
    ['/family/createdAt', (data) => (data.family.createdAt = '2026-04-31T10:00:00.000Z')],
    ['/family/meetingDays', (data) => (data.family.meetingDays = [])],
    ['/pointEntries/0/2', (data) => (data.pointEntries[0][2] = -5)],
    ['family.name is empty', (data) => (data.family.name = ' ')],
    ['active members, got 0', (data) => data.members.forEach((member) => (member.archived = true))],
    ['two active members', (data) => (data.members[1].name = data.members[0].name.toUpperCase())],
    ['lineReads holds a duplicate', (data) => data.lineReads.push(data.lineReads[0])],
    ['pointEntries refers to a missing', (data) => (data.pointEntries[0][0] = UNKNOWN_ID)],
    ['2 open sessions', (data) => Object.assign(data.sessions[0], { state: 'paused', completedAt: null })],
    ['open session has no plan', (data) => (data.sessionPlans = [])],
    ['line index 10 is out of range', (data) => (data.sessions.at(-1).currentLine = 10)],
    ['absent reader', (data) => (data.sessionPlans[0].plan.lines[9].readerIds = [UNKNOWN_ID])],
    ['after tally.furthestLine', (data) => (data.sessionPlans[0].tally.furthestLine = -1)],
  ])('names the damage: %s', (detail, edit) => {
    expect(() => parseExport(editFixture(edit))).toThrow(
      expect.objectContaining({ reason: 'damaged', message: expect.stringContaining(detail) }),
    );
  });

  it('accepts 29 February of a leap year', () => {
    const text = editFixture((data) => (data.family.lastReadDate = '2028-02-29'));
    expect(parseExport(text).family.lastReadDate).toBe('2028-02-29');
  });
});

describe('pickImportFile', () => {
  it('resolves to null when the host cancels', async () => {
    expect(await pickFile(await createTestServices(), null)).toBeNull();
  });

  it('refuses an oversized file without reading it', async () => {
    const services = await createTestServices();
    const text = vi.fn();
    services.adapters.documents.pickDocument = async () => ({ size: 150_000_001, text });
    await expect(services.backup.pickImportFile()).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(text).not.toHaveBeenCalled();
  });

  it("deletes the picker's copy", async () => {
    const services = await createTestServices();
    const expectedFiles = listStoredFiles(services.rootDirectory);
    await pickFile(services, fixtureText);
    expect(listStoredFiles(services.rootDirectory)).toEqual(expectedFiles);
  });

  it('describes an unchanged family the same on the device and in the file', async () => {
    const services = await createTestServices();
    await importText(services, fixtureText);
    const { deviceOverview, fileOverview } = await pickFile(services, fixtureText);
    expect(fileOverview).toMatchObject({
      name: 'Tannous',
      memberCount: 2,
      chapterCount: 3,
      lastReadDate: '2026-03-03',
    });
    expect(deviceOverview).toEqual(fileOverview);
  });
});

describe('importFamily', () => {
  it('adds another family beside those there, and makes it active', async () => {
    const services = await createTestServices();
    await createTestFamily(services, undefined, 'Class');
    await importText(services, fixtureText);
    expect(await listFamilyNames(services)).toEqual(['Class', 'Tannous']);
    expect((await services.families.getActiveFamily()).name).toBe('Tannous');
  });

  it('numbers a different family that has the name of one there', async () => {
    const services = await createTestServices();
    await createTestFamily(services, undefined, 'tannous');
    expect(await importText(services, fixtureText)).toBe('Tannous (2)');
    expect(await listFamilyNames(services)).toEqual(['tannous', 'Tannous (2)']);
  });

  it('keeps a numbered name within 40 characters', () => {
    const name = 'x'.repeat(40);
    expect(buildUniqueFamilyName(name, [name])).toBe(`${'x'.repeat(36)} (2)`);
  });

  it('refuses to replace a family without consent', async () => {
    const services = await createTestServices();
    await importText(services, fixtureText);
    await expect(importText(services, fixtureText)).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('replaces the later records of the same family', async () => {
    const services = await createTestServices();
    const { familyId, sessionId } = await createFamilyWithHistory(services);
    const text = await exportText(services, familyId);
    const expectedTables = await dumpFamilyTables(services);
    await finishReading(services, sessionId);
    await importText(services, text, { replaceExisting: true });
    expect(await dumpFamilyTables(services)).toEqual(expectedTables);
  });

  it("refuses a file that holds another family's ids", async () => {
    const services = await createTestServices();
    await importText(services, fixtureText);
    const editedText = editFixture((data) => (data.family.id = UNKNOWN_ID));
    await expect(importText(services, editedText)).rejects.toMatchObject({ reason: 'conflict' });
  });

  it("leaves another family's member untouched when a guest has their id", async () => {
    const services = await createTestServices();
    const otherFamily = await createTestFamily(services, undefined, 'Class');
    await importText(services, fixtureText.replaceAll(GUEST.id, otherFamily.memberIds[0]));
    const { session, setup } = await services.reading.resumeReading(parseExport(fixtureText).sessionPlans[0].sessionId);
    await services.reading.recastReading(session.id, { ...setup, cast: session.assignments });
    await finishReading(services, session.id);
    expect(await listMemberPoints(services, otherFamily)).toEqual([0, 0]);
    expect(Object.values(await services.reading.getCastingHistory(otherFamily.familyId))).toEqual([{}, {}]);
  });

  it("works before the family's books are installed", async () => {
    const archives = [buildPackArchive()];
    const services = await createTestServices({
      bundledArchives: [],
      catalogArchives: archives,
      hostedArchives: archives,
    });
    await importText(services, fixtureText);
    const { session } = await services.progress.getNextReading((await services.families.getActiveFamily()).id);
    await services.library.installBook('RUT');
    expect((await services.reading.resumeReading(session.id)).session.currentLine).toBe(4);
  });

  it('replans an open reading whose plan is shorter than its chapter', async () => {
    const services = await createTestServices();
    const { familyId, sessionId } = await createFamilyWithHistory(services);
    const data = JSON.parse(await exportText(services, familyId));
    data.sessionPlans[0].plan.lines.pop();
    data.sessionPlans[0].script.lineVerses.pop();
    await importText(services, JSON.stringify(data), { replaceExisting: true });
    expect((await services.reading.resumeReading(sessionId)).plan.lines).toHaveLength(10);
  });
});

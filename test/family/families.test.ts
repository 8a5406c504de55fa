import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTestServices } from '../support/createTestServices';
import {
  buildMemberInput,
  createTestFamily,
  listMemberPoints,
  readChapter,
  startTestReading,
} from '../support/readingActions';
import { listStoredFiles } from '../support/storageInspection';

describe('families', () => {
  it('stores normalized names as text', async () => {
    const services = await createTestServices();
    const { familyId } = await createTestFamily(
      services,
      [buildMemberInput(' مريم '), buildMemberInput("'); DROP TABLE members")],
      ' The  Tannous\n',
    );
    expect((await services.families.getActiveFamily()).name).toBe('The Tannous');
    expect((await services.members.listMembers(familyId)).map((member) => member.name)).toEqual([
      'مريم',
      "'); DROP TABLE members",
    ]);
  });

  it.each([
    ['an empty name', ' ', ['Sam'], { field: 'familyName', reason: 'empty' }],
    ['duplicate members', 'Tannous', ['Sam', 'sam '], { field: 'memberName', reason: 'duplicate' }],
    ['no member', 'Tannous', [], { code: 'invalidInput' }],
    ['101 members', 'Tannous', Array.from({ length: 101 }, (_, index) => `M${index}`), { code: 'tooManyMembers' }],
  ])('creates nothing for %s', async (_, name, memberNames, expectedError) => {
    const services = await createTestServices();
    const members = memberNames.map((memberName) => buildMemberInput(memberName));
    await expect(services.families.createFamily({ name, members })).rejects.toMatchObject(expectedError);
    expect(await services.families.getActiveFamily()).toBeNull();
  });

  it('refuses the name of another family', async () => {
    const services = await createTestServices();
    await createTestFamily(services);
    const { familyId } = await createTestFamily(services, undefined, 'Class');
    await expect(services.families.updateFamily(familyId, { name: 'TANNOUS' })).rejects.toMatchObject({
      reason: 'duplicate',
    });
  });

  it.each([[[]], [[7]], [[0.5]]])('refuses meeting days %j', async (meetingDays) => {
    const services = await createTestServices();
    const { familyId } = await createTestFamily(services);
    await expect(services.families.updateFamily(familyId, { meetingDays })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });

  it('remembers the active family over a relaunch', async () => {
    const services = await createTestServices();
    await createTestFamily(services);
    const { familyId } = await createTestFamily(services, undefined, 'Class');
    await createTestFamily(services, undefined, 'Cousins');
    await services.families.switchFamily(familyId);
    expect((await (await services.relaunch()).families.getActiveFamily()).name).toBe('Class');
  });

  it('leaves the other family whole and active after a deletion', async () => {
    const services = await createTestServices();
    const keptFamily = await createTestFamily(services);
    const summary = await readChapter(services, keptFamily);
    const deletedFamily = await createTestFamily(services, undefined, 'Class');
    await readChapter(services, deletedFamily);
    await services.families.deleteFamily(deletedFamily.familyId);
    expect(await services.families.getActiveFamily()).toMatchObject({ name: 'Tannous', streakCurrent: 1 });
    expect(await listMemberPoints(services, keptFamily)).toEqual(summary.readers.map((reader) => reader.points));
  });

  it('leaves no name of a deleted family in any file', async () => {
    const services = await createTestServices();
    const family = await createTestFamily(services, [buildMemberInput('Philopateer')], 'Abdelmalak');
    await readChapter(services, family, { guests: [{ id: 'guest', ...buildMemberInput('Demiana') }] });
    const listFilesWithNames = () =>
      listStoredFiles(services.rootDirectory).filter((file) =>
        /Philopateer|Abdelmalak|Demiana/.test(fs.readFileSync(path.join(services.rootDirectory, file), 'latin1')),
      );
    expect(listFilesWithNames()).toEqual(['tentlight.db']);
    await services.families.deleteFamily(family.familyId);
    expect(listFilesWithNames()).toEqual([]);
  });
});

describe('members', () => {
  async function createMemberFixture() {
    const services = await createTestServices();
    const family = await createTestFamily(services);
    return {
      services,
      members: services.members,
      family,
      familyId: family.familyId,
      miraId: family.memberIds[0],
      samId: family.memberIds[1],
    };
  }

  it('deletes a member without history', async () => {
    const { members, familyId, samId } = await createMemberFixture();
    expect(await members.removeMember(samId)).toBe('deleted');
    expect(await members.listMembers(familyId, { includeArchived: true })).toHaveLength(1);
  });

  it('archives a member with history and restores them with their points', async () => {
    const { services, members, family, familyId, samId } = await createMemberFixture();
    await readChapter(services, family);
    const membersBefore = await members.listMembers(familyId);
    expect(await members.removeMember(samId)).toBe('archived');
    expect(await members.listMembers(familyId)).toHaveLength(1);
    await members.restoreMember(samId);
    expect(await members.listMembers(familyId)).toEqual(membersBefore);
  });

  it('counts a part in an open reading as history', async () => {
    const { services, members, family } = await createMemberFixture();
    await startTestReading(services, family);
    expect(await Promise.all(family.memberIds.map(members.hasHistory))).toEqual([true, true]);
  });

  it('keeps one active member when two removals overlap', async () => {
    const { members, family } = await createMemberFixture();
    expect(await Promise.allSettled(family.memberIds.map(members.removeMember))).toMatchObject([
      { value: 'deleted' },
      { reason: { code: 'lastActiveMember' } },
    ]);
  });

  it('refuses to restore a member whose name is in use', async () => {
    const { services, members, family, familyId, samId } = await createMemberFixture();
    await readChapter(services, family);
    await members.removeMember(samId);
    await members.addMember(familyId, buildMemberInput('Sam'));
    await expect(members.restoreMember(samId)).rejects.toMatchObject({ reason: 'duplicate' });
  });

  it("accepts a change of case in a member's own name", async () => {
    const { members, familyId, samId } = await createMemberFixture();
    await members.updateMember(samId, { name: 'SAM', level: 'beginner' });
    expect((await members.listMembers(familyId))[1]).toMatchObject({ name: 'SAM', level: 'beginner', color: 'teal' });
  });

  it("refuses a rename to another member's name", async () => {
    const { members, samId } = await createMemberFixture();
    await expect(members.updateMember(samId, { name: 'mira' })).rejects.toMatchObject({ reason: 'duplicate' });
  });
});

describe('settings', () => {
  it('keeps two overlapping changes over a relaunch', async () => {
    const services = await createTestServices();
    await Promise.all([
      services.settings.updateSettings({ textScale: 1.5 }),
      services.settings.updateSettings({ hapticsEnabled: false }),
    ]);
    expect((await services.relaunch()).settings.getSettings()).toMatchObject({ textScale: 1.5, hapticsEnabled: false });
  });

  it.each([
    ['{"textScale":9}', 2],
    ['{"textScale":0}', 0.8],
    ['{"textScale":"big"}', 1],
    ['{"text', 1],
    ['null', 1],
  ])('reads stored settings %s as text scale %d', async (storedText, expectedScale) => {
    const services = await createTestServices({
      configureAdapters: (adapters) => (adapters.settingsStore.getItem = async () => storedText),
    });
    expect(services.settings.getSettings().textScale).toBe(expectedScale);
  });

  it('plays haptics only while they are enabled', async () => {
    const services = await createTestServices();
    const playEffect = vi.spyOn(services.adapters.haptics, 'playEffect');
    services.playHaptic('light');
    await services.settings.updateSettings({ hapticsEnabled: false });
    services.playHaptic('success');
    expect(playEffect.mock.calls).toEqual([['light']]);
  });
});

import { autoAssignCast, DEFAULT_CASTING_OPTIONS } from '../../rules/casting';
import type { Cast, CastingOptions, ReadingLevel } from '../../types/casting';
import type { CurtainSummary, LineResult, OpenSessionOptions, Reading } from '../../types/reading';
import type { ChapterRef, Guest, MemberInput } from '../../types/records';
import type { Services } from '../../types/services';

export interface TestFamily {
  familyId: string;
  memberIds: string[];
}

export interface TestReadingOptions extends Partial<ChapterRef>, OpenSessionOptions {
  /** Auto-assigned by default. */
  cast?: Cast;
  guests?: Guest[];
  options?: Partial<CastingOptions>;
}

export function buildMemberInput(name: string, level: ReadingLevel = 'confident'): MemberInput {
  return { name, level, color: 'teal', avatar: 'dove' };
}

export async function createTestFamily(
  services: Services,
  members: MemberInput[] = [buildMemberInput('Mira', 'adult'), buildMemberInput('Sam')],
  name = 'Tannous',
): Promise<TestFamily> {
  const { id: familyId } = await services.families.createFamily({ name, members });
  return { familyId, memberIds: (await services.members.listMembers(familyId)).map((member) => member.id) };
}

/** `memberIds` are those present. */
export async function startTestReading(
  services: Services,
  { familyId, memberIds }: TestFamily,
  { bookId = 'RUT', chapter = 1, guests = [], abandonOpenSession, ...overrides }: TestReadingOptions = {},
): Promise<Reading & LineResult> {
  const options = { ...DEFAULT_CASTING_OPTIONS, ...overrides.options };
  const members = (await services.members.listMembers(familyId)).filter(({ id }) => memberIds.includes(id));
  const cast =
    overrides.cast ??
    autoAssignCast({
      script: await services.content.loadChapter(bookId, chapter),
      readers: [...members, ...guests.map((guest) => ({ ...guest, isGuest: true }))],
      options,
      history: await services.reading.getCastingHistory(familyId),
    });
  return services.reading.startReading(
    { familyId, bookId, chapter, memberIds, guests, options, cast },
    { abandonOpenSession },
  );
}

/** Presses Next until the Curtain. */
export async function finishReading(services: Services, sessionId: string): Promise<CurtainSummary> {
  let result = await services.reading.moveToNextLine(sessionId);
  while (!result.summary) result = await services.reading.moveToNextLine(sessionId);
  return result.summary;
}

export async function readChapter(
  services: Services,
  family: TestFamily,
  options?: TestReadingOptions,
): Promise<CurtainSummary> {
  const { session } = await startTestReading(services, family, options);
  return finishReading(services, session.id);
}

/** In order of creation, archived members included. */
export async function listMemberPoints(services: Services, { familyId }: TestFamily): Promise<number[]> {
  return (await services.members.listMembers(familyId, { includeArchived: true })).map((member) => member.points);
}

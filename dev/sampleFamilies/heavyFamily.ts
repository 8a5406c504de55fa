import { subDays } from 'date-fns/subDays';
import { formatLocalDate } from '../../rules/localDate';
import { computeChapterPoints } from '../../rules/points';
import { ALL_WEEKDAYS } from '../../rules/streak';
import { EXPORT_HEADER } from '../../services/backup/exportTables';
import { createServices } from '../../services/createServices';
import type { Adapters } from '../../types/adapters';
import type { FamilyExport } from '../../types/backup';
import type { CatalogBook } from '../../types/pack';
import { createMembers } from './samples';

const MEMBER_COUNT = 40;
const DAY_COUNT = 3650;
/** Each reading also has one crowd line, which every member reads. */
const SOLO_LINE_COUNT = 60;

function formatId(prefix: string, index: number): string {
  return prefix + index.toString(16).padStart(16 - prefix.length, '0');
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function buildUnlocks(
  catalog: readonly CatalogBook[],
  session: FamilyExport['sessions'][number],
): FamilyExport['unlocks'] {
  const itemTypes = new Map<string, 'place' | 'treasure'>();
  for (const { places, treasures } of catalog) {
    for (const { id } of places) itemTypes.set(id, 'place');
    for (const { id } of treasures) itemTypes.set(id, 'treasure');
  }
  const credit = { unlockedAt: session.startedAt, sessionId: session.id, memberId: null, guestName: null };
  return [...itemTypes].map(([itemId, itemType]) => ({ itemId, itemType, ...credit }));
}

/** Forty members who read one chapter of `catalog` on each day of the ten years before `now`. */
export function buildHeavyFamily(catalog: readonly CatalogBook[], now: Date): FamilyExport {
  const chapters = catalog.flatMap(({ bookId, chapterCount }) =>
    listIndexes(chapterCount).map((index) => ({ bookId, chapter: index + 1 })),
  );
  const days = listIndexes(DAY_COUNT).map((index) => subDays(now, DAY_COUNT - index));
  const dates = days.map(formatLocalDate);
  const createdAt = days[0].toISOString();
  const members = createMembers(listIndexes(MEMBER_COUNT).map((index) => `Reader ${index + 1}`)).map(
    (member, index) => ({ ...member, id: formatId('b', index), createdAt, archived: false, castingHistory: {} }),
  );
  const memberIds = members.map(({ id }) => id);
  const sessions = days.map((day, index) => ({
    ...chapters[index % chapters.length],
    id: formatId('c', index),
    currentLine: SOLO_LINE_COUNT,
    state: 'completed' as const,
    startedAt: day.toISOString(),
    completedAt: day.toISOString(),
    tvMode: false,
    assignments: { narrator: memberIds },
  }));

  const lineReads: FamilyExport['lineReads'] = [];
  const pointEntries: FamilyExport['pointEntries'] = [];
  sessions.forEach((session, dayIndex) => {
    const soloReaderIds = listIndexes(SOLO_LINE_COUNT).map(
      (lineIndex) => memberIds[(lineIndex * lineIndex + dayIndex) % MEMBER_COUNT],
    );
    soloReaderIds.forEach((memberId, lineIndex) => lineReads.push([session.id, 0, lineIndex, memberId]));
    for (const memberId of memberIds) {
      lineReads.push([session.id, 0, SOLO_LINE_COUNT, memberId]);
      const lineCount = 1 + soloReaderIds.filter((id) => id === memberId).length;
      pointEntries.push([memberId, dates[dayIndex], computeChapterPoints(lineCount)]);
    }
  });

  const familyAchievementIds = [
    'firstChapter',
    'streak7',
    'streak30',
    'allTreasures',
    ...catalog.flatMap(({ bookId }) => [`bookFinished:${bookId}`, `bookPlaces:${bookId}`]),
  ];
  return {
    ...EXPORT_HEADER,
    exportedAt: now.toISOString(),
    family: {
      id: formatId('a', 0),
      name: 'St. Mary Parish',
      createdAt,
      timezone: 'UTC',
      streakCurrent: DAY_COUNT,
      streakLongest: DAY_COUNT,
      lastReadDate: dates[DAY_COUNT - 1],
      meetingDays: [...ALL_WEEKDAYS],
      scheduleChangeDate: null,
      sceneCountsForDay: false,
      shareLongParts: true,
      speakCues: true,
    },
    members,
    sessions,
    sessionPlans: [],
    lineReads,
    pointEntries,
    daysRead: dates.map((date) => ({ date })),
    chapterProgress: sessions.slice(-chapters.length).map(({ bookId, chapter, completedAt }) => ({
      bookId,
      chapter,
      completedCount: Math.floor(DAY_COUNT / chapters.length),
      lastCompletedAt: completedAt,
    })),
    unlocks: buildUnlocks(catalog, sessions[0]),
    achievements: familyAchievementIds.map((id) => ({ id, memberId: null, unlockedAt: createdAt, sessionId: null })),
    gameResults: [],
    gameScores: [],
    gamesInProgress: [],
    askedQuestions: [],
  };
}

/** Imports the heavy family, which would take minutes to store reading by reading. Does nothing when a family exists. */
export async function seedHeavyFamily(adapters: Adapters): Promise<void> {
  const services = await createServices(adapters);
  try {
    if (await services.families.getActiveFamily()) return;
    await services.backup.importFamily(
      buildHeavyFamily(adapters.bundledAssets.content.catalog, adapters.clock.getNow()),
    );
  } finally {
    await services.close();
  }
}

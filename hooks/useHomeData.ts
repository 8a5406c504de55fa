import { useActiveFamily } from '../providers/FamilyContext';
import { createDefaultCastSetup } from '../rules/defaultCast';
import type { ChapterText } from '../types/library';
import type { CastSetup, NextReading } from '../types/reading';
import type { Family } from '../types/records';
import type { Services } from '../types/services';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

export interface HomeReading extends NextReading {
  /** Null when the book is not installed. */
  text: ChapterText | null;
  /** Null unless one tap can start the chapter. */
  castSetup: CastSetup | null;
}

export interface HomeTotals {
  chaptersRead: number;
  placesFound: number;
  treasuresFound: number;
  treasureTotal: number;
  /** The picture of the newest treasure found, or of `FIRST_FEATURED_TREASURE_ID` until there is one. */
  featuredImageId: string | undefined;
}

const FIRST_FEATURED_TREASURE_ID = 'ark-of-the-covenant';

async function loadHomeReading(services: Services, family: Family): Promise<HomeReading | null> {
  const familyId = family.id;
  const next = await services.progress.getNextReading(familyId);
  if (!next) return null;
  if (!next.summary) return { ...next, text: null, castSetup: null };

  const [text, members, history] = await Promise.all([
    services.content.loadChapter(next.bookId, next.chapter),
    services.members.listMembers(familyId),
    services.reading.getCastingHistory(familyId),
  ]);
  const canStartDirectly = !next.session && !next.summary.hasSensitivePassages;
  return { ...next, text, castSetup: canStartDirectly ? createDefaultCastSetup(text, members, history, family) : null };
}

async function loadHomeTotals({ collection, progress }: Services, familyId: string): Promise<HomeTotals> {
  const [chapters, unlocks, catalog] = await Promise.all([
    progress.listChapterProgress(familyId),
    collection.listUnlocks(familyId),
    collection.loadCatalog(),
  ]);
  const placesFound = unlocks.filter(({ itemType }) => itemType === 'place').length;
  const featuredId =
    unlocks.filter(({ itemType }) => itemType === 'treasure').at(-1)?.itemId ?? FIRST_FEATURED_TREASURE_ID;
  return {
    chaptersRead: chapters.length,
    placesFound,
    treasuresFound: unlocks.length - placesFound,
    treasureTotal: catalog.treasures.length,
    featuredImageId: catalog.treasures.find(({ id }) => id === featuredId)?.imageId,
  };
}

export function useHomeReading(): QueryResult<HomeReading | null> {
  const { family } = useActiveFamily();
  return useServiceQuery({
    key: [family.id, family.shareLongParts, family.speakCues],
    topics: ['family', 'session', 'progress', 'content'],
    urgentTopics: ['session'],
    load: (services) => loadHomeReading(services, family),
  });
}

export function useHomeTotals(): QueryResult<HomeTotals> {
  const familyId = useActiveFamily().family.id;
  return useServiceQuery({
    key: [familyId],
    topics: ['progress', 'unlocks', 'content'],
    load: (services) => loadHomeTotals(services, familyId),
  });
}

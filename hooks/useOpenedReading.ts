import { useActiveFamily } from '../providers/FamilyContext';
import { createLiveReadingStore, type LiveReadingStore } from '../providers/liveReadingStore';
import { findFirstLineIndex } from '../rules/casting';
import { listItemCredits } from '../rules/lineCounting';
import { hasErrorCode } from '../services/serviceError';
import type { Find, Reading } from '../types/reading';
import type { Services } from '../types/services';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

const REFUSAL_CODES = ['notFound', 'bookNotInstalled', 'openSessionExists'] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

type OpenedReading = { store: LiveReadingStore } | { refusalCode: RefusalCode };

/** `startReading` counted the first line before this screen opened, so its finds are read back for the toast. */
async function loadFirstLineFinds({ collection }: Services, { session, text, plan }: Reading): Promise<Find[]> {
  const itemIds = listItemCredits(text.lines, plan, [session.currentLine]).map(({ itemId }) => itemId);
  if (itemIds.length === 0) return [];
  const unlocks = await collection.listUnlocks(session.familyId);
  return unlocks
    .filter(({ sessionId, itemId }) => sessionId === session.id && itemIds.includes(itemId))
    .flatMap((unlock) =>
      text.items.filter(({ itemId }) => itemId === unlock.itemId).map((item) => ({ ...unlock, ...item })),
    );
}

async function openReading(services: Services, familyId: string, requestedId?: string): Promise<OpenedReading> {
  const sessionId = requestedId ?? (await services.reading.getOpenSession(familyId))?.id;
  if (!sessionId) return { refusalCode: 'notFound' };
  try {
    const reading = await services.reading.resumeReading(sessionId, { familyId });
    const isFirstLine = reading.session.currentLine === findFirstLineIndex(reading.plan);
    const finds = isFirstLine ? await loadFirstLineFinds(services, reading) : reading.finds;
    return { store: createLiveReadingStore(services, { ...reading, finds }) };
  } catch (error) {
    const refusalCode = REFUSAL_CODES.find((code) => hasErrorCode(error, code));
    if (!refusalCode) throw error;
    return { refusalCode };
  }
}

/** Resumes `sessionId`, or the family's open session when it is omitted. */
export function useOpenedReading(sessionId?: string): QueryResult<OpenedReading> {
  const { family } = useActiveFamily();
  return useServiceQuery({
    key: [family.id, sessionId],
    topics: [],
    load: (services) => openReading(services, family.id, sessionId),
  });
}

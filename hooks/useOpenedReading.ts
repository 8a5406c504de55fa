import { useActiveFamily } from '../providers/FamilyContext';
import { createLiveReadingStore, type LiveReadingStore } from '../providers/liveReadingStore';
import { takeStartedReading } from '../providers/startedReading';
import { hasErrorCode } from '../services/serviceError';
import type { Services } from '../types/services';
import { useServiceQuery, type QueryResult } from './useServiceQuery';

const REFUSAL_CODES = ['notFound', 'bookNotInstalled', 'openSessionExists'] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

type OpenedReading = { store: LiveReadingStore } | { refusalCode: RefusalCode };

async function openReading(services: Services, familyId: string, requestedId?: string): Promise<OpenedReading> {
  const sessionId = requestedId ?? (await services.reading.getOpenSession(familyId))?.id;
  if (!sessionId) return { refusalCode: 'notFound' };
  try {
    const reading = takeStartedReading(sessionId) ?? (await services.reading.resumeReading(sessionId, { familyId }));
    return { store: createLiveReadingStore(services, reading) };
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

import { createTestServices } from '../support/createTestServices';
import { createTestFamily, startTestReading } from '../support/readingActions';

/** Mira narrates lines 0, 1, 2, 6, 7 and 9; Sam reads 3, 4 and 8; both read 5. */
export async function createReadingFixture(readingOptions = {}, servicesOptions = {}) {
  const services = await createTestServices(servicesOptions);
  const family = await createTestFamily(services);
  const [miraId, samId] = family.memberIds;
  const cast = { narrator: [miraId], god: [samId], traveler: [samId], crowd: 'everyone' as const };
  const started = await startTestReading(services, family, { cast, ...readingOptions });
  return {
    services,
    reading: services.reading,
    family,
    familyId: family.familyId,
    miraId,
    samId,
    cast,
    started,
    sessionId: started.session.id,
  };
}

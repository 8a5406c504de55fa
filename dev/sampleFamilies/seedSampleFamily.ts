import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { findLastLineIndex } from '../../rules/casting';
import { createDefaultCastSetup } from '../../rules/defaultCast';
import { createServices } from '../../services/createServices';
import type { Adapters, ClockAdapter, DatabaseAdapter, DatabaseConnection } from '../../types/adapters';
import type { Services } from '../../types/services';
import type { SampleFamily, SampleReading } from './samples';
import { unlockBookPlaces } from './unlockBookPlaces';

async function performReading(
  services: Services,
  familyId: string,
  { bookId, chapter, pauseAtLine, options }: SampleReading,
): Promise<void> {
  const { content, library, members, reading } = services;
  const isInstalled = library.listBooks().some((book) => book.bookId === bookId && book.status === 'installed');
  if (!isInstalled) await library.installBook(bookId);
  const setup = createDefaultCastSetup(
    await content.loadChapter(bookId, chapter),
    await members.listMembers(familyId),
    await reading.getCastingHistory(familyId),
  );
  const { session, plan } = await reading.startReading(
    { familyId, bookId, chapter, ...setup, options: { ...setup.options, ...options } },
    { abandonOpenSession: true },
  );
  await reading.moveToLine(session.id, pauseAtLine ?? findLastLineIndex(plan));
  await reading.pauseReading(session.id);
}

/** A sample needs no crash recovery, and a browser is slow to write the journal file. */
async function openSeedingConnection(adapter: DatabaseAdapter): Promise<DatabaseConnection> {
  const connection = await adapter.openConnection();
  await connection.execute('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}

/** Stores `sample` through the real services, on a backdated clock. Does nothing when a family exists. */
export async function seedSampleFamily(adapters: Adapters, sample: SampleFamily): Promise<void> {
  let daysAgo = sample.readings[0]?.daysAgo ?? 0;
  const getNow = (): Date => subDays(adapters.clock.getNow(), daysAgo);
  const clock: ClockAdapter = { ...adapters.clock, getNow, getLocalDate: () => format(getNow(), 'yyyy-MM-dd') };
  const database: DatabaseAdapter = { openConnection: () => openSeedingConnection(adapters.database) };
  const services = await createServices({ ...adapters, clock, database });
  try {
    if (await services.families.getActiveFamily()) return;
    await services.library.installBundledBooks();
    const family = await services.families.createFamily(sample);
    for (const reading of sample.readings) {
      daysAgo = reading.daysAgo;
      await performReading(services, family.id, reading);
    }
  } finally {
    await services.close();
  }
  if (sample.exploredBookIds) await unlockBookPlaces(adapters, sample.exploredBookIds);
}

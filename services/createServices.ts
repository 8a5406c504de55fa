import type { Adapters } from '../types/adapters';
import type { Services } from '../types/services';
import { createBookTargetsLoader } from './achievements/bookTargets';
import { createLeaderboardService } from './achievements/leaderboardService';
import { createBackupService } from './backup/backupService';
import { createChangeEvents } from './changeEvents';
import { openDatabase } from './database/database';
import { createFamilyService } from './family/familyService';
import { createMemberService } from './family/memberService';
import { createGameService } from './games/gameService';
import { openBookStore } from './packs/bookStore';
import { createBookCollectionLoader, createCollectionService } from './packs/collectionService';
import { createChapterLoader, createContentService } from './packs/contentService';
import { createInstallQueue } from './packs/installQueue';
import { createLibraryService } from './packs/libraryService';
import { PACKS_DIRECTORY } from './packs/packFiles';
import { addMoveJournal } from './reading/moveJournal';
import { createProgressService } from './reading/progressService';
import { createReadingService } from './reading/readingService';
import { createSettingsService } from './settingsService';

/** Opens and migrates the database. Rejects with `databaseUnavailable` or `databaseTooNew`, and changes no data then. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const events = createChangeEvents();
  const [database, settings] = await Promise.all([
    openDatabase(adapters.database, events),
    createSettingsService(adapters.settingsStore, events),
    adapters.files.createDirectory(PACKS_DIRECTORY),
    // A kill during an import leaves the picker's copy of the file.
    adapters.documents.deletePickedCopies().catch(() => undefined),
  ]);
  const context = { adapters, database, events };
  const bookStore = await openBookStore(context);
  const installQueue = createInstallQueue(events);
  const loadInstalledChapter = createChapterLoader(context);
  const library = createLibraryService(context, bookStore, installQueue);
  const loadBookCollections = createBookCollectionLoader(context, bookStore, library);
  const loadBookTargets = createBookTargetsLoader(library, loadBookCollections);
  const collection = createCollectionService(context, bookStore, loadBookCollections);
  const content = createContentService(context, bookStore, loadInstalledChapter);
  const reading = await addMoveJournal(
    createReadingService(context, loadInstalledChapter, loadBookTargets),
    adapters.settingsStore,
  );

  return {
    adapters,
    events,
    settings,
    families: createFamilyService(context, settings),
    members: createMemberService(context),
    library,
    content,
    collection,
    progress: createProgressService(context, library, loadInstalledChapter),
    reading,
    leaderboard: createLeaderboardService(context, loadBookTargets),
    backup: createBackupService(context, settings),
    games: createGameService(context, content, collection),
    playHaptic(effect) {
      if (settings.getSettings().hapticsEnabled) adapters.haptics.playEffect(effect);
    },
    async close() {
      await installQueue.cancelAllInstalls();
      await database.close();
    },
  };
}

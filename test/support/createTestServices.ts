import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createServices } from '../../services/createServices';
import type { DatabaseConnection } from '../../types/adapters';
import type { Services } from '../../types/services';
import { buildPackArchive } from './packBuilder';
import { createTestAdapters, type TestAdapters, type TestContent } from './testAdapters';

export interface TestServicesOptions extends TestContent {
  /** A new temporary directory by default. */
  rootDirectory?: string;
  /** Replaces or wraps adapters before the services open. */
  configureAdapters?(adapters: TestAdapters): void;
}

export interface TestServices extends Services {
  adapters: TestAdapters;
  rootDirectory: string;
  /** The services' own connection, for seeding and inspecting rows between service calls. */
  connection: DatabaseConnection;
  /** Closes the services and opens new ones on the same files, at the same time of day. */
  relaunch(options?: TestServicesOptions): Promise<TestServices>;
}

/** Deleted when the current test finishes. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tentlight-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Launches the services as the app does. By default the bundle holds the pack of `buildTestPack`. */
export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const { rootDirectory = createTemporaryDirectory(), bundledArchives = [buildPackArchive()] } = options;
  const adapters = createTestAdapters(rootDirectory, { ...options, bundledArchives });
  options.configureAdapters?.(adapters);
  const connection = await adapters.database.openConnection();
  adapters.database = { openConnection: async () => connection };

  const services = await createServices(adapters);
  onTestFinished(() => services.close());
  await services.library.installBundledBooks();
  const failedBook = services.library.listBooks().find((book) => book.errorCode);
  if (failedBook) throw new Error(`Installing bundled ${failedBook.bookId} failed: ${failedBook.errorDetail}`);

  async function relaunch(changedOptions?: TestServicesOptions): Promise<TestServices> {
    await services.close();
    const relaunched = await createTestServices({ ...options, rootDirectory, ...changedOptions });
    relaunched.adapters.clock.setTime(adapters.clock.getNow().toISOString(), adapters.clock.getTimeZone());
    return relaunched;
  }
  return { ...services, adapters, rootDirectory, connection, relaunch };
}

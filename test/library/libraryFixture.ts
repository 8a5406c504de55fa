import { expect } from 'vitest';
import { createTestServices } from '../support/createTestServices';
import { buildPackArchive, buildTestPack } from '../support/packBuilder';
import { listStoredFiles } from '../support/storageInspection';

export const buildTobitPack = (overrides = {}) => buildTestPack({ bookId: 'TOB', canonOrder: 17, ...overrides });
export const tobitArchive = buildPackArchive(buildTobitPack());
const exodusArchive = buildPackArchive(buildTestPack({ bookId: 'EXO', canonOrder: 2 }));

export function getBook(services, bookId) {
  return services.library.listBooks().find((book) => book.bookId === bookId);
}

/** Ruth is bundled; Exodus and Tobit are in the catalog and on the host. */
export async function createLibraryFixture(options = {}) {
  const archives = [exodusArchive, tobitArchive];
  const services = await createTestServices({ catalogArchives: archives, hostedArchives: [...archives], ...options });
  const initialFiles = listStoredFiles(services.rootDirectory);

  async function expectNoTobitData() {
    expect(listStoredFiles(services.rootDirectory)).toEqual(initialFiles);
    expect(await services.connection.query(`SELECT bookId FROM books UNION SELECT bookId FROM chapters`)).toEqual([
      { bookId: 'RUT' },
    ]);
  }
  return { services, library: services.library, host: services.adapters.packService, expectNoTobitData };
}

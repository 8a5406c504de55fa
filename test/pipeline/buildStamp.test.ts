import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { listInputPaths, readCurrentStamp, writeBuildStamp } from '../../pipeline/pack/buildStamp';
import { BUILD_DIRECTORY } from '../../pipeline/paths';
import { exportSwordModule } from '../../pipeline/source/swordSource';

vi.mock('../../pipeline/source/swordSource', () => ({ exportSwordModule: vi.fn() }));
// Keeps the real stamp out of reach.
vi.mock('../../pipeline/paths', async (importOriginal) => {
  const paths = await importOriginal();
  return { ...paths, BUILD_DIRECTORY: `${paths.BUILD_DIRECTORY}/stamp-test` };
});

it('hashes every module that the pipeline imports', () => {
  const modulePaths = listInputPaths().filter((filePath) => filePath.endsWith('.ts'));
  const importedPaths = modulePaths.flatMap((filePath) =>
    [...readFileSync(filePath, 'utf8').matchAll(/from '(\.[\w./]*)'/g)].map(([, specifier]) =>
      path.resolve(path.dirname(filePath), specifier),
    ),
  );
  const isHashed = (importedPath) => ['.ts', '/index.ts'].some((suffix) => modulePaths.includes(importedPath + suffix));
  expect(importedPaths).not.toEqual([]);
  expect(importedPaths.filter((importedPath) => !isHashed(importedPath))).toEqual([]);
});

describe('a build that left a book out', () => {
  const notices = ['Tobit is left out.'];

  beforeAll(() => {
    mkdirSync(BUILD_DIRECTORY, { recursive: true });
    exportSwordModule.mockReturnValue('');
    writeBuildStamp('input hash', notices);
  });
  afterAll(() => rmSync(BUILD_DIRECTORY, { recursive: true }));

  it('is up to date while the SWORD module is missing', () => {
    exportSwordModule.mockReturnValue('');
    expect(readCurrentStamp('input hash')).toMatchObject({ notices });
  });

  it('is out of date once the SWORD module is installed', () => {
    exportSwordModule.mockReturnValue('$$$Tobit 1:1');
    expect(readCurrentStamp('input hash')).toBeNull();
  });
});

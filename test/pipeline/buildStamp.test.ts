import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { listInputPaths } from '../../pipeline/pack/buildStamp';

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

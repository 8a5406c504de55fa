import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { CHECKOUT_DIRECTORY, runTool } from './runTool';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tentlight-export-'));
const expoStateDirectory = path.join(CHECKOUT_DIRECTORY, '.expo');
const hadExpoState = existsSync(expoStateDirectory);

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
  if (!hadExpoState) rmSync(expoStateDirectory, { recursive: true, force: true });
});

function exportBundles(settings: Record<string, string>) {
  // Neither bytecode nor minification changes which files a bundle contains.
  const args = ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory];
  return runTool('expo', args, CHECKOUT_DIRECTORY, settings);
}

function readOutputJson(file: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
}

function readSourcePaths(platform: string): string[] {
  const { bundle } = readOutputJson('metadata.json').fileMetadata[platform];
  return readOutputJson(`${bundle}.map`).sources;
}

test('expo export fails without a pack host', async () => {
  await expect(exportBundles({})).rejects.toThrow('A release build requires TENTLIGHT_PACK_HOST');
});

describe('release bundles', () => {
  beforeAll(async () => {
    await exportBundles({ TENTLIGHT_PACK_HOST: 'https://packs.example' });
  });

  test.each(['ios', 'android'])('%s contains the device entry point and display adapter', (platform) => {
    expect(readSourcePaths(platform)).toEqual(
      expect.arrayContaining(['/index.tsx', '/services/device/externalDisplay.ts']),
    );
  });

  test.each(['ios', 'android'])('%s contains nothing from dev/ or test/', (platform) => {
    expect(readSourcePaths(platform).filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

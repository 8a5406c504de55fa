import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { APP_BUILD_DIRECTORY } from '../../pipeline/paths';
import { CHECKOUT_DIRECTORY } from './runTool';

/** A release build drops hyphens, so `map-18-1-12` would silently overwrite `map-18-11-2`. */
const toAndroidResourceName = (fileName) => fileName.toLowerCase().replace(/[^a-z0-9_]/g, '');

test('bundled pictures have distinct Android resource names', () => {
  const resourceNames = readdirSync(path.join(APP_BUILD_DIRECTORY, 'art')).map(toAndroidResourceName);
  expect(resourceNames).not.toHaveLength(0);
  expect(resourceNames.filter((name, index) => resourceNames.indexOf(name) !== index)).toEqual([]);
});

test('the podspec has no direct dependency that redefines the ReactCommon module', () => {
  const podspecPath = path.join(CHECKOUT_DIRECTORY, 'modules/external-display/ios/ExternalDisplay.podspec');
  expect(readFileSync(podspecPath, 'utf8')).not.toMatch(/s\.dependency ['"]React-RuntimeApple/);
});

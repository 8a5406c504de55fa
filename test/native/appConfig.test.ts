import { afterEach, describe, expect, test, vi } from 'vitest';

import createConfig from '../../app.config';
import { replaceTemplateText } from '../../plugins/nativeFileEdits';

const DEBUG_ENVIRONMENT = {
  NODE_ENV: 'development',
  EAS_BUILD_PROFILE: undefined,
  CONFIGURATION: undefined,
  TENTLIGHT_PACK_HOST: undefined,
  TENTLIGHT_EXTERNAL_DISPLAY: undefined,
};

function evaluateConfig(environment) {
  for (const [name, value] of Object.entries({ ...DEBUG_ENVIRONMENT, ...environment })) vi.stubEnv(name, value);
  return createConfig({ config: { plugins: ['expo-router'] } });
}

afterEach(() => vi.unstubAllEnvs());

describe.each([{ NODE_ENV: 'production' }, { EAS_BUILD_PROFILE: 'production' }, { CONFIGURATION: 'Release' }])(
  'TENTLIGHT_PACK_HOST in a release build, %o',
  (release) => {
    test.each([undefined, ' ', 'http://packs.example', 'packs.example'])('rejects %j', (host) => {
      expect(() => evaluateConfig({ ...release, TENTLIGHT_PACK_HOST: host })).toThrow('an https:// URL');
    });

    test('normalizes an HTTPS URL', () => {
      const { extra } = evaluateConfig({ ...release, TENTLIGHT_PACK_HOST: ' HTTPS://Packs.example/Books/\r\n' });
      expect(extra.packHostUrl).toBe('https://packs.example/Books');
    });
  },
);

describe('TENTLIGHT_PACK_HOST in a debug build', () => {
  test('is optional', () => {
    expect(evaluateConfig({}).extra.packHostUrl).toBeUndefined();
  });

  test('accepts plain HTTP', () => {
    const host = 'http://packs.example:8080';
    expect(evaluateConfig({ TENTLIGHT_PACK_HOST: host }).extra.packHostUrl).toBe(host);
  });

  test.each([
    'packs.example',
    'ftp://packs.example',
    'https://packs.example/?v=1',
    'https://packs.example/#top',
    'https://user:password@packs.example',
  ])('rejects %s', (host) => {
    expect(() => evaluateConfig({ TENTLIGHT_PACK_HOST: host })).toThrow('must be an HTTP(S) URL');
  });
});

describe('TENTLIGHT_EXTERNAL_DISPLAY', () => {
  test.each([
    [undefined, './plugins/withExternalDisplay'],
    ['on', './plugins/withExternalDisplay'],
    ['off', './plugins/withoutExternalDisplay'],
    [' OFF ', './plugins/withoutExternalDisplay'],
  ])('%j selects %s', (setting, expectedPlugin) => {
    const { plugins } = evaluateConfig({ TENTLIGHT_EXTERNAL_DISPLAY: setting });
    expect(plugins).toEqual(['expo-router', './plugins/withSceneLifecycle', expectedPlugin]);
  });

  test('rejects any other value', () => {
    expect(() => evaluateConfig({ TENTLIGHT_EXTERNAL_DISPLAY: 'false' })).toThrow('must be "on" or "off"');
  });
});

test('a plugin edit fails when the template does not match', () => {
  const file = { path: 'Podfile', contents: 'use_other_modules!' };
  expect(() => replaceTemplateText(file, /use_expo_modules!/, 'replacement')).toThrow('Podfile has no match');
});

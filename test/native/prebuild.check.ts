import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { CHECKOUT_DIRECTORY, runTool } from './runTool';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'modules', 'plugins', 'build/app/identity'];
const INFO_PLIST = 'ios/Tentlight/Info.plist';
const APP_DELEGATE = 'ios/Tentlight/AppDelegate.swift';
const PLATFORMS = [
  { platform: 'apple', buildFile: 'ios/Podfile' },
  { platform: 'android', buildFile: 'android/settings.gradle' },
];

/** Prebuilds a temporary copy of the project, because prebuild rewrites package.json. */
function setUpProject(settings: Record<string, string>) {
  let directory: string;
  const runPrebuild = (...args: string[]) =>
    runTool('expo', ['prebuild', '--no-install', ...args], directory, settings);
  const readFile = (file: string) => readFileSync(path.join(directory, file), 'utf8');

  /** Runs autolinking as CocoaPods or Gradle would, with the exclusion that `buildFile` declares. */
  function resolveModules(platform: string, buildFile: string) {
    const excludedName = readFile(buildFile).match(/exclude(?::| =) \['(.+)'\]/)?.[1];
    const args = ['resolve', '--json', '--platform', platform, ...(excludedName ? ['--exclude', excludedName] : [])];
    return runTool('expo-modules-autolinking', args, directory);
  }

  function readSceneDelegates() {
    const entries = readFile(INFO_PLIST).matchAll(
      /UIWindowSceneSessionRole(\w+)<.*?UISceneDelegateClassName<\/key>\s*<string>(\w+)/gs,
    );
    return Object.fromEntries(Array.from(entries, ([, role, className]) => [role, className]));
  }

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'tentlight-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(CHECKOUT_DIRECTORY, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(CHECKOUT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    await runPrebuild();
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  return { runPrebuild, readFile, resolveModules, readSceneDelegates };
}

describe('prebuild with the default settings', () => {
  const project = setUpProject({});

  test.each(PLATFORMS)('links the module for $platform', async ({ platform, buildFile }) => {
    expect(await project.resolveModules(platform, buildFile)).toContain('ExternalDisplayModule');
  });

  test('declares the application scene and the external scene', () => {
    expect(project.readSceneDelegates()).toEqual({
      Application: 'EXExpoAppSceneDelegate',
      ExternalDisplayNonInteractive: 'ExternalDisplaySceneDelegate',
    });
  });

  test('names an external scene delegate that the module defines', () => {
    const className = project.readSceneDelegates().ExternalDisplayNonInteractive;
    expect(project.readFile(`modules/external-display/ios/${className}.swift`)).toContain(`@objc(${className})`);
  });

  test('makes the app delegate a factory provider', () => {
    expect(project.readFile(APP_DELEGATE)).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  });

  test('removes window creation from the app delegate', () => {
    expect(project.readFile(APP_DELEGATE)).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('is idempotent', async () => {
    const expectedContents = [INFO_PLIST, APP_DELEGATE].map(project.readFile);
    await project.runPrebuild('--platform', 'ios', '--no-clean');
    expect([INFO_PLIST, APP_DELEGATE].map(project.readFile)).toEqual(expectedContents);
  });
});

describe('prebuild with TENTLIGHT_EXTERNAL_DISPLAY=off', () => {
  const project = setUpProject({ TENTLIGHT_EXTERNAL_DISPLAY: 'off' });

  test.each(PLATFORMS)('unlinks only the external display for $platform', async ({ platform, buildFile }) => {
    const modules = await project.resolveModules(platform, buildFile);
    expect(modules).toContain('SQLiteModule');
    expect(modules).not.toMatch(/ExternalDisplay|modules\/external-display/);
  });

  test.each(['ios', 'android'])('does not link it as a React Native library for %s', async (platform) => {
    const args = ['react-native-config', '--json', '--platform', platform];
    const { dependencies } = JSON.parse(await runTool('expo-modules-autolinking', args, CHECKOUT_DIRECTORY));
    expect(dependencies).toHaveProperty('react-native-svg');
    expect(dependencies).not.toHaveProperty('external-display');
  });

  test('declares only the application scene', () => {
    expect(project.readSceneDelegates()).toEqual({ Application: 'EXExpoAppSceneDelegate' });
  });
});

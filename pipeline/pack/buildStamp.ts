// The stamp lets a build with unchanged inputs finish without loading the pipeline.
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from '../hash';
import { APP_BUILD_DIRECTORY, BUILD_DIRECTORY, PACKS_DIRECTORY, PROJECT_DIRECTORY } from '../paths';
import { exportSwordModule } from '../source/swordSource';

interface BuildStamp {
  inputHash: string;
  outputPaths: string[];
  /** One for each book that was left out. */
  notices: string[];
  /** Set when a book was left out, so that installing or replacing the SWORD module triggers a build. */
  swordHash?: string;
}

const STAMP_PATH = path.join(BUILD_DIRECTORY, 'packs-stamp.json');
const INPUT_DIRECTORIES = ['content', 'pipeline', 'types'];
const INPUT_FILES = [
  'package-lock.json',
  'constants/colorMixing.ts',
  'constants/emblems.ts',
  'rules/map/geometry.ts',
  'rules/map/tiles.ts',
  'rules/numbers.ts',
  'rules/random.ts',
  'rules/readingTime.ts',
  'rules/verseRef.ts',
];

function listFiles(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => path.join(directory, name));
  return paths.filter((filePath) => statSync(filePath).isFile()).sort();
}

export function listInputPaths(): string[] {
  const resolvePath = (name: string): string => path.join(PROJECT_DIRECTORY, name);
  return [...INPUT_DIRECTORIES.map(resolvePath).flatMap(listFiles), ...INPUT_FILES.map(resolvePath)];
}

export function computeInputHash(): string {
  return computeSha256(...listInputPaths().flatMap((filePath) => [filePath, readFileSync(filePath)]));
}

const computeSwordHash = (): string => computeSha256(exportSwordModule());

/** Returns null unless the last build is up to date. */
export function readCurrentStamp(inputHash: string): BuildStamp | null {
  if (!existsSync(STAMP_PATH)) return null;
  const stamp: BuildStamp = JSON.parse(readFileSync(STAMP_PATH, 'utf8'));
  if (stamp.inputHash !== inputHash || !stamp.outputPaths.every(existsSync)) return null;
  return stamp.swordHash === undefined || stamp.swordHash === computeSwordHash() ? stamp : null;
}

export const removeBuildStamp = (): void => rmSync(STAMP_PATH, { force: true });

export function writeBuildStamp(inputHash: string, notices: string[]): void {
  const stamp: BuildStamp = {
    inputHash,
    outputPaths: [PACKS_DIRECTORY, APP_BUILD_DIRECTORY].flatMap(listFiles),
    notices,
    swordHash: notices.length > 0 ? computeSwordHash() : undefined,
  };
  writeFileSync(STAMP_PATH, JSON.stringify(stamp));
}

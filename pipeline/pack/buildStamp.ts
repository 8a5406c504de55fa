// The stamp lets a build with unchanged inputs finish without loading the pipeline.
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256 } from '../hash';
import { APP_BUILD_DIRECTORY, BUILD_DIRECTORY, PACKS_DIRECTORY, PROJECT_DIRECTORY } from '../paths';

interface BuildStamp {
  inputHash: string;
  outputPaths: string[];
}

const STAMP_PATH = path.join(BUILD_DIRECTORY, 'packs-stamp.json');
const INPUT_DIRECTORIES = ['content', 'pipeline', 'types'];
const INPUT_FILES = [
  'package-lock.json',
  'constants/emblems.ts',
  'rules/map/geometry.ts',
  'rules/map/tiles.ts',
  'rules/numbers.ts',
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

export function isBuildUpToDate(inputHash: string): boolean {
  if (!existsSync(STAMP_PATH)) return false;
  const stamp: BuildStamp = JSON.parse(readFileSync(STAMP_PATH, 'utf8'));
  return stamp.inputHash === inputHash && stamp.outputPaths.every(existsSync);
}

export const removeBuildStamp = (): void => rmSync(STAMP_PATH, { force: true });

export function writeBuildStamp(inputHash: string): void {
  const stamp: BuildStamp = { inputHash, outputPaths: [PACKS_DIRECTORY, APP_BUILD_DIRECTORY].flatMap(listFiles) };
  writeFileSync(STAMP_PATH, JSON.stringify(stamp));
}

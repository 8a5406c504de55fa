// content/releases.json records the version and hashes of each book's last release.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ContentError } from '../content/contentError';
import { computeSha256 } from '../hash';
import { CONTENT_DIRECTORY } from '../paths';
import type { AssembledPack } from './assemblePack';

export interface Release {
  version: number;
  /** Covers `pack.json` and the pictures' sources. */
  contentHash: string;
  /** Covers the SVG, and so the drawing kit. */
  artHash: string;
}

const RELEASES_PATH = path.join(CONTENT_DIRECTORY, 'releases.json');

/** Hashes the SVG and not the WebP, whose bytes depend on the encoder's version and the processor. */
export const describeRelease = ({ pack, artSources, pictureSources }: AssembledPack): Release => ({
  version: pack.version,
  contentHash: computeSha256(JSON.stringify(pack), ...pictureSources),
  artHash: computeSha256(...artSources.map((source) => source.svg)),
});

export const readReleases = (): Record<string, Release | undefined> => JSON.parse(readFileSync(RELEASES_PATH, 'utf8'));

export function writeReleases(assembledPacks: AssembledPack[]): void {
  const releases = Object.fromEntries(
    assembledPacks.map((assembled) => [assembled.pack.bookId, describeRelease(assembled)]),
  );
  writeFileSync(RELEASES_PATH, `${JSON.stringify(releases, null, 2)}\n`);
}

/**
 * Throws if `assembled` differs from its last `release` without having a higher version. Outside a release, a
 * difference in the SVG alone only warns, because its last digits can depend on the processor.
 */
export function assertVersionRaised(assembled: AssembledPack, release: Release | undefined, isRelease: boolean): void {
  const { bookId, version } = assembled.pack;
  if (!release || version > release.version) return;
  const { contentHash, artHash } = describeRelease(assembled);
  if (contentHash === release.contentHash && artHash === release.artHash) return;

  const error = new ContentError(
    `content/${bookId}/book.yaml`,
    `the book differs from released version ${release.version}; set version to ${release.version + 1}`,
  );
  if (isRelease || contentHash !== release.contentHash) throw error;
  console.warn(error.message);
}

// Requires the output of `npm run packs`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { PACKS_DIRECTORY } from '../../pipeline/paths';
import { computeReaderShares, getChapterScript, measureFairness } from '../../rules/casting';
import { summarizeFairness } from '../../rules/casting/fairnessSummary';
import { buildAutoPlan, createEqualReaders, createInput, createReaders } from './fixtures';

const packIndex = JSON.parse(readFileSync(path.join(PACKS_DIRECTORY, 'index.json'), 'utf8'));

function readChapterScripts({ bookId, version }) {
  const archive = readFileSync(path.join(PACKS_DIRECTORY, `${bookId}-${version}.zip`));
  const files = unzipSync(archive, { filter: (file) => file.name === 'pack.json' });
  const pack = JSON.parse(strFromU8(files['pack.json']));
  return pack.chapters.map(({ chapter }) => getChapterScript(pack, chapter));
}

describe.each(packIndex)('every chapter of $title', (entry) => {
  const scripts = readChapterScripts(entry);
  const listChaptersWhere = (predicate) => scripts.filter(predicate).map((script) => script.lines[0].chapter);

  it.each([2, 3, 4, 5, 6])('gives each of %i equal readers 0.4 to 1.6 times an even share', (readerCount) => {
    const isUnfair = (script) =>
      summarizeFairness([script], readerCount, { shareLongParts: true }).outOfBoundsChapterCount > 0;
    expect(listChaptersWhere(isUnfair)).toEqual([]);
  });

  it.each(['adult', 'skip'])('includes all of a mixed family under passage policy %s', (mode) => {
    const readers = createReaders({ mom: 'adult', mira: 'confident', sam: 'beginner', joy: 'nonReader' });
    const hasSilentReader = (script) => {
      const plan = buildAutoPlan(createInput(script, readers, { passagePolicy: { mode } }));
      return computeReaderShares(script, plan).some((share) => share.lineCount === 0);
    };
    expect(listChaptersWhere(hasSilentReader)).toEqual([]);
  });

  it('leaves a member of a class of 40 silent only when the lines run out', () => {
    const hasAvoidableSilence = (script) => {
      const fairness = measureFairness(script, buildAutoPlan(createInput(script, createEqualReaders(40))));
      return fairness.silentReaderCount > Math.max(0, 40 - fairness.lineCount);
    };
    expect(listChaptersWhere(hasAvoidableSilence)).toEqual([]);
  });
});

// Requires the output of `npm run packs`.
import { describe, expect, it } from 'vitest';
import { computeReaderShares, getChapterScript, measureFairness } from '../../rules/casting';
import { summarizeFairness } from '../../rules/casting/fairnessSummary';
import { readBuiltPack, readPackIndex } from '../support/builtPacks';
import { buildAutoPlan, createEqualReaders, createInput, createReaders } from './fixtures';

function readChapterScripts({ bookId }) {
  const pack = readBuiltPack(bookId);
  return pack.chapters.map(({ chapter }) => getChapterScript(pack, chapter));
}

describe.each(readPackIndex())('every chapter of $title', (entry) => {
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

  describe.each([true, false])('with speakCues %s', (speakCues) => {
    const readers = createReaders({ mom: 'adult', dad: 'adult', mira: 'confident', sam: 'beginner', joy: 'nonReader' });
    const listChaptersWithoutLine = (predicate) =>
      listChaptersWhere((script) => !buildAutoPlan(createInput(script, readers, { speakCues })).lines.some(predicate));

    it('gives a beginner a line to read', () => {
      expect(listChaptersWithoutLine((line) => line.readerIds?.includes('sam'))).toEqual([]);
    });

    it('gives a non-reader words to repeat after an adult', () => {
      const isEchoAfterAdult = (line) =>
        line.echoReaderIds?.includes('joy') && line.readerIds.some((id) => id === 'mom' || id === 'dad');
      expect(listChaptersWithoutLine(isEchoAfterAdult)).toEqual([]);
    });
  });

  it('leaves a member of a class of 40 silent only when the lines run out', () => {
    const hasAvoidableSilence = (script) => {
      const fairness = measureFairness(script, buildAutoPlan(createInput(script, createEqualReaders(40))));
      return fairness.silentReaderCount > Math.max(0, 40 - fairness.lineCount);
    };
    expect(listChaptersWhere(hasAvoidableSilence)).toEqual([]);
  });
});

import type { ChapterScript, Fairness, Reader } from '../../types/casting';
import { sortBy } from '../collections';
import { autoAssignCast } from './autoAssign';
import { buildReadingPlan } from './plan';
import { DEFAULT_CASTING_OPTIONS } from './script';
import { measureFairness } from './shares';

const MIN_SHARE_RATIO = 0.4;
const MAX_SHARE_RATIO = 1.6;
const MIN_LINES_PER_READER = 2;

export interface FairnessSummary {
  /** Chapters with two lines or more per reader. The other fields cover only these. */
  chapterCount: number;
  silentChapterCount: number;
  /** Chapters where a reader is outside 0.4-1.6 times an even share. */
  outOfBoundsChapterCount: number;
  /** 0-1: the largest reader's fraction of the words in the median chapter. */
  medianLargestFraction: number;
}

function isOutOfBounds({ minShareRatio, maxShareRatio }: Fairness): boolean {
  return minShareRatio < MIN_SHARE_RATIO || maxShareRatio > MAX_SHARE_RATIO;
}

/** Auto-assigns `scripts` to equal readers. `shareLongParts: false` is the baseline of one member per role. */
export function summarizeFairness(
  scripts: ChapterScript[],
  readerCount: number,
  { shareLongParts }: { shareLongParts: boolean },
): FairnessSummary {
  const readers = Array.from({ length: readerCount }, (_, index): Reader => ({
    id: `reader-${index}`,
    level: 'adult',
  }));
  const results = scripts
    .map((script) => {
      const input = { script, readers, options: { ...DEFAULT_CASTING_OPTIONS, shareLongParts }, history: {} };
      return measureFairness(script, buildReadingPlan(input, autoAssignCast(input)));
    })
    .filter((result) => result.lineCount >= MIN_LINES_PER_READER * readerCount);
  const median = sortBy(results, (result) => [result.largestFraction])[Math.floor(results.length / 2)];
  return {
    chapterCount: results.length,
    silentChapterCount: results.filter((result) => result.silentReaderCount > 0).length,
    outOfBoundsChapterCount: results.filter(isOutOfBounds).length,
    medianLargestFraction: median?.largestFraction ?? 0,
  };
}

import type { ChapterScript, Fairness, PlannedLine, ReaderShare, ReadingPlan } from '../../types/casting';
import type { ScriptLine } from '../../types/pack';
import { sumBy } from '../collections';
import { countWords } from '../readingTime';
import { sumWords } from './script';

/** Everyone who earns the line's point: its readers, then those who echo it. Empty when it is not performed. */
export function getLineReaderIds(plan: ReadingPlan, lineIndex: number): string[] {
  const line = plan.lines[lineIndex];
  if (line.kind === 'everyone') return plan.readerIds;
  if (line.kind === 'spoken') return [...line.readerIds, ...(line.echoReaderIds ?? [])];
  return line.kind === 'summary' ? line.readerIds : [];
}

function getSpokenText(line: ScriptLine, plannedLine: PlannedLine, readerId: string): string {
  if (plannedLine.kind === 'summary') return plannedLine.summary;
  if (plannedLine.kind === 'spoken' && plannedLine.echo && !plannedLine.readerIds.includes(readerId))
    return plannedLine.echo;
  return line.text;
}

/** Everything that each present reader says, crowd lines and echoes included, in the order of `plan.readerIds`. */
export function computeReaderShares(script: ChapterScript, plan: ReadingPlan): ReaderShare[] {
  const readerIdsByLine = script.lines.map((line) => getLineReaderIds(plan, line.index));
  const totals = plan.readerIds.map((readerId) => {
    const lines = script.lines.filter((line) => readerIdsByLine[line.index].includes(readerId));
    const wordCount = sumBy(lines, (line) => countWords(getSpokenText(line, plan.lines[line.index], readerId)));
    return { readerId, lineCount: lines.length, wordCount };
  });
  const totalWordCount = Math.max(1, sumWords(totals));
  return totals.map((total) => ({ ...total, fraction: total.wordCount / totalWordCount }));
}

export function measureFairness(script: ChapterScript, plan: ReadingPlan): Fairness {
  const lines = plan.lines.flatMap((line, index) =>
    line.kind === 'spoken' && !line.isSensitive ? { ...line, wordCount: countWords(script.lines[index].text) } : [],
  );
  const wordCounts = plan.readerIds.map((id) => sumWords(lines.filter((line) => line.readerIds.includes(id))));
  const totalWordCount = sumBy(wordCounts, (wordCount) => wordCount);
  const fractions = wordCounts.map((wordCount) => wordCount / Math.max(1, totalWordCount));
  return {
    minShareRatio: Math.min(...fractions) * fractions.length,
    maxShareRatio: Math.max(...fractions) * fractions.length,
    largestFraction: Math.max(...fractions),
    silentReaderCount: wordCounts.filter((wordCount) => wordCount === 0).length,
    lineCount: lines.length,
  };
}

import { Counter } from '../collections';
import type { MeasuredLine } from './script';

/** The readers of each line while a plan is being built, with each reader's running word count. */
export class Allocation {
  private readonly readerIdsByLineIndex = new Map<number, string[]>();
  private readonly wordCounts = new Counter();

  getReaderIds(line: MeasuredLine): string[] {
    return this.readerIdsByLineIndex.get(line.index) ?? [];
  }

  isAssigned(line: MeasuredLine): boolean {
    return this.readerIdsByLineIndex.has(line.index);
  }

  getWordCount(readerId: string): number {
    return this.wordCounts.get(readerId);
  }

  /** Replaces any previous readers of `lines`. */
  assignLines(lines: MeasuredLine[], readerIds: string[]): void {
    for (const line of lines) {
      for (const readerId of this.getReaderIds(line)) this.wordCounts.add(readerId, -line.wordCount);
      for (const readerId of readerIds) this.wordCounts.add(readerId, line.wordCount);
      this.readerIdsByLineIndex.set(line.index, readerIds);
    }
  }
}

import type { Cast, Reader, ReadingLevel } from '../../types/casting';
import { findMinBy } from '../collections';

const LEVELS_BY_FLUENCY: ReadingLevel[] = ['adult', 'confident', 'beginner', 'nonReader'];

export function listIds(readers: Reader[]): string[] {
  return readers.map((reader) => reader.id);
}

export function filterByLevel<T extends Reader>(readers: T[], ...levels: ReadingLevel[]): T[] {
  return readers.filter((reader) => levels.includes(reader.level));
}

export function findMostFluentReader(readers: Reader[]): Reader {
  return findMinBy(readers, (reader) => [LEVELS_BY_FLUENCY.indexOf(reader.level)]);
}

/** The readers who divide the text evenly: adults and confident readers, or else the highest level present. */
export function listPrimaryReaders<T extends Reader>(readers: T[]): T[] {
  const { level } = findMostFluentReader(readers);
  return filterByLevel(readers, level, 'confident');
}

/** Returns `cast` with only the readers in `readerIds`. */
export function filterCastReaders(cast: Cast, readerIds: string[]): Cast {
  return Object.fromEntries(
    Object.entries(cast).map(([roleId, assignment]) => [
      roleId,
      assignment === 'everyone' ? assignment : assignment.filter((id) => readerIds.includes(id)),
    ]),
  );
}

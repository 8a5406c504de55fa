import type { Cast, CastingInput } from '../../types/casting';
import { isCrowdLine, listAssignedReaders } from './allocateLines';
import { sortByLongestWait } from './history';
import { assignPrincipals, type CastingScope } from './principals';
import { filterByLevel, findMostFluentReader, listPrimaryReaders } from './readers';
import {
  assertValidInput,
  listPassageReaders,
  listReadingLines,
  measureParts,
  sumWords,
  type MeasuredLine,
} from './script';
import { shareParts } from './sharing';

function createScope(input: CastingInput, lines: MeasuredLine[]): CastingScope {
  const queue = sortByLongestWait(input.readers, input.history);
  const primaryQueue = listPrimaryReaders(queue);
  // With fewer lines than readers, only those who have waited longest are cast.
  const selectedReaders = queue
    .filter((reader) => primaryQueue.includes(reader) || reader.level === 'beginner')
    .slice(0, lines.length);
  const beginners = filterByLevel(selectedReaders, 'beginner').filter((reader) => !primaryQueue.includes(reader));
  const primaryReaders = primaryQueue.slice(0, Math.max(1, lines.length - beginners.length));
  const parts = measureParts(input.script, lines);
  return { input, lines, parts, primaryReaders, beginners, evenShare: sumWords(parts) / primaryReaders.length };
}

/**
 * Casts every role. The result depends only on the arguments. A role in `previousCast` stays with Everyone, or
 * keeps the first of its readers who is present.
 */
export function autoAssignCast(input: CastingInput, previousCast: Cast = {}): Cast {
  assertValidInput(input);
  const { script, readers, options } = input;
  const readingLines = listReadingLines(script, options);
  // Remains the reader of roles that speak only in sensitive passages or together with a crowd.
  const defaultReader = listPassageReaders(input)[0] ?? findMostFluentReader(readers);

  const cast: Cast = {};
  const pinnedIds: Record<string, string> = {};
  for (const { role } of measureParts(script, readingLines)) {
    const [previousReader] = listAssignedReaders(readers, previousCast[role.id]);
    const isCrowd = previousReader ? previousCast[role.id] === 'everyone' : role.together && readers.length > 1;
    cast[role.id] = isCrowd ? 'everyone' : [defaultReader.id];
    if (previousReader) pinnedIds[role.id] = previousReader.id;
  }

  const scope = createScope(
    input,
    readingLines.filter((line) => !line.note && !isCrowdLine(cast, line)),
  );
  const principalCast = assignPrincipals(scope, pinnedIds);
  return { ...cast, ...(options.shareLongParts ? shareParts(scope, principalCast) : principalCast) };
}

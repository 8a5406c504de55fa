import type { Cast, CastingInput, PlannedLine, ReadingPlan } from '../../types/casting';
import { allocateLines, isCrowdLine, listAssignedReaders } from './allocateLines';
import { assignEchoes, getEchoText } from './echoes';
import { planPassages } from './passages';
import { listIds } from './readers';
import { assertValidInput, listReadingLines, listRoleParts } from './script';

/** The roles without a present reader. A reading can start when there are none. */
export function listUnassignedRoleIds({ script, readers, options }: CastingInput, cast: Cast): string[] {
  return listRoleParts(script, options)
    .map((part) => part.role.id)
    .filter((roleId) => listAssignedReaders(readers, cast[roleId]).length === 0);
}

function getPrincipalReaderIds({ readers }: CastingInput, cast: Cast): Record<string, string> {
  return Object.fromEntries(
    Object.entries(cast).flatMap(([roleId, assignment]) => {
      const [principal] = listAssignedReaders(readers, assignment);
      return principal && assignment !== 'everyone' ? [[roleId, principal.id]] : [];
    }),
  );
}

/** Decides who reads each line. Absent readers in `cast` are ignored. Throws when a role has no present reader. */
export function buildReadingPlan(input: CastingInput, cast: Cast): ReadingPlan {
  assertValidInput(input);
  const unassignedRoleIds = listUnassignedRoleIds(input, cast);
  if (unassignedRoleIds.length > 0) {
    throw new Error(`cast has no present reader for role ids: ${unassignedRoleIds.join(', ')}.`);
  }

  const { script, readers, options } = input;
  const readingLines = listReadingLines(script, options);
  const regularLines = readingLines.filter((line) => !line.note);
  const sensitiveLines = readingLines.filter((line) => line.note);
  const allocation = allocateLines(input, cast, regularLines);
  const echoes = assignEchoes(input, cast, regularLines, allocation);

  const plannedLines = planPassages(input, cast, sensitiveLines);
  for (const line of regularLines) {
    const echoReaderIds = echoes.get(line.index);
    const echoFields = echoReaderIds && { echo: getEchoText(line), echoReaderIds };
    const spokenLine: PlannedLine = { kind: 'spoken', readerIds: allocation.getReaderIds(line), ...echoFields };
    plannedLines.set(line.index, isCrowdLine(cast, line) ? { kind: 'everyone' } : spokenLine);
  }

  return {
    readerIds: listIds(readers),
    readerLevels: Object.fromEntries(readers.map(({ id, level }) => [id, level])),
    principalReaderIds: getPrincipalReaderIds(input, cast),
    lines: script.lines.map(
      ({ index }) => plannedLines.get(index) ?? { kind: index < options.startLineIndex ? 'beforeStart' : 'cue' },
    ),
  };
}

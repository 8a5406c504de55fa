import type { ChapterScript } from '../../types/casting';
import type { MeasuredLine } from './script';

/** A speech still answers the previous one across two lines of narration. */
const MAX_REPLY_DISTANCE = 3;

export function findNarratorId(script: ChapterScript): string | undefined {
  return script.roles.find((role) => role.kind === 'narrator')?.id;
}

/** Pairs of a speech's last line and the first line of another role's reply. */
export function listReplies(script: ChapterScript, lines: MeasuredLine[]): [MeasuredLine, MeasuredLine][] {
  const narratorId = findNarratorId(script);
  const speechLines = lines.filter((line) => line.roleId !== narratorId);
  return speechLines
    .slice(1)
    .map((reply, index): [MeasuredLine, MeasuredLine] => [speechLines[index], reply])
    .filter(([line, reply]) => line.roleId !== reply.roleId && reply.index - line.index <= MAX_REPLY_DISTANCE);
}

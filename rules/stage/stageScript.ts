import type { ChapterText } from '../../types/library';
import type { ScriptLine } from '../../types/pack';
import type { Reading } from '../../types/reading';
import type { Participant } from '../../types/records';
import type { StageLine, StageScript } from '../../types/stage';
import { findLineNote, listPerformedLineIndexes } from '../casting';
import { findNarratorId } from '../casting/dialogue';
import { getVerseLabel } from '../verseRef';

type CastReading = Pick<Reading, 'text' | 'plan' | 'participants'>;

function findParticipants(participants: readonly Participant[], ids: readonly string[]): Participant[] {
  return ids.flatMap((id) => participants.find((participant) => participant.id === id) ?? []);
}

function listRoleNames({ roles }: ChapterText, { roleId, label, withRoleIds = [] }: ScriptLine): string[] {
  const getRoleName = (id: string): string => roles.find((role) => role.id === id)?.name ?? id;
  return [label ?? getRoleName(roleId), ...withRoleIds.map(getRoleName)];
}

/** A cue inside a sensitive passage is kept only for a sensitive line, which the TV conceals. */
function joinPrecedingCues({ text, plan }: CastReading, lineIndex: number, isSensitive: boolean): string | null {
  const cues: string[] = [];
  for (let index = lineIndex - 1; plan.lines[index]?.kind === 'cue'; index--) {
    if (isSensitive || !findLineNote(text.notes, text.lines[index])) cues.unshift(text.lines[index].text);
  }
  return cues.join(' ') || null;
}

function buildStageLine(reading: CastReading, lineIndex: number, sceneIndex: number): StageLine {
  const { text, plan, participants } = reading;
  const line = text.lines[lineIndex];
  const plannedLine = plan.lines[lineIndex];
  const readerIds = 'readerIds' in plannedLine ? plannedLine.readerIds : plan.readerIds;
  const isSensitive = plannedLine.kind === 'spoken' && plannedLine.isSensitive === true;
  const commonFields = {
    lineIndex,
    sceneIndex,
    isSensitive,
    readers: findParticipants(participants, [...new Set(readerIds)]),
    verse: getVerseLabel(line.verseRef),
  };

  if (plannedLine.kind === 'summary') {
    const { verseRef } = findLineNote(text.notes, line) ?? line;
    return {
      ...commonFields,
      kind: 'summary',
      text: plannedLine.summary,
      verse: getVerseLabel(verseRef),
      roleNames: text.roles.filter(({ kind }) => kind === 'narrator').map(({ name }) => name),
      direction: null,
      cue: null,
      echo: null,
      pronunciations: [],
      definitions: [],
    };
  }

  const entries = (line.words ?? []).flatMap((word) => text.words.find((entry) => entry.word === word) ?? []);
  const { echo, echoReaderIds = [] } = plannedLine.kind === 'spoken' ? plannedLine : {};
  return {
    ...commonFields,
    kind: plannedLine.kind === 'everyone' ? 'everyone' : 'spoken',
    text: line.text,
    roleNames: listRoleNames(text, line),
    direction: line.direction ?? null,
    cue: joinPrecedingCues(reading, lineIndex, isSensitive),
    echo: echo ? { text: echo, readers: findParticipants(participants, echoReaderIds) } : null,
    pronunciations: entries.flatMap(({ word, say }) => (say ? { word, say } : [])),
    definitions: entries.filter(({ meaning }) => meaning),
  };
}

export function buildStageScript(reading: CastReading): StageScript {
  const { text, plan, participants } = reading;
  const lineIndexes = listPerformedLineIndexes(plan);
  const scenes = text.scenes.filter(({ firstLineIndex, lastLineIndex }) =>
    lineIndexes.some((index) => index >= firstLineIndex && index <= lastLineIndex),
  );
  const lines = lineIndexes.map((index) => {
    const sceneIndex = scenes.findIndex((scene) => index >= scene.firstLineIndex && index <= scene.lastLineIndex);
    return buildStageLine(reading, index, sceneIndex);
  });
  const narratorId = findNarratorId(text);
  const cast = findParticipants(participants, plan.readerIds).map((reader) => {
    const ownLines = lines.filter(
      (line) => line.kind !== 'everyone' && !line.isSensitive && line.readers.includes(reader),
    );
    const characterLines = ownLines.filter((line) => text.lines[line.lineIndex].roleId !== narratorId);
    return { reader, roleNames: [...new Set([...characterLines, ...ownLines].flatMap((line) => line.roleNames))] };
  });
  return { chapter: text, lines, scenes, cast };
}

/** `line` as the audience may see it: a sensitive line keeps only its reader and verse. */
export function concealSensitiveLine(line: StageLine): StageLine {
  if (!line.isSensitive) return line;
  return {
    ...line,
    text: '',
    roleNames: [],
    direction: null,
    cue: null,
    echo: null,
    pronunciations: [],
    definitions: [],
  };
}

export function hasSameReaders(first: StageLine, second: StageLine): boolean {
  return (
    first.readers.length === second.readers.length && first.readers.every((reader) => second.readers.includes(reader))
  );
}

/** True when the line at `position` ends a scene and another scene follows. */
export function isSceneBreak({ lines }: StageScript, position: number): boolean {
  return position + 1 < lines.length && lines[position + 1].sceneIndex !== lines[position].sceneIndex;
}

import type { ChapterGameContent, ChapterScene, ChapterSummary, ChapterText, UnlockableItem } from '../types/library';
import type { Pack, Scene, ScriptLine } from '../types/pack';
import { getChapterScript, listLineRoleIds } from './casting';
import { computeReadAloudMinutes } from './readingTime';
import { hasVerseOverlap, parseVerseRef } from './verseRef';

/** One entry per run of consecutive lines that share a picture. */
function listChapterScenes(lines: readonly ScriptLine[], scenes: readonly Scene[]): ChapterScene[] {
  const firstLines = lines.filter((line, index) => line.illustrationId !== lines[index - 1]?.illustrationId);
  const scenesById = new Map<string | null, Scene>(scenes.map((scene) => [scene.id, scene]));
  return firstLines.flatMap(({ illustrationId, index: firstLineIndex }, runIndex) => {
    const scene = scenesById.get(illustrationId);
    if (!scene) return [];
    // An unknown field has no size limit, and a spread would copy it into every run.
    const { id, chapter, title, alt, focus, event } = scene;
    const endIndex = firstLines[runIndex + 1]?.index ?? lines.length;
    const minutes = computeReadAloudMinutes(lines.slice(firstLineIndex, endIndex));
    return { id, chapter, title, alt, focus, event, firstLineIndex, lastLineIndex: endIndex - 1, minutes };
  });
}

function listUnlockableItems({ places, treasures }: Pack): UnlockableItem[] {
  return [
    ...places.map(({ id, name, x, y, artId = null }) => ({
      itemId: id,
      itemType: 'place' as const,
      name,
      artId,
      position: { x, y },
    })),
    ...treasures.map(({ id, name, imageId }) => ({ itemId: id, itemType: 'treasure' as const, name, artId: imageId })),
  ];
}

export function extractChapterText(pack: Pack, chapter: number): ChapterText {
  const { lines, roles, notes } = getChapterScript(pack, chapter);
  const usedWords = new Set(lines.flatMap((line) => line.words ?? []));
  const unlockIds = new Set(lines.flatMap((line) => line.unlockIds));
  return {
    ...pack.chapters[chapter - 1],
    bookId: pack.bookId,
    bookTitle: pack.title,
    lines,
    roles,
    notes,
    scenes: listChapterScenes(lines, pack.scenes),
    words: pack.words.filter(({ word }) => usedWords.has(word)),
    items: listUnlockableItems(pack).filter(({ itemId }) => unlockIds.has(itemId)),
  };
}

export function summarizeChapter({ bookId, chapter, title, lines, scenes, notes }: ChapterText): ChapterSummary {
  return {
    bookId,
    chapter,
    title,
    minutes: computeReadAloudMinutes(lines),
    lineCount: lines.length,
    partCount: new Set(lines.flatMap(listLineRoleIds)).size,
    firstScene: scenes[0] ?? null,
    hasSensitivePassages: notes.length > 0,
  };
}

export function extractGameContent(pack: Pack, text: ChapterText): ChapterGameContent {
  const sensitiveRanges = text.notes.map((note) => parseVerseRef(note.verseRef));
  const isSensitive = ({ verseRef }: { verseRef: string }): boolean => {
    const verseRange = parseVerseRef(verseRef);
    return sensitiveRanges.some((range) => hasVerseOverlap(range, verseRange));
  };
  const isUsable = (item: { chapter: number; verseRef: string }): boolean =>
    item.chapter === text.chapter && !isSensitive(item);
  const sensitiveSceneIds = new Set(text.lines.filter(isSensitive).map((line) => line.illustrationId));
  const usableRoleIds = new Set(text.lines.filter((line) => !isSensitive(line)).map((line) => line.roleId));
  const uniqueScenes = new Map(text.scenes.map((scene) => [scene.id, scene]));
  return {
    bookId: text.bookId,
    chapter: text.chapter,
    title: text.title,
    story: text.story ?? null,
    questions: pack.questions.filter(isUsable),
    quotations: (pack.quotations ?? []).filter(isUsable),
    puzzleWords: (pack.puzzleWords ?? []).filter(isUsable),
    roles: text.roles.filter(({ id }) => usableRoleIds.has(id)),
    scenes: [...uniqueScenes.values()].filter(({ id }) => !sensitiveSceneIds.has(id)),
  };
}

import { countWords } from '../../rules/readingTime';
import type { SceneEntry } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { formatVerseRef } from '../script/chapterText';
import { createContentId, getVerseLines, type ChapterContext } from './chapterContext';

const MAX_SCENE_WORD_COUNT = 450;

export interface CompiledScene extends SceneEntry {
  id: string;
  chapter: number;
  verseRef: string;
}

/** Gives each scene its id and sets `illustrationId` on the lines that it covers. */
export function assignScenes(context: ChapterContext): CompiledScene[] {
  const { file, chapterText, lines } = context;
  const startIndexes = file.scenes.map((scene) => getVerseLines(context, scene.from)[0].index);
  if (startIndexes[0] !== 0) throw new ContentError(lines[0].verseRef, 'the first scene must start at the first verse');

  return file.scenes.map((scene, sceneIndex) => {
    const id = createContentId(chapterText, scene.from);
    const verseRef = formatVerseRef(chapterText, scene.from);
    const sceneLines = lines.slice(startIndexes[sceneIndex], startIndexes[sceneIndex + 1]);
    const wordCount = sceneLines.reduce((total, line) => total + countWords(line.text.replaceAll('—', ' ')), 0);
    if (wordCount === 0) throw new ContentError(verseRef, 'scenes must be in verse order');
    if (wordCount > MAX_SCENE_WORD_COUNT) {
      throw new ContentError(verseRef, `the scene has ${wordCount} words; the limit is ${MAX_SCENE_WORD_COUNT}`);
    }

    for (const line of sceneLines) line.illustrationId = id;
    return { ...scene, id, chapter: chapterText.chapter, verseRef };
  });
}

import { buildLines } from '../../pipeline/script/buildLines';
import { createChapterText } from '../../pipeline/script/chapterText';
import { resolveSpeeches } from '../../pipeline/script/speeches';

/** Makes one verse of each text. A leading `¶` starts a paragraph. */
export function createVerses(texts) {
  return texts.map((text, index) => ({
    chapter: 1,
    verse: index + 1,
    lastVerse: index + 1,
    segments: [{ text: text.replace('¶', ''), start: text.startsWith('¶') ? 'paragraph' : 'none' }],
  }));
}

export function buildSampleLines(texts, file = {}) {
  const chapterText = createChapterText('TST', 1, createVerses(texts));
  return buildLines(file, chapterText, resolveSpeeches(file.speeches, chapterText));
}

export const formatLines = (lines) => lines.map((line) => `${line.roleId}: ${line.text}`);

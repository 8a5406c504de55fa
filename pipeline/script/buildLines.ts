import type { ScriptLine } from '../../types/pack';
import { NARRATOR_ROLE_ID } from '../content/cast';
import type { ChapterFile } from '../content/chapterFile';
import { parseRows } from '../content/rows';
import { PARAGRAPH_SEPARATOR, type ChapterText, type TextRange, type VerseSpan } from './chapterText';
import { isBareSpeechTag } from './cue';
import { parseExcerpt } from './excerpt';
import { findOuterMarkOffsets, scanQuotations } from './quotationMarks';
import type { Speech } from './speeches';
import { splitPassage } from './splitPassage';

/** The part of one verse that one speaker reads; narration has no `speech`. */
interface Passage extends TextRange {
  speech?: Speech;
}

function listPassages(verse: VerseSpan, speeches: Speech[]): Passage[] {
  const passages: Passage[] = [];
  let offset = verse.start;
  for (const speech of speeches.filter(({ start, end }) => start < verse.end && end > verse.start)) {
    const start = Math.max(speech.start, verse.start);
    const end = Math.min(speech.end, verse.end);
    passages.push({ start: offset, end: start }, { start, end, speech });
    offset = end;
  }
  return [...passages, { start: offset, end: verse.end }];
}

/** Returns the chapter's characters, with an empty string for each speech's outer quotation marks. */
function removeOuterMarks(text: string, speeches: Speech[]): string[] {
  const characters = text.split('');
  for (const { start, end, speaker } of speeches) {
    const speechText = text.slice(start, end);
    // The narrator keeps its quotations' marks, and loses only a closing mark misplaced from the speech before.
    const isNarration = speaker.roleId === NARRATOR_ROLE_ID;
    const offsets = isNarration ? scanQuotations(speechText).unmatchedClosingOffsets : findOuterMarkOffsets(speechText);
    for (const offset of offsets) characters[start + offset] = '';
  }
  return characters;
}

function getNarratingRoleId(verse: number, file: ChapterFile, chapterText: ChapterText): string {
  const storytellerRow = parseRows(file.storyteller).find(([verses]) => {
    const { firstVerse, lastVerse } = parseExcerpt(verses, chapterText);
    return verse >= firstVerse && verse <= lastVerse;
  });
  return storytellerRow?.[1] ?? NARRATOR_ROLE_ID;
}

/** Cuts the chapter into lines, each of one speaker and one verse. */
export function buildLines(file: ChapterFile, chapterText: ChapterText, allSpeeches: Speech[]): ScriptLine[] {
  // A quotation given to the narrator (a name, an inscription) stays in its sentence, marks and all.
  const speeches = allSpeeches.filter((speech) => speech.speaker.roleId !== NARRATOR_ROLE_ID);
  const characters = removeOuterMarks(chapterText.text, allSpeeches);

  const lines: ScriptLine[] = [];
  for (const verse of chapterText.verses) {
    const narrator = { roleId: getNarratingRoleId(verse.verse, file, chapterText) };
    for (const { start, end, speech } of listPassages(verse, speeches)) {
      const passageText = characters.slice(start, end).join('').replaceAll(PARAGRAPH_SEPARATOR, ' ').trim();
      if (passageText === '') continue;

      for (const [partIndex, text] of splitPassage(passageText).entries()) {
        const isSpeechStart = speech?.start === start && partIndex === 0;
        lines.push({
          chapter: chapterText.chapter,
          index: lines.length,
          ...(speech?.speaker ?? narrator),
          text,
          verseRef: verse.verseRef,
          unlockIds: [],
          illustrationId: null,
          direction: isSpeechStart ? speech.direction : undefined,
          cue: !speech && isBareSpeechTag(text) ? true : undefined,
        });
      }
    }
  }
  // A tag before a quotation that the narrator also reads announces no other speaker.
  return lines.map((line, index) =>
    line.cue && lines[index + 1]?.roleId === NARRATOR_ROLE_ID ? { ...line, cue: undefined } : line,
  );
}

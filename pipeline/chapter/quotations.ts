import { countWords } from '../../rules/readingTime';
import type { Quotation, Role } from '../../types/pack';
import { NARRATOR_ROLE_ID } from '../content/cast';
import { ContentError } from '../content/contentError';
import { parseRows } from '../content/rows';
import { findWords, locateExcerpt, parseExcerpt } from '../script/excerpt';
import { createContentId, getChildSafeVerseRef, type ChapterContext } from './chapterContext';
import type { CompiledScene } from './scenes';

const MAX_QUOTATION_WORD_COUNT = 32;

/** Makes an excerpt read as a sentence of its own. */
function formatAsSentence(excerptText: string): string {
  const text = excerptText
    .replace(/[“”‘]|(?<!\w)’/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[,;:—]$/, '');
  return text[0].toUpperCase() + text.slice(1) + (/[.!?]$/.test(text) ? '' : '.');
}

/** Compiles the excerpts for Who said it? Each takes its speaker from the script. */
export function compileQuotations(
  context: ChapterContext,
  scenes: CompiledScene[],
  rolesById: Map<string, Role>,
): Quotation[] {
  const { chapterText, speeches } = context;
  return parseRows(context.file.quotations).map(([cell], index) => {
    const excerpt = parseExcerpt(cell, chapterText);
    const verseRef = getChildSafeVerseRef(context, excerpt, 'quotations');
    const { start, end } = locateExcerpt(excerpt, chapterText);
    const speaker = speeches.find((speech) => speech.start <= start && end <= speech.end)?.speaker;
    if (!speaker || speaker.roleId === NARRATOR_ROLE_ID || speaker.withRoleIds) {
      throw new ContentError(verseRef, `quotation "${cell}" must lie within one speech of one role`);
    }

    const text = formatAsSentence(chapterText.text.slice(start, end));
    if (countWords(text) > MAX_QUOTATION_WORD_COUNT)
      throw new ContentError(verseRef, `quotation "${cell}" exceeds ${MAX_QUOTATION_WORD_COUNT} words`);
    const speakerNames =
      speaker.roleId === 'god' ? ['God', 'LORD'] : [speaker.label ?? rolesById.get(speaker.roleId)?.name ?? ''];
    if (speakerNames.some((name) => findWords(text, name).length > 0))
      throw new ContentError(verseRef, `quotation "${cell}" names its speaker`);

    const scene = scenes.findLast(({ from }) => from <= excerpt.firstVerse) ?? scenes[0];
    const id = createContentId(chapterText, `s${index + 1}`);
    return {
      id,
      chapter: chapterText.chapter,
      verseRef,
      sceneId: scene.id,
      roleId: speaker.roleId,
      label: speaker.label,
      text,
    };
  });
}

import type { GlossaryEntry, Pack, Scene, ScriptLine } from '../../types/pack';
import { drawTreasure } from '../art/treasures';
import { compileBookChapter } from '../chapter/compileBookChapter';
import { listSpeakerIds } from '../chapter/compileChapter';
import type { Book } from '../content/books';
import { loadRoles } from '../content/cast';
import { listAuthoredChapters } from '../content/chapterFile';
import { ContentError } from '../content/contentError';
import { composePlaceDrawings } from '../map/placeDrawings';
import { assignPlaces } from '../places/assignPlaces';
import { compileJourneys } from '../places/journeys';
import { loadGlossary } from './glossary';
import type { ArtSource } from './rasterize';
import { composeScenePicture } from './scenePicture';
import { assignTreasures } from './treasures';

export interface AssembledPack {
  pack: Pack;
  artSources: ArtSource[];
  /** The `picture` field of each scene. */
  pictureSources: string[];
}

/** Returns the glossary entries that `lines` use, and sets `words` on each line that has any. */
function assignGlossaryWords(lines: ScriptLine[]): GlossaryEntry[] {
  const glossary = loadGlossary();
  const usedEntries = new Set<GlossaryEntry>();
  for (const line of lines) {
    const entries = glossary.findEntries(line.text);
    if (entries.length > 0) line.words = entries.map((entry) => entry.word);
    for (const entry of entries) usedEntries.add(entry);
  }
  return [...usedEntries];
}

function getCoverId(book: Book, lines: ScriptLine[]): string {
  const verseRef = `${book.bookId} ${book.cover}`;
  const coverId = lines.find((line) => line.verseRef === verseRef)?.illustrationId;
  if (!coverId) throw new ContentError(verseRef, 'the cover verse is in no scene');
  return coverId;
}

/** Builds a book's `pack.json` and the SVG of its art, in memory. `allBooks` supplies the shared cast. */
export function assemblePack(book: Book, allBooks: Book[]): AssembledPack {
  const rolesById = loadRoles(allBooks);
  const chapters = listAuthoredChapters(book).map((chapter) => compileBookChapter(book, chapter, rolesById));
  const lines = chapters.flatMap((chapter) => chapter.lines);
  const speakerIds = new Set(lines.flatMap(listSpeakerIds));
  const treasures = assignTreasures(book, lines);
  const words = assignGlossaryWords(lines);
  const places = assignPlaces(lines, allBooks);

  const scenes: Scene[] = [];
  const artSources: ArtSource[] = [];
  const compiledScenes = chapters.flatMap((chapter) => chapter.scenes);
  for (const scene of compiledScenes) {
    const { svg, focus } = composeScenePicture(scene);
    scenes.push({
      id: scene.id,
      chapter: scene.chapter,
      title: scene.title,
      alt: scene.alt,
      focus,
      event: scene.event,
    });
    artSources.push({ id: scene.id, kind: 'scene', svg });
  }
  artSources.push(...composePlaceDrawings(places));
  for (const { id, imageId } of treasures) artSources.push({ id: imageId, kind: 'treasure', svg: drawTreasure(id) });

  const pack: Pack = {
    format: 1,
    bookId: book.bookId,
    title: book.title,
    canonOrder: book.canonOrder,
    version: book.version,
    chapterCount: chapters.length,
    summary: book.summary,
    coverId: getCoverId(book, lines),
    hasArtVariants: true,
    roles: [...rolesById.values()].filter((role) => speakerIds.has(role.id)),
    chapters: chapters.map((chapter) => chapter.chapter),
    lines,
    scenes,
    notes: chapters.flatMap((chapter) => chapter.notes),
    words,
    places,
    journeys: compileJourneys(book.bookId, places),
    treasures,
    questions: chapters.flatMap((chapter) => chapter.questions),
    quotations: chapters.flatMap((chapter) => chapter.quotations),
    puzzleWords: chapters.flatMap((chapter) => chapter.puzzleWords),
  };
  return { pack, artSources, pictureSources: compiledScenes.map((scene) => scene.picture) };
}

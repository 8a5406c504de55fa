import type { PlaceFeature } from '../../types/map';
import type { Place, ScriptLine } from '../../types/pack';
import type { Book } from '../content/books';
import { getPlaceArtId } from '../map/placeDrawings';
import { projectToPackPosition } from '../map/projection';
import { listLinePlaceIds } from './mentions';
import { readPlaceEntries, type PlaceEntry } from './placeEntries';

const CITY_FEATURES: readonly PlaceFeature[] = ['town', 'camp', 'well', 'landmark'];

/** `firstRef` comes from the entry's own verse lists, so it needs no book's text. `allBooks` is in canon order. */
export function compilePlace(entry: PlaceEntry, allBooks: readonly Book[]): Place {
  const { id, name, otherNames, feature, rank, uncertain, note, location, mentionRefs } = entry;
  const [firstRef] = allBooks.flatMap(({ bookId }) => mentionRefs.filter((verseRef) => verseRef.startsWith(bookId)));
  const kind = CITY_FEATURES.includes(feature) ? 'city' : 'region';
  return {
    id,
    name,
    ...projectToPackPosition(location),
    kind,
    feature,
    rank,
    note,
    firstRef,
    otherNames,
    uncertain,
    artId: getPlaceArtId(id),
  };
}

/** Adds each place's id to the `unlockIds` of every line that names it, and returns those places. */
export function assignPlaces(lines: ScriptLine[], allBooks: readonly Book[]): Place[] {
  const entries = readPlaceEntries();
  for (const line of lines) line.unlockIds.push(...listLinePlaceIds(line, entries));
  const unlockIds = new Set(lines.flatMap((line) => line.unlockIds));
  return entries.filter((entry) => unlockIds.has(entry.id)).map((entry) => compilePlace(entry, allBooks));
}

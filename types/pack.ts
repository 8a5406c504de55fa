import type { Static } from '@sinclair/typebox';
import type * as schemas from './packSchema';

export type Role = Static<typeof schemas.RoleSchema>;
export type Chapter = Static<typeof schemas.ChapterSchema>;
export type ScriptLine = Static<typeof schemas.ScriptLineSchema>;
export type Scene = Static<typeof schemas.SceneSchema>;
export type PassageNote = Static<typeof schemas.PassageNoteSchema>;
export type GlossaryEntry = Static<typeof schemas.GlossaryEntrySchema>;
export type Place = Static<typeof schemas.PlaceSchema>;
export type Treasure = Static<typeof schemas.TreasureSchema>;
export type Question = Static<typeof schemas.QuestionSchema>;
export type Journey = Static<typeof schemas.JourneySchema>;
export type Quotation = Static<typeof schemas.QuotationSchema>;
export type PuzzleWord = Static<typeof schemas.PuzzleWordSchema>;
export type Pack = Static<typeof schemas.PackSchema>;
export type PackIndexEntry = Static<typeof schemas.PackIndexEntrySchema>;

/** What the app knows of a book before its pack is installed. */
export interface CatalogBook extends PackIndexEntry {
  cover: Scene;
  places: Place[];
  treasures: Treasure[];
  journeys: Journey[];
}

/** Content that ships inside the app. The numbers are Metro asset module ids. */
export interface BundledContent {
  catalog: CatalogBook[];
  /** Pack zips by `bookId`. */
  packs: Record<string, number>;
  /** Covers, treasure pictures, silhouettes and map drawings, by file name without `.webp`. */
  art: Record<string, number>;
}

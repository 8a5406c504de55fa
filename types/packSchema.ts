// The single definition of the pack, index and catalog formats. The app imports only the types
// (types/pack.ts) and the validators that the pipeline compiles from these schemas.
import { Type } from '@sinclair/typebox';

// Ids become file names, so the pattern excludes separators and dots.
const Id = Type.String({ pattern: '^[A-Za-z0-9][A-Za-z0-9-]{0,79}$' });
const BookId = Type.String({ pattern: '^[A-Z0-9]{3}$' });
const VerseRef = Type.String({ pattern: '^[A-Z0-9]{3} \\d{1,3}:\\d{1,3}(-\\d{1,3})?$' });
const Text = Type.String({ pattern: '^[\\s\\S]{1,1000}$' });
const PuzzleLetters = Type.String({ pattern: '^.{1,40}$' });
const PositiveInteger = Type.Integer({ minimum: 1, maximum: 1_000_000 });
const ChapterNumber = Type.Integer({ minimum: 1, maximum: 200 });
const UnitInterval = Type.Number({ minimum: 0, maximum: 1 });

// These limits bound the work of the checks and lookups that cross two arrays.
export const SHORT_LIST = { maxItems: 100 };
const LONG_LIST = { maxItems: 1000 };

export const RoleSchema = Type.Object({
  id: Id,
  name: Text,
  kind: Type.Union([Type.Literal('narrator'), Type.Literal('god'), Type.Literal('character')]),
  about: Text,
  together: Type.Optional(Type.Boolean()),
});

export const ChapterSchema = Type.Object({
  chapter: ChapterNumber,
  title: Text,
  intro: Text,
  talk: Text,
  /** The story that the chapter belongs to; equals its questions' `category`. */
  story: Type.Optional(Text),
});

export const ScriptLineSchema = Type.Object({
  chapter: ChapterNumber,
  /** Zero-based within the chapter. */
  index: Type.Integer({ minimum: 0, maximum: 999 }),
  roleId: Id,
  /** Poetry lines are separated by `\n`. */
  text: Text,
  verseRef: VerseRef,
  unlockIds: Type.Array(Id, SHORT_LIST),
  illustrationId: Type.Union([Id, Type.Null()]),
  label: Type.Optional(Text),
  withRoleIds: Type.Optional(Type.Array(Id, SHORT_LIST)),
  direction: Type.Optional(Text),
  cue: Type.Optional(Type.Boolean()),
  /** A few words of `text` that a child who cannot read repeats after the reader. */
  echo: Type.Optional(Text),
  /** The `word` of each glossary entry that occurs in `text`, in order of occurrence. */
  words: Type.Optional(Type.Array(Text, SHORT_LIST)),
});

export const SceneSchema = Type.Object({
  id: Id,
  chapter: ChapterNumber,
  title: Text,
  alt: Text,
  focus: Type.Tuple([UnitInterval, UnitInterval]),
  /** True when the picture shows a narrated event, so that Story order can use it. */
  event: Type.Optional(Type.Boolean()),
});

export const PassageNoteSchema = Type.Object({
  verseRef: VerseRef,
  kind: Type.Union([Type.Literal('sexual'), Type.Literal('violent'), Type.Literal('bodily')]),
  summary: Text,
});

export const GlossaryEntrySchema = Type.Object({ word: Text, say: Type.Optional(Text), meaning: Type.Optional(Text) });

export const PlaceSchema = Type.Object({
  id: Id,
  name: Text,
  x: UnitInterval,
  y: UnitInterval,
  kind: Type.Union([Type.Literal('city'), Type.Literal('region')]),
  note: Text,
  firstRef: VerseRef,
  otherNames: Type.Optional(Type.Array(Text, SHORT_LIST)),
  uncertain: Type.Optional(Type.Boolean()),
  /** A finer `kind`: one of `PLACE_FEATURES`. The app treats any other value as absent. */
  feature: Type.Optional(Id),
  /** The drawing shown on the map once the place is found. */
  artId: Type.Optional(Id),
  /** Label priority on a crowded map: 1 is the highest. */
  rank: Type.Optional(Type.Integer({ minimum: 1, maximum: 3 })),
});

export const TreasureSchema = Type.Object({ id: Id, name: Text, imageId: Id, verseRef: VerseRef, note: Text });

export const QuestionSchema = Type.Object({
  id: Id,
  chapter: ChapterNumber,
  category: Text,
  value: Type.Integer({ minimum: 100, maximum: 500, multipleOf: 100 }),
  prompt: Text,
  answer: Text,
  /** Includes `answer`. */
  choices: Type.Union([Type.Array(Text, SHORT_LIST), Type.Null()]),
  verseRef: VerseRef,
});

export const JourneySchema = Type.Object({
  id: Id,
  title: Text,
  stopIds: Type.Array(Id, { ...SHORT_LIST, minItems: 2 }),
  /** Points that the route passes on its way to `stopIds[stopIndex]`, in travel order. */
  waypoints: Type.Optional(
    Type.Array(Type.Object({ stopIndex: PositiveInteger, x: UnitInterval, y: UnitInterval }), LONG_LIST),
  ),
});

export const QuotationSchema = Type.Object({
  id: Id,
  chapter: ChapterNumber,
  verseRef: VerseRef,
  sceneId: Id,
  roleId: Id,
  label: Type.Optional(Text),
  text: Text,
});

export const PuzzleWordSchema = Type.Object({
  word: PuzzleLetters,
  hint: Text,
  chapter: ChapterNumber,
  verseRef: VerseRef,
});

const bookFields = {
  bookId: BookId,
  title: Text,
  canonOrder: PositiveInteger,
  version: PositiveInteger,
  chapterCount: ChapterNumber,
  summary: Type.Optional(Text),
};

export const PackSchema = Type.Object({
  format: Type.Literal(1),
  ...bookFields,
  roles: Type.Array(RoleSchema, LONG_LIST),
  chapters: Type.Array(ChapterSchema),
  lines: Type.Array(ScriptLineSchema),
  scenes: Type.Array(SceneSchema, LONG_LIST),
  notes: Type.Array(PassageNoteSchema, LONG_LIST),
  words: Type.Array(GlossaryEntrySchema, { maxItems: 5000 }),
  places: Type.Array(PlaceSchema, LONG_LIST),
  treasures: Type.Array(TreasureSchema, LONG_LIST),
  questions: Type.Array(QuestionSchema, { maxItems: 5000 }),
  /** The scene used as the book's cover. */
  coverId: Type.Optional(Id),
  /** True when the zip holds `art/{id}-small.webp` for every scene and `art/{imageId}-silhouette.webp` for every treasure. */
  hasArtVariants: Type.Optional(Type.Boolean()),
  journeys: Type.Optional(Type.Array(JourneySchema, LONG_LIST)),
  quotations: Type.Optional(Type.Array(QuotationSchema, LONG_LIST)),
  puzzleWords: Type.Optional(Type.Array(PuzzleWordSchema, LONG_LIST)),
});

export const PackIndexEntrySchema = Type.Object({
  ...bookFields,
  sizeBytes: Type.Integer({ minimum: 1 }),
  sha256: Type.String({ pattern: '^[0-9a-f]{64}$' }),
  /** Resolved against the URL of the index. */
  url: Text,
});

export const PackIndexSchema = Type.Array(PackIndexEntrySchema, { maxItems: 200 });

// The stored form of a game in progress. The app imports only the types (types/games.ts) and the validator that
// the pipeline compiles from this schema. A game holds a copy of its content, so it outlives a pack upgrade.
import { Type } from '@sinclair/typebox';
import { PuzzleWordSchema, QuestionSchema, SceneSchema, SHORT_LIST } from './packSchema';

const Index = Type.Integer({ minimum: 0 });
const Text = QuestionSchema.properties.prompt;
const PuzzleLetters = PuzzleWordSchema.properties.word;
const VerseRef = QuestionSchema.properties.verseRef;

/** Identifies a question, word, quotation or scene in `asked_questions`. */
const ItemKey = Text;

const gameFields = {
  /** Becomes the id of the game's result. */
  id: Text,
  startedAt: Text,
  /** Member ids by team; no other field holds one. A player who plays alone is a team of one. */
  teams: Type.Array(Type.Array(Text, { ...SHORT_LIST, minItems: 1 }), { ...SHORT_LIST, minItems: 1 }),
};

export const QuizClueSchema = Type.Object({
  key: ItemKey,
  value: QuestionSchema.properties.value,
  prompt: Text,
  answer: Text,
  /** Shuffled. Empty when the question offers none. */
  choices: Type.Array(Text, SHORT_LIST),
  verseRef: VerseRef,
});

const QuizGameSchema = Type.Object({
  ...gameFields,
  gameType: Type.Literal('jeopardy'),
  columns: Type.Array(
    Type.Object({ title: Text, bookId: Text, clues: Type.Array(QuizClueSchema, { minItems: 5, maxItems: 5 }) }),
    { minItems: 3, maxItems: 5 },
  ),
  /** The host's decisions, in order. Scores and turns are derived from them, so undo removes the last one. */
  marks: Type.Array(
    Type.Object({
      clueKey: ItemKey,
      teamIndex: Index,
      verdict: Type.Union([Type.Literal('right'), Type.Literal('wrong'), Type.Literal('pass')]),
    }),
    { maxItems: 1000 },
  ),
  openClueKey: Type.Union([ItemKey, Type.Null()]),
  areChoicesShown: Type.Boolean(),
});

export const WordPuzzleSchema = Type.Object({
  key: ItemKey,
  /** In uppercase. The first is the word that `hint` describes, and the others are its listed anagrams. */
  answers: Type.Array(PuzzleLetters, { ...SHORT_LIST, minItems: 1 }),
  scramble: PuzzleLetters,
  hint: Text,
});

const WordGameSchema = Type.Object({
  ...gameFields,
  gameType: Type.Literal('word'),
  /** One per team. */
  rounds: Type.Array(
    Type.Object({
      puzzles: Type.Array(WordPuzzleSchema, { ...SHORT_LIST, minItems: 1 }),
      /** One per finished puzzle. A skipped puzzle has 0 points. */
      outcomes: Type.Array(Type.Object({ word: Text, points: Index })),
      /** The hints taken for the current puzzle. */
      hintCount: Index,
      remainingMs: Index,
    }),
    { ...SHORT_LIST, minItems: 1 },
  ),
  roundIndex: Index,
});

const QuotationGameSchema = Type.Object({
  ...gameFields,
  gameType: Type.Literal('whoSaid'),
  rounds: Type.Array(
    Type.Object({
      key: ItemKey,
      text: Text,
      verseRef: VerseRef,
      choices: Type.Array(Text, { ...SHORT_LIST, minItems: 2 }),
      answerIndex: Index,
      chosenIndex: Type.Union([Index, Type.Null()]),
    }),
    { ...SHORT_LIST, minItems: 1 },
  ),
  roundIndex: Index,
});

const StoryGameSchema = Type.Object({
  ...gameFields,
  gameType: Type.Literal('storyOrder'),
  rounds: Type.Array(
    Type.Object({
      storyTitle: Text,
      bookId: Text,
      /** In shuffled order. `storyIndex` is the card's position in the story. */
      cards: Type.Array(Type.Object({ key: ItemKey, scene: SceneSchema, storyIndex: Index }), {
        ...SHORT_LIST,
        minItems: 3,
      }),
      placedCount: Index,
      mistakeCount: Index,
      /** The `storyIndex` of each card that was wrongly tried for the next slot. */
      rejectedIndexes: Type.Array(Index),
    }),
    { ...SHORT_LIST, minItems: 1 },
  ),
  roundIndex: Index,
});

export const GameSchema = Type.Union([QuizGameSchema, WordGameSchema, QuotationGameSchema, StoryGameSchema]);

import type { Static } from '@sinclair/typebox';
import type { GameSchema, QuizClueSchema, WordPuzzleSchema } from './gameSchema';
import type { ChapterRef, GameResult, GameType } from './records';

/** A game in progress: the JSON in `games_in_progress.state`. */
export type Game = Static<typeof GameSchema>;
export type GameOfType<Type extends GameType> = Extract<Game, { gameType: Type }>;

export type QuizGame = GameOfType<'jeopardy'>;
export type QuizColumn = QuizGame['columns'][number];
export type QuizClue = Static<typeof QuizClueSchema>;
export type QuizMark = QuizGame['marks'][number];

export type WordGame = GameOfType<'word'>;
export type WordRound = WordGame['rounds'][number];
export type WordPuzzle = Static<typeof WordPuzzleSchema>;

export type QuotationGame = GameOfType<'whoSaid'>;
export type QuotationRound = QuotationGame['rounds'][number];

export type StoryGame = GameOfType<'storyOrder'>;
export type StoryRound = StoryGame['rounds'][number];
export type StoryCard = StoryRound['cards'][number];

export interface TeamResult {
  memberIds: string[];
  score: number;
  isWinner: boolean;
}

/** A row of `game_results` with its `game_scores`, in which each member holds their team's index and score. */
export interface TeamGameResult extends GameResult {
  teams: TeamResult[];
}

/** Enough of a chapter's game content to choose chapters without loading them. */
export interface ChapterIndexEntry extends ChapterRef {
  story: string | null;
  questionValues: number[];
  /** The role id of each quotation. */
  speakerIds: string[];
  words: string[];
  eventSceneIds: string[];
}

export interface GameAvailability {
  /** Zero once the family has finished enough chapters. */
  chaptersUntilUnlock: number;
  /** The most teams that the finished chapters can supply. Zero when the game cannot be dealt. */
  teamLimits: Record<GameType, number>;
  /** The books that hold finished chapters but are not installed. */
  missingBookIds: string[];
}

export interface StartGameInput {
  familyId: string;
  gameType: GameType;
  teams: string[][];
}

export interface GameService {
  /** Changes with `progress` and `content`. */
  getAvailability(familyId: string): Promise<GameAvailability>;
  /** At most one of each type. A stored game that is invalid, or whose pictures were deleted, is left out. */
  listGamesInProgress(familyId: string): Promise<Game[]>;
  /** Reads the family's history ahead of `startGame`, while the teams are being chosen. */
  preloadDeal(familyId: string, gameType: GameType): void;
  /**
   * Deals and saves a game, which replaces any in progress of its type. `onDealt` receives it before it is saved.
   * Rejects with `gameUnavailable` or `invalidInput`.
   */
  startGame(input: StartGameInput, onDealt?: (game: Game) => void): Promise<Game>;
  /** Does nothing when `game` has ended or was replaced. */
  saveGame(familyId: string, game: Game): Promise<void>;
  /** Stores the result of `game` and awards its points. Idempotent. */
  endGame(familyId: string, game: Game): Promise<TeamGameResult>;
  /** Up to `limit` results, newest first, after skipping `offset`. */
  listResults(familyId: string, limit: number, offset?: number): Promise<TeamGameResult[]>;
  /** The highest team score in the family's results, or 0. */
  getBestScore(familyId: string, gameType: GameType): Promise<number>;
}

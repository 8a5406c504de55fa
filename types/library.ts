import type { ChapterScript } from './casting';
import type {
  Chapter,
  GlossaryEntry,
  Journey,
  Place,
  PuzzleWord,
  Question,
  Quotation,
  Role,
  Scene,
  Treasure,
} from './pack';
import type { ChapterRef, ItemType } from './records';

export type BookStatus = 'notInstalled' | 'downloading' | 'installed' | 'failed';

/** `offline` is shown as "Offline – try later"; the others as "This book could not be installed". */
export type InstallErrorCode = 'offline' | 'corrupt' | 'tooLarge' | 'newerFormat' | 'storage';

export interface InstallProgress {
  phase: 'queued' | 'downloading' | 'installing';
  /** 0-1: the part of the archive that has arrived. */
  fraction: number;
}

export interface BookPack {
  bookId: string;
  title: string;
  summary: string | null;
  canonOrder: number;
  version: number;
  chapterCount: number;
  sizeBytes: number;
  /** Stays `installed` while an update runs and after one fails. */
  status: BookStatus;
  /** Null for a book that is known only from the index. */
  cover: Scene | null;
  hasUpdate: boolean;
  /** Set while an install or an update is queued or running. */
  progress: InstallProgress | null;
  /** Why the last attempt of this launch failed. */
  errorCode: InstallErrorCode | null;
  /** The technical cause behind `errorCode`, for whoever builds or hosts the pack. */
  errorDetail?: string;
}

/** A `source` for expo-image. */
export type PictureSource = number | { uri: string };

/** `small` applies to scenes and `silhouette` to treasures. */
export type PictureVariant = 'full' | 'small' | 'silhouette';

export interface ChapterSummary extends ChapterRef {
  title: string;
  minutes: number;
  lineCount: number;
  /** The number of speaking roles. */
  partCount: number;
  firstScene: Scene | null;
  hasSensitivePassages: boolean;
}

export interface ChapterScene extends Scene {
  firstLineIndex: number;
  lastLineIndex: number;
  minutes: number;
}

/** A place or treasure that a line unlocks. */
export interface UnlockableItem {
  itemId: string;
  itemType: ItemType;
  name: string;
  /** The treasure's picture or the place's map drawing, for `collection.getPicture`. */
  artId: string | null;
  /** A place's 0-1 position on the map. */
  position?: { x: number; y: number };
}

/** One chapter, with only the roles, notes, words and items that its lines use. */
export interface ChapterText extends ChapterScript, Chapter {
  bookId: string;
  bookTitle: string;
  scenes: ChapterScene[];
  words: GlossaryEntry[];
  items: UnlockableItem[];
}

/** What the games draw on from one chapter. */
export interface ChapterGameContent extends ChapterRef {
  title: string;
  story: string | null;
  questions: Question[];
  quotations: Quotation[];
  puzzleWords: PuzzleWord[];
  roles: Role[];
  /** In reading order, without the scenes that overlap a sensitive passage. */
  scenes: Scene[];
}

/** `bookIds` is in canon order, and the item's fields come from the first of those books. */
export type CatalogItem<Item> = Item & { bookIds: string[] };

/** Every known place, treasure and journey, whether or not its book is installed. */
export interface CollectionCatalog {
  places: CatalogItem<Place>[];
  treasures: CatalogItem<Treasure>[];
  journeys: CatalogItem<Journey>[];
}

/** One book's contribution to the collection catalog. */
export interface BookCollection {
  bookId: string;
  places: Place[];
  treasures: Treasure[];
  journeys: Journey[];
}

import type { ChapterScene, ChapterText } from './library';
import type { GlossaryEntry } from './pack';
import type { Participant } from './records';

export interface Pronunciation {
  word: string;
  say: string;
}

/** A performed line, joined with everything that the stage shows for it. */
export interface StageLine {
  /** The index into the chapter's lines, unperformed ones included. */
  lineIndex: number;
  /** The index into `StageScript.scenes`, or -1 when the line has no scene. */
  sceneIndex: number;
  kind: 'spoken' | 'everyone' | 'summary';
  /** Scripture, or the summary of a skipped passage. */
  text: string;
  roleNames: string[];
  readers: Participant[];
  /** `3:4` or `10:15-18`. */
  verse: string;
  direction: string | null;
  /** The unspoken cues directly before the line. */
  cue: string | null;
  echo: { text: string; readers: Participant[] } | null;
  pronunciations: Pronunciation[];
  definitions: GlossaryEntry[];
  isSensitive: boolean;
}

/** A chapter as one cast performs it. */
export interface StageScript {
  chapter: ChapterText;
  lines: StageLine[];
  /** Only the scenes that have a performed line. */
  scenes: ChapterScene[];
  /** Everyone present, with their roles outside crowd lines and sensitive passages, characters before the Narrator. */
  cast: { reader: Participant; roleNames: string[] }[];
}

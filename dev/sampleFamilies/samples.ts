import { AVATAR_IDS } from '../../constants/emblems';
import { MEMBER_COLOR_IDS } from '../../constants/theme';
import type { CastingOptions } from '../../types/casting';
import type { ChapterRef, MemberInput } from '../../types/records';

export interface SampleReading extends ChapterRef {
  daysAgo: number;
  /** Pauses at this line index instead of finishing the chapter. */
  pauseAtLine?: number;
  options?: Partial<CastingOptions>;
}

export interface SampleFamily {
  name: string;
  members: MemberInput[];
  readings: SampleReading[];
  /** Books whose places are all found, although `readings` does not cover them. */
  exploredBookIds?: string[];
}

const TANNOUS_MEMBERS: MemberInput[] = [
  { name: 'Mom', color: 'teal', avatar: 'olive', level: 'adult' },
  { name: 'Dad', color: 'lapis', avatar: 'lion', level: 'adult' },
  { name: 'Mira', color: 'fig', avatar: 'dove', level: 'confident' },
  { name: 'Sam', color: 'ochre', avatar: 'camel', level: 'beginner' },
];

/** A longest streak of 7, and a current streak of 3 that ended yesterday. */
const TEN_READINGS: SampleReading[] = [
  ...[12, 11, 10, 9].map((daysAgo, index) => ({ bookId: 'RUT', chapter: index + 1, daysAgo })),
  ...[8, 7, 6, 3, 2, 1].map((daysAgo, index) => ({ bookId: 'GEN', chapter: index + 1, daysAgo })),
];

const CLASS_NAMES =
  `Miss Mariam, Abanoub, Agnes, Anthony, Bishoy, Catherine, Clara, Cyril, Daniel, Demiana, Elias, Felix,
  George, Hannah, Irene, Joseph, Justina, Kirollos, Lucia, Marina, Mark, Mina, Monica, Nicholas, Paul, Rita, Sofia,
  Theodore, Verena, Youssef`.split(/,\s+/);

export function createMembers(names: string[]): MemberInput[] {
  return names.map((name, index) => ({
    name,
    color: MEMBER_COLOR_IDS[index % MEMBER_COLOR_IDS.length],
    avatar: AVATAR_IDS[index % AVATAR_IDS.length],
    level: index === 0 ? 'adult' : 'confident',
  }));
}

export const SAMPLE_FAMILIES = {
  new: { name: 'Tannous', members: TANNOUS_MEMBERS, readings: [] },
  withToddler: {
    name: 'Tannous',
    members: [...TANNOUS_MEMBERS, { name: 'Lulu', color: 'violet', avatar: 'lamb', level: 'nonReader' }],
    readings: [],
  },
  siblings: { name: 'Tannous', members: TANNOUS_MEMBERS.slice(2), readings: [] },
  alone: { name: 'Tannous', members: TANNOUS_MEMBERS.slice(0, 1), readings: [] },
  tannous: { name: 'Tannous', members: TANNOUS_MEMBERS, readings: TEN_READINGS },
  paused: {
    name: 'Tannous',
    members: TANNOUS_MEMBERS,
    readings: [
      { bookId: 'RUT', chapter: 1, daysAgo: 1 },
      { bookId: 'RUT', chapter: 2, daysAgo: 0, pauseAtLine: 14 },
    ],
  },
  genesisMap: {
    name: 'Tannous',
    members: TANNOUS_MEMBERS,
    readings: [{ bookId: 'GEN', chapter: 1, daysAgo: 0 }],
    exploredBookIds: ['GEN'],
  },
  fullMap: {
    name: 'Tannous',
    members: TANNOUS_MEMBERS,
    readings: [{ bookId: 'GEN', chapter: 1, daysAgo: 0 }],
    exploredBookIds: ['GEN', 'EXO', 'LEV', 'NUM', 'DEU', 'JOS', 'JDG', 'RUT', 'TOB'],
  },
  /** Ruth 1 is abandoned and Ruth 2 is paused. */
  abandoned: {
    name: 'Tannous',
    members: TANNOUS_MEMBERS,
    readings: [1, 2].map((chapter) => ({ bookId: 'RUT', chapter, daysAgo: 0, pauseAtLine: 14 })),
  },
  class: { name: 'St. Mark Sunday School', members: createMembers(CLASS_NAMES), readings: [] },
  smallClass: { name: 'St. Mark Sunday School', members: createMembers(CLASS_NAMES.slice(0, 12)), readings: [] },
  longNames: {
    name: 'The Abdelmalak-Papadopoulos Family Choir',
    members: createMembers([
      'Grandmother Konstantinia',
      'Maximilianus-Bartholomew',
      'Wwwwwwwwwwwwwwwwwwwwwwww',
      'مريم',
    ]),
    readings: [{ bookId: 'GEN', chapter: 1, daysAgo: 0 }],
  },
} satisfies Record<string, SampleFamily>;

export type SampleName = keyof typeof SAMPLE_FAMILIES | 'heavy';

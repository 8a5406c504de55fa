import type { GameType } from '../types/records';
import { colors, memberColors } from './theme';

interface GameTheme {
  /** From top to bottom. `colors.nightText` and `colors.gold` are at least 4.5:1 on both. */
  sky: readonly [string, string];
  /** The silhouettes on the horizon. */
  ground: string;
}

export const gameThemes: Record<GameType, GameTheme> = {
  jeopardy: { sky: [colors.night, colors.lapis], ground: '#10162E' },
  word: { sky: ['#4A1A12', '#7E3012'], ground: '#3E150D' },
  whoSaid: { sky: ['#2A1445', '#5C2668'], ground: '#1F0E35' },
  storyOrder: { sky: ['#0B3742', '#11565E'], ground: '#0A3A34' },
};

export const gameColors = {
  boardCell: '#2F45A4',
  boardCellEdge: '#1B2A6B',
  clay: '#F7DFAE',
  clayEdge: '#C98F4A',
  clayText: '#5A2410',
  dune: '#D9772F',
  sunset: '#F2A54A',
  skin: '#C98B5B',
  hair: '#3A2418',
  daylight: '#BFE6EA',
  sea: '#2E8FA6',
  timber: '#7A4A26',
  rainbow: ['#E8604A', '#F2A54A', '#F4D96B', '#62AE7B', '#4D9BD6', '#8B6BC9'],
} as const;

/** The colors of the choices in Who said it?, by choice index. The device and the TV share them. */
export const SPEAKER_CHOICE_COLORS = [memberColors.terracotta, memberColors.teal, memberColors.river, memberColors.fig];

/** A quiz team's emblem and color, by team index. */
export const QUIZ_TEAMS = [
  { avatar: 'lion', color: 'pomegranate' },
  { avatar: 'dove', color: 'river' },
  { avatar: 'camel', color: 'ochre' },
  { avatar: 'whale', color: 'cedar' },
] as const;

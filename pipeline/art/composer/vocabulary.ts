export const HOURS = ['morning', 'dawn', 'noon', 'afternoon', 'sunset', 'dusk', 'night'] as const;
export const WEATHERS = [
  'clear',
  'cloudy',
  'rain',
  'storm',
  'hail',
  'wind',
  'mist',
  'drought',
  'darkness',
  'starry',
] as const;
export const SHOTS = ['medium', 'close', 'wide', 'portrait', 'still-life'] as const;
export const ROWS = ['front', 'middle', 'back', 'far', 'water'] as const;
export const FLAGS = ['left', 'right', 'focus', 'flying'] as const;
export const PROPERTIES = ['size', 'y', 'color', 'rotate', 'holding', 'on', 'in', 'count', 'spread'] as const;

export type Hour = (typeof HOURS)[number];
export type Weather = (typeof WEATHERS)[number];
export type Shot = (typeof SHOTS)[number];
export type Row = (typeof ROWS)[number];

export const NAMED_COLORS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    red: '#b8392f',
    scarlet: '#d0302f',
    orange: '#dd7a2e',
    yellow: '#ecc64f',
    gold: '#e3b959',
    green: '#4c8a4f',
    olive: '#7a8443',
    teal: '#2b7f86',
    blue: '#356ca8',
    purple: '#6a449c',
    pink: '#dd8a9a',
    brown: '#7a5236',
    bronze: '#b4763c',
    cream: '#efe2c0',
    white: '#faf5e8',
    silver: '#c5cad3',
    gray: '#8b8a92',
    black: '#332c36',
  }),
);

export const isOneOf = <Word extends string>(words: readonly Word[], word: string): word is Word =>
  (words as readonly string[]).includes(word);

function getEditDistance(first: string, second: string): number {
  let previousRow = Array.from({ length: second.length + 1 }, (_, index) => index);
  for (let rowIndex = 0; rowIndex < first.length; rowIndex++) {
    const row = [rowIndex + 1];
    for (let column = 0; column < second.length; column++) {
      const substitutionCost = first[rowIndex] === second[column] ? 0 : 1;
      row.push(Math.min(row[column] + 1, previousRow[column + 1] + 1, previousRow[column] + substitutionCost));
    }
    previousRow = row;
  }
  return previousRow[second.length];
}

const SUGGESTION_COUNT = 6;

export function createUnknownWordError(kind: string, word: string, validWords: Iterable<string>): Error {
  const getDistance = (candidate: string): number =>
    candidate.includes(word) || word.includes(candidate) ? 1.5 : getEditDistance(word, candidate);
  const nearestWords = [...new Set(validWords)]
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, SUGGESTION_COUNT);
  return new Error(`unknown ${kind} "${word}"; nearest: ${nearestWords.join(', ') || 'none'}`);
}

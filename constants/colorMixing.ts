export const parseColor = (color: string): number[] =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));

export function combineChannels(
  first: string,
  second: string,
  combine: (first: number, second: number) => number,
): string {
  const secondChannels = parseColor(second);
  const channels = parseColor(first).map((value, index) => Math.round(combine(value, secondChannels[index])));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export const mixColors = (from: string, to: string, ratio: number): string =>
  combineChannels(from, to, (fromValue, toValue) => fromValue + (toValue - fromValue) * ratio);

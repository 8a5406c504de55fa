const SHADOW_COLOR = '#241a3a';
const HIGHLIGHT_COLOR = '#fff4dc';

export const parseColor = (color: string): number[] =>
  [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));

function combineChannels(first: string, second: string, combine: (first: number, second: number) => number): string {
  const secondChannels = parseColor(second);
  const channels = parseColor(first).map((value, index) => Math.round(combine(value, secondChannels[index])));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export const mixColors = (from: string, to: string, ratio: number): string =>
  combineChannels(from, to, (fromValue, toValue) => fromValue + (toValue - fromValue) * ratio);

/** Returns `color` as it appears under a light of `lightColor`. */
export const multiplyColors = (color: string, lightColor: string): string =>
  combineChannels(color, lightColor, (value, lightValue) => (value * lightValue) / 255);

export const shadeColor = (color: string, ratio = 0.2): string => mixColors(color, SHADOW_COLOR, ratio);

export const tintColor = (color: string, ratio = 0.2): string => mixColors(color, HIGHLIGHT_COLOR, ratio);

/** Lightens toward aqua, because the warm highlight of `tintColor` turns blue water gray. */
export const tintWater = (color: string, ratio: number): string => mixColors(color, '#c8fff6', ratio);

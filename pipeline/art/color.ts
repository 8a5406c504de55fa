import { combineChannels, mixColors, parseColor } from '../../constants/colorMixing';

export { mixColors, parseColor };

const SHADOW_COLOR = '#241a3a';
const HIGHLIGHT_COLOR = '#fff4dc';

/** Returns `color` as it appears under a light of `lightColor`. */
export const multiplyColors = (color: string, lightColor: string): string =>
  combineChannels(color, lightColor, (value, lightValue) => (value * lightValue) / 255);

export const shadeColor = (color: string, ratio = 0.2): string => mixColors(color, SHADOW_COLOR, ratio);

export const tintColor = (color: string, ratio = 0.2): string => mixColors(color, HIGHLIGHT_COLOR, ratio);

/** Lightens toward aqua, because the warm highlight of `tintColor` turns blue water gray. */
export const tintWater = (color: string, ratio: number): string => mixColors(color, '#c8fff6', ratio);

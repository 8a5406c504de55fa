import { mixColors, multiplyColors, parseColor } from '../color';
import { mapColors } from '../svg';
import type { Hour, Weather } from './vocabulary';

export interface Lighting {
  /** From the zenith to the horizon. */
  skyColors: readonly string[];
  /** Multiplies the colors of everything that is not luminous. */
  lightColor: string;
  /** The color toward which distant things fade, before `lightColor` applies. */
  hazeColor: string;
  cloudColor: string;
}

const HOUR_LIGHTING: Record<Hour, Lighting> = {
  dawn: {
    skyColors: ['#5d6cb0', '#b594c0', '#f6b3a4', '#ffe3a8'],
    lightColor: '#ffe4dc',
    hazeColor: '#c9a9cf',
    cloudColor: '#ffd9c9',
  },
  morning: {
    skyColors: ['#58a6d6', '#8fcae0', '#d3e9dc', '#fdf0c4'],
    lightColor: '#fffcf4',
    hazeColor: '#c3cdec',
    cloudColor: '#fffaf0',
  },
  noon: {
    skyColors: ['#2f8bcf', '#5fb1e0', '#a2d6e8', '#e4f2e4'],
    lightColor: '#ffffff',
    hazeColor: '#b7ccf0',
    cloudColor: '#ffffff',
  },
  afternoon: {
    skyColors: ['#4b9bb5', '#97c6bd', '#f0dfa8', '#fbcb82'],
    lightColor: '#ffefd0',
    hazeColor: '#e0bfc4',
    cloudColor: '#fff1d2',
  },
  sunset: {
    skyColors: ['#4b3f86', '#b5567f', '#f08a5d', '#ffd07c'],
    lightColor: '#fccaa8',
    hazeColor: '#a878b8',
    cloudColor: '#f8b08c',
  },
  dusk: {
    skyColors: ['#232a63', '#4c428a', '#9a5f98', '#eb9a7c'],
    lightColor: '#a893c0',
    hazeColor: '#9c86bd',
    cloudColor: '#a87aa8',
  },
  night: {
    skyColors: ['#0f1740', '#1c2a63', '#34408a', '#5c5ca2'],
    lightColor: '#6470b4',
    hazeColor: '#8f96cc',
    cloudColor: '#434e92',
  },
};

const WEATHER_CASTS: Partial<Record<Weather, { skyColor: string; ratio: number; lightColor: string }>> = {
  cloudy: { skyColor: '#a9b6c4', ratio: 0.45, lightColor: '#e9ecf2' },
  rain: { skyColor: '#66788f', ratio: 0.72, lightColor: '#bcc8da' },
  storm: { skyColor: '#2f3654', ratio: 0.8, lightColor: '#98a1c2' },
  hail: { skyColor: '#3d4560', ratio: 0.78, lightColor: '#a8b2cc' },
  mist: { skyColor: '#dde3e2', ratio: 0.55, lightColor: '#f0f3f6' },
  drought: { skyColor: '#ffc67c', ratio: 0.92, lightColor: '#ffe8c4' },
  darkness: { skyColor: '#0d0e22', ratio: 0.92, lightColor: '#34345c' },
};

const LAMPLIGHT_COLORS: Partial<Record<Hour, string>> = { sunset: '#f5d0b0', dusk: '#c6a6a8', night: '#b0929c' };

/** Parts take only this share of the light's color, so that faces stay readable at night. */
const PART_LIGHT_RATIO = 0.14;
const AMBIENT_COLOR = '#38348c';
const AMBIENT_RATIO = 0.55;

export function getLighting(hour: Hour, weather: Weather, isIndoor = false): Lighting {
  const base = HOUR_LIGHTING[hour];
  const lightColor = (isIndoor && LAMPLIGHT_COLORS[hour]) || base.lightColor;
  const cast = WEATHER_CASTS[weather];
  if (!cast) return { ...base, lightColor };
  const castColor = multiplyColors(cast.skyColor, mixColors('#ffffff', base.lightColor, 0.8));
  return {
    skyColors: base.skyColors.map((color, index) => mixColors(color, castColor, cast.ratio - index * 0.04)),
    lightColor: multiplyColors(lightColor, mixColors(cast.lightColor, '#ffffff', hour === 'night' ? 0.6 : 0)),
    hazeColor: mixColors(base.hazeColor, cast.skyColor, cast.ratio * 0.6),
    cloudColor: mixColors(base.cloudColor, castColor, cast.ratio),
  };
}

/** Multiplies `color` by the light and fills the lost brightness with violet, so that dark scenes do not turn gray. */
function illuminateColor(color: string, lightColor: string): string {
  const [red, green] = parseColor(lightColor);
  const darkness = 1 - (red + green) / 510;
  return mixColors(multiplyColors(color, lightColor), AMBIENT_COLOR, darkness * AMBIENT_RATIO);
}

export const applySettingLight = (lighting: Lighting, markup: string): string =>
  mapColors(markup, (color) => illuminateColor(color, lighting.lightColor));

export function applyPartLight(lighting: Lighting, hazeRatio: number, markup: string): string {
  const lightColor = mixColors('#ffffff', lighting.lightColor, PART_LIGHT_RATIO + hazeRatio * 2);
  return mapColors(markup, (color) => illuminateColor(mixColors(color, lighting.hazeColor, hazeRatio), lightColor));
}

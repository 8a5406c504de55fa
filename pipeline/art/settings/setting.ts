import type { Lighting } from '../composer/lighting';
import type { Hour, Row, Weather } from '../composer/vocabulary';

/** The y at which level ground meets the sky, in canvas pixels. */
export const HORIZON_Y = 680;

/** The y at which the floor of an interior meets its back wall. */
export const FLOOR_Y = 800;

export const INDOOR = { isIndoor: true, baselines: { far: 825, back: 885, middle: 990 } } as const;

export interface SettingContext {
  hour: Hour;
  weather: Weather;
  lighting: Lighting;
  waterColor: string;
  /** True where the picture has parts in the sky, for which the sun, clouds and branches leave room. */
  isSkyOccupied: boolean;
  /** The side that takes the tall scenery. The sun or moon takes the other. */
  frameSide: 'left' | 'right';
  getRandom: () => number;
}

/** Scenery in canvas coordinates and daylight colors. The composer adds the sky and applies the hour's light. */
export interface Setting {
  /** True where the scenery covers the sky: lamps light it at night and no rain falls. */
  isIndoor?: boolean;
  isUnderwater?: boolean;
  /** The rows that lie on water. Absent in a dry setting. */
  waterRows?: readonly Row[];
  /** Overrides of the default baselines, in canvas pixels. */
  baselines?: Partial<Record<Row, number>>;
  drawBackground: (context: SettingContext) => string;
  drawForeground?: (context: SettingContext) => string;
}

export type SettingTable = Readonly<Record<string, Setting>>;

export const isDark = ({ hour, weather }: SettingContext): boolean =>
  hour === 'night' || hour === 'dusk' || weather === 'darkness';

import type { Point } from './svg';

/** The height of a standing adult, in part units. Every part is drawn to this scale. */
export const ADULT_HEIGHT = 400;

/** The width and height of a picture, in pixels. */
export const CANVAS_SIZE = 1200;

export interface PartContext {
  /** The chosen value of each of the part's `options`. */
  options: Readonly<Record<string, string>>;
  /** The `#rrggbb` value of `color:`, where the author gave one. */
  color?: string;
  /** The part named by `holding:`, drawn with its `grip` at the origin. */
  heldItem?: { markup: string } & Pick<Part, 'width' | 'height' | 'grip' | 'hasHeadAtBase'>;
  /** The part named by `on:`, whose `seat` is at this part's origin. */
  support?: Part;
  /** Returns the next value in [0, 1) of a sequence seeded by the picture. */
  getRandom: () => number;
}

/**
 * A person, animal, object, structure or effect. The origin is the center of its base, y is negative
 * upwards, and it faces right. The composer positions, scales and flips it and adds its ground shadow.
 */
export interface Part {
  width: number;
  height: number;
  /** `ground` (the default) stands on a row; `air` floats and casts no shadow; `water` sits on a water surface. */
  anchor?: 'ground' | 'air' | 'water';
  /** True for fire, lamps and angels, which the hour's light does not darken. */
  isLuminous?: boolean;
  /**
   * `sky` is positioned like an `air` part and drawn behind the land. `backdrop` (behind the other parts) and
   * `overlay` (in front of them) draw in canvas coordinates, 0 to `CANVAS_SIZE` from the top left.
   */
  layer?: 'sky' | 'backdrop' | 'overlay';
  /** True for light and smoke, which cast no shadow, hide nothing and may run off the canvas. */
  isTranslucent?: boolean;
  /** True for trees and reeds, through which the parts behind them stay visible. */
  isOpenwork?: boolean;
  /** True where one part unit is one canvas pixel in every shot and row. Implied by `layer`. */
  hasCanvasScale?: boolean;
  /** The vertical center of an `air` part that has no `y:`, as a percentage of the canvas. */
  defaultYPercent?: number;
  /** The area in which `in:` lays out other parts, which stand on `baseY`. */
  interior?: { width: number; height: number; baseY: number };
  /** The point that a hand holds. Defaults to the part's center. */
  grip?: Point;
  /** True for a long tool that is drawn with its working end down, such as a shovel. */
  hasHeadAtBase?: boolean;
  /** The point on which another part rests: a saddle, a throne's seat, a table top. Defaults to the top center. */
  seat?: Point;
  /** The seat for the chosen options, where a posture moves it. */
  getSeat?: (options: PartContext['options']) => Point;
  /** How a person on this part sits, whatever their gesture: `seated` on a chair, `astride` on a mount. */
  seating?: 'seated' | 'astride';
  /** Keywords that an author may add, by option name. The first value is the default. */
  options?: Readonly<Record<string, readonly string[]>>;
  /** The bounding size for the chosen options, where a pose or variant changes it. */
  getSize?: (options: PartContext['options'], support?: Part) => { width: number; height: number };
  draw: (context: PartContext) => string;
}

/** Parts by the kebab-case name that a picture uses. */
export type PartTable = Readonly<Record<string, Part>>;

// The lower body's positions, in part units for an adult.
import type { Point } from '../svg';

export type Leg = readonly [knee: Point, ankle: Point, footRotation: number];
type SkirtEdge = readonly [hip: Point, knee: Point, hem: Point];

export interface Stance {
  waist: Point;
  backEdge: SkirtEdge;
  frontEdge: SkirtEdge;
  legs: readonly [far: Leg, near: Leg];
  /** True where the legs are folded under the skirt, so that even a short tunic reaches the ground. */
  isFolded?: boolean;
  /** True where the origin is a seat and the legs hang below it. */
  needsSeat?: boolean;
}

// prettier-ignore
export const STANCES = {
  upright: {
    waist: [0, -200],
    backEdge: [[-44, -155], [-51, -92], [-58, -28]],
    frontEdge: [[42, -155], [48, -92], [54, -28]],
    legs: [[[20, -95], [21, -16], 0], [[-19, -95], [-24, -15], 0]],
  },
  stepping: {
    waist: [0, -198],
    backEdge: [[-44, -154], [-56, -94], [-78, -38]],
    frontEdge: [[44, -156], [60, -98], [70, -34]],
    legs: [[[30, -98], [48, -19], -10], [[-20, -95], [-54, -28], 24]],
  },
  striding: {
    waist: [0, -190],
    backEdge: [[-48, -156], [-70, -108], [-104, -76]],
    frontEdge: [[50, -156], [82, -116], [84, -52]],
    legs: [[[52, -108], [70, -22], -14], [[-34, -98], [-104, -62], 70]],
  },
  braced: {
    waist: [-4, -184],
    backEdge: [[-52, -146], [-70, -90], [-94, -34]],
    frontEdge: [[44, -146], [70, -100], [72, -32]],
    legs: [[[42, -94], [44, -16], 0], [[-38, -88], [-68, -16], 0]],
  },
  stooped: {
    waist: [-26, -180],
    backEdge: [[-82, -166], [-82, -92], [-86, -28]],
    frontEdge: [[6, -132], [22, -88], [22, -28]],
    legs: [[[-4, -90], [-8, -16], 0], [[-44, -90], [-56, -15], 0]],
  },
  skipping: {
    waist: [0, -204],
    backEdge: [[-48, -160], [-72, -104], [-100, -60]],
    frontEdge: [[50, -170], [84, -130], [98, -78]],
    legs: [[[54, -124], [66, -58], 30], [[-14, -102], [-20, -29], 26]],
  },
  kneeling: {
    waist: [4, -112],
    backEdge: [[-48, -76], [-62, -38], [-70, -6]],
    frontEdge: [[48, -76], [68, -32], [60, -5]],
    legs: [[[20, -24], [-68, -34], 125], [[10, -20], [-80, -26], 140]],
    isFolded: true,
  },
  crouched: {
    waist: [-44, -76],
    backEdge: [[-108, -88], [-122, -42], [-116, -6]],
    frontEdge: [[-30, -36], [-12, -20], [-18, -5]],
    legs: [[[-50, -24], [-116, -34], 125], [[-50, -20], [-128, -26], 140]],
    isFolded: true,
  },
  grounded: {
    waist: [-22, -68],
    backEdge: [[-68, -44], [-74, -20], [-62, -5]],
    frontEdge: [[24, -66], [62, -72], [86, -8]],
    legs: [[[50, -50], [88, -22], -24], [[40, -46], [72, -15], -6]],
    isFolded: true,
  },
  seated: {
    waist: [-4, -54],
    backEdge: [[-42, -4], [14, 8], [14, 66]],
    frontEdge: [[44, -46], [88, -26], [96, 64]],
    legs: [[[66, -8], [70, 78], 0], [[38, 0], [38, 80], 0]],
    needsSeat: true,
  },
  astride: {
    waist: [0, -50],
    backEdge: [[-44, -6], [6, 24], [2, 64]],
    frontEdge: [[42, -36], [76, -2], [62, 66]],
    legs: [[[44, 8], [30, 82], 14], [[44, 8], [30, 82], 14]],
    needsSeat: true,
  },
} as const satisfies Record<string, Stance>;

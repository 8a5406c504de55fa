import type { Point } from '../svg';
import type { FeelingName } from './face';
import type { STANCES } from './stances';

export type HandShape = 'open' | 'relaxed' | 'fist' | 'pointing';

/** Joint offsets from the center of the shoulders, unaffected by `lean`. */
export type Arm = readonly [elbow: Point, wrist: Point, hand: HandShape];

export interface Pose {
  stance: keyof typeof STANCES;
  /** The arm on the viewer's side, drawn over the body. */
  near: Arm;
  far: Arm;
  /** Forward rotation of the torso, in degrees. */
  lean?: number;
  /** Downward rotation of the head relative to the torso, in degrees. */
  nod?: number;
  /** The feeling shown unless the author names another. */
  feeling?: FeelingName;
  /** Replaces `far` while an item is held. */
  holdingArm?: Arm;
  /** Where a held item goes. Defaults to the far hand. */
  itemSlot?: 'nearHand' | 'palms' | 'arms' | 'shoulder' | 'head' | 'mouth';
  itemRotation?: number;
  /** The rotation of a long item such as a staff or hoe. */
  poleRotation?: number;
  /** Drawn where the author names no held item. */
  defaultProp?: 'baby' | 'sack' | 'jar' | 'staff' | 'hoe' | 'horn';
  /** Height above the head that the pose's item needs. */
  headroom?: number;
  isFarHandInFront?: boolean;
  isReclining?: boolean;
  hasBlanket?: boolean;
}

// prettier-ignore
const NEAR = {
  hanging: [[-42, 62], [-36, 112], 'relaxed'],
  swinging: [[-52, 58], [-62, 106], 'relaxed'],
  onHeart: [[-44, 62], [-6, 52], 'relaxed'],
  onHip: [[-72, 48], [-44, 82], 'fist'],
  onLap: [[-32, 60], [14, 82], 'relaxed'],
  raised: [[-74, -12], [-96, -64], 'open'],
  forward: [[0, 58], [56, 58], 'open'],
} as const satisfies Record<string, Arm>;

// prettier-ignore
const FAR = {
  hanging: [[40, 62], [48, 110], 'relaxed'],
  holding: [[48, 60], [90, 52], 'fist'],
  onLap: [[40, 54], [66, 72], 'relaxed'],
  raised: [[74, -10], [98, -62], 'open'],
  gesturing: [[54, 56], [100, 34], 'open'],
} as const satisfies Record<string, Arm>;

// prettier-ignore
export const POSES = {
  standing: { stance: 'upright', near: NEAR.hanging, far: FAR.hanging, holdingArm: FAR.holding },
  walking: { stance: 'stepping', lean: 4, nod: -4, near: NEAR.swinging, far: [[42, 60], [76, 94], 'relaxed'], holdingArm: FAR.holding },
  running: { stance: 'striding', lean: 16, nod: -14, near: [[-80, 30], [-66, 78], 'fist'], far: [[56, 54], [100, 26], 'fist'] },
  speaking: { stance: 'upright', nod: -3, near: NEAR.onHeart, far: FAR.gesturing },
  pointing: { stance: 'upright', near: NEAR.swinging, far: [[80, 8], [132, -8], 'pointing'], itemSlot: 'nearHand' },
  'pointing-up': { stance: 'upright', lean: -4, nod: -14, near: NEAR.swinging, far: [[74, -16], [108, -62], 'pointing'], itemSlot: 'nearHand' },
  'looking-up': { stance: 'upright', lean: -5, nod: -20, near: NEAR.onHeart, far: FAR.hanging, holdingArm: FAR.holding },
  waving: { stance: 'upright', nod: -5, feeling: 'happy', near: NEAR.swinging, far: [[78, 12], [96, -42], 'open'], itemSlot: 'nearHand' },
  blessing: { stance: 'upright', lean: 4, nod: 5, near: [[14, 52], [70, 46], 'relaxed'], far: [[76, 14], [124, -8], 'open'] },
  praising: { stance: 'upright', lean: -3, nod: -12, feeling: 'joyful', near: NEAR.raised, far: FAR.raised },
  praying: { stance: 'kneeling', lean: 4, nod: 6, feeling: 'peaceful', near: [[4, 66], [48, 36], 'relaxed'], far: [[40, 68], [58, 34], 'relaxed'] },
  kneeling: { stance: 'kneeling', nod: -8, near: NEAR.onHeart, far: FAR.gesturing },
  bowing: { stance: 'stooped', lean: 48, nod: -10, feeling: 'peaceful', near: [[-42, 46], [2, 48], 'relaxed'], far: [[22, 62], [44, 104], 'open'] },
  prostrate: { stance: 'crouched', lean: 98, nod: -30, feeling: 'peaceful', near: [[22, 48], [84, 54], 'relaxed'], far: [[52, 46], [110, 52], 'relaxed'] },
  sitting: { stance: 'grounded', near: NEAR.onLap, far: [[48, 48], [80, 62], 'relaxed'], holdingArm: [[54, 50], [96, 30], 'fist'] },
  seated: { stance: 'seated', near: NEAR.onLap, far: FAR.onLap, holdingArm: FAR.holding },
  riding: { stance: 'astride', near: [[-22, 60], [30, 72], 'fist'], far: [[42, 54], [74, 62], 'fist'], holdingArm: [[60, 40], [92, 4], 'fist'] },
  lying: { stance: 'upright', lean: 14, nod: 22, near: [[-30, 60], [4, 88], 'relaxed'], far: [[16, 62], [14, 110], 'relaxed'], isReclining: true, itemSlot: 'nearHand', itemRotation: 90 },
  sleeping: { stance: 'upright', lean: 10, nod: 20, feeling: 'asleep', near: NEAR.onHeart, far: [[16, 62], [14, 110], 'relaxed'], isReclining: true, hasBlanket: true, itemSlot: 'nearHand', itemRotation: 90 },
  embracing: { stance: 'upright', lean: 7, nod: -2, feeling: 'peaceful', near: [[26, 52], [88, 54], 'relaxed'], far: [[56, 26], [92, 14], 'relaxed'] },
  cradling: { stance: 'upright', lean: -2, nod: 12, feeling: 'happy', near: [[-34, 70], [18, 88], 'relaxed'], far: [[56, 56], [58, 82], 'relaxed'], itemSlot: 'arms', defaultProp: 'baby' },
  carrying: { stance: 'stepping', lean: 9, nod: -6, near: [[-62, 52], [-60, 4], 'fist'], far: [[42, 60], [72, 96], 'relaxed'], itemSlot: 'shoulder', poleRotation: -55, defaultProp: 'sack' },
  balancing: { stance: 'stepping', near: [[-82, -32], [-70, -98], 'relaxed'], far: FAR.hanging, itemSlot: 'head', poleRotation: 90, headroom: 85, defaultProp: 'jar' },
  offering: { stance: 'upright', lean: 7, near: [[8, 60], [64, 66], 'relaxed'], far: [[56, 56], [104, 62], 'relaxed'], itemSlot: 'palms' },
  reaching: { stance: 'stepping', lean: 10, nod: -18, near: NEAR.swinging, far: [[78, -4], [124, -38], 'open'] },
  raising: { stance: 'braced', lean: -3, nod: -8, near: [[-78, 26], [-122, 2], 'open'], far: [[76, -6], [106, -52], 'fist'], poleRotation: 10, headroom: 80, defaultProp: 'staff' },
  striking: { stance: 'braced', lean: 12, nod: -8, near: NEAR.swinging, far: [[72, 24], [112, -6], 'fist'], itemRotation: 35, poleRotation: 48, defaultProp: 'staff' },
  gleaning: { stance: 'stooped', lean: 52, nod: -32, near: [[-78, 6], [-70, 52], 'relaxed'], far: [[34, 82], [50, 140], 'open'], itemSlot: 'nearHand', itemRotation: -50 },
  working: { stance: 'braced', lean: 24, nod: -10, near: [[-30, 56], [16, 72], 'fist'], far: [[40, 62], [62, 104], 'fist'], poleRotation: 132, defaultProp: 'hoe' },
  pouring: { stance: 'upright', lean: 12, nod: 4, near: [[10, 62], [66, 70], 'relaxed'], far: [[62, 44], [102, 34], 'fist'], itemRotation: 75, defaultProp: 'jar' },
  weeping: { stance: 'upright', lean: 10, nod: 12, feeling: 'crying', near: NEAR.onHeart, far: [[68, 40], [70, -16], 'fist'], isFarHandInFront: true, itemSlot: 'arms' },
  mourning: { stance: 'kneeling', lean: 18, nod: 10, feeling: 'crying', near: NEAR.onLap, far: [[68, 44], [70, -8], 'relaxed'], isFarHandInFront: true, itemSlot: 'nearHand' },
  shielding: { stance: 'braced', lean: -12, nod: 12, feeling: 'afraid', near: NEAR.onHeart, far: [[78, 0], [66, -52], 'open'], isFarHandInFront: true, itemSlot: 'nearHand' },
  dancing: { stance: 'skipping', lean: -7, nod: -6, feeling: 'joyful', near: [[-80, 28], [-122, -4], 'open'], far: FAR.raised },
  blowing: { stance: 'braced', lean: -7, nod: -8, feeling: 'peaceful', near: NEAR.onHip, far: [[70, 18], [66, -34], 'fist'], itemSlot: 'mouth', defaultProp: 'horn' },
  pushing: { stance: 'braced', nod: 6, feeling: 'stern', near: [[-84, 16], [-132, -10], 'open'], far: [[84, 16], [136, -10], 'open'] },
  wrestling: { stance: 'braced', lean: 26, nod: -16, feeling: 'stern', near: [[18, 60], [78, 66], 'fist'], far: [[66, 30], [112, 12], 'open'] },
  thinking: { stance: 'upright', nod: -7, near: [[-34, 66], [20, 76], 'relaxed'], far: [[62, 60], [52, 8], 'fist'], isFarHandInFront: true, itemSlot: 'nearHand' },
  refusing: { stance: 'upright', lean: -8, nod: -4, feeling: 'stern', near: NEAR.onHip, far: [[80, 34], [104, -12], 'open'], itemSlot: 'nearHand' },
  shrugging: { stance: 'upright', nod: -9, feeling: 'worried', near: [[-54, 58], [-98, 38], 'open'], far: FAR.gesturing },
  welcoming: { stance: 'stepping', nod: -4, feeling: 'happy', near: [[-72, 40], [-120, 36], 'open'], far: [[72, 38], [122, 28], 'open'] },
} as const satisfies Record<string, Pose>;

export type PoseName = keyof typeof POSES;

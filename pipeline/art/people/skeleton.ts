import type { Point } from '../svg';
import { addPoints, rotatePoint } from './geometry';
import type { ArmJoints } from './limbs';
import type { Age, Look } from './look';
import type { Arm, Pose } from './poses';
import { type Stance, STANCES } from './stances';
import { getTorsoPoint } from './surface';

/** Joint positions at adult size; `bodyScale` converts them to part units. */
export interface Skeleton {
  stance: Stance;
  lean: number;
  chest: Point;
  head: Point;
  headRotation: number;
  headScale: number;
  bodyScale: number;
  nearArm: ArmJoints;
  farArm: ArmJoints;
}

const PROPORTIONS: Record<Age, { bodyScale: number; headScale: number }> = {
  baby: { bodyScale: 0.36, headScale: 1.7 },
  child: { bodyScale: 0.57, headScale: 1.55 },
  youth: { bodyScale: 0.87, headScale: 1.2 },
  adult: { bodyScale: 1, headScale: 1.12 },
  old: { bodyScale: 0.98, headScale: 1.14 },
};

const FEMALE_STATURE = 0.95;

export function createSkeleton(look: Look, pose: Pose, isHolding: boolean): Skeleton {
  const stance = STANCES[pose.stance];
  const { lean = 0, nod = 0 } = pose;
  const { bodyScale, headScale } = PROPORTIONS[look.age];
  const chest = getTorsoPoint(stance, lean, [0, -82]);
  const neck = getTorsoPoint(stance, lean, [2, -96]);
  const createArm = ([elbow, wrist, hand]: Arm, shoulderX: number): ArmJoints => ({
    shoulder: getTorsoPoint(stance, lean, [shoulderX * (look.build ?? 1), -72]),
    elbow: addPoints(chest, elbow),
    wrist: addPoints(chest, wrist),
    hand,
  });
  return {
    stance,
    lean,
    chest,
    head: addPoints(neck, rotatePoint([0, -45 * headScale], lean + nod)),
    headRotation: lean + nod,
    headScale,
    bodyScale: bodyScale * (look.stature ?? (look.isFemale ? FEMALE_STATURE : 1)),
    nearArm: createArm(pose.near, -27),
    farArm: createArm((isHolding && pose.holdingArm) || pose.far, 25),
  };
}

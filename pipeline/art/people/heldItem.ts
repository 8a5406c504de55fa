import type { PartContext } from '../part';
import { applyTransform, drawStroke, type Point } from '../svg';
import { BABY_SIZE, drawBaby } from './baby';
import { drawCutout } from './cutout';
import { addPoints, interpolatePoints, rotatePoint } from './geometry';
import { getPalm } from './limbs';
import { DYES, type Look } from './look';
import type { Pose } from './poses';
import type { Skeleton } from './skeleton';

export type HeldItem = NonNullable<PartContext['heldItem']>;

const MIN_ITEM_SIZE = 82;
const MAX_ITEM_SIZE = 160;
const MIN_POLE_LENGTH = 180;
const MAX_POLE_LENGTH = 410;

export const DEFAULT_PROPS: Record<NonNullable<Pose['defaultProp']>, (look: Look) => HeldItem> = {
  baby: (look) => ({
    ...BABY_SIZE,
    markup: applyTransform({ x: 8, y: 36, rotation: -14, scale: 1.08 }, drawBaby(look, 'asleep')),
  }),
  sack: () => ({
    width: 110,
    height: 110,
    markup:
      drawCutout('M30-36L50-54L56-30L42-24C60 30 20 58-22 52C-76 40-60-46 30-36', DYES.sand) +
      drawStroke('M28-39L44-21', DYES.brown, 6),
  }),
  jar: () => ({
    width: 70,
    height: 84,
    markup:
      drawCutout('M-18-42H18L13-28C48-14 36 30 16 42H-16C-36 30-48-14-13-28Z', '#c46f42') +
      drawStroke('M-31-4Q0 4 31-4M-30 8Q0 16 30 8', DYES.cream, 3.5),
  }),
  staff: () => ({ width: 44, height: 300, markup: drawStroke('M0 170V-92C-4-136 44-136 38-102', DYES.brown, 9) }),
  hoe: () => ({
    width: 50,
    height: 260,
    markup: drawStroke('M0 100V-150', DYES.brown, 8) + drawCutout('M-6-156L46-160L44-130L-6-142Z', DYES.gray),
  }),
  horn: () => ({
    width: 110,
    height: 70,
    markup:
      drawCutout('M-44 8Q24 8 42-52L74-32Q44 34-44 16Z', DYES.cream) +
      drawStroke('M43-52L73-33', DYES.brown, 7) +
      drawStroke('M16-10L28 8M32-28L50-10', DYES.camel, 3),
  }),
};

/** Returns where the item's center goes, or `undefined` where a hand holds it by its grip. */
function getItemCenter(pose: Pose, skeleton: Skeleton, width: number, height: number): Point | undefined {
  const { chest, head, headScale, headRotation, nearArm, farArm } = skeleton;
  switch (pose.itemSlot) {
    case 'palms':
      return addPoints(interpolatePoints(getPalm(nearArm), getPalm(farArm), 0.6), [0, -height * 0.48]);
    case 'arms':
      return addPoints(chest, [26, 60]);
    case 'shoulder':
      return addPoints(chest, [-46 - width * 0.3, -20]);
    case 'head':
      return addPoints(head, [-4, -52 * headScale - height * 0.45]);
    case 'mouth':
      return addPoints(head, rotatePoint([18 * headScale + width * 0.45, 28 * headScale - height * 0.3], headRotation));
    default:
      return undefined;
  }
}

/** A `poleRotation` over 90 degrees lowers a tool's top, so a tool with `hasHeadAtBase` is reversed. */
function getPoleRotation({ hasHeadAtBase }: HeldItem, { poleRotation = 0 }: Pose): number {
  return hasHeadAtBase && poleRotation > 90 ? poleRotation - 180 : poleRotation;
}

/** Draws `item` in the pose's slot, scaled so that it is legible and light enough to carry. */
export function drawHeldItem(item: HeldItem, pose: Pose, skeleton: Skeleton): string {
  const size = Math.max(item.width, item.height);
  const isPole = item.height >= MIN_POLE_LENGTH && item.height > item.width * 2.2;
  const scale = Math.min(Math.max(size, MIN_ITEM_SIZE), isPole ? MAX_POLE_LENGTH : MAX_ITEM_SIZE) / size;
  const center = getItemCenter(pose, skeleton, item.width * scale, isPole ? 0 : item.height * scale);
  const [x, y] = center ?? getPalm(pose.itemSlot === 'nearHand' ? skeleton.nearArm : skeleton.farArm);
  const markup =
    center && item.grip
      ? applyTransform({ x: item.grip[0], y: item.grip[1] + item.height / 2 }, item.markup)
      : item.markup;
  const rotation = isPole && !pose.isReclining ? getPoleRotation(item, pose) : pose.itemRotation;
  // An upright pole slides through the hand rather than into the ground.
  const lowestY = item.grip && !rotation && !center && !skeleton.stance.needsSeat ? item.grip[1] * scale : Infinity;
  return applyTransform({ x, y: Math.min(y, lowestY), scale, rotation }, markup);
}

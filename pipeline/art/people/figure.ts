import { shadeColor, tintColor } from '../color';
import { applyTransform, drawRect, drawRepeated, drawStroke, type Point } from '../svg';
import { BABY_SIZE, drawBaby } from './baby';
import { drawCutout } from './cutout';
import type { FeelingName } from './face';
import { drawHead } from './head';
import { DEFAULT_PROPS, drawHeldItem, type HeldItem } from './heldItem';
import { drawArm, drawHand, drawLeg, getPalm } from './limbs';
import { DYES, type Headwear, type Look } from './look';
import type { Pose } from './poses';
import { drawRobe } from './robe';
import { createSkeleton, type Skeleton } from './skeleton';

export interface Figure {
  look: Look;
  pose: Pose;
  feeling: FeelingName;
  heldItem?: HeldItem;
  hasSupport?: boolean;
}

const STOOL_HEIGHT = 95;
const FAR_SIDE_SHADE = 0.1;
const RECLINING_TRANSFORM = { x: 196, y: -47, rotation: -90 };
const RECLINING_SIZE = { width: 410, height: 165 };
const HEAD_RADIUS = 57;
const HALO_RADIUS = 74;
const FOOT_LENGTH = 34;
const HAND_RADIUS = 22;
const WING_REACH = 185;
const HEADWEAR_HEIGHTS: Partial<Record<Headwear, number>> = {
  turban: 72,
  miter: 72,
  cap: 64,
  crown: 80,
  helmet: 74,
  feathers: 82,
  fez: 96,
  tallCrown: 110,
};

const STOOL =
  drawStroke('M-38-84L34-5M34-84L-38-5', DYES.brown, 11) + drawRect(-56, -STOOL_HEIGHT, 108, 16, DYES.camel, 7);

function drawWings({ chest: [x, y], lean }: Skeleton): string {
  const drawFeathers = (scale: number, color: string): string =>
    drawRepeated(7, (index) =>
      applyTransform(
        { x: -34, y: 6, rotation: index * 19 - 62, scale: scale * (0.72 + index * 0.06) },
        drawCutout('M10 0Q-70-42-160-8Q-100 34 10 10Z', color),
      ),
    );
  // Both wings sweep backwards, so that they do not hide the person whom an angel faces.
  const wing = drawFeathers(1, '#fffaf0') + drawFeathers(0.68, '#fdebbd') + drawFeathers(0.4, '#f6d27e');
  return applyTransform(
    { x, y },
    applyTransform({ x: -14, rotation: 26, scale: 0.95 }, wing) + applyTransform({ rotation: -14 }, wing),
  );
}

/** Drawn upright, like the body that it covers. */
function drawBlanket({ accentColor, trimColor }: Look): string {
  const color = tintColor(accentColor, 0.15);
  return (
    drawCutout('M-54-216Q10-232 54-212Q72-150 62-100Q76-30 64-2Q40 18-54 14Q-62-100-54-216', color) +
    drawStroke('M-52-200Q10-216 56-198M-53-30Q10-20 66-36', trimColor, 8) +
    drawStroke('M-48-150Q0-140 40-156M-48-90Q-10-80 30-92', shadeColor(color, 0.14), 3)
  );
}

function drawBody({ look, pose, feeling }: Figure, skeleton: Skeleton, item?: HeldItem): string {
  const { stance, nearArm, farArm } = skeleton;
  const headTransform = {
    x: skeleton.head[0],
    y: skeleton.head[1],
    rotation: skeleton.headRotation,
    scale: skeleton.headScale,
  };
  const head = drawHead(look, feeling);
  const farSleeve = drawArm(farArm, look, FAR_SIDE_SHADE);
  const isGripping = item !== undefined && !pose.itemSlot;
  const farHand = drawHand(isGripping ? { ...farArm, hand: 'fist' } : farArm, look.skinColor);
  const isFarHandInFront = isGripping || pose.isFarHandInFront || pose.itemSlot === 'mouth';
  const itemMarkup = item ? drawHeldItem(item, pose, skeleton) : '';
  const isItemBehindHead = pose.itemSlot === 'shoulder';
  return [
    look.hasWings ? drawWings(skeleton) : '',
    pose.isReclining ? drawRect(-44, -396, 62, 140, DYES.sand, 30) : '',
    applyTransform(headTransform, head.back),
    farSleeve,
    isFarHandInFront ? '' : farHand,
    drawLeg(stance.legs[0], look, FAR_SIDE_SHADE),
    drawLeg(stance.legs[1], look, 0),
    drawRobe(look, stance, skeleton.lean),
    pose.hasBlanket ? drawBlanket(look) : '',
    isItemBehindHead ? itemMarkup : '',
    applyTransform(headTransform, head.front),

    isItemBehindHead ? '' : itemMarkup,
    isFarHandInFront ? farHand : '',
    drawArm(nearArm, look, 0),
    drawHand(nearArm, look.skinColor),
  ].join('');
}

export function drawFigure(figure: Figure): string {
  const { look, pose, feeling, heldItem, hasSupport } = figure;
  if (look.age === 'baby') return drawBaby(look, feeling);
  const item = heldItem ?? (pose.defaultProp && DEFAULT_PROPS[pose.defaultProp](look));
  const skeleton = createSkeleton(look, pose, item !== undefined);
  let markup = drawBody(figure, skeleton, item);
  if (pose.isReclining) markup = applyTransform(RECLINING_TRANSFORM, markup);
  if (skeleton.stance.needsSeat && !hasSupport) markup = STOOL + applyTransform({ y: -STOOL_HEIGHT }, markup);
  return applyTransform({ scale: skeleton.bodyScale }, markup);
}

/** Returns the box, centered on the origin, that contains the figure. A held item may extend past it. */
export function measureFigure(look: Look, pose: Pose, hasSupport = false): { width: number; height: number } {
  if (look.age === 'baby') return BABY_SIZE;
  const { stance, chest, head, headScale, bodyScale, nearArm, farArm } = createSkeleton(look, pose, false);
  if (pose.isReclining) return { width: RECLINING_SIZE.width * bodyScale, height: RECLINING_SIZE.height * bodyScale };
  const circles: [center: Point, radius: number][] = [
    [head, HEAD_RADIUS * headScale],
    [getPalm(nearArm), HAND_RADIUS],
    [getPalm(farArm), HAND_RADIUS],
    [stance.backEdge[2], stance.isFolded ? 30 : 6],
    [stance.frontEdge[2], 12],
    [stance.legs[0][1], FOOT_LENGTH],
    [head, look.hasHalo ? HALO_RADIUS * headScale : 0],
  ];
  const wingReach = look.hasWings ? Math.abs(chest[0]) + WING_REACH : 0;
  const reach = Math.max(wingReach, ...circles.map(([[x], radius]) => Math.abs(x) + radius));
  const headwearHeight = (look.headwear && HEADWEAR_HEIGHTS[look.headwear]) ?? 0;
  const height = Math.max(headwearHeight * headScale - head[1], ...circles.map(([[, y], radius]) => radius - y));
  return {
    width: 2 * reach * bodyScale,
    height: (height + (pose.headroom ?? 0) + (stance.needsSeat && !hasSupport ? STOOL_HEIGHT : 0)) * bodyScale,
  };
}

// Bird coordinates: the origin is the body's center, and the bird spans about x = -95 to 85.
import { shadeColor, tintColor } from '../color';
import type { Part, PartContext, PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, INK_COLOR, IVORY_COLOR } from './features';

interface Bird {
  scale: number;
  color: string;
  wingColor: string;
  beakColor: string;
  headColor?: string;
  hasHookedBeak?: boolean;
  markings?: string;
  /** True for a bird whose default posture is `perched`. */
  isGroundDwelling?: boolean;
}

const BODY = 'M-50-6Q-14-18 10-26C10-66 66-66 66-30C66-18 60-14 58-4C52 44-24 50-50 12Z';
const TAIL = 'M-40-8L-92-20Q-100-10-90-4Q-102 4-90 10Q-96 22-82 22L-40 16Z';
const SPREAD_WING = 'M20-6C34-56-6-92-62-108Q-70-92-52-80Q-72-76-52-58Q-66-50-44-38Q-52-24-30-18Q-20 6 20-6';
const FOLDED_WING = 'M22-6C8-24-30-12-62 0Q-56 10-44 10Q-42 20-28 19C-6 32 30 20 22-6';
const LEG_HEIGHT = 56;
const HELD_ITEM_SIZE = 76;

function drawBird(bird: Bird, { options, color = bird.color, heldItem }: PartContext): string {
  const { wingColor, beakColor, scale } = bird;
  const isFlying = options.posture === 'flying';
  const beak = bird.hasHookedBeak ? 'M60-44Q92-46 86-18Q78-28 62-25Z' : 'M62-41L86-32L62-25Z';
  const layers = [
    isFlying
      ? applyTransform({ x: 10, y: -6, rotation: 34, scale: 0.9 }, drawCutout(SPREAD_WING, shadeColor(wingColor, 0.12)))
      : drawStroke('M-4 30V54h12M18 30V54h12', shadeColor(beakColor, 0.1), 4.5),
    drawCutout(TAIL, wingColor),
    drawCutout(BODY, color),
    drawPath('M57-4C52 40-10 44-36 24Q20 26 36-10Z', tintColor(color, 0.25)),
    bird.headColor && drawPath('M10-26C10-66 66-66 66-30Q64-16 58-4L46-12L38-2L30-14L16-10Z', bird.headColor),
    bird.markings,
    drawCutout(isFlying ? SPREAD_WING : FOLDED_WING, wingColor),
    drawStroke(
      isFlying ? 'M-46-78Q-20-68-4-52M-46-56Q-22-50-6-36M-38-36Q-22-32-8-22' : 'M-40 8L-6 2M-24 17L4 11',
      shadeColor(wingColor, 0.18),
      2.2,
    ),
    heldItem &&
      applyTransform(
        { x: 82, y: -28, rotation: 80, scale: HELD_ITEM_SIZE / Math.max(heldItem.width, heldItem.height) },
        heldItem.markup,
      ),
    drawCutout(beak, beakColor),
    drawEllipse(40, -25, 7, 4.5, BLUSH_COLOR, 0.5),
    drawEye(47, -39, 6.5),
  ];
  return applyTransform({ y: -LEG_HEIGHT * scale, scale }, layers.join(''));
}

function createBirdPart(bird: Bird): Part {
  const postures = bird.isGroundDwelling ? ['perched', 'flying'] : ['flying', 'perched'];
  const getSize = ({ posture }: PartContext['options']): { width: number; height: number } => ({
    width: 190 * bird.scale,
    height: (posture === 'flying' ? 172 : 114) * bird.scale,
  });
  return {
    ...getSize({ posture: postures[0] }),

    options: { posture: postures },
    getSize,
    draw: (context) => drawBird(bird, context),
  };
}

export const BIRDS: PartTable = {
  dove: createBirdPart({ scale: 0.6, color: '#fffdf8', wingColor: '#f7f3ee', beakColor: '#ee9660' }),
  raven: createBirdPart({ scale: 0.68, color: '#34334a', wingColor: '#434566', beakColor: '#8c8a98' }),
  eagle: createBirdPart({
    scale: 1.25,
    color: '#7c4e30',
    wingColor: '#65402c',
    beakColor: '#f0b73e',
    headColor: '#f3e4c4',
    hasHookedBeak: true,
  }),
  sparrow: createBirdPart({
    scale: 0.38,
    color: '#dcc39c',
    wingColor: '#96613a',
    beakColor: '#e0a040',
    markings: drawPath('M10-28C10-62 54-66 63-44Q36-56 26-26Z', '#96613a'),
  }),
  quail: createBirdPart({
    scale: 0.5,
    color: '#bd8e58',
    wingColor: '#87603e',
    beakColor: '#dc9a48',
    isGroundDwelling: true,
    markings:
      drawStroke('M58-50Q34-58 20-32', IVORY_COLOR, 4) +
      drawStroke('M50-55Q30-62 16-40', INK_COLOR, 3) +
      drawRepeated(8, (index) => drawCircle(48 - index * 5, index * 4 - 4 + (index % 2) * 9, 2.8, IVORY_COLOR)),
  }),
};

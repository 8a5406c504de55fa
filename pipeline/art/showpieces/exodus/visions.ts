import { drawBillows, drawRays, drawSparkle, type Billow } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, createGradient, drawGlow, drawPath, drawRepeated } from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const RING_BILLOW_COUNT = 34;
const CLOUD_RINGS = [
  { radius: 640, color: '#fff8e4', rimColor: '#ffd070' },
  { radius: 720, color: '#f0dcec', rimColor: '#fffaf0' },
  { radius: 810, color: '#c8b4dc', rimColor: '#e8dcf0' },
];

function drawCloudRing({ radius, color, rimColor }: (typeof CLOUD_RINGS)[number], getRandom: () => number): string {
  const billows = Array.from({ length: RING_BILLOW_COUNT }, (_, index): Billow => {
    const angle = (index / RING_BILLOW_COUNT) * 2 * Math.PI;
    return [600 + Math.cos(angle) * radius, 580 + Math.sin(angle) * radius, 74 + getRandom() * 26];
  });
  return drawBillows(billows, color, rimColor);
}

/** Frames the picture in Sinai's cloud, with a ledge for Moses, to tell a command from its later fulfillment. */
const drawMountainVision = ({ options, getRandom }: PartContext): string =>
  CLOUD_RINGS.map((ring) => drawCloudRing(ring, getRandom)).join('') +
  applyTransform(
    { x: 600, isFlipped: options.ledge === 'right-ledge' },
    drawPath('M-600 1030L-470 1015L-300 1050L-250 1110L-190 1200H-600Z', createGradient(['#8e5c4c', '#5e3e44'])) +
      drawPath('M-300 1050L-250 1110L-190 1200H-330L-320 1120Z', '#4a3040'),
  );

const drawRadiantMoses = ({ getRandom }: PartContext): string =>
  applyTransform({ y: -330 }, drawRays(20, 420, 360, '#fff0b0', 1) + drawGlow(0, 0, 190, '#ffffff', 1)) +
  drawKitPart('moses offering happy shining', {}) +
  drawKitPart('tablets', { x: 62, y: -150, scale: 0.85 }) +
  drawGlow(8, -330, 95, '#fff6c0', 0.6) +
  drawRepeated(7, (index) =>
    applyTransform({ y: -330, rotation: index * 30 - 90 }, drawSparkle(0, -110 - getRandom() * 40, 13, '#ffffff')),
  );

export const VISION_PARTS: PartTable = {
  'mountain-vision': {
    ...defineCanvasPart('backdrop', drawMountainVision),
    options: { ledge: ['left-ledge', 'right-ledge'] },
  },
  'radiant-moses': { width: 220, height: 400, isLuminous: true, draw: drawRadiantMoses },
};

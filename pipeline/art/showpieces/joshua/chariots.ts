import { DARK_WOOD, INK, IRON } from '../../materials/palette';
import { createOvalPath, drawMetal, drawRod, drawSphere } from '../../materials/surfaces';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawCircle, drawRepeated, drawStroke } from '../../svg';
import { drawKitPart } from '../kitParts';

const POLISHED_IRON_COLOR = '#c3cad6';

const drawIronWheel = (): string =>
  drawRepeated(4, (index) => applyTransform({ rotation: index * 45 }, drawRod('M-72 0H72', POLISHED_IRON_COLOR, 9))) +
  drawStroke(createOvalPath(0, 0, 76, 76), INK, 20) +
  drawStroke(createOvalPath(0, 0, 72, 72), POLISHED_IRON_COLOR, 8) +
  drawSphere(0, 0, 19, IRON);

const drawIronChariot = (): string =>
  drawRod('M60-96Q130-96 190-160', DARK_WOOD, 14) +
  drawMetal(
    'M-130-80V-180Q-30-186 10-250H70Q116-170 92-80Z',
    IRON,
    drawStroke('M-130-180Q-30-186 10-250H70', POLISHED_IRON_COLOR, 22) +
      drawRepeated(5, (index) => drawCircle(56 + index * 5, index * 28 - 214, 6, POLISHED_IRON_COLOR)),
  ) +
  applyTransform({ x: -40, y: -86 }, drawIronWheel());

const drawChariotTeam = ({ options, color }: PartContext): string =>
  drawKitPart(`${options.driver} pointing stern`, { x: -240, y: -84, scale: 0.95 }) +
  applyTransform({ x: -220 }, drawIronChariot()) +
  drawKitPart('horse walking saddled', { x: 130, scale: 0.9 }, color) +
  drawRod('M-30-160L130-190', DARK_WOOD, 12);

export const CHARIOT_PARTS: PartTable = {
  'iron-chariot': { width: 320, height: 260, draw: drawIronChariot },
  'iron-chariot-team': {
    width: 720,
    height: 480,
    options: { driver: ['canaanite-soldier', 'jabin'] },
    draw: drawChariotTeam,
  },
};

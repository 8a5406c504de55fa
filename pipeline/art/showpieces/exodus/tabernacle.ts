import { drawMirrored, drawRosette } from '../../materials/ornaments';
import { BLUE, BRONZE, GOLD, LINEN, PURPLE, SCARLET, SILVER, STRAW, WHITE } from '../../materials/palette';
import { createOvalPath, drawCord, drawPanel, drawRod } from '../../materials/surfaces';
import { drawFire } from '../../nature/fire';
import { drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Point,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const CURTAIN_COLORS = [BLUE, PURPLE, SCARLET];

const drawCurtain = (color: string): string =>
  drawPanel('M-90-440H90V-10Q45 10 0-10Q-45 10-90-10Z', color, drawStroke('M-50-440V0M50-440V0', WHITE, 10, 0.1)) +
  drawStroke('M-86-400H86M-86-50H86', GOLD, 7) +
  drawKitPart('cherub', { y: -150, scale: 0.42 }, GOLD) +
  drawRepeated(3, (index) => drawRosette((index - 1) * 50, -96, 17, LINEN));

const drawClasps = (): string =>
  drawRepeated(6, (index) =>
    applyTransform(
      { x: 118, y: -390 + index * 66 },
      drawMirrored(drawStroke('M30-9C0-14 0 14 30 9', '#5a9af0', 6)) + drawRod(createOvalPath(0, 0, 15, 15), GOLD, 8),
    ),
  );

const drawClaspedCurtains = (): string =>
  CURTAIN_COLORS.map((color, index) => applyTransform({ x: (index - 1) * 236 }, drawCurtain(color))).join('') +
  drawMirrored(drawClasps() + drawRod('M0-444H346V0', GOLD, 14));

function drawLinenFence([startX, startY]: Point, [endX, endY]: Point, panelCount: number, color = WHITE): string {
  const posts = drawRepeated(panelCount + 1, (index) => {
    const x = startX + ((endX - startX) * index) / panelCount;
    const y = startY + ((endY - startY) * index) / panelCount;
    return drawStroke(`M${x} ${y}v-104`, BRONZE, 8) + drawCircle(x, y - 108, 9, SILVER);
  });
  return drawPanel(`M${startX} ${startY}v-100L${endX} ${endY - 100}v100Z`, color) + posts;
}

const drawCourtFromAbove = (): string =>
  drawRect(0, 0, 1200, 1200, createGradient(['#d8a468', '#b8804c'])) +
  [200, 620, 1040].map((x) => drawKitPart('camp', { x, y: 210, scale: 0.34 })).join('') +
  drawPath('M390 380H810L1130 1080H70Z', '#e2b878') +
  drawLinenFence([390, 380], [810, 380], 6) +
  drawLinenFence([390, 380], [70, 1080], 7) +
  drawLinenFence([810, 380], [1130, 1080], 7) +
  [-90, 1290].map((x) => drawKitPart('camp', { x, y: 440, scale: 0.5 })).join('') +
  drawKitPart('tabernacle', { x: 600, y: 600, scale: 0.46 }) +
  drawKitPart('basin', { x: 700, y: 720, scale: 0.55 }) +
  drawKitPart('bronze-altar', { x: 600, y: 920, scale: 0.62 }) +
  drawKitPart('priest walking', { x: 360, y: 880, scale: 0.45 }) +
  drawLinenFence([70, 1080], [1130, 1080], 10) +
  [...CURTAIN_COLORS, BLUE]
    .map((color, index) => drawLinenFence([388 + index * 106, 1080], [494 + index * 106, 1080], 1, color))
    .join('');

const drawRisingTabernacle = (): string =>
  drawMirrored(drawKitPart('boards', { x: 180 })) +
  drawPanel(
    'M-390-30L-370-380H60Q120-330 150-300Q-40-300-130-190Q-240-60-390-30Z',
    SCARLET,
    drawStroke('M-360-90Q-220-300 80-340M-360-220Q-240-340-60-360', '#84203f', 7),
  ) +
  drawCord('M150-300Q260-220 380-190M60-376Q260-330 470-190', STRAW, 8);

const drawGloryOnTabernacle = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 900, createGradient(['#171a52', '#5a3a88', '#e8984c'])) +
  drawRect(0, 890, 1200, 310, createGradient(['#e8b068', '#7a5058'])) +
  applyTransform({ x: 600, y: 600 }, drawRays(28, 1100, 360, '#ffe29a', 1)) +
  applyTransform({ x: 600 }, drawMirrored(drawKitPart('glory-cloud', { x: 330, y: 900, scale: 1.1 }))) +
  drawKitPart('glory-cloud', { x: 600, y: 760, scale: 2.3 }) +
  applyTransform({ x: 600, y: 560, scale: 0.95 }, drawFire(getRandom)) +
  drawKitPart('tabernacle', { x: 600, y: 950, scale: 0.66 }) +
  drawGlow(780, 830, 230, '#fff6d0', 0.8);

export const TABERNACLE_PARTS: PartTable = {
  'clasped-curtains': { width: 710, height: 455, draw: drawClaspedCurtains },
  'court-from-above': defineCanvasPart('backdrop', drawCourtFromAbove),
  'rising-tabernacle': { width: 780, height: 385, draw: drawRisingTabernacle },
  'glory-on-tabernacle': defineCanvasPart('backdrop', drawGloryOnTabernacle),
};

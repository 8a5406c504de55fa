import { BLUE, SANDSTONE, SCARLET, WHEAT, WHITE } from '../../materials/palette';
import { drawCord } from '../../materials/surfaces';
import type { PartTable } from '../../part';
import { createGradient, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke, type Transform } from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const CANAAN_OUTLINE =
  'M520 150L720 110L930 170L900 300L850 400L830 700L850 930L700 1060L480 1070L250 930Q450 600 520 150Z';
const MAP_SYMBOLS: readonly (readonly [description: string, transform: Transform])[] = [
  ['mountain', { x: 680, y: 270, scale: 0.11 }],
  ['cedar', { x: 830, y: 290, scale: 0.16 }],
  ['boat', { x: 200, y: 430, scale: 0.36 }],
  ['fish', { x: 150, y: 720, scale: 0.9 }],
  ['sheaf', { x: 560, y: 470, scale: 0.6 }],
  ['olive-tree', { x: 690, y: 530, scale: 0.24 }],
  ['city', { x: 620, y: 730, scale: 0.19 }],
  ['vine', { x: 640, y: 930, scale: 0.42 }],
  ['sheep', { x: 450, y: 920, scale: 0.42 }],
  ['camp', { x: 1030, y: 700, scale: 0.22 }],
  ['camel', { x: 1020, y: 1060, scale: 0.28, isFlipped: true }],
];

const drawCanaanBorders = (): string =>
  drawRect(0, 0, 1200, 1200, SANDSTONE) +
  drawPath('M0 0H535L520 150Q450 600 250 930Q150 1030 0 1050Z', createGradient(['#2f86c0', '#62c0dc'], 'horizontal')) +
  drawRepeated(8, (index) =>
    drawStroke(`M${40 + (index % 2) * (230 - index * 20)} ${80 + index * 115}q20-22 40 0t40 0t40 0`, WHITE, 6, 0.6),
  ) +
  drawPath(CANAAN_OUTLINE, createGradient(['#6cb45c', '#b4c868'])) +
  drawStroke('M800 400q-26 50 0 100t0 100t0 100t-6 90', BLUE, 14) +
  drawEllipse(800, 400, 36, 48, BLUE) +
  drawEllipse(792, 840, 38, 100, BLUE) +
  drawCord(CANAAN_OUTLINE, SCARLET, 16) +
  MAP_SYMBOLS.map(([description, transform]) => drawKitPart(description, transform)).join('');

const drawFieldPlot = (): string =>
  drawEllipse(0, -60, 320, 80, WHEAT) +
  [3, 4, 3]
    .map((clumpCount, rowIndex) =>
      drawRepeated(clumpCount, (index) =>
        drawKitPart('standing-grain', { x: (index - (clumpCount - 1) / 2) * 140, y: rowIndex * 50 - 105, scale: 0.6 }),
      ),
    )
    .join('') +
  [-300, 300].map((x) => drawKitPart('boundary-stone', { x, scale: 0.6 })).join('');

export const INHERITANCE_PARTS: PartTable = {
  'canaan-borders': defineCanvasPart('backdrop', drawCanaanBorders),
  'field-plot': { width: 640, height: 215, draw: drawFieldPlot },
};

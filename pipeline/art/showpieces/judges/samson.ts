import {
  GOLD,
  INK,
  ORANGE,
  SANDSTONE,
  SCARLET,
  STONE,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
  YELLOW,
} from '../../materials/palette';
import { drawBlock, drawCord, drawOval, drawRod } from '../../materials/surfaces';
import { drawBillows, drawRays, drawSparkle } from '../../nature/skyShapes';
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
} from '../../svg';

const FLAME_PATH =
  'M-70 0C-190-90-110-200-175-330Q-120-300-110-270C-150-420-40-480-20-640C50-560 120-470 105-340Q135-380 165-400C130-260 200-110 70 0Z';
const FLAME_LAYERS = [
  ['#e8542c', 1],
  [ORANGE, 0.88],
  [YELLOW, 0.72],
  ['#fff6cf', 0.5],
] as const;

const drawAscendingFlame = ({ getRandom }: PartContext): string =>
  applyTransform({ y: -340 }, drawRays(20, 700, 360, YELLOW, 0.7)) +
  FLAME_LAYERS.map(([color, scale]) => applyTransform({ scale }, drawPath(FLAME_PATH, color))).join('') +
  drawRepeated(18, () => drawSparkle(getRandom() * 480 - 240, -100 - getRandom() * 520, 7 + getRandom() * 10, WHITE));

const drawCutLocks = (): string =>
  drawRepeated(7, (index) =>
    applyTransform(
      { x: index * 46 - 138, y: -8 - (index % 2) * 8, rotation: 52 + (index % 3) * 6 },
      drawRepeated(6, (link) => drawOval(link % 2 ? 4 : -4, -link * 13, 11, 10, '#33262e')) +
        drawStroke('M-9-8H9', GOLD, 6),
    ),
  );

const drawSnappedRopes = (): string =>
  [-125, -90, -50, 50, 90, 125]
    .map((rotation) =>
      applyTransform(
        { y: -150, rotation },
        drawCord('M-36-170q18-26 36-6t36-10', STRAW, 11) +
          drawStroke('M36-186l14-12m-14 12l18 0M-36-170l-16 6m16-6l-8 16', STRAW, 4) +
          drawStroke('M-14-148v24M14-150v24', WHITE, 4, 0.8),
      ),
    )
    .join('');

const drawPrisonMill = (): string =>
  drawBlock(-150, -100, 300, 100, STONE) +
  drawOval(0, -100, 150, 24, '#e9d9a8') +
  drawOval(
    0,
    -205,
    105,
    112,
    STONE,
    drawRepeated(12, (index) =>
      applyTransform({ y: -205, rotation: index * 30 }, drawStroke('M0-36L18-104', '#7d746f', 4)),
    ),
  ) +
  drawCircle(0, -205, 22, INK) +
  drawRod('M0-205H-270', WOOD, 20);

function drawBucklingPillar(): string {
  const drawDrum = (height: number): string =>
    drawBlock(
      -70,
      -height,
      140,
      height,
      SANDSTONE,
      drawStroke(`M-40 0V${-height}M0 0V${-height}M40 0V${-height}`, '#b8935e', 6),
    );
  return (
    applyTransform({ x: 300, y: 1110, rotation: 9 }, drawDrum(500) + drawBlock(-95, -40, 190, 50, SCARLET)) +
    applyTransform(
      { x: 405, y: 590, rotation: -15 },
      drawDrum(340) + drawBlock(-85, -345, 170, 36, TEAL) + drawBlock(-110, -390, 220, 48, SCARLET),
    ) +
    applyTransform(
      { x: 20, y: 150, rotation: -11 },
      drawBlock(
        0,
        0,
        640,
        105,
        SANDSTONE,
        drawRepeated(9, (index) => drawCircle(40 + index * 70, 52, 22, index % 2 ? TEAL : SCARLET)),
      ),
    ) +
    drawBillows(
      [
        [440, 1110, 50],
        [510, 1090, 64],
        [580, 1110, 56],
      ],
      '#f7e6c4',
      '#dcbb8c',
    )
  );
}

const drawFallingTemple = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 1200, createGradient(['#3a2148', '#a4503c'])) +
  drawRect(0, 1000, 1200, 200, createGradient(['#b98858', '#7c5238'])) +
  applyTransform({ x: 600, y: 60 }, drawRays(9, 1300, 70, '#fff2b0', 0.6)) +
  drawGlow(600, 680, 430, YELLOW) +
  [false, true].map((isFlipped) => applyTransform({ x: 600, isFlipped }, drawBucklingPillar())).join('') +
  drawRepeated(14, (index) =>
    applyTransform(
      { x: 40 + index * 86, y: 260 + getRandom() * 130, rotation: getRandom() * 180, scale: 0.4 + getRandom() * 0.7 },
      drawBlock(-30, -20, 60, 40, SANDSTONE),
    ),
  );

export const SAMSON_PARTS: PartTable = {
  'ascending-flame': { width: 350, height: 640, isLuminous: true, draw: drawAscendingFlame },
  'seven-cut-locks': { width: 330, height: 95, draw: drawCutLocks },
  'snapped-ropes': { width: 400, height: 300, anchor: 'air', isOpenwork: true, draw: drawSnappedRopes },
  'prison-mill': { width: 300, height: 320, draw: drawPrisonMill },
  'falling-temple': { width: 1200, height: 1200, layer: 'backdrop', isLuminous: true, draw: drawFallingTemple },
};

import { drawScattered } from '../../materials/ornaments';
import { GOLD, INK, WHITE } from '../../materials/palette';
import { drawSolid, drawSphere } from '../../materials/surfaces';
import { type Billow, drawBillows, drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { drawKitPart } from '../kitParts';

/** Top to bottom; the sum is the 31 kings of Joshua 12. */
const CROWN_ROW_COUNTS = [1, 4, 5, 6, 7, 8];

// prettier-ignore
const WAVE_FOAM: readonly Billow[] = [
  [-110, -372, 26], [-65, -402, 34], [-10, -418, 40], [50, -416, 42], [108, -396, 40], [152, -358, 34], [168, -314, 26], [152, -282, 17],
  [215, -400, 11], [232, -330, 9], [190, -20, 30], [240, -26, 36], [290, -14, 26],
];

export function drawArkBearers(): string {
  const drawBearers = (positions: number[], y: number): string =>
    positions.map((x) => drawKitPart('priest walking', { x, y })).join('');
  return (
    drawGlow(0, -340, 300, '#fff2b0') +
    drawBearers([-270, 180], -14) +
    drawKitPart('ark-of-covenant', { y: -200, scale: 1.15 }) +
    drawBearers([-195, 255], 0) +
    drawStroke('M-325-246H325', '#a8742a', 15) +
    drawStroke('M-325-248H325', GOLD, 10)
  );
}

const drawRiverWave = (): string =>
  drawPath(
    'M-330 0C-260-130-220-400 10-420C150-425 200-320 150-280C60-350-20-230 50-110Q120-20 320 0Z',
    createGradient(['#5cc6dc', '#2a86b4']),
  ) +
  drawStroke(
    'M-250-30C-190-150-160-340-10-370M-170-30C-130-130-120-280-20-320M-80-30Q-90-150-40-240M30-20Q-10-60-20-120',
    '#c8fff6',
    8,
    0.55,
  ) +
  drawBillows(WAVE_FOAM, WHITE, '#bfe9ee');

const drawHaltedSun = (): string =>
  applyTransform(
    { y: -230 },
    drawRays(24, 1100, 360, '#fff2a8', 1.5) +
      drawGlow(0, 0, 480, '#ffe27a', 1) +
      drawRepeated(20, (index) =>
        applyTransform(
          { rotation: index * 18 },
          drawPath('M-30-140Q-26-200 0-240Q26-200 30-140Z', index % 2 ? '#ffb53a' : '#ffd75e'),
        ),
      ) +
      drawCircle(0, 0, 158, '#ffc93f') +
      drawCircle(0, 0, 136, '#ffe884') +
      drawCircle(0, 0, 100, '#fff8cf'),
  );

const drawGreatHailstones = ({ getRandom }: PartContext): string =>
  drawRepeated(18, (index) =>
    applyTransform(
      {
        x: 80 + (index % 6) * 195 + getRandom() * 90,
        y: 110 + Math.floor(index / 6) * 150 + getRandom() * 110,
        scale: 0.6 + getRandom() * 0.7,
        rotation: -20,
      },
      drawPath('M-34 0L0-190L34 0Z', '#e6f4ff', 0.35) + drawSphere(0, 0, 38, '#eaf6ff'),
    ),
  );

function drawMakkedahCave(): string {
  const mouthPath = 'M-225 0Q-250-370 0-390Q250-370 225 0Z';
  const kings = [
    [-70, -40],
    [75, -40],
    [-140, 90],
    [0, 100],
    [140, 90],
  ].map(([x, y]) => drawKitPart('king afraid', { x, y, scale: 0.75, isFlipped: true }));
  return (
    drawSolid(
      'M-320 0L-300-280L-210-440L-40-510L160-470L290-320L320 0Z',
      '#b08a68',
      drawStroke('M-300-280l60 20M-40-510l20 80M290-320l-70 30', '#7d5c48', 7),
    ) +
    drawPath(mouthPath, INK) +
    applyClip(mouthPath, kings.join(''))
  );
}

const drawCrownRows = (): string =>
  CROWN_ROW_COUNTS.map((count, row) => {
    const y = (row - 5) * 84 - 20;
    const halfWidth = count * 38 + 8;
    return (
      drawPath(`M${-halfWidth} ${y}H${halfWidth}V0H${-halfWidth}Z`, row % 2 ? '#6a2a5c' : '#84203f') +
      drawRepeated(count, (column) => drawKitPart('crown', { x: (column - (count - 1) / 2) * 76, y, scale: 0.9 }))
    );
  }).join('');

const drawMoldyLoaf = (): string =>
  drawSolid(
    'M-78 0Q-96-92 0-96Q96-92 78 0Z',
    '#c9a368',
    drawStroke('M-30-96l12 26-14 18 10 22M34-90l-8 24 14 16', '#6b4029', 3) +
      drawScattered(
        0,
        -46,
        72,
        38,
        9,
        drawCircle(0, 0, 11, '#d6e8c4') + drawCircle(1, 0, 8, '#4f9470') + drawCircle(11, 6, 4, '#3c7a68'),
      ),
  );

export const CONQUEST_PARTS: PartTable = {
  'jordan-ark-bearers': { width: 660, height: 480, draw: drawArkBearers },
  'river-wave': { width: 650, height: 460, draw: drawRiverWave },
  'halted-sun': { width: 460, height: 460, layer: 'sky', isLuminous: true, draw: drawHaltedSun },
  'great-hailstones': { width: 1200, height: 1200, layer: 'overlay', isLuminous: true, draw: drawGreatHailstones },
  'makkedah-cave': { width: 640, height: 510, draw: drawMakkedahCave },
  'thirty-one-crowns': { width: 630, height: 510, draw: drawCrownRows },
  'moldy-loaf': { width: 165, height: 96, draw: drawMoldyLoaf },
};

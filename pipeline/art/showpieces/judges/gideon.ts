import { drawDroplet, drawFlame } from '../../materials/ornaments';
import { CLAY, DARK_WOOD, LINEN, ORANGE, WATER, WHITE, YELLOW } from '../../materials/palette';
import { drawSolid } from '../../materials/surfaces';
import { drawFire } from '../../nature/fire';
import { type Billow, drawBillows, drawCurl, drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawCircle, drawEllipse, drawGlow, drawPath, drawRepeated, drawStroke } from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const WOOL_COLOR = '#f6e8c8';
const WOOL_SHADE_COLOR = '#c9ad7c';

// A hanging pelt: two rows of leg flaps, then the body from top to bottom.
// prettier-ignore
const FLEECE_TUFTS: readonly Billow[] = [
  [-66, -268, 13], [-50, -256, 17], [66, -268, 13], [50, -256, 17],
  [-62, -124, 12], [-48, -140, 17], [62, -124, 12], [48, -140, 17],
  [0, -262, 21], [-24, -240, 25], [24, -240, 25], [-22, -200, 24], [22, -200, 24], [0, -218, 20], [-24, -162, 25], [24, -162, 25], [0, -180, 20], [0, -138, 18],
];

const drawDrippingFleece = (): string =>
  drawSolid('M-88-54Q-78 0-30 0H30Q78 0 88-54Z', CLAY, drawStroke('M-80-28Q0-8 80-28', LINEN, 5)) +
  drawEllipse(0, -54, 88, 17, DARK_WOOD) +
  drawEllipse(0, -53, 80, 13, WATER) +
  drawStroke('M0-130V-56', WATER, 8) +
  drawRepeated(8, (index) => drawDroplet(index * 18 - 63, -66 - ((index * 29) % 36), 5, WATER)) +
  FLEECE_TUFTS.map(([x, y, radius]) => drawCircle(x, y, radius + 4, '#8c6244')).join('') +
  drawBillows(FLEECE_TUFTS, WOOL_COLOR, WOOL_SHADE_COLOR) +
  FLEECE_TUFTS.map((tuft) => drawCurl(tuft, WOOL_SHADE_COLOR)).join('');

const drawBurstingPitcher = ({ getRandom }: PartContext): string =>
  applyTransform(
    { y: -150 },
    drawRays(16, 230, 360, YELLOW, 0.8) +
      drawGlow(0, 0, 170, ORANGE) +
      drawStroke('M0 40V150', DARK_WOOD, 16) +
      applyTransform({ y: 55, scale: 0.62 }, drawFire(getRandom)) +
      drawRepeated(9, (index) =>
        applyTransform(
          { rotation: index * 25 - 70 },
          applyTransform(
            { y: -115 - getRandom() * 40, rotation: getRandom() * 90 },
            drawSolid('M-24-14Q0-30 26-16L12 4L16 22L-16 14Z', CLAY, drawStroke('M-24-4Q0-18 26-6', LINEN, 4)),
          ),
        ),
      ),
  );

const drawTorchBearer = (): string =>
  drawGlow(28, -100, 80, ORANGE) +
  drawKitPart('soldier waving', { scale: 0.24 }) +
  drawStroke('M25-62L28-88', DARK_WOOD, 6) +
  drawFlame(28, -86, 40);

/** The valley at night, with Gideon's companies on the ridges around Midian's tents. */
function drawSurroundedCamp(): string {
  const ridges =
    drawPath('M0 520Q600 150 1200 520V1200H0Z', '#27285a') +
    drawEllipse(600, 720, 640, 290, '#5a4068') +
    drawGlow(600, 660, 520, ORANGE, 0.6);
  const torchBearers = drawRepeated(17, (index) => {
    const offset = index / 8 - 1;
    return applyTransform(
      {
        x: 600 + offset * 580,
        y: 358 + offset ** 2 * 175,
        scale: 0.75 + Math.abs(offset) * 0.3,
        isFlipped: offset > 0,
      },
      drawTorchBearer(),
    );
  });
  const tents = [5, 6, 5].map((tentCount, row) =>
    drawRepeated(tentCount, (column) =>
      drawKitPart('tent lit', {
        x: 620 + (column - (tentCount - 1) / 2) * (125 + row * 36),
        y: 530 + row * 88,
        scale: 0.15 + row * 0.04,
      }),
    ),
  );
  const fleeingMidianites = [560, 680, 790].map((x, index) =>
    drawKitPart('midianite-raider running afraid', {
      x,
      y: 860 + (index % 2) * 40,
      scale: 0.4,
      isFlipped: index === 0,
    }),
  );
  const foreground = drawPath('M0 930Q300 930 600 1010Q900 960 1200 950V1200H0Z', '#33295a');
  return ridges + torchBearers + tents.join('') + fleeingMidianites.join('') + foreground;
}

const drawHandfulOfWater = (): string =>
  drawEllipse(0, -84, 26, 9, WATER) +
  drawStroke('M-12-86H6', WHITE, 3) +
  drawRepeated(5, (index) => drawDroplet(index * 9 - 14, -8 - ((index * 23) % 56), 5, WATER));

export const GIDEON_PARTS: PartTable = {
  'handful-of-water': { width: 60, height: 94, anchor: 'air', isOpenwork: true, draw: drawHandfulOfWater },
  'dripping-fleece': { width: 200, height: 270, draw: drawDrippingFleece },
  'bursting-pitcher': {
    width: 320,
    height: 320,
    anchor: 'air',
    isLuminous: true,
    isOpenwork: true,
    draw: drawBurstingPitcher,
  },
  'torch-ring': defineCanvasPart('backdrop', drawSurroundedCamp),
};

import { drawDroplet, drawFlame } from '../../materials/ornaments';
import { CLAY, DARK_WOOD, LINEN, ORANGE, WATER, WHITE, YELLOW } from '../../materials/palette';
import { drawSolid } from '../../materials/surfaces';
import { drawFire } from '../../nature/fire';
import { type Billow, drawBillows, drawCurl, drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawEllipse, drawGlow, drawRepeated, drawStroke } from '../../svg';

// prettier-ignore
const FLEECE_TUFTS: readonly Billow[] = [
  [-78, -222, 22], [-48, -232, 30], [-10, -234, 33], [30, -226, 31], [64, -208, 25], [-44, -196, 27], [-4, -188, 32], [36, -182, 28], [66, -172, 17], [6, -158, 18],
];

const drawDrippingFleece = (): string =>
  drawGlow(0, -170, 190, WHITE, 0.6) +
  drawSolid('M-88-54Q-78 0-30 0H30Q78 0 88-54Z', CLAY, drawStroke('M-80-28Q0-8 80-28', LINEN, 5)) +
  drawEllipse(0, -54, 88, 17, DARK_WOOD) +
  drawEllipse(0, -53, 80, 13, WATER) +
  drawStroke('M4-150V-56', WATER, 8) +
  drawRepeated(10, (index) => drawDroplet(index * 12 - 52, -72 - ((index * 29) % 70), 5, WATER)) +
  drawStroke('M-52-190l-10 44M-30-180l-4 40M48-176l6 42M72-176l14 34M80-214q20 0 22 22', '#dcc398', 15) +
  drawBillows(FLEECE_TUFTS, WHITE, '#d8c9a8') +
  FLEECE_TUFTS.map((tuft) => drawCurl(tuft, '#d8c9a8')).join('');

const drawBurstingPitcher = ({ getRandom }: PartContext): string =>
  applyTransform(
    { y: -150 },
    drawRays(16, 230, 360, YELLOW, 0.8) +
      drawGlow(0, 0, 170, ORANGE) +
      drawStroke('M0 40V150', DARK_WOOD, 16) +
      applyTransform({ y: 55, scale: 0.62 }, drawFire(getRandom)) +
      drawRepeated(9, (index) =>
        applyTransform(
          { rotation: index * 34 - 136 },
          applyTransform(
            { y: -115 - getRandom() * 40, rotation: getRandom() * 90 },
            drawSolid('M-24-14Q0-30 26-16L12 4L16 22L-16 14Z', CLAY, drawStroke('M-24-4Q0-18 26-6', LINEN, 4)),
          ),
        ),
      ),
  );

const drawTorchRing = (): string =>
  drawRepeated(30, (index) => {
    const angle = (index / 30) * 2 * Math.PI;
    return applyTransform(
      { x: 600 + Math.cos(angle) * 560, y: 760 + Math.sin(angle) * 130, scale: 1 + Math.sin(angle) * 0.3 },
      drawGlow(0, -20, 70, ORANGE) + drawStroke('M0 0V40', DARK_WOOD, 7) + drawFlame(0, 0, 48),
    );
  });

export const GIDEON_PARTS: PartTable = {
  'dripping-fleece': { width: 200, height: 270, draw: drawDrippingFleece },
  'bursting-pitcher': {
    width: 320,
    height: 320,
    anchor: 'air',
    isLuminous: true,
    isOpenwork: true,
    draw: drawBurstingPitcher,
  },
  'torch-ring': { width: 1200, height: 1200, layer: 'backdrop', isLuminous: true, draw: drawTorchRing },
};

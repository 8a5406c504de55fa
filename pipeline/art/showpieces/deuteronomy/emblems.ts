import { drawHighlight, drawSparkle } from '../../materials/ornaments';
import { SCARLET, YELLOW } from '../../materials/palette';
import { drawSolid } from '../../materials/surfaces';
import { type Billow, drawBillows, drawCrescent, drawCurl, drawRays } from '../../nature/skyShapes';
import type { PartTable } from '../../part';
import { applyTransform, drawCircle, drawGlow, drawPath } from '../../svg';

const MOON_COLOR = '#fff3cf';
const CRADLE_BILLOW_COUNT = 25;

const drawGlowingHeart = (): string =>
  applyTransform({ y: -80 }, drawRays(16, 260, 360, YELLOW, 0.9)) +
  drawGlow(0, -80, 170, YELLOW) +
  drawSolid('M0 0C-130-80-70-190 0-120C70-190 130-80 0 0Z', SCARLET) +
  drawHighlight('M-58-96Q-56-124-32-122', 8) +
  drawSparkle(92, -146, 16) +
  drawSparkle(-88, -34, 12);

function drawMoonPhases(): string {
  const waningMoons = drawCrescent(420, -60, 52) + drawPath('M230-180a54 54 0 0 0 0 108Z', MOON_COLOR);
  const fullMoon = drawGlow(0, -150, 170, MOON_COLOR, 0.5) + drawCircle(0, -150, 60, MOON_COLOR);
  return fullMoon + waningMoons + applyTransform({ isFlipped: true }, waningMoons);
}

/** A crescent of cloud that is thickest at its base and tapers to two raised tips. */
function drawCloudCradle(): string {
  const billows = Array.from({ length: CRADLE_BILLOW_COUNT }, (_, index): Billow => {
    const angle = (index / (CRADLE_BILLOW_COUNT - 1) - 0.5) * 4.4;
    return [Math.sin(angle) * 480, Math.cos(angle) * 340 - 440, 108 - Math.abs(angle) * 30 + (index % 2) * 12];
  });
  const curls = billows.filter((_, index) => index % 3 === 0).map((billow) => drawCurl(billow, '#f3cd7c'));
  return drawGlow(0, -400, 640, YELLOW, 0.6) + drawBillows(billows, '#fff6dc', '#f3c566') + curls.join('');
}

export const EMBLEM_PARTS: PartTable = {
  'glowing-heart': { width: 170, height: 150, anchor: 'air', isLuminous: true, draw: drawGlowingHeart },
  'moon-phases': { width: 960, height: 210, layer: 'sky', isLuminous: true, draw: drawMoonPhases },
  'cloud-cradle': {
    width: 1100,
    height: 700,
    hasCanvasScale: true,
    isLuminous: true,
    isTranslucent: true,
    draw: drawCloudCradle,
  },
};

import { drawSparkle } from '../../materials/ornaments';
import { GOLD, WHITE, YELLOW } from '../../materials/palette';
import { drawRays } from '../../nature/skyShapes';
import type { PartTable } from '../../part';
import { applyTransform, drawCircle, drawGlow, drawRepeated } from '../../svg';
import { JEWELED_CITY } from './jeweledCity';
import { JOURNEY_PARTS } from './journey';
import { LEAPING_FISH } from './leapingFish';

// From darkness at the edge to daylight at Tobit's face.
const SIGHT_RING_COLORS = ['#1c2050', '#3a3584', '#7c48ab', '#d8566a', '#f08a2c', GOLD, YELLOW, '#fff3c4'];

function drawReturningSight(getRandom: () => number): string {
  const rings = SIGHT_RING_COLORS.map((color, index) => drawCircle(0, 0, 1150 - index * 125, color)).join('');
  const sparkles = drawRepeated(30, () => drawSparkle(getRandom() * 1200, getRandom() * 900, 10 + getRandom() * 22));
  return (
    applyTransform({ x: 800, y: 430 }, rings + drawRays(22, 1100, 360, WHITE, 0.35) + drawGlow(0, 0, 420, WHITE)) +
    sparkles
  );
}

export const TOBIT_PARTS: PartTable = {
  ...JOURNEY_PARTS,
  'tigris-fish': LEAPING_FISH,
  'jeweled-city': JEWELED_CITY,
  'returning-sight': {
    width: 1200,
    height: 1200,
    layer: 'backdrop',
    isLuminous: true,
    draw: ({ getRandom }) => drawReturningSight(getRandom),
  },
};

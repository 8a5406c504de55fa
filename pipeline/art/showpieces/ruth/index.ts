import { drawGrainEar, drawMirrored } from '../../materials/ornaments';
import { STRAW, WHEAT } from '../../materials/palette';
import { drawFlower } from '../../nature/plants';
import type { PartTable } from '../../part';
import { applyTransform, drawRepeated, drawStroke } from '../../svg';
import { HARVEST_PARTS } from './harvest';

const POPPY_COLOR = '#dc4a3d';
const CORNFLOWER_COLOR = '#5f7fd6';

/** Tall barley and field flowers, rising from the center towards one bottom corner. */
function drawBarleyCorner(): string {
  const stalks = drawRepeated(11, (index) => {
    const x = 610 - index * 19;
    const height = 330 - index * 30 + (index % 2) * 46;
    const stem = drawStroke(`M${x} 0Q${x + 10} ${-height / 2} ${x - 22} ${-height}`, STRAW, 6);
    const ear = drawGrainEar(0, 0, 34, -10 - (index % 3) * 7, index % 2 ? WHEAT : '#e3a93c');
    return stem + applyTransform({ x: x - 21, y: 6 - height, scale: 4 }, ear);
  });
  const flowers = drawRepeated(5, (index) =>
    applyTransform(
      { x: 570 - index * 62, y: 16, scale: 2.2 - index * 0.25 },
      drawFlower(index % 2 ? CORNFLOWER_COLOR : POPPY_COLOR),
    ),
  );
  return stalks + flowers;
}

export const RUTH_PARTS: PartTable = {
  ...HARVEST_PARTS,
  'barley-border': {
    width: 1200,
    height: 1200,
    layer: 'overlay',
    draw: () => applyTransform({ x: 600, y: 1200 }, drawMirrored(drawBarleyCorner())),
  },
};

import { drawGem, drawSparkle } from '../../materials/ornaments';
import { BLUE, GOLD, LEAF, PURPLE, SCARLET, TEAL, YELLOW } from '../../materials/palette';
import { drawMetal, drawMetalBlock } from '../../materials/surfaces';
import type { Part } from '../../part';
import { drawGlow, drawPath, drawRect, drawRepeated } from '../../svg';

const GEM_COLORS = [BLUE, LEAF, SCARLET, TEAL, PURPLE];
const TOWERS = [
  { x: -300, height: 400 },
  { x: 300, height: 400 },
  { x: -155, height: 490 },
  { x: 155, height: 490 },
  { x: 0, height: 590 },
];

function drawTower({ x, height }: (typeof TOWERS)[number], index: number): string {
  const color = GEM_COLORS[index];
  return (
    drawMetal(`M${x - 58} ${-height}q0-70 58-104q58 34 58 104Z`, color) +
    drawMetalBlock(x - 64, -height, 128, height, GOLD) +
    drawRect(x - 72, -height - 8, 144, 20, YELLOW, 6) +
    drawGem(x, -height + 74, 32, GEM_COLORS[(index + 1) % GEM_COLORS.length])
  );
}

const drawWall = (): string =>
  drawRepeated(13, (index) => drawRect(-380 + index * 60, -250, 40, 40, YELLOW, 4)) +
  drawMetalBlock(-380, -220, 760, 220, GOLD) +
  drawRepeated(10, (index) => drawGem(-333 + index * 74, -165, 24, GEM_COLORS[index % GEM_COLORS.length])) +
  drawPath('M-80 0V-110a80 80 0 0 1 160 0V0Z', BLUE) +
  drawPath('M-60 0V-108a60 60 0 0 1 120 0V0Z', '#fff6cf');

export const JEWELED_CITY: Part = {
  width: 780,
  height: 700,
  isLuminous: true,
  draw: ({ getRandom }) =>
    drawGlow(0, -340, 620, YELLOW) +
    TOWERS.map(drawTower).join('') +
    drawWall() +
    drawRepeated(14, () => drawSparkle(-380 + getRandom() * 760, -80 - getRandom() * 600, 14 + getRandom() * 16)),
};

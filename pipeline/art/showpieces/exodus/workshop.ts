import { drawMirrored } from '../../materials/ornaments';
import { BLUE, DARK_WOOD, GOLD, LINEN, PALE_WOOD, PURPLE, SCARLET, SILVER, WOOD } from '../../materials/palette';
import { drawBlock, drawMetal, drawRod, drawSolid } from '../../materials/surfaces';
import { drawSparkle } from '../../nature/skyShapes';
import type { PartTable } from '../../part';
import { drawRepeated, drawStroke } from '../../svg';
import { drawKitPart } from '../kitParts';

const CLOTH_COLORS = [BLUE, SCARLET, PURPLE];
const GIFT_ROWS = [
  ['pitcher'],
  ['cloth', 'jewels'],
  ['necklace', 'yarn', 'cloth'],
  ['cloth', 'gold-bars', 'oil', 'yarn'],
  ['firewood', 'cloth', 'chest open', 'cloth', 'jewels'],
];

const drawGiftHeap = (): string =>
  drawSolid('M-250 0Q-150-200 0-290Q150-200 250 0Z', GOLD) +
  GIFT_ROWS.map((gifts, rowIndex) =>
    drawRepeated(gifts.length, (index) => {
      const isTextile = gifts[index] === 'cloth' || gifts[index] === 'yarn';
      const transform = { x: (index - (gifts.length - 1) / 2) * 100, y: (rowIndex - 4) * 64, scale: 1.15 };
      return drawKitPart(gifts[index], transform, isTextile ? CLOTH_COLORS[(index + rowIndex) % 3] : undefined);
    }),
  ).join('') +
  drawMirrored(drawSparkle(130, -270, 20, '#ffffff') + drawSparkle(210, -160, 14, '#ffffff'));

const drawTabernaclePlan = (): string =>
  drawMirrored(drawRod('M190 0V-430', WOOD, 14)) +
  drawBlock(-184, -416, 368, 250, LINEN) +
  drawStroke('M-168-400H168V-182H-168Z', BLUE, 4) +
  drawKitPart('tabernacle', { y: -226, scale: 0.26 });

const drawSawhorse = (): string =>
  drawMirrored(drawRod('M90 0L150-140M160 0L100-140', DARK_WOOD, 14)) +
  drawMetal(`M-150-230L10-50l-18 12${'l-2-16l-16-2'.repeat(9)}Z`, SILVER) +
  drawBlock(-210, -150, 420, 36, PALE_WOOD, drawStroke('M-200-138H-20M30-126H200', WOOD, 2)) +
  drawRod('M-150-230l-24-24l-30 30l32 26', WOOD, 13) +
  drawSolid('M-70 0Q-10-50 50 0Z', LINEN);

const drawRobeStand = (): string =>
  drawRod('M0 0V-420M-70 0H70M-120-380H120', WOOD, 14) + drawKitPart('priest-robe', { y: -50, scale: 1.6 });

const drawGoldThread = (): string =>
  drawRod('M-130-10C-60-10-20-60-50-76C-90-90-80-10 0-30C70-50 60-120 26-108C-10-90 50-20 130-110', GOLD, 7) +
  drawSparkle(-70, -110, 14, '#ffffff') +
  drawSparkle(90, -130, 18, '#ffffff');

const drawCinnamon = (): string =>
  drawRepeated(5, (index) => drawRod(`M${index * 9 - 18} -6L${(index - 2) * 15} -96`, '#a85c32', 12)) +
  drawStroke('M-28-44H28', LINEN, 6);

export const WORKSHOP_PARTS: PartTable = {
  'gift-heap': { width: 520, height: 350, draw: drawGiftHeap },
  'tabernacle-plan': { width: 395, height: 435, isOpenwork: true, draw: drawTabernaclePlan },
  sawhorse: { width: 420, height: 255, isOpenwork: true, draw: drawSawhorse },
  'robe-stand': { width: 345, height: 425, draw: drawRobeStand },
  'gold-thread': { width: 270, height: 150, anchor: 'air', isOpenwork: true, draw: drawGoldThread },
  cinnamon: { width: 75, height: 102, draw: drawCinnamon },
};

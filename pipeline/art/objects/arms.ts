import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawGem,
  drawLeaf,
  drawMirrored,
  drawRadial,
  drawRosette,
  drawScattered,
  drawTassel,
  drawZigzag,
} from '../materials/ornaments';
import {
  BRONZE,
  DARK_WOOD,
  GOLD,
  LEATHER,
  LINEN,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  TEAL,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';

export const drawSword = (color = SILVER): string =>
  drawPanel(
    'M-5-28L-7-82L0-104L7-82L5-28Z',
    tintColor(color, 0.3),
    drawPath('M0-104L8-82V-28H0Z', shadeColor(color, 0.16)),
  ) +
  drawCord('M0-6V-24', LEATHER, 6) +
  drawMetal('M-16-32Q0-27 16-32L14-25Q0-21-14-25Z', GOLD) +
  drawSphere(0, -5, 5, GOLD) +
  drawGem(0, -27, 3, SCARLET);

export const drawSpear = (): string =>
  drawRod('M0-1V-134', WOOD, 3) +
  drawPanel('M0-162Q11-142 2-132H-2Q-11-142 0-162Z', SILVER, drawRect(0, -162, 9, 32, shadeColor(SILVER))) +
  drawCord('M0-126V-132', SCARLET, 4.4);

const drawShield = (color = SCARLET): string =>
  drawMetal(createOvalPath(0, -45, 45, 45), BRONZE) +
  drawOval(0, -45, 37, 37, color) +
  applyTransform(
    { y: -45 },
    drawRadial(16, drawCircle(0, -41, 1.6, YELLOW)) + drawRadial(8, drawPath('M-4-14L0-33L4-14Z', GOLD)),
  ) +
  drawSphere(0, -45, 12, GOLD);

const drawBow = (): string =>
  drawStroke('M-12-6V-104', LINEN, 1) +
  drawRod('M-16-2C-8-14 16-22 14-55C16-88-8-96-16-108', WOOD, 4) +
  drawCord('M14-48V-62', SCARLET, 5);

const drawArrow = (): string =>
  drawRod('M0-2V-86', PALE_WOOD, 2.4) +
  drawMetal('M0-102L7-83L0-86L-7-83Z', SILVER) +
  drawMirrored(drawPanel('M1-24L8-16V0L1-7Z', SCARLET));

const drawQuiver = (): string =>
  applyTransform(
    { x: -8, rotation: 12 },
    drawRepeated(3, (index) =>
      applyTransform(
        { x: index * 10 - 10, y: -108 - (index % 2) * 6, scale: 0.8, rotation: 174 + index * 6 },
        drawArrow(),
      ),
    ) +
      drawSolid(
        'M-13-80H13L8-5Q0 4-8-5Z',
        LEATHER,
        drawStroke('M-16-75H16M-16-12H16', GOLD, 4) + drawZigzag(-16, -62, 32, LINEN) + drawRosette(0, -40, 7, TEAL),
      ) +
      drawRod('M-12-70Q-34-30-9-18', DARK_WOOD, 2) +
      drawTassel(14, -72, 18, TEAL),
  );

const drawSling = (): string =>
  drawCord('M-18-14Q-14-56 0-84Q14-56 18-14', STRAW, 2.4) +
  drawRod(createOvalPath(0, -89, 4, 6), STRAW, 2) +
  drawSphere(0, -19, 11, STONE) +
  drawSolid('M-20-18Q0-8 20-18C18 6-18 6-20-18Z', LEATHER);

const drawHelmet = (): string =>
  drawLeaf(0, -62, 28, 20, SCARLET) +
  drawMetal('M-30-24C-30-50-12-62 0-68C12-62 30-50 30-24V-4L18 0L15-22H-15L-18 0L-30-4Z', BRONZE) +
  drawMetalBlock(-32, -31, 64, 9, GOLD, drawDots(-26, -26.5, 52, 8, 1.3, DARK_WOOD));

const drawClub = (): string =>
  drawSolid(
    'M-4 0L-5-44C-20-92 20-98 12-66L4-40V0Z',
    WOOD,
    drawScattered(1, -68, 7, 14, 6, drawCircle(0, 0, 1.6, DARK_WOOD)),
  ) + drawCord('M0-6V-22', LEATHER, 8);

const drawJawbone = (): string =>
  drawRepeated(6, (index) => drawBlock(index * 8 - 12, -36 + index * 1.2, 7, 13, WHITE)) +
  drawRepeated(2, (index) =>
    applyTransform(
      { x: 47 + index * 5, y: -24 + index * 2, rotation: 24 + index * 14 },
      drawBlock(-2, -11, 5, 13, WHITE),
    ),
  ) +
  drawSolid(
    'M-48-72L-38-62L-28-74C-26-48-22-30-6-28L36-21L52-27Q58-16 44-10L-14-1C-52 6-54-24-48-72Z',
    LINEN,
    drawStroke('M-40-44Q-40-14-16-12', SANDSTONE, 2.4) + drawEllipse(32, -14, 2.4, 1.4, WOOD),
  );

export const ARMS_PARTS: PartTable = {
  sword: definePart({ size: [32, 103], scale: 1.6, grip: [0, -14] }, ({ color }) => drawSword(color)),
  spear: definePart({ size: [12, 161], scale: 2.8, grip: [0, -80] }, drawSpear),
  shield: definePart({ size: [90, 90], scale: 1.5, grip: [0, -45] }, ({ color }) => drawShield(color)),
  bow: definePart({ size: [36, 110], scale: 2, grip: [14, -55] }, drawBow),
  arrow: definePart({ size: [16, 101], scale: 1.4, grip: [0, -44] }, drawArrow),
  quiver: definePart({ size: [62, 113], scale: 1.4, grip: [0, -46] }, drawQuiver),
  sling: definePart({ size: [40, 96], scale: 1.1, grip: [0, -88] }, drawSling),
  helmet: definePart({ size: [64, 88], scale: 0.85, grip: [0, -24] }, drawHelmet),
  club: definePart({ size: [26, 86], scale: 1.4, grip: [0, -14] }, drawClub),
  jawbone: definePart({ size: [120, 73], scale: 1.1, grip: [-34, -36] }, drawJawbone),
};

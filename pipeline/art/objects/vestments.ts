import { shadeColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawBell,
  drawFringe,
  drawGem,
  drawMirrored,
  drawSparkle,
  drawStripes,
  drawWriting,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEAF,
  LINEN,
  OLIVE,
  ORANGE,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  TEAL,
  WHITE,
  WINE,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawCord,
  drawMetalBlock,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { TUNIC_PATH } from './clothing';
import { drawBundle } from './containers';
import { drawStone } from './tools';

const BREASTPLATE_GEM_COLORS = [SCARLET, YELLOW, LEAF, TEAL, BLUE, WHITE, ORANGE, PINK, PURPLE, OLIVE, IRON, WINE];

export const drawBreastplate = (): string =>
  drawMirrored(
    drawCord('M27-74Q40-86 32-100', GOLD, 3.4) +
      drawRod('M30-8Q42-8 44 0', BLUE, 3) +
      drawRod(createOvalPath(28, -75, 4, 4), GOLD, 2),
  ) +
  drawBlock(-33, -76, 66, 74, PURPLE, drawStripes(-33, -76, 3, 76, 22, [BLUE, GOLD, SCARLET])) +
  drawMetalBlock(-29, -72, 58, 66, GOLD) +
  BREASTPLATE_GEM_COLORS.map((color, index) =>
    drawGem((index % 3) * 18 - 18, Math.floor(index / 3) * 15.6 - 62.4, 7, color),
  ).join('');

const drawEphod = (): string =>
  drawPanel(
    'M-24-94H-12Q0-76 12-94H24L22-54L30-5H-30L-22-54Z',
    GOLD,
    drawStripes(-32, -96, 4, 92, 16, [GOLD, BLUE, PURPLE, SCARLET]) + drawZigzag(-32, -10, 64, WHITE),
  ) +
  drawFringe(-30, -5, 60, GOLD) +
  drawRod('M-23-46H23M-2-46l-5 22M2-46l5 22', LINEN, 4.4) +
  applyTransform({ y: -50, scale: 0.4 }, drawBreastplate()) +
  drawMirrored(drawSphere(18, -93, 6, GOLD) + drawGem(18, -93, 4, INK));

export const drawTurban = (): string =>
  drawSolid(
    'M-36-4C-54-34-34-66 0-68C34-66 54-34 36-4Q0 3-36-4Z',
    WHITE,
    drawStroke('M-42-24Q0-32 30-60M-42-40Q-10-44 12-68M42-24Q20-28 2-38M42-40Q28-42 18-48', SANDSTONE, 1.6) +
      drawStroke('M-42-15Q0-8 42-15', BLUE, 6),
  ) + drawMetalBlock(-22, -22, 44, 17, GOLD, drawWriting(-16, -15.5, 6, 1, DARK_WOOD));

const drawPriestRobe = (): string =>
  applyTransform(
    { y: -9 },
    drawEllipse(0, -95, 11, 5, INK) +
      drawPanel(
        TUNIC_PATH,
        BLUE,
        drawMirrored(
          drawPath('M25-96L58-68L42-48L25-66Z', WHITE) + drawStroke('M10-70L17-10', shadeColor(BLUE, 0.25), 1.4),
        ) +
          drawStroke('M-12-97Q0-80 12-97M-34-5Q0 0 34-5', GOLD, 4) +
          drawZigzag(-32, -10, 64, YELLOW, 2),
      ),
  ) +
  drawRepeated(5, (index) => drawBell(index * 15 - 30, -10, 10)) +
  drawRepeated(4, (index) => drawSphere(index * 15 - 22.5, -5, 3.4, index % 2 ? PURPLE : SCARLET));

const drawLots = (): string =>
  applyTransform({ y: -6, scale: 0.9 }, drawBundle(BLUE)) +
  applyTransform({ x: -22, scale: 0.55 }, drawStone(WHITE)) +
  applyTransform({ x: 22, scale: 0.55 }, drawStone(shadeColor(IRON, 0.4))) +
  drawMirrored(drawSparkle(22, -13, 8, GOLD));

export const VESTMENT_PARTS: PartTable = {
  breastplate: definePart({ size: [90, 102], scale: 1.05, grip: [0, -30] }, drawBreastplate),
  ephod: definePart({ size: [62, 99], scale: 1.8, grip: [0, -80] }, drawEphod),
  turban: definePart({ size: [86, 68], scale: 0.85, grip: [0, -8] }, drawTurban),
  'priest-robe': definePart({ size: [108, 109], scale: 2, grip: [0, -90] }, drawPriestRobe),
  lots: definePart({ size: [90, 67], scale: 0.6, grip: [0, -12] }, drawLots),
};

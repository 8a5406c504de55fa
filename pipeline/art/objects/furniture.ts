import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawBlaze,
  drawDots,
  drawFlame,
  drawFringe,
  drawGem,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawStacked,
  drawStripes,
  drawTassel,
  drawWriting,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  CLAY,
  DARK_WOOD,
  GOLD,
  INK,
  LEATHER,
  LINEN,
  MUD_BRICK,
  PALE_WOOD,
  PURPLE,
  SCARLET,
  STRAW,
  TEAL,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../materials/surfaces';
import type { PartTable } from '../part';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../svg';

const drawTable = (color = SCARLET): string =>
  drawRod('M-42-18H42', DARK_WOOD, 4) +
  drawMirrored(drawPanel('M36-50H46L48 0H42Z', WOOD)) +
  drawBlock(-58, -57, 116, 8, PALE_WOOD) +
  drawBlock(-28, -57.5, 56, 24, LINEN, drawRect(-28, -45, 56, 8, color) + drawZigzag(-28, -39, 56, LINEN)) +
  drawFringe(-27, -33, 54, LINEN);

const drawStool = (): string =>
  drawRod('M0-46V-4', DARK_WOOD, 6) +
  drawMirrored(drawRod('M18-46L28-3', WOOD, 7)) +
  drawRod('M-23-20H23', WOOD, 4) +
  drawBlock(-32, -55, 64, 10, PALE_WOOD);

export const drawBench = (): string =>
  drawMirrored(drawPanel('M44-44H56L60 0H50Z', WOOD)) +
  drawRod('M-50-18H50', DARK_WOOD, 4) +
  drawBlock(-72, -51, 144, 9, PALE_WOOD, drawStroke('M-60-47H10M24-45H62', WOOD, 0.8));

const drawChair = (): string =>
  drawRod('M-24-2V-50L-30-102M26-2V-42M-24-18H26', WOOD, 6) +
  applyTransform({ x: -22, y: -50, rotation: -6 }, drawBlock(-3, -46, 9, 44, TEAL)) +
  drawBlock(-28, -43, 58, 7, PALE_WOOD) +
  drawOval(3, -46, 26, 5, TEAL) +
  drawSphere(-30, -104, 4.6, GOLD);

const drawBed = (color = BLUE): string =>
  drawRod('M-72-2V-52M72-2V-36', WOOD, 6) +
  drawBlock(-72, -22, 144, 8, WOOD) +
  drawBlock(-69, -32, 138, 11, LINEN) +
  drawOval(-52, -37, 16, 7, WHITE) +
  drawPanel(
    'M-32-34H68V-12Q18-8-32-12Z',
    color,
    drawZigzag(-32, -17, 104, GOLD) + drawRect(-32, -35, 10, 26, tintColor(color, 0.5)),
  ) +
  drawSphere(-72, -54, 4.4, PALE_WOOD) +
  drawSphere(72, -38, 4.4, PALE_WOOD);

export const drawMat = (color = SCARLET): string =>
  drawMirrored(drawRepeated(5, (index) => drawStroke(`M${60 + index * 2.6} ${index * 3 - 14}h6`, LINEN, 1))) +
  drawPanel(
    'M-60-15H60L73 0H-73Z',
    color,
    drawStroke('M-57-13H57L66-2H-66Z', GOLD, 1) +
      drawRepeated(7, (index) => drawPath(`M${index * 16 - 55}-7.5l7-3.5l7 3.5l-7 3.5Z`, index % 2 ? LINEN : TEAL)),
  );

export const drawCushion = (color = PURPLE): string =>
  drawSolid(
    'M-46-30Q0-40 46-30Q52-16 46-2Q0 4-46-2Q-52-16-46-30Z',
    color,
    drawRepeated(3, (index) => drawRosette(index * 26 - 26, -17, 8, GOLD)),
  ) + drawMirrored(drawTassel(49, -30, 16, GOLD));

const drawThrone = (color = SCARLET): string =>
  drawMetal('M-32-40V-100Q0-134 32-100V-40Z', GOLD) +
  drawPanel('M-24-42V-96Q0-120 24-96V-42Z', color) +
  drawRosette(0, -92, 11, GOLD) +
  drawMetalBlock(-36, -38, 72, 30, GOLD, drawStripes(-27, -30, 6, 14, 9, [BLUE, GOLD, TEAL, GOLD])) +
  drawOval(0, -41, 31, 6, color) +
  drawMirrored(
    drawMetalBlock(31, -62, 9, 55, GOLD) + drawSphere(35.5, -65, 6.5, GOLD) + drawSphere(32, -103, 4, TEAL),
  ) +
  drawBlock(-50, -8, 100, 8, LINEN, drawDots(-44, -4, 88, 12, 1.4, BLUE));

const drawCradle = (): string =>
  drawRod('M-46-12Q0 8 46-12', DARK_WOOD, 5) +
  drawOval(-22, -42, 14, 8, WHITE) +
  drawOval(10, -39, 28, 8, WATER) +
  drawPanel(
    'M-44-62Q-34-62-34-40H36Q36-52 44-52L36-10H-36Z',
    PALE_WOOD,
    drawRepeated(3, (index) => drawRosette(index * 22 - 22, -25, 7, SCARLET)),
  );

export const drawChest = (state: string): string =>
  (state === 'open'
    ? drawPanel('M-44-40L-38-78H38L44-40Z', DARK_WOOD, drawStroke('M-44-40L-38-78H38L44-40', GOLD, 6)) +
      drawStacked(0, -42, 11, 4, 7, drawOval(0, 0, 7, 4.5, GOLD)) +
      drawGem(-18, -50, 6, SCARLET) +
      drawGem(16, -52, 6, TEAL)
    : drawSolid('M-46-40C-46-72 46-72 46-40Z', WOOD, drawMirrored(drawRect(24, -70, 8, 30, GOLD)))) +
  drawBlock(
    -46,
    -40,
    92,
    40,
    WOOD,
    drawStroke('M-46-27H46M-46-14H46', DARK_WOOD, 1) + drawMirrored(drawMetalBlock(24, -40, 8, 40, GOLD)),
  ) +
  drawMetalBlock(-48, -43, 96, 5, GOLD) +
  drawMetalBlock(-7, -42, 14, 17, GOLD) +
  drawCircle(0, -33, 2.4, INK);

const drawLamp = (color = CLAY): string => drawGlow(38, -46, 40, YELLOW, 0.5) + drawOilLamp(color);

const drawOilLamp = (color: string): string =>
  drawRod('M-30-24C-56-40-54-6-30-12', color, 5) +
  drawBlock(-18, -5, 30, 5, shadeColor(color)) +
  drawSolid(
    'M-36-20C-30-40 10-38 20-28L44-32C44-16 22-3-4-3Q-32-3-36-20Z',
    color,
    drawDots(-26, -15, 48, 8, 1.6, LINEN),
  ) +
  drawEllipse(-6, -29, 13, 4, shadeColor(color, 0.55)) +
  drawFlame(38, -30, 38);

const drawTorch = (): string =>
  drawSolid('M-3 0L-6-62H6L3 0Z', WOOD) +
  drawBlaze(0, -70, 44) +
  drawSolid('M-7-56L-11-73H11L7-56Z', DARK_WOOD, drawStroke('M-12-68L12-64M-12-62L12-58', STRAW, 2));

const drawLantern = (): string =>
  drawRod(createOvalPath(0, -87, 7, 7), BRONZE, 2.6) +
  drawBlock(-20, -60, 40, 52, YELLOW) +
  drawFlame(0, -12, 36) +
  drawMirrored(drawRod('M20-60V-8', BRONZE, 4)) +
  drawMetal('M-26-58Q-20-78 0-82Q20-78 26-58Z', BRONZE, drawDots(-14, -66, 28, 5, 1.6, YELLOW)) +
  drawMetalBlock(-25, -9, 50, 9, BRONZE);

const drawBrazier = (): string =>
  drawMirrored(drawRod('M14-36Q14-14 26-2', BRONZE, 4)) +
  drawBlaze(0, -50, 48) +
  drawMetal('M-32-54H32C28-26-28-26-32-54Z', BRONZE, drawDots(-22, -46, 44, 7, 1.8, YELLOW));

const drawOven = (): string =>
  drawSolid('M-44 0C-48-40-30-62-16-70H16C30-62 48-40 44 0Z', MUD_BRICK, drawZigzag(-40, -48, 80, LINEN)) +
  drawOval(0, -71, 19, 5, CLAY) +
  drawEllipse(0, -71, 14, 3, INK) +
  drawPath('M-20 0V-18C-20-44 20-44 20-18V0Z', INK) +
  drawBlaze(0, -2, 30) +
  drawRod('M-14-2H14', DARK_WOOD, 4);

const drawFan = (): string =>
  drawRod('M0-2V-100', GOLD, 3) +
  drawRepeated(9, (index) => drawLeaf(0, -98, 42, index * 16 - 64, index % 2 ? TEAL : WHITE)) +
  drawMetal('M-13-102A13 13 0 0 1 13-102L0-92Z', GOLD) +
  drawGem(0, -104, 4, SCARLET);

const drawCoffin = (): string =>
  drawMirrored(drawBlock(36, -7, 10, 7, DARK_WOOD)) +
  drawMetal(
    'M-68-7C-76-36-52-40-36-36Q-14-42 10-32L54-26L60-40H68V-7Z',
    GOLD,
    drawStripes(-74, -42, 4, 24, 9, [BLUE, GOLD]) +
      drawRect(-74, -18, 144, 9, TEAL) +
      drawWriting(-56, -15.5, 20, 1, YELLOW) +
      drawStroke('M-20-40V-19M0-40V-19M20-40V-19M40-40V-19', SCARLET, 3),
  ) +
  drawOval(-52, -34, 10, 6, GOLD) +
  drawStroke('M-56-36v3M-48-36v3', INK, 1);

const drawSaddle = (): string =>
  drawMirrored(drawRod('M26-40L36-64', WOOD, 7) + drawSphere(36, -66, 5, GOLD)) +
  drawSolid(
    'M-42-48Q0-36 42-48L46-14Q0-6-46-14Z',
    SCARLET,
    drawStroke('M-46-24Q0-14 46-24', BLUE, 9) + drawZigzag(-44, -19, 88, GOLD),
  ) +
  drawOval(0, -46, 28, 8, LEATHER) +
  drawRepeated(5, (index) => drawTassel(index * 20 - 40, -13, 13, GOLD));

export const FURNITURE_PARTS: PartTable = {
  table: definePart({ size: [116, 57], scale: 2.2, seat: [0, -56] }, ({ color }) => drawTable(color)),
  stool: definePart({ size: [64, 55], scale: 1.5, seat: [0, -54], seating: 'seated' }, drawStool),
  bench: definePart({ size: [144, 51], scale: 1.7, seat: [0, -50], seating: 'seated' }, drawBench),
  chair: definePart({ size: [70, 109], scale: 1.9, seat: [2, -46], seating: 'seated' }, drawChair),
  bed: definePart({ size: [154, 58], scale: 3.2, seat: [0, -33] }, ({ color }) => drawBed(color)),
  mat: definePart({ size: [146, 15], scale: 2.8, seat: [0, -7] }, ({ color }) => drawMat(color)),
  cushion: definePart({ size: [108, 35], scale: 1.3, seat: [0, -26] }, ({ color }) => drawCushion(color)),
  throne: definePart({ size: [100, 117], scale: 2.7, seat: [0, -42], seating: 'seated' }, ({ color }) =>
    drawThrone(color),
  ),
  cradle: definePart({ size: [98, 62], scale: 1.7, seat: [0, -34] }, drawCradle),
  chest: definePart(
    {
      size: [96, 64],
      scale: 1.4,
      seat: [0, -64],
      options: { state: ['closed', 'open'] },
      variantSizes: { open: [96, 78] },
    },
    ({ options }) => drawChest(options.state),
  ),
  lamp: definePart({ size: [102, 67], scale: 0.72, grip: [0, -4], isLuminous: true }, ({ color }) => drawLamp(color)),
  torch: definePart({ size: [40, 113], scale: 1.5, grip: [0, -22], isLuminous: true }, drawTorch),
  lantern: definePart({ size: [52, 95], scale: 0.95, grip: [0, -94], isLuminous: true }, drawLantern),
  brazier: definePart({ size: [64, 97], scale: 1.6, isLuminous: true }, drawBrazier),
  oven: definePart({ size: [90, 76], scale: 1.9, seat: [0, -74] }, drawOven),
  fan: definePart({ size: [76, 140], scale: 2.6, grip: [0, -50] }, drawFan),
  coffin: definePart({ size: [140, 40], scale: 2.8, seat: [0, -34] }, drawCoffin),
  saddle: definePart({ size: [92, 71], scale: 1.3, seat: [0, -48] }, drawSaddle),
};

import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawLeaf,
  drawMasonry,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawStripes,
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
  ORANGE,
  PALE_WOOD,
  PURPLE,
  SANDSTONE,
  SCARLET,
  SILVER,
  TEAL,
  WHITE,
  WOOD,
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
import { drawCrownMolding } from '../objects/sanctuary';
import type { PartTable } from '../part';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../svg';
import { drawBattlement } from './cities';
import { drawArchway, drawDoor, drawLadder } from './dwellings';

const drawColumn = (state = 'whole', color = SANDSTONE): string =>
  drawBlock(-17, -6, 34, 6, shadeColor(color, 0.1)) +
  drawSolid(
    'M-12-6L-10-104H10L12-6Z',
    color,
    drawStroke('M-5-20V-90M0-20V-90M5-20V-90', shadeColor(color, 0.2), 0.8) +
      drawStroke('M-12-99H12M-12-14H12', BLUE, 3) +
      drawStroke('M-12-94H12', SCARLET, 2) +
      (state === 'cracked' ? drawStroke('M-12-62l7 6l5-8l5 10l7-4M0-64l2-12M5-54l-4 12', INK, 1.8) : ''),
  ) +
  drawSolid(
    'M-10-103Q-12-116-22-123H22Q12-116 10-103Z',
    color,
    drawRepeated(5, (index) => drawLeaf(index * 3 - 6, -102, 21, index * 14 - 28, TEAL)),
  ) +
  drawBlock(-20, -129, 40, 6, color);

const drawPyramid = (): string =>
  drawPanel('M-92 0L0-108L36 0Z', SANDSTONE, drawMasonry(-92, -108, 130, 108, SANDSTONE, 6)) +
  drawPanel('M36 0L0-108L92 0Z', shadeColor(MUD_BRICK, 0.12), drawMasonry(0, -108, 92, 108, MUD_BRICK, 6)) +
  drawMetal('M-12-94L0-108L12-94Z', GOLD);

const drawObelisk = (): string =>
  drawBlock(-18, -9, 36, 9, MUD_BRICK) +
  drawPanel(
    'M-11-9L-7-122L0-136L7-122L11-9Z',
    SANDSTONE,
    drawPath('M0-136L4-122L6-9H12V-136Z', INK, 0.18) +
      drawRepeated(4, (index) =>
        applyTransform(
          { x: -1, y: -index * 25 },
          drawStroke(`${createOvalPath(0, -36, 2, 2.6)}M0-33v7M-3-32h6`, TEAL, 1) + drawZigzag(-4, -19, 8, LEATHER, 2),
        ),
      ),
  ) +
  drawMetal('M-7-122L0-136L7-122Z', GOLD);

const drawSphinx = (): string =>
  drawBlock(-78, -9, 156, 9, MUD_BRICK, drawMasonry(-78, -9, 156, 9, MUD_BRICK, 9)) +
  drawSolid(
    'M-70-9C-78-50-44-50-20-44L10-54H42L44-22H68Q77-20 76-9Z',
    SANDSTONE,
    drawStroke(
      'M-56-36C-34-42-28-24-36-18H-20Q-14-16-14-9M14-32Q14-20 26-20H46M66-15v6M71-15v6',
      shadeColor(SANDSTONE, 0.3),
      1.4,
    ),
  ) +
  drawPanel(
    'M12-92Q28-102 44-92L56-60L44-42H12L0-60Z',
    GOLD,
    drawRepeated(8, (index) => drawStroke(`M0 ${index * 7 - 94}H58`, BLUE, 2.8)),
  ) +
  drawBlock(25, -58, 6, 14, BLUE) +
  drawOval(28, -72, 13, 16, SANDSTONE) +
  drawBlock(15, -88, 26, 5, GOLD) +
  applyTransform(
    { x: 28, y: -74 },
    drawMirrored(drawEllipse(5.5, 0, 2.6, 1.3, INK)) + drawStroke('M0 1v5M-4 10q4 2 8 0', LEATHER, 1),
  );

const drawZiggurat = (state: string): string =>
  drawRepeated(state === 'building' ? 4 : 5, (index) =>
    applyTransform(
      { y: -index * 24 },
      drawPanel(
        `M${index * 15 - 86} 0l4-24H${82 - index * 15}l4 24Z`,
        tintColor(CLAY, 0.12 + index * 0.09),
        drawMasonry(-86, -24, 172, 24, CLAY, 4) + drawPath(`M${70 - index * 15}-24l2 24h16v-24Z`, INK, 0.16),
      ) + drawMirrored(drawRepeated(4 - index, (row) => drawArchway(20 + row * 15, -5, 5, 12))),
    ),
  ) +
  drawPanel(
    'M-13 0L-7-96H7L13 0Z',
    LINEN,
    drawRepeated(32, (index) => drawStroke(`M-13 ${-index * 3}h26`, MUD_BRICK, 0.7)),
  ) +
  (state === 'building'
    ? drawRod('M-28-96v-30M-8-96v-36M14-96v-30M-32-110H18M-32-122H18M14-122L42-134', WOOD, 1.5) +
      drawStroke('M41-133v16', INK, 0.5) +
      drawBlock(36, -117, 10, 6, CLAY) +
      applyTransform({ x: 58, y: -48, scale: 0.24, rotation: -14 }, drawLadder())
    : drawBlock(-14, -138, 28, 18, BLUE) +
      drawMetalBlock(-16, -141, 32, 4, GOLD) +
      drawArchway(0, -120, 9, 13) +
      drawArchway(0, -96, 10, 16));

export const drawTabernacle = (): string =>
  drawMirrored(drawStroke('M70-66L104-2M70-40L90-2', LINEN, 0.7) + drawRod('M103 0l2-6M89 0l2-6', BRONZE, 1.6)) +
  drawBlock(-76, -70, 90, 68, GOLD, drawStripes(-76, -70, 6, 68, 15, [GOLD])) +
  drawRepeated(15, (index) => drawMetalBlock(index * 6 - 76, -4, 5.4, 4, SILVER)) +
  drawRod('M-76-14H10M-76-26H10', GOLD, 2) +
  drawPanel('M-74-78H12V-34Q-34-28-80-34Z', LINEN, drawZigzag(-80, -36, 92, BLUE, 2)) +
  drawPanel('M-74-79H12V-46Q-34-40-79-46Z', SCARLET) +
  drawPanel('M-72-82H70L76-72H12V-58Q-34-52-78-58Z', DARK_WOOD) +
  drawBlock(
    10,
    -72,
    64,
    70,
    PURPLE,
    drawStripes(10, -72, 4, 70, 16, [BLUE, PURPLE, SCARLET, LINEN]) + drawZigzag(10, -10, 64, GOLD, 2),
  ) +
  drawRepeated(
    5,
    (index) =>
      drawMetalBlock(8 + index * 16, -72, 4, 70, GOLD) +
      drawMetalBlock(6.5 + index * 16, -72, 7, 4, GOLD) +
      drawMetalBlock(6.5 + index * 16, -4, 7, 4, BRONZE),
  ) +
  drawMetalBlock(5, -77, 74, 5, GOLD);

const drawTemple = (): string =>
  drawMirrored(drawBattlement(36, 44, 58, LINEN) + drawArchway(50, -28, 5, 14) + drawArchway(66, -28, 5, 14)) +
  drawBlock(-40, -100, 80, 94, WHITE, drawMasonry(-40, -100, 80, 94, LINEN, 7)) +
  drawCrownMolding(-103, 42) +
  drawRepeated(7, (index) => drawRosette(index * 11 - 33, -91, 3.6, GOLD)) +
  drawMetalBlock(
    -14,
    -70,
    28,
    62,
    GOLD,
    drawStroke('M0-70V-8', DARK_WOOD, 0.8) +
      drawMirrored(drawRepeated(3, (index) => drawRosette(7, -58 + index * 18, 4, tintColor(GOLD, 0.5)))),
  ) +
  drawMirrored(
    drawMetalBlock(22, -72, 9, 64, BRONZE) +
      drawOval(26.5, -76, 7.5, 6.5, BRONZE) +
      drawMetalBlock(20, -13, 13, 4, BRONZE),
  ) +
  drawRepeated(3, (index) => drawBlock(-44 - index * 6, index * 3 - 9, 88 + index * 12, 3, SANDSTONE));

const drawPalace = (): string =>
  drawBlock(-40, -68, 80, 68, shadeColor(MUD_BRICK, 0.45)) +
  drawMirrored(
    applyTransform({ x: 22, scale: 0.52 }, drawColumn()) +
      drawPanel(
        'M36 0L41-88H86L94 0Z',
        SANDSTONE,
        drawMasonry(36, -88, 60, 88, SANDSTONE, 8) +
          drawStripes(36, -80, 4, 7, 15, [BLUE, GOLD, SCARLET, GOLD]) +
          drawRect(36, -12, 60, 5, TEAL),
      ) +
      drawBlock(38, -93, 51, 6, LINEN) +
      drawRepeated(5, (index) => drawLeaf(65, -34, 22, index * 26 - 52, index % 2 ? BLUE : TEAL)) +
      drawRod('M65-34V-16', TEAL, 1.6),
  ) +
  drawBlock(-41, -78, 82, 13, LINEN) +
  drawMirrored(drawPanel('M3-75H32Q22-67 3-68Z', TEAL)) +
  drawSphere(0, -72, 4.6, SCARLET) +
  drawArchway(0, 0, 18, 44, GOLD);

const ARK_HULL_PATH = 'M-112-66Q-92-52-70-52H70Q92-52 112-66C108-26 92 0 66 0H-66C-92 0-108-26-112-66Z';

const drawArkHull = (): string =>
  drawPanel(
    ARK_HULL_PATH,
    WOOD,
    drawRepeated(6, (index) =>
      drawStroke(`M-114 ${index * 9 - 58}Q0 ${index * 7 - 34} 114 ${index * 9 - 58}`, DARK_WOOD, 0.8),
    ) +
      drawScattered(0, -26, 96, 20, 26, drawStroke('M0 0v4', DARK_WOOD, 0.6)) +
      drawStroke('M-100-6Q0 4 100-6', DARK_WOOD, 12),
  );

const drawArkFrame = (): string =>
  drawRepeated(11, (index) =>
    drawRod(`M${index * 14 - 70}-6Q${index * 19 - 95}-20 ${index * 19 - 95}-58`, PALE_WOOD, 3),
  ) +
  drawRod('M-110-64Q-104-20-80-6M110-64Q104-20 80-6M-104-52H104M-56-52V-82H20V-52M-18-52V-82', WOOD, 3) +
  applyClip('M-114 2V-46H-40v9H10v9H60v9H114V2Z', drawArkHull()) +
  drawMirrored(drawRod('M98 0L86-24', DARK_WOOD, 3)) +
  applyTransform({ x: 34, scale: 0.46, rotation: 10 }, drawLadder());

export const drawFinishedArk = (isDoorOpen: boolean): string =>
  drawBlock(-60, -82, 120, 32, PALE_WOOD, drawStroke('M-60-74H60M-60-66H60M-60-58H60', WOOD, 0.5)) +
  drawRepeated(7, (index) => drawArchway(index * 16 - 48, -61, 7, 11)) +
  drawPanel('M-70-79L-54-100H54L70-79Z', '#a4472f', drawMasonry(-70, -100, 140, 21, CLAY, 5.25)) +
  drawArkHull() +
  drawRod('M-112-66Q-92-52-70-52H70Q92-52 112-66', PALE_WOOD, 3.4) +
  drawBlock(-16, -46, 32, 34, PALE_WOOD) +
  (isDoorOpen
    ? drawRect(-13, -43, 26, 30, createGradient([INK, ORANGE])) +
      drawPanel('M-13-14H13L-18 0H-58Z', PALE_WOOD, drawStroke('M-60-10H10M-60-5H10', WOOD, 0.8))
    : applyTransform({ y: -13 }, drawDoor(26, 30)));

const drawNoahsArk = (state: string): string =>
  state === 'building' ? drawArkFrame() : drawFinishedArk(state === 'open');

export const MONUMENT_PARTS: PartTable = {
  column: definePart({ size: [44, 129], scale: 4.4, options: { state: ['whole', 'cracked'] } }, ({ color, options }) =>
    drawColumn(options.state, color),
  ),
  pyramid: definePart({ size: [184, 108], scale: 8 }, drawPyramid),
  obelisk: definePart({ size: [36, 135], scale: 5.6 }, drawObelisk),
  sphinx: definePart({ size: [156, 97], scale: 5 }, drawSphinx),
  ziggurat: definePart(
    { size: [172, 141], scale: 8, options: { state: ['whole', 'building'] }, variantSizes: { building: [172, 135] } },
    ({ options }) => drawZiggurat(options.state),
  ),
  tabernacle: definePart({ size: [212, 82], scale: 6 }, drawTabernacle),
  temple: definePart({ size: [160, 107], scale: 7 }, drawTemple),
  palace: definePart({ size: [188, 93], scale: 7 }, drawPalace),
  'noahs-ark': definePart(
    {
      size: [228, 100],
      scale: 8,
      seat: [80, -53],
      options: { state: ['whole', 'building', 'open'] },
      variantSizes: { building: [224, 84] },
    },
    ({ options }) => drawNoahsArk(options.state),
  ),
};

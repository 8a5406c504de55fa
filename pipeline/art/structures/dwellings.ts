import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawLeaf,
  drawMasonry,
  drawMirrored,
  drawScattered,
  drawTassel,
  drawWeave,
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
  IRON,
  LEAF,
  LINEN,
  MUD_BRICK,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  STONE,
  STRAW,
  TEAL,
  WHITE,
  WINE,
  WOOD,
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
import { drawMat } from '../objects/furniture';
import { drawPalmBranch } from '../objects/harvest';
import { drawFruit, drawGrapes, drawPomegranate } from '../objects/produce';
import { drawJar } from '../objects/vessels';
import type { PartTable } from '../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../svg';

export const drawArchway = (x: number, y: number, width: number, height: number, color = INK): string =>
  drawPath(`M${x - width / 2} ${y}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${y}Z`, color);

export const drawTent = (interior: string, color = '#96573f'): string =>
  drawMirrored(
    drawStroke('M62-68L98-3', LINEN, 0.9) + drawRod('M97 0L100-7', WOOD, 2) + drawRod('M60-64L62-77', WOOD, 2.4),
  ) +
  drawRod('M0-96V-110', WOOD, 2.4) +
  drawPanel(
    'M-82 0L-62-70Q-26-76 0-102Q26-76 62-70L82 0Z',
    color,
    drawMirrored(
      drawStroke('M10-96Q30-50 38 0M42-76L62 0', SANDSTONE, 6) +
        drawStroke('M26-84L50 0M54-72L73 0', shadeColor(color, 0.35), 2),
    ) + drawZigzag(-84, -5, 168, LINEN, 3),
  ) +
  markLuminous(drawPath('M-27 0L-12-74H12L27 0Z', interior === 'lit' ? createGradient([YELLOW, ORANGE]) : INK)) +
  drawMirrored(drawPanel('M0-80Q6-44 25-28L23 0H31L30-30L18-78Z', LINEN) + drawRod('M23-29H31', SCARLET, 2.4)) +
  drawPanel(
    'M-64-70Q-26-76 0-102Q26-76 64-70L66-62Q28-66 0-80Q-28-66-66-62Z',
    shadeColor(color, 0.2),
    drawStroke('M-66-63Q-28-67 0-81Q28-67 66-63', GOLD, 2.4),
  ) +
  drawMirrored(drawTassel(64, -63, 9, SCARLET) + drawTassel(36, -67, 9, SCARLET)) +
  drawBlock(-21, -3, 42, 3, SCARLET);

export const drawBooth = (): string =>
  drawBlock(-48, -92, 96, 91, shadeColor(STRAW, 0.3), drawWeave(-50, -90, 100, 90, shadeColor(STRAW, 0.3))) +
  drawMirrored(drawRod('M50-2V-100', WOOD, 5) + drawPanel('M26-92H48V-4H42Q46-30 42-40Q28-60 26-92Z', LINEN)) +
  drawRod('M-60-94H60', WOOD, 4) +
  drawMirrored(
    applyTransform({ x: 4, y: -98, scale: 0.7, rotation: 84 }, drawPalmBranch()) +
      applyTransform({ x: -10, y: -98, scale: 0.6, rotation: 66 }, drawPalmBranch()),
  ) +
  drawRepeated(13, (index) => drawLeaf(index * 9 - 54, -100, 20, 150 + (index % 3) * 30, index % 2 ? LEAF : OLIVE)) +
  applyTransform({ x: -22, y: -66, scale: 0.2 }, drawPomegranate()) +
  applyTransform({ y: -60, scale: 0.27 }, drawGrapes()) +
  applyTransform({ x: 22, y: -67, scale: 0.2 }, drawFruit(YELLOW)) +
  applyTransform({ scale: 0.5 }, drawMat());

const drawWindow = (x: number, y: number, color = INK): string =>
  drawBlock(x - 8, y - 18, 16, 18, DARK_WOOD) +
  markLuminous(drawRect(x - 6, y - 16, 12, 14, color)) +
  drawStroke(`M${x} ${y - 16}v14m-6-7h12`, WOOD, 1.2) +
  drawBlock(x - 10, y - 1, 20, 2.6, PALE_WOOD);

export const drawDoor = (width: number, height: number): string =>
  drawBlock(
    -width / 2,
    -height,
    width,
    height,
    WOOD,
    drawRepeated(4, (index) => drawStroke(`M${((index + 1) * width) / 5 - width / 2} 0V${-height}`, DARK_WOOD, 0.7)) +
      drawRepeated(
        2,
        (index) =>
          drawRect(-width / 2, -height * (0.25 + index * 0.55), width, 3, DARK_WOOD) +
          drawDots(3 - width / 2, 1.5 - height * (0.25 + index * 0.55), width - 6, 5, 0.8, GOLD),
      ),
  ) + drawRod(createOvalPath(width * 0.3, -height / 2, 2.2, 2.2), GOLD, 1);

const drawHouse = (roof: string, walls: string, interior: string, color = SANDSTONE): string =>
  drawPanel(`M46 0V-96${'h5v12'.repeat(8)}Z`, shadeColor(color, 0.2)) +
  drawBlock(
    -64,
    -100,
    114,
    100,
    color,
    drawMasonry(-64, -18, 114, 18, color, 6) +
      drawMasonry(24, -84, 10, 10, color, 5) +
      drawRect(40, -100, 10, 100, shadeColor(color, 0.12)) +
      (walls === 'mildew'
        ? drawScattered(20, -28, 20, 15, 26, drawCircle(0, 0, 3, LEAF, 0.65)) +
          drawScattered(-52, -70, 9, 14, 14, drawCircle(0, 0, 2.6, SCARLET, 0.55)) +
          drawScattered(4, -78, 14, 7, 12, drawCircle(0, 0, 2.4, OLIVE))
        : ''),
  ) +
  drawBlock(-67, -105, 120, 7, tintColor(color, 0.3)) +
  drawRepeated(8, (index) => drawSphere(index * 14.5 - 58, -93, 2.4, WOOD)) +
  applyTransform(
    { x: -22 },
    drawBlock(-19, -78, 38, 78, shadeColor(color, 0.3)) + drawDoor(32, 75) + drawBlock(-23, -82, 46, 6, DARK_WOOD),
  ) +
  drawWindow(22, -48, interior === 'lit' ? YELLOW : INK) +
  applyTransform({ x: -54, scale: 0.26 }, drawJar()) +
  (roof === 'railing'
    ? drawRepeated(11, (index) => drawRod(`M${index * 11.4 - 64}-106V-126`, WOOD, 2.4)) +
      drawRod('M-66-126H52M-66-116H52', PALE_WOOD, 2.8)
    : '');

const drawDoorway = (door: string, lintel: string): string =>
  drawBlock(-52, -118, 104, 118, SANDSTONE, drawMasonry(-52, -118, 104, 118, SANDSTONE)) +
  (door === 'open'
    ? drawRect(-25, -98, 50, 98, createGradient([ORANGE, YELLOW])) + drawPanel('M-25-98L-10-92V-5L-25 0Z', WOOD)
    : drawDoor(50, 98)) +
  drawMirrored(drawBlock(24, -98, 10, 98, PALE_WOOD)) +
  drawBlock(-40, -109, 80, 12, PALE_WOOD) +
  drawBlock(-38, -4, 76, 4, STONE) +
  (lintel === 'marked'
    ? drawStroke('M-16-103q8-2 16 0t16-1', SCARLET, 6) + drawMirrored(drawStroke('M29-80q-1 12 0 24', SCARLET, 5.4))
    : '') +
  (lintel === 'inscribed'
    ? drawWriting(-32, -105, 11, 1, BLUE) + drawWriting(-30.5, -88, 1, 8, BLUE) + drawWriting(27.5, -88, 1, 8, BLUE)
    : '');

export const drawCottage = (x: number, y: number, height: number, color: string): string =>
  applyTransform(
    { x, y },
    drawBlock(-16, -height, 32, height, color, drawRect(9, -height, 7, height, shadeColor(color, 0.18))) +
      drawBlock(-17, -height - 2, 34, 3, tintColor(color, 0.4)) +
      drawDots(-12, 4 - height, 22, 5, 0.9, DARK_WOOD) +
      drawArchway(-6, 0, 9, 16, DARK_WOOD) +
      drawArchway(4, 15 - height, 4.4, 7) +
      drawArchway(-8, 15 - height, 4.4, 7),
  );

export const drawDome = (x: number, y: number, radius: number, color: string): string =>
  drawSolid(`M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0Z`, color);

export const drawDatePalm = (): string =>
  drawCord('M0-3Q6-40 0-72', WOOD, 7) +
  drawMirrored(
    drawRepeated(4, (index) =>
      applyTransform(
        { y: -72, rotation: index * 30 - 58 },
        drawPanel('M0 0Q20-20 42 2L33-2L31 2L25-3L22 2L16-3L12 2Z', index % 2 ? LEAF : shadeColor(LEAF, 0.15)),
      ),
    ),
  ) +
  drawMirrored(drawScattered(7, -63, 4, 6, 8, drawSphere(0, 0, 2.2, ORANGE)));

const drawVillage = (): string =>
  applyTransform({ x: -52, scale: 0.8 }, drawDatePalm()) +
  drawDome(8, -62, 12, WHITE) +
  drawCottage(8, 0, 60, LINEN) +
  drawCottage(-24, 0, 50, MUD_BRICK) +
  drawCottage(44, 0, 48, SANDSTONE) +
  drawCottage(-74, 0, 32, SANDSTONE) +
  drawDome(74, -33, 11, CLAY) +
  drawCottage(74, 0, 32, LINEN) +
  drawCottage(-40, 0, 34, LINEN) +
  drawCottage(22, 0, 32, MUD_BRICK) +
  applyTransform({ x: -6, scale: 0.12 }, drawJar());

const drawCamp = (): string =>
  applyTransform({ x: -36, y: -14, scale: 0.36 }, drawTent('dark', TEAL)) +
  applyTransform({ x: 38, y: -14, scale: 0.36 }, drawTent('dark', WINE)) +
  applyTransform({ x: -70, scale: 0.38 }, drawTent('dark')) +
  applyTransform({ x: 72, scale: 0.38 }, drawTent('dark', CLAY)) +
  applyTransform({ scale: 0.48 }, drawTent('lit'));

const drawCanopy = (color = SCARLET): string =>
  drawMirrored(
    drawRod('M56-2V-112', WOOD, 3.4) +
      drawSphere(56, -115, 3.4, GOLD) +
      drawPanel('M36-104H55V-30Q50-70 36-104Z', WHITE),
  ) +
  drawPanel('M-60-106Q-20-110 0-126Q20-110 60-106Z', color) +
  drawRepeated(10, (index) => drawPanel(`M${index * 12 - 60}-106h12v6a6 6 0 0 1-12 0Z`, index % 2 ? LINEN : color)) +
  drawRod('M-60-106H60', GOLD, 2);

export const drawLadder = (): string =>
  drawRepeated(8, (index) => drawRod(`M-15 ${-12 - index * 15}H15`, PALE_WOOD, 3)) +
  drawMirrored(
    drawRod('M14-1L12-130', WOOD, 3.6) +
      drawRepeated(8, (index) => drawStroke(`M11 ${-14 - index * 15}l4 4m0-4l-4 4`, LINEN, 0.8)),
  );

const drawPrisonBars = (): string =>
  drawRepeated(8, (index) => drawRod(`M${index * 14 - 49}-4V-108`, IRON, 2.4)) +
  drawRod('M-56-28H56M-56-100H56', IRON, 3) +
  drawMirrored(drawBlock(54, -110, 14, 110, STONE, drawMasonry(54, -110, 14, 110, STONE, 10))) +
  drawBlock(-70, -120, 140, 12, STONE, drawMasonry(-70, -120, 140, 12, STONE, 12)) +
  drawMetalBlock(36, -60, 13, 14, BRONZE) +
  drawCircle(42.5, -54, 2, INK);

export const DWELLING_PARTS: PartTable = {
  tent: definePart({ size: [202, 111], scale: 4.6, options: { interior: ['dark', 'lit'] } }, ({ color, options }) =>
    drawTent(options.interior, color),
  ),
  booth: definePart({ size: [148, 126], scale: 4.2 }, drawBooth),
  house: definePart(
    {
      size: [172, 105],
      scale: 5,
      seat: [0, -104],
      options: { roof: ['flat', 'railing'], walls: ['clean', 'mildew'], interior: ['dark', 'lit'] },
      variantSizes: { railing: [172, 128] },
    },
    ({ color, options }) => drawHouse(options.roof, options.walls, options.interior, color),
  ),
  doorway: definePart(
    { size: [104, 118], scale: 4.4, options: { door: ['closed', 'open'], lintel: ['plain', 'marked', 'inscribed'] } },
    ({ options }) => drawDoorway(options.door, options.lintel),
  ),
  village: definePart({ size: [182, 85], scale: 6 }, drawVillage),
  camp: definePart({ size: [220, 54], scale: 6 }, drawCamp),
  canopy: definePart({ size: [122, 126], scale: 4.2 }, ({ color }) => drawCanopy(color)),
  ladder: definePart({ size: [34, 132], scale: 4, grip: [0, -60] }, drawLadder),
  'prison-bars': definePart({ size: [140, 120], scale: 4.2 }, drawPrisonBars),
};

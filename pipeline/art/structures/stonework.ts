import { mixColors, shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawBlaze,
  drawHighlight,
  drawLeaf,
  drawMasonry,
  drawMirrored,
  drawScattered,
  drawSparkle,
  drawWriting,
} from '../materials/ornaments';
import {
  DARK_WOOD,
  GOLD,
  INK,
  MUD_BRICK,
  OLIVE,
  ORANGE,
  SANDSTONE,
  SILVER,
  STONE,
  STRAW,
  WATER,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { createOvalPath, drawBlock, drawCord, drawOval, drawPanel, drawRod, drawSolid } from '../materials/surfaces';
import { drawBucket } from '../objects/containers';
import { drawFlowers } from '../objects/harvest';
import { drawStone } from '../objects/tools';
import type { PartTable } from '../part';
import { applyTransform, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawArchway } from './dwellings';

const drawBoulder = (x: number, y: number, variant: number): string =>
  applyTransform(
    { x, y, rotation: ((variant * 7) % 11) - 5 },
    drawSolid(
      'M-12-2Q-15-10-9-15Q0-18 9-15Q15-10 12-2Q0 2-12-2Z',
      [STONE, tintColor(STONE, 0.3), mixColors(STONE, SANDSTONE, 0.55), shadeColor(STONE, 0.1)][variant % 4],
    ),
  );

/** `stoneCounts` lists the number of stones in each course, from the bottom. */
export const drawStoneCourses = (stoneCounts: readonly number[]): string =>
  stoneCounts
    .map((count, row) =>
      drawRepeated(count, (index) => drawBoulder((index - (count - 1) / 2) * 23, -row * 13.5, index + row * 3)),
    )
    .join('');

export const drawWell = (cover: string): string =>
  drawMirrored(drawRod('M36-40V-108', WOOD, 5)) +
  drawRod('M-44-102H46v12h9', DARK_WOOD, 4.4) +
  drawSolid('M-44-42V-5Q0 5 44-5V-42Z', STONE, drawMasonry(-44, -36, 88, 40, STONE, 9)) +
  drawOval(0, -42, 47, 10, tintColor(STONE, 0.35)) +
  drawEllipse(0, -42, 36, 6, INK) +
  drawEllipse(0, -39.5, 26, 3, WATER) +
  drawCord('M-5-106v8M5-106v8M0-106V-84', STRAW, 2.4) +
  applyTransform({ y: -56, scale: 0.34 }, drawBucket()) +
  (cover === 'covered'
    ? drawOval(0, -44, 39, 9, shadeColor(STONE, 0.3)) + drawOval(0, -50, 39, 9, shadeColor(STONE, 0.08))
    : '');

const drawTrough = (): string =>
  drawPanel('M-60-30H60L54 0H-54Z', STONE, drawMasonry(-60, -22, 120, 22, STONE, 11)) +
  drawPanel('M-52-42H52L62-28H-62Z', tintColor(STONE, 0.35)) +
  drawPath('M-48-39H48L54-31H-54Z', WATER) +
  drawHighlight('M-34-35h20M6-34h28', 1.2);

const drawPit = (): string =>
  drawOval(0, -17, 68, 17, MUD_BRICK) +
  drawOval(0, -17, 56, 12, DARK_WOOD, drawMasonry(-56, -30, 112, 14, DARK_WOOD, 5) + drawEllipse(0, -10, 52, 11, INK)) +
  drawRepeated(14, (index) =>
    applyTransform(
      { x: Math.cos(index * 0.449) * 62, y: Math.sin(index * 0.449) * 14 - 13, scale: 0.55 },
      drawBoulder(0, 0, index),
    ),
  );

const drawAltar = (fire: string): string =>
  drawRect(-40, -42, 80, 38, shadeColor(STONE, 0.5)) +
  drawStoneCourses([4, 4, 4]) +
  drawBlock(-48, -50, 96, 9, tintColor(STONE, 0.25)) +
  (fire === 'burning' ? drawBlaze(0, -54, 58) : '') +
  (fire === 'unlit'
    ? ''
    : drawRod('M-32-52H32', DARK_WOOD, 5) + drawRod('M-28-55L26-61', WOOD, 6) + drawRod('M-26-61L28-55', DARK_WOOD, 6));

export const drawStandingStone = (surface: string): string =>
  drawSolid(
    'M-23 0L-25-48L-17-90L2-100L18-88L25-40L23 0Z',
    STONE,
    drawPath('M-25-48L-17-90L2-100L-8-80L-16-30Z', WHITE, 0.22) +
      (surface === 'anointed' ? drawPath('M-22-102H22V-80Q16-66 12-80Q8-50 3-78Q-4-62-8-80Q-16-72-22-84Z', GOLD) : '') +
      (surface === 'inscribed'
        ? drawWriting(-13, -76, 5, 7, shadeColor(STONE, 0.6))
        : drawStroke('M10-50l-5 10l4 10', shadeColor(STONE, 0.3), 1)),
  ) + drawMirrored(applyTransform({ x: 25, scale: 0.7 }, drawBoulder(0, 0, 2)) + drawLeaf(35, 0, 13, 30));

const drawStoneHeap = (): string => drawStoneCourses([6, 5, 4, 3, 2, 1]);

const drawTwelveStones = (): string => drawStoneCourses([5, 4, 3]);

const drawStoneWall = (): string => drawStoneCourses([8, 7, 8]);

const drawSaltPillar = (): string =>
  drawSolid(
    'M-22 0L-16-40L-18-66L-9-78C-18-104 16-106 12-82L9-77L18-64L15-38L24 0Z',
    WHITE,
    drawPath('M-9-78L2-50L-8 0H8L10-52Z', SILVER, 0.4) +
      drawScattered(0, -44, 14, 40, 14, drawSparkle(0, 0, 2, SILVER)),
  ) + drawMirrored(applyTransform({ x: 22, scale: 0.2 }, drawStone(WHITE)));

const drawTomb = (entrance: string): string =>
  drawSolid(
    'M-88 0L-78-48L-52-86L-8-102L42-92L74-56L90 0Z',
    mixColors(STONE, SANDSTONE, 0.5),
    drawPath('M-78-48L-52-86L-8-102L-24-78L-56-60Z', WHITE, 0.25) +
      drawStroke('M40-84l-6 16l14 12M-66-34l14 6', shadeColor(STONE, 0.3), 1.2),
  ) +
  drawArchway(-6, 0, 56, 70, shadeColor(STONE, 0.2)) +
  drawArchway(-6, 0, 46, 64) +
  applyTransform(
    { x: entrance === 'sealed' ? -6 : 50, y: -32 },
    drawOval(0, 0, 32, 32, STONE) + drawStroke(createOvalPath(0, 0, 24, 24), shadeColor(STONE, 0.2), 1),
  ) +
  applyTransform({ x: -62, scale: 0.3 }, drawFlowers()) +
  drawRepeated(5, (index) => drawLeaf(-36, -90, 14, index * 32 - 84, OLIVE));

const drawGrave = (): string =>
  applyTransform({ x: -34, scale: 0.7 }, drawStandingStone('bare')) +
  applyTransform({ x: 10, scale: 0.8 }, drawStoneCourses([5, 4])) +
  applyTransform({ x: 14, y: -22, scale: 0.34, rotation: 40 }, drawFlowers());

const drawCampfire = (): string =>
  drawBlaze(0, -12, 70) +
  drawRod('M-30-8L26-20', WOOD, 8) +
  drawRod('M-26-20L30-8', DARK_WOOD, 8) +
  applyTransform({ scale: 0.66 }, drawStoneCourses([6])) +
  drawSparkle(-20, -74, 3, YELLOW) +
  drawSparkle(22, -80, 2.4, ORANGE);

export const STONEWORK_PARTS: PartTable = {
  well: definePart(
    { size: [114, 111], scale: 3.2, seat: [-30, -42], options: { cover: ['open', 'covered'] } },
    ({ options }) => drawWell(options.cover),
  ),
  trough: definePart({ size: [124, 42], scale: 2.2, seat: [0, -32] }, drawTrough),
  pit: definePart({ size: [138, 36], scale: 3, seat: [0, -10] }, drawPit),
  altar: definePart(
    {
      size: [96, 50],
      scale: 3,
      seat: [0, -54],
      options: { fire: ['unlit', 'burning', 'wood'] },
      variantSizes: { burning: [96, 111], wood: [96, 64] },
    },
    ({ options }) => drawAltar(options.fire),
  ),
  'standing-stone': definePart(
    { size: [84, 100], scale: 3.2, options: { surface: ['bare', 'anointed', 'inscribed'] } },
    ({ options }) => drawStandingStone(options.surface),
  ),
  'stone-heap': definePart({ size: [142, 84], scale: 2.8 }, drawStoneHeap),
  'twelve-stones': definePart({ size: [120, 43], scale: 3.2 }, drawTwelveStones),
  'stone-wall': definePart({ size: [188, 43], scale: 3, seat: [0, -42] }, drawStoneWall),
  'salt-pillar': definePart({ size: [60, 99], scale: 3.8 }, drawSaltPillar),
  tomb: definePart({ size: [180, 103], scale: 4.6, options: { entrance: ['open', 'sealed'] } }, ({ options }) =>
    drawTomb(options.entrance),
  ),
  grave: definePart({ size: [126, 70], scale: 2.6 }, drawGrave),
  campfire: definePart({ size: [94, 81], scale: 2, isLuminous: true }, drawCampfire),
};

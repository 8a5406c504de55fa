import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import {
  drawDots,
  drawDroplet,
  drawGem,
  drawGrainEar,
  drawHighlight,
  drawLeaf,
  drawMirrored,
  drawRosette,
  drawScattered,
  drawStacked,
  drawWeave,
  drawZigzag,
} from '../materials/ornaments';
import {
  BLUE,
  BRONZE,
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LEATHER,
  LINEN,
  OLIVE,
  ORANGE,
  PALE_WOOD,
  PINK,
  PURPLE,
  SANDSTONE,
  SCARLET,
  SILVER,
  STONE,
  STRAW,
  TEAL,
  WATER,
  WHITE,
  WINE,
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
import { applyTransform, drawCircle, drawEllipse, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawBread, drawPomegranate } from './food';
import { drawGrainHeap } from './harvest';

export const drawJar = (color = CLAY): string =>
  drawMirrored(drawRod('M13-86C34-92 38-74 28-64', color, 5)) +
  drawSolid(
    'M-13 0C-28-14-40-46-31-63Q-25-74-12-78V-92H12V-78Q25-74 31-63C40-46 28-14 13 0Z',
    color,
    drawStroke('M-40-57Q0-47 40-57', shadeColor(color, 0.45), 12) +
      drawZigzag(-36, -51, 72, LINEN) +
      drawStroke('M-40-44Q0-34 40-44M-30-18Q0-10 30-18', LINEN, 1.5),
  ) +
  drawBlock(-17, -98, 34, 8, color) +
  drawHighlight('M-24-64Q-20-70-13-72');

export const drawPitcher = (color = TEAL): string =>
  drawRod('M-12-80C-44-86-42-48-24-40', color, 6) +
  drawSolid(
    'M-16 0C-38-18-34-48-13-62Q-10-76-17-90Q4-85 26-94Q12-78 13-62C34-48 38-18 16 0Z',
    color,
    drawStroke('M-34-46Q0-36 34-46M-34-18Q0-8 34-18M-14-66H14', LINEN, 2.4) +
      drawRepeated(3, (index) => drawRosette(index * 19 - 19, -27, 7, LINEN)),
  ) +
  drawHighlight('M-21-48Q-17-55-11-57');

const drawJug = (color = SANDSTONE): string =>
  drawMirrored(drawRod('M7-76Q26-80 22-60', color, 4)) +
  drawBlock(-7, -86, 14, 24, color) +
  drawBlock(-10, -90, 20, 6, CLAY) +
  drawOval(0, -35, 34, 35, color) +
  drawStroke(createOvalPath(0, -35, 24, 24), SCARLET, 3) +
  drawStroke(createOvalPath(0, -35, 18, 18), INK, 1) +
  drawRosette(0, -35, 13, SCARLET);

export const drawBowl = (color = CLAY): string =>
  drawBlock(-17, -6, 34, 6, shadeColor(color)) +
  drawSolid('M-48-38C-46-12-26-4 0-4S46-12 48-38Z', color, drawZigzag(-48, -18, 96, LINEN)) +
  drawEllipse(0, -38, 48, 9, tintColor(color, 0.35)) +
  drawEllipse(0, -38, 43, 6.5, shadeColor(color, 0.45));

const drawCup = (color = GOLD): string =>
  drawMetal('M-22 0Q-20-7-5-11V-38H5V-11Q20-7 22 0Z', color) +
  drawSphere(0, -26, 7, color) +
  drawMetal(
    'M-30-84C-31-52-18-37 0-37S31-52 30-84Z',
    color,
    drawStroke('M-32-74Q0-67 32-74M-30-56Q0-48 30-56', shadeColor(color, 0.3), 1.3) +
      drawRepeated(5, (index) => drawStroke(`M${index * 10 - 20}-50L${index * 4 - 8}-37`, shadeColor(color, 0.25), 1)),
  ) +
  drawEllipse(0, -84, 30, 6, tintColor(color, 0.6)) +
  drawEllipse(0, -84, 26, 4, WINE) +
  drawGem(0, -61, 6, SCARLET) +
  drawMirrored(drawGem(17, -63, 4, TEAL));

const drawPot = (color = BRONZE): string =>
  drawMirrored(drawRod('M24-12L30-2', shadeColor(color), 7) + drawRod('M36-50C56-56 56-32 40-34', color, 4)) +
  drawSolid(
    'M-32-58C-56-30-36-6 0-6S56-30 32-58Z',
    color,
    drawDots(-36, -42, 72, 10, 1.8, tintColor(color, 0.6)) +
      drawStroke('M-46-36Q0-28 46-36', shadeColor(color, 0.3), 1.5),
  ) +
  drawOval(0, -59, 37, 7, tintColor(color)) +
  drawEllipse(0, -59, 31, 4.4, INK) +
  drawHighlight('M-33-30Q-30-20-22-16');

const drawPan = (): string =>
  drawRod('M-30-14L-62-22', DARK_WOOD, 6) +
  drawMetal('M-34-16Q-30 0-16 0H42Q56 0 60-16Z', IRON) +
  drawEllipse(13, -16, 47, 8, shadeColor(IRON, 0.4)) +
  drawOval(-4, -18, 17, 6, CRUST) +
  drawOval(30, -18, 17, 6, CRUST);

export const drawPlatter = (color = SILVER): string =>
  drawMetal('M-54-12Q-36 0-20 0H20Q36 0 54-12Z', color) +
  drawOval(0, -13, 56, 9, tintColor(color)) +
  drawEllipse(0, -13, 40, 5.4, shadeColor(color, 0.18)) +
  drawMirrored(drawCircle(48, -13, 1.8, BLUE));

const drawWaterskin = (): string =>
  drawCord('M-30-48C-30-98 20-96 25-60', DARK_WOOD, 3) +
  drawSolid(
    'M-34-50Q-8-46 16-62L26-76L38-68L32-54C46-20 24 0-6 0C-30 0-46-14-40-38L-47-50L-39-56Z',
    LEATHER,
    drawCord('M-36-36C-36-4 30 4 28-48', STRAW, 1.6) + drawRosette(-4, -29, 10, LINEN),
  ) +
  drawRod('M19-64L33-56', STRAW, 4) +
  drawRod('M33-74L36-79', PALE_WOOD, 8);

const drawBucket = (): string =>
  drawCord('M-28-52C-26-96 26-96 28-52', STRAW, 3.4) +
  drawSolid(
    'M-31-54L-24-3Q0 3 24-3L31-54Z',
    WOOD,
    drawStroke('M-16-54L-12 0M0-54V0M16-54L12 0', DARK_WOOD, 1) +
      drawStroke('M-32-42Q0-35 32-42M-30-14Q0-7 30-14', IRON, 5),
  ) +
  drawEllipse(0, -54, 31, 7, PALE_WOOD) +
  drawEllipse(0, -54, 27, 4.6, WATER);

const drawOil = (): string =>
  drawRod('M-6-70C-32-76-34-50-22-42', OLIVE, 4) +
  drawSolid(
    'M-12 0C-40-12-34-46-7-54V-74L-12-82H17L7-73V-54C34-46 40-12 12 0Z',
    OLIVE,
    drawRect(-40, -40, 80, 24, LINEN) +
      drawLeaf(0, -25, 20, -70) +
      drawLeaf(0, -25, 20, 70) +
      drawSphere(0, -27, 5, PURPLE),
  ) +
  drawDroplet(22, -66, 4.6, GOLD) +
  drawHighlight('M-19-44L-11-49');

const drawOilHorn = (): string =>
  drawSolid(
    'M-48-40C-30-14 8-22 18-64L46-54C34 8-38 18-48-40Z',
    LINEN,
    drawStroke('M10-46L40-34M-16-28L-20 2', GOLD, 6),
  ) +
  applyTransform({ x: 32, y: -59, rotation: 20 }, drawOval(0, 0, 17, 6, GOLD) + drawEllipse(0, 0, 13, 3.6, ORANGE)) +
  drawSphere(-48, -41, 4, GOLD);

const drawPerfume = (color = PURPLE): string =>
  drawDroplet(0, -74, 7, GOLD) +
  drawSolid(
    'M-10 0C-38-22-26-46-7-52V-64H7V-52C26-46 38-22 10 0Z',
    color,
    drawZigzag(-30, -34, 60, YELLOW, 5) + drawZigzag(-30, -26, 60, WATER, 5) + drawZigzag(-30, -18, 60, WHITE, 5),
  ) +
  drawMetalBlock(-12, -68, 24, 5, GOLD) +
  drawMetalBlock(-14, -4, 28, 4, GOLD);

const BASKET_CONTENTS: Readonly<Record<string, () => string>> = {
  empty: () => drawEllipse(0, -42, 42, 7, shadeColor(STRAW, 0.55)),
  bread: () =>
    applyTransform({ y: -48, scale: 0.5 }, drawBread()) +
    applyTransform({ x: -20, y: -36, scale: 0.5, rotation: -14 }, drawBread()) +
    applyTransform({ x: 20, y: -36, scale: 0.5, rotation: 14 }, drawBread()),
  fruit: () =>
    drawLeaf(-26, -44, 28, -45) +
    drawLeaf(26, -44, 28, 50) +
    drawStacked(4, -52, 9, 8, 4, drawSphere(0, 0, 5.6, PURPLE)) +
    applyTransform({ x: -22, y: -36, scale: 0.42, rotation: -12 }, drawPomegranate()) +
    drawSphere(26, -48, 12, ORANGE) +
    drawSphere(5, -45, 10, OLIVE),
  grain: () => applyTransform({ y: -38, scale: 0.62 }, drawGrainHeap()),
};

export const drawBasket = (contents: string): string =>
  BASKET_CONTENTS[contents]() +
  drawSolid(
    'M-44-40Q-42-10-28 0H28Q42-10 44-40Q0-34-44-40Z',
    STRAW,
    drawWeave(-46, -36, 92, 38, STRAW) + drawZigzag(-44, -17, 88, SCARLET, 5),
  ) +
  drawCord('M-44-41Q0-32 44-41', STRAW, 6) +
  drawMirrored(drawCord('M43-40C58-46 56-24 42-27', STRAW, 3.4));

const drawReedBasket = (contents: string): string =>
  drawEllipse(0, -33, 50, 8, shadeColor(STRAW, 0.55)) +
  drawSolid('M-54-32C-60-62-36-76-12-72L-22-32Z', STRAW, drawWeave(-60, -74, 52, 44, STRAW)) +
  drawCord('M-12-72L-24-32', STRAW, 4) +
  (contents === 'baby' ? drawSwaddledBaby() : '') +
  drawSolid(
    'M-55-34Q0-24 55-34C52-8 34 0 0 0S-52-8-55-34Z',
    STRAW,
    drawWeave(-56, -30, 112, 24, STRAW) + drawStroke('M-50-6Q0 4 50-6', DARK_WOOD, 12),
  ) +
  drawCord('M-55-34Q0-24 55-34', STRAW, 5);

const drawSwaddledBaby = (): string =>
  drawOval(16, -36, 30, 13, WHITE, drawStroke('M10-50L20-24M24-50L34-24', SCARLET, 3)) +
  drawOval(-12, -44, 15, 15, WHITE) +
  drawOval(-11, -44, 11.5, 11.5, '#d09a68') +
  drawStroke('M-17-46q2 2 4 0M-9-46q2 2 4 0M-13-39q2 2 5 0M-13-55q4 1 2 4', INK, 1) +
  drawDots(-18, -41, 14, 2, 2, PINK);

export const drawSack = (state: string, color = SANDSTONE): string =>
  drawSolid(
    'M-30 0C-46-8-38-52-14-70L-22-86Q-8-80 0-86Q8-80 22-86L14-70C38-52 46-8 30 0Z',
    color,
    drawStroke('M-8-66Q-16-54-16-46M8-66Q14-58 16-50', shadeColor(color, 0.25), 1.4) +
      drawStroke('M-42-12Q0-4 42-12', SCARLET, 3) +
      drawGrainEar(0, -14, 38, 0, WOOD),
  ) +
  (state === 'open'
    ? applyTransform({ y: -66, scale: 0.44 }, drawGrainHeap()) +
      drawBlock(-26, -68, 52, 10, color) +
      drawRod('M-28-65Q0-59 28-65', color, 9)
    : drawCord('M-15-70H15l8 12m-8-12l14 4', DARK_WOOD, 3));

const drawBundle = (color = SCARLET): string =>
  drawLeaf(0, -52, 24, -50, color) +
  drawLeaf(0, -52, 24, 50, color) +
  drawSolid(
    'M0-56C-50-44-52 0-20 0H20C52 0 50-44 0-56Z',
    color,
    drawScattered(0, -24, 38, 22, 16, drawCircle(0, 0, 2, LINEN)) +
      drawStroke('M0-54Q-18-36-20-20M0-54Q16-40 20-26', shadeColor(color, 0.3), 1.4),
  ) +
  drawOval(0, -54, 8, 6, color);

const drawBag = (color = LEATHER): string =>
  drawRod('M-26-48C-26-108 26-108 26-48', DARK_WOOD, 4) +
  drawSolid('M-32-54H32L36-12Q36 0 22 0H-22Q-36 0-36-12Z', color) +
  drawPanel('M-33-55H33Q34-24 0-20Q-34-24-33-55Z', tintColor(color, 0.15), drawZigzag(-32, -43, 64, LINEN)) +
  drawSphere(0, -24, 4, GOLD);

const drawMeasure = (): string =>
  applyTransform({ y: -44, scale: 0.52 }, drawGrainHeap()) +
  drawSolid(
    'M-35-46H35L31 0H-31Z',
    PALE_WOOD,
    drawStroke('M-36-42H36M-36-5H36', BRONZE, 6) + drawStroke('M-6-32H8M-6-24H3M-6-16H8M-6-34V-14', DARK_WOOD, 1.5),
  ) +
  drawRod('M35-38C54-38 52-12 33-12', WOOD, 4);

const drawLadle = (color = GOLD): string =>
  drawRod('M12-16L-46-32', color, 5) +
  drawMetal('M6-20C8 6 48 6 50-20Z', color) +
  drawEllipse(28, -20, 22, 5, shadeColor(color, 0.35)) +
  drawSphere(-46, -32, 4.5, color);

const drawMortar = (): string =>
  drawRod('M0-40L26-78', PALE_WOOD, 11) +
  drawSolid('M-34-48H34Q34-20 16-12L22 0H-22L-16-12Q-34-20-34-48Z', STONE, drawZigzag(-32, -30, 64, LINEN)) +
  drawBlock(-37, -52, 74, 7, STONE);

const drawBrokenJar = (): string =>
  drawSolid(
    'M-36 0C-50-12-56-30-52-48L-40-38L-32-52L-22-34L-10-44L-4-30L6-36Q4-12-10 0Z',
    CLAY,
    drawZigzag(-56, -20, 64, LINEN) + drawStroke('M-22-34l-3 12l5 8', INK, 1),
  ) +
  drawPanel('M8 0L18-20L32-12L30 0Z', CLAY) +
  drawPanel('M36 0L42-14L56-2Z', CLAY);

export const VESSEL_PARTS: PartTable = {
  jar: definePart({ size: [72, 98], scale: 1.15, grip: [0, -40] }, ({ color }) => drawJar(color)),
  pitcher: definePart({ size: [80, 93], scale: 0.85, grip: [-32, -55] }, ({ color }) => drawPitcher(color)),
  jug: definePart({ size: [68, 90], scale: 0.8, grip: [0, -40] }, ({ color }) => drawJug(color)),
  bowl: definePart({ size: [96, 47], scale: 0.75, grip: [0, -6], seat: [0, -34] }, ({ color }) => drawBowl(color)),
  cup: definePart({ size: [60, 90], scale: 0.62, grip: [0, -24] }, ({ color }) => drawCup(color)),
  'silver-cup': definePart({ size: [60, 90], scale: 0.62, grip: [0, -24] }, () => drawCup(SILVER)),
  pot: definePart({ size: [106, 66], scale: 1.1, seat: [0, -58] }, ({ color }) => drawPot(color)),
  pan: definePart({ size: [130, 25], scale: 0.9, grip: [-56, -20] }, drawPan),
  platter: definePart({ size: [112, 22], scale: 1, grip: [0, -3], seat: [0, -11] }, ({ color }) => drawPlatter(color)),
  waterskin: definePart({ size: [94, 88], scale: 0.95, grip: [0, -84] }, drawWaterskin),
  bucket: definePart({ size: [62, 87], scale: 0.85, grip: [0, -84] }, drawBucket),
  oil: definePart({ size: [62, 82], scale: 0.7, grip: [0, -30] }, drawOil),
  'oil-horn': definePart({ size: [104, 67], scale: 0.8, grip: [0, -18] }, drawOilHorn),
  perfume: definePart({ size: [54, 89], scale: 0.6, grip: [0, -24] }, ({ color }) => drawPerfume(color)),
  basket: definePart(
    { size: [110, 49], scale: 1, grip: [0, -20], seat: [0, -40], options: { contents: Object.keys(BASKET_CONTENTS) } },
    ({ options }) => drawBasket(options.contents),
  ),
  'reed-basket': definePart(
    { size: [116, 74], scale: 1.3, grip: [0, -16], seat: [0, -28], options: { contents: ['baby', 'empty'] } },
    ({ options }) => drawReedBasket(options.contents),
  ),
  sack: definePart(
    { size: [78, 86], scale: 1.35, grip: [0, -56], options: { state: ['tied', 'open'] } },
    ({ color, options }) => drawSack(options.state, color),
  ),
  bundle: definePart({ size: [84, 68], scale: 1, grip: [0, -58] }, ({ color }) => drawBundle(color)),
  bag: definePart({ size: [72, 95], scale: 0.85, grip: [0, -92] }, ({ color }) => drawBag(color)),
  measure: definePart({ size: [100, 71], scale: 0.95, grip: [0, -24] }, drawMeasure),
  ladle: definePart({ size: [100, 36], scale: 0.75, grip: [-34, -28] }, ({ color }) => drawLadle(color)),
  mortar: definePart({ size: [74, 83], scale: 0.8, grip: [0, -20] }, drawMortar),
  'broken-jar': definePart({ size: [112, 51], scale: 1.1 }, drawBrokenJar),
};

import { drawMasonry } from '../../materials/ornaments';
import { BLUE, DARK_WOOD, LEAF, LINEN, SCARLET, STONE, WATER, WHITE, YELLOW } from '../../materials/palette';
import { drawBlock, drawSolid } from '../../materials/surfaces';
import { drawPool } from '../../nature/landforms';
import { drawBush } from '../../nature/plants';
import { drawBillows, drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  type Point,
} from '../../svg';

// Outline and fill of Asher, Naphtali, Zebulun, Issachar, Dan, Benjamin and Simeon.
const SURVEYED_PORTIONS = [
  ['M-62-450H0L-10-350H-82Z', '#8aa04a'],
  ['M0-450H70V-365H-8Z', '#b476c4'],
  ['M-82-350L10-368V-290H-96Z', '#f08a2c'],
  ['M10-365H70V-275L10-290Z', '#f2c24e'],
  ['M-112-225H-30V-160H-130Z', '#26989a'],
  ['M-30-225H68V-160H-30Z', '#dc4a3d'],
  ['M-110-110H10V-45H-125Z', '#f2a5b0'],
] as const;

// prettier-ignore
const REFUGE_CITY_POSITIONS: readonly Point[] = [[0, -395], [-25, -250], [-40, -100], [150, -380], [150, -255], [160, -120]];

const drawCitySymbol = ([x, y]: Point): string =>
  applyTransform(
    { x, y },
    drawCircle(0, 0, 48, YELLOW) +
      drawPath('M-32 26V-28h14v12h11v-12h14v12h11v-12h14V26Z', SCARLET) +
      drawPath('M-11 26V6a11 11 0 0 1 22 0V26Z', WHITE),
  );

function drawCanaanMap({ options }: PartContext): string {
  const markings =
    options.markings === 'portions'
      ? SURVEYED_PORTIONS.map(([outline, color]) => drawPath(outline, color) + drawStroke(outline, DARK_WOOD, 3)).join(
          '',
        )
      : REFUGE_CITY_POSITIONS.map(drawCitySymbol).join('');
  return (
    drawBlock(-220, -470, 440, 460, LINEN) +
    drawPath('M-220-465H-60Q-95-240-175-20H-220Z', WATER) +
    drawRepeated(4, (index) => drawStroke(`M-205 ${index * 70 - 410}q12-14 24 0t24 0`, WHITE, 4)) +
    markings +
    drawStroke('M78-455V-350q-16 25 0 50t0 50t0 50t0 50', BLUE, 9) +
    drawEllipse(78, -362, 18, 26, BLUE) +
    drawEllipse(74, -105, 23, 62, BLUE) +
    drawStroke('M-235-472H235M-235-12H235', DARK_WOOD, 22)
  );
}

const drawCascade = (x: number, topY: number, baseY: number): string =>
  drawRect(x - 38, topY, 76, baseY - topY, WATER, 22) +
  drawStroke(
    `M${x - 20} ${topY + 24}V${baseY}M${x + 2} ${topY + 60}V${baseY}M${x + 22} ${topY + 16}V${baseY}`,
    WHITE,
    5,
    0.7,
  ) +
  drawBillows(
    [
      [x - 42, baseY, 18],
      [x - 14, baseY - 8, 24],
      [x + 18, baseY - 6, 22],
      [x + 44, baseY, 16],
    ],
    WHITE,
    '#bfe9ee',
  );

const drawCliff = (): string =>
  drawSolid(
    'M-250 0L-215-230L-165-290L-150-440H140L175-300L220-240L250 0Z',
    '#c08f62',
    drawStroke('M-215-230l110 14M175-300l-90 24M-150-370l80 8M120-130l110-14M-230-90l100 12', '#8c6244', 7),
  );

const drawTieredSprings = ({ getRandom }: PartContext): string =>
  drawCliff() +
  [
    [-110, -425],
    [165, -240],
    [-190, -10],
  ]
    .map(([x, y]) => applyTransform({ x, y, scale: 0.5 }, drawBush(LEAF, getRandom)))
    .join('') +
  applyTransform({ y: -225 }, drawPool(140, WATER)) +
  drawCascade(40, -410, -255) +
  applyTransform({ y: 14 }, drawPool(220, WATER)) +
  drawCascade(-40, -235, -24);

const drawMountTabor = ({ getRandom }: PartContext): string =>
  drawSolid(
    'M-800 0C-560-120-480-760 0-760S560-120 800 0Z',
    '#6fa857',
    drawRepeated(70, () => drawEllipse(getRandom() * 1400 - 700, -getRandom() * 740, 30, 22, '#3f7f4c', 0.7)) +
      drawStroke('M60-750L-170-600L220-450L-260-270L180-110L0 0', '#e6cf9a', 20),
  );

const drawMountHermon = (): string =>
  drawSolid(
    'M-950 0L-480-620L-330-540L-40-860L230-600L400-680L950 0Z',
    '#8189b5',
    drawPath('M-700-440l170 40 110-70 130 100 130-110 130 120 140-110 130 80 120-70 260 50V-900H-700Z', WHITE) +
      drawPath('M-40-860L60-480L-20-260L160 0H950V-900Z', '#3c4478', 0.18),
  );

const drawSaltMounds = (): string =>
  [
    [-90, 0.8],
    [20, 1.2],
    [120, 0.65],
  ]
    .map(([x, scale]) =>
      applyTransform(
        { x, scale },
        drawSolid('M-80 0L-62-48L-36-60L-16-112L18-120L38-66L62-50L80 0Z', '#f6fbff') +
          drawSparkle(18, -122, 20, WHITE),
      ),
    )
    .join('');

const drawWitnessAltar = (): string =>
  drawPath('M-170-440v-60l60 60M170-440v-60l-60 60', STONE) +
  [
    [170, 445],
    [215, 170],
    [260, 85],
  ]
    .map(
      ([halfWidth, height]) =>
        drawBlock(
          -halfWidth,
          -height,
          2 * halfWidth,
          height,
          STONE,
          drawMasonry(-halfWidth, -height, 2 * halfWidth, height, STONE, 43),
        ) + drawRect(-halfWidth - 8, -height, 2 * halfWidth + 16, 16, '#d2c9bf', 5),
    )
    .join('');

export const ALLOTMENT_PARTS: PartTable = {
  'allotment-map': { width: 490, height: 485, options: { markings: ['portions', 'refuges'] }, draw: drawCanaanMap },
  'tiered-springs': { width: 500, height: 480, seat: [50, -440], draw: drawTieredSprings },
  'flat-topped-cliff': { width: 500, height: 440, draw: drawCliff },
  'mount-tabor': { width: 1600, height: 760, draw: drawMountTabor },
  'snowy-hermon': { width: 1900, height: 860, draw: drawMountHermon },
  'salt-mounds': { width: 340, height: 165, draw: drawSaltMounds },
  'witness-altar': { width: 540, height: 500, seat: [0, -445], draw: drawWitnessAltar },
};

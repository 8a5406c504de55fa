import { tintColor } from '../../color';
import { BLUE, DARK_WOOD, LEAF, LINEN, SCARLET, STONE, WATER, WHITE, YELLOW } from '../../materials/palette';
import { drawBlock, drawOval, drawPanel, drawSolid } from '../../materials/surfaces';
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

/** Bottom to top. */
const ALTAR_COURSE_STONE_COUNTS = [6, 5, 6, 5, 4, 5];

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
  drawPanel(
    'M-250 0L-232-110L-204-136L-215-230L-172-284L-180-372L-150-440H140L168-392L160-316L216-244L206-150L236-112L250 0Z',
    '#c08f62',
    drawPath('M50-440L84-340L56-262L120-170L96-84L130 0H260V-440Z', '#6b4029', 0.28) +
      drawPath('M-190-440H-84L-112-350L-92-270L-150-180L-132-90L-176 0H-260Z', '#f3d6a8', 0.3) +
      drawPath('M-170-440H170V-408L90-420L20-404L-60-420L-170-402Z', '#e6c08e') +
      drawStroke(
        'M-172-284l96 16 60-12M160-316l-70 22M-204-136l110 18 70-14M206-150l-96 20M-20-380l-14 60M10-210l20 70-18 62',
        '#8c6244',
        5,
      ),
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

function drawWitnessAltar({ getRandom }: PartContext): string {
  const courses = ALTAR_COURSE_STONE_COUNTS.map((stoneCount, course) => {
    const y = -course * 62 - 33;
    const width = 520 - course * 18;
    const stoneWidth = width / stoneCount;
    return (
      drawRect(16 - width / 2, y - 30, width - 32, 62, '#6f6660', 12) +
      drawRepeated(stoneCount, (index) =>
        drawOval(
          (index + 0.5) * stoneWidth - width / 2,
          y,
          stoneWidth / 2 + 3,
          34,
          tintColor(STONE, getRandom() * 0.4),
        ),
      )
    );
  });
  const horns = drawSolid(
    'M-226-380Q-244-430-228-470Q-200-424-156-380ZM226-380Q244-430 228-470Q200-424 156-380Z',
    STONE,
  );
  return courses.join('') + horns + drawBlock(-232, -404, 464, 44, STONE);
}

export const ALLOTMENT_PARTS: PartTable = {
  'allotment-map': { width: 490, height: 485, options: { markings: ['portions', 'refuges'] }, draw: drawCanaanMap },
  'tiered-springs': { width: 500, height: 480, seat: [50, -440], draw: drawTieredSprings },
  'flat-topped-cliff': { width: 500, height: 440, draw: drawCliff },
  'mount-tabor': { width: 1600, height: 760, draw: drawMountTabor },
  'snowy-hermon': { width: 1900, height: 860, draw: drawMountHermon },
  'salt-mounds': { width: 340, height: 165, draw: drawSaltMounds },
  'witness-altar': { width: 540, height: 470, seat: [0, -404], draw: drawWitnessAltar },
};

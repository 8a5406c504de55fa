import { mixColors } from '../../color';
import { drawSparkle, drawStripes, drawWriting } from '../../materials/ornaments';
import {
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LINEN,
  PALE_WOOD,
  PURPLE,
  STONE,
  WHITE,
  WINE,
  WOOD,
} from '../../materials/palette';
import {
  drawBlock,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
  drawSphere,
} from '../../materials/surfaces';
import { type Billow, drawBillows } from '../../nature/skyShapes';
import { CANVAS_SIZE, type PartContext, type PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRepeated,
  drawStroke,
  mapColors,
} from '../../svg';
import { drawKitPart } from '../kitParts';

const FOOTPRINT_COUNT = 30;
const STATUE_SCALES: Readonly<Record<string, number>> = { eagle: 0.7, calf: 0.7, fish: 1.25 };
const WAVE_FOAM: readonly Billow[] = [
  [-150, -410, 22],
  [-110, -452, 30],
  [-58, -482, 36],
  [2, -496, 40],
  [66, -492, 42],
  [126, -470, 42],
  [178, -434, 38],
  [212, -388, 32],
  [222, -342, 24],
  [206, -310, 16],
  [268, -330, 10],
  [250, -276, 12],
  [284, -394, 9],
];

const drawBedpost = (x: number, height: number): string =>
  drawMetalBlock(x - 20, -height, 40, height, IRON) + drawSphere(x, -height - 22, 36, IRON);

function drawIronBed(): string {
  const scrollwork = drawRepeated(7, (index) =>
    drawRod(`M${index * 140 - 420}-330v-130c0-70 76-70 76-16c0 34-42 34-42 6`, IRON, 13),
  );
  const rivets = drawRepeated(16, (index) => drawCircle(index * 64 - 480, -236, 8, '#b4bccb'));
  return (
    scrollwork +
    drawRod('M-520-560Q0-520 520-500', IRON, 18) +
    drawBlock(-505, -350, 1010, 92, LINEN) +
    drawOval(-380, -384, 120, 56, WHITE) +
    drawPanel(
      'M-250-384Q130-410 505-368V-262H-250Z',
      WINE,
      drawStripes(-250, -410, 54, 150, 14, [WINE, GOLD, PURPLE, GOLD]),
    ) +
    drawMetalBlock(-520, -264, 1040, 56, IRON, rivets) +
    drawBedpost(-520, 620) +
    drawBedpost(520, 520)
  );
}

const drawBreakingWave = (): string =>
  drawPath(
    'M-400 0C-230-90-250-480 20-490C160-490 230-400 206-320C150-400 40-370 40-240C40-90 220-30 400 0Q0 40-400 0Z',
    createGradient(['#4cb8d0', '#1f78aa', '#2a86b0']),
  ) +
  drawStroke(
    'M-270-40C-150-150-170-420 30-430M-160-20C-80-130-100-330 10-372M-40-20Q-30-120-22-210M140-16Q50-60 14-130',
    '#a5e2ec',
    9,
    0.6,
  ) +
  drawBillows(WAVE_FOAM, WHITE, '#bfe6ee');

/** Footprints that wind from the horizon to the center foreground, in canvas coordinates. */
const drawFootprintTrail = (): string =>
  drawRepeated(FOOTPRINT_COUNT, (index) => {
    const progress = index / (FOOTPRINT_COUNT - 1);
    const scale = 0.25 + progress;
    const x = 600 + Math.sin(progress * 9.4) * (90 + progress * 110);
    const y = 720 + progress ** 1.4 * 290 + (index % 2) * 22 * scale;
    return applyTransform(
      { x, y, scale },
      drawEllipse(6, 0, 15, 7, '#8a5636', 0.7) + drawEllipse(-17, 0, 7, 5, '#8a5636', 0.7),
    );
  });

const drawAcaciaArk = (): string =>
  drawPanel('M-112-140L-124-230H124L112-140Z', WOOD, drawStroke('M-130-200H130M-130-170H130', DARK_WOOD, 2)) +
  drawPath('M-112-140H112L130-116H-130Z', DARK_WOOD) +
  drawBlock(
    -130,
    -116,
    260,
    104,
    PALE_WOOD,
    drawStroke('M-130-82H130M-130-48H130M-70-100h60M20-64h70M-80-30h50', WOOD, 2),
  ) +
  drawBlock(-134, -120, 20, 120, WOOD) +
  drawBlock(114, -120, 20, 120, WOOD);

function drawPlasteredStone(): string {
  const bareBase = drawPath('M-120 0V-34Q-80-14-50-36T20-30T120-40V0Z', STONE);
  const writing = applyTransform({ x: -62, y: -350, scale: 4.2 }, drawWriting(0, 0, 5, 8, INK));
  return drawPanel('M-104 0L-110-250L-84-390L-10-424L78-396L108-270L104 0Z', WHITE, bareBase + writing);
}

const drawSaltCrust = (): string =>
  drawEllipse(0, -8, 220, 26, WHITE) +
  drawSolid('M-150-8L-110-52L-80-34L-30-104L14-56L50-78L130-8Z', WHITE) +
  drawSparkle(-70, -92, 16) +
  drawSparkle(96, -70, 12);

function drawAnimalStatue({ options }: PartContext): string {
  const animal = drawKitPart(`${options.animal} perched`, { y: -108, scale: STATUE_SCALES[options.animal] });
  return (
    drawBlock(-56, -100, 112, 100, STONE) +
    drawBlock(-72, -116, 144, 22, STONE) +
    drawBlock(-72, -20, 144, 20, STONE) +
    mapColors(animal, (color) => mixColors(color, GOLD, 0.68))
  );
}

function drawCageTrap(): string {
  const cage =
    drawRepeated(7, (index) => drawRod(`M${-35 * (index + 1)} 0V-170`, PALE_WOOD, 8)) +
    drawRod('M0-85H-280', PALE_WOOD, 8) +
    drawRod('M0 0V-170H-280V0Z', WOOD, 15);
  return (
    drawKitPart('jewels', { x: -40, scale: 1.2 }) +
    drawRod('M-140 0L-122-150', DARK_WOOD, 11) +
    applyTransform({ x: 110, y: -6, rotation: 32 }, cage)
  );
}

const drawShoulderRide = (): string =>
  drawKitPart('benjamin child praising', { x: -34, y: -262, scale: 0.95 }) +
  drawKitPart('man-of-gad walking happy', {}) +
  drawStroke('M-52-262L-38-208M46-258L46-212', '#e2ae7f', 22) +
  drawStroke('M-42-200h16M42-204h16', DARK_WOOD, 14);

export const PROP_PARTS: PartTable = {
  'animal-statue': {
    width: 170,
    height: 270,
    isLuminous: true,
    options: { animal: Object.keys(STATUE_SCALES) },
    draw: drawAnimalStatue,
  },
  'cage-trap': { width: 360, height: 310, isOpenwork: true, draw: drawCageTrap },
  'shoulder-ride': { width: 200, height: 520, draw: drawShoulderRide },
  'acacia-ark': { width: 268, height: 230, draw: drawAcaciaArk },
  'plastered-stone': { width: 220, height: 424, draw: drawPlasteredStone },
  'salt-crust': { width: 440, height: 108, draw: drawSaltCrust },
  'iron-bed': { width: 1112, height: 680, isOpenwork: true, seat: [120, -392], draw: drawIronBed },
  'breaking-wave': { width: 800, height: 540, anchor: 'water', isOpenwork: true, draw: drawBreakingWave },
  'footprint-trail': { width: CANVAS_SIZE, height: CANVAS_SIZE, layer: 'backdrop', draw: drawFootprintTrail },
};

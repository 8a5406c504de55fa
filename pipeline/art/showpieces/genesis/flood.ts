// The building of the ark, the flood and the rainbow.
import { mixColors, shadeColor } from '../../color';
import { DARK_WOOD, PALE_WOOD, WOOD } from '../../materials/palette';
import { drawRod } from '../../materials/surfaces';
import { drawMountain } from '../../nature/landforms';
import { drawBillows, drawCloud, drawLightning } from '../../nature/skyShapes';
import { drawLeaf } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawCloudBank } from '../../settings/sky';
import { drawPaperLayer } from '../../settings/terrain';
import {
  applyClip,
  applyOpacity,
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import {
  createBackdrop,
  createOverlay,
  drawAtPositions,
  drawGradientSky,
  drawHalo,
  drawMeadow,
  drawOnBothSides,
  drawRain,
  drawSparkleField,
  drawWaveRow,
  drawWaveRows,
  RAINBOW_COLORS,
} from './scenery';

function drawArkFrame(): string {
  const hull = 'M40 300Q140 440 330 450H870Q1060 440 1160 300Q1170 800 900 880H300Q30 800 40 300Z';
  const ribs = drawRepeated(11, (index) => {
    const offset = index - 5;
    return drawRod(
      `M${600 + offset * 106} ${400 - offset * offset * 4}Q${600 + offset * 112} 760 ${600 + offset * 60} 870`,
      PALE_WOOD,
      24,
    );
  });
  const planks = drawRepeated(11, (index) => {
    const width = index > 6 ? 1200 : 190 + index * 62 + (index % 2) * 50;
    return (
      drawRect(0, 330 + index * 50, width, 51, DARK_WOOD) +
      drawRect(0, 330 + index * 50, width - 3, 46, mixColors('#c4854a', WOOD, (index % 3) / 2))
    );
  });
  return (
    drawRod('M340 450V250L600 130L860 250V450M340 250H860M470 450V250M730 450V250M600 130V450', PALE_WOOD, 20) +
    drawRod('M150 700L70 900M1050 700L1130 900', DARK_WOOD, 20) +
    ribs +
    drawRod('M70 580H1130', WOOD, 18) +
    applyClip(hull, planks) +
    drawRod(hull, WOOD, 28)
  );
}

const drawStormClouds = (getRandom: () => number): string =>
  ['#59648c', '#414a74', '#2c3258']
    .map((color, index) => drawCloudBank(190 - index * 80, -100, color, getRandom))
    .join('');

function drawBoardingPath({ getRandom }: PartContext): string {
  return (
    drawGradientSky(['#56689c', '#a8b4cc', '#ffe6a8'], 620) +
    drawHalo(680, 380, 340) +
    drawCloudBank(50, -100, '#59648c', getRandom) +
    drawMeadow(540, getRandom) +
    drawPath(
      'M630 540C560 640 140 620 130 740C130 880 900 830 900 930C880 1010 300 990-20 1020V1190C500 1200 1160 1160 1150 920C1130 720 380 790 370 730C400 680 740 690 770 540Z',
      createGradient(['#f2dca4', '#e2b878']),
    )
  );
}

function drawGreatWave({ getRandom }: PartContext): string {
  const swell =
    'M-20 800C200 800 330 640 620 590C800 560 860 400 1020 400C1160 400 1200 520 1130 570C1110 500 1020 520 1030 600C1040 690 1140 720 1220 720';
  const layers = ['#3aa4c8', '#2684b4', '#1c669c', '#164c80'].map((color, index) =>
    applyTransform(
      { y: index * 62 },
      drawPath(`${swell}V1200H-20Z`, color) + drawStroke(swell, '#dff8ff', index ? 5 : 16, index ? 0.4 : 1),
    ),
  );
  const spray = drawRepeated(30, () =>
    drawCircle(900 + getRandom() * 290, 330 + getRandom() * 120, 4 + getRandom() * 11, '#eafaff'),
  );
  const drownedPeaks = drawAtPositions(
    [
      [240, 1210, 0.9],
      [640, 1210, 1.15],
      [1020, 1210, 0.8],
    ],
    () => drawMountain(620, 300, '#5c78b0', getRandom),
  );
  return [
    drawGradientSky(['#20264c', '#4a5884', '#8a9cb8'], 820),
    drawAtPositions(
      [
        [130, 640, 1],
        [1060, 400, 0.6],
      ],
      drawLightning,
    ),
    drawStormClouds(getRandom),
    drawGlow(540, 470, 440, '#ffe6a0', 0.7),
    drawRain(150, 760, getRandom),
    layers.join(''),
    spray,
    applyOpacity(0.75, drownedPeaks),
  ].join('');
}

function drawArarat({ getRandom }: PartContext): string {
  const gust = drawStroke('M-160 0H60C130 0 130-76 80-76C44-76 44-34 76-36M-110 30H120', '#ffffff', 9, 0.85);
  return [
    drawGradientSky(['#4f9cdc', '#a8dcee', '#ffeec0'], 920),
    drawHalo(600, 380, 380),
    drawAtPositions(
      [
        [1120, 170, 1.4],
        [1180, 310, 1],
      ],
      () => drawCloud('#7c86a8'),
    ),
    drawAtPositions(
      [
        [150, 200],
        [110, 600, 0.7],
        [800, 120, 0.7],
      ],
      () => gust,
    ),
    drawAtPositions(
      [
        [110, 940, 0.42],
        [1100, 940, 0.5],
      ],
      () => drawMountain(900, 480, '#9c94c8', getRandom),
    ),
    drawPaperLayer('M100 1050L250 800L320 760L400 580L470 545H740L810 590L880 750L960 810L1110 1050', '#94809c'),
    drawPath('M740 545L810 590L880 750L960 810L1110 1050H700L760 820L690 700Z', '#6f5f84'),
    drawPath('M400 580L470 545H740L810 590L846 670L770 640L700 700L620 640L530 700L460 640L362 668Z', '#f6f4ff'),
    drawWaveRows(930, 4, ['#5cc8d8', '#1c78b8']),
  ].join('');
}

const ARK_WALL = 'M0 0H560V900Q620 900 680 860Q660 1080 540 1200H0Z';
const ARK_WINDOW = 'M70 800H490V440C490 180 70 180 70 440Z';

const drawEveningSea = (): string =>
  drawGradientSky(['#5a4a9c', '#e8809a', '#ffd488'], 860) +
  drawHalo(880, 470, 280) +
  drawWaveRows(830, 5, ['#a890c8', '#2c5ca4'], '#ffdcb8') +
  drawPath(ARK_WINDOW, '#4a2a24') +
  drawGlow(280, 520, 260, '#ffb84a', 0.8);

function drawArkWall(): string {
  const planks = drawRepeated(
    15,
    (index) =>
      drawRect(0, index * 80, 700, 80, DARK_WOOD) +
      drawRect(0, index * 80, 700, 75, mixColors('#b87844', WOOD, (index % 3) / 2)) +
      drawRepeated(4, (column) => drawCircle(30 + column * 166, index * 80 + 38, 5, DARK_WOOD)),
  );
  // The two outlines wind in opposite directions, so the window is a hole in the clip path.
  return (
    applyClip(ARK_WALL + ARK_WINDOW, planks) +
    drawRod(ARK_WINDOW, PALE_WOOD, 22) +
    drawRod('M40 810H530', PALE_WOOD, 44) +
    drawPath('M0 0H580L680 120H0Z', '#a8442f') +
    drawRod('M-20 120H680', shadeColor('#a8442f', 0.1), 22) +
    drawWaveRow(1200, 280, '#2c5ca4', '#ffdcb8')
  );
}

const drawOliveSprig = (): string =>
  drawStroke('M40-110Q0-80-20-30', '#5f7a34', 5) +
  drawAtPositions(
    [
      [22, -94, 0.5, 170],
      [14, -86, 0.5, 70],
      [-6, -58, 0.5, 160],
      [-18, -34, 0.5, 105],
    ],
    () => drawLeaf('#5cb84a'),
  ) +
  drawEllipse(6, -44, 8, 11, '#4a3a64');

function drawCovenantRainbow({ getRandom }: PartContext): string {
  const bands = RAINBOW_COLORS.map((color, index) => {
    const radius = 600 - index * 36;
    return drawStroke(`M${600 - radius} 740a${radius} ${radius} 0 0 1 ${radius * 2} 0`, color, 38);
  });
  return [
    drawGradientSky(['#4a8fdc', '#9cd8f2', '#fff4c8'], 820),
    drawHalo(600, 700, 420),
    drawStroke('M108 740a492 492 0 0 1 984 0', '#ffffff', 300, 0.25),
    bands.join(''),
    drawOnBothSides(
      drawBillows(
        [
          [20, 690, 100],
          [140, 700, 90],
          [240, 750, 70],
          [90, 780, 100],
        ],
        '#ffffff',
        '#dcdcf4',
      ),
    ),
    drawPaperLayer('M180 840Q400 690 600 690T1020 840', '#a49cc8'),
    drawMeadow(810, getRandom),
    drawSparkleField(22, [30, 30, 1140, 520], getRandom),
  ].join('');
}

export const FLOOD_PARTS: PartTable = {
  'ark-frame': createBackdrop(drawArkFrame),
  'boarding-path': createBackdrop(drawBoardingPath),
  'great-wave': createBackdrop(drawGreatWave),
  'ararat-peak': createBackdrop(drawArarat),
  'evening-sea': createBackdrop(drawEveningSea),
  'ark-wall': createOverlay(drawArkWall),
  'olive-sprig': { width: 100, height: 115, anchor: 'air', draw: drawOliveSprig },
  'covenant-rainbow': createBackdrop(drawCovenantRainbow),
};

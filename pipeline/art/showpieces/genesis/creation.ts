// The first four days of creation.
import { mixColors, tintColor } from '../../color';
import { drawRadial } from '../../materials/ornaments';
import { drawMountain } from '../../nature/landforms';
import { drawBush, drawGrainStalk } from '../../nature/plants';
import { drawCloud, drawRays } from '../../nature/skyShapes';
import { drawCypress, drawPalm, drawTree } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawCloudBank, drawStarField } from '../../settings/sky';
import { drawPaperLayer } from '../../settings/terrain';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRepeated,
  drawStroke,
} from '../../svg';
import {
  BLOSSOM_COLORS,
  createBackdrop,
  drawAtPositions,
  drawGradientSky,
  drawHalo,
  drawSparkleField,
  drawTallFlower,
  drawWaveRow,
  drawWaveRows,
} from './scenery';

const LIGHT_RING_COLORS = [
  '#1b1a52',
  '#33236e',
  '#5c2c86',
  '#9a358c',
  '#dc4c74',
  '#f8804a',
  '#ffb23e',
  '#ffdc68',
  '#fff3b8',
];

function drawFirstLight({ getRandom }: PartContext): string {
  const rings = LIGHT_RING_COLORS.map((color, index) => {
    const point = 'M0 0L-21-78Q-8-84 0-100Q8-84 21-78Z';
    return applyTransform(
      { scale: 7.2 - index * 0.68, rotation: index * 15 },
      applyTransform({ scale: 1.025 }, drawRadial(12, drawPath(point, tintColor(color, index * 0.05)))) +
        drawCircle(0, 0, 80, color) +
        drawRadial(12, drawPath(point, color)),
    );
  });
  const starPoint = drawPath('M0 0L-44-70L0-350L44-70Z', '#ffffff') + drawPath('M0 0V-350L44-70Z', '#ffeaa0');
  const core =
    drawRays(24, 900, 360, '#fff0b0', 0.6) +
    applyTransform({ rotation: 22.5, scale: 0.5 }, drawRadial(8, starPoint)) +
    applyTransform({ rotation: 45, scale: 0.72 }, drawRadial(4, starPoint)) +
    drawRadial(4, starPoint) +
    drawGlow(0, 0, 220, '#ffffff', 1);
  const glitter = createGradient(['#2c3a86', '#7a5aa8', '#ffe08a', '#c88a88', '#2c3a86', '#2c3a86'], 'horizontal');
  return (
    drawGradientSky(['#090b26', '#12143c']) +
    applyTransform({ x: 600, y: 520 }, rings.join('') + core) +
    drawSparkleField(26, [200, 140, 800, 700], getRandom) +
    drawWaveRows(900, 4, ['#3a3f96', '#101a4c'], glitter) +
    drawGlow(600, 900, 380, '#ffd36a', 0.45)
  );
}

function drawDividedWaters({ getRandom }: PartContext): string {
  const droplet = drawPath('M0-24C16-2 18 16 0 16S-16-2 0-24Z', '#3d9be0') + drawCircle(-4, 6, 3.5, '#e6f8ff');
  const droplets = drawRepeated(15, (index) =>
    applyTransform({ x: 40 + index * 80, y: 385 + (index % 3) * 26 - Math.sin(index / 4.5) * 10, scale: 0.9 }, droplet),
  );
  const breeze = drawStroke(
    'M-190 0H60C130 0 130-76 80-76C44-76 44-34 76-36M-140 30H130C190 30 186 92 146 90C120 88 122 60 144 60',
    '#ffffff',
    9,
    0.9,
  );
  const upperWaters = drawCloudBank(900, 1200, '#ffffff', getRandom) + drawWaveRows(1000, 3, ['#62c4f0', '#2c62c4']);
  return (
    drawGradientSky(['#3c8fe0', '#6fc0f2', '#b4e6fa', '#fff4d0', '#fff4d0']) +
    applyTransform({ x: 600, y: 860 }, drawRays(26, 900, 360, '#ffffff', 0.8)) +
    applyTransform({ x: 1200, y: 1200, rotation: 180 }, upperWaters) +
    droplets +
    drawAtPositions([[590, 590, 1.05]], () => breeze) +
    drawAtPositions(
      [
        [190, 640, 1.25],
        [1010, 610, 1.15],
        [880, 770, 0.6],
        [370, 780, 0.5],
      ],
      () => drawCloud('#ffffff'),
    ) +
    drawWaveRows(880, 4, ['#4fd0d8', '#1668b8'])
  );
}

function drawNewLand({ getRandom }: PartContext): string {
  const drawFruitTree = (leafColor: string, fruitColor: string): string =>
    drawTree('fruit', getRandom, { leafColor, fruitColor });
  return [
    drawGradientSky(['#4fb0e6', '#a6e0ee', '#fff2c0'], 800),
    drawHalo(600, 430, 420),
    drawWaveRows(740, 5, ['#62d2dc', '#1c78c0']),
    drawAtPositions(
      [
        [370, 800],
        [820, 800, 1.05],
      ],
      () => drawMountain(400, 420, '#8f8fd0', getRandom),
    ),
    drawPaperLayer('M-20 1060Q60 800 300 730Q600 640 900 730Q1140 800 1220 1060', '#f2d79a'),
    drawPath(
      'M40 980Q100 780 310 720Q600 630 890 720Q1100 780 1160 980Q600 1120 40 980Z',
      createGradient(['#a4dc62', '#4fae52']),
    ),
    drawAtPositions(
      [
        [390, 730, 0.4],
        [800, 724, 0.44],
      ],
      () => drawCypress(),
    ),
    drawAtPositions(
      [
        [130, 880, 0.62, -12],
        [1075, 880, 0.66, 12],
      ],
      () => drawPalm(),
    ),
    applyTransform({ x: 290, y: 840, scale: 0.6 }, drawFruitTree('#f79ac0', '#fff4dc')),
    applyTransform({ x: 915, y: 845, scale: 0.62 }, drawFruitTree('#8cc63f', '#ff9a2a')),
    applyTransform({ x: 600, y: 870, scale: 1.15 }, drawFruitTree('#3fae5a', '#ea3f45')),
    drawAtPositions(
      [
        [440, 880, 0.5],
        [770, 885, 0.5],
      ],
      () => drawBush('#2f9460', getRandom),
    ),
    drawRepeated(14, (index) =>
      applyTransform(
        { x: 480 + index * 19, y: 1010, scale: 0.62, rotation: index * 3 - 20 },
        drawGrainStalk('#f6cb4e'),
      ),
    ),
    drawAtPositions(
      [
        [130, 1020, 0.7, -14],
        [230, 1040, 0.9, -6],
        [330, 1040, 0.7],
        [415, 1060, 0.8, 6],
        [790, 1060, 0.8, -6],
        [880, 1040, 0.66],
        [975, 1040, 0.9, 6],
        [1075, 1020, 0.7, 14],
      ],
      (index) => drawTallFlower(BLOSSOM_COLORS[index % 5]),
    ),
    drawWaveRow(1120, 200, '#2fa8d4'),
    drawWaveRow(1205, 260, '#1c78c0'),
  ].join('');
}

function drawOrnateSun(): string {
  const drawFlames = (color: string): string =>
    drawRadial(12, drawPath('M-36-140C-56-200 14-210 0-282C62-220 20-190 36-140Z', color));
  return (
    drawGlow(0, 0, 460, '#fff6c0', 0.95) +
    applyTransform({ rotation: 15, scale: 0.9 }, drawFlames('#f56a2c')) +
    drawFlames('#ffab24') +
    drawRepeated(4, (index) => drawCircle(0, 0, 164 - index * 32, mixColors('#ffc42e', '#fffbd8', index / 3))) +
    drawRadial(24, drawCircle(0, -148, 5, '#fff6c8'))
  );
}

const drawPlanet = (color: string): string =>
  drawCircle(0, 0, 40, color) +
  drawStroke('M-32-18H32M-34 16H34', tintColor(color, 0.4), 7) +
  drawStroke('M-42-8C-110 22 110 22 42-8', '#ffe6a8', 7);

function drawSunAndMoon({ getRandom }: PartContext): string {
  const boundary = 'M700 0C480 260 760 520 620 780C560 900 580 1000 600 1200';
  const twilight = ['#ffd98a', '#ffa877', '#e56f8e', '#8a4aa0'].map((color, index) =>
    drawStroke(boundary, color, 170 - index * 42),
  );
  const moon =
    drawPath('M30-95A100 100 0 1 0 30 95A112 112 0 0 1 30-95Z', '#fff3cf') +
    drawAtPositions(
      [
        [-68, -14, 1.2],
        [-50, 40, 0.9],
        [-46, -52, 0.7],
        [-76, 24, 0.5],
      ],
      () => drawCircle(0, 0, 10, '#e6d5a8'),
    );
  const night =
    drawGradientSky(['#0f1444', '#262a7c', '#52409c']) +
    drawStarField(220, 1100, getRandom) +
    drawSparkleField(22, [680, 30, 500, 860], getRandom) +
    drawGlow(930, 510, 360, '#b8c4ff', 0.55) +
    applyTransform({ x: 915, y: 510, scale: 1.95, rotation: 22, isFlipped: true }, moon) +
    drawAtPositions(
      [
        [1050, 170, 1, -20],
        [770, 810, 0.7, 18],
      ],
      (index) => drawPlanet(['#f0866a', '#58c4d0'][index]),
    );
  const globe = 'M-400 1930a1000 1000 0 1 1 2000 0Z';
  const continents =
    'M60 1090Q200 960 420 950Q540 990 440 1040Q520 1110 380 1130Q300 1220 60 1200ZM660 930Q900 940 1060 1060Q980 1160 860 1100Q740 1150 720 1050Q610 1010 660 930Z';
  return (
    drawGradientSky(['#4fb2ee', '#9fdcf4', '#fff0b8']) +
    twilight.join('') +
    applyClip(`${boundary}H1200V0Z`, night) +
    applyTransform({ x: 300, y: 500 }, drawOrnateSun()) +
    drawAtPositions(
      [
        [150, 880, 0.7],
        [370, 150, 0.6],
      ],
      () => drawCloud('#ffffff'),
    ) +
    drawStroke(globe, '#c8f2ff', 44, 0.4) +
    drawPath(globe, '#2b96d8') +
    applyClip(globe, drawPath(continents, '#62bf5a')) +
    drawAtPositions(
      [
        [260, 1010, 0.2, -18],
        [370, 985, 0.25, -12],
        [810, 975, 0.24, 12],
        [920, 1010, 0.2, 18],
      ],
      () => drawTree('fruit', getRandom, { fruitColor: '#ea3f45' }),
    )
  );
}

export const CREATION_PARTS: PartTable = {
  'first-light': createBackdrop(drawFirstLight),
  'divided-waters': createBackdrop(drawDividedWaters),
  'new-land': createBackdrop(drawNewLand),
  'sun-and-moon': createBackdrop(drawSunAndMoon),
  'ornate-sun': {
    width: 280,
    height: 280,
    anchor: 'air',
    isLuminous: true,
    draw: () => applyTransform({ y: -140, scale: 0.5 }, drawOrnateSun()),
  },
};

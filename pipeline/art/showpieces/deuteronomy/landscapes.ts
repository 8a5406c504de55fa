// Backdrops in canvas coordinates.
import { drawMountain, drawRock } from '../../nature/landforms';
import { drawFlower, drawThorns, FLOWER_COLORS } from '../../nature/plants';
import { drawCloud } from '../../nature/skyShapes';
import { drawTree } from '../../nature/trees';
import { CANVAS_SIZE, type Part, type PartContext, type PartTable } from '../../part';
import { applyTransform, createGradient, drawGlow, drawPath, drawRepeated, drawStroke, type Point } from '../../svg';

const GRASS_COLORS = ['#9ccb62', '#4f9650'];
const STORM_CLOUD_COLOR = '#5c5a72';
const ROAD_COLOR = '#f0d9a0';
const GERIZIM_TREE_POSITIONS: readonly Point[] = [
  [60, 640],
  [190, 600],
  [330, 650],
  [440, 720],
  [130, 740],
  [280, 760],
];

export const createBackdrop = (draw: Part['draw']): Part => ({
  width: CANVAS_SIZE,
  height: CANVAS_SIZE,
  layer: 'backdrop',
  draw,
});

const drawStormClouds = (x: number, y: number): string =>
  applyTransform({ x: x + 90, y: y - 50, scale: 1.5 }, drawCloud('#77738a')) +
  applyTransform({ x, y, scale: 1.5 }, drawCloud(STORM_CLOUD_COLOR));

function drawGerizimAndEbal({ getRandom }: PartContext): string {
  const gerizim =
    drawGlow(250, 300, 420, '#fff0a8') +
    drawPath('M-160 820C-20 620 20 390 250 390S500 680 640 820Q240 860-160 820Z', createGradient(GRASS_COLORS)) +
    GERIZIM_TREE_POSITIONS.map(([x, y]) =>
      applyTransform({ x, y, scale: 0.17 }, drawTree('oak', getRandom, { fruitColor: '#f2c24e' })),
    ).join('');
  const ebal =
    drawStormClouds(950, 230) +
    drawPath(
      'M560 820L700 620L760 450L860 392H1040L1140 460L1360 820Q960 860 560 820Z',
      createGradient(['#a8948c', '#7d6c70']),
    ) +
    drawPath('M1040 392L1140 460L1360 820L1010 838L1070 640L990 520Z', '#4d4258', 0.3) +
    drawRepeated(5, (index) =>
      applyTransform({ x: 730 + index * 100, y: 780 - (index % 3) * 80, scale: 0.36 }, drawRock('#8f8286')),
    );
  return ebal + gerizim;
}

function drawThreeHills(): string {
  const drawHill = (x: number, y: number): string =>
    applyTransform(
      { x, y },
      drawPath(
        'M-340 290C-220 200-230 0-130 0H130C230 0 220 200 340 290Q0 330-340 290Z',
        createGradient(GRASS_COLORS),
      ) + drawStroke('M0 6C-90 70 90 110 10 170S-30 260 0 300', ROAD_COLOR, 18),
    );
  return drawHill(600, 500) + drawHill(200, 570) + drawHill(1000, 570);
}

function drawForkedRoad({ getRandom }: PartContext): string {
  const wasteland =
    drawStormClouds(130, 250) +
    applyTransform({ x: 170, y: 720 }, drawMountain(820, 370, '#6e6478', getRandom)) +
    drawPath('M0 660Q300 650 590 710L560 1200H0Z', createGradient(['#8a7c80', '#6d5c5c']));
  const roads =
    drawPath('M400 1200C480 960 260 820 130 690H170C330 800 520 860 620 960L700 1200Z', '#ab9a8c') +
    drawPath('M420 1200C520 900 860 830 1010 680H1050C960 860 780 960 820 1200Z', ROAD_COLOR);
  const trees =
    applyTransform({ x: 130, y: 900, scale: 0.62 }, drawTree('oak', getRandom, { isBare: true })) +
    applyTransform({ x: 150, y: 1120, scale: 0.9 }, drawThorns('#463a3e')) +
    drawGlow(1000, 480, 460, '#fff0a8') +
    applyTransform({ x: 830, y: 730, scale: 0.42 }, drawTree('oak', getRandom, { fruitColor: '#dc4a3d' })) +
    applyTransform(
      { x: 1110, y: 800, scale: 0.72 },
      drawTree('oak', getRandom, { leafColor: '#f0a3b8', fruitColor: '#fff4dc' }),
    );
  const flowers = drawRepeated(22, (index) =>
    applyTransform(
      { x: 930 + getRandom() * 260, y: 900 + index * 13, scale: 0.9 },
      drawFlower(FLOWER_COLORS[index % FLOWER_COLORS.length]),
    ),
  );
  return wasteland + roads + trees + flowers;
}

export const LANDSCAPE_PARTS: PartTable = {
  'gerizim-and-ebal': createBackdrop(drawGerizimAndEbal),
  'three-hills': createBackdrop(drawThreeHills),
  'forked-road': createBackdrop(drawForkedRoad),
};

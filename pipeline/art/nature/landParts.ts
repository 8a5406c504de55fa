import type { Part, PartTable } from '../part';
import { applyTransform, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawFountain, drawMountain, drawPool, drawRock } from './landforms';
import {
  drawBush,
  drawFlower,
  drawGrainStalk,
  drawPapyrus,
  drawReeds,
  drawThorns,
  drawTuft,
  drawVine,
  FLOWER_COLORS,
} from './plants';
import { drawCedar, drawCypress, drawPalm, drawTree } from './trees';
import type { TreeSpecies } from './trees';

const ROCK_COLOR = '#a58b78';
const WATER_COLOR = '#3c9fc0';

const createTree = (species: TreeSpecies, width: number, height: number, fruitColor?: string): Part => ({
  width,
  height,
  isOpenwork: true,
  options: { foliage: ['leafy', 'bare'] },
  draw: ({ getRandom, color, options }) =>
    drawTree(species, getRandom, {
      isBare: options.foliage === 'bare',
      ...(fruitColor ? { fruitColor: color ?? fruitColor } : { leafColor: color }),
    }),
});

export const LAND_PARTS: PartTable = {
  oak: createTree('oak', 640, 660),
  'olive-tree': createTree('olive', 480, 490),
  'fig-tree': createTree('fruit', 450, 570, '#6c3a6e'),
  'fruit-tree': createTree('fruit', 450, 570, '#dc4a3d'),
  acacia: createTree('acacia', 610, 500),
  palm: { width: 440, height: 700, isOpenwork: true, draw: ({ color }) => drawPalm(color) },
  cedar: { width: 540, height: 630, isOpenwork: true, draw: ({ color }) => drawCedar(color) },
  cypress: { width: 140, height: 560, draw: ({ color }) => drawCypress(color) },
  vine: { width: 360, height: 320, isOpenwork: true, draw: ({ getRandom, color }) => drawVine(getRandom, color) },
  bush: {
    width: 270,
    height: 160,
    seat: [0, -30],
    draw: ({ getRandom, color = '#5a9450' }) => drawBush(color, getRandom),
  },
  thornbush: { width: 340, height: 195, isOpenwork: true, draw: ({ color = '#654532' }) => drawThorns(color) },
  reeds: {
    width: 240,
    height: 300,
    isOpenwork: true,
    draw: ({ getRandom, color = '#5c9a54' }) => drawReeds(color, getRandom),
  },
  papyrus: { width: 320, height: 290, isOpenwork: true, draw: ({ color = '#5c9a54' }) => drawPapyrus(color) },
  grass: {
    width: 170,
    height: 55,
    isOpenwork: true,
    draw: ({ color = '#4c8a4f' }) =>
      drawRepeated(4, (index) => applyTransform({ x: index * 36 - 54, scale: 1 + (index % 2) * 0.3 }, drawTuft(color))),
  },
  wildflowers: {
    width: 170,
    height: 100,
    isOpenwork: true,
    draw: ({ color }) =>
      drawRepeated(7, (index) =>
        applyTransform(
          { x: (index - 3) * 17, rotation: (index - 3) * 6, scale: index % 2 ? 1.4 : 0.95 },
          drawFlower(color ?? FLOWER_COLORS[index % FLOWER_COLORS.length]),
        ),
      ),
  },
  'standing-grain': {
    width: 280,
    height: 220,
    isOpenwork: true,
    draw: ({ getRandom, color = '#d09a30' }) =>
      drawRepeated(15, (index) =>
        applyTransform(
          { x: (index - 7) * 15, rotation: index - 7, scale: 0.9 + getRandom() * 0.35 },
          drawGrainStalk(color),
        ),
      ),
  },
  rock: { width: 220, height: 130, seat: [0, -122], draw: ({ color = ROCK_COLOR }) => drawRock(color) },
  'gushing-rock': {
    width: 520,
    height: 350,
    draw: ({ color = ROCK_COLOR }) =>
      applyTransform({ x: -70, y: -140, scale: 1.6 }, drawRock(color)) +
      applyTransform({ x: -50, y: -10, scale: 1.9 }, drawRock(color)) +
      applyTransform({ x: 90, y: 14 }, drawPool(170, WATER_COLOR)) +
      drawPath('M-40-330L-10-270L-24-200L-56-256Z', '#4a3838') +
      drawPath('M-34-276Q150-290 180-10H40Q44-190-36-226Z', '#6fc2d8') +
      drawStroke(
        'M-20-262Q120-250 146-30M-10-236Q70-200 80-40M30-10q20-30 40 0q20-34 42 0q22-30 40 0q20-26 38 0',
        '#eefaf8',
        9,
      ),
  },
  pool: { width: 440, height: 70, seat: [0, -20], draw: ({ color = WATER_COLOR }) => drawPool(210, color) },
  spring: {
    width: 400,
    height: 220,
    draw: ({ color = WATER_COLOR }) =>
      applyTransform({ x: -130, y: -36, scale: 0.6 }, drawRock(ROCK_COLOR)) +
      applyTransform({ x: 140, y: -34, scale: 0.45 }, drawRock(ROCK_COLOR)) +
      drawPool(185, color) +
      drawFountain(color),
  },
  mountain: {
    width: 1900,
    height: 1150,
    draw: ({ getRandom, color = '#a67c6c' }) => drawMountain(1900, 1150, color, getRandom),
  },
};

// Joseph's coat, the pit and the dreams.
import { shadeColor } from '../../color';
import { drawMirrored } from '../../materials/ornaments';
import { drawOval } from '../../materials/surfaces';
import { drawRock } from '../../nature/landforms';
import { drawGrainStalk, drawGrapeCluster, drawPapyrus } from '../../nature/plants';
import { drawCrescent } from '../../nature/skyShapes';
import { drawPalm, drawLeaf, drawTree } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
import {
  applyClip,
  applyOpacity,
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import {
  createBackdrop,
  drawAtPositions,
  drawGradientSky,
  drawMeadow,
  drawSparkleField,
  drawWaveRow,
  RAINBOW_COLORS,
} from './scenery';

function drawCoatRays({ getRandom }: PartContext): string {
  const rays = drawRepeated(28, (index) =>
    applyTransform(
      { x: 560, y: 700, rotation: (index * 360) / 28 },
      drawPath('M0 0L-114-1000H114Z', RAINBOW_COLORS[index % 7]),
    ),
  );
  return (
    drawGradientSky(['#fff0c0', '#fff8e0']) +
    applyOpacity(0.55, rays) +
    drawGlow(560, 700, 700, '#fffbe6', 1) +
    drawCircle(560, 700, 330, '#fffbe6', 0.6) +
    drawMeadow(880, getRandom) +
    drawSparkleField(24, [160, 120, 820, 640], getRandom)
  );
}

function drawElevenStars({ getRandom }: PartContext): string {
  const star =
    drawGlow(0, 0, 90, '#ffe9a0', 0.7) +
    drawPath('M0-46L13-16L45-14L20 7L28 39L0 21L-28 39L-20 7L-45-14L-13-16Z', '#ffe27a');
  const stars = drawRepeated(11, (index) =>
    applyTransform({ x: 600, y: 760, rotation: index * 15.5 - 77.5 }, applyTransform({ y: -450 }, star)),
  );
  const stalks = drawRepeated(50, (index) =>
    applyTransform(
      { x: index * 25, y: 930, scale: 0.5 + getRandom() * 0.2, rotation: 25 - index },
      drawGrainStalk('#c89a54'),
    ),
  );
  return (
    drawGradientSky(['#141450', '#45308c', '#c8649c'], 940) +
    drawRepeated(4, (index) => drawCircle(600, 760, 620 - index * 110, '#c8a0f0', 0.12)) +
    drawGlow(600, 760, 400, '#ffe9a0') +
    stars +
    stalks +
    drawCrescent(1050, 180, 100) +
    drawPaperLayer('M-20 920Q600 850 1220 920', '#7c5478')
  );
}

function drawDryPit({ getRandom }: PartContext): string {
  const shaft = 'M440 470C450 620 330 700 340 940Q340 1130 600 1130T860 940C870 700 750 620 760 470Z';
  const strata = ['#d9a868', '#b87c4c', '#98603e', '#744832'].map((color, index) =>
    drawPaperLayer(`M-20 ${470 + index * 180}q300 ${index * 16} 620 0t620 0`, color),
  );
  const stones = drawRepeated(26, (index) =>
    applyTransform(
      { x: getRandom() * 1200, y: 580 + index * 24, scale: 0.15 + getRandom() * 0.25 },
      drawRock('#a88870'),
    ),
  );
  return (
    drawGradientSky(['#58a8d8', '#ffe8b4'], 480) +
    drawPaperLayer('M-20 420Q200 340 520 420T1220 380', '#e8c890') +
    strata.join('') +
    stones +
    drawPath(shaft, createGradient(['#6a4638', '#2c1c2a'])) +
    applyClip(
      shaft,
      drawPath('M500 470H700L790 1130H410Z', '#ffe9b0', 0.22) + drawRect(300, 1085, 600, 60, '#5a3c30'),
    ) +
    drawAtPositions(
      [
        [410, 485, 0.4],
        [790, 485, 0.4],
      ],
      () => drawRock('#b09480'),
    )
  );
}

function drawRiverDream(): string {
  const outline = `M60 90${'a62 50 0 0 1 108 0'.repeat(10)}${'a44 62 0 0 1 0 110'.repeat(6)}${'a62 50 0 0 1-108 0'.repeat(10)}${'a44 62 0 0 1 0-110'.repeat(6)}Z`;
  const riverbanks =
    drawGradientSky(['#8fd0ee', '#fff0c0'], 260) +
    drawPaperLayer('M-20 230H1220', '#7cc45c') +
    drawWaveRow(450, 90, '#3fb0dc') +
    drawPaperLayer('M-20 520Q600 490 1220 520', '#f0d49a') +
    drawAtPositions(
      [
        [80, 440, 0.6],
        [1130, 440, 0.6],
      ],
      () => drawPapyrus('#3f8a52'),
    );
  return (
    drawStroke(outline, '#fffaec', 26) +
    applyClip(outline, riverbanks) +
    drawCircle(250, 830, 28, '#fffaec') +
    drawCircle(290, 885, 17, '#fffaec')
  );
}

function drawSevenEars({ options }: PartContext): string {
  const isWithered = options.health === 'withered';
  const color = isWithered ? '#8c7460' : '#f0a81e';
  const kernel = applyTransform({ rotation: 30 }, drawOval(0, -16, 9, 17, color));
  const ear =
    drawOval(0, -96, 9, 17, color) +
    drawRepeated(4, (index) => applyTransform({ y: index * 21 - 63 }, drawMirrored(kernel)));
  const ears = drawRepeated(7, (index) =>
    applyTransform(
      { y: -130, rotation: (index - 3) * 25 },
      drawStroke('M0 0V-80', shadeColor(color, 0.15), 5) +
        applyTransform({ y: -70, scale: isWithered ? 0.6 : 1, rotation: isWithered ? (index - 2.5) * 30 : 0 }, ear),
    ),
  );
  return drawStroke('M0 0V-130', shadeColor(color, 0.15), 9) + ears;
}

function drawPlentyAndFamine({ getRandom }: PartContext): string {
  const wheat = drawRepeated(120, (index) =>
    applyTransform(
      { x: (index % 20) * 31 + getRandom() * 16, y: 760 + Math.floor(index / 20) * 92, scale: 0.6 + index / 200 },
      drawGrainStalk(index % 3 ? '#ffd54e' : '#e0a42e'),
    ),
  );
  const cracks = drawRepeated(
    16,
    (index) =>
      `M${620 + (index % 4) * 150 + getRandom() * 50} ${740 + Math.floor(index / 4) * 120}l50 24l46-20l40 26m-86-6l-12 48l-50 20`,
  );
  const plenty =
    drawGradientSky(['#45a8e8', '#d8f2e8'], 700) +
    drawPaperLayer('M-20 660H1220', '#c8a03a') +
    drawAtPositions(
      [
        [110, 690, 0.6],
        [330, 680, 0.42],
      ],
      () => drawPalm(),
    ) +
    wheat;
  return (
    drawGradientSky(['#e8703c', '#ffd08a'], 700) +
    drawPaperLayer('M-20 660H1220', '#d0a070') +
    drawStroke(cracks, '#84583c', 6) +
    applyTransform({ x: 1060, y: 700, scale: 0.55 }, drawTree('olive', getRandom, { isBare: true })) +
    applyClip('M0 0H600V1200H0Z', plenty) +
    drawStroke('M600 0V1200', '#fffaec', 10)
  );
}

const drawThreeBranchVine = (): string =>
  drawStroke('M0 0Q-16-60 0-110V-270M0-100Q-60-220-150-200M0-100Q60-220 150-200', '#7a5034', 14) +
  drawAtPositions(
    [
      [-150, -200],
      [0, -270],
      [150, -200],
    ],
    () =>
      drawAtPositions(
        [
          [0, 0, 0.7, -160],
          [0, 0, 0.7, -20],
          [0, 0, 0.55, -90],
        ],
        () => drawLeaf('#4fa852'),
      ) + applyTransform({ scale: 1.5 }, drawGrapeCluster()),
  );

export const JOSEPH_PARTS: PartTable = {
  'coat-rays': createBackdrop(drawCoatRays),
  'eleven-stars': createBackdrop(drawElevenStars),
  'dry-pit': createBackdrop(drawDryPit),
  'river-dream': createBackdrop(drawRiverDream),
  'plenty-and-famine': createBackdrop(drawPlentyAndFamine),
  'seven-ears': {
    width: 340,
    height: 310,
    isOpenwork: true,
    options: { health: ['plump', 'withered'] },
    draw: drawSevenEars,
  },
  'three-branch-vine': { width: 430, height: 330, isOpenwork: true, draw: drawThreeBranchVine },
};

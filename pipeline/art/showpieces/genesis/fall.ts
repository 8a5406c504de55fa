// The serpent's tree, the fig leaves and the cursed ground.
import { shadeColor, tintColor } from '../../color';
import { drawMirrored } from '../../materials/ornaments';
import { drawSphere } from '../../materials/surfaces';
import { drawThorns } from '../../nature/plants';
import { drawFoliage, drawLeaf } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import {
  applyTransform,
  createGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { drawOrchard } from './eden';
import {
  createBackdrop,
  createOverlay,
  drawAtPositions,
  drawGradientSky,
  drawMeadow,
  drawOnBothSides,
} from './scenery';

const SERPENT_COLOR = '#8a48c8';

const drawSerpentBody = (data: string, width = 54): string =>
  drawStroke(data, shadeColor(SERPENT_COLOR, 0.4), width + 7) +
  drawStroke(data, SERPENT_COLOR, width) +
  `<path d="${data}" fill="none" stroke="#ffd04a" stroke-width="${width * 0.42}" stroke-linecap="round" stroke-dasharray="1 ${width * 0.85}"/>`;

/** Faces left, with the neck at the origin. */
const drawSerpentHead = (): string =>
  drawStroke('M-116 16l-38 8l-16-12m16 12l-12 18', '#ea3f45', 6) +
  drawPath('M26-10C20-66-60-62-104-24C-136 0-124 34-80 40C-30 50 32 44 26-10Z', SERPENT_COLOR) +
  drawPath('M-118 18Q-60 34-14 12Q-20 48-80 40Q-110 36-118 18Z', '#ffe29a') +
  drawStroke('M-118 16Q-60 34-14 8', '#3d1f5c', 5) +
  drawCircle(-46, -18, 19, '#fff2a0') +
  drawEllipse(-51, -15, 6, 14, '#25142e') +
  drawPath('M-70-20L-22-32Q-44-52-70-20Z', '#5c2c94') +
  drawCircle(-102, -6, 3.5, '#3d1f5c');

const drawForbiddenFruit = (): string =>
  drawGlow(0, 0, 74, '#ffe9a0', 0.6) +
  drawStroke('M0-26V-52', '#5a3a28', 6) +
  applyTransform({ y: -40, scale: 0.4, rotation: -24 }, drawLeaf('#9ad45a')) +
  drawSphere(0, 0, 33, '#ee3440');

function drawSerpentTree({ getRandom }: PartContext): string {
  const trunk =
    'M680 1100Q790 1050 780 800Q790 520 720 420Q600 340 380 330L384 290Q620 280 770 350L800 200H880L900 350Q1000 290 1120 280L1130 320Q960 380 930 480Q910 760 930 900Q940 1060 1040 1100Z';
  const canopy = drawAtPositions(
    [
      [330, 190],
      [1130, 230],
      [600, 170],
      [880, 170],
      [200, 50],
      [470, 30],
      [760, 10],
      [1060, 40],
    ],
    (index) => drawFoliage([0, 0, 215, 150], index < 4 ? '#1c7058' : '#2f9460', getRandom),
  );
  return [
    drawGradientSky(['#2f8f8c', '#a8dca8', '#fff0b0'], 860),
    drawGlow(440, 620, 480, '#fffbd8'),
    drawMeadow(820, getRandom),
    drawOrchard(
      [
        [1130, 870, 0.55],

        [630, 840, 0.32],
      ],
      getRandom,
    ),
    drawSerpentBody('M945 900L770 850M945 740L768 690M950 580L900 470'),
    drawPath(trunk, createGradient(['#94603a', '#5f3c2a'], 'horizontal')),
    drawStroke('M830 1060Q850 800 836 420M884 1040Q870 800 880 520', '#54341f', 6, 0.5),
    canopy,
    drawSerpentBody('M780 985Q720 1010 700 1050Q680 1080 640 1060', 30),
    drawSerpentBody('M945 900Q900 985 780 985M770 850Q880 840 945 740M768 690Q890 680 950 580'),
    drawSerpentBody('M920 490C880 380 750 360 745 440Q745 480 720 485'),
    applyTransform({ x: 720, y: 485, scale: 1.15, rotation: -8 }, drawSerpentHead()),
    drawStroke('M470 325Q462 420 470 500', '#5a3a28', 6),
    drawAtPositions(
      [
        [470, 545, 1.25],
        [240, 230],
        [400, 150],
        [590, 240],
        [720, 110],
        [900, 220],
        [1080, 280],
        [1040, 90],
        [200, 70],
        [530, 50],
      ],
      drawForbiddenFruit,
    ),
  ].join('');
}

function drawFigLeaf(color: string): string {
  const drawLobes = (lobe: string): string =>
    drawAtPositions(
      [
        [0, 0, 0.66, -84],
        [0, 0, 0.66, 84],
        [0, 0, 0.88, -42],
        [0, 0, 0.88, 42],
        [0, 0],
      ],
      () => lobe,
    );
  const outline = 'M0 16C-44-20-62-130 0-164C62-130 44-20 0 16Z';
  return (
    drawLobes(drawStroke(outline, shadeColor(color, 0.3), 7)) +
    drawLobes(drawPath(outline, color)) +
    drawLobes(drawStroke('M0 0V-126', tintColor(color, 0.35), 5))
  );
}

function drawFigThicket({ getRandom }: PartContext): string {
  const rows = ['#1c6a52', '#2a8656', '#44a256'].map((color, row) =>
    drawRepeated(6 + row, (index) => {
      const y = 900 + row * 140 + Math.max(0, index - 4) * 50 + getRandom() * 30;
      return applyTransform(
        { x: index * 170 - row * 30 + 10, y, rotation: getRandom() * 60 - 30, scale: 1.05 },
        drawFigLeaf(color),
      );
    }),
  );
  const sideLeaves = drawAtPositions(
    [
      [-10, 690, 1.1, 60],
      [-20, 470, 1.1, 84],
      [0, 250, 1.15, 110],
      [90, 50, 1.2, 140],
      [320, -10, 1.1, 176],
      [540, -40, 0.95, 190],
    ],
    (index) => drawFigLeaf(index % 2 ? '#2a8656' : '#1c6a52'),
  );
  const figs = drawAtPositions(
    [
      [130, 960],
      [450, 990],
      [700, 950],
      [300, 1120],
      [860, 1110],
    ],
    () => drawPath('M0-36C8-14 28-8 28 10C28 38-28 38-28 10C-28-8-8-14 0-36Z', '#8a4a9c'),
  );
  return drawPath('M0 880H820Q1000 1000 1100 1200H0Z', '#144a40') + sideLeaves + rows.join('') + figs;
}

const drawThistle = (): string =>
  drawStroke('M0 0V-220', '#5a7f5c', 10) +
  drawMirrored(
    drawPath(
      'M0-30l40-6l-4-18l34-8l-8-18l36-34l-44 6l-6-16l-20 30l-14-8ZM0-120l28-8l-2-14l34-34l-38 8l-8-10Z',
      '#6f9a6c',
    ),
  ) +
  applyTransform(
    { y: -240 },
    drawRepeated(9, (index) =>
      applyTransform({ rotation: index * 12 - 48 }, drawStroke('M0 0V-72', index % 2 ? '#d67ae0' : '#a84cc4', 11)),
    ),
  ) +
  drawCircle(0, -228, 30, '#6f9a6c') +
  drawStroke('M-20-240l26 34M-2-252l24 30M20-240l-26 34M2-252l-24 30', '#44684c', 3);

const drawBrambleBorder = (): string =>
  drawOnBothSides(
    drawAtPositions(
      [
        [-50, 1000, 2.3, 6],
        [0, 1240, 1.5],
      ],
      () => drawThorns('#4a3038'),
    ) +
      drawAtPositions(
        [
          [70, 1230, 1.35, 4],
          [190, 1260, 0.9, 12],
        ],
        drawThistle,
      ),
  );

export const FALL_PARTS: PartTable = {
  'serpent-tree': createBackdrop(drawSerpentTree),
  'fig-thicket': createOverlay(drawFigThicket),
  'bramble-border': createOverlay(drawBrambleBorder),
  'crawling-serpent': {
    width: 440,
    height: 110,
    draw: () =>
      applyTransform(
        { scale: 0.55, isFlipped: true },
        drawSerpentBody('M250-40Q320 0 390-50', 30) +
          drawSerpentBody('M-230-110C-170-110-190-30-110-30S-40-110 20-110S70-30 140-30S200-70 250-40') +
          applyTransform({ x: -230, y: -112 }, drawSerpentHead()),
      ),
  },
};

// The garden, from its planting to the closing of its gate.
import { mixColors, shadeColor, tintColor } from '../../color';
import { drawMirrored, drawRadial } from '../../materials/ornaments';
import { drawSphere } from '../../materials/surfaces';
import { drawMountain } from '../../nature/landforms';
import { drawBush } from '../../nature/plants';
import { drawSparkle } from '../../nature/skyShapes';
import { drawFoliage, drawLeaf, drawTree } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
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
import {
  BLOSSOM_COLORS,
  createBackdrop,
  createOverlay,
  drawAtPositions,
  drawBlossom,
  drawBroadLeaf,
  drawGradientSky,
  drawHalo,
  drawMeadow,
  drawOnBothSides,
  drawSparkleField,
  type Position,
} from './scenery';

const PARADISE_SKIES: Record<string, string[]> = {
  fresh: ['#45aee8', '#a8e4f0', '#fff4c4'],
  golden: ['#f79a4a', '#ffcd62', '#fff4c4'],
  rosy: ['#9a78d0', '#f8a8bc', '#ffe8b8'],
  twilight: ['#2c2c78', '#a45a9c', '#ffc27c'],
};
const ORCHARD_COLORS = [
  ['#3fae5a', '#ea3f45'],
  ['#f79ac0', '#fff4dc'],
  ['#8cc63f', '#ff9a2a'],
  ['#2f9c80', '#ffd84d'],
];

export const drawOrchard = (positions: readonly Position[], getRandom: () => number): string =>
  drawAtPositions(positions, (index) => {
    const [leafColor, fruitColor] = ORCHARD_COLORS[index % ORCHARD_COLORS.length];
    return drawTree('fruit', getRandom, { leafColor, fruitColor });
  });

const drawHangingVine = (): string =>
  drawStroke('M0 0Q14 150 0 300', '#2f7d4a', 5) +
  drawRepeated(8, (index) =>
    applyTransform({ x: 5, y: 30 + index * 34, scale: 0.46, rotation: index % 2 ? 40 : 140 }, drawLeaf('#58b85c')),
  ) +
  applyTransform({ y: 310, scale: 0.4 }, drawBlossom('#f0527a'));

const drawCanopy = (getRandom: () => number): string =>
  drawOnBothSides(
    drawAtPositions(
      [
        [50, 130],
        [170, 70, 0.75],
      ],
      drawHangingVine,
    ) +
      drawFoliage([230, -10, 150, 80], '#23805a', getRandom) +
      drawFoliage([30, 50, 170, 130], '#2f9a58', getRandom) +
      drawAtPositions(
        [
          [70, 100, 0.5],
          [160, 36, 0.4],
          [280, 24, 0.34],
        ],
        (index) => drawBlossom(BLOSSOM_COLORS[index]),
      ),
  );

function drawParadise({ options, getRandom }: PartContext): string {
  return [
    drawGradientSky(PARADISE_SKIES[options.sky], 820),
    drawHalo(600, 500, 400),
    drawAtPositions(
      [
        [130, 770],
        [1080, 770, 1.1],
      ],
      () => drawMountain(760, 330, '#9c98d8', getRandom),
    ),
    drawMeadow(740, getRandom),
    drawOrchard(
      [
        [40, 800, 0.56],
        [170, 770, 0.38],
        [1160, 810, 0.58],
        [1040, 790, 0.36],
      ],
      getRandom,
    ),
    drawSparkleField(16, [240, 100, 720, 480], getRandom),
    drawCanopy(getRandom),
  ].join('');
}

const drawGardenBorder = (): string =>
  drawOnBothSides(
    drawAtPositions(
      [
        [-20, 1240, 0.8, 4],
        [-20, 1250, 0.72, 36],
        [0, 1260, 0.74, 66],
      ],
      (index) => drawBroadLeaf(['#1c7058', '#2f9460', '#4fae5a'][index]),
    ) +
      drawAtPositions(
        [
          [50, 1130, 0.9],
          [160, 1175, 0.7],
          [265, 1195, 0.55],
        ],
        (index) => drawBlossom(BLOSSOM_COLORS[index]),
      ),
  );

function drawBreathOfLife({ getRandom }: PartContext): string {
  const spiral = 'M1060 60C760 40 240 180 220 600C210 930 560 1060 820 900C1040 750 900 470 600 500';
  const ribbons = [150, 96, 50, 14].map((width, index) =>
    drawStroke(spiral, index < 2 ? '#ffd978' : '#fffbe6', width, 0.22 + index * 0.16),
  );
  const dust = drawRepeated(150, (index) => {
    const angle = getRandom() * Math.PI * 2;
    const radius = 250 + getRandom() * 200;
    return drawCircle(
      590 + Math.cos(angle) * radius,
      720 + Math.sin(angle) * radius * 0.85,
      2 + getRandom() * 6,
      index % 2 ? '#ffe6a0' : '#c98450',
    );
  });
  return [
    drawGradientSky(['#25306e', '#8a5a9c', '#f8b87c'], 860),
    drawHalo(1060, 60, 280),
    drawAtPositions(
      [
        [180, 830],
        [1020, 830, 0.8],
      ],
      () => drawMountain(800, 280, '#9a6a94', getRandom),
    ),
    drawPaperLayer('M-20 820Q300 770 620 810T1220 800', '#c88a5c'),
    drawPaperLayer('M-20 940Q300 990 620 930T1220 950', '#b06c44'),
    drawAtPositions(
      [
        [120, 830],
        [1080, 850],
        [1000, 800, 0.7],
        [60, 900, 0.7],
      ],
      () => drawEllipse(0, 0, 260, 24, '#fff4ea', 0.4),
    ),
    drawGlow(590, 700, 460, '#fff0b0', 0.95),
    ribbons.join(''),
    drawPaperLayer('M-20 1180Q200 1170 330 1060Q600 960 870 1060Q1000 1170 1220 1180', '#94562f'),
    dust,
    drawSparkleField(26, [160, 140, 900, 760], getRandom),
  ].join('');
}

/** A tree 700 wide and 700 high, with golden fruit and curling branches. */
function drawTreeOfLife(): string {
  const leafRings = drawRepeated(5, (index) =>
    applyTransform(
      { rotation: index * 9 },
      drawRadial(
        30 - index * 5,
        applyTransform(
          { y: index * 52 - 228, rotation: -90, scale: 1.05 },
          drawLeaf(mixColors('#1f9464', '#b8e05a', index / 4)),
        ),
      ),
    ),
  );
  const fruit =
    drawRadial(12, drawGlow(0, -245, 46, '#fff6c0') + drawSphere(0, -245, 20, '#ffc42e')) +
    applyTransform({ rotation: 15 }, drawRadial(12, applyTransform({ y: -190, scale: 0.26 }, drawBlossom('#fff4f4'))));
  const branches = drawStroke(
    'M0-170C-20-280-190-250-190-340C-190-390-130-390-134-350M0-230C-10-340-110-380-96-470C-86-510-40-496-52-464M0-200V-520',
    '#a86a34',
    17,
  );
  return (
    applyTransform({ y: -400 }, drawCircle(0, 0, 280, '#17725a') + leafRings + fruit) +
    drawMirrored(branches + drawPath('M1 0H-110Q-30-30-30-130Q-30-220-8-300H1Z', '#a86a34')) +
    drawStroke('M-14-30Q-4-110-10-190M16-20Q8-80 12-130', '#d9a05a', 6)
  );
}

function drawFourRivers({ getRandom }: PartContext): string {
  const leftRivers =
    'M601 735H572Q580 800 500 812C340 830 200 800-20 870V960C200 860 380 890 520 858C470 950 290 1000 230 1220H440C440 1060 570 990 601 880Z';
  return [
    drawGradientSky(PARADISE_SKIES.fresh, 760),
    drawHalo(600, 380, 470),
    drawAtPositions(
      [
        [110, 700],
        [1090, 700],
      ],
      () => drawMountain(640, 300, '#9c98d8', getRandom),
    ),
    drawMeadow(680, getRandom),
    drawOrchard(
      [
        [60, 790, 0.55],
        [220, 740, 0.4],
        [1140, 790, 0.55],
        [985, 750, 0.4],
      ],
      getRandom,
    ),
    drawOnBothSides(drawStroke(leftRivers, '#f2e0a4', 20)),
    drawOnBothSides(
      drawPath(leftRivers, createGradient(['#9cecf0', '#2b9fdc'])) +
        drawStroke(
          'M470 838q-60 8-110 6M250 846q-80 4-150 28M540 900q-20 40-60 70M420 1030q-50 50-70 120M590 770v50',
          '#ffffff',
          6,
          0.75,
        ),
    ),
    applyTransform({ x: 600, y: 750, scale: 0.95 }, drawTreeOfLife()),
    drawSparkleField(18, [160, 40, 880, 560], getRandom),
  ].join('');
}

function drawFlamingSword(): string {
  const flames = ['#e8402c', '#ff9024', '#ffdc5a'].map((color, index) =>
    applyTransform(
      { scale: 1 - index * 0.2, rotation: index * 12 },
      drawRadial(11, drawPath('M-40-70C-70-140 10-150 50-205C50-150 60-120 36-70Z', color)) +
        drawCircle(0, 0, 90, color),
    ),
  );
  return (
    drawGlow(0, 0, 330, '#ffd36a') +
    flames.join('') +
    drawStroke('M-20 80V-170L0-215L20-170V80Z', '#8a3a24', 8) +
    drawPath('M-20 80V-170L0-215L20-170V80Z', '#ffffff') +
    drawPath('M0 80V-215L20-170V80Z', '#cdd8ee') +
    drawStroke('M-58 86H58M0 90V160', '#8a3a24', 24) +
    drawSphere(0, 172, 18, '#ffc42e') +
    drawSparkle(0, -190, 44, '#ffffff')
  );
}

function drawEdenGate({ getRandom }: PartContext): string {
  const archPositions: Position[] = Array.from({ length: 13 }, (_, index) => {
    const angle = (index / 12) * Math.PI;
    return [390 - Math.cos(angle) * 340, 780 - Math.sin(angle) ** 0.8 * 670];
  });
  return [
    drawGradientSky(['#20245c', '#5c4684', '#d88a74'], 900),
    drawAtPositions([[1060, 860]], () => drawMountain(800, 330, '#6a5484', getRandom)),
    drawHalo(390, 480, 420, '#ffe08a'),
    drawPath('M60 880V500C60 0 720 0 720 500V880Z', createGradient(['#ffe68a', '#fffbe0'])),
    drawEllipse(390, 850, 340, 300, '#8fd062'),
    applyTransform({ x: 390, y: 560, scale: 0.42 }, drawTreeOfLife()),
    drawPaperLayer('M-20 870Q400 840 760 860T1220 840', '#a87c60'),
    drawPath('M130 860H650Q900 1000 1220 1060V1200H620Q380 1000 130 860Z', '#ffe0a0', 0.4),
    drawAtPositions(archPositions, (index) =>
      drawFoliage([0, 0, 96, 116], index % 2 ? '#23805a' : tintColor('#23905a', 0.08), getRandom),
    ),
    drawAtPositions(archPositions, (index) => applyTransform({ scale: 0.48 }, drawBlossom(BLOSSOM_COLORS[index % 5]))),
    drawAtPositions(
      [
        [40, 900, 0.8],
        [740, 890, 0.7],
      ],
      () => drawBush(shadeColor('#2f9460', 0.1), getRandom),
    ),
    applyTransform({ x: 395, y: 735, rotation: 12, scale: 0.85 }, drawFlamingSword()),
  ].join('');
}

export const EDEN_PARTS: PartTable = {
  paradise: createBackdrop(drawParadise, { sky: Object.keys(PARADISE_SKIES) }),
  'garden-border': createOverlay(drawGardenBorder),
  'breath-of-life': createBackdrop(drawBreathOfLife),
  'four-rivers': createBackdrop(drawFourRivers),
  'eden-gate': createBackdrop(drawEdenGate),
};

import { tintColor } from '../../color';
import { drawMirrored } from '../../materials/ornaments';
import { drawPanel } from '../../materials/surfaces';
import { drawFire } from '../../nature/fire';
import { drawMountain } from '../../nature/landforms';
import { drawBillows, drawCloud, drawLightning, drawRays, drawSparkle, type Billow } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyTransform,
  createGradient,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';

const TABLET_COLOR = '#cfc4b8';
const TABLET_OUTLINE = 'M-80 0V-190C-80-290 80-290 80-190V0Z';
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];
const NUMERAL_STROKES: Record<string, string> = { I: 'M0-13V13', V: 'M-8-13L0 13L8-13', X: 'M-8-13L8 13M8-13L-8 13' };
const CLOUD_COLORS: Record<string, [body: string, rim: string, tintStep: number]> = {
  fiery: ['#ffe2a0', '#ffc860', 0.4],
  dark: ['#2c2648', '#c87848', 0.09],
};

const drawNumeral = (numeral: string, y: number): string =>
  drawRepeated(numeral.length, (index) =>
    applyTransform(
      { x: (index - (numeral.length - 1) / 2) * 20, y },
      drawStroke(NUMERAL_STROKES[numeral[index]], '#5a4038', 6),
    ),
  );

const drawTablet = (numerals: string[]): string =>
  applyTransform({ x: 8, y: 4 }, drawPath(TABLET_OUTLINE, '#85787a')) +
  drawPanel(TABLET_OUTLINE, TABLET_COLOR) +
  numerals.map((numeral, index) => drawNumeral(numeral, -208 + index * 43)).join('');

const drawCommandments = (): string =>
  applyTransform({ y: -140 }, drawRays(24, 380, 360, '#fff0b0', 1) + drawGlow(0, 0, 320, '#fff0b0')) +
  applyTransform({ x: -84 }, drawTablet(NUMERALS.slice(0, 5))) +
  applyTransform({ x: 84 }, drawTablet(NUMERALS.slice(5)));

const drawStoneChips = (getRandom: () => number): string =>
  drawRepeated(11, (index) =>
    applyTransform(
      { rotation: index * 16 - 80 },
      applyTransform({ y: -60 - getRandom() * 70 }, drawPanel('M-7 0L0-16L9-3L2 5Z', TABLET_COLOR)),
    ),
  );

const drawBlankTablets = ({ getRandom }: PartContext): string =>
  applyTransform({ x: -84 }, drawTablet([])) +
  applyTransform({ x: 88 }, drawTablet([])) +
  drawKitPart('chisel', { x: -140, y: -236, rotation: -40, scale: 1.3 }) +
  applyTransform({ x: -110, y: -250, rotation: 30, scale: 0.8 }, drawStoneChips(getRandom));

const drawSplitTablet = (numerals: string[], direction: number): string =>
  applyTransform(
    { x: direction * 84, y: -16, rotation: direction * 16, scale: 0.8 },
    applyClip('M-90 10V-110L-40-140L-10-100L40-150L95-120V10Z', drawTablet(numerals)) +
      applyTransform(
        { x: -direction * 16, y: -44, rotation: direction * 14 },
        applyClip('M-90-300V-110L-40-140L-10-100L40-150L95-120V-300Z', drawTablet(numerals)),
      ),
  );

const drawShatteringTablets = ({ getRandom }: PartContext): string =>
  applyTransform({ y: -90, scale: 1.6 }, drawStoneChips(getRandom)) +
  drawSplitTablet(NUMERALS.slice(0, 5), -1) +
  drawSplitTablet(NUMERALS.slice(5), 1);

/** A cloud 700 wide and 400 high, with its origin at the center of its base. */
function drawThickCloud(tone: string, getRandom: () => number): string {
  const [bodyColor, rimColor, tintStep] = CLOUD_COLORS[tone];
  return [3, 5, 6]
    .map((count, rowIndex) => {
      const billows = Array.from({ length: count }, (_, index): Billow => [
        (index - (count - 1) / 2) * 108,
        -300 + rowIndex * 90 + (index % 2) * 56 + getRandom() * 20,
        72 + getRandom() * 40,
      ]);
      return drawBillows(billows, tintColor(bodyColor, rowIndex * tintStep), rimColor);
    })
    .join('');
}

const drawSinaiCloud = ({ options, getRandom }: PartContext): string =>
  applyTransform({ y: -200 }, drawRays(22, 620, 360, '#ffe29a', 0.8)) +
  (options.tone === 'dark'
    ? drawMirrored(applyTransform({ x: 270, y: 240, scale: 0.7, rotation: -20 }, drawLightning()))
    : drawRepeated(3, (index) =>
        applyTransform(
          { x: (index - 1) * 150, y: -290, rotation: (index - 1) * 24, scale: index === 1 ? 1 : 0.8 },
          drawFire(getRandom),
        ),
      )) +
  drawThickCloud(options.tone, getRandom);

const drawSinaiAblaze = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 1000, createGradient(['#1c1840', '#6a2c50', '#e8783c'])) +
  applyTransform({ x: 600, y: 400 }, drawRays(24, 900, 360, '#ffc870', 0.9)) +
  [140, 1060, 600]
    .map((x) => applyTransform({ x, y: x === 600 ? 330 : 250 }, drawThickCloud('dark', getRandom)))
    .join('') +
  applyTransform(
    { x: 600 },
    drawMirrored(
      applyTransform({ x: 440, y: 760, scale: 1.1, rotation: -14 }, drawLightning()) +
        applyTransform({ x: 110, y: 610, scale: 1.3, rotation: 24 }, drawFire(getRandom)),
    ) +
      applyTransform({ y: 560, scale: 2 }, drawFire(getRandom)) +
      applyTransform({ y: 980 }, drawMountain(1400, 570, '#7a4444', getRandom)) +
      drawGlow(0, 450, 300, '#ffb84d', 0.8),
  ) +
  drawPath('M0 970Q600 930 1200 970V1200H0Z', createGradient(['#b06c48', '#5a3848']));

const drawSinaiHeights = ({ getRandom }: PartContext): string =>
  drawRect(0, 690, 1200, 510, createGradient(['#e8c098', '#c89868'])) +
  [120, 620, 1100]
    .map((x) => applyTransform({ x, y: 800 }, drawMountain(760, 250 + getRandom() * 90, '#a888a8', getRandom)))
    .join('') +
  drawKitPart('camp', { x: 1010, y: 900, scale: 0.28 }) +
  [80, 460, 800, 1180].map((x) => applyTransform({ x, y: 790 + getRandom() * 30 }, drawCloud('#fff4e8'))).join('') +
  drawPath('M0 850L170 880L330 940L660 960L800 1040L860 1130L960 1200H0Z', createGradient(['#b07a5c', '#7a5048'])) +
  drawPath('M660 960L800 1040L860 1130L960 1200H780L760 1080Z', '#5e3e44');

const drawSinaiAscent = ({ getRandom }: PartContext): string =>
  applyTransform({ x: 680, y: 1130 }, drawMountain(1700, 860, '#9a6254', getRandom)) +
  drawPath(
    'M180 1130Q760 1010 520 880Q420 800 690 700Q760 650 640 480H670Q830 660 720 730Q540 810 660 870Q900 1020 480 1130Z',
    '#e0b080',
  );

const drawTwelvePillars = (): string =>
  drawRepeated(12, (index) =>
    applyTransform(
      { x: (index - 5.5) * 60, y: -((index - 5.5) ** 2) * 2 },
      drawPanel('M-23 0L-20-100Q0-134 20-100L23 0Z', TABLET_COLOR, drawPath('M8-130H30V0H12Z', '#85787a', 0.5)),
    ),
  );

const drawSapphirePavement = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 320, createGradient(['#fff8dc', '#ffe29a'])) +
  drawRect(0, 300, 1200, 300, createGradient(['#8fdcff', '#1c48c0'])) +
  drawRepeated(17, (index) => drawStroke(`M${index * 75} 300L${600 + (index - 8) * 190} 600`, '#d8f4ff', 4, 0.7)) +
  drawRepeated(5, (index) => drawStroke(`M0 ${318 + index * index * 10 + index * 22}H1200`, '#d8f4ff', 4, 0.7)) +
  applyTransform({ x: 600, y: 170 }, drawRays(24, 900, 360, '#ffffff', 1) + drawGlow(0, 0, 330, '#ffffff', 1)) +
  drawRepeated(16, () => drawSparkle(getRandom() * 1200, 330 + getRandom() * 220, 12 + getRandom() * 20, '#ffffff')) +
  drawBillows(
    Array.from({ length: 19 }, (_, index): Billow => [index * 68, 610 + getRandom() * 20, 40 + getRandom() * 14]),
    '#fffaf0',
    '#c8d4f0',
  );

const drawRockCleft = ({ getRandom }: PartContext): string =>
  drawRect(0, 0, 1200, 1200, createGradient(['#b0583c', '#ffc060', '#fff6d0'], 'horizontal')) +
  applyTransform({ x: 1020, y: 480 }, drawRays(26, 1100, 360, '#ffffff', 1) + drawGlow(0, 0, 480, '#ffffff', 1)) +
  drawRepeated(20, () => drawSparkle(720 + getRandom() * 480, getRandom() * 1000, 10 + getRandom() * 26, '#ffffff')) +
  drawPath('M0 60L240 20L520 110L660 380L700 700L790 1100H0Z', '#7a5050') +
  drawPath('M520 110L660 380L700 700L790 1100H640L600 690L540 420L420 200Z', '#d89058') +
  drawPath('M0 60L240 20L200 330L80 620L60 1100H0Z', '#5e3e48') +
  drawPath('M370 150L440 380L550 580L590 1100H140L160 620L290 400Z', '#2a1c34') +
  drawPath('M0 1080L760 1060L1200 1140V1200H0Z', '#a06c50');

export const SINAI_PARTS: PartTable = {
  'sinai-ablaze': defineCanvasPart('backdrop', drawSinaiAblaze),
  'sinai-heights': { ...defineCanvasPart('backdrop', drawSinaiHeights), isLuminous: false },
  'sinai-cloud': {
    width: 700,
    height: 400,
    anchor: 'air',
    isLuminous: true,
    isTranslucent: true,
    hasCanvasScale: true,
    options: { tone: Object.keys(CLOUD_COLORS) },
    draw: drawSinaiCloud,
  },
  'numbered-tablets': { width: 340, height: 270, isLuminous: true, draw: drawCommandments },
  'chiseled-tablets': { width: 350, height: 300, draw: drawBlankTablets },
  'shattering-tablets': { width: 400, height: 280, isOpenwork: true, draw: drawShatteringTablets },
  'sinai-ascent': { ...defineCanvasPart('backdrop', drawSinaiAscent), isLuminous: false },
  'twelve-pillars': { width: 710, height: 180, isOpenwork: true, draw: drawTwelvePillars },
  'sapphire-pavement': defineCanvasPart('backdrop', drawSapphirePavement),
  'rock-cleft': defineCanvasPart('backdrop', drawRockCleft),
};

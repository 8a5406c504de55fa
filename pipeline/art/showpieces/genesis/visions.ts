// What Enoch, Abraham and Jacob see of heaven.
import { mixColors, shadeColor } from '../../color';
import { drawRadial } from '../../materials/ornaments';
import { drawBillows, drawCloud, drawSparkle } from '../../nature/skyShapes';
import { drawTree } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawStarField } from '../../settings/sky';
import { drawPaperLayer } from '../../settings/terrain';
import {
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
  drawHalo,
  drawMeadow,
  drawSparkleField,
  drawWaveRows,
} from './scenery';

const NIGHT_SKY_COLORS = ['#0c1040', '#232878', '#5a449c'];

const drawNightGround = (y: number): string =>
  drawPaperLayer(`M-20 ${y}Q200 ${y - 70} 520 ${y}T1220 ${y - 30}`, '#43407e') +
  drawPaperLayer(`M-20 ${y + 110}Q400 ${y + 30} 800 ${y + 100}T1220 ${y + 90}`, '#302c60');

const drawShiningPath = ({ getRandom }: PartContext): string =>
  drawGradientSky(['#6a68c0', '#f4a8b4', '#ffe8b0'], 940) +
  drawHalo(930, 210, 340) +
  drawMeadow(900, getRandom) +
  drawPath(
    'M60 1200C200 900 760 900 700 640C670 480 800 330 910 240H960C880 360 830 470 900 620C1000 920 600 1000 560 1200Z',
    createGradient(['#fffdf0', '#ffe28a', '#ffd06a']),
  ) +
  drawAtPositions(
    [
      [1050, 470, 1.1],
      [680, 340, 0.8],
      [1030, 800, 0.9],
      [170, 420, 0.8],
    ],
    () => drawCloud('#fff6ee'),
  ) +
  drawSparkleField(30, [420, 120, 700, 860], getRandom);

function drawCountlessStars({ getRandom }: PartContext): string {
  const getGalaxyY = (x: number): number => 760 - x * 0.56;
  const nebulae = drawRepeated(9, (index) =>
    drawGlow(index * 150, getGalaxyY(index * 150), 300, ['#7a6cf0', '#e87ac8', '#58c4f0'][index % 3], 0.5),
  );
  const stars = drawRepeated(700, (index) => {
    const x = getRandom() * 1200;
    const y = index % 2 ? getRandom() * 950 : getGalaxyY(x) + (getRandom() + getRandom() - 1) * 190;
    return drawCircle(x, y, 1.4 + getRandom() * 2.6, index % 3 ? '#fff6dc' : '#bcd0ff');
  });
  const brightStars = drawAtPositions(
    [
      [180, 170],
      [620, 130, 0.8],
      [800, 360, 1.3],
      [1060, 560, 0.9],
      [1050, 130],
      [120, 520, 0.7],
    ],
    () => drawGlow(0, 0, 90, '#fff0b0') + drawSparkle(0, 0, 46, '#fffbe6'),
  );
  return (
    drawGradientSky(NIGHT_SKY_COLORS, 1040) +
    nebulae +
    stars +
    drawSparkleField(70, [0, 0, 1200, 880], getRandom) +
    brightStars +
    drawNightGround(980)
  );
}

function drawStarlitShore(context: PartContext): string {
  const { getRandom } = context;
  const sandGrains = drawRepeated(500, (index) =>
    drawCircle(getRandom() * 1200, 930 + getRandom() * 270, 1.5 + getRandom() * 2.5, index % 2 ? '#fff6dc' : '#b8844c'),
  );
  return (
    drawCountlessStars(context) +
    drawWaveRows(740, 5, ['#4468b8', '#1c3c84']) +
    drawPaperLayer('M-20 880Q400 850 700 900T1220 890', '#f0cc88') +
    sandGrains
  );
}

function drawShieldOfLight(): string {
  const outline = 'M0-190Q70-140 150-150C160 20 110 130 0 190C-110 130-160 20-150-150Q-70-140 0-190Z';
  return applyTransform(
    { y: -190 },
    drawHalo(0, 0, 250) +
      drawPath(outline, createGradient(['#ffe07a', '#f6a82e'])) +
      drawStroke(outline, '#fffbe6', 12) +
      applyTransform({ scale: 0.8 }, drawStroke(outline, '#fff3b8', 6)) +
      drawRadial(8, drawPath('M-14 0L0-96L14 0Z', '#fffdf0')),
  );
}

const drawOakOfMamre = ({ getRandom }: PartContext): string =>
  drawGradientSky(['#f2a83e', '#ffd66e', '#fff2c0'], 860) +
  drawHalo(640, 600, 480) +
  drawMeadow(800, getRandom, ['#d8cc74', '#b8bc5c', '#94a850']) +
  applyTransform({ x: 680, y: 900, scale: 1.45 }, drawTree('oak', getRandom)) +
  drawGlow(680, 680, 420, '#fff6c8', 0.85);

function drawStairway({ getRandom }: PartContext): string {
  const stepCount = 24;
  const steps = drawRepeated(stepCount, (index) => {
    const ratio = (index / (stepCount - 1)) ** 1.35;
    const width = 130 + ratio * 400;
    const x = 760 - Math.sin(ratio * Math.PI) * 250 + ratio * 110 - width / 2;
    const y = 170 + ratio * 790;
    const height = 20 + ratio * 34;
    const color = mixColors('#fff6cc', '#f8b83a', ratio);
    return (
      drawRect(x, y, width, height, shadeColor(color, 0.06 + ratio * 0.1), 5) +
      drawRect(x - 4, y, width + 8, height * 0.45, mixColors(color, '#fffdf0', 0.55), 5)
    );
  });
  return [
    drawGradientSky(NIGHT_SKY_COLORS, 1040),
    drawStarField(200, 950, getRandom),
    drawNightGround(960),
    drawAtPositions(
      [
        [600, 420],
        [620, 700],
        [840, 940],
      ],
      () => drawGlow(0, 0, 400, '#ffcf6a', 0.55),
    ),
    drawHalo(760, 120, 330),
    drawBillows(
      [
        [520, 170, 64],
        [600, 190, 70],
        [440, 200, 46],
        [930, 190, 74],
        [1020, 170, 62],
        [1100, 205, 48],
      ],
      '#fff6e0',
      '#f0c8a8',
    ),
    steps,
    drawSparkleField(30, [300, 100, 820, 800], getRandom),
  ].join('');
}

export const VISION_PARTS: PartTable = {
  'shining-path': createBackdrop(drawShiningPath),
  'countless-stars': createBackdrop(drawCountlessStars),
  'starlit-shore': createBackdrop(drawStarlitShore),
  'shield-of-light': { width: 310, height: 380, anchor: 'air', isLuminous: true, draw: drawShieldOfLight },
  'oak-of-mamre': createBackdrop(drawOakOfMamre),
  'heavenly-stairway': createBackdrop(drawStairway),
};

// Babel and the lands in which the families settle.
import { mixColors, shadeColor, tintColor } from '../../color';
import { PALE_WOOD } from '../../materials/palette';
import { drawRod } from '../../materials/surfaces';
import { drawMountain, drawRock } from '../../nature/landforms';
import { drawCloud } from '../../nature/skyShapes';
import { drawPalm, drawTree } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
import { applyClip, applyTransform, createGradient, drawEllipse, drawPath, drawRepeated, drawStroke } from '../../svg';
import { drawOrchard } from './eden';
import { createBackdrop, drawAtPositions, drawGradientSky, drawHalo, drawMeadow } from './scenery';

const BRICK_COLOR = '#d9824c';
const TIER_COUNT = 8;

function drawTowerTier(index: number): string {
  const halfWidth = 440 - index * 50;
  const baseY = 960 - index * 104;
  const color = mixColors(BRICK_COLOR, '#f6c88a', index / TIER_COUNT);
  const archCount = 10 - index;
  const arches = drawRepeated(archCount, (archIndex) => {
    const ratio = (archIndex + 0.5) / archCount;
    const y = baseY - 8 - ratio * 44 + Math.sin(ratio * Math.PI) * 16;
    return `M${600 + (ratio * 2 - 1) * (halfWidth - 14) - 17} ${y}v-38a17 19 0 0 1 34 0v38Z`;
  });
  const ramp = `M${612 - halfWidth} ${baseY - 92}Q600 ${baseY - 80} ${588 + halfWidth} ${baseY - 136}`;
  return (
    drawPath(
      `${ramp}L${600 + halfWidth} ${baseY + 30}H${600 - halfWidth}Z`,
      createGradient([tintColor(color, 0.25), color, shadeColor(color, 0.35)], 'horizontal'),
    ) +
    drawStroke(arches, tintColor(color, 0.4), 8) +
    drawPath(arches, '#5c2f34') +
    drawStroke(ramp, '#2f7fa8', 20) +
    applyTransform({ y: -8 }, drawStroke(ramp, '#ffe6b4', 12))
  );
}

function drawBabelTower(): string {
  const scaffold =
    drawRod('M540 150V50M600 140V30M660 130V44M524 84H676M600 40L750 20V84', PALE_WOOD, 8) +
    drawPath('M728 84h44v26h-44Z', BRICK_COLOR);
  return scaffold + drawRepeated(TIER_COUNT, (index) => drawTowerTier(TIER_COUNT - 1 - index));
}

const drawBabelPlain = (): string =>
  drawGradientSky(['#2f78c8', '#8cc8e8', '#ffe0a0'], 920) +
  drawHalo(600, 200, 330) +
  drawAtPositions(
    [
      [330, 300, 0.9],
      [1050, 520, 0.8],
    ],
    () => drawCloud('#fff4e4'),
  ) +
  drawPaperLayer('M-20 880H1220', '#e8c084') +
  drawBabelTower() +
  drawAtPositions(
    [
      [800, 350, 1],
      [270, 520, 0.95],
    ],
    () => drawCloud('#ffffff'),
  ) +
  drawPaperLayer('M-20 970Q600 1000 1220 965', '#dca868');

const BABBLE_GLYPHS: Record<string, string> = {
  zigzags: 'M-56-84l18-44l18 44l18-44l18 44l18-44l18 44',
  spirals: 'M-30-104c14 0 10-18-4-18c-26 0-26 40 4 40c34 0 30-48 60-48c30 0 30 42 4 42c-14 0-16-18-4-18',
  wedges: 'M-58-86l18-40l18 40ZM-8-126h28v40h-28ZM36-126l24 40M60-126l-24 40',
};

const drawBabble = ({ options, color = '#c8323a' }: PartContext): string =>
  drawPath('M-24-56L-30 0L20-56Z', '#fffaec') +
  drawEllipse(0, -106, 92, 62, '#fffaec') +
  drawStroke(BABBLE_GLYPHS[options.script], color, 9);

const drawIsland = (): string =>
  drawPath('M-330 0Q-280-70 0-70T330 0Z', '#f2d79a') +
  drawPath('M-270-30Q-150-170 0-160T270-30Q0-6-270-30Z', createGradient(['#8fd062', '#4fa852'])) +
  drawAtPositions(
    [
      [-190, -70, 0.42, -12],
      [200, -66, 0.36, 12],
    ],
    () => drawPalm(),
  );

function drawForkedRoad({ getRandom }: PartContext): string {
  const valley =
    drawMeadow(600, getRandom) +
    drawPath('M900 610C1100 650 900 700 1220 760V860C800 760 1000 670 860 610Z', '#4fbce4');
  return [
    drawAtPositions(
      [
        [130, 640],
        [430, 640, 0.7],
      ],
      () => drawMountain(680, 330, '#b88c74', getRandom),
    ),
    drawPaperLayer('M-20 620Q300 590 620 610T1220 620', '#dcb474'),
    applyClip('M600 540H1200V1200H600Z', valley),
    drawOrchard(
      [
        [690, 660, 0.3],
        [1150, 690, 0.36],
        [1130, 960, 0.45],
      ],
      getRandom,
    ),
    drawAtPositions([[110, 860, 0.45]], () => drawTree('acacia', getRandom, { isBare: true })),
    drawAtPositions(
      [
        [440, 680, 0.4],
        [90, 1060, 0.7],
      ],
      () => drawRock('#a88468'),
    ),
    drawPath(
      'M380 1200C560 900 420 780 170 630H230C400 700 540 760 600 830C660 760 720 690 800 625H850C760 780 660 900 840 1200Z',
      '#f8e6b4',
    ),
  ].join('');
}

function drawRedCliffs(): string {
  const drawCliff = (outline: string, color: string): string =>
    drawPath(outline, color) +
    applyClip(
      outline,
      drawRepeated(10, (index) =>
        drawStroke(
          `M0 ${200 + index * 70}q300 ${index % 2 ? 40 : -30} 600 0t600 0`,
          index % 2 ? tintColor(color, 0.25) : shadeColor(color, 0.12),
          16,
        ),
      ),
    );
  return (
    drawCliff('M260 860L340 480H480L520 600H640L680 420H860L940 860Z', '#dc9078') +
    drawCliff('M0 230H170L210 400H290L380 880H0ZM1200 190H1040L1000 380H930L840 880H1200Z', '#c4523c') +
    drawPaperLayer('M-20 830Q300 800 620 830T1220 820', '#e09c68') +
    drawPaperLayer('M-20 990Q300 1030 620 990T1220 1000', '#d08454')
  );
}

export const NATION_PARTS: PartTable = {
  'babel-plain': createBackdrop(drawBabelPlain),
  'babel-tower': { width: 880, height: 980, draw: () => applyTransform({ x: -600, y: -990 }, drawBabelTower()) },
  babble: {
    width: 184,
    height: 168,
    anchor: 'air',
    isLuminous: true,
    options: { script: Object.keys(BABBLE_GLYPHS) },
    draw: drawBabble,
  },
  island: { width: 660, height: 340, anchor: 'water', seat: [0, -120], draw: drawIsland },
  'jordan-plain-fork': createBackdrop(drawForkedRoad),
  'edom-cliffs': createBackdrop(drawRedCliffs),
};

// The sea on the fifth day of creation.
import { drawCloud, drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
import { applyClip, applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../../svg';
import { BLOSSOM_COLORS, createBackdrop, drawAtPositions, drawGradientSky, drawHalo, drawWaveRow } from './scenery';

const drawCoral = (color: string): string =>
  drawStroke(
    'M0 0V-150M0-40Q-70-50-66-130M0-70Q60-76 58-160M-50-70Q-96-70-104-100M44-92Q92-92 98-126M0-110Q-28-120-26-176',
    color,
    22,
  );

const drawKelp = (color: string): string =>
  drawPath('M-14 0C-70-90 30-150-20-240C-40-300 0-350 10-400C10-330 20-300 30-240C60-150-20-90 20 0Z', color);

const drawSmilingFace = (): string =>
  drawAtPositions(
    [
      [-20, 0],
      [20, 0],
    ],
    () => drawCircle(0, 0, 12, '#ffffff') + drawCircle(2, 1, 7, '#35222e'),
  ) + drawStroke('M-10 20q10 10 20 0', '#35222e', 4);

function drawOctopus(): string {
  const arms = drawStroke(
    'M-36 30C-70 80-130 60-116 20M-26 40C-40 110-110 130-106 88M-16 44C-16 120-60 160-70 132M-6 44C0 110-10 150-26 156',
    '#f2705c',
    19,
  );
  return arms + applyTransform({ isFlipped: true }, arms) + drawEllipse(0, -14, 62, 70, '#fb8468') + drawSmilingFace();
}

const drawJellyfish = (): string =>
  drawStroke(
    drawRepeated(5, (index) => `M${index * 20 - 40} 36q-16 26 0 52t0 52`),
    '#f8c8f0',
    6,
  ) +
  drawPath('M-66 36C-70-76 70-76 66 36q-16 16-33 2q-16 14-33 0q-16 14-33 0q-16 14-33-2Z', '#e9a0e6') +
  drawSmilingFace();

function drawTeemingSea({ getRandom }: PartContext): string {
  const bubbles = drawRepeated(34, () =>
    drawCircle(getRandom() * 1200, 540 + getRandom() * 560, 4 + getRandom() * 10, '#e0fbff', 0.35),
  );
  return [
    drawGradientSky(['#58b4ee', '#b4e6f6', '#fff0c0'], 520),
    drawHalo(600, 450, 300),
    drawAtPositions(
      [
        [130, 400, 0.8],
        [1080, 390, 0.7],
      ],
      () => drawCloud('#ffffff'),
    ),
    drawWaveRow(465, 120, '#6fdce0'),
    drawWaveRow(510, 150, '#25b4dc'),
    applyClip('M0 515H1200V1200H0Z', applyTransform({ x: 600, y: 200 }, drawRays(9, 1100, 100, '#e6ffff', 0.6))),
    bubbles,
    drawAtPositions(
      [
        [40, 1180, 1.3],
        [120, 1190, 0.9],
        [1160, 1180, 1.4],
        [1080, 1190, 0.8],
        [700, 1200, 0.5],
      ],
      (index) => drawKelp(index % 2 ? '#4fcf8a' : '#1f9c78'),
    ),
    drawPaperLayer('M-20 1130Q300 1090 600 1150T1220 1120', '#f2d79a'),
    drawAtPositions(
      [
        [90, 1200, 0.9],
        [420, 1200, 0.7],
        [800, 1210, 0.75],
        [1100, 1210, 1],
      ],
      (index) => drawCoral(BLOSSOM_COLORS[index]),
    ),
    applyTransform({ x: 255, y: 1015, rotation: -8 }, drawOctopus()),
    drawAtPositions(
      [
        [1060, 630, 0.8, 12],
        [1135, 760, 0.5, 8],
      ],
      drawJellyfish,
    ),
  ].join('');
}

export const SEA_LIFE_PARTS: PartTable = {
  'teeming-sea': createBackdrop(drawTeemingSea),
};

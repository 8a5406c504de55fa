// Bright birds and small creatures for the creation and the ark.
import { shadeColor } from '../../color';
import { drawSolid } from '../../materials/surfaces';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../../svg';

const drawEye = (x: number, y: number): string =>
  drawCircle(x, y, 8, '#ffffff') + drawCircle(x + 1.5, y, 4.5, '#35222e');

function drawParrot({ color = '#ea3f45' }: PartContext): string {
  const drawFeathers = (length: number, fill: string): string =>
    drawRepeated(5, (index) =>
      applyTransform({ x: 20, y: -62, rotation: -68 + index * 16 }, drawEllipse(0, -length / 2, 13, length / 2, fill)),
    );
  return (
    drawPath('M-10-56L-128-16L-10-36Z', '#2f7fe0') +
    drawPath('M-10-48L-112 0L0-32Z', color) +
    drawSolid('M-30-42C0-84 40-70 54-88C80-108 108-84 96-58C80-24 20-14-30-42Z', color) +
    drawFeathers(118, '#2f7fe0') +
    drawFeathers(86, '#ffd23d') +
    drawFeathers(54, color) +
    drawPath('M92-88C124-90 128-58 112-44Q108-60 92-60Z', '#fff0c8') +
    drawEye(78, -78)
  );
}

function drawPeacock(): string {
  const feather =
    drawPath('M0 0C-44-110-30-186 0-190C30-186 44-110 0 0Z', '#1f9c78') +
    drawStroke('M0 0V-130', '#9ad45a', 2.5) +
    drawEllipse(0, -152, 16, 21, '#ffd23d') +
    drawEllipse(0, -150, 11, 14, '#38c4d8') +
    drawCircle(0, -148, 6.5, '#26308c');
  const drawFan = (count: number, scale: number): string =>
    drawRepeated(count, (index) =>
      applyTransform({ y: -70, scale, rotation: (index / (count - 1) - 0.5) * 176 }, feather),
    );
  return (
    drawFan(11, 1) +
    drawFan(8, 0.68) +
    drawStroke('M-10-40V0h12M12-40V0h12', '#c98a3a', 5) +
    drawSolid('M0-30C-56-34-44-96-16-112C-8-130-22-172 6-176C36-176 24-134 20-112C50-90 52-34 0-30Z', '#2560d4') +
    drawStroke('M4-176l-10-18M6-176v-22M8-176l10-18', '#2560d4', 4) +
    drawPath('M22-162l22 8l-22 7Z', '#ffb23e') +
    drawEye(9, -158)
  );
}

const drawTortoise = (): string =>
  drawStroke('M-42-24V-10M30-24V-10M50-34L72-52', '#dcd684', 22) +
  drawEllipse(80, -58, 23, 19, '#dcd684') +
  drawSolid(
    'M-72-22C-72-112 60-112 60-22Z',
    '#b8783a',
    drawStroke(
      'M-72-34H60M-26-34l-8-26l16-18h26l16 18l-8 26M-34-60h-30M24-60h30M-18-78l-8-14M8-78l8-14',
      shadeColor('#b8783a', 0.35),
      4,
    ),
  ) +
  drawEye(84, -63) +
  drawStroke('M84-48q8 3 14-3', '#35222e', 2.5);

export const CREATURE_PARTS: PartTable = {
  parrot: { width: 250, height: 180, anchor: 'air', draw: drawParrot },
  peacock: { width: 380, height: 260, draw: drawPeacock },
  tortoise: { width: 190, height: 92, draw: drawTortoise },
};

import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, drawTube, INK_COLOR, IVORY_COLOR } from './features';
import { drawCanineFace, drawEars, drawHoofedFace, drawMouth, drawSheepFace, type Expression } from './heads';
import { drawSpots, drawTuftedTail } from './livestock';
import { createQuadrupedPart, type Species } from './quadruped';

const GIRAFFE_SPOT_COLOR = '#b56a32';

function drawRoundFace(color: string, expression: Expression): string {
  const drawEar = (x: number): string =>
    drawCircle(x, -32, 14, color) + drawCircle(x, -32, 7.5, shadeColor(color, 0.3));
  const snarl =
    expression === 'openMouthed'
      ? drawStroke('M-16-22L2-15M34-23L20-16', INK_COLOR, 3.4) +
        drawPath('M3 26l4 12l4-12M19 26l4 12l4-12', IVORY_COLOR)
      : '';
  return (
    drawEar(-27) +
    drawEar(28) +
    drawCutout('M-39 2a41 39 0 1 1 0 .1', color) +
    drawEllipse(15, 20, 24, 18, tintColor(color, 0.65)) +
    drawPath('M6 8Q17 3 28 8Q24 19 17 19T6 8', '#53302c') +
    drawMouth(15, 26, expression) +
    drawEye(-6, -7, 7) +
    drawEye(26, -8, 6.4) +
    snarl
  );
}

const drawMane = (scale: number, color: string): string =>
  drawRepeated(12, (index) =>
    applyTransform({ x: -3, y: 3, rotation: index * 30, scale }, drawPath('M-24-30Q-26-62 6-72Q26-54 20-30Z', color)),
  );

const FOX: Species = {
  scale: 0.5,
  color: '#df7431',
  girth: 44,
  legLength: 54,
  legWidth: 17,
  legColor: '#6a3c2e',
  head: [92, -58],
  headScale: 1.5,
  headClearance: 68,
  neckWidth: 54,
  drawHead: (color, expression) => drawEars(color, 48, 36, 18) + drawCanineFace(color, expression),
  drawTail: (color) =>
    drawCutout('M-90 0C-160 16-180-50-160-104C-110-86-116-40-86-26Z', color) +
    drawPath('M-160-104Q-170-76-166-54L-154-64L-146-54L-140-68L-124-70Q-134-94-160-104', IVORY_COLOR),
  drawMarkings: (color) => drawEllipse(92, 6, 28, 44, tintColor(color, 0.8)),
};

export const WILDLIFE: PartTable = {
  fox: createQuadrupedPart(FOX),
  wolf: createQuadrupedPart({
    ...FOX,
    scale: 0.76,
    color: '#7f8494',
    legColor: undefined,
    legLength: 70,
    headScale: 1.3,
  }),
  lion: createQuadrupedPart({
    scale: 1.15,
    color: '#e3aa4e',
    girth: 48,
    legLength: 54,
    legWidth: 24,
    head: [84, -52],
    headScale: 1.1,
    headClearance: 70,
    neckWidth: 60,
    varieties: {
      maned: {},
      lioness: { drawHead: drawRoundFace, headClearance: 46 },
      cub: { drawHead: drawRoundFace, headClearance: 46, scale: 0.5, headScale: 1.6 },
    },
    drawHead: (color, expression) =>
      drawMane(1.05, '#96481f') + drawMane(0.84, '#b9632a') + drawRoundFace(color, expression),
    drawTail: (color) =>
      drawTube('M-94-14Q-134-16-124-66', color, 8) + drawPath('M-124-56Q-146-76-120-96Q-104-72-124-56', '#96481f'),
  }),
  bear: createQuadrupedPart({
    scale: 1.2,
    color: '#8a5a3a',
    girth: 68,
    legLength: 38,
    legWidth: 34,
    head: [92, -42],
    headScale: 1.15,
    headClearance: 46,
    neckWidth: 76,
    drawHead: drawRoundFace,
    drawTail: (color) => drawCircle(-102, -22, 15, color),
  }),
  deer: createQuadrupedPart({
    scale: 0.85,
    color: '#c5854a',
    girth: 44,
    legLength: 100,
    legWidth: 12,
    hoofColor: INK_COLOR,
    head: [98, -98],
    headScale: 1.1,
    headClearance: 96,
    neckWidth: 38,
    drawHead: (color, expression) =>
      drawTube(
        'M-10-32Q-16-66-42-88M-20-60L-12-86M-28-72L-50-68M14-32Q20-66 44-88M24-60L16-86M32-72L54-68',
        '#ead3a4',
        6,
      ) +
      drawEars(color, 46, 28, 68) +
      drawSheepFace(color, expression),
    drawTail: () => drawCutout('M-92-10Q-124-20-118-50Q-94-44-82-28Z', IVORY_COLOR),
    drawMarkings: (color) =>
      applyTransform({ x: -10, y: -14, scale: 0.65 }, drawSpots(IVORY_COLOR, 5)) +
      drawEllipse(0, 50, 70, 20, tintColor(color, 0.7)),
  }),
  giraffe: createQuadrupedPart({
    scale: 1.3,
    color: '#f0c260',
    girth: 50,
    legLength: 140,
    legWidth: 15,
    hoofColor: '#6a3c2e',
    maneColor: GIRAFFE_SPOT_COLOR,
    neckSpotColor: GIRAFFE_SPOT_COLOR,
    head: [116, -250],
    headScale: 1,
    headClearance: 70,
    neckWidth: 38,
    drawHead: (color, expression) =>
      drawTube('M-10-30L-14-58M12-30L15-60', color, 7) +
      drawCircle(-14, -61, 8, GIRAFFE_SPOT_COLOR) +
      drawCircle(15, -63, 8, GIRAFFE_SPOT_COLOR) +
      drawEars(color, 40, 24, 75) +
      drawHoofedFace(color, tintColor(color, 0.6), expression),
    drawTail: drawTuftedTail,
    drawMarkings: () => drawSpots(GIRAFFE_SPOT_COLOR, 12),
  }),
  elephant: createQuadrupedPart({
    scale: 2,
    color: '#9aa3b8',
    girth: 72,
    legLength: 48,
    legWidth: 36,
    head: [88, -38],
    headScale: 1.4,
    headClearance: 46,
    neckWidth: 70,
    drawHead: (color, expression) =>
      drawEllipse(34, -8, 20, 32, shadeColor(color, 0.14)) +
      drawCutout(
        'M-34 0C-36-50 42-50 42-2C42 26 46 46 58 44Q66 42 64 28L77 26C84 70 30 78 20 34C0 44-32 32-34 0',
        color,
      ) +
      drawCutout('M-18-26C-60-66-88-20-68 18C-56 48-22 40-18 8Z', color) +
      drawPath('M-26-18C-56-46-74-16-60 12C-52 32-30 28-26 6Z', BLUSH_COLOR, 0.55) +
      applyTransform({ x: 4, y: 22, scale: 0.6 }, drawMouth(0, 0, expression)) +
      drawCutout('M12 24Q16 44 34 48Q22 36 21 22Z', IVORY_COLOR) +
      drawStroke('M28 16h10M30 26h10', shadeColor(color), 1.6) +
      drawEye(2, -8, 6) +
      drawEye(30, -10, 5.2),
    drawTail: drawTuftedTail,
  }),
};

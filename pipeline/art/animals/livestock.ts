import { shadeColor, tintColor } from '../color';
import type { PartTable } from '../part';
import { drawCutout } from '../people/cutout';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { BLUSH_COLOR, drawEye, drawTube, IVORY_COLOR } from './features';
import {
  drawCanineFace,
  drawEars,
  drawForelock,
  drawHoofedFace,
  drawMouth,
  drawSheepFace,
  type Expression,
} from './heads';
import { createQuadrupedPart, type Species } from './quadruped';

const HOOF_COLOR = '#43323a';
const SHEEP_SKIN_COLOR = '#e8cdb0';
const HORN_COLOR = '#d8b06e';

export const drawTuftedTail = (color: string): string =>
  drawTube('M-94-24Q-120-22-118 18', color, 7) +
  drawPath('M-118 10Q-136 30-120 48Q-102 32-118 10', shadeColor(color, 0.5));

function drawFleece(radiusX: number, radiusY: number, tuftRadius: number, color: string): string {
  const drawTufts = (radius: number, fill: string): string =>
    drawRepeated(14, (index) =>
      drawCircle(Math.cos((index * Math.PI) / 7) * radiusX, Math.sin((index * Math.PI) / 7) * radiusY, radius, fill),
    );
  return (
    drawTufts(tuftRadius + 2, shadeColor(color, 0.2)) +
    drawTufts(tuftRadius, color) +
    drawEllipse(0, 0, radiusX, radiusY, color)
  );
}

export const drawSpots = (color: string, radius: number): string =>
  drawRepeated(15, (index) =>
    drawEllipse(
      (index % 5) * 38 - 84 + (Math.floor(index / 5) % 2) * 18,
      Math.floor(index / 5) * 30 - 32 + (index % 2) * 6,
      radius + (index % 3),
      radius * 0.85,
      color,
    ),
  );

const drawSheepHead = (color: string, expression: Expression): string =>
  drawEars(SHEEP_SKIN_COLOR, 44, 24, 105) +
  drawSheepFace(SHEEP_SKIN_COLOR, expression) +
  applyTransform({ y: -34 }, drawFleece(24, 8, 11, color));

const FLOCK_VARIETIES: Species['varieties'] = {
  plain: {},
  speckled: { color: '#f6eedd', drawMarkings: () => drawSpots('#6d4a3a', 7) },
  streaked: {
    color: '#f6eedd',
    drawMarkings: () => drawRepeated(5, (index) => drawStroke(`M${index * 34 - 72}-50q-12 40 2 80`, '#6d4a3a', 11)),
  },
  dark: { color: '#57484c' },
};

const SHEEP: Species = {
  scale: 0.72,
  color: '#fbf5e8',
  girth: 62,
  legLength: 50,
  legWidth: 15,
  legColor: SHEEP_SKIN_COLOR,
  hoofColor: HOOF_COLOR,
  head: [96, -48],
  headScale: 1.2,
  headClearance: 54,
  neckWidth: 56,
  varieties: FLOCK_VARIETIES,
  drawHead: drawSheepHead,
  drawTail: (color) => drawTube('M-100-20q-18 0-18 18', color, 22),
  drawCoat: (color) =>
    drawFleece(84, 44, 24, color) +
    drawStroke('M-60-14q4 16 20 10M-14-30q4 16 20 10M-30 20q4 16 20 10M22 8q4 16 20 10', shadeColor(color, 0.14), 3),
};

function drawCattleHead(color: string, expression: Expression, hornLength: number): string {
  const horn = drawCutout(
    `M10-34Q${22 + hornLength * 0.6}-36 ${20 + hornLength * 0.6} ${-38 - hornLength}Q${44 + hornLength}-30 22-20Z`,
    '#f6e9c8',
  );
  return (
    drawEars(color, 42, 28, 95) +
    (hornLength > 0 ? horn + applyTransform({ isFlipped: true }, horn) : '') +
    drawHoofedFace(color, '#f0c3ae', expression) +
    drawForelock(shadeColor(color, 0.3))
  );
}

const OX: Species = {
  scale: 1.4,
  color: '#a9703f',
  girth: 58,
  legLength: 52,
  legWidth: 20,
  hoofColor: HOOF_COLOR,
  head: [102, -42],
  headScale: 1,
  headClearance: 72,
  neckWidth: 66,
  drawHead: (color, expression) => drawCattleHead(color, expression, 34),
  drawTail: drawTuftedTail,
};

const drawPatches = (): string =>
  drawPath('M-70-70Q-90-10-50 0T-20-70M10 70Q-10 10 26 6T60 70M14-70Q14-24 40-28T60-70', IVORY_COLOR);

const DONKEY: Species = {
  scale: 1.2,
  color: '#a0979b',
  girth: 50,
  legLength: 72,
  legWidth: 16,
  hoofColor: HOOF_COLOR,
  maneColor: '#54474f',
  head: [112, -84],
  headScale: 1.05,
  headClearance: 92,
  neckWidth: 52,
  saddleY: -52,
  drawHead: (color, expression) =>
    drawEars(color, 72, 26, 16) + drawHoofedFace(color, '#f1e7dc', expression) + drawForelock('#54474f'),
  drawTail: drawTuftedTail,
  drawMarkings: (color) => drawEllipse(-8, 56, 56, 24, tintColor(color, 0.6)),
};

export const LIVESTOCK: PartTable = {
  sheep: createQuadrupedPart(SHEEP),
  lamb: createQuadrupedPart({ ...SHEEP, scale: 0.42, headScale: 1.65, legLength: 64, legWidth: 19, head: [88, -64] }),
  ram: createQuadrupedPart({
    ...SHEEP,
    scale: 0.82,
    drawHead: (color, expression) =>
      drawTube('M22-34C56-56 72-8 48 2', HORN_COLOR, 15) +
      drawSheepHead(color, expression) +
      drawTube('M-20-34C-52-66-90-16-62 8C-44 20-28 0-44-10', HORN_COLOR, 17) +
      drawStroke('M-42-50l2 14M-66-36l11 8M-77-10l14-1M-56 17l2-12', shadeColor(HORN_COLOR), 2),
  }),
  goat: createQuadrupedPart({
    scale: 0.68,
    color: '#b07c50',
    girth: 50,
    legLength: 76,
    legWidth: 15,
    hoofColor: HOOF_COLOR,
    head: [100, -78],
    headScale: 1.2,
    headClearance: 78,
    neckWidth: 46,
    varieties: FLOCK_VARIETIES,
    drawHead: (color, expression) =>
      drawCutout('M-18-30Q-20-62-46-72Q-4-78-2-34ZM8-34Q8-64-12-78Q28-74 24-28Z', HORN_COLOR) +
      drawEars(color, 50, 22, 115) +
      drawCutout('M4 40Q6 62 16 72Q30 58 30 40Z', IVORY_COLOR) +
      drawSheepFace(tintColor(color, 0.25), expression),
    drawTail: (color) => drawCutout('M-90-14Q-126-26-120-62Q-94-52-80-34Z', color),
  }),
  ox: createQuadrupedPart(OX),
  bull: createQuadrupedPart({ ...OX, color: '#65484a', girth: 63, neckWidth: 84 }),
  cow: createQuadrupedPart({
    ...OX,
    scale: 1.28,
    color: '#bd7745',
    headClearance: 54,
    drawMarkings: drawPatches,
    drawHead: (color, expression) => drawCattleHead(color, expression, 14),
    varieties: {
      plain: {},
      fat: { girth: 76, legLength: 36 },
      thin: {
        girth: 34,
        legLength: 88,
        legWidth: 11,
        neckWidth: 28,
        head: [112, -14],
        color: '#a39688',
        drawMarkings: (color) =>
          drawRepeated(5, (index) => drawStroke(`M${index * 18 - 36}-18q-9 18 0 38`, shadeColor(color, 0.35), 4)),
      },
      unspotted: { color: '#ad4a2c', drawMarkings: undefined },
    },
  }),
  calf: createQuadrupedPart({
    ...OX,
    scale: 0.72,
    color: '#cf9558',
    legLength: 76,
    headScale: 1.4,
    headClearance: 50,
    head: [96, -66],
    drawMarkings: drawPatches,
    drawHead: (color, expression) => drawCattleHead(color, expression, 0),
  }),
  donkey: createQuadrupedPart(DONKEY),
  horse: createQuadrupedPart({
    ...DONKEY,
    scale: 1.42,
    color: '#a65f35',
    legLength: 96,
    legWidth: 15,
    maneColor: '#3d2a2c',
    head: [112, -102],
    headScale: 0.95,
    headClearance: 60,
    drawHead: (color, expression) =>
      drawEars(color, 38, 20, 14) +
      drawHoofedFace(color, tintColor(color, 0.45), expression) +
      drawStroke('M8-22L18 6', IVORY_COLOR, 7) +
      drawForelock('#3d2a2c'),
    drawTail: () => drawPath('M-90-34C-146-52-126 14-142 48Q-98 50-98-8Z', '#3d2a2c'),
    drawMarkings: undefined,
  }),
  camel: createQuadrupedPart({
    scale: 1.45,
    color: '#bd8248',
    girth: 48,
    legLength: 108,
    legWidth: 15,
    head: [142, -112],
    headScale: 0.85,
    headClearance: 50,
    neckWidth: 38,
    neckBend: [150, 30],
    saddleY: -84,
    drawHead: (color, expression) =>
      drawEars(color, 28, 22, 60) +
      drawHoofedFace(color, tintColor(color, 0.4), expression) +
      drawForelock(shadeColor(color, 0.25)) +
      drawStroke('M-15-9Q-6-16 2-9M18-13Q25-19 32-13', HOOF_COLOR, 3),
    drawTail: drawTuftedTail,
    drawCoat: (color) => drawPath('M-86-30C-56-50-52-82-6-82S44-50 72-30Z', color),
  }),
  pig: createQuadrupedPart({
    scale: 0.78,
    color: '#f0b0a6',
    girth: 66,
    legLength: 26,
    legWidth: 20,
    hoofColor: '#a5666a',
    head: [84, -20],
    headScale: 1.3,
    headClearance: 56,
    neckWidth: 60,
    drawHead: (color, expression) =>
      drawEars(color, 38, 34, 35) +
      drawCutout('M-38 2a40 38 0 1 1 0 .1', color) +
      drawMouth(14, 28, expression) +
      drawCutout('M8 12a19 13 0 1 1 0 .1', BLUSH_COLOR) +
      drawStroke('M21 10v4M34 10v4', '#8c4a52', 4.5) +
      drawEye(-6, -8, 6.5) +
      drawEye(24, -11, 6),
    drawTail: (color) => drawTube('M-98-16c-30 4-30-28-14-22s-4 24-16 12', color, 5),
  }),
  dog: createQuadrupedPart({
    scale: 0.52,
    color: '#cf9450',
    girth: 48,
    legLength: 62,
    legWidth: 22,
    head: [92, -74],
    headScale: 1.55,
    headClearance: 42,
    neckWidth: 58,
    drawHead: (color, expression) =>
      drawCutout('M20-34Q54-38 50 0L30-4Z', shadeColor(color, 0.35)) +
      drawCanineFace(color, expression) +
      drawPath('M22 30q0 18 9 17t7-18Z', '#e8736f') +
      drawCutout('M-14-36C-54-44-62 14-44 20C-24 22-22-14-14-36', shadeColor(color, 0.35)),
    drawTail: (color) => drawTube('M-90-20Q-130-36-120-84', color, 17),
    drawMarkings: (color) =>
      drawEllipse(-24, -40, 40, 34, shadeColor(color, 0.35)) + drawEllipse(92, 10, 26, 44, tintColor(color, 0.8)),
  }),
};

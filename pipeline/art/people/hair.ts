// Hair and beards, in head coordinates.
import { mixColors, shadeColor, tintColor } from '../color';
import { drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';
import { drawCutout } from './cutout';
import { rotatePoint } from './geometry';
import { type Beard, DYES, type HairStyle, type Look } from './look';

/** Markup drawn behind the body and in front of the face. */
export interface HeadLayers {
  back?: string;
  front: string;
}

const SHORT_FRINGE = 'M-38 24C-58 0-52-50-4-53C26-58 50-40 45-16Q38-22 35-31Q22-22 6-29Q-6-22-20-24Q-20-6-28 4Z';
const PARTED_FRINGE = 'M-40 22C-58-10-44-52 2-52C34-52 52-30 45 0Q40-24 18-35Q2-20-20-17Q-24-4-29 4Z';

const drawSheen = (color: string): string =>
  drawStroke('M-36-24Q-28-42-8-44M-24-30Q-16-37-6-38', tintColor(color, 0.2), 2.2);

export const drawPartedFringe = (color: string): string => drawCutout(PARTED_FRINGE, color) + drawSheen(color);

function drawCurl(x: number, y: number, radius: number, color: string): string {
  return (
    drawCircle(x, y, radius, color) +
    drawStroke(`M${Math.round(x - 5)} ${Math.round(y)}a5 5 0 0 1 8-4`, tintColor(color, 0.2), 1.8)
  );
}

function drawBraid(x: number, drift: number, color: string): string {
  const plaits = drawRepeated(7, (index) =>
    drawEllipse(x + drift * index, 6 + index * 13, 9, 10, tintColor(color, (index % 2) * 0.1)),
  );
  return plaits + drawEllipse(x + drift * 6.5, 92, 7, 3, DYES.gold);
}

export const HAIR_STYLES: Record<HairStyle, (look: Look) => HeadLayers> = {
  short: ({ hairColor }) => ({ front: drawCutout(SHORT_FRINGE, hairColor) + drawSheen(hairColor) }),
  curly: ({ hairColor }) => ({
    front:
      drawPath(SHORT_FRINGE, hairColor) +
      drawRepeated(9, (index) => drawCurl(...rotatePoint([0, -45], index * 20 - 112), 13, hairColor)),
  }),
  long: ({ hairColor }) => ({
    back:
      drawPath(
        'M-44-20C-62 10-50 30-62 58C-70 84-44 98-28 84Q-12 70-14 40H28Q30 62 42 64C60 56 50 30 50 6Q52-20 36-34Z',
        hairColor,
      ) + drawStroke('M-46 26Q-44 46-50 66M-34 42Q-30 60-38 76', tintColor(hairColor, 0.16), 2),
    front: drawPartedFringe(hairColor),
  }),
  wavy: ({ hairColor }) => ({
    back: drawCutout('M-44-24Q-60-4-54 14Q-62 30-60 44L-50 40Q-48 56-30 56L34 50Q54 46 50 24Q56 0 42-28Z', hairColor),
    front: drawPartedFringe(hairColor),
  }),
  braids: ({ hairColor }) => ({
    back: drawBraid(42, 1, hairColor) + drawBraid(-46, -3.5, hairColor) + drawBraid(-36, -1.5, hairColor),
    front: drawPartedFringe(hairColor),
  }),
  balding: ({ hairColor, skinColor }) => ({
    back: drawEllipse(41, -14, 8, 13, hairColor),
    front:
      drawCutout('M-36 26Q-56 14-50-4Q-54-26-34-32Q-22-26-25-14L-28 6Z', hairColor) +
      drawEllipse(4, -36, 14, 4, tintColor(skinColor, 0.3)),
  }),
  shaved: ({ hairColor, skinColor }) => ({
    front: drawPath('M-40 12C-48-30-24-47 2-47Q28-47 38-27Q10-38-18-24L-28 4Z', mixColors(skinColor, hairColor, 0.28)),
  }),
  wig: ({ hairColor }) => ({
    back: drawPath('M20-40Q54-34 54 10L55 46H20Z', hairColor) + drawStroke('M38 43H53', DYES.gold, 4),
    front:
      drawPath('M-58 50C-60-10-56-53 0-53Q46-54 48-23L-20-24L-23 50Z', hairColor) +
      drawStroke('M-48-10V42M-39-20V42M-30-20V42', tintColor(hairColor, 0.14), 1.6) +
      drawStroke('M-56 47H-25', DYES.gold, 4),
  }),
};

const BEARD_CHEEK_LINE = 'M45 10Q42 22 30 19Q17 14 4 19Q-20 26-27 0L-36 4';

const BEARD_SHAPES: Record<Exclude<Beard, 'ceremonial'>, { outline: string; strands: string }> = {
  short: { outline: 'C-38 38-12 54 12 54C36 54 49 36 45 10', strands: 'M-18 32l4 6M-4 43l2 5M30 42l-2 5' },
  full: {
    outline: 'Q-42 32-28 44Q-24 60-8 61Q4 73 18 68Q34 68 39 54Q52 40 45 10',
    strands: 'M-22 32q0 10 7 16M0 48q1 8 6 12M20 50v10M36 38q0 8-4 13',
  },
  long: {
    outline: 'C-44 40-24 56-16 74Q-6 94 18 104Q18 96 28 88C44 70 52 40 45 10',
    strands: 'M-22 32q2 18 12 30M0 50q0 20 10 36M19 52q3 14-1 28M36 40q0 14-6 26',
  },
  square: {
    outline: 'Q-38 36-18 48L-14 82Q14 88 40 80L42 46Q48 30 45 10',
    strands:
      'M-10 52q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0M-8 63q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0M-8 74q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0q4 6 8 0',
  },
};

export function drawBeard({ beard, hairColor, skinColor, age }: Look): string {
  if (!beard) return '';
  if (beard === 'ceremonial')
    return drawPath('M7 44H21L24 72Q15 76 6 72Z', DYES.indigo) + drawStroke('M8 53H21M8 63H22', DYES.gold, 2.4);
  const { outline, strands } = BEARD_SHAPES[beard];
  const strandColor = age === 'old' ? shadeColor(hairColor, 0.16) : tintColor(hairColor, 0.16);
  // The patch of skin keeps the mouth legible against a dark beard.
  const mouthPatch = drawPath('M-1 28Q4 22 15 22Q27 22 31 28Q28 41 15 41T-1 28', skinColor);
  const mustache = drawCutout('M16 17Q0 14-9 31Q6 28 16 22Q25 28 39 30Q32 14 16 17', tintColor(hairColor, 0.06));
  return (
    drawPath(BEARD_CHEEK_LINE + outline, hairColor) +
    drawStroke(`M-36 4${outline}`, shadeColor(hairColor, 0.18), 1.2) +
    drawStroke(strands, strandColor, 2) +
    mouthPatch +
    mustache
  );
}

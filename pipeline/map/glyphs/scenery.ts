// Small glyphs that are scattered by the thousand. The origin is the center of the base, in map units.
import { shadeColor, tintColor } from '../../art/color';
import { drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../../art/svg';

export interface Glyph {
  width: number;
  height: number;
  markup: string;
}

const TRUNK_COLOR = '#75502f';
const SNOW_COLOR = '#fffaf0';

export const drawGroundShadow = (radius: number): string =>
  drawEllipse(radius * 0.15, 0, radius, radius * 0.2, '#3a2a1a26');

function createPeak(color: string, hasSnow: boolean): Glyph {
  const snow =
    drawPath('M-4-50L-15-32L-9-35L-5-28L0-35L6-31L9-34Z', SNOW_COLOR) + drawPath('M-4-50L-1-34L6-31L9-34Z', '#d9d6ea');
  const markup =
    drawPath('M2 0L20-32L40 0Z', tintColor(color, 0.12)) +
    drawPath('M20-32L40 0H25L22-14Z', shadeColor(color, 0.16)) +
    drawPath('M-38 0L-23-24L-19-25L-4-50L12-29L29 2Q-4 6-38 0Z', color) +
    drawPath('M-4-50L12-29L29 2Q15 4 3 4L7-12L-2-24L0-34Z', shadeColor(color, 0.26)) +
    drawPath('M-23-24L-17-10L-21 2L-12 3L-11-12L-19-25Z', shadeColor(color, 0.1));
  return { width: 66, height: 50, markup: markup + (hasSnow ? snow : '') };
}

const createHill = (color: string): Glyph => ({
  width: 48,
  height: 20,
  markup:
    drawPath('M-2 0Q14-27 30 0Z', shadeColor(color, 0.12)) +
    drawPath('M-28 1Q-8-38 16 1Q-6 4-28 1Z', color) +
    drawPath('M-7-18.5Q4-18 16 1Q9 2 2 2Q4-10-7-18.5Z', shadeColor(color, 0.2)) +
    drawStroke('M-17-8q6-2 12-1M-21-3q9-2 18-1', tintColor(color, 0.4), 1),
});

const createTree = (color: string, fruitColor: string): Glyph => ({
  width: 21,
  height: 24,
  markup:
    drawGroundShadow(8) +
    drawPath('M-2 0L-1-10H1L2 0Z', TRUNK_COLOR) +
    drawPath('M-6-7A5.5 5.5 0 0 1-7-17A7 7 0 0 1 7-17A5.5 5.5 0 0 1 6-7Z', color) +
    drawEllipse(-2, -17.5, 4.8, 4, tintColor(color, 0.2)) +
    drawStroke('M-6-11h.1M1-12h.1M6-14h.1M2-19h.1', fruitColor, 1.7),
});

const PALM_FRONDS =
  'M2-22Q-7-28-12-18Q-5-23 2-22Q-6-22-7-13Q-3-19 2-22Q10-21 11-13Q6-19 2-22Q10-29 15-19Q9-23 2-22Q2-31-6-30Q0-27 2-22Q4-32 11-29Q5-27 2-22Z';

export const SCENERY = {
  peak: createPeak('#a98fa3', false),
  snowPeak: createPeak('#9591b5', true),
  redPeak: createPeak('#cf7f5c', false),
  greenPeak: createPeak('#8fae6e', false),
  hill: createHill('#84b267'),
  dryHill: createHill('#cdbb7e'),
  oak: createTree('#3f8050', '#346c46'),
  olive: createTree('#789a62', '#4d3f5e'),
  mesa: {
    width: 44,
    height: 20,
    markup:
      drawPath('M-23 0L-15-8L-13-19H6L9-11H14L23 0Q0 3-23 0Z', '#d99468') +
      drawPath('M6-19L9-11H14L23 0L5 1.5L1-9V-19Z', '#b06f58') +
      drawStroke('M-12-14H-1M-13-8H-3', '#efbd8e', 1.2),
  },
  dune: {
    width: 60,
    height: 15,
    markup:
      drawPath('M-34 0Q-14-3-2-15Q14-4 34 0Q0 4-34 0Z', '#f9e6b4') +
      drawPath('M-2-15Q14-4 34 0Q16 2-4 2Q6-5-2-15Z', '#dcb070'),
  },
  ripple: { width: 30, height: 6, markup: drawStroke('M-14-3q6-4 12-1t12-1M-6 2q5-3 10-1t9-1', '#d9b678', 1.2) },
  rocks: {
    width: 18,
    height: 8,
    markup: drawPath('M-9 0L-6-6L0-8L4-3L7-4L10 0Z', '#c4a27c') + drawPath('M0-8L4-3L5 0H-1Z', '#9f7f66'),
  },
  shrub: {
    width: 14,
    height: 8,
    markup: drawGroundShadow(6) + drawPath('M-6 0A3 3 0 0 1-4-5A4 4 0 0 1 4-5A3 3 0 0 1 6 0Z', '#9aa660'),
  },
  grass: { width: 14, height: 7, markup: drawStroke('M-1 0L-4-5M0 0V-7M1 0L4-5', '#8fa85a', 1.1) },
  flowers: {
    width: 16,
    height: 8,
    markup:
      drawStroke('M-4 0V-4M1 1V-6M5 0V-3', '#5f9150', 0.8) +
      drawStroke('M-4-5h.1M5-4h.1', '#d6483c', 3.2) +
      drawCircle(1, -7, 1.8, SNOW_COLOR) +
      drawStroke('M-4-5h.1M5-4h.1M1-7h.1', '#f0b83e', 1.1),
  },
  wheat: {
    width: 16,
    height: 14,
    markup:
      drawStroke('M-2 0L-4-8M0 0V-9M2 0L4-8', '#c2952f', 0.8) +
      drawStroke('M-4-8L-5-12M0-9V-14M4-8L5-12', '#e9bd4c', 2.4),
  },
  field: {
    width: 38,
    height: 14,
    markup:
      drawPath('M-20 0L-13-13H3L-1 0Z', '#ecca68') +
      drawPath('M1 0L5-13H20L18 0Z', '#8bb45e') +
      drawStroke('M-15-2L-10-11M-10-2L-6-11M-4-2L-1-11', '#cfa33f', 1) +
      drawStroke('M4-3H16M5-6.5H17M6-10H17', '#c3dc8f', 1),
  },
  vineyard: {
    width: 26,
    height: 12,
    markup:
      drawStroke('M-9 0V-8M0 0V-8M9 0V-8', TRUNK_COLOR, 1.1) +
      drawStroke('M-11-9q3-3 5.5 0t5.5 0t5.5 0t5.5 0', '#4f8f4c', 4) +
      drawRepeated(2, (index) => drawStroke(`M${index * 9 - 5.5} -6h2l-1 2Z`, '#6b3f8f', 2.2)),
  },
  cypress: {
    width: 13,
    height: 27,
    markup:
      drawGroundShadow(5) +
      drawPath('M0-27Q9-8 2 0H-2Q-9-8 0-27Z', '#35714f') +
      drawPath('M0-27Q9-8 2 0H0Z', '#285c47'),
  },
  cedar: {
    width: 25,
    height: 28,
    markup:
      drawGroundShadow(10) +
      drawPath('M-2 0L-1-20H1L2 0Z', TRUNK_COLOR) +
      drawPath('M-15-6Q0-19 15-6Z', '#245c48') +
      drawPath('M-12-13Q0-25 12-13Z', '#2f7053') +
      drawPath('M-8-20Q0-33 8-20Z', '#43865e'),
  },
  acacia: {
    width: 26,
    height: 17,
    markup:
      drawGroundShadow(9) +
      drawStroke('M0 0V-5L-6-12M0-5L5-12', TRUNK_COLOR, 1.4) +
      drawPath('M-14-11Q-8-19 2-17Q11-18 14-11Z', '#7f9a52'),
  },
  palm: {
    width: 22,
    height: 30,
    markup:
      drawGroundShadow(7) +
      drawStroke('M-1 0Q-1-12 2-22', '#94683a', 2.3) +
      drawPath(PALM_FRONDS, '#2c7a55') +
      drawCircle(2, -20.5, 1.6, '#d9822b'),
  },
  reeds: {
    width: 15,
    height: 17,
    markup:
      drawStroke('M-2 0Q-3-7-7-11M-1 0L-2-13M1 0L3-14M2 0Q4-6 8-9', '#3f8560', 1) +
      drawStroke('M-2-11V-15M3-12L3.5-16', '#84532f', 2),
  },
  wave: {
    width: 44,
    height: 8,
    markup: drawStroke('M-15 0q5 0 7.5-5q2.5 5 7.5 5q5 0 7.5-5q2.5 5 7.5 5', '#d8f3ec99', 1.6),
  },
} satisfies Record<string, Glyph>;

export type SceneryName = keyof typeof SCENERY;

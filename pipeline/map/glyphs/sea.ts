import { drawCircle, drawPath, drawRepeated, drawStroke } from '../../art/svg';
import type { Glyph } from './scenery';

const INK_COLOR = '#1e2a4a';
const CREAM_COLOR = '#fff6df';

const drawFoam = (left: number, scallopCount: number): string =>
  drawStroke(`M${left} -1${'q5 5 10 0'.repeat(scallopCount)}`, '#e6f8f2', 2.4);

const drawEye = (x: number, y: number): string =>
  drawCircle(x, y, 2.8, CREAM_COLOR) + drawCircle(x + 0.6, y, 1.5, INK_COLOR);

const createShip = (sailColor: string): Glyph => ({
  width: 100,
  height: 84,
  markup:
    drawStroke('M-44-24L0-76L44-26', '#5d4028', 0.7) +
    drawStroke('M0-14V-82', '#5d4028', 2.2) +
    drawPath('M1-83l14 3l-14 4Z', '#e3b959') +
    drawPath('M-27-70H27Q38-48 27-28Q0-34-27-28Q-18-48-27-70Z', CREAM_COLOR) +
    drawRepeated(3, (index) => drawPath(`M${index * 18 - 22} -70h9q10 21 0 40h-9q9-19 0-40Z`, sailColor)) +
    drawStroke('M-31-70H31', '#5d4028', 2.2) +
    drawPath('M-44-38Q-44-18-28-17H30Q42-18 42-36L52-33L48-29Q48-4 28 1H-28Q-56-10-44-38Z', '#84532f') +
    drawStroke('M-40-12Q-34-8-26-8H28Q36-8 41-13', '#5d3a24', 1.2) +
    drawRepeated(6, (index) => drawCircle(index * 10 - 24, -16, 4, index % 2 === 0 ? '#e3b959' : sailColor)) +
    drawRepeated(5, (index) => drawStroke(`M${index * 10 - 18} -7l-7 14`, '#e8c98f', 1.3)) +
    drawFoam(-40, 8),
});

export const SEA_GLYPHS = {
  redShip: createShip('#b8323f'),
  purpleShip: createShip('#6b3f9e'),
  whale: {
    width: 120,
    height: 76,
    markup:
      drawStroke('M26-48Q26-72 12-66M28-48V-74M30-48Q30-72 44-66', '#e6f8f2', 2.6) +
      drawPath(
        'M58 0Q62-44 24-44Q-2-44-20-20Q-38-6-42-28Q-28-32-28-46Q-42-44-46-36Q-52-44-64-42Q-62-30-50-27Q-52-4-36 0Z',
        '#34508c',
      ) +
      drawPath('M58 0L58-14Q40-6 24-14Q12-12 6 0Z', '#c8dcec') +
      drawStroke('M57-14Q40-6 24-15', INK_COLOR, 1.3) +
      drawStroke('M8-34h.1M0-28h.1M12-27h.1', '#6f8cc0', 3) +
      drawEye(34, -24) +
      drawFoam(-46, 11),
  },
  seaSerpent: {
    width: 170,
    height: 78,
    markup:
      drawPath(
        'M-62-14l-6-10l10 1l0-11l9 5l5-10l5 10l9-5l0 11l10-1l-6 10ZM-12-18l-7-12l12 1l0-13l10 6l7-12l7 12l10-6l0 13l12-1l-7 12Z',
        '#e8893a',
      ) +
      drawPath('M44-24l-9-6l9-6l-9-9l11-3l-5-12l12 2l0-13l10 7l5-10l4 13Z', '#e8893a') +
      drawPath(
        'M-66 0Q-64-30-44-30T-22 0H-34Q-35-17-44-17T-54 0ZM-16 0Q-14-38 10-38T36 0H22Q21-23 10-23T-2 0ZM-72 0Q-74-18-88-24Q-80-12-82 0Z',
        '#2c7a5f',
      ) +
      drawPath('M44 0Q36-64 62-66Q74-66 86-56Q90-46 76-44Q62-46 59-40Q56-24 62 0Z', '#2c7a5f') +
      drawPath('M55 0Q49-30 59-41Q56-24 62 0Z', '#e6dc9a') +
      drawStroke('M-56-17h.1M-44-24h.1M-32-17h.1M-4-22h.1M10-31h.1M24-22h.1M48-22h.1M49-38h.1', '#7cbf8f', 3.4) +
      drawStroke('M84-50Q74-47 67-52', INK_COLOR, 1.1) +
      drawEye(66, -58) +
      drawFoam(-88, 16),
  },
  dolphin: {
    width: 60,
    height: 38,
    markup:
      drawPath(
        'M-22-8Q-20-26-4-30L-8-38Q2-37 5-31Q22-30 25-17L31-11Q22-11 10-17L3-11L3-19Q-12-20-18-7L-13-2L-21-4L-28 0Z',
        '#456aa0',
      ) +
      drawStroke('M-12-16Q0-22 18-15', '#c8dcec', 1.6) +
      drawCircle(18, -21, 1.2, CREAM_COLOR) +
      drawFoam(-36, 3),
  },
} satisfies Record<string, Glyph>;

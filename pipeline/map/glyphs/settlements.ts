import { applyTransform, drawEllipse, drawPath, drawRect, drawRepeated } from '../../art/svg';
import { drawGroundShadow, SCENERY, type Glyph } from './scenery';

const OPENING_COLOR = '#6a4a44';

const drawHouse = (x: number, width: number, height: number, color: string): string =>
  drawRect(x, -height, width, height, color) +
  drawRect(x + width - 2.5, -height, 2.5, height, '#00000020') +
  drawRect(x - 0.5, -height - 1, width + 1, 1.5, '#c0714d') +
  drawRect(x + 2.5, 3 - height, 2, 3, OPENING_COLOR, 1);

const drawBattlement = (x: number, merlonCount: number, height: number, color: string): string =>
  drawRect(x, -height, merlonCount * 3 - 1, height, color) +
  drawRepeated(merlonCount, (index) => drawRect(x + index * 3, -height - 1.8, 2, 2, color));

export const SETTLEMENTS = {
  walledTown: {
    width: 44,
    height: 30,
    markup:
      drawGroundShadow(24) +
      drawHouse(-5, 10, 28, '#fff6df') +
      drawHouse(-14, 10, 21, '#f6e3bc') +
      drawHouse(3, 11, 19, '#fbeccd') +
      drawBattlement(-16, 11, 10, '#d9b584') +
      drawBattlement(-22, 3, 15, '#e9cb9b') +
      drawBattlement(14, 3, 15, '#e9cb9b') +
      drawPath('M-3 0V-5A3 3 0 0 1 3-5V0Z', OPENING_COLOR),
  },
  village: {
    width: 28,
    height: 18,
    markup:
      drawGroundShadow(15) +
      drawHouse(-5, 10, 16, '#f6e3bc') +
      drawHouse(-13, 11, 10, '#fff6df') +
      drawHouse(3, 10, 8, '#fbeccd'),
  },
  tent: {
    width: 28,
    height: 14,
    markup:
      drawGroundShadow(14) +
      drawPath('M-14 0L-9-10L0-14L9-10L14 0Z', '#8d5f48') +
      drawPath('M-10 0L-7-11L-5-12L-7 0ZM10 0L7-11L5-12L7 0Z', '#e9cb9b') +
      drawPath('M-4 0L0-11L4 0Z', '#4a3236'),
  },
  oasis: {
    width: 32,
    height: 24,
    markup:
      drawEllipse(0, -2, 16, 5.5, '#a6c778') +
      drawEllipse(3, -2, 10, 3, '#55a9bd') +
      applyTransform({ x: -10, y: -2, scale: 0.75 }, SCENERY.palm.markup),
  },
} satisfies Record<string, Glyph>;

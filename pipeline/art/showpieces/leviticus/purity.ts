import { BLUE, LINEN, ORANGE, STRAW, TEAL, WHITE, WOOD, YELLOW } from '../../materials/palette';
import { drawCord, drawPanel, drawRod, drawSphere } from '../../materials/surfaces';
import type { PartTable } from '../../part';
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated } from '../../svg';

const TUNIC_PATH = 'M-20 0Q0 22 20 0L56 2L92 50L68 68L50 46L60 200H-60L-50 46L-68 68L-92 50L-56 2Z';

/** A patch of dots about 50 wide. */
const drawSpots = (x: number, y: number, color: string): string =>
  drawRepeated(9, (index) => {
    const distance = Math.sqrt(index) * 8;
    return drawCircle(
      x + Math.cos(index * 2.4) * distance,
      y + Math.sin(index * 2.4) * distance,
      6.5 - index * 0.4,
      color,
    );
  });

const drawHangingTunic = (x: number, scale: number, color: string, details = ''): string =>
  applyTransform(
    { x, y: -372, scale },
    drawPanel(TUNIC_PATH, color, drawRect(-70, 174, 140, 10, STRAW) + details) + drawRod('M-42-8v22M42-8v22', WOOD, 6),
  );

function drawWashingLine(hasMildew: boolean): string {
  const frame = drawRod('M-240 0V-400M240 0V-400', WOOD, 13) + drawCord('M-240-386Q0-358 240-386', STRAW, 5);
  if (hasMildew) {
    const mildew =
      drawSpots(-20, 58, '#4f9246') +
      drawSpots(24, 100, '#c4483c') +
      drawSpots(-24, 146, '#c4483c') +
      drawSpots(28, 160, '#4f9246');
    return frame + drawHangingTunic(0, 1.55, LINEN, mildew);
  }
  return frame + drawHangingTunic(-150, 0.8, TEAL) + drawHangingTunic(150, 0.8, BLUE) + drawHangingTunic(0, 0.9, WHITE);
}

function drawSevenSuns(): string {
  const rays = drawRepeated(10, (index) =>
    applyTransform({ rotation: index * 36 }, drawPath('M-11-40L0-66L11-40Z', ORANGE)),
  );
  return drawRepeated(7, (index) =>
    applyTransform({ x: (index - 3) * 150, y: (index - 3) ** 2 * 16 - 210 }, rays + drawSphere(0, 0, 42, YELLOW)),
  );
}

export const PURITY_PARTS: PartTable = {
  'washing-line': {
    width: 500,
    height: 405,
    isOpenwork: true,
    options: { contents: ['laundry', 'mildew'] },
    draw: ({ options }) => drawWashingLine(options.contents === 'mildew'),
  },
  'skin-spots': { width: 100, height: 100, anchor: 'air', draw: () => drawSpots(0, -50, WHITE) },
  'seven-suns': {
    width: 1040,
    height: 280,
    anchor: 'air',
    hasCanvasScale: true,
    isLuminous: true,
    draw: drawSevenSuns,
  },
};

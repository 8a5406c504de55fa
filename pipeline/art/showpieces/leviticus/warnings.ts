import { shadeColor, tintColor } from '../../color';
import { drawLeaf } from '../../materials/ornaments';
import { IRON, ORANGE, WHITE } from '../../materials/palette';
import { drawMetalBlock } from '../../materials/surfaces';
import { CANVAS_SIZE, type PartContext, type PartTable } from '../../part';
import { drawCircle, drawRect, drawRepeated, drawStroke } from '../../svg';

const PLATE_WIDTH = 400;
const PLATE_HEIGHT = 200;
const PLATE_COLUMN_COUNT = 4;

function drawRivetedPlate(x: number, y: number, color: string): string {
  const rivets = drawRepeated(6, (index) => {
    const rivetX = x + 36 + index * 65;
    return (
      drawCircle(rivetX + 2, y + 27, 9, shadeColor(color, 0.4)) + drawCircle(rivetX, y + 24, 8, tintColor(color, 0.4))
    );
  });
  return drawMetalBlock(x, y, PLATE_WIDTH - 4, PLATE_HEIGHT - 4, color) + rivets;
}

function drawMetalSky({ color = IRON }: PartContext): string {
  const plates = drawRepeated(CANVAS_SIZE / PLATE_HEIGHT, (row) =>
    drawRepeated(PLATE_COLUMN_COUNT, (column) => {
      const x = (column - (row % 2) / 2) * PLATE_WIDTH - CANVAS_SIZE / 2;
      return drawRivetedPlate(x - 100, row * PLATE_HEIGHT - CANVAS_SIZE - 100, color);
    }),
  );
  return drawRect(-CANVAS_SIZE, -CANVAS_SIZE * 1.2, CANVAS_SIZE * 2, CANVAS_SIZE, shadeColor(color, 0.45)) + plates;
}

const drawDrivenLeaf = (): string =>
  drawStroke(
    'M-150-70C-90-40-40-70-62-96C-84-112-104-70-10-60M-140-24Q-70 0-4-30M-110-124Q-50-140 10-112',
    WHITE,
    5,
    0.8,
  ) + drawLeaf(10, -34, 140, 58, ORANGE);

export const WARNING_PARTS: PartTable = {
  'metal-sky': {
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    layer: 'sky',
    isTranslucent: true,
    defaultYPercent: 50,
    draw: drawMetalSky,
  },
  'driven-leaf': { width: 300, height: 140, anchor: 'air', isLuminous: true, draw: drawDrivenLeaf },
};

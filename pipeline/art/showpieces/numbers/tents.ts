import { shadeColor } from '../../color';
import { BLUE, CLAY, GOLD, INK, LINEN, PURPLE, SCARLET, TEAL } from '../../materials/palette';
import { CANVAS_SIZE } from '../../part';
import { applyTransform, drawPath, drawRepeated, type Transform } from '../../svg';

export const TENT_COLORS = [SCARLET, LINEN, TEAL, GOLD, PURPLE, CLAY, BLUE];

/** A simplified tent for distant camps, 100 wide and 66 high. */
export const drawDistantTent = (transform: Transform, color: string, doorColor = INK): string =>
  applyTransform(
    transform,
    drawPath('M-50 0L-40-34Q-14-44 0-66Q14-44 40-34L50 0Z', color) +
      drawPath('M0-66Q14-44 40-34L50 0H22Z', shadeColor(color, 0.22)) +
      drawPath('M-15 0Q-6-14-2-36Q2-14 11 0Z', doorColor),
  );

/** Canvas-wide rows of tents that grow in perspective from `topY` to `bottomY`. */
export const drawTentRows = (rowCount: number, topY: number, bottomY: number, doorColor?: string): string =>
  drawRepeated(rowCount, (rowIndex) => {
    const progress = (rowIndex / (rowCount - 1)) ** 1.5;
    const scale = 0.5 + progress * 0.7;
    const spacing = 125 * scale;
    return drawRepeated(Math.ceil(CANVAS_SIZE / spacing) + 1, (index) =>
      drawDistantTent(
        { x: (index + (rowIndex % 2) / 2) * spacing, y: topY + (bottomY - topY) * progress, scale },
        TENT_COLORS[(index + rowIndex * 3) % TENT_COLORS.length],
        doorColor,
      ),
    );
  });

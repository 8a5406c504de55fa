// Scenery that several outdoor settings share.
import { shadeColor, tintColor } from '../color';
import { drawMountain, drawRock } from '../nature/landforms';
import { drawFern, drawFlower, drawTuft, FLOWER_COLORS } from '../nature/plants';
import { drawLeaf, drawPalm } from '../nature/trees';
import { CANVAS_SIZE } from '../part';
import { applyTransform, drawCircle, drawRepeated, drawStroke, mapColors } from '../svg';
import type { SettingContext } from './setting';
import { applyHaze, drawGround, scatterItems } from './terrain';
import type { Ridge } from './terrain';

export const GRASS_COLOR = '#74a850';
export const SAND_COLOR = '#e0ac66';

const mirrorCanvas = (markup: string): string => applyTransform({ x: CANVAS_SIZE, isFlipped: true }, markup);

export const mirrorRandomly = ({ getRandom }: SettingContext, markup: string): string =>
  getRandom() < 0.5 ? markup : mirrorCanvas(markup);

/** Moves scenery that is drawn on the left to the picture's `frameSide`. */
export const mirrorToFrameSide = ({ frameSide }: SettingContext, markup: string): string =>
  frameSide === 'left' ? markup : mirrorCanvas(markup);

export const drawOnBothSides = (drawLeftSide: () => string): string => drawLeftSide() + mirrorCanvas(drawLeftSide());

export const applyDistance = (context: SettingContext, hazeRatio: number, markup: string): string =>
  mapColors(markup, (color) => applyHaze(context, color, hazeRatio));

export function drawMountainRange(context: SettingContext, height: number, color: string): string {
  const { getRandom } = context;
  const peaks = [
    [620, 0.68, 0.66],
    [1080, 0.78, 0.48],
    [170, 1, 0.3],
  ].map(([x, heightRatio, hazeRatio]) => {
    const peak = drawMountain(
      820 + getRandom() * 260,
      height * heightRatio * (0.88 + getRandom() * 0.24),
      applyHaze(context, color, hazeRatio),
      getRandom,
    );
    return applyTransform({ x: x + (getRandom() - 0.5) * 200, y: 740 }, peak);
  });
  return mirrorToFrameSide(context, peaks.join(''));
}

/** Draws `ridge` with `count` items standing along its edge. */
export function drawPlantedRidge(
  context: SettingContext,
  ridge: Ridge,
  count: number,
  scale: number,
  drawItem: (index: number) => string,
): string {
  const { getRandom } = context;
  const items = drawRepeated(count, (index) => {
    const x = ((index + 0.1 + getRandom() * 0.8) / count) * CANVAS_SIZE;
    return applyTransform(
      {
        x,
        y: ridge.getY(x) + 14 + getRandom() * 16,
        scale: scale * (0.75 + getRandom() * 0.5),
        isFlipped: getRandom() < 0.5,
      },
      drawItem(index),
    );
  });
  return ridge.markup + applyDistance(context, 0.3, items);
}

/** A leafy branch that hangs into a top corner, unless the picture's own parts need the sky. */
export function drawBough(context: SettingContext, leafColor: string, fruitColor?: string): string {
  if (context.isSkyOccupied) return '';
  const { getRandom } = context;
  const drawSprig = (color: string): string =>
    drawStroke('M0 0Q200 40 400 0', '#5e4030', 9) +
    drawRepeated(15, (index) => {
      const x = 30 + index * 26.5;
      const y = x * 0.2 * (1 - x / 400);
      const rotation = index === 14 ? -8 : (index % 2 ? 48 : -44) + getRandom() * 20 - 10;
      const fruit = fruitColor && index % 5 === 2 ? drawCircle(x - 14, y + 26, 17, fruitColor) : '';
      return (
        applyTransform(
          { x, y, rotation, scale: 0.8 + getRandom() * 0.25 },
          drawLeaf(tintColor(color, getRandom() * 0.14)),
        ) + fruit
      );
    });
  const sprigs = [
    [70, 46, 0.34],
    [40, 2, 0.26],
    [110, 14, 0.04],
  ].map(([y, rotation, shade]) =>
    applyTransform({ x: -30, y, rotation: rotation + getRandom() * 8 }, drawSprig(shadeColor(leafColor, shade))),
  );
  return mirrorToFrameSide(context, sprigs.join(''));
}

export function drawPalmGrove(context: SettingContext, y: number): string {
  const palms =
    applyDistance(
      context,
      0.2,
      applyTransform({ x: 190, y: y - 20, scale: 0.58, rotation: 7 }, drawPalm()) +
        applyTransform({ x: 1100, y: y - 20, scale: 0.62, isFlipped: true }, drawPalm()),
    ) + applyTransform({ x: 70 + context.getRandom() * 30, y, scale: 0.9, rotation: 3 }, drawPalm());
  return mirrorToFrameSide(context, palms);
}

export const drawMeadow = (context: SettingContext, color = GRASS_COLOR, flowerCount = 12): string =>
  drawGround(context, color) +
  scatterItems(context, 22, [790, 1180], () => drawTuft(shadeColor(color, 0.2))) +
  scatterItems(context, flowerCount, [820, 1180], (index) =>
    applyTransform({ scale: 0.6 }, drawFlower(FLOWER_COLORS[index % FLOWER_COLORS.length])),
  );

export const drawPebbles = (context: SettingContext, color: string, topY = 790): string =>
  scatterItems(context, 11, [topY, 1180], (index) =>
    applyTransform({ scale: 0.1 + (index % 3) * 0.06 }, drawRock(shadeColor(color, 0.16))),
  );

export const drawDryGround = (context: SettingContext, color = SAND_COLOR): string =>
  drawGround(context, color) +
  scatterItems(context, 9, [830, 1180], () =>
    drawStroke('M-70 0q35-12 70 0t70 0M-30 18q30-9 60 0', shadeColor(color, 0.13), 4),
  ) +
  drawPebbles(context, color) +
  scatterItems(context, 6, [780, 1100], () => drawTuft('#9a8f4c'));

export const drawLeafyCorners = ({ getRandom }: SettingContext): string =>
  drawOnBothSides(
    () =>
      applyTransform(
        { x: 40 + getRandom() * 30, y: 1215, scale: 0.9 + getRandom() * 0.4, rotation: 14 },
        drawFern('#2f6f48'),
      ) +
      applyTransform(
        { x: 165 + getRandom() * 30, y: 1210, scale: 1.2 },
        drawFlower(FLOWER_COLORS[Math.floor(getRandom() * FLOWER_COLORS.length)]),
      ),
  );

export const drawRockyCorners = ({ getRandom }: SettingContext): string =>
  drawOnBothSides(
    () =>
      applyTransform({ x: 150 + getRandom() * 40, y: 1204, scale: 1.9 }, drawTuft('#77733c')) +
      applyTransform({ x: 50, y: 1215, scale: 0.7 + getRandom() * 0.4 }, drawRock('#96684e')),
  );

import { MAP_HEIGHT, MAP_WIDTH } from '../../rules/map/tiles';
import { applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../art/svg';
import type { Glyph } from './glyphs/scenery';

export const FRAME_WIDTH = 36;

const LAPIS_COLOR = '#22336b';
const GOLD_COLOR = '#e3b959';
const RED_COLOR = '#a8233b';
const CREAM_COLOR = '#fff6df';
const VINE_PERIOD = 60;

const drawRadially = (count: number, markup: string, startAngle = 0): string =>
  drawRepeated(count, (index) => applyTransform({ rotation: startAngle + (index * 360) / count }, markup));

const drawCompassPoint = (length: number, lightColor: string, darkColor: string): string =>
  drawPath(`M0 0L-13-16L0 ${-length}Z`, lightColor) + drawPath(`M0 0L13-16L0 ${-length}Z`, darkColor);

const ROSETTE =
  drawCircle(0, 0, 16, RED_COLOR) +
  drawRadially(8, drawPath('M0-4Q-6-12 0-14Q6-12 0-4Z', CREAM_COLOR)) +
  drawCircle(0, 0, 4, GOLD_COLOR);

export const COMPASS: Glyph = {
  width: 200,
  height: 224,
  markup: applyTransform(
    { y: -100 },
    drawCircle(2, 4, 80, '#3a2a1a', 0.18) +
      drawCircle(0, 0, 80, GOLD_COLOR) +
      drawCircle(0, 0, 77, LAPIS_COLOR) +
      drawRadially(32, drawCircle(0, -70, 2, GOLD_COLOR)) +
      drawCircle(0, 0, 63, CREAM_COLOR) +
      drawRadially(8, drawCompassPoint(52, '#9ad6cf', '#3f8fa6'), 22.5) +
      drawRadially(4, drawCompassPoint(66, GOLD_COLOR, '#c2902f'), 45) +
      drawRadially(4, drawCompassPoint(100, '#d4573a', RED_COLOR)) +
      applyTransform({ y: -112, scale: 0.2 }, drawRadially(4, drawCompassPoint(64, LAPIS_COLOR, LAPIS_COLOR))) +
      drawCircle(0, 0, 19, GOLD_COLOR) +
      ROSETTE,
  ),
};

const VINE_SEGMENT =
  drawStroke('M0 17q15-18 30 0t30 0', GOLD_COLOR, 2) +
  drawPath('M27 14q1-9 10-8q-1 8-10 8ZM57 20q1 9 10 8q-1-8-10-8Z', '#6fb583') +
  drawCircle(15, 21, 4.5, '#d4573a') +
  drawCircle(45, 13, 4.5, CREAM_COLOR);

const drawEdge = (length: number): string =>
  drawRect(0, 0, length, FRAME_WIDTH, GOLD_COLOR) +
  drawRect(0, 2, length, FRAME_WIDTH - 6, LAPIS_COLOR) +
  drawRepeated(length / VINE_PERIOD, (index) => applyTransform({ x: index * VINE_PERIOD }, VINE_SEGMENT));

export function drawFrame(): string {
  const corners = [
    { x: 0, y: 0, rotation: 0 },
    { x: MAP_WIDTH, y: 0, rotation: 90 },
    { x: MAP_WIDTH, y: MAP_HEIGHT, rotation: 180 },
    { x: 0, y: MAP_HEIGHT, rotation: 270 },
  ];
  const cornerPiece =
    drawRect(0, 0, FRAME_WIDTH, FRAME_WIDTH, GOLD_COLOR) +
    applyTransform({ x: FRAME_WIDTH / 2, y: FRAME_WIDTH / 2 }, ROSETTE);
  return [
    ...corners.map((corner, index) => applyTransform(corner, drawEdge(index % 2 === 0 ? MAP_WIDTH : MAP_HEIGHT))),
    ...corners.map((corner) => applyTransform(corner, cornerPiece)),
  ].join('');
}

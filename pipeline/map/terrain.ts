import {
  expandBounds,
  getEnclosingBounds,
  hasOverlap,
  traceClosedCurve,
  traceOpenCurve,
} from '../../rules/map/geometry';
import { MAP_HEIGHT, MAP_WIDTH } from '../../rules/map/tiles';
import type { Bounds, Position } from '../../types/map';
import { mixColors, shadeColor, tintColor } from '../art/color';
import { applyTransform, drawPath, drawRect, drawStroke } from '../art/svg';
import { cropPath } from './paths';
import { BANK_WIDTH_RATIO, type Waters } from './waters';
import { DESERT, RIVERBANK, ZONES } from './zones';

const DEEP_SEA_COLOR = '#3f8fa6';
const SHALLOW_SEA_COLOR = '#9ad6cf';
const RIVER_COLOR = '#55a9bd';
const BEACH_COLOR = '#fbefcc';
const SHALLOWS_WIDTHS = [120, 70, 36, 13];
const CROP_MARGIN = 80;

const drawPaperLayer = (outline: string, color: string): string =>
  outline && applyTransform({ x: 0.3, y: 0.7 }, drawPath(outline, shadeColor(color, 0.13))) + drawPath(outline, color);

/** The sea is painted over the land's layers through a hole, so those layers need not follow the coast. */
function drawSea(coast: string): string {
  const shallows = SHALLOWS_WIDTHS.map((width, index) =>
    drawStroke(coast, mixColors(DEEP_SEA_COLOR, SHALLOW_SEA_COLOR, (index + 1) / SHALLOWS_WIDTHS.length), width),
  );
  return (
    `<clipPath id="sea"><path clip-rule="evenodd" d="M0 0H${MAP_WIDTH}V${MAP_HEIGHT}H0Z${coast}"/></clipPath>` +
    `<g clip-path="url(#sea)">${drawRect(0, 0, MAP_WIDTH, MAP_HEIGHT, DEEP_SEA_COLOR)}${shallows.join('')}</g>` +
    drawStroke(coast, BEACH_COLOR, 2.4)
  );
}

/** Draws the terrain within `tileBounds`, leaving out distant geometry, which would dominate the rendering time. */
export function drawTerrain({ coastRings, lakeRings, rivers }: Waters, tileBounds: Bounds): string {
  const cropBounds = expandBounds(tileBounds, CROP_MARGIN);
  const traceRings = (rings: Position[][]): string =>
    rings
      .map((ring) => cropPath(ring, cropBounds))
      .filter((ring) => hasOverlap(getEnclosingBounds(ring), cropBounds))
      .map(traceClosedCurve)
      .join('');
  const drawRivers = (color: string, widthRatio: number): string =>
    rivers
      .filter((river) => hasOverlap(river.bounds, tileBounds))
      .map(({ points, width }) => drawStroke(traceOpenCurve(cropPath(points, cropBounds)), color, width * widthRatio))
      .join('');
  const lakes = traceRings(lakeRings);
  return [
    drawRect(0, 0, MAP_WIDTH, MAP_HEIGHT, DESERT.color),
    ...ZONES.map((zone) => drawPaperLayer(traceRings([zone.ring]), zone.color)),
    drawRivers(RIVERBANK.color, BANK_WIDTH_RATIO),
    drawRivers(tintColor(RIVERBANK.color, 0.55), 1.6),
    drawStroke(lakes, BEACH_COLOR, 3.5),
    drawRivers(RIVER_COLOR, 1),
    drawPath(lakes, RIVER_COLOR),
    drawSea(traceRings(coastRings)),
  ].join('');
}

import { MAP_HEIGHT, MAP_WIDTH } from '../../rules/map/tiles';
import { mixColors, shadeColor, tintColor } from '../art/color';
import { applyTransform, drawPath, drawRect, drawStroke } from '../art/svg';
import { traceClosedCurve, traceOpenCurve } from './geometry';
import { BANK_WIDTH_RATIO, type River, type Waters } from './waters';
import { DESERT, RIVERBANK, ZONES } from './zones';

const DEEP_SEA_COLOR = '#3f8fa6';
const SHALLOW_SEA_COLOR = '#9ad6cf';
const RIVER_COLOR = '#55a9bd';
const BEACH_COLOR = '#fbefcc';
const SHALLOWS_WIDTHS = [120, 70, 36, 13];

const drawPaperLayer = (outline: string, color: string): string =>
  applyTransform({ x: 0.5, y: 1.2 }, drawPath(outline, shadeColor(color, 0.13))) + drawPath(outline, color);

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

export function drawTerrain({ coastRings, lakeRings, rivers }: Waters): string {
  const drawRivers = (color: string, getWidth: (river: River) => number): string =>
    rivers.map((river) => drawStroke(traceOpenCurve(river.points), color, getWidth(river))).join('');
  const lakes = lakeRings.map(traceClosedCurve).join('');
  return [
    drawRect(0, 0, MAP_WIDTH, MAP_HEIGHT, DESERT.color),
    ...ZONES.map((zone) => drawPaperLayer(traceClosedCurve(zone.ring), zone.color)),
    drawRivers(RIVERBANK.color, (river) => river.width * BANK_WIDTH_RATIO),
    drawRivers(tintColor(RIVERBANK.color, 0.55), (river) => river.width * 1.6),
    drawStroke(lakes, BEACH_COLOR, 3.5),
    drawRivers(RIVER_COLOR, (river) => river.width),
    drawPath(lakes, RIVER_COLOR),
    drawSea(coastRings.map(traceClosedCurve).join('')),
  ].join('');
}

import { createSeededRandom } from '../random';
import { getBounds } from './composer/bounds';
import { applyZoom } from './composer/camera';
import { drawPlacement } from './composer/drawPlacement';
import { getFocusPoint } from './composer/focusPoint';
import { findFocusLine, layoutPicture } from './composer/layoutPicture';
import type { Placement } from './composer/layoutPicture';
import { applySettingLight, getLighting } from './composer/lighting';
import { parsePicture } from './composer/parsePicture';
import { CANVAS_SIZE } from './part';
import type { Part } from './part';
import { drawSky } from './settings/sky';
import { applyDrought, drawMist, drawWeatherOverlay } from './settings/weather';
import { createSvgDocument } from './svg';

export { findPictureProblems } from './composer/findPictureProblems';

export interface ComposedPicture {
  svg: string;
  /** The point that every crop keeps in view, as fractions of the width and height. */
  focus: [number, number];
}

const OPEN_SKY_HEIGHT = 160;
const FRAME_SIDE_JITTER = 300;
const DEFAULT_WATER_COLOR = '#2688b4';

/** Returns the side with more free space beside the parts, or a seeded one where the two are about equal. */
function chooseFrameSide(placements: Placement[], seed: string): 'left' | 'right' {
  const offsets = placements.map(({ x }) => x - CANVAS_SIZE / 2);
  const jitter = (createSeededRandom(`${seed}/frame`)() - 0.5) * FRAME_SIDE_JITTER;
  return Math.min(0, ...offsets) + Math.max(0, ...offsets) + jitter > 0 ? 'left' : 'right';
}

/** Draws the picture that `source` describes (see docs/pictures.md). Equal arguments give equal results. */
export function composePicture(source: string, seed: string): ComposedPicture {
  const picture = parsePicture(source);
  const { setting, hour, weather, shot, waterColor = DEFAULT_WATER_COLOR } = picture;
  const lighting = getLighting(hour, weather, setting.isIndoor);
  const placements = layoutPicture(picture, seed);
  const isSkyOccupied = placements.some(
    (placement) => placement.contact === 'air' || getBounds(placement).top < OPEN_SKY_HEIGHT,
  );
  const context = {
    hour,
    weather,
    lighting,
    waterColor,
    isSkyOccupied,
    frameSide: chooseFrameSide(placements, seed),
    getRandom: createSeededRandom(seed),
  };

  const drawLayer = (layer: Part['layer']): string =>
    placements
      .filter(({ line, isInBubble }) => (isInBubble ? undefined : line.part.layer) === layer)
      .map((placement) => drawPlacement(placement, lighting, seed))
      .join('');
  const finishScenery = (markup: string): string =>
    applyZoom(shot, applySettingLight(lighting, weather === 'drought' ? applyDrought(markup) : markup));

  const background = finishScenery(setting.drawBackground(context));
  const foreground = finishScenery(setting.drawForeground?.(context) ?? '');
  const body = [
    drawSky(context),
    setting.isIndoor ? background + drawLayer('sky') : drawLayer('sky') + background,
    drawLayer('backdrop'),
    weather === 'mist' ? drawMist(context) : '',
    drawLayer(undefined),
    picture.lines.some((line) => line.part.layer === 'backdrop') ? '' : foreground,
    setting.isIndoor ? '' : drawWeatherOverlay(context),
    drawLayer('overlay'),
  ];
  return {
    svg: createSvgDocument(CANVAS_SIZE, CANVAS_SIZE, body.join('')),
    focus: getFocusPoint(
      placements.find(({ line }) => line === findFocusLine(picture)),
      placements,
    ),
  };
}

import type { Setting } from '../settings/setting';
import { applyTransform } from '../svg';
import type { Row, Shot } from './vocabulary';

/** `partScale` is pixels per part unit in the front row; `zoom` enlarges the setting about the zoom center. */
const CAMERAS: Record<Shot, { partScale: number; zoom: number }> = {
  wide: { partScale: 0.95, zoom: 1 },
  medium: { partScale: 1.55, zoom: 1.08 },
  close: { partScale: 2.05, zoom: 1.26 },
  portrait: { partScale: 2.05, zoom: 1.3 },
  'still-life': { partScale: 2.05, zoom: 1.4 },
};
const ZOOM_CENTER = { x: 600, y: 1050 };
const STILL_LIFE_BASELINE = 1040;
const PORTRAIT_BASELINE = 1500;
const PORTRAIT_SCALE = 3.1;

const BASELINES: Record<Row, number> = { front: 1110, middle: 975, back: 860, far: 765, water: 900 };

export const ROW_SCALES: Record<Row, number> = { front: 1, middle: 0.74, back: 0.44, far: 0.25, water: 0.78 };
export const ROW_HAZE: Record<Row, number> = { front: 0, middle: 0.04, back: 0.12, far: 0.24, water: 0.02 };

/** True for the row that a portrait enlarges and crops at the bottom edge. */
export const isCroppedRow = (shot: Shot, row: Row): boolean => shot === 'portrait' && row === 'front';

export const getRowScale = (shot: Shot, row: Row): number =>
  isCroppedRow(shot, row) ? PORTRAIT_SCALE : CAMERAS[shot].partScale * ROW_SCALES[row];

export function getRowBaseline(setting: Setting, shot: Shot, row: Row): number {
  if (isCroppedRow(shot, row)) return PORTRAIT_BASELINE;
  if (shot === 'still-life' && row === 'front' && !setting.waterRows) return STILL_LIFE_BASELINE;
  const baseline = setting.baselines?.[row] ?? BASELINES[row];
  return ZOOM_CENTER.y + (baseline - ZOOM_CENTER.y) * CAMERAS[shot].zoom;
}

export function applyZoom(shot: Shot, markup: string): string {
  const { zoom } = CAMERAS[shot];
  return applyTransform({ x: ZOOM_CENTER.x * (1 - zoom), y: ZOOM_CENTER.y * (1 - zoom), scale: zoom }, markup);
}

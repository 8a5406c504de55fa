import { drawRepeated, type Point } from '../../svg';
import { drawKitPart } from '../kitParts';

const TRAVELERS = [
  'man carrying happy',
  'woman balancing happy',
  'sheep walking',
  'elder walking happy',
  'girl walking happy',
  'woman cradling',
  'boy waving',
  'goat walking',
];

interface Route {
  farPoint: Point;
  nearPoint: Point;
  nearScale: number;
  /** The horizontal amplitude of the route's curve, in pixels. */
  sway: number;
}

/** A double file of `count` travelers that grows from the horizon toward the viewer. */
export const drawProcession = (count: number, { farPoint, nearPoint, nearScale, sway }: Route): string =>
  drawRepeated(count, (index) => {
    const progress = (index / (count - 1)) ** 2.2;
    const scale = nearScale * (0.12 + 0.88 * progress);
    const fileOffset = (index % 2 ? 85 : -85) * scale;
    const curveOffset = Math.sin(Math.sqrt(progress) * Math.PI * 2) * sway;
    return drawKitPart(TRAVELERS[index % TRAVELERS.length], {
      x: farPoint[0] + (nearPoint[0] - farPoint[0]) * progress + curveOffset + fileOffset,
      y: farPoint[1] + (nearPoint[1] - farPoint[1]) * progress,
      scale,
    });
  });

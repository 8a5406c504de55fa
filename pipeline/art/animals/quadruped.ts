// Body coordinates: the origin is the body's center, and the body spans x = -100 to 100.
import { shadeColor } from '../color';
import type { Part, PartContext } from '../part';
import { drawCutout } from '../people/cutout';
import { DYES } from '../people/look';
import { applyClip, applyTransform, drawCircle, drawPath, drawRepeated, drawStroke, type Point } from '../svg';
import { drawTube } from './features';
import type { Expression } from './heads';

export interface Species {
  /** Converts body coordinates to part units. */
  scale: number;
  color: string;
  /** Half of the body's height. */
  girth: number;
  legLength: number;
  legWidth: number;
  legColor?: string;
  /** Omitted for an animal with paws. */
  hoofColor?: string;
  head: Point;
  headScale: number;
  /** How far ears or horns rise above the head's center, in head coordinates. */
  headClearance: number;
  neckWidth: number;
  /** The control point of the neck's curve. */
  neckBend?: Point;
  /** The y of the saddle, for an animal that is ridden. */
  saddleY?: number;
  /** Overrides by `variety` keyword. The first entry is the default. */
  varieties?: Record<string, Partial<Species>>;
  drawHead: (color: string, expression: Expression) => string;
  drawTail: (color: string) => string;
  /** Clipped to the body. */
  drawMarkings?: (color: string) => string;
  /** Drawn over the body, unclipped: a fleece or a hump. */
  drawCoat?: (color: string) => string;
  maneColor?: string;
  neckSpotColor?: string;
}

type Options = PartContext['options'];

const POSTURES = ['standing', 'walking', 'grazing', 'lying', 'kneeling'];
const EXPRESSIONS_BY_VOICE: Record<string, Expression> = {
  quiet: 'smiling',
  speaking: 'openMouthed',
  roaring: 'openMouthed',
  crying: 'sad',
};
const GRAZING_ROTATION = 32;
const TAIL_REACH = 130;
const MUZZLE_REACH = 70;

const resolveSpecies = (species: Species, options: Options): Species => ({
  ...species,
  ...species.varieties?.[options.variety],
});

const isResting = ({ posture }: Options): boolean => posture === 'lying' || posture === 'kneeling';

const getBodyHeight = ({ girth, legLength }: Species, options: Options): number =>
  girth + (isResting(options) ? 2 : legLength);

function getHeadPosition(species: Species, options: Options): Point {
  if (options.posture !== 'grazing') return species.head;
  return [species.head[0] + 34, getBodyHeight(species, options) - 62 * species.headScale];
}

const getFrontReach = (species: Species, options: Options): number =>
  getHeadPosition(species, options)[0] + MUZZLE_REACH * species.headScale;

/** Returns the body's x offset that centers the whole animal on the origin. */
const getBodyX = (species: Species, options: Options): number => (TAIL_REACH - getFrontReach(species, options)) / 2;

function drawLeg(species: Species, options: Options, x: number, isFar: boolean): string {
  const { girth, legLength, legWidth, hoofColor } = species;
  const color = shadeColor(species.legColor ?? species.color, isFar ? 0.16 : 0);
  const radius = legWidth / 2;
  const groundY = getBodyHeight(species, options);
  if (isResting(options)) {
    const y = groundY - radius;
    return drawTube(`M${x - 8} ${y}h46`, color, legWidth) + drawCircle(x + 40, y, radius, hoofColor ?? color);
  }
  const isHind = x < 0;
  const footX = x + (options.posture === 'walking' ? legLength * (isFar === isHind ? 0.3 : -0.26) : 0);
  const kneeX = (x + footX) / 2 + (isHind ? -8 : 2);
  const kneeY = girth + legLength * 0.35;
  const thighRadius = radius + 15;
  const leg = `M${x - thighRadius} 0Q${kneeX - radius - 2} ${girth} ${kneeX - radius} ${kneeY}L${footX - radius} ${groundY - 4}h${legWidth}L${kneeX + radius} ${kneeY}Q${kneeX + radius + 4} ${girth} ${x + thighRadius} 0Z`;
  const foot = hoofColor
    ? drawPath(`M${footX - radius - 1} ${groundY}v-13h${legWidth + 2}l5 13Z`, hoofColor)
    : drawCutout(`M${footX - radius} ${groundY}v-15h${legWidth}q12 2 10 15Z`, color) +
      drawStroke(`M${footX} ${groundY - 16}v1`, color, legWidth - 1);
  return drawCutout(leg, color) + foot;
}

function drawNeck({ color, neckWidth, neckBend, maneColor, neckSpotColor }: Species, [x, y]: Point): string {
  const [bendX, bendY] = neckBend ?? [x - 14, -20];
  const curve = `M58-4Q${bendX} ${bendY} ${x - 6} ${y}`;
  const spots =
    neckSpotColor &&
    drawRepeated(6, (index) => {
      const ratio = 0.3 + index * 0.115;
      const evaluateBezier = (start: number, bend: number, end: number): number =>
        (1 - ratio) ** 2 * start + 2 * ratio * (1 - ratio) * bend + ratio ** 2 * end;
      return drawCircle(
        evaluateBezier(58, bendX, x - 6) + (index % 2 ? 6 : -6),
        evaluateBezier(-4, bendY, y),
        11,
        neckSpotColor,
      );
    });
  const mane = maneColor && applyTransform({ x: -10, y: -12 }, drawStroke(curve, maneColor, neckWidth));
  return [mane, drawStroke(curve, color, neckWidth), spots].join('');
}

function drawTack({ saddleY = 0 }: Species, { load }: Options): string {
  if (load !== 'saddled' && load !== 'loaded') return '';
  const blanket =
    drawCutout(`M-52 14Q-58 ${saddleY - 2}-6 ${saddleY - 3}Q46 ${saddleY - 2} 42 14Z`, DYES.red) +
    drawStroke('M-50 5H40', DYES.gold, 5) +
    drawStroke('M-50-6H40', DYES.teal, 5) +
    drawRepeated(6, (index) => drawStroke(`M${index * 17 - 47} 16v9`, DYES.gold, 5));
  if (load === 'saddled') return blanket;
  const packs =
    drawTube('M-74-12H-10', DYES.teal, 34) +
    drawStroke('M-60-29V5M-26-29V5', DYES.cream, 5) +
    drawCutout('M-82 10H-24Q-20 70-53 70T-82 10', DYES.camel) +
    drawStroke('M-82 12H-24M-80 32H-26M-75 51H-31', DYES.brown, 4) +
    drawCutout('M2-16H28L22 0C56 30 44 62 14 62S-22 26 8 0Z', DYES.cream) +
    drawStroke('M6 0H24', DYES.brown, 5);
  return blanket + applyTransform({ y: saddleY }, packs);
}

function drawQuadruped(species: Species, options: Options): string {
  const { color, girth } = species;
  const body = `M-100 0C-104 ${-girth * 1.2}-40 ${-girth} 0 ${-girth * 0.96}C50 ${-girth * 1.1} 102 ${-girth} 100 0C98 ${girth} 50 ${girth} 0 ${girth}S-98 ${girth}-100 0Z`;
  const [x, y] = getHeadPosition(species, options);
  const nearLegs = drawLeg(species, options, -68, false) + drawLeg(species, options, 46, false);
  const bellyShadow = drawPath(`M-110 0Q0 ${girth * 1.3} 110 0V${girth}H-110Z`, shadeColor(color, 0.6), 0.1);
  const headTransform = {
    x,
    y,
    scale: species.headScale,
    rotation: options.posture === 'grazing' ? GRAZING_ROTATION : 0,
  };
  const layers = [
    species.drawTail(color),
    isResting(options) ? '' : drawLeg(species, options, -42, true) + drawLeg(species, options, 72, true) + nearLegs,
    drawCutout(body, color),
    drawNeck(species, [x, y]),
    drawPath(body, color),
    species.drawCoat?.(color),
    applyClip(body, (species.drawMarkings?.(color) ?? '') + (species.drawCoat ? '' : bellyShadow)),
    isResting(options) ? nearLegs : '',
    drawTack(species, options),
    applyTransform(headTransform, species.drawHead(color, EXPRESSIONS_BY_VOICE[options.voice])),
  ];
  return applyTransform(
    {
      x: getBodyX(species, options) * species.scale,
      y: -getBodyHeight(species, options) * species.scale,
      scale: species.scale,
    },
    layers.join(''),
  );
}

export function createQuadrupedPart(baseSpecies: Species): Part {
  const getSize = (options: Options): { width: number; height: number } => {
    const species = resolveSpecies(baseSpecies, options);
    const [, headY] = getHeadPosition(species, options);
    const top = Math.min(species.saddleY ?? -species.girth, headY - species.headClearance * species.headScale);
    return {
      width: (TAIL_REACH + getFrontReach(species, options)) * species.scale,
      height: (getBodyHeight(species, options) - top) * species.scale,
    };
  };
  const getSeat = (options: Options): Point => {
    const species = resolveSpecies(baseSpecies, options);
    return [
      (getBodyX(species, options) - 14) * species.scale,
      ((species.saddleY ?? -species.girth) + 6 - getBodyHeight(species, options)) * species.scale,
    ];
  };
  return {
    ...getSize({}),
    seat: getSeat({}),
    seating: baseSpecies.saddleY === undefined ? undefined : 'astride',
    options: {
      posture: POSTURES,
      voice: Object.keys(EXPRESSIONS_BY_VOICE),
      ...(baseSpecies.saddleY !== undefined && { load: ['saddled', 'loaded', 'bare'] }),
      ...(baseSpecies.varieties && { variety: Object.keys(baseSpecies.varieties) }),
    },
    getSize,
    getSeat,
    draw: ({ options, color }) => {
      const species = resolveSpecies(baseSpecies, options);
      return drawQuadruped({ ...species, color: color ?? species.color }, options);
    },
  };
}

import type { Part, PartContext } from '../part';
import { type FeelingName, FEELINGS } from './face';
import { drawFigure, measureFigure } from './figure';
import { type Age, AGES, type Look } from './look';
import { type Pose, type PoseName, POSES } from './poses';
import { createPicker, type LookFactory } from './unnamedLooks';

const GRAY_HAIR_COLOR = '#e9e6e2';
const CHILD_BUILD = 1.22;
const DEFAULT_FEELING = 'natural';
const MAX_SEATED_LEAN = 20;
const MIN_SEAT_HEIGHT = 70;

/** The default, `natural`, takes the feeling that suits the pose. */
export const FEELING_KEYWORDS = [DEFAULT_FEELING, ...Object.keys(FEELINGS)];

export const resolveFeeling = (keyword: string, pose: Pose): FeelingName =>
  keyword === DEFAULT_FEELING ? (pose.feeling ?? 'calm') : (keyword as FeelingName);

export function applyAge(look: Look, age: Age): Look {
  if (age === 'old')
    return { ...look, age, hairColor: GRAY_HAIR_COLOR, beard: look.beard === 'short' ? 'full' : look.beard };
  const hairStyle = look.hairStyle === 'balding' && age !== look.age ? 'short' : look.hairStyle;
  if (age === 'child') return { ...look, age, hairStyle, beard: undefined, build: CHILD_BUILD };
  if (age !== 'adult') return { ...look, age, hairStyle, beard: undefined };
  return { ...look, age, hairStyle, beard: look.age === 'old' && look.beard === 'long' ? 'full' : look.beard };
}

function applyOptions(look: Look, options: PartContext['options']): Look {
  const dressedLook = { ...look, ...look.outfits?.[options.outfit] };
  // An outfit may replace the default age: Joseph is a youth, but an adult as vizier.
  return applyAge(dressedLook, options.age === look.age ? dressedLook.age : (options.age as Age));
}

/** Keeps the pose's gesture and adapts its legs to `support`. */
function resolvePose(poseName: string, support?: Part): Pose {
  const pose: Pose = POSES[poseName as PoseName];
  if (!support || pose.isReclining) return pose;
  if (support.seating) return { ...pose, stance: support.seating, lean: Math.min(pose.lean ?? 0, MAX_SEATED_LEAN) };
  const seatHeight = support.seat ? -support.seat[1] : support.height;
  if (pose.stance === 'seated' && seatHeight < MIN_SEAT_HEIGHT) return POSES.sitting;
  return pose.stance === 'astride' ? { ...pose, stance: 'grounded' } : pose;
}

export function createPersonPart(createLook: LookFactory): Part {
  const typicalLook = createLook(createPicker(() => 0));
  return {
    ...measureFigure(typicalLook, POSES.standing),
    isLuminous: typicalLook.hasWings,
    options: {
      pose: Object.keys(POSES),
      feeling: FEELING_KEYWORDS,
      age: [typicalLook.age, ...AGES.filter((age) => age !== typicalLook.age)],
      ...(typicalLook.outfits && { outfit: Object.keys(typicalLook.outfits) }),
    },
    getSize: (options, support) =>
      measureFigure(applyOptions(typicalLook, options), resolvePose(options.pose, support), support !== undefined),
    draw: ({ options, color, heldItem, support, getRandom }) => {
      const look = applyOptions(createLook(createPicker(getRandom)), options);
      const pose = resolvePose(options.pose, support);
      return drawFigure({
        look: { ...look, robeColor: color ?? look.robeColor },
        pose,
        feeling: resolveFeeling(options.feeling, pose),
        heldItem,
        hasSupport: support !== undefined,
      });
    },
  };
}

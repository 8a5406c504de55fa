// A three-quarter face, in head coordinates: the origin is the head's center and its radius is about 45.
import { mixColors, shadeColor } from '../color';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawStroke } from '../svg';
import type { Look } from './look';

const EYE_COLOR = '#2b1a1c';
const MOUTH_COLOR = '#6e2429';
const GRAY_BROW_COLOR = '#74655f';
const WHITE = '#fffdf6';

const OPEN_EYE =
  drawEllipse(0, 0, 6.6, 7.2, WHITE) +
  drawEllipse(1.2, 0, 5, 6.4, EYE_COLOR) +
  drawCircle(2.8, -2.6, 1.8, WHITE) +
  drawStroke('M-6.6-1.5Q-5-7.4 0-7.4T6.6-2', EYE_COLOR, 1.6);

const EYES = {
  open: OPEN_EYE,
  wide: drawEllipse(0, -1, 7.6, 9, WHITE) + drawEllipse(1.2, -1, 4, 4.8, EYE_COLOR) + drawCircle(2.4, -2.8, 1.3, WHITE),
  narrowed:
    drawPath('M-7-2H7Q6 6 0 6T-7-2', WHITE) +
    drawPath('M-2.5-2H6.5Q6 5.5 2 5.5T-2.5-2', EYE_COLOR) +
    drawStroke('M-7-2H7', EYE_COLOR, 2.2),
  smiling: drawStroke('M-6 2Q0-7 6 2', EYE_COLOR, 2.8),
  closed: drawStroke('M-6 0Q0 6 6 0', EYE_COLOR, 2.6),
  clouded:
    drawEllipse(0, 1, 6.6, 5, WHITE) + drawCircle(0.5, 1, 3.8, '#c3c9d2') + drawStroke('M-7 0Q0-6 7 0', EYE_COLOR, 2),
};

const MOUTHS = {
  soft: drawStroke('M-7-1Q0 4.5 7-1', MOUTH_COLOR, 2.6),
  smile: drawPath('M-10-3Q0 0 10-3Q8 8 0 8T-10-3', MOUTH_COLOR) + drawPath('M-8-2Q0 .5 8-2L7 1.5Q0 3.5-7 1.5', WHITE),
  laugh:
    drawPath('M-11-4Q0-2 11-4Q10 12 0 12T-11-4', MOUTH_COLOR) +
    drawEllipse(0, 8.4, 5.5, 3.2, '#e8807a') +
    drawPath('M-9-3Q0-1 9-3L8 .5Q0 2-8 .5', WHITE),
  frown: drawStroke('M-7 4Q0-3 7 4', MOUTH_COLOR, 2.8),
  wail: drawPath('M-9 7Q-8-3 0-3T9 7Q0 4-9 7', MOUTH_COLOR),
  shout: drawPath('M-10 7Q-9-3 0-3T10 7Q0 9-10 7', MOUTH_COLOR) + drawPath('M-7 1Q0-5 7 1Z', WHITE),
  round: drawEllipse(0, 3, 5.2, 6.6, MOUTH_COLOR),
  wavering: drawStroke('M-7 3Q-3-1 0 1.5T7 2', MOUTH_COLOR, 2.6),
  flat: drawStroke('M-7 2Q0 .5 7 2', MOUTH_COLOR, 2.8),
  smirk: drawStroke('M-7 2Q3 5 9-3', MOUTH_COLOR, 2.6),
};

interface Feeling {
  eyes: keyof typeof EYES;
  mouth: keyof typeof MOUTHS;
  /** Degrees; positive raises the brows' inner ends. */
  browTilt: number;
  browLift: number;
  hasTears?: boolean;
}

export const FEELINGS = {
  calm: { eyes: 'open', mouth: 'soft', browTilt: 3, browLift: 0 },
  happy: { eyes: 'open', mouth: 'smile', browTilt: 6, browLift: 2 },
  joyful: { eyes: 'smiling', mouth: 'laugh', browTilt: 8, browLift: 2 },
  peaceful: { eyes: 'closed', mouth: 'soft', browTilt: 10, browLift: -1 },
  sad: { eyes: 'open', mouth: 'frown', browTilt: 24, browLift: 0 },
  crying: { eyes: 'closed', mouth: 'wail', browTilt: 26, browLift: -2, hasTears: true },
  afraid: { eyes: 'wide', mouth: 'wail', browTilt: 24, browLift: 3 },
  angry: { eyes: 'narrowed', mouth: 'shout', browTilt: -27, browLift: -6 },
  amazed: { eyes: 'wide', mouth: 'round', browTilt: 6, browLift: 4 },
  worried: { eyes: 'open', mouth: 'wavering', browTilt: 20, browLift: 1 },
  stern: { eyes: 'open', mouth: 'flat', browTilt: -16, browLift: -3 },
  sly: { eyes: 'narrowed', mouth: 'smirk', browTilt: -12, browLift: -2 },
  tired: { eyes: 'narrowed', mouth: 'frown', browTilt: 18, browLift: -2 },
  asleep: { eyes: 'closed', mouth: 'soft', browTilt: 2, browLift: -2 },
  blind: { eyes: 'clouded', mouth: 'flat', browTilt: 14, browLift: 0 },
} as const satisfies Record<string, Feeling>;

export type FeelingName = keyof typeof FEELINGS;

const TEAR = drawPath('M0 0Q7 10 4 14T-4 14Q-7 10 0 0', '#9fdcf7') + drawCircle(-1, 11, 1.4, WHITE);

export function drawFaceShape({ skinColor, age }: Look): string {
  const blushColor = mixColors(skinColor, '#e5534b', 0.4);
  const wrinkles =
    age === 'old'
      ? drawStroke('M-13 1l-5-1M-13 5l-4 2M-6 10q4 2 8 0M26 10q4 2 7 0', shadeColor(skinColor, 0.25), 1.2)
      : '';
  return (
    drawPath(
      'M-42-4C-42-34-22-46 2-46C28-46 43-30 43-8C43 0 46 8 45 16C43 36 28 46 10 46C-18 46-42 28-42-4',
      skinColor,
    ) +
    drawEllipse(-12, 17, 9, 6.5, blushColor, 0.75) +
    drawEllipse(37, 16, 6, 6, blushColor, 0.75) +
    wrinkles
  );
}

export function drawFeatures(look: Look, feelingName: FeelingName): string {
  const { eyes, mouth, browTilt, browLift, hasTears }: Feeling = FEELINGS[feelingName];
  const brow = drawStroke(
    'M-7 1Q0-2.5 7 0',
    look.age === 'old' ? GRAY_BROW_COLOR : shadeColor(look.hairColor, 0.15),
    look.isFemale ? 2.4 : 3.8,
  );
  const lashes = look.isFemale ? drawStroke('M-8.5-1l-4-3M34.5-1l3.5-3', EYE_COLOR, 1.8) : '';
  const noseColor = mixColors(look.skinColor, '#8c3f2a', 0.42);
  return [
    applyTransform({ x: -2 }, EYES[eyes]),
    applyTransform({ x: 29, scale: 0.92 }, EYES[eyes]),
    lashes,
    applyTransform({ x: -3, y: -14 - browLift, rotation: -browTilt }, brow),
    applyTransform({ x: 30, y: -14 - browLift, rotation: browTilt, scale: 0.88, isFlipped: true }, brow),
    look.beard ? drawEllipse(17, 13, 7.5, 6.5, mixColors(look.skinColor, noseColor, 0.3)) : '',
    drawStroke(look.beard ? 'M19 5Q28 15 18 18' : 'M19 9Q25 15 17 17', noseColor, 2.1),
    applyTransform({ x: 15, y: 28 }, MOUTHS[mouth]),
    hasTears ? applyTransform({ x: -7, y: 5 }, TEAR) + applyTransform({ x: 34, y: 6, scale: 0.85 }, TEAR) : '',
  ].join('');
}

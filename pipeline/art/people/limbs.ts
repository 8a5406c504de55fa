import { shadeColor } from '../color';
import { applyClip, applyTransform, drawPath, drawRect, drawStroke, type Point } from '../svg';
import { drawCutout } from './cutout';
import { addPoints, formatPolyline, getAngle, getDistance, rotatePoint } from './geometry';
import { DYES, type Look, MANY_COLORS } from './look';
import type { HandShape } from './poses';
import type { Leg } from './stances';

export interface ArmJoints {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  hand: HandShape;
}

const PALM_OFFSET: Point = [14, 0];

// The wrist is at the origin, the fingers point along +x, and the thumb is on the -y side.
const HANDS: Record<HandShape, { outline: string; creases: string }> = {
  open: {
    outline:
      'M-2-7Q4-9 7-15Q11-23 15-20Q17-17 14-10L29-13Q35-12 31-7L22-4L33-4Q38-1 33 2L22 3L31 6Q34 10 29 11L19 9L24 13Q25 18 19 16Q6 13-2 7Z',
    creases: 'M9-6q4 4 2 9',
  },
  relaxed: {
    outline: 'M-2-7Q5-9 10-14Q17-19 19-15Q19-12 15-8L29-7Q35-5 33-1Q36 3 31 5Q31 10 24 10Q8 13-2 7Z',
    creases: 'M22-1.5H32M21 4.5H30',
  },
  fist: {
    outline: 'M-2-7Q4-13 12-15Q20-16 20-11Q27-10 26-4Q29 1 26 5Q26 12 18 12Q6 13-2 7Z',
    creases: 'M10-7Q16-6 20-10M18-2H26M18 5H25',
  },
  pointing: {
    outline: 'M-2-7Q4-11 9-15Q16-18 16-10L37-10Q43-6 37-3L24-2Q28 2 24 5Q24 12 16 12Q6 13-2 7Z',
    creases: 'M16-2H24M16 5H23',
  },
};

/** Positions markup drawn along +x at `origin`, mirrored where needed so that its +y side stays underneath. */
function alignWithLimb([x, y]: Point, angle: number, markup: string): string {
  const isFlipped = Math.abs(angle) > 105;
  return applyTransform({ x, y, rotation: isFlipped ? angle + 180 : angle, isFlipped }, markup);
}

export const getPalm = ({ elbow, wrist }: ArmJoints): Point =>
  addPoints(wrist, rotatePoint(PALM_OFFSET, getAngle(elbow, wrist)));

export function drawHand({ elbow, wrist, hand }: ArmJoints, skinColor: string): string {
  const { outline, creases } = HANDS[hand];
  return alignWithLimb(
    wrist,
    getAngle(elbow, wrist),
    drawCutout(outline, skinColor) +
      drawStroke('M-4 0H2', skinColor, 14) +
      drawStroke(creases, shadeColor(skinColor, 0.24), 1.2),
  );
}

function drawBareArm({ shoulder, elbow, wrist }: ArmJoints, look: Look, sleeveColor: string): string {
  const width = 18 * (look.build ?? 1);
  const bones = formatPolyline([shoulder, elbow, wrist]);
  const sleeve =
    drawCutout('M0-14L30-16Q34 0 30 17L0 14C-18 12-18-12 0-14', sleeveColor) +
    drawStroke('M28-14Q32 0 28 15', look.trimColor, 4);
  return (
    drawStroke(bones, shadeColor(look.skinColor, 0.22), width + 2.5) +
    drawStroke(bones, look.skinColor, width) +
    alignWithLimb(shoulder, getAngle(shoulder, elbow), sleeve)
  );
}

/** Draws an arm up to the wrist. */
export function drawArm(joints: ArmJoints, look: Look, shadeRatio: number): string {
  const color = shadeColor(look.hasMantle ? look.accentColor : look.robeColor, shadeRatio);
  if (look.hasShortSleeves) return drawBareArm(joints, look, color);
  const { shoulder, elbow, wrist } = joints;
  const cuffX = Math.round(getDistance(elbow, wrist)) - 8;
  const angle = getAngle(elbow, wrist);
  // The cuff hangs lowest when the forearm is horizontal.
  const drape = Math.round(16 + 12 * Math.abs(Math.cos((angle * Math.PI) / 180)));
  const upperSleeve = formatPolyline([shoulder, elbow]);
  const lowerSleeve = `M0-14L${cuffX}-14Q${cuffX + 4} 6 ${cuffX - 2} ${drape}Q${cuffX / 2} 17 0 14Z`;
  const cuff = drawStroke(`M${cuffX - 2}-12Q${cuffX + 2} 6 ${cuffX - 4} ${drape - 3}`, look.trimColor, 5);
  const edgeColor = shadeColor(color, 0.26);
  const stripes =
    look.pattern === 'manyColors'
      ? applyClip(
          lowerSleeve,
          MANY_COLORS.slice(3)
            .map((stripeColor, index) => drawRect(index * 11, -20, 11, 50, stripeColor))
            .join(''),
        )
      : '';
  return (
    drawStroke(upperSleeve, edgeColor, 31) +
    alignWithLimb(elbow, angle, drawStroke(lowerSleeve, edgeColor, 3)) +
    drawStroke(upperSleeve, color, 28) +
    alignWithLimb(elbow, angle, drawPath(lowerSleeve, color) + stripes + cuff)
  );
}

export function drawLeg([knee, ankle, footRotation]: Leg, look: Look, shadeRatio: number): string {
  const skinColor = shadeColor(look.skinColor, shadeRatio);
  const shin = formatPolyline([knee, ankle]);
  const width = 21 * Math.sqrt(look.build ?? 1);
  const foot = drawCutout('M-10-6Q-15 12-8 13H28Q37 12 33 6Q28 2 20 0L9-8Z', skinColor);
  const sandal = look.isBarefoot
    ? ''
    : drawStroke('M-12 13H34', DYES.umber, 4.5) + drawStroke('M20 1L16 12M-10-2L9-4L1 12', DYES.brown, 3.6);
  return (
    drawStroke(shin, shadeColor(skinColor, 0.22), width + 2.5) +
    drawStroke(shin, skinColor, width) +
    applyTransform({ x: ankle[0], y: ankle[1], rotation: footRotation }, foot + sandal)
  );
}

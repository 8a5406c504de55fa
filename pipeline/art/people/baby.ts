import { shadeColor, tintColor } from '../color';
import { applyTransform, drawCircle, drawStroke } from '../svg';
import { drawCutout } from './cutout';
import { drawFaceShape, drawFeatures, type FeelingName } from './face';
import { DYES, type Look } from './look';

export const BABY_SIZE = { width: 136, height: 78 };

/** Draws a swaddled baby with its head on the right. The origin is the center of its base. */
export function drawBaby(look: Look, feeling: FeelingName): string {
  const babyLook: Look = { ...look, age: 'baby', beard: undefined, hairColor: DYES.brown };
  const clothColor = tintColor(look.accentColor, 0.78);
  const face =
    drawFaceShape(babyLook) + drawFeatures(babyLook, feeling) + drawStroke('M2-44q-8 14 6 14q8-2 3-8', DYES.umber, 4);
  return (
    drawCutout('M-66-22Q-62-48 2-56C10-86 66-84 67-42Q66-6 20-2Q-66 6-66-22', clothColor) +
    drawStroke('M-42-42Q-26-24-34-4M-18-49Q2-28-8-3', look.accentColor, 6) +
    drawCircle(34, -44, 28, shadeColor(clothColor, 0.14)) +
    applyTransform({ x: 33, y: -44, scale: 0.56, rotation: 14, isFlipped: true }, face)
  );
}

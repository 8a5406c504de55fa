import { createSeededRandom } from '../../random';
import { CANVAS_SIZE } from '../part';
import type { PartContext } from '../part';
import { HORIZON_Y } from '../settings/setting';
import { applyClip, applyTransform, drawEllipse, drawStroke, markLuminous } from '../svg';
import type { Copy } from './arrangeCopies';
import { ROW_HAZE } from './camera';
import { getPartSize, getWaterlineY, isFullCanvas } from './layoutPicture';
import type { Placement } from './layoutPicture';
import { applyPartLight } from './lighting';
import type { Lighting } from './lighting';
import type { PartLine, PartVariant } from './parsePicture';

/** The least length of a held item's longer side, in part units. */
const MIN_HELD_SIZE = 64;

function drawHeldItem(item: PartVariant, getRandom: () => number): PartContext['heldItem'] {
  const { width, height } = getPartSize(item);
  const [gripX, gripY] = item.part.grip ?? [0, -height / 2];
  const scale = Math.max(1, MIN_HELD_SIZE / Math.max(width, height));
  const body = item.part.draw({ options: item.options, color: item.color, getRandom });
  const markup = applyTransform({ x: -gripX * scale, y: -gripY * scale, scale }, body);
  return {
    markup: item.part.isLuminous ? markLuminous(markup) : markup,
    width: width * scale,
    height: height * scale,
    grip: [gripX * scale, gripY * scale],
    hasHeadAtBase: item.part.hasHeadAtBase,
  };
}

function drawPart({ part, options, color, heldItem, support }: PartLine, getRandom: () => number): string {
  return part.draw({
    options,
    color,
    getRandom,
    heldItem: heldItem && drawHeldItem(heldItem, getRandom),
    support: support?.part,
  });
}

function drawRipples(x: number, y: number, width: number): string {
  const drawRipple = (radius: number, offsetY: number, opacity: number): string =>
    drawStroke(`M${x - radius} ${y + offsetY}q${radius} 22 ${radius * 2} 0`, '#eaf8f4', 7, opacity);
  return drawRipple(width * 0.5, -6, 0.8) + drawRipple(width * 0.62, 14, 0.4);
}

function drawCopy(placement: Placement, copy: Copy, getRandom: () => number): string {
  const { line, contact, isFlipped } = placement;
  const { width, height } = getPartSize(line);
  const x = placement.x + copy.x;
  const y = placement.y + copy.y;
  const scale = placement.scale * copy.scale;
  // A part rotates about its center, which moves so that the rotated part still rests on its baseline.
  const angle = (line.rotation * Math.PI) / 180;
  const rotatedHeight = contact === 'air' ? height : Math.hypot(height * Math.cos(angle), width * Math.sin(angle));
  const body = applyTransform(
    { x, y: y - (rotatedHeight * scale) / 2, scale, rotation: line.rotation, isFlipped },
    applyTransform({ y: height / 2 }, drawPart(line, getRandom)),
  );
  if (line.part.isTranslucent) return body;
  if (contact === 'floating') return drawRipples(x, y + 8, width * scale) + body;
  if (contact === 'wading') {
    const waterlineY = Math.round(getWaterlineY(placement) + copy.y);
    return applyClip(`M0 0H${CANVAS_SIZE}V${waterlineY}H0Z`, body) + drawRipples(x, waterlineY, width * scale);
  }
  if (contact !== 'ground' || y < HORIZON_Y) return body;
  const shadowRadius = width * scale * (line.part.isOpenwork ? 0.32 : 0.5);
  return drawEllipse(x, y, shadowRadius, Math.min(20, shadowRadius * 0.14), '#241a3a', 0.2) + body;
}

export function drawPlacement(placement: Placement, lighting: Lighting, seed: string): string {
  const { line, copies, row, isInBubble } = placement;
  const getRandom = createSeededRandom(`${seed}/${line.name}/${line.lineNumber}`);
  const markup = isFullCanvas(line.part)
    ? drawPart(line, getRandom)
    : copies.map((copy) => drawCopy(placement, copy, getRandom)).join('');
  return line.part.isLuminous || isInBubble ? markup : applyPartLight(lighting, ROW_HAZE[row], markup);
}

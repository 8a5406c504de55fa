import { createSeededRandom } from '../../random';
import { ANIMAL_PARTS } from '../animals';
import { ADULT_HEIGHT, CANVAS_SIZE } from '../part';
import type { Part } from '../part';
import { arrangeHeap, arrangeHerd, arrangeScatter, arrangeSwarm } from './arrangeCopies';
import type { Copy } from './arrangeCopies';
import { getRowBaseline, getRowScale, isCroppedRow, ROW_SCALES } from './camera';
import type { PartLine, PartVariant, Picture } from './parsePicture';
import type { Row } from './vocabulary';

interface Position {
  /** The part's origin, in canvas pixels. */
  x: number;
  y: number;
  scale: number;
  row: Row;
  /** Parts are drawn in ascending order of depth, then in source order. */
  depth: number;
  isFlipped: boolean;
  contact: 'ground' | 'air' | 'floating' | 'wading' | 'supported';
  isInBubble: boolean;
}

export interface Placement extends Position {
  line: PartLine;
  copies: Copy[];
}

const MARGIN = 36;
/** The least length of a part's longer side in the front row, in pixels. */
const MIN_LEGIBLE_SIZE = 150;
const STILL_LIFE_SIZE = 800;
const MAX_HEAP_ITEM_SIZE = 90;
const DEFAULT_AIR_Y_PERCENT = 23;
const LARGE_PART_AREA = ADULT_HEIGHT ** 2;
const MAX_FOREGROUND_COUNT = 7;
const PORTRAIT_CROP_RATIO = 0.22;
const SUBMERGED_RATIO = 0.36;
const MAX_SUBMERGED_HEIGHT = 150;
const MAX_BUBBLE_CONTENT_SCALE = 3;

const convertPercent = (percent: number): number => (percent / 100) * CANVAS_SIZE;

export const getPartSize = ({
  part,
  options,
  support,
}: PartVariant & Pick<PartLine, 'support'>): { width: number; height: number } =>
  part.getSize?.(options, support?.part) ?? { width: part.width, height: part.height };

export const isFullCanvas = (part: Part): boolean => part.layer === 'backdrop' || part.layer === 'overlay';

export const findFocusLine = ({ lines }: Picture): PartLine | undefined =>
  lines.find((line) => line.isFocus) ?? lines.find((line) => !isFullCanvas(line.part));

function getLongerSide(line: PartLine): number {
  const { width, height } = getPartSize(line);
  return Math.max(width, height);
}

const getSubmergedHeight = (line: PartLine): number =>
  Math.min(getPartSize(line).height * SUBMERGED_RATIO, MAX_SUBMERGED_HEIGHT);

function getLegibleScale(line: PartLine, row: Row): number {
  const groupRatio = line.count > 3 ? 0.7 : 1;
  return (MIN_LEGIBLE_SIZE * ROW_SCALES[row] * groupRatio) / getLongerSide(line);
}

function getStillLifeScale(line: PartLine, picture: Picture): number {
  const subjectCount = picture.lines
    .filter((other) => isStillLifeSubject(other))
    .reduce((total, other) => total + Math.sqrt(2 * other.count - 1), 0);
  const { width, height } = getPartSize(line);
  const isSupport = picture.lines.some((other) => other.support === line && !other.part.isTranslucent);
  const maxWidth = Math.min(STILL_LIFE_SIZE * 1.1, (CANVAS_SIZE - 4 * MARGIN) / subjectCount);
  return Math.min(maxWidth / width, (STILL_LIFE_SIZE * (isSupport ? 0.6 : 1)) / height);
}

const isStillLifeSubject = ({ part, row = 'front', support, container }: PartLine): boolean =>
  (row === 'front' || row === 'water') &&
  !support &&
  !container &&
  !part.layer &&
  !part.isTranslucent &&
  !part.interior;

function getNaturalScale(line: PartLine, row: Row, picture: Picture): number {
  if (line.part.layer || line.part.hasCanvasScale) return 1;
  if (picture.shot === 'still-life' && isStillLifeSubject(line)) return getStillLifeScale(line, picture);
  return Math.max(getRowScale(picture.shot, row), getLegibleScale(line, row));
}

function getContact({ part, options, row, isFlying }: PartLine, { setting }: Picture): Position['contact'] {
  if (isFlying || part.anchor === 'air' || part.layer || Object.values(options).includes('flying')) return 'air';
  if (part.anchor === 'water' && setting.isUnderwater) return 'air';
  if (part.anchor === 'water' && setting.waterRows?.includes(row ?? 'water')) return 'floating';
  const isInWater = row ? row === 'water' : setting.waterRows?.includes('front');
  return isInWater && !part.isTranslucent ? 'wading' : 'ground';
}

/** Within a row, the order from back to front is light, large parts, swarms and herds, then the rest. */
function getDepth(line: PartLine, baseline: number): number {
  const { isTranslucent, anchor } = line.part;
  if (isTranslucent) return anchor === 'air' && !line.row ? 0 : baseline - 2;
  const { width, height } = getPartSize(line);
  if (width * height > LARGE_PART_AREA) return baseline - 1;
  return line.count > MAX_FOREGROUND_COUNT ? baseline - 0.5 : baseline;
}

function positionInRow(line: PartLine, picture: Picture): Position {
  const contact = getContact(line, picture);
  const row = line.row ?? (contact === 'floating' || contact === 'wading' ? 'water' : 'front');
  const { width, height } = getPartSize(line);
  const baseline = getRowBaseline(picture.setting, picture.shot, row);
  const fittingScale = Math.min((CANVAS_SIZE - 2 * MARGIN) / width, (baseline - MARGIN) / height);
  const scale = Math.min(getNaturalScale(line, row, picture), fittingScale) * line.size;
  const x = convertPercent(line.xPercent ?? 50);
  const position = { x, scale, row, contact, isFlipped: line.isFlipped ?? false, isInBubble: false };
  if (contact === 'air') {
    const halfHeight = (height * scale) / 2;
    const defaultCenterY = Math.max(
      convertPercent(line.part.defaultYPercent ?? DEFAULT_AIR_Y_PERCENT),
      halfHeight + MARGIN,
    );
    const centerY = line.yPercent === undefined ? defaultCenterY : convertPercent(line.yPercent);
    return { ...position, y: centerY + halfHeight, depth: getDepth(line, baseline) };
  }
  const rowY = isCroppedRow(picture.shot, row) ? CANVAS_SIZE + height * scale * PORTRAIT_CROP_RATIO : baseline;
  const surfaceY = line.yPercent === undefined ? rowY : convertPercent(line.yPercent);
  const submergedHeight = contact === 'wading' ? getSubmergedHeight(line) * scale : 0;
  return { ...position, y: surfaceY + submergedHeight, depth: getDepth(line, baseline) };
}

export const getWaterlineY = ({ line, y, scale, contact }: Placement): number =>
  contact === 'wading' ? y - getSubmergedHeight(line) * scale : y;

function positionOnSupport(line: PartLine, support: Placement): Position {
  const { part, options } = support.line;
  const [seatX, seatY] = part.getSeat?.(options) ?? part.seat ?? [0, -getPartSize(support.line).height];
  const frontCopy = support.copies[support.copies.length - 1];
  const supportScale = support.scale * frontCopy.scale;
  const seatCanvasX = support.x + frontCopy.x + seatX * supportScale * (support.isFlipped ? -1 : 1);
  return {
    x: line.xPercent === undefined || support.isInBubble ? seatCanvasX : convertPercent(line.xPercent),
    y: support.y + frontCopy.y + seatY * supportScale,
    scale: Math.max(supportScale, getLegibleScale(line, support.row) * 0.7) * line.size,
    row: support.row,
    // Smoke rises from behind the flames of its support.
    depth:
      line.part.isTranslucent && !line.part.isLuminous && !support.isInBubble ? support.depth - 0.5 : support.depth,
    isFlipped: line.isFlipped ?? support.isFlipped,
    contact: 'supported',
    isInBubble: support.isInBubble,
  };
}

function positionInBubble(line: PartLine, bubble: Placement, picture: Picture): Position {
  const interior = bubble.line.part.interior ?? { ...getPartSize(bubble.line), baseY: 0 };
  const contents = picture.lines.filter((other) => other.container === bubble.line);
  const { width, height } = getPartSize(line);
  const slotWidth = interior.width / contents.length / Math.sqrt(line.count);
  const tallestHeight = Math.max(...contents.map((other) => getPartSize(other).height));
  // The geometric mean keeps small parts legible beside large ones and preserves their order of size.
  const heightScale = interior.height / Math.sqrt(tallestHeight * height);
  const scale = Math.min(heightScale, (slotWidth * 1.1) / width, MAX_BUBBLE_CONTENT_SCALE) * line.size;
  const xRatio = line.xPercent === undefined ? (contents.indexOf(line) + 0.5) / contents.length : line.xPercent / 100;
  const isAirborne = getContact(line, picture) === 'air';
  const yRatio = (line.yPercent ?? (isAirborne ? 45 : 100)) / 100;
  const localY = interior.baseY - (1 - yRatio) * interior.height + (isAirborne ? (height * scale) / 2 : 0);
  return {
    x: bubble.x + (xRatio - 0.5) * interior.width * bubble.scale,
    y: bubble.y + localY * bubble.scale,
    scale: scale * bubble.scale,
    row: 'front',
    depth: bubble.depth,
    isFlipped: line.isFlipped ?? false,
    contact: isAirborne ? 'air' : 'supported',
    isInBubble: true,
  };
}

function arrangeCopies(line: PartLine, position: Position, maxWidth: number, seed: string): Copy[] {
  if (line.count === 1) return [{ x: 0, y: 0, scale: 1 }];
  const width = getPartSize(line).width * position.scale;
  const height = getPartSize(line).height * position.scale;
  const isSmall = getLongerSide(line) <= MAX_HEAP_ITEM_SIZE;
  const naturalSpread = width * (position.contact === 'air' ? Math.sqrt(line.count) * 1.7 : (line.count - 1) * 0.7);
  const defaultSpread = Math.min(naturalSpread, Math.max(maxWidth - width, width / 2));
  const spread = line.spreadPercent === undefined ? defaultSpread : convertPercent(line.spreadPercent);
  const group = {
    count: line.count,
    width,
    height,
    spread,
    getRandom: createSeededRandom(`${seed}/${line.lineNumber}`),
  };
  if (position.contact === 'air') return arrangeSwarm(group);
  if (isSmall && line.spreadPercent === undefined && !(line.name in ANIMAL_PARTS)) return arrangeHeap(group);
  return isSmall && position.contact === 'ground' ? arrangeScatter(group) : arrangeHerd(group);
}

/** Returns a placement for each line of `picture`, in drawing order. */
export function layoutPicture(picture: Picture, seed: string): Placement[] {
  const placements: Placement[] = [];
  for (const line of picture.lines) {
    const parent = placements.find((placement) => placement.line === (line.support ?? line.container));
    let position: Position;
    if (!parent) position = positionInRow(line, picture);
    else if (line.support) position = positionOnSupport(line, parent);
    else position = positionInBubble(line, parent, picture);
    const maxGroupWidth = parent
      ? getPartSize(parent.line).width * parent.scale * 0.8 - 2 * Math.abs(position.x - parent.x)
      : 2 * Math.min(position.x, CANVAS_SIZE - position.x);
    placements.push({ ...position, line, copies: arrangeCopies(line, position, maxGroupWidth, seed) });
  }
  return placements.sort((first, second) => first.depth - second.depth);
}

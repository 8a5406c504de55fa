import { CANVAS_SIZE } from '../part';
import { getBounds, getCoveredRatio } from './bounds';
import { isCroppedRow } from './camera';
import { findFocusLine, getPartSize, isFullCanvas, layoutPicture } from './layoutPicture';
import type { Placement } from './layoutPicture';
import { parsePicture } from './parsePicture';
import type { Picture } from './parsePicture';

const CANVAS_BOUNDS = { left: 0, top: 0, right: CANVAS_SIZE, bottom: CANVAS_SIZE };
const MIN_SUBJECT_VISIBLE_RATIO = 0.92;
const MIN_PART_VISIBLE_RATIO = 0.4;
const MAX_HIDDEN_RATIO = 0.75;
const MAX_SPARSE_ITEM_HEIGHT = 130;
const MIN_SUBJECT_SIZE = 200;

function findCropProblem(placement: Placement, isSubject: boolean, { shot }: Picture): string | undefined {
  const frame = isCroppedRow(shot, placement.row) ? { ...CANVAS_BOUNDS, bottom: Infinity } : CANVAS_BOUNDS;
  const visibleRatio = getCoveredRatio(getBounds(placement), frame);
  if (visibleRatio >= (isSubject ? MIN_SUBJECT_VISIBLE_RATIO : MIN_PART_VISIBLE_RATIO)) return undefined;
  return `is cut off by the edge (${Math.round(visibleRatio * 100)}% visible)`;
}

function findSizeProblem(subject: Placement): string | undefined {
  const { left, top, right, bottom } = getBounds(subject);
  const size = Math.round(Math.max(right - left, bottom - top));
  if (size >= MIN_SUBJECT_SIZE) return undefined;
  return `is too small for the subject (${size} px, minimum ${MIN_SUBJECT_SIZE}); use size:, a nearer row or a closer shot`;
}

function findWaterProblem({ contact, row, line }: Placement, { setting }: Picture): string | undefined {
  if (contact === 'wading' && !setting.waterRows) return 'is in the water row of a setting without water';
  if (contact !== 'ground' || line.yPercent !== undefined || !setting.waterRows?.includes(row)) return undefined;
  return `stands on water in the ${row} row; use another row, water or on:`;
}

const isSparseGroup = ({ line, scale, contact }: Placement): boolean =>
  line.count > 1 && (contact === 'air' || getPartSize(line).height * scale < MAX_SPARSE_ITEM_HEIGHT);

function findOcclusionProblem(placement: Placement, nearerPlacements: Placement[]): string | undefined {
  const cover = nearerPlacements.find(
    (other) =>
      other.line.support !== placement.line &&
      other.line.container !== placement.line &&
      !other.line.part.layer &&
      !other.line.part.isOpenwork &&
      !isSparseGroup(other) &&
      getCoveredRatio(getBounds(placement), getBounds(other)) > MAX_HIDDEN_RATIO,
  );
  return cover && `is mostly hidden by ${cover.line.name} (line ${cover.line.lineNumber})`;
}

/** Returns a message for each layout fault, judged by bounding boxes. Throws if `source` does not parse. */
export function findPictureProblems(source: string, seed: string): string[] {
  const picture = parsePicture(source);
  const hasBackdrop = picture.lines.some((line) => line.part.layer === 'backdrop');
  const placements = layoutPicture(picture, seed).filter(
    ({ line }) => !isFullCanvas(line.part) && !line.part.isTranslucent,
  );
  return placements.flatMap((placement, index) => {
    const isSubject = placement.line === findFocusLine(picture);
    const problems = [
      findCropProblem(placement, isSubject, picture),
      isSubject && findSizeProblem(placement),
      !hasBackdrop && findWaterProblem(placement, picture),
      findOcclusionProblem(placement, placements.slice(index + 1)),
    ];
    return problems
      .filter(Boolean)
      .map((problem) => `${placement.line.name} (line ${placement.line.lineNumber}) ${problem}`);
  });
}

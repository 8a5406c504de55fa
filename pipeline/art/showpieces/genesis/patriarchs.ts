// Parts for the stories of Shem's line, Isaac and Jacob.
import { shadeColor } from '../../color';
import { drawRadial, drawRosette, drawScattered } from '../../materials/ornaments';
import { DARK_WOOD, GOLD, LEAF, PALE_WOOD, PURPLE, STONE, WHITE } from '../../materials/palette';
import { drawRod, drawSolid, drawSphere } from '../../materials/surfaces';
import { drawCrescent } from '../../nature/skyShapes';
import { drawLeaf } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { drawCutout } from '../../people/cutout';
import { drawFigure, measureFigure } from '../../people/figure';
import { getAngle } from '../../people/geometry';
import type { ArmJoints } from '../../people/limbs';
import { GENESIS_LOOKS } from '../../people/looks/genesis';
import { type Pose, POSES } from '../../people/poses';
import { createSkeleton } from '../../people/skeleton';
import { drawPaperLayer } from '../../settings/terrain';
import { applyClip, applyTransform, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../../svg';
import { createBackdrop, drawAtPositions, drawBroadLeaf, drawGradientSky, drawHalo, drawMeadow } from './scenery';

const GOAT_FUR_COLORS = ['#b0a498', '#857468', '#d8cec0'];
const SOIL_COLOR = '#96603c';
const DISGUISED_JACOB = { ...GENESIS_LOOKS.jacob, ...GENESIS_LOOKS.jacob.outfits?.disguised };
const KNEELING_WITH_ARMS_OUT: Pose = { ...POSES.blessing, stance: 'kneeling', nod: -8 };

function drawFurCuff({ elbow, wrist }: ArmJoints): string {
  const tufts = drawRepeated(8, (index) =>
    applyTransform(
      { x: 46 - index * 7, rotation: (index % 3) * 9 },
      drawCutout('M-7-10L-5-19L0-13L6-18Q11 8-2 30L-3 16L-9 23Z', GOAT_FUR_COLORS[index % 3]),
    ),
  );
  return applyTransform({ x: elbow[0], y: elbow[1], rotation: getAngle(elbow, wrist) }, tufts);
}

function drawJacobInGoatskins(): string {
  const { nearArm, farArm } = createSkeleton(DISGUISED_JACOB, KNEELING_WITH_ARMS_OUT, false);
  const figure = drawFigure({ look: DISGUISED_JACOB, pose: KNEELING_WITH_ARMS_OUT, feeling: 'worried' });
  return figure + drawFurCuff(farArm) + drawFurCuff(nearArm);
}

const drawMandrake = (): string =>
  drawRepeated(5, (index) => applyTransform({ y: -84, scale: 0.27, rotation: index * 30 - 60 }, drawBroadLeaf(LEAF))) +
  drawSolid('M-20-88Q0-98 20-88Q20-40-4 0Q-24-50-20-88Z', PALE_WOOD) +
  drawRepeated(3, (index) => drawRosette(index * 34 - 34, -130 - (index % 2) * 20, 17, PURPLE, 5)) +
  drawRepeated(4, (index) => drawSphere(index * 22 - 33, -102 - (index % 2) * 6, 11, GOLD));

const drawTangledBranches = (): string =>
  drawRod(
    'M-70 0C-110-70-90-130-40-150C10-170 40-130 14-116C-10-106-10-170 50-190M-84-90L-126-130M-50-146L-64-190',
    DARK_WOOD,
    9,
  ) +
  drawAtPositions(
    [
      [-126, -130, 0.5, -140],
      [-64, -190, 0.5, -100],
      [50, -190, 0.5, -30],
      [-90, -60, 0.5, 180],
    ],
    () => drawLeaf(LEAF),
  );

const drawDugHole = (): string =>
  drawSolid(
    'M40-34Q110-190 220-20Z',
    SOIL_COLOR,
    drawScattered(125, -60, 70, 44, 20, drawEllipse(0, 0, 6, 4, shadeColor(SOIL_COLOR))),
  ) +
  drawEllipse(-70, -36, 150, 36, SOIL_COLOR) +
  drawEllipse(-70, -33, 134, 27, shadeColor(SOIL_COLOR, 0.7));

const drawWindingRoad = ({ getRandom }: PartContext): string =>
  drawGradientSky(['#6fb8ea', '#fff0c8'], 460) +
  drawHalo(130, 380, 260) +
  drawMeadow(400, getRandom) +
  drawPath(
    'M-10 440C500 430 1150 470 1150 720C1150 1000 600 1160-10 1190V1010C500 990 950 880 950 710C950 540 500 500-10 490Z',
    '#ecd198',
  );

function drawHeatAndFrost({ getRandom }: PartContext): string {
  const horizon = 'M-20 800Q300 730 600 790T1220 770';
  const snowflake = drawRadial(6, drawStroke('M0 0V-26M-8-22L0-14L8-22', WHITE, 3.5));
  const snowflakes = drawRepeated(12, (index) =>
    applyTransform({ x: 660 + ((index * 5) % 12) * 44, y: 50 + index * 60, scale: 0.6 + getRandom() * 0.6 }, snowflake),
  );
  const night =
    drawGradientSky(['#141850', '#4a58a8']) +
    snowflakes +
    drawCrescent(920, 250, 110) +
    drawPaperLayer(horizon, '#dcebfa');
  return (
    drawGradientSky(['#f08a3c', '#ffe6a0'], 820) +
    drawPaperLayer(horizon, '#e0b064') +
    applyClip('M600 0H1200V1200H600Z', night) +
    drawRect(595, 0, 10, 1200, WHITE)
  );
}

export const PATRIARCH_PARTS: PartTable = {
  'jacob-in-goatskins': { ...measureFigure(DISGUISED_JACOB, KNEELING_WITH_ARMS_OUT), draw: drawJacobInGoatskins },
  mandrake: { width: 200, height: 200, draw: drawMandrake },
  'tangled-branches': { width: 280, height: 230, isOpenwork: true, draw: drawTangledBranches },
  'pillow-stone': { width: 170, height: 44, draw: () => drawSolid('M-85 0L-78-44L-30-40L62-30L85 0Z', STONE) },
  'dug-hole': { width: 440, height: 110, draw: drawDugHole },
  'road-of-generations': createBackdrop(drawWindingRoad),
  'heat-and-frost': createBackdrop(drawHeatAndFrost),
};

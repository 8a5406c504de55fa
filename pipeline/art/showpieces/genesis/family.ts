// Groups and gestures that the general figures cannot show.
import { shadeColor } from '../../color';
import { drawMasonry, drawMirrored } from '../../materials/ornaments';
import { GOLD, SANDSTONE, TEAL } from '../../materials/palette';
import { createOvalPath, drawBlock, drawPanel } from '../../materials/surfaces';
import { drawTree } from '../../nature/trees';
import type { Part, PartContext, PartTable } from '../../part';
import { drawBaby } from '../../people/baby';
import { drawCutout } from '../../people/cutout';
import { drawFigure, measureFigure } from '../../people/figure';
import { drawHead } from '../../people/head';
import { GENESIS_LOOKS } from '../../people/looks/genesis';
import { applyAge, FEELING_KEYWORDS, resolveFeeling } from '../../people/person';
import { type Pose, type PoseName, POSES } from '../../people/poses';
import { applyClip, applyTransform, drawCircle, drawEllipse, drawPath, drawStroke } from '../../svg';
import { createBackdrop, drawAtPositions } from './scenery';

// Reuben, Judah and Simeon come last, so that a smaller group can stand beside them.
const BROTHER_NAMES = ['levi', 'dan', 'naphtali', 'asher', 'zebulun', 'gad', 'issachar', 'reuben', 'judah', 'simeon'];
const BROTHER_COUNTS: Record<string, number> = { five: 5, three: 3, seven: 7, ten: 10 };
const BROTHER_SPACING = 62;
const BACK_ROW_RISE = 52;

function getBrothersSize({ number, pose }: PartContext['options']): { width: number; height: number } {
  const { width, height } = measureFigure(GENESIS_LOOKS.dan, POSES[pose as PoseName]);
  return { width: width + (BROTHER_COUNTS[number] - 1) * BROTHER_SPACING, height: height + BACK_ROW_RISE };
}

function drawBrothers({ options, heldItem }: PartContext): string {
  const count = BROTHER_COUNTS[options.number];
  const pose = POSES[options.pose as PoseName];
  const figures = BROTHER_NAMES.slice(0, count).map((name, index) =>
    applyTransform(
      { x: (index - (count - 1) / 2) * BROTHER_SPACING, y: -(index % 2) * BACK_ROW_RISE },
      drawFigure({ look: GENESIS_LOOKS[name], pose, feeling: resolveFeeling(options.feeling, pose), heldItem }),
    ),
  );
  const drawRow = (row: number): string =>
    figures
      .filter((_, index) => index % 2 === row)
      .reverse()
      .join('');
  return drawRow(1) + drawRow(0);
}

const BROTHERS: Part = {
  ...getBrothersSize({ number: 'five', pose: 'standing' }),
  options: { number: Object.keys(BROTHER_COUNTS), pose: Object.keys(POSES), feeling: FEELING_KEYWORDS },
  getSize: getBrothersSize,
  draw: drawBrothers,
};

function drawPortraitMedallion(name: string): string {
  const look = GENESIS_LOOKS[name];
  const head = drawHead(look, 'happy');
  const bust = head.back + drawEllipse(0, 96, 62, 52, look.robeColor) + head.front;
  return (
    drawCircle(0, 4, 88, '#e8b53e') + drawCircle(0, 4, 79, '#fff4dc') + applyClip(createOvalPath(0, 4, 79, 79), bust)
  );
}

function drawFamilyTree({ getRandom }: PartContext): string {
  const names = ['seth', 'enosh', 'adah', 'haran', 'zillah', 'nahor', 'enoch'];
  return (
    applyTransform({ x: 600, y: 1090, scale: 1.65 }, drawTree('oak', getRandom)) +
    drawAtPositions(
      [
        [600, 440],
        [390, 420],
        [810, 420],
        [190, 390],
        [1010, 390],
        [470, 210],
        [730, 210],
      ],
      (index) => drawPortraitMedallion(names[index]),
    )
  );
}

const drawLongBeardedMethuselah = (): string =>
  drawFigure({ look: applyAge(GENESIS_LOOKS.methuselah, 'old'), pose: POSES.welcoming, feeling: 'happy' }) +
  drawCutout(
    'M-24-280C-40-200 0-140-4-70C-6-10 50 4 110-2C150-8 150-56 116-54C128-30 70-20 58-70C48-140 66-210 48-280Q12-262-24-280Z',
    '#e9e6e2',
  ) +
  drawStroke('M0-250C-6-190 20-140 18-76Q22-26 70-18M28-250C34-190 30-140 38-84', '#c8c4c4', 3);

function drawTwins({ options }: PartContext): string {
  const isEsauAndJacob = options.pair === 'red-haired';
  const { skinColor } = GENESIS_LOOKS.jacob;
  const redHair = drawCutout('M10-54Q4-76 22-72Q28-86 40-74Q58-78 56-56Q36-68 10-54Z', '#c4502a');
  const drawLimb = (data: string): string =>
    drawStroke(data, shadeColor(skinColor), 15) + drawStroke(data, skinColor, 12);
  const firstborn = drawBaby(GENESIS_LOOKS.zerah, 'happy') + (isEsauAndJacob ? redHair : '');
  const detail = isEsauAndJacob
    ? drawLimb('M-16-24L0-34l2-14') + drawLimb('M62-40Q36-50 8-32') + drawCircle(6, -32, 9, skinColor)
    : drawLimb('M-66-46L-52-88') +
      drawCircle(-50, -94, 10, skinColor) +
      drawStroke('M-64-80l18 6c26-22 30 8 0 0q20 10 22 28', '#e0202c', 5);
  return (
    applyTransform({ x: -76, isFlipped: true }, firstborn) +
    applyTransform({ x: 76 }, drawBaby(GENESIS_LOOKS.jacob, 'happy')) +
    detail
  );
}

function drawCrossedBlessing(): string {
  const crossedArms: Pose = {
    stance: 'upright',
    near: [[-50, 92], [112, 44], 'relaxed'],
    far: [[50, 92], [-112, 44], 'relaxed'],
  };
  const jacob = applyAge(GENESIS_LOOKS.jacob, 'old');
  const drawGrandson = (name: string, x: number): string =>
    applyTransform(
      { x, isFlipped: x > 0, scale: 1.05 },
      drawFigure({ look: applyAge(GENESIS_LOOKS[name], 'child'), pose: POSES.praying, feeling: 'peaceful' }),
    );
  // A figure's far arm is drawn behind its body, so both sleeves are drawn again in front.
  const sleeve = 'M-34-262L-50-174L104-224';
  const arm =
    drawStroke(sleeve, shadeColor(jacob.accentColor, 0.3), 34) +
    drawStroke(sleeve, jacob.accentColor, 29) +
    drawEllipse(130, -222, 24, 13, jacob.skinColor);
  return (
    drawFigure({ look: jacob, pose: crossedArms, feeling: 'peaceful' }) +
    drawGrandson('manasseh', -140) +
    drawGrandson('ephraim', 140) +
    drawMirrored(arm)
  );
}

function drawKingAtWindow(): string {
  const opening = 'M-110-330V-480C-110-620 110-620 110-480V-330Z';
  const king = drawFigure({ look: GENESIS_LOOKS.abimelech, pose: POSES.thinking, feeling: 'amazed' });
  return (
    drawPanel(
      'M-170 0V-660h68v36h68v-36h68v36h68v-36h68V0Z',
      SANDSTONE,
      drawMasonry(-170, -660, 340, 660, SANDSTONE, 36),
    ) +
    drawStroke(opening, TEAL, 24) +
    drawPath(opening, '#4a2a34') +
    applyClip(opening, applyTransform({ y: -140, isFlipped: true }, king)) +
    drawBlock(-136, -336, 272, 26, GOLD)
  );
}

export const FAMILY_PARTS: PartTable = {
  'palace-window': { width: 340, height: 660, draw: drawKingAtWindow },
  'josephs-brothers': BROTHERS,
  'adams-family-tree': createBackdrop(drawFamilyTree),
  'long-bearded-methuselah': { width: 290, height: 400, draw: drawLongBeardedMethuselah },
  twins: { width: 290, height: 100, options: { pair: ['red-haired', 'scarlet-thread'] }, draw: drawTwins },
  'crossed-blessing': { width: 420, height: 400, draw: drawCrossedBlessing },
};

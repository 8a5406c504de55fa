import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawMasonry, drawMirrored, drawScattered, drawWriting } from '../materials/ornaments';
import {
  DARK_WOOD,
  INK,
  IRON,
  LINEN,
  MUD_BRICK,
  PALE_WOOD,
  PURPLE,
  SANDSTONE,
  STONE,
  STRAW,
  WHEAT,
  WINE,
  WOOD,
} from '../materials/palette';
import { drawBlock, drawCord, drawOval, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import { drawSack } from '../objects/containers';
import { drawGrainHeap } from '../objects/harvest';
import { drawVineLeaf } from '../objects/produce';
import { drawBowl } from '../objects/vessels';
import type { PartTable } from '../part';
import { applyTransform, drawEllipse, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawArchway, drawLadder } from './dwellings';
import { drawStoneCourses } from './stonework';

const drawSheepfold = (): string =>
  drawEllipse(0, -18, 84, 16, shadeColor(STRAW, 0.15)) +
  drawRepeated(13, (index) =>
    applyTransform(
      { x: -Math.cos((index * Math.PI) / 12) * 80, y: -16 - Math.sin((index * Math.PI) / 12) * 16, scale: 0.55 },
      drawStoneCourses([2, 2]),
    ),
  ) +
  drawMirrored(applyTransform({ x: 56, scale: 0.6 }, drawStoneCourses([5, 5, 5]))) +
  applyTransform({ scale: 0.42 }, drawFence());

const drawFence = (): string =>
  drawRod('M-54-18H54M-54-46H54M-46-18L46-46', PALE_WOOD, 5) +
  drawRepeated(
    3,
    (index) =>
      drawRod(`M${index * 48 - 48}-3V-62`, WOOD, 6) + drawStroke(`M${index * 48 - 51}-49l6 6m0-6l-6 6`, LINEN, 1.2),
  );

export const drawWinepress = (contents: string): string =>
  drawMirrored(drawRod('M48-36V-132', WOOD, 4)) +
  drawRod('M-54-130H54', DARK_WOOD, 4) +
  drawCord('M-14-130v28M14-130v28', STRAW, 1.6) +
  drawRepeated(5, (index) =>
    applyTransform({ x: index * 24 - 48, y: -128, scale: 0.36, rotation: index * 70 }, drawVineLeaf()),
  ) +
  drawOval(0, -36, 56, 9, tintColor(STONE, 0.3)) +
  drawEllipse(0, -36, 49, 6, shadeColor(STONE, 0.5)) +
  (contents === 'grapes' ? drawScattered(0, -38, 44, 5, 44, drawSphere(0, 0, 3.6, PURPLE)) : '') +
  drawSolid('M-56-36Q0-24 56-36V-4Q0 4-56-4Z', STONE, drawMasonry(-56, -36, 112, 40, STONE, 9)) +
  drawRod('M54-22L66-19', WOOD, 4) +
  applyTransform({ x: 68, scale: 0.26 }, drawBowl()) +
  (contents === 'grapes' ? drawStroke('M67-19q3 2 2 9', WINE, 2.4) : '');

const drawGranary = (): string =>
  drawRepeated(3, (index) =>
    applyTransform(
      { x: [-44, 44, 0][index], scale: index === 2 ? 1 : 0.82 },
      drawSolid(
        'M-32 0V-52C-32-112 32-112 32-52V0Z',
        index === 2 ? SANDSTONE : MUD_BRICK,
        drawMasonry(-32, -100, 64, 100, SANDSTONE, 7),
      ) +
        drawBlock(-8, -80, 16, 14, DARK_WOOD) +
        drawRect(-6, -72, 12, 5, WHEAT) +
        drawArchway(0, 0, 22, 34),
    ),
  ) +
  applyTransform({ scale: 0.42 }, drawGrainHeap()) +
  applyTransform({ x: 34, scale: 0.56, rotation: -16 }, drawLadder()) +
  applyTransform({ x: -62, scale: 0.28 }, drawSack('open'));

const drawWatchtower = (): string =>
  drawPanel(
    'M-28 0L-21-92H21L28 0Z',
    STONE,
    drawMasonry(-28, -92, 56, 92, STONE, 7) + drawPath('M12-92L16 0H30V-92Z', INK, 0.15),
  ) +
  drawMirrored(drawRod('M22-94V-126', WOOD, 2.6)) +
  drawRod('M-26-106H26', WOOD, 2) +
  drawBlock(-29, -97, 58, 6, WOOD) +
  drawPanel(
    'M-36-122L0-144L36-122Z',
    STRAW,
    drawRepeated(9, (index) => drawStroke(`M0-144L${index * 8 - 32}-122`, WOOD, 0.6)),
  ) +
  drawArchway(0, 0, 18, 32) +
  drawArchway(0, -58, 7, 15);

const drawThreshingSledge = (): string =>
  drawPanel('M-56-14H30Q48-14 56-34L62-30Q56-4 32-4H-56Z', WOOD, drawStroke('M-56-9H32Q50-10 58-31', DARK_WOOD, 0.8)) +
  drawRepeated(9, (index) => drawPath(`M${index * 10 - 52}-4l3 4l3-4Z`, IRON)) +
  drawCord('M58-30Q70-22 72-38', STRAW, 2);

const drawSignpost = (): string =>
  drawRod('M0-2V-104', WOOD, 6) +
  drawPanel('M-32-98H26L42-84L26-70H-32Z', PALE_WOOD) +
  drawWriting(-24, -91, 8, 2, DARK_WOOD) +
  applyTransform({ scale: 0.6 }, drawStoneCourses([3, 2]));

export const FARM_BUILDING_PARTS: PartTable = {
  sheepfold: definePart({ size: [188, 48], scale: 4.4, seat: [0, -12] }, drawSheepfold),
  fence: definePart({ size: [114, 65], scale: 2.8 }, drawFence),
  winepress: definePart(
    { size: [162, 142], scale: 3.6, seat: [-10, -30], options: { contents: ['grapes', 'empty'] } },
    ({ options }) => drawWinepress(options.contents),
  ),
  granary: definePart({ size: [146, 97], scale: 5 }, drawGranary),
  watchtower: definePart({ size: [70, 144], scale: 5.4, seat: [0, -96] }, drawWatchtower),
  'threshing-sledge': definePart({ size: [146, 39], scale: 2.4, seat: [0, -14] }, drawThreshingSledge),
  signpost: definePart({ size: [84, 107], scale: 3 }, drawSignpost),
};

import {
  drawDroplet,
  drawFringe,
  drawMirrored,
  drawRosette,
  drawSparkle,
  drawStacked,
  drawSteam,
  drawTassel,
  drawWriting,
} from '../../materials/ornaments';
import {
  BLUE,
  BRONZE,
  DARK_WOOD,
  GOLD,
  INK,
  IRON,
  LINEN,
  PALE_WOOD,
  PURPLE,
  SCARLET,
  SILVER,
  WATER,
  WHITE,
  WOOD,
} from '../../materials/palette';
import {
  createOvalPath,
  drawBlock,
  drawCord,
  drawMetal,
  drawMetalBlock,
  drawOval,
  drawPanel,
  drawRod,
  drawSolid,
} from '../../materials/surfaces';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawRect, drawRepeated, drawStroke } from '../../svg';
import { drawKitPart } from '../kitParts';

const drawTally = (x: number, y: number): string =>
  drawStroke(`M${x} ${y}v30m11 0v-30m11 0v30m11 0v-30m7 5l-47 20`, SCARLET, 4);

const drawCensusScroll = (): string =>
  drawPanel('M-130-420H130V-90Q130-30 190-24H-70Q-130-30-130-90Z', LINEN) +
  drawRepeated(6, (index) => {
    const y = index * 52 - 385;
    return (
      applyTransform({ x: -108, y: y + 6, scale: 2.6 }, drawWriting(0, 0, 4, 1, DARK_WOOD)) +
      drawTally(14, y) +
      drawTally(74, y)
    );
  }) +
  drawRod('M-156-424H156M-96-18H216', WOOD, 14) +
  drawRod('M-122-424H122M-62-18H182', LINEN, 34);

const drawDrapedArk = (): string =>
  drawKitPart('ark-of-covenant', {}) +
  drawPanel(
    'M-215-232Q-100-262 0-250Q100-262 215-232Q170-190 140-120Q70-70 0-96Q-80-50-150-84Q-166-180-215-232Z',
    BLUE,
    drawStroke('M-200-226Q-90-190-70-90M200-226Q80-200 50-110M-150-238Q0-180 150-238', WHITE, 6, 0.2),
  );

const drawCurtainRoll = (): string =>
  drawSolid(
    'M-300-330H300V-236H-300Z',
    PURPLE,
    drawRepeated(12, (index) => drawRect(index * 50 - 300, -330, 36, 96, [BLUE, SCARLET, LINEN][index % 3])),
  ) +
  drawPanel('M-86-300H96V-120Q0-96-86-120Z', PURPLE, drawStroke('M-86-134Q0-110 96-134', GOLD, 9)) +
  drawRosette(5, -214, 52, GOLD) +
  drawMirrored(drawOval(300, -283, 22, 47, SCARLET) + drawStroke(createOvalPath(300, -283, 9, 24), LINEN, 5));

const drawBoardStack = (): string =>
  drawRepeated(3, (index) => drawMetalBlock(index * 12 - 320, -268 - index * 40, 620, 36, GOLD)) +
  drawCord('M-30-350V-230M40-350V-230', DARK_WOOD, 9);

const drawLeviteBearers = ({ options }: PartContext): string =>
  (options.load === 'curtains' ? drawCurtainRoll() : drawBoardStack()) +
  [-175, 185].map((x) => drawKitPart('levite waving', { x })).join('');

const drawFiveShekels = (): string =>
  drawRepeated(5, (index) => {
    const x = (index - 2) * 42;
    const y = index % 2 ? -108 : -38;
    return (
      drawMetal(createOvalPath(x, y, 38, 38), SILVER) +
      drawStroke(createOvalPath(x, y, 29, 29), '#7c869c', 3) +
      drawSparkle(x, y, 18, '#7c869c')
    );
  });

const drawNaziriteLocks = (): string =>
  drawRepeated(5, (index) =>
    drawRod(`M${index * 12 - 40}-340q-50 60-34 120t-30 100t${index * 6 - 50} ${96 - index * 8}`, INK, 30),
  ) + drawKitPart('nazirite refusing peaceful', {});

const drawOxWagon = (): string =>
  drawKitPart('ox walking', { x: 250, y: -22, scale: 0.78 }) +
  drawKitPart('cart covered', { x: -160, scale: 1.25 }) +
  drawKitPart('ox walking', { x: 170, scale: 0.8 });

const drawFlourPlatter = (): string =>
  drawSolid('M-62-22Q0-110 62-22Z', WHITE) +
  drawMetal('M-88-28H88Q70 0 0 0T-88-28Z', SILVER) +
  drawSparkle(70, -36, 14);

const drawIncenseLadle = (): string =>
  drawKitPart('ladle', { scale: 1.9 }) +
  drawStacked(40, -29, 10, 7, 4, drawOval(0, 0, 7, 5, WHITE)) +
  drawSteam(40, -58, 70);

const drawTwelveDishes = (): string =>
  [5, 4, 3]
    .map((dishCount, rowIndex) =>
      drawRepeated(dishCount, (index) =>
        drawKitPart('bowl', { x: (index - (dishCount - 1) / 2) * 70, y: -rowIndex * 32 }, SILVER),
      ),
    )
    .join('');

const drawWaterSpray = (): string =>
  drawRepeated(18, (index) => {
    const progress = ((index % 6) + 1) / 6;
    const reach = 150 + Math.floor(index / 6) * 75;
    return drawDroplet(progress * reach - 150, progress * (progress * 250 - 120) - 140, 5 + progress * 2, WATER);
  });

const drawTrumpetPriest = (): string =>
  drawKitPart('priest waving peaceful', {}) +
  applyTransform(
    { x: 18, y: -296, rotation: -12 },
    drawMetal('M0-5H170Q230-8 260-46V46Q230 8 170 5H0Z', SILVER) +
      drawOval(260, 0, 10, 46, IRON) +
      drawTassel(150, 6, 56, SCARLET),
  );

const drawTwelveRods = (): string =>
  drawRepeated(12, (index) =>
    applyTransform(
      { x: (index - 5.5) * 34, rotation: (index - 5.5) * 1.6 },
      drawRod(`M0-6Q6-110 0 ${-210 - (index % 3) * 10}`, index % 2 ? PALE_WOOD : DARK_WOOD, 15) +
        drawBlock(-11, -160, 26, 36, LINEN) +
        drawStroke('M-4-150h12v8M-4-134h12', DARK_WOOD, 2.5),
    ),
  );

const drawCornerTassel = (x: number): string =>
  drawTassel(x, -112, 110, WHITE) + drawCord(`M${x}-134q16 12 0 22t0 24q10 30 0 86`, BLUE, 11);

const drawFringedCloak = (): string =>
  drawMirrored(drawRod('M170 0V-380H0', WOOD, 12)) +
  drawPanel(
    'M-40-392Q0-340 40-392H110L165-320L125-290L110-306L132-130H-132L-110-306L-125-290L-165-320L-110-392Z',
    LINEN,
    drawStroke('M-70-400V-120M70-400V-120M-140-160H140', DARK_WOOD, 11),
  ) +
  applyTransform({ y: -130, scale: 3 }, drawFringe(-36, 0, 72, WHITE)) +
  drawMirrored(drawCornerTassel(118));

const drawBronzePlates = (): string =>
  drawRepeated(3, (index) =>
    applyTransform({ x: index * 26 - 26, rotation: index * 8 - 8 }, drawMetalBlock(-45, -80, 90, 80, BRONZE)),
  ) + drawSparkle(50, -80, 18);

const drawSackStack = (rowCounts: readonly number[]): string =>
  rowCounts
    .map((sackCount, rowIndex) =>
      drawRepeated(sackCount, (index) =>
        drawKitPart('sack', { x: (index - (sackCount - 1) / 2) * 98, y: -rowIndex * 88 }),
      ),
    )
    .reverse()
    .join('');

export const SERVICE_PARTS: PartTable = {
  'census-scroll': { width: 330, height: 440, draw: drawCensusScroll },
  'draped-ark': { width: 400, height: 260, draw: drawDrapedArk },
  'levite-bearers': { width: 650, height: 410, options: { load: ['curtains', 'boards'] }, draw: drawLeviteBearers },
  'five-shekels': { width: 245, height: 148, draw: drawFiveShekels },
  'unshorn-nazirite': { width: 300, height: 400, draw: drawNaziriteLocks },
  'ox-wagon': { width: 850, height: 360, draw: drawOxWagon },
  'flour-platter': { width: 176, height: 68, draw: drawFlourPlatter },
  'incense-ladle': { width: 145, height: 125, draw: drawIncenseLadle },
  'twelve-dishes': { width: 352, height: 100, draw: drawTwelveDishes },
  'water-spray': { width: 300, height: 180, anchor: 'air', isOpenwork: true, draw: drawWaterSpray },
  'trumpet-priest': { width: 260, height: 420, isLuminous: true, draw: drawTrumpetPriest },
  'twelve-rods': { width: 460, height: 235, isOpenwork: true, draw: drawTwelveRods },
  'fringed-cloak': { width: 350, height: 392, draw: drawFringedCloak },
  'bronze-plates': { width: 160, height: 88, draw: drawBronzePlates },
  'five-sacks': { width: 300, height: 204, draw: () => drawSackStack([3, 2]) },
  'nine-sacks': { width: 400, height: 292, draw: () => drawSackStack([4, 3, 2]) },
};

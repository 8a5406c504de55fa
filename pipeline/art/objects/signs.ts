import { definePart } from '../materials/definePart';
import { drawLeaf, drawMirrored, drawRosette, drawSparkle, drawTassel } from '../materials/ornaments';
import { BRONZE, CRUST, INK, PINK, SCARLET, WHITE, WOOD } from '../materials/palette';
import { drawCord, drawOval, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { drawCircle, drawRepeated, drawStroke } from '../svg';

const drawBronzeSerpent = (): string =>
  drawRod('M0-1V-132M-22-112H22', WOOD, 4.4) +
  drawRod('M2-38C-16-46-14-54 0-58S18-72 0-78S-20-94 0-99S18-116 2-122Q-8-130 4-136', BRONZE, 6) +
  drawRod('M0-53V-63M0-94V-104', WOOD, 4.4) +
  drawSolid('M0-139Q12-145 20-136Q12-128 2-133Z', BRONZE) +
  drawCircle(11, -138, 1.2, INK) +
  drawStroke('M20-136h4l2-2m-2 2l2 2', SCARLET, 0.8) +
  drawSparkle(-12, -88, 4);

export const drawBuddingRod = (): string =>
  drawRod('M0-2Q-2-60 1-116M0-66L-15-82M0-82L16-98', WOOD, 4) +
  drawRepeated(4, (index) => drawMirrored(drawLeaf(0, -56 - index * 17, 20, 60 - index * 6))) +
  drawOval(13, -62, 4, 6.5, CRUST) +
  drawOval(-14, -98, 4, 6.5, CRUST) +
  drawRosette(-17, -83, 9, WHITE, 5) +
  drawRosette(17, -99, 9, PINK, 5) +
  drawRosette(0, -120, 10, WHITE, 5) +
  drawRosette(7, -77, 6, PINK, 5);

export const drawScarletCord = (): string =>
  drawCord('M0-80C-44-112-44-56 0-80C44-112 44-56 0-80C-20-56 4-44-14-20M0-80C18-60 4-44 18-26', SCARLET, 5) +
  drawSphere(0, -80, 6, SCARLET) +
  drawTassel(-15, -22, 22, SCARLET) +
  drawTassel(19, -28, 22, SCARLET);

export const SIGN_PARTS: PartTable = {
  'bronze-serpent': definePart({ size: [52, 141], scale: 3.4, grip: [0, -40] }, drawBronzeSerpent),
  'budding-rod': definePart({ size: [52, 130], scale: 2.2, grip: [0, -34] }, drawBuddingRod),
  'scarlet-cord': definePart({ size: [72, 93], scale: 1.3, grip: [0, -84] }, drawScarletCord),
};

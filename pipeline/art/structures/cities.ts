import { shadeColor, tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawBlaze, drawDots, drawMasonry, drawMirrored, drawTassel } from '../materials/ornaments';
import {
  BRONZE,
  CLAY,
  CRUST,
  DARK_WOOD,
  GOLD,
  INK,
  LINEN,
  MUD_BRICK,
  PALE_WOOD,
  SANDSTONE,
  SCARLET,
  STONE,
  TEAL,
  WHITE,
  WOOD,
  YELLOW,
} from '../materials/palette';
import { drawBlock, drawCord, drawMetalBlock, drawPanel, drawRod, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyClip, applyTransform, createGradient, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawArchway, drawCottage, drawDatePalm, drawDome, drawDoor } from './dwellings';
import { drawStoneCourses } from './stonework';

export const drawBattlement = (x: number, width: number, height: number, color: string): string =>
  drawPanel(
    `M${x} 0V${-height}${'h4v4h4v-4'.repeat((width - 4) / 8)}h4V0Z`,
    color,
    drawMasonry(x, -height + 4, width, height, color, 5) +
      drawPath(`M${x + width - 5} 0V${-height}h5V0Z`, INK, 0.14) +
      drawStroke(`M${x} ${9 - height}h${width}`, shadeColor(color, 0.25), 1.4),
  );

export const drawCityTower = (x: number, height: number, color: string): string =>
  drawBattlement(x - 14, 28, height, tintColor(color, 0.15)) + drawArchway(x - 1, 24 - height, 5, 10);

const drawWholeCity = (color: string): string =>
  applyTransform({ x: -58, y: -30, scale: 0.62 }, drawDatePalm()) +
  drawDome(0, -98, 14, GOLD) +
  drawCottage(0, -40, 56, WHITE) +
  drawCottage(-30, -34, 46, MUD_BRICK) +
  drawDome(34, -82, 11, TEAL) +
  drawCottage(34, -34, 46, LINEN) +
  drawCottage(62, -24, 42, CLAY) +
  drawCottage(-58, -20, 40, LINEN) +
  drawBattlement(-86, 172, 44, shadeColor(color, 0.08)) +
  drawCityTower(-88, 62, color) +
  drawCityTower(88, 62, color) +
  drawCityTower(-28, 60, color) +
  drawCityTower(28, 60, color) +
  drawArchway(0, 0, 27, 35, tintColor(color, 0.5)) +
  drawArchway(0, 0, 21, 31, DARK_WOOD) +
  drawStroke('M0 0V-31M-10-8H10M-10-19H10', INK, 0.8);

const drawRuinedCity = (color: string): string =>
  drawPanel('M-50 0V-56l10 4v-12h12v14l10 6v14H6v-18l12-8v10h10l8 22V0Z', shadeColor(color, 0.3)) +
  drawArchway(-36, -32, 6, 12) +
  drawMirrored(
    drawPanel(
      'M102 0V-52h-9v8h-8v10H74v8H58l-6 10H40v-22h-9l-5-8h-8V0Z',
      color,
      drawMasonry(16, -55, 88, 55, color, 5) + drawStroke('M86-32l4 10l-5 8l3 8', INK, 1),
    ),
  ) +
  applyTransform({ x: -58, scale: 0.4 }, drawStoneCourses([5, 3, 2])) +
  applyTransform({ x: 4, scale: 0.4 }, drawStoneCourses([4, 2])) +
  applyTransform({ x: 62, scale: 0.36 }, drawStoneCourses([6, 3])) +
  drawRod('M-14-2L16-26', DARK_WOOD, 3);

const drawCity = (state: string, color = SANDSTONE): string =>
  (state === 'burning' ? drawBlaze(-50, -48, 58) + drawBlaze(54, -50, 62) + drawBlaze(-8, -60, 54) : '') +
  (state === 'ruined' ? drawRuinedCity(color) : drawWholeCity(color)) +
  (state === 'burning' ? drawBlaze(-58, -38, 26) + drawBlaze(88, -58, 26) + drawBlaze(2, -40, 30) : '');

const drawCityWall = (window: string, color = SANDSTONE): string =>
  drawBattlement(-62, 124, 86, color) +
  drawCityTower(-68, 102, color) +
  drawCityTower(68, 102, color) +
  (window === 'plain'
    ? ''
    : drawArchway(0, -48, 24, 27, WOOD) + drawArchway(0, -48, 19, 24, YELLOW) + drawBlock(-14, -49, 28, 3, PALE_WOOD)) +
  (window === 'cord' ? drawCord('M2-50C8-36-4-26 3-10', SCARLET, 2.2) + drawTassel(3, -11, 8, SCARLET) : '');

const drawGateDoors = (): string =>
  drawMirrored(
    applyTransform({ x: -21 }, drawDoor(41, 92)) + drawRod('M45-3V-98', DARK_WOOD, 6) + drawSphere(45, -101, 4, BRONZE),
  ) + drawMetalBlock(-52, -40, 104, 6, BRONZE);

export const drawGate = (door: string, color = SANDSTONE): string =>
  drawBattlement(-34, 68, 86, color) +
  drawCityTower(-46, 100, color) +
  drawCityTower(46, 100, color) +
  drawArchway(0, 0, 56, 72, tintColor(color, 0.5)) +
  applyTransform(
    { y: -44 },
    drawRepeated(9, (index) =>
      applyTransform({ rotation: index * 22.5 - 90 }, drawStroke('M0-23V-28', shadeColor(color, 0.3), 0.7)),
    ),
  ) +
  applyClip(
    'M-23 0V-44a23 23 0 0 1 46 0V0Z',
    door === 'closed'
      ? drawMirrored(applyTransform({ x: -11.5 }, drawDoor(23, 68)))
      : drawRect(-24, -68, 48, 68, createGradient([DARK_WOOD, CRUST])) +
          drawMirrored(drawPanel('M23 0L14-4V-70H23Z', WOOD)),
  );

const drawTower = (color = STONE): string =>
  drawBattlement(-22, 44, 100, color) +
  applyTransform({ y: -96 }, drawBattlement(-26, 52, 24, tintColor(color, 0.15))) +
  drawDots(-20, -94, 40, 6, 1.8, DARK_WOOD) +
  drawArchway(0, 0, 16, 28, DARK_WOOD) +
  drawArchway(0, -44, 6, 13) +
  drawMirrored(drawArchway(9, -72, 5, 11));

export const CITY_PARTS: PartTable = {
  city: definePart(
    {
      size: [204, 112],
      scale: 7,
      seat: [56, -42],
      options: { state: ['whole', 'burning', 'ruined'] },
      variantSizes: { ruined: [204, 64] },
    },
    ({ color, options }) => drawCity(options.state, color),
  ),
  'city-wall': definePart(
    { size: [164, 102], scale: 7, seat: [30, -82], options: { window: ['plain', 'window', 'cord'] } },
    ({ color, options }) => drawCityWall(options.window, color),
  ),
  'gate-doors': definePart({ size: [104, 105], scale: 3.6, grip: [0, -12] }, drawGateDoors),
  gate: definePart({ size: [120, 100], scale: 7, options: { door: ['open', 'closed'] } }, ({ color, options }) =>
    drawGate(options.door, color),
  ),
  tower: definePart({ size: [52, 120], scale: 7.4, seat: [0, -116] }, ({ color }) => drawTower(color)),
};

import { tintColor } from '../color';
import { definePart } from '../materials/definePart';
import { drawLeaf, drawRadial, drawRosette, drawZigzag } from '../materials/ornaments';
import { BLUE, BRONZE, DARK_WOOD, GOLD, LINEN, PALE_WOOD, SCARLET, TEAL, WOOD } from '../materials/palette';
import { createOvalPath, drawBlock, drawMetal, drawPanel, drawRod, drawSolid, drawSphere } from '../materials/surfaces';
import type { PartTable } from '../part';
import { applyTransform, drawRepeated, drawStroke } from '../svg';
import { drawSack } from './containers';
import { drawJar } from './vessels';

export const drawWheel = (color = WOOD): string =>
  applyTransform({ y: -26 }, drawRadial(8, drawRod('M0 0V-22', tintColor(color), 2.8))) +
  drawRod(createOvalPath(0, -26, 23, 23), color, 5.5) +
  drawSphere(0, -26, 5.5, BRONZE);

export const drawCart = (load: string): string =>
  (load === 'loaded'
    ? applyTransform({ x: -42, y: -46, scale: 0.5, rotation: -6 }, drawSack('tied')) +
      applyTransform({ x: 18, y: -46, scale: 0.46 }, drawJar()) +
      applyTransform({ x: -12, y: -46, scale: 0.56 }, drawSack('open'))
    : '') +
  (load === 'covered'
    ? drawSolid(
        'M-62-54V-78Q-60-102-40-102H16Q36-102 38-78V-54Z',
        LINEN,
        drawStroke('M-40-102V-54M-12-102V-54M16-102V-54', SCARLET, 5) + drawZigzag(-62, -62, 104, BLUE),
      )
    : '') +
  drawRod('M30-32L74-40', WOOD, 4) +
  drawBlock(-64, -58, 104, 28, PALE_WOOD, drawStroke('M-64-49H40M-64-40H40', WOOD, 1)) +
  drawRepeated(4, (index) => drawRod(`M${index * 33 - 62}-62V-30`, WOOD, 4)) +
  applyTransform({ x: -12 }, drawWheel(DARK_WOOD));

const drawChariot = (color = BLUE): string =>
  drawRod('M-10-28C24-26 26-52 62-52', WOOD, 4) +
  drawRod('M58-60L62-44', GOLD, 3.4) +
  drawMetal('M-58-26V-40C-30-42-34-76-4-76Q14-72 12-26Z', GOLD) +
  drawPanel('M-50-31V-37C-26-42-28-70-5-70Q8-66 6-31Z', color) +
  drawRosette(-7, -56, 9, GOLD) +
  applyTransform({ x: -28, scale: 0.95 }, drawWheel(GOLD));

export const drawBoat = (rig: string): string =>
  (rig === 'sail'
    ? drawRod('M4-16V-104', DARK_WOOD, 2.6) +
      drawStroke('M4-102L62-34M4-102L-60-34', LINEN, 0.6) +
      drawPanel(
        'M-26-94H34Q44-66 34-40Q4-46-26-40Q-16-66-26-94Z',
        LINEN,
        drawStroke('M-6-96Q4-66-6-40M16-96Q26-66 16-40', SCARLET, 7),
      ) +
      drawRod('M-30-94H38', WOOD, 2.4)
    : '') +
  drawSolid(
    'M-68-42Q-54-20-30-21H30Q54-20 68-42C68-12 48 0 28 0H-28C-48 0-68-12-68-42Z',
    WOOD,
    drawStroke('M-66-30Q-52-14-30-15H30Q52-14 66-30', TEAL, 4) + drawStroke('M-56-8H56', DARK_WOOD, 0.8),
  ) +
  drawRod('M-30-32L-48-6', PALE_WOOD, 2) +
  drawLeaf(-44, -12, 14, 215, PALE_WOOD);

export const VEHICLE_PARTS: PartTable = {
  wheel: definePart({ size: [52, 52], scale: 2.2 }, ({ color }) => drawWheel(color)),
  cart: definePart(
    {
      size: [152, 64],
      scale: 2.8,
      seat: [-12, -50],
      options: { load: ['empty', 'loaded', 'covered'] },
      variantSizes: { loaded: [152, 95], covered: [152, 102] },
    },
    ({ options }) => drawCart(options.load),
  ),
  chariot: definePart({ size: [128, 76], scale: 3.5, seat: [-22, -30] }, ({ color }) => drawChariot(color)),
  boat: definePart(
    {
      size: [136, 105],
      scale: 4,
      anchor: 'water',
      seat: [-22, -16],
      options: { rig: ['sail', 'oars'] },
      variantSizes: { oars: [136, 41] },
    },
    ({ options }) => drawBoat(options.rig),
  ),
};

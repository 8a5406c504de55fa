import { shadeColor, tintColor } from '../../color';
import { drawMasonry } from '../../materials/ornaments';
import { DARK_WOOD, INK, MUD_BRICK, SANDSTONE, SCARLET, WHITE, YELLOW } from '../../materials/palette';
import { drawBlock, drawPanel } from '../../materials/surfaces';
import { type Billow, drawBillows, drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyTransform,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../../svg';
import { drawKitPart } from '../kitParts';

const HOUSE_COLORS = ['#f3dfb8', '#e8c898', '#fff0d2', '#efd2b0'];
const TOWER_COLOR = '#b8683c';
const FLAX_COLORS = ['#c9c56a', '#a9b356', '#e2d684'];

const createArchPath = (x: number, baseY: number, width: number, height: number): string =>
  `M${x - width / 2} ${baseY}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${baseY}Z`;

function drawBattlement(width: number, height: number, color: string): string {
  const merlonCount = Math.round(width / 50);
  const merlonWidth = width / (2 * merlonCount - 1);
  return (
    drawRepeated(merlonCount, (index) =>
      drawRect(-width / 2 + 2 * index * merlonWidth, -height - 26, merlonWidth, 30, tintColor(color, 0.12), 3),
    ) + drawBlock(-width / 2, -height, width, height, color, drawMasonry(-width / 2, -height, width, height, color, 30))
  );
}

const drawWallTower = (height: number): string =>
  drawBattlement(140, height, TOWER_COLOR) + drawPath(createArchPath(0, 110 - height, 40, 70), INK);

const drawRahabsTower = (): string =>
  drawWallTower(370) +
  drawPath(createArchPath(0, -255, 56, 85), YELLOW) +
  drawStroke('M0-258q18 50 0 95t4 90', SCARLET, 13);

const drawUpperCity = (): string =>
  drawRepeated(12, (index) => {
    const isUpperRow = index < 5;
    const x = isUpperRow ? index * 100 - 255 : (index - 5) * 105 - 370;
    const y = (isUpperRow ? -590 + Math.abs(index - 2) * 45 : -420) - (index % 2) * 28;
    return (
      drawBlock(x, y, 110, -y - 20, HOUSE_COLORS[index % 4]) +
      drawRect(x - 5, y, 120, 12, MUD_BRICK, 3) +
      drawPath(createArchPath(x + 32, y + 74, 22, 38) + createArchPath(x + 76, y + 74, 22, 38), DARK_WOOD)
    );
  });

export const drawStandingJericho = (): string =>
  drawUpperCity() +
  drawBattlement(940, 270, MUD_BRICK) +
  [-440, -160, 160].map((x) => applyTransform({ x }, drawWallTower(370))).join('') +
  applyTransform({ x: 440 }, drawRahabsTower()) +
  drawPanel(createArchPath(0, 0, 140, 200), DARK_WOOD, drawStroke('M0 0V-200M-70-60H70M-70-120H70', INK, 9));

// prettier-ignore
const FALLING_SECTIONS = [
  { x: -270, y: 10, rotation: -17, isTower: false }, { x: 230, y: 30, rotation: 21, isTower: false },
  { x: -350, y: -50, rotation: -31, isTower: true }, { x: -120, y: -110, rotation: -19, isTower: true },
  { x: 90, y: -130, rotation: 27, isTower: true },
];

function drawFallingJericho({ getRandom }: PartContext): string {
  const dust = Array.from({ length: 22 }, (_, index): Billow => [
    index * 42 - 540,
    -10 - getRandom() * 55,
    42 + getRandom() * 42,
  ]);
  const drawFlyingBlock = (index: number): string => {
    const angle = Math.PI * (0.24 + index / 44);
    const distance = 430 + getRandom() * 330;
    return applyTransform(
      {
        x: Math.cos(angle) * distance * 0.8,
        y: -Math.sin(angle) * distance,
        rotation: getRandom() * 180,
        scale: 0.6 + getRandom() * 0.8,
      },
      drawBlock(-32, -19, 64, 38, shadeColor(MUD_BRICK, (index % 3) * 0.15)),
    );
  };
  return (
    markLuminous(applyTransform({ y: -260 }, drawRays(22, 950, 360, '#fff6c8', 0.6))) +
    applyTransform({ scale: 0.72 }, drawUpperCity()) +
    FALLING_SECTIONS.map(({ isTower, ...transform }) =>
      applyTransform(
        transform,
        (isTower ? drawWallTower(340) : drawBattlement(250, 250, MUD_BRICK)) +
          drawStroke('M-66-190l44 30 20-34 30 56 40-14M28-138l-26 52 22 40', INK, 7),
      ),
    ).join('') +
    applyTransform({ x: 470 }, drawRahabsTower()) +
    drawRepeated(26, drawFlyingBlock) +
    drawBillows(dust, '#f7e6c4', '#dcbb8c')
  );
}

function drawRahabsWindow(): string {
  const windowPath = createArchPath(760, 470, 290, 330);
  const rahab = drawKitPart('rahab offering worried', { x: 790, y: 750, scale: 1.45, isFlipped: true });
  return (
    applyTransform({ x: 790, y: 1130 }, drawBattlement(860, 1040, SANDSTONE)) +
    markLuminous(drawGlow(760, 330, 480, YELLOW, 0.55) + drawPath(windowPath, YELLOW) + applyClip(windowPath, rahab)) +
    drawBlock(590, 468, 340, 28, DARK_WOOD) +
    markLuminous(drawStroke('M690 455Q640 450 640 520V900q0 90-26 130t30 80', '#e8303a', 17))
  );
}

function drawFlaxHidingPlace({ getRandom }: PartContext): string {
  const drawStalk = (index: number): string => {
    const x = getRandom() * 380 - 190;
    const tipX = x + getRandom() * 90 - 45;
    const tipY = -105 - getRandom() * 50;
    return (
      drawStroke(`M${x} 0L${tipX} ${tipY}`, FLAX_COLORS[index % 3], 6) +
      (index % 4 ? '' : drawCircle(tipX, tipY, 8, '#8fb8ff') + drawCircle(tipX, tipY, 3, WHITE))
    );
  };
  const spies = ['first-jericho-spy', 'second-jericho-spy'].map((name, index) =>
    drawKitPart(`${name} worried`, { x: index * 175 - 85, y: 120, isFlipped: true }),
  );
  return (
    applyClip('M-230-20V-320H230V-20Z', spies.join('')) +
    drawRect(-195, -110, 390, 110, '#8c9548', 30) +
    drawRepeated(130, drawStalk)
  );
}

export const JERICHO_PARTS: PartTable = {
  'walled-jericho': { width: 1020, height: 600, hasCanvasScale: true, draw: drawStandingJericho },
  'falling-jericho': { width: 1100, height: 740, hasCanvasScale: true, draw: drawFallingJericho },
  'rahabs-tower': { width: 140, height: 400, draw: drawRahabsTower },
  'rahabs-window': { width: 1200, height: 1200, layer: 'backdrop', draw: drawRahabsWindow },
  'spies-under-flax': { width: 450, height: 290, draw: drawFlaxHidingPlace },
};

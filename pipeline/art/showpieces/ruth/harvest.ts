import { drawGrainEar, drawScattered } from '../../materials/ornaments';
import { GOLD, LINEN, SANDSTONE, SCARLET, STRAW, WHEAT } from '../../materials/palette';
import { drawSolid } from '../../materials/surfaces';
import type { PartContext, PartTable } from '../../part';
import { drawStarField } from '../../settings/sky';
import { drawPaperLayer } from '../../settings/terrain';
import { drawCottage } from '../../structures/dwellings';
import { applyTransform, drawCircle, drawEllipse, drawGlow, drawRepeated, drawStroke } from '../../svg';
import { createBackdrop, drawGradientSky, drawHalo } from '../genesis/scenery';

const BARLEY_ROW_COLORS = ['#f6d878', '#efc250', '#e3a93c'];

const drawBethlehem = (): string =>
  drawRepeated(3, (index) => drawCottage(index * 31 - 31, -14, 34 + (index % 2) * 10, SANDSTONE)) +
  drawRepeated(4, (index) => drawCottage(index * 33 - 50, 6, 26 + (index % 2) * 6, LINEN));

function drawBarleyRow(color: string, rowIndex: number): string {
  const y = 660 + rowIndex * 90;
  const scale = 1.5 + rowIndex * 0.6;
  const stalk = drawStroke('M0 0V26', STRAW, 1.6) + drawGrainEar(0, 0, 30, 12, WHEAT);
  const spacing = 17 * scale;
  return (
    drawPaperLayer(`M-20 ${y - 30}H1220`, color) +
    drawRepeated(Math.ceil(1200 / spacing), (index) =>
      applyTransform({ x: index * spacing, y: y + Math.sin(index * 0.5 + rowIndex * 2) * 14, scale }, stalk),
    )
  );
}

const drawBarleyField = (): string =>
  drawGradientSky(['#58b0e0', '#bfe6e6', '#fff0b8'], 680) +
  drawHalo(380, 520, 400) +
  drawPaperLayer('M-20 640Q500 640 760 490Q960 390 1220 470', '#9cbb66') +
  applyTransform({ x: 990, y: 450, scale: 2.6 }, drawBethlehem()) +
  BARLEY_ROW_COLORS.map(drawBarleyRow).join('') +
  drawPaperLayer('M-20 910Q600 880 1220 910', '#c99552') +
  drawScattered(620, 1080, 420, 90, 16, applyTransform({ scale: 2.6 }, drawGrainEar(0, 0, 30, 76, '#ffe28a')));

const drawMoonlitFloor = ({ getRandom }: PartContext): string =>
  drawGradientSky(['#10154a', '#2c3488', '#6a62b0'], 820) +
  drawStarField(140, 720, getRandom) +
  drawGlow(900, 270, 420, '#dfe4ff', 0.6) +
  drawCircle(900, 270, 130, '#fff6dc') +
  drawScattered(900, 270, 96, 96, 5, drawCircle(0, 0, 17, '#eadfc0')) +
  drawPaperLayer('M-20 780Q400 800 760 730T1220 740', '#3c3c80') +
  drawEllipse(600, 1060, 800, 230, '#7a6a8c') +
  drawEllipse(600, 1066, 770, 212, '#a8927e');

const drawMantleOfBarley = (): string =>
  drawSolid('M-66-66Q0-130 66-66V-50H-66Z', WHEAT, drawScattered(0, -76, 50, 20, 24, drawEllipse(0, 0, 3, 2, STRAW))) +
  drawSolid('M-84-84Q0-40 90-96Q76 0 0 0Q-70 0-84-84Z', SCARLET, drawStroke('M-84-76Q0-32 90-88', GOLD, 5));

export const HARVEST_PARTS: PartTable = {
  'mantle-of-barley': { width: 180, height: 100, draw: drawMantleOfBarley },
  'field-of-boaz': createBackdrop(drawBarleyField),
  'moonlit-floor': createBackdrop(drawMoonlitFloor),
};

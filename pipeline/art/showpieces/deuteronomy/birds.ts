import { DARK_WOOD, GOLD, INK, ORANGE, PALE_WOOD, WHITE, WOOD } from '../../materials/palette';
import { drawOval, drawRod, drawSolid } from '../../materials/surfaces';
import type { PartTable } from '../../part';
import { applyTransform, drawCircle, drawPath, drawRepeated, drawStroke } from '../../svg';

const OSTRICH_SKIN_COLOR = '#e8b4a0';
const EAGLE_COLOR = '#7a4a2c';
const DOWN_COLOR = '#f1ebe0';

const drawEye = (x: number, y: number, radius: number): string =>
  drawCircle(x, y, radius, WHITE) +
  drawCircle(x + radius * 0.2, y, radius * 0.66, INK) +
  drawCircle(x + radius * 0.4, y - radius * 0.3, radius * 0.22, WHITE);

const drawFeather = (x: number, y: number, length: number, rotation: number, color: string): string =>
  applyTransform(
    { x, y, rotation, scale: length / 100 },
    drawSolid('M-8 0C-20-50-14-92 0-100C14-92 20-50 8 0Z', color),
  );

const drawOstrich = (): string =>
  drawRod('M-26-190L-42-100L-28-6H2M14-190L8-100L34-6H64M56-250C112-270 70-360 84-420', OSTRICH_SKIN_COLOR, 17) +
  drawRepeated(4, (index) => drawFeather(-70, -240, 84, -20 - index * 28, WHITE)) +
  drawOval(-4, -232, 88, 62, '#443c4c') +
  drawRepeated(3, (index) => drawFeather(20, -240, 86, -92 - index * 18, index === 2 ? WHITE : '#5d5468')) +
  drawSolid('M104-436Q146-430 144-420L104-414Z', ORANGE) +
  drawOval(88, -428, 26, 22, OSTRICH_SKIN_COLOR) +
  drawEye(94, -433, 10);

const drawPelican = (): string =>
  drawRod('M-40-56V-4h26M-10-56V-4h26', ORANGE, 9) +
  drawSolid('M-124-84C-80-150 30-160 30-96C28-36-70-34-124-84Z', WHITE) +
  drawStroke('M6-112C30-150-20-170-2-214', WHITE, 32) +
  drawRepeated(3, (index) => drawFeather(-4, -104, 96, -84 - index * 13, '#d5d3da')) +
  drawSolid('M16-214L128-190C100-140 30-140 14-196Z', GOLD) +
  drawSolid('M16-230L130-198L132-182L16-206Z', ORANGE) +
  drawOval(0, -220, 27, 25, WHITE) +
  drawEye(6, -225, 8);

const drawEaglet = (x: number, y: number, scale: number): string =>
  applyTransform(
    { x, y, scale },
    drawFeather(-20, -30, 46, -50, DOWN_COLOR) +
      drawFeather(20, -30, 46, 50, DOWN_COLOR) +
      drawOval(0, -24, 28, 30, DOWN_COLOR) +
      drawOval(2, -68, 25, 24, DOWN_COLOR) +
      drawStroke('M0-90l-6-10M2-90l3-12', DOWN_COLOR, 4) +
      drawPath('M18-78L42-82L28-68L42-62L18-58Z', GOLD) +
      drawEye(8, -73, 8),
  );

function drawEagleWing(): string {
  const drawFeatherRow = (length: number, color: string): string =>
    drawRepeated(12, (index) =>
      drawFeather(30 + index * 17, -170 - index * 9, length + index * 3, 178 - index * 11, color),
    );
  return (
    drawFeatherRow(112, '#54321f') +
    drawFeatherRow(72, EAGLE_COLOR) +
    drawFeatherRow(34, '#b97c3e') +
    drawRod('M24-172L216-272', '#b97c3e', 20)
  );
}

function drawMotherEagle(): string {
  const wing = drawEagleWing();
  return (
    wing +
    applyTransform({ isFlipped: true }, wing) +
    drawRepeated(5, (index) => drawFeather(0, -96, 96, 144 + index * 18, DOWN_COLOR)) +
    drawOval(0, -150, 48, 78, EAGLE_COLOR) +
    drawRod('M-20-84v24m-10 8l10-8l10 8M20-84v24m-10 8l10-8l10 8', GOLD, 7) +
    drawSolid('M26-256C62-262 72-236 60-216Q52-232 26-228Z', GOLD) +
    drawSolid('M-40-186C-46-290 44-294 38-232L42-186L24-196L14-174L0-192L-16-174L-24-196Z', '#e3b268') +
    drawEye(16, -246, 10) +
    drawEaglet(-112, -218, 0.85)
  );
}

function drawEyrie(): string {
  const twigs = drawRepeated(22, (index) =>
    drawRod(
      `M${(index % 11) * 24 - 140} ${index < 11 ? -62 : -34}l${index < 11 ? 46 : 36} ${index % 2 ? 22 : -12}`,
      index % 3 ? WOOD : PALE_WOOD,
      7,
    ),
  );
  return (
    drawEaglet(-54, -52, 1.1) +
    drawEaglet(52, -52, 1.2) +
    drawSolid('M-144-66H144Q130 0 70 0H-70Q-130 0-144-66Z', DARK_WOOD) +
    twigs
  );
}

export const BIRD_PARTS: PartTable = {
  ostrich: { width: 300, height: 452, draw: drawOstrich },
  pelican: { width: 260, height: 246, draw: drawPelican },
  'mother-eagle': { width: 700, height: 350, anchor: 'air', draw: drawMotherEagle },
  eyrie: { width: 300, height: 175, draw: drawEyrie },
};

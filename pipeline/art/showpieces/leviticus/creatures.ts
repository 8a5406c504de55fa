import { INK, ORANGE, PINK, WHITE } from '../../materials/palette';
import { drawOval, drawRod, drawSolid } from '../../materials/surfaces';
import type { PartTable } from '../../part';
import { applyTransform, drawCircle, drawPath, drawRepeated, drawStroke } from '../../svg';

const CRAB_COLOR = '#e2573c';
const OCTOPUS_COLOR = '#b565b8';
const BAT_COLOR = '#6b5278';

const applyMirror = (half: string): string => half + applyTransform({ isFlipped: true }, half);

/** Two eyes and a smile, about 40 wide at a `scale` of 1. */
const drawFace = (x: number, y: number, scale: number): string =>
  applyTransform(
    { x, y, scale },
    applyMirror(drawCircle(11, 0, 8.5, WHITE) + drawCircle(10, 1, 5, INK) + drawCircle(11.5, -1, 1.6, WHITE)) +
      drawStroke('M-7 15Q0 22 7 15', INK, 2.2),
  );

function drawCrab(): string {
  const limbs =
    drawRod('M40-34Q78-40 84-4M36-26Q62-26 66-2M26-20Q46-18 46-2M40-52Q70-56 72-80', CRAB_COLOR, 8) +
    drawSolid('M72-72C44-80 48-114 64-120L72-96L86-118C104-104 96-74 72-72Z', CRAB_COLOR);
  return applyMirror(limbs) + drawOval(0, -44, 52, 32, CRAB_COLOR) + drawFace(0, -58, 1.25);
}

function drawOctopus(): string {
  const arms =
    'M40-112C90-90 128-112 116-146q-8-14-20-4M34-100C70-56 122-44 126-76M22-96C36-36 76-6 94-30M8-96C4-50 10-2 40-10';
  return (
    applyMirror(drawRod(arms, OCTOPUS_COLOR, 19)) +
    drawOval(0, -152, 62, 68, OCTOPUS_COLOR, drawCircle(-24, -196, 8, PINK) + drawCircle(2, -204, 5, PINK)) +
    drawFace(0, -142, 1.7)
  );
}

function drawBat(): string {
  const side =
    drawSolid('M10-56Q50-108 112-84Q92-66 98-40Q72-52 62-24Q38-40 14-16Z', BAT_COLOR) +
    drawStroke('M56-86L96-42M56-86L62-28M56-86L18-22', '#9a80a6', 2) +
    drawSolid('M4-84L24-110L26-72Z', BAT_COLOR) +
    drawPath('M12-84L21-99L22-78Z', PINK);
  return (
    applyMirror(side) +
    drawOval(0, -30, 20, 28, '#8a6a78') +
    drawOval(0, -66, 27, 24, '#8a6a78') +
    drawFace(0, -70, 0.95)
  );
}

function drawCentipede(): string {
  const segments = drawRepeated(10, (index) => {
    const x = index * 19 - 104;
    const y = Math.round(-28 - Math.sin(index * 0.9) * 6);
    return (
      drawStroke(`M${x} ${y}L${x - 6} -2h5M${x} ${y}L${x + 4} -2h5`, INK, 2.4) +
      drawOval(x, y, 14, 14, index % 2 ? ORANGE : '#c9562e')
    );
  });
  const antennae = drawStroke('M86-58q-6-20-16-20M98-58q6-20 16-20', INK, 2.4);
  return segments + antennae + drawOval(92, -42, 22, 22, ORANGE) + drawFace(94, -46, 0.8);
}

export const CREATURE_PARTS: PartTable = {
  crab: { width: 200, height: 120, draw: drawCrab },
  octopus: { width: 270, height: 220, draw: drawOctopus },
  bat: { width: 224, height: 110, anchor: 'air', draw: drawBat },
  centipede: { width: 236, height: 80, draw: drawCentipede },
};

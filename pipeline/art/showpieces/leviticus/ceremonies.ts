import { drawBlaze, drawDroplet, drawSparkle } from '../../materials/ornaments';
import { GOLD, ORANGE, PINK, SCARLET, TEAL, WHITE, YELLOW } from '../../materials/palette';
import { drawRod } from '../../materials/surfaces';
import { drawRays } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawEllipse, drawGlow, drawPath, drawRepeated, drawStroke } from '../../svg';

const FLAME_COLORS = ['#dc452b', ORANGE, YELLOW, WHITE];
const RIBBON_COLORS = [YELLOW, WHITE, PINK, GOLD, WHITE];
const NOTE_COLORS = [SCARLET, TEAL, '#62409a'];

/** A twisting tongue of flame 640 high, `width` across at its widest. */
const createTorrentPath = (width: number): string =>
  `M0-640C${-width - 40}-470 ${60 - width * 0.4}-400 ${-width * 0.45}-260S${-width * 0.9}-60 ${-width * 0.5} 0` +
  `H${width * 0.5}C${width * 0.8}-90 ${width * 0.1}-160 ${width * 0.55}-290S${width * 0.3 - 20}-480 0-640Z`;

function drawFireTorrent({ getRandom }: PartContext): string {
  const radiance =
    drawGlow(0, -160, 560, ORANGE, 0.7) + applyTransform({ y: -60 }, drawRays(22, 800, 360, YELLOW, 0.8));
  const torrent = FLAME_COLORS.map((color, index) => drawPath(createTorrentPath(200 - index * 48), color)).join('');
  const splashes = [-38, 38, 0]
    .map((rotation) => applyTransform({ x: rotation * 1.6, rotation }, drawBlaze(0, 0, 250)))
    .join('');
  const sparks = drawRepeated(30, () =>
    drawSparkle((getRandom() - 0.5) * 640, -getRandom() * 520, 7 + getRandom() * 16, YELLOW),
  );
  const tongues = drawRepeated(8, (index) =>
    applyTransform(
      { x: index % 2 ? 20 : -36, y: index * 42 - 420, rotation: index % 2 ? 34 : -34 },
      drawBlaze(0, 0, 170),
    ),
  );
  return radiance + tongues + torrent + splashes + sparks;
}

const drawOilStream = (): string =>
  drawGlow(0, -40, 90, YELLOW, 0.6) +
  drawRod('M-24-100Q2-94 4-10', GOLD, 10) +
  drawEllipse(4, -8, 24, 7, GOLD) +
  drawDroplet(-24, 12, 5, GOLD) +
  drawDroplet(34, 6, 5, GOLD) +
  drawSparkle(34, -56, 11) +
  drawSparkle(-26, -44, 8);

const drawNote = (color: string): string =>
  drawEllipse(0, 0, 19, 14, color) + drawStroke('M15-2V-66Q24-46 42-42', color, 8);

/** Ribbons and notes that fan out to the upper right from the lower left corner. */
function drawMelody({ getRandom }: PartContext): string {
  const ribbons = RIBBON_COLORS.map((color, index) => {
    const endY = index * 85 - 420;
    const bendY = index * 40 - 250;
    return drawPath(
      `M-300-20C-160 ${bendY} 60 ${endY + 170} 300 ${endY}C80 ${endY + 230}-150 ${bendY + 36}-300-20Z`,
      color,
      0.85,
    );
  }).join('');
  const notes = drawRepeated(7, (index) =>
    applyTransform(
      {
        x: index * 68 - 160,
        y: -130 - index * 14 + (index % 2 ? 1 : -1) * index * 20,
        rotation: (getRandom() - 0.5) * 40,
      },
      drawNote(NOTE_COLORS[index % NOTE_COLORS.length]),
    ),
  );
  return ribbons + notes;
}

export const CEREMONY_PARTS: PartTable = {
  'fire-torrent': {
    width: 400,
    height: 640,
    hasCanvasScale: true,
    isLuminous: true,
    isTranslucent: true,
    draw: drawFireTorrent,
  },
  'oil-stream': { width: 80, height: 105, anchor: 'air', isLuminous: true, draw: drawOilStream },
  melody: {
    width: 600,
    height: 420,
    anchor: 'air',
    hasCanvasScale: true,
    isLuminous: true,
    isTranslucent: true,
    draw: drawMelody,
  },
};

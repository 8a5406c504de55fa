// Tentlight's own picture: a glowing tent under stars. Every function draws on a 1024 × 1024 canvas.
import {
  applyClip,
  applyTransform,
  createGradient,
  drawCircle,
  drawGlow,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
} from '../art/svg';
import { createSeededRandom } from '../random';

export const CANVAS_SIZE = 1024;

const STARLIGHT = '#FFE9A8';
const GOLD = '#E3B959';
const SILHOUETTE = '#4A1626';

// The tent's origin is the middle of its base.
const TENT_OUTLINE =
  'M0 -420 Q96 -290 226 -318 Q256 -236 322 -196 L356 0 H-356 L-322 -196 Q-256 -236 -226 -318 Q-96 -290 0 -420Z';
const DOORWAY = 'M0 -318 Q38 -130 168 -72 L176 0 H-176 L-168 -72 Q-38 -130 0 -318Z';

export function drawSparkle(x: number, y: number, radius: number, color = STARLIGHT): string {
  const outline = 'M0 -100 Q14 -14 82 0 Q14 14 0 100 Q-14 14 -82 0 Q-14 -14 0 -100Z';
  return applyTransform({ x, y, scale: radius / 100 }, drawPath(outline, color));
}

export const drawMirrored = (body: string): string => body + applyTransform({ isFlipped: true }, body);

function drawTent(interior: string): string {
  const drawDiamond = (index: number): string => drawPath(`M${index * 44} -196 l17 17 l-17 17 l-17 -17Z`, '#F6C566');
  const weave =
    drawRect(0, -206, 360, 54, '#5E1029') +
    drawRepeated(8, drawDiamond) +
    drawStroke('M0 -214 H360 M0 -144 H360', '#F6C566', 6) +
    drawPath('M226 -318 L276 0 H356 V-318Z', '#3A0A22', 0.3);
  const flap = drawPath('M0 -318 Q38 -130 168 -72 L176 0 H206 Q204 -50 186 -84 Q78 -150 0 -318Z', '#FFF1CF');
  const rigging =
    drawStroke('M320 -196 L420 4', GOLD, 5) + drawStroke('M426 -14 L414 14 M226 -310 L230 -346', GOLD, 10);
  return [
    drawGlow(0, -130, 560, '#FFA64D', 0.6),
    drawPath('M-176 -1 H176 L400 260 H-400Z', createGradient(['#FFC565C0', '#F0803C40', '#F0803C00'])),
    drawMirrored(rigging),
    drawPath(TENT_OUTLINE, createGradient(['#A8233B', '#D2582A'])),
    applyClip(TENT_OUTLINE, drawMirrored(weave)),
    drawPath(DOORWAY, createGradient(['#FF9F3A', '#FFD772'])),
    applyClip(DOORWAY, drawGlow(0, -70, 230, '#FFFBE8', 1)),
    interior,
    drawMirrored(flap + drawStroke('M164 -70 L190 -82', '#A8233B', 11)),
    drawStroke('M0 -416 V-452', GOLD, 11),
  ].join('');
}

function drawOilLamp(): string {
  return (
    drawPath('M0 -168 C14 -136 34 -120 34 -94 A34 34 0 0 1 -34 -94 C-34 -120 -10 -134 0 -168Z', '#E8641E') +
    drawPath('M0 -122 C6 -108 15 -101 15 -88 A15 15 0 0 1 -15 -88 C-15 -101 -5 -108 0 -122Z', '#FFE9A8') +
    drawPath('M-66 -52 H66 Q56 -18 20 -13 L30 0 H-30 L-20 -13 Q-56 -18 -66 -52Z', SILHOUETTE)
  );
}

function drawSeatedReader(x: number, scale: number): string {
  const body =
    drawCircle(6, -108, 19, SILHOUETTE) +
    drawPath('M-34 0 Q-38 -62 -8 -88 Q16 -92 20 -66 L22 -34 Q52 -32 50 0Z', SILHOUETTE);
  return applyTransform({ x, scale, isFlipped: x > 0 }, body);
}

function drawReadingFamily(): string {
  const book = drawMirrored(
    drawPath('M0 -52 Q14 -66 36 -66 L30 -44 Q14 -44 0 -34Z', '#A8233B') + drawStroke('M-12 -36 L15 -2', SILHOUETTE, 5),
  );
  const lantern = drawStroke('M0 -300 V-196', SILHOUETTE, 2.5) + drawSparkle(0, -176, 26, '#FFFFFF');
  return (
    lantern +
    book +
    drawSeatedReader(-118, 0.62) +
    drawSeatedReader(-66, 0.98) +
    drawSeatedReader(64, 0.9) +
    drawSeatedReader(116, 0.56)
  );
}

function drawPalm(x: number, y: number, scale: number, color = '#111730'): string {
  const frond = drawPath('M0 0 Q70 -58 150 14 Q72 -20 0 0Z', color);
  const crown = drawMirrored(drawRepeated(4, (index) => applyTransform({ rotation: 38 - index * 32 }, frond)));
  const trunk = drawPath('M-14 0 Q-12 -170 22 -320 H34 Q10 -170 14 0Z', color);
  return applyTransform(
    { x, y, scale, isFlipped: x > CANVAS_SIZE / 2 },
    trunk + applyTransform({ x: 28, y: -320 }, crown),
  );
}

const drawSky = (): string =>
  drawRect(0, 0, CANVAS_SIZE, CANVAS_SIZE, createGradient(['#111730', '#22336B', '#54408A', '#7A4A86']));

const drawGround = (y: number): string =>
  drawPath(`M0 ${y + 10} Q512 ${y - 70} 1024 ${y + 10} V1024 H0Z`, createGradient(['#2E2456', '#141B36']));

/** The tent and its stars on a transparent canvas, scaled about the center. */
export function drawTentMark(scale: number): string {
  const stars =
    drawGlow(262, -500, 150, STARLIGHT, 0.4) +
    drawSparkle(262, -500, 78) +
    drawSparkle(-290, -430, 44) +
    drawSparkle(-150, -570, 28) +
    drawSparkle(370, -340, 24);
  return applyTransform({ x: 512, y: 512 + 280 * scale, scale }, drawTent(drawOilLamp()) + stars);
}

/** The sky and ground behind `drawTentMark(scale)`. */
export function drawMarkBackground(scale: number): string {
  return drawSky() + drawGround(512 + 280 * scale);
}

export function drawMonochromeMark(scale: number): string {
  const tent = `<path d="${TENT_OUTLINE} ${DOORWAY}" fill="${SILHOUETTE}" fill-rule="evenodd"/>`;
  const stars = drawSparkle(262, -500, 78, SILHOUETTE) + drawSparkle(-290, -430, 44, SILHOUETTE);
  return applyTransform({ x: 512, y: 512 + 280 * scale, scale }, tent + drawOilLamp() + stars);
}

export function drawWelcomeScene(): string {
  const random = createSeededRandom('welcome');
  return [
    drawSky(),
    drawGlow(300, 260, 420, '#6F7BD8', 0.3),
    drawRepeated(190, () =>
      drawCircle(random() * CANVAS_SIZE, random() * 680, 0.6 + random() * 1.4, '#FFFFFF', 0.3 + random() * 0.6),
    ),
    drawRepeated(22, (index) => drawSparkle((index + random()) * 46, 30 + random() * 540, 5 + random() * 9)),
    drawGlow(752, 452, 90, STARLIGHT, 0.45),
    drawSparkle(752, 452, 34),
    drawPath(
      'M0 650 L110 585 L190 630 L280 570 L430 680 L640 660 L790 575 L880 630 L960 595 L1024 640 V800 H0Z',
      '#4A3C80',
    ),
    drawPath('M0 700 Q150 650 340 712 T720 700 T1024 684 V860 H0Z', '#3A2E6A'),
    drawGround(765),
    drawPalm(130, 775, 0.9),
    drawPalm(52, 785, 0.62),
    drawPalm(915, 778, 0.74),
    applyTransform({ x: 512, y: 790, scale: 0.72 }, drawTent(drawReadingFamily())),
  ].join('');
}

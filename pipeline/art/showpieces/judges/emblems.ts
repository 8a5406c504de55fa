import { drawFlame, drawMasonry } from '../../materials/ornaments';
import { CLAY, DARK_WOOD, INK, LINEN, SANDSTONE, SCARLET, WHITE, YELLOW } from '../../materials/palette';
import { drawBlock, drawSolid } from '../../materials/surfaces';
import { drawSparkle } from '../../nature/skyShapes';
import type { PartContext, PartTable } from '../../part';
import {
  applyClip,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawPath,
  drawRepeated,
  drawStroke,
  markLuminous,
} from '../../svg';
import { drawKitPart } from '../kitParts';

const UNLIT_LAMP_INDEX = 8;
const LETTER_S_PATH = 'M16-100C-20-116-30-84 0-78S20-40-18-54';

const drawCycleArrows = (): string =>
  drawCircle(0, -520, 520, LINEN, 0.92) +
  drawRepeated(4, (index) =>
    applyTransform(
      { y: -520, rotation: index * 90 },
      drawStroke('M170-350A390 390 0 0 1 320-222', SCARLET, 34) + drawPath('M366-140L266-196L368-258Z', SCARLET),
    ),
  );

const drawFightingStars = ({ getRandom }: PartContext): string =>
  drawRepeated(10, (index) =>
    applyTransform(
      {
        x: 80 + index * 112,
        y: 130 + (index % 3) * 120 + getRandom() * 50,
        rotation: 35,
        scale: 0.7 + getRandom() * 0.6,
      },
      drawPath('M-16 0L0-300L16 0Z', YELLOW, 0.5) + drawGlow(0, 0, 90, YELLOW) + drawSparkle(0, 0, 52, WHITE),
    ),
  );

function drawLatticeWindow(): string {
  const windowPath = 'M-110-270V-440a110 110 0 0 1 220 0V-270Z';
  const mother = drawKitPart('queen worried old', { y: -90 });
  const lattice = drawRepeated(9, (index) => drawStroke(`M${index * 34 - 170}-270l66-66m-66 0l66 66`, DARK_WOOD, 6));
  return (
    drawBlock(-160, -620, 320, 620, SANDSTONE, drawMasonry(-160, -620, 320, 620, SANDSTONE, 36)) +
    drawBlock(-175, -640, 350, 26, DARK_WOOD) +
    drawPath(windowPath, INK) +
    applyClip(windowPath, mother + lattice) +
    drawStroke(`${windowPath}M-110-336H110`, DARK_WOOD, 12)
  );
}

function drawPasswordBubble({ options }: PartContext): string {
  const letters =
    options.sound === 'sh'
      ? applyTransform({ x: -28 }, drawStroke(`${LETTER_S_PATH}M42-104v52m0-26h32m0-26v52`, INK, 10))
      : drawStroke(LETTER_S_PATH, SCARLET, 10);
  return drawEllipse(0, -78, 88, 56, WHITE) + drawPath('M-18-30L0 0L18-30Z', WHITE) + letters;
}

const drawTribalLamps = (): string =>
  drawBlock(-250, -150, 500, 150, '#8c6a58') +
  drawBlock(-270, -40, 540, 40, SANDSTONE) +
  drawRepeated(12, (index) =>
    applyTransform(
      { x: (index % 6) * 82 - 208, y: index < 6 ? -150 : -40 },
      drawSolid('M-34-26H36Q30 0 0 0T-34-26Z', CLAY) +
        (index === UNLIT_LAMP_INDEX
          ? drawStroke('M0-30q-14-16 0-30t0-30', '#d8d4dc', 5)
          : markLuminous(drawGlow(0, -50, 56, YELLOW) + drawFlame(0, -26, 56))),
    ),
  );

export const EMBLEM_PARTS: PartTable = {
  'cycle-arrows': { width: 1040, height: 1040, anchor: 'air', hasCanvasScale: true, draw: drawCycleArrows },
  'fighting-stars': { width: 1200, height: 1200, layer: 'backdrop', isLuminous: true, draw: drawFightingStars },
  'lattice-window': { width: 350, height: 640, draw: drawLatticeWindow },
  'password-bubble': {
    width: 176,
    height: 134,
    anchor: 'air',
    options: { sound: ['sh', 's'] },
    draw: drawPasswordBubble,
  },
  'tribal-lamps': { width: 540, height: 235, draw: drawTribalLamps },
};

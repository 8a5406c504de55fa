import { mixColors, shadeColor, tintColor } from '../../color';
import { drawDroplet, drawGrainEar, drawSparkle } from '../../materials/ornaments';
import { GOLD, IRON, SCARLET, SILVER, STONE, WHITE, YELLOW } from '../../materials/palette';
import { drawBlock, drawOval } from '../../materials/surfaces';
import { drawCrescent } from '../../nature/skyShapes';
import type { Part, PartContext, PartTable } from '../../part';
import { drawCutout } from '../../people/cutout';
import { applyTransform, drawCircle, drawGlow, drawRepeated, drawStroke, mapColors, type Point } from '../../svg';
import { drawKitPart } from '../kitParts';

const SKIN_COLOR = '#d29a68';

/** An ear, a raised thumb and a foot, each with the point that the priest marks. */
const MARKED_BODY_PARTS: { outline: string; creases: string; mark: Point }[] = [
  {
    outline: 'M-38-34C-36-92 52-90 52-24C52 12 24 22 18 48C10 84-40 78-36 38Q-22 6-38-34Z',
    creases: 'M-20-34C-16-68 34-66 32-24Q30-6 16 6M-14-16C14-34 18 20-14 22',
    mark: [-9, 54],
  },
  {
    outline:
      'M-66 2H-40Q-20-20-20-62C-18-86 14-84 14-58L10-14H48C66-14 66 8 52 8C68 10 66 30 50 30C64 34 60 50 46 50C56 56 52 70 38 70H-20L-42 58H-66Z',
    creases: 'M18 8H52M18 30H50M18 50H46',
    mark: [-3, -54],
  },
  {
    outline:
      'M-40-38C-54-88-4-92-8-52C-6-76 16-72 12-48C18-66 34-60 28-40C36-54 48-46 40-30C52-38 56-24 46-14C44 20 26 34 22 58C18 90-30 88-28 54Q-18 22-34-2Q-44-18-40-38Z',
    creases: 'M-8-52v12M12-48l-2 10M28-40l-3 9M40-30l-4 8',
    mark: [-26, -54],
  },
];

const drawEarThumbToe = ({ color = SCARLET }: PartContext): string =>
  MARKED_BODY_PARTS.map(({ outline, creases, mark }, index) =>
    applyTransform(
      { x: (index - 1) * 290, y: -130, scale: 1.15 },
      drawCircle(0, 0, 112, GOLD) +
        drawCircle(0, 0, 103, WHITE) +
        drawCutout(outline, SKIN_COLOR) +
        drawStroke(creases, shadeColor(SKIN_COLOR, 0.3), 4) +
        drawDroplet(...mark, 10, color),
    ),
  ).join('');

const drawSevenDrops = (): string =>
  drawRepeated(7, (index) => drawDroplet((index - 3) * 52, (index - 3) ** 2 * 9 - 100, 15, SCARLET));

const drawSevenMoons = (): string =>
  drawRepeated(7, (index) => drawCrescent((index - 3) * 150, (index - 3) ** 2 * 16 - 210, 50));

const drawCoin = (x: number): string =>
  drawCircle(x + 4, -47, 48, IRON) +
  drawCircle(x, -50, 48, tintColor(SILVER, 0.6)) +
  drawOval(x, -50, 38, 38, SILVER) +
  drawGrainEar(x, -24, 50, 0, IRON);

const drawAddedFifth = (): string =>
  drawRepeated(5, (index) => drawCoin(index * 104 - 330)) +
  drawStroke('M176-50h64M208-82v64', WHITE, 16) +
  drawGlow(330, -50, 130, YELLOW, 1) +
  drawCoin(330) +
  drawSparkle(384, -108, 22);

const drawFallingSalt = ({ getRandom }: PartContext): string =>
  drawRepeated(60, (index) => drawCircle((getRandom() - 0.5) * (8 + index * 1.2), index * 2 - 120, 2.4, '#ffffff'));

const drawGoatIdol = (): string =>
  drawBlock(-110, -40, 220, 40, STONE) +
  drawBlock(-85, -150, 170, 110, STONE) +
  drawBlock(-105, -176, 210, 26, STONE) +
  mapColors(drawKitPart('goat', { y: -176 }), (color) => mixColors(color, '#8c8a94', 0.8));

const defineEmblem = (width: number, height: number, draw: Part['draw']): Part => ({
  width,
  height,
  anchor: 'air',
  hasCanvasScale: true,
  isLuminous: true,
  draw,
});

export const OFFERING_PARTS: PartTable = {
  'ear-thumb-toe': defineEmblem(840, 260, drawEarThumbToe),
  'seven-drops': defineEmblem(350, 130, drawSevenDrops),
  'seven-moons': defineEmblem(1020, 270, drawSevenMoons),
  'added-fifth': defineEmblem(780, 110, drawAddedFifth),
  'half-shekel': { width: 40, height: 40, draw: () => applyTransform({ scale: 0.4 }, drawCoin(0)) },
  'falling-salt': { width: 80, height: 120, anchor: 'air', isOpenwork: true, draw: drawFallingSalt },
  'goat-idol': { width: 220, height: 360, draw: drawGoatIdol },
};

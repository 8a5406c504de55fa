// Headwear, in head coordinates.
import { shadeColor, tintColor } from '../color';
import { applyClip, applyTransform, drawCircle, drawPath, drawRect, drawRepeated, drawStroke } from '../svg';
import { drawCutout } from './cutout';
import { drawPartedFringe, type HeadLayers } from './hair';
import { DYES, type Headwear, type Look } from './look';

interface HeadwearLayers extends HeadLayers {
  coversHair?: boolean;
}

const BROW_BAND = 'M-46-17Q-4-40 42-29';
const CLOTH_BACK = 'M-40-30Q-66 20-58 72Q0 96 30 66Q64 30 46-26Z';

function drawTurban(color: string): string {
  return (
    drawCutout('M-46-2C-66-30-48-70 0-71C40-72 60-46 45-20Q30-30 16-29Q-20-24-46-2', color) +
    drawStroke('M-50-20Q-14-52 34-59M-46-42Q-24-62 4-65M14-31Q4-38-6-42M46-32Q30-46 12-51', shadeColor(color, 0.2), 2.2)
  );
}

function drawStripedCloth(outline: string, color: string, stripeColor: string): string {
  return (
    drawPath(outline, color) +
    applyClip(
      outline,
      drawRepeated(10, (index) => drawRect(-90, index * 16 - 60, 180, 7, stripeColor)),
    )
  );
}

const URAEUS = drawStroke('M18-30q-5-10 1-16', DYES.saffron, 6) + drawCircle(20, -48, 5, DYES.red);

export const HEADWEAR: Record<Headwear, (look: Look) => HeadwearLayers> = {
  headband: ({ trimColor }) => ({
    front:
      drawStroke(BROW_BAND, trimColor, 7) +
      drawPath('M-46-19Q-64-14-66 6Q-52 0-46-19Q-58 2-54 16Q-44 4-46-19', trimColor),
  }),
  scarf: ({ trimColor, accentColor }) => ({
    coversHair: true,
    back: drawPath(CLOTH_BACK, shadeColor(trimColor, 0.22)),
    front:
      drawCutout(
        'M48-16C52-44 28-57 0-57C-40-57-56-30-57 0Q-58 36-68 66Q-50 82-30 72Q-32 30-26-2Q-22-22-4-25Q28-30 48-16',
        trimColor,
      ) +
      drawStroke('M-44 0Q-44 36-52 64', shadeColor(trimColor, 0.14), 2.2) +
      drawStroke('M-63 60Q-48 72-33 65', accentColor, 3) +
      drawStroke('M-52-22Q-6-48 45-32', shadeColor(accentColor, 0.15), 7),
  }),
  veil: ({ accentColor, trimColor, hairColor }) => ({
    coversHair: true,
    back: drawPath(CLOTH_BACK, shadeColor(accentColor, 0.25)) + drawPath('M-40 0Q-42 44-22 58L-8 36Z', hairColor),
    front:
      drawPartedFringe(hairColor) +
      drawCutout(
        'M49-14C54-44 28-58 0-58C-42-58-58-28-58 2Q-58 44-74 88Q-54 106-32 92Q-30 60-35 24C-38-14-22-38 8-41Q38-42 49-14',
        accentColor,
      ) +
      drawStroke('M-33 90Q-31 60-36 24C-39-14-22-39 8-42Q37-42 48-17', trimColor, 4) +
      drawStroke('M-48 8Q-46 50-56 86', shadeColor(accentColor, 0.15), 2.2),
  }),
  kerchief: ({ accentColor, trimColor }) => ({
    front:
      drawCutout('M-50 6Q-76 14-76 42Q-56 34-50 6Q-62 36-52 54Q-40 32-50 6', shadeColor(accentColor, 0.1)) +
      drawCutout('M-48 14C-68-24-42-58 0-58Q36-58 46-28C10-48-30-32-48 14', accentColor) +
      drawStroke('M44-30C10-48-30-32-47 10', trimColor, 4),
  }),
  turban: ({ trimColor }) => ({ front: drawTurban(trimColor) }),
  miter: () => ({
    front:
      drawTurban(DYES.white) +
      drawStroke(BROW_BAND, DYES.blue, 5) +
      drawRect(-4, -42, 40, 15, DYES.gold, 4) +
      drawStroke('M3-34h5m5 0h6m5 0h5', DYES.brown, 2),
  }),
  cap: ({ trimColor, accentColor }) => ({
    front: drawCutout('M-48-18C-48-72 40-76 44-29Q-4-38-48-18', trimColor) + drawStroke(BROW_BAND, accentColor, 7),
  }),
  crown: () => ({
    front:
      drawCutout('M-44-24L-54-66L-31-51L-22-78L-4-56L13-80L25-56L46-70L42-29Q0-38-44-24', DYES.gold) +
      drawStroke('M-43-26Q0-40 41-31', DYES.saffron, 6) +
      drawCircle(12, -48, 5.5, DYES.red) +
      drawCircle(-20, -45, 4, DYES.teal) +
      drawCircle(34, -45, 3.5, DYES.teal),
  }),
  diadem: () => ({
    front:
      drawStroke(BROW_BAND, DYES.gold, 6) +
      drawPath('M-8-32L-8-52L4-43L15-64L25-43L36-51L35-31Z', DYES.gold) +
      drawCircle(15, -40, 4.5, DYES.teal),
  }),
  nemes: ({ accentColor }) => ({
    coversHair: true,
    back: drawStripedCloth('M10-56Q44-58 54-34L74 34L50 48L48 82H30L20 40Z', shadeColor(DYES.gold, 0.12), accentColor),
    front:
      drawStripedCloth(
        'M46-24Q44-60 0-60Q-42-60-54-30L-78 36L-46 52L-40 88H-18L-28 20L-24-22Z',
        DYES.gold,
        accentColor,
      ) +
      drawStroke('M-24-23Q10-31 44-25', DYES.saffron, 6) +
      URAEUS,
  }),
  tallCrown: () => ({
    front:
      drawCutout('M-30-40Q-30-80-12-96Q-14-110-2-110T8-96Q32-80 36-40Z', DYES.white) +
      drawCutout('M-44 4L-58-96H-42L-28-54L46-60L42-25Q0-32-24-20Z', DYES.red) +
      drawStroke('M-24-22Q6-32 41-26', DYES.gold, 5) +
      URAEUS,
  }),
  helmet: () => ({
    front:
      drawCutout('M-50 20C-60-30-36-56-2-74C30-58 46-46 46-25Q10-32-22-20L-30 24Z', DYES.bronze) +
      drawStroke('M-50-14Q-4-36 44-27', DYES.gold, 6) +
      drawStroke('M0-66Q14-52 16-36', tintColor(DYES.bronze, 0.45), 4),
  }),
  feathers: ({ accentColor }) => ({
    front:
      drawRepeated(9, (index) =>
        applyTransform(
          { x: index * 10 - 41, y: -22 - Math.min(index, 4) * 2.5, rotation: index * 2.5 - 13 },
          drawCutout('M-6 0L-7-42Q0-49 7-42L6 0Z', tintColor(accentColor, (index % 2) * 0.15)),
        ),
      ) +
      drawStroke(BROW_BAND, DYES.bronze, 12) +
      drawStroke(BROW_BAND, DYES.gold, 3),
  }),
  fez: ({ accentColor }) => ({
    front:
      drawCutout('M-46-18L-32-80L-8-83L-2-96L6-84L26-84L43-29Z', accentColor) +
      drawStroke(`${BROW_BAND}M-36-54Q-2-68 33-60`, DYES.gold, 7),
  }),
  wreath: () => ({
    front:
      drawStroke('M-46-20Q-4-50 42-33', DYES.green, 5) +
      drawRepeated(5, (index) => {
        const x = index * 19 - 40;
        const y = (index - 2.8) ** 2 * 2 - 39;
        return drawCircle(x, y, 7, index % 2 ? DYES.white : DYES.coral) + drawCircle(x, y, 2.6, DYES.gold);
      }),
  }),
};

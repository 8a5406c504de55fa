import { drawMasonry, drawMirrored, drawSteam, drawWriting } from '../../materials/ornaments';
import { CRUST, DARK_WOOD, GOLD, LINEN, SANDSTONE, WHITE, WOOD, YELLOW } from '../../materials/palette';
import { drawPanel, drawRod, drawSolid } from '../../materials/surfaces';
import { drawReeds } from '../../nature/plants';
import type { PartContext, PartTable } from '../../part';
import { drawPaperLayer } from '../../settings/terrain';
import { applyTransform, drawGlow, drawPath, drawRepeated, drawStroke } from '../../svg';
import { createBackdrop, drawGradientSky, drawHalo, drawWaveRows } from '../genesis/scenery';

const FEATHER_PATH = 'M0 0Q90-50 200-10Q120 40 0 0Z';

/** Wings of light, which show the reader who the traveler is. */
function drawHiddenWings(): string {
  const wing = drawRepeated(7, (index) =>
    applyTransform(
      { x: 16, y: -260, rotation: 56 - index * 17, scale: 0.62 + index * 0.07 },
      drawPath(FEATHER_PATH, WHITE, 0.6) + drawStroke(FEATHER_PATH, YELLOW, 3),
    ),
  );
  return drawGlow(0, -300, 240, YELLOW) + drawMirrored(wing);
}

const drawTigrisBank = ({ getRandom }: PartContext): string =>
  drawGradientSky(['#5a3a8c', '#e8648a', '#ffc878'], 760) +
  drawHalo(800, 560, 380, '#ffe2a0') +
  drawPaperLayer('M-20 660Q200 580 460 660T1220 640', '#8a5a8c') +
  drawWaveRows(740, 5, ['#58b8c8', '#1c6a9c']) +
  drawPaperLayer('M-20 860Q420 860 600 1030T820 1220', '#e0b878') +
  applyTransform({ x: 1140, y: 1220, scale: 1.2 }, drawReeds('#2f7d4a', getRandom));

const drawFishOnSpit = (): string =>
  drawMirrored(drawRod('M124 0V-176l16-26M124-176l-14-26', WOOD, 9)) +
  drawRod('M-144-184H144', WOOD, 7) +
  drawSolid(
    'M104-184C60-246-30-236-72-194L-108-222Q-94-184-108-146L-72-174C-30-132 60-122 104-184Z',
    CRUST,
    drawStroke('M-34-206l-12 40M-4-214l-16 56M26-214l-16 58M54-214q-14 30 0 60M68-194q7 6 14 0', DARK_WOOD, 4),
  ) +
  applyTransform({ scale: 2 }, drawSteam(0, -118, 34));

function drawTallyWall(): string {
  const marks = drawRepeated(9, (index) => {
    const [x, y] = [(index % 3) * 66 - 88, Math.floor(index / 3) * 62 - 400];
    return `M${x} ${y}v42m14-42v42m14-42v42m14-42v42m7-36l-56 30`;
  });
  const wall = drawPanel('M-210 0V-440H210V0Z', SANDSTONE, drawMasonry(-210, -144, 420, 144, SANDSTONE, 36));
  return wall + drawRod('M-214-444H214', WOOD, 22) + applyTransform({ x: 84 }, drawStroke(marks, DARK_WOOD, 4.5));
}

const drawSongScroll = (): string =>
  drawPanel('M-90-330H90Q110-170 90-20H-90Q-70-170-90-330Z', LINEN) +
  applyTransform({ scale: 3.4 }, drawWriting(-17, -86, 7, 8, DARK_WOOD)) +
  drawRod('M-116-330H116M-116-16H116', GOLD, 12) +
  drawRod('M-86-330H86M-86-16H86', LINEN, 30);

export const JOURNEY_PARTS: PartTable = {
  'hidden-wings': { width: 400, height: 440, isLuminous: true, isTranslucent: true, draw: drawHiddenWings },
  'tigris-bank': createBackdrop(drawTigrisBank),
  'fish-on-spit': { width: 290, height: 300, isLuminous: true, isOpenwork: true, draw: drawFishOnSpit },
  'tally-wall': { width: 450, height: 455, draw: drawTallyWall },
  'song-scroll': { width: 244, height: 346, draw: drawSongScroll },
};

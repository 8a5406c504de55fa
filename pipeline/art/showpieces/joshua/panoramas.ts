import { CLAY, DARK_WOOD, LINEN, SANDSTONE } from '../../materials/palette';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, createGradient, drawEllipse, drawPath, drawRect, drawRepeated } from '../../svg';
import { defineCanvasPart, drawKitPart } from '../kitParts';
import { drawArkBearers } from './conquest';
import { drawStandingJericho } from './jericho';

const TRAVELERS = ['man', 'woman', 'boy', 'donkey loaded', 'elder', 'girl', 'shepherd', 'sheep'];
const HILL_COLORS = ['#a9c98a', '#98c277', '#86b966', '#76ae5a', '#69a552', '#5f9c4c'];

/** The number of towns on each hill, from the farthest. */
const TOWN_ROW_COUNTS: Readonly<Record<string, readonly number[]>> = {
  thirteen: [4, 5, 4],
  'twenty-six': [7, 6, 7, 6],
  'forty-eight': [10, 9, 10, 9, 10],
};

/** Israel's column, from the far bank down across the dry riverbed. */
const drawJordanColumn = (): string =>
  drawRepeated(24, (index) => {
    const progress = index / 23;
    return drawKitPart(`${TRAVELERS[index % TRAVELERS.length]} walking happy`, {
      x: 430 + progress ** 1.45 * 720,
      y: 660 + progress ** 2.2 * 250,
      scale: 0.14 + progress ** 1.6 * 0.42,
    });
  });

/** Draws a marcher on the road around Jericho. `angleDegrees` is clockwise from the right, so 90 is nearest. */
function drawMarcher(description: string, angleDegrees: number): string {
  const angle = (angleDegrees * Math.PI) / 180;
  return drawKitPart(description, {
    x: 600 + Math.cos(angle) * 535,
    y: 790 + Math.sin(angle) * 290,
    scale: 0.42 + Math.sin(angle) * 0.22,
    isFlipped: Math.sin(angle) < 0,
  });
}

function drawJerichoMarch(): string {
  const drawMarchers = (description: string, angles: number[]): string =>
    angles.map((angle) => drawMarcher(description, angle)).join('');
  return (
    drawPath('M0 470Q600 410 1200 470V1200H0Z', createGradient(['#ecc98c', '#d29a58'])) +
    drawEllipse(600, 790, 610, 345, '#b98450') +
    drawEllipse(600, 770, 470, 235, '#e3b977') +
    drawMarchers('soldier walking', [-44, -32, -20, 224, 212, 200, 188, 174, 160]) +
    applyTransform({ x: 600, y: 780, scale: 0.8 }, drawStandingJericho()) +
    drawMarchers('priest blowing', [2, 22, 39, 53, 66, 78, 90]) +
    applyTransform({ x: 330, y: 1050, scale: 0.6 }, drawArkBearers())
  );
}

const drawSmallTown = (): string =>
  drawEllipse(0, 0, 58, 13, '#d3e69a') +
  drawRect(-14, -62, 30, 60, LINEN) +
  drawPath('M-17-62H19V-69H-17Z', CLAY) +
  drawRect(-42, -36, 36, 38, SANDSTONE) +
  drawRect(8, -42, 34, 44, '#f3dfb8') +
  drawPath('M-45-36H-3V-42H-45ZM5-42H45V-48H5Z', CLAY) +
  drawPath('M-30 2V-14a6 6 0 0 1 12 0V2ZM20-18V-30H30V-18ZM-3-44V-54H5V-44Z', DARK_WOOD);

function drawTownHills({ options }: PartContext): string {
  const rowCounts = TOWN_ROW_COUNTS[options.towns];
  // The empty last row is the foreground.
  return [...rowCounts, 0]
    .map((townCount, row) => {
      const crestY = 250 + (row * 460) / rowCounts.length;
      const hill = drawPath(`M0 ${crestY + 50}Q600 ${crestY - 50} 1200 ${crestY + 50}V1200H0Z`, HILL_COLORS[row]);
      const towns = drawRepeated(townCount, (column) => {
        const offset = (2 * column + 1) / townCount - 1;
        const scale = 4.7 / rowCounts.length;
        return applyTransform({ x: 600 + offset * 580, y: crestY + 36 + offset ** 2 * 50, scale }, drawSmallTown());
      });
      return hill + towns;
    })
    .join('');
}

export const PANORAMA_PARTS: PartTable = {
  'jordan-column': defineCanvasPart('backdrop', drawJordanColumn),
  'jericho-march': defineCanvasPart('backdrop', drawJerichoMarch),
  'town-hills': { ...defineCanvasPart('backdrop', drawTownHills), options: { towns: Object.keys(TOWN_ROW_COUNTS) } },
};

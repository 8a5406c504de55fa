// Trees at the scale of parts, with the origin at the foot of the trunk.
import { shadeColor, tintColor } from '../color';
import { applyTransform, createGradient, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../svg';

type Clump = readonly [x: number, y: number, radiusX: number, radiusY: number];

export interface TreeStyle {
  leafColor?: string;
  fruitColor?: string;
  isBare?: boolean;
}

const BARK_COLOR = '#6e4a34';

const SPECIES = {
  oak: {
    leafColor: '#4a8a4c',
    trunk:
      'M-74 0Q-36-26-38-130Q-38-270-190-380L-170-398Q-70-340-24-280Q-14-380-44-500L-14-506Q24-400 26-300Q80-360 176-404L190-382Q44-280 42-140Q40-30 84 0Z',
    clumps: [
      [-200, -410, 120, 80],
      [200, -416, 120, 82],
      [0, -440, 160, 80],
      [-130, -510, 135, 88],
      [135, -516, 130, 86],
      [-4, -572, 150, 90],
    ],
  },
  olive: {
    leafColor: '#7c9a62',
    trunk:
      'M-60 0Q-14-50-40-120Q-60-190-130-280L-108-294Q-40-230-8-170Q20-250 0-350L26-352Q50-280 38-210Q80-240 116-296L134-280Q96-200 40-140Q16-60 62 0Z',
    clumps: [
      [-145, -300, 95, 60],
      [145, -304, 95, 62],
      [0, -340, 110, 56],
      [-85, -376, 100, 62],
      [95, -382, 96, 60],
      [0, -426, 100, 58],
    ],
  },
  fruit: {
    leafColor: '#4f9a55',
    trunk:
      'M-46 0Q-20-30-22-150Q-30-230-110-310L-92-326Q-36-280-10-236L-10-400H14L16-240Q50-290 100-322L114-304Q30-230 24-150Q22-30 50 0Z',
    clumps: [
      [-125, -330, 100, 78],
      [125, -334, 100, 78],
      [0, -350, 110, 70],
      [-95, -430, 105, 84],
      [95, -434, 105, 84],
      [0, -488, 115, 80],
    ],
  },
  acacia: {
    leafColor: '#7d944a',
    trunk:
      'M-30 0Q-4-110-24-190Q-70-290-190-370L-176-380Q-60-320-4-230Q14-320-10-430H8Q38-330 22-230Q90-330 190-376L198-364Q70-280 22-160Q14-60 34 0Z',
    clumps: [
      [-180, -385, 125, 32],
      [180, -390, 125, 32],
      [-80, -430, 150, 36],
      [90, -436, 150, 36],
      [0, -466, 140, 30],
    ],
  },
} satisfies Record<string, { leafColor: string; trunk: string; clumps: Clump[] }>;

export type TreeSpecies = keyof typeof SPECIES;

/** A leaf 100 long that points right from the origin. */
export const drawLeaf = (color: string): string =>
  drawPath('M0 0Q40-38 100 0Q44 34 0 0Z', color) + drawPath('M0 0H100Q44 34 0 0Z', shadeColor(color, 0.14));

export function drawFoliage([x, y, radiusX, radiusY]: Clump, color: string, getRandom: () => number): string {
  const lobeCount = 10;
  const phase = getRandom();
  const formatPoint = (step: number, ratio: number): string => {
    const angle = ((step + phase) / lobeCount) * Math.PI * 2;
    return `${Math.round(x + Math.cos(angle) * radiusX * ratio)} ${Math.round(y + Math.sin(angle) * radiusY * ratio)}`;
  };
  const lobes = drawRepeated(
    lobeCount,
    (index) => `C${formatPoint(index + 0.1, 1.14)} ${formatPoint(index + 0.9, 1.14)} ${formatPoint(index + 1, 0.9)}`,
  );
  const leaves = drawRepeated(4, (index) => {
    const transform = {
      x: x + (index - 1.8) * radiusX * 0.36,
      y: y + (getRandom() - 0.45) * radiusY,
      rotation: -20 - getRandom() * 70,
      scale: radiusY / 80,
    };
    return applyTransform(transform, drawPath('M0 0Q14-14 34 0Q16 12 0 0Z', tintColor(color, 0.17)));
  });
  return (
    drawPath(`M${formatPoint(0, 0.9)}${lobes}Z`, createGradient([tintColor(color, 0.08), shadeColor(color, 0.08)])) +
    leaves
  );
}

function drawFruit([x, y, radiusX, radiusY]: Clump, color: string, getRandom: () => number): string {
  const fruit = drawCircle(0, 0, 16, color) + drawCircle(-5, -5, 5, tintColor(color, 0.5));
  return drawRepeated(3, (index) =>
    applyTransform({ x: x + (index - 1) * radiusX * 0.55, y: y + (getRandom() - 0.4) * radiusY }, fruit),
  );
}

export function drawTree(speciesName: TreeSpecies, getRandom: () => number, style: TreeStyle = {}): string {
  const species = SPECIES[speciesName];
  const { leafColor = species.leafColor, fruitColor, isBare } = style;
  const clumps: Clump[] = species.clumps;
  const trunk =
    drawPath(species.trunk, BARK_COLOR) +
    drawStroke('M12-16Q2-70 10-140M-10-40Q-6-70-10-96', shadeColor(BARK_COLOR, 0.25), 6);
  if (isBare) {
    const twigs = clumps.map(
      ([x, y]) => `M0-170Q${x * 0.2} ${y * 0.7} ${x} ${y}l${x * 0.3 + 14}-50M${x} ${y}l${-x * 0.2 - 20}-60`,
    );
    return drawStroke(twigs.join(''), BARK_COLOR, 11) + trunk;
  }
  const canopy = clumps.map((clump, index) => drawFoliage(clump, shadeColor(leafColor, 0.3 - index * 0.06), getRandom));
  const fruit = fruitColor ? clumps.map((clump) => drawFruit(clump, fruitColor, getRandom)) : [];
  return trunk + canopy.join('') + fruit.join('');
}

/** A palm frond 220 long that arches to the right. */
const drawFrond = (color: string): string =>
  drawPath('M0 0Q110-96 224 26L190 4L186 30L160-8L150 22L126-16L112 16L92-18L76 14L60-12L42 12L32-6Z', color) +
  drawStroke('M6-4Q110-66 206 10', tintColor(color, 0.2), 4);

export function drawPalm(leafColor = '#3f8a52'): string {
  const fronds = [-66, 44, -36, 16, -10].map((rotation, index) => {
    const frond = drawFrond(shadeColor(leafColor, 0.28 - index * 0.07));
    const scale = 1 - Math.abs(rotation) / 300;
    return (
      applyTransform({ rotation, scale }, frond) +
      applyTransform({ rotation: 6 - rotation, scale, isFlipped: true }, frond)
    );
  });
  const dates = drawEllipse(-22, 34, 17, 26, '#c9752e') + drawEllipse(20, 38, 16, 28, '#b45f28');
  const rings = drawRepeated(
    9,
    (index) => `M${-22 - Math.sin((index + 1) / 3.3) * 21 + index} ${-50 - index * 52}q16 9 ${36 - index * 1.5} 0`,
  );
  return (
    drawPath('M-26 0Q-62-270-12-540H12Q-22-270 26 0Z', '#96683f') +
    drawStroke(rings, '#744c30', 5) +
    applyTransform({ y: -540 }, dates + fronds.join(''))
  );
}

export function drawCedar(leafColor = '#2f6f56'): string {
  const tiers = drawRepeated(5, (index) => {
    const color = shadeColor(leafColor, 0.2 - index * 0.05);
    const tier =
      drawPath('M-270 0Q-120-40 0-136Q120-40 270 0Q200 30 140 8Q70 36 0 12Q-70 36-140 8Q-200 30-270 0Z', color) +
      drawPath('M-270 0Q-120-40 0-136Q-60-20-270 0Z', tintColor(color, 0.14));
    return applyTransform({ y: -190 - index * 108 + index * index * 3, scale: 1 - index * 0.155 }, tier);
  });
  return drawPath('M-40 0Q-20-60-10-560H10Q20-60 40 0Z', BARK_COLOR) + tiers;
}

export const drawCypress = (color = '#35684c'): string =>
  drawStroke('M0 0V-60', BARK_COLOR, 20) +
  drawPath('M0-36C-110-50-70-360 0-560C70-360 110-50 0-36Z', color) +
  drawPath('M0-36C30-200 20-400 0-560C70-360 110-50 0-36Z', shadeColor(color, 0.18));

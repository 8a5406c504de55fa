// Objects that only one or two Genesis scenes need.
import { drawSteam, drawWeave } from '../../materials/ornaments';
import { CRUST, GOLD, IRON, STONE, STRAW, WATER } from '../../materials/palette';
import { drawOval, drawPanel, drawSphere } from '../../materials/surfaces';
import { drawPool } from '../../nature/landforms';
import { drawGrapeCluster } from '../../nature/plants';
import { drawLeaf } from '../../nature/trees';
import type { PartContext, PartTable } from '../../part';
import { applyTransform, drawCircle, drawEllipse, drawPath, drawRepeated, drawStroke } from '../../svg';
import { BLOSSOM_COLORS, createOverlay, drawAtPositions, drawBlossom } from './scenery';

const drawTarPit = (): string =>
  drawEllipse(0, -36, 190, 40, '#6a5040') +
  drawEllipse(0, -36, 174, 32, '#1c1622') +
  drawAtPositions(
    [
      [-80, -44],
      [20, -52, 1.5],
      [100, -36, 0.8],
    ],
    () => drawSphere(0, 0, 17, '#342c40'),
  );

const drawHotSpring = (): string =>
  drawPool(200, '#38c4cc') +
  drawAtPositions(
    [
      [-90, -30],
      [10, -36, 1.4],
      [110, -24],
    ],
    () => drawSphere(0, 0, 12, '#c8f6f4'),
  ) +
  drawAtPositions(
    [
      [-100, -60, 0.8],
      [0, -70],
      [100, -60, 0.85],
    ],
    () => drawStroke('M0 0c-50-60 50-90 0-150s30-80 10-110', '#ffffff', 30, 0.65),
  );

const drawPeeledRods = (): string =>
  drawRepeated(5, (index) =>
    applyTransform(
      { x: index * 42 - 84, rotation: index * 6 - 12 },
      drawStroke('M0-8V-290', '#6b4029', 20) +
        drawStroke(
          drawRepeated(6, (stripe) => `M-5 ${-36 - stripe * 44}l10-12`),
          '#fffaec',
          14,
        ),
    ),
  );

const drawLoaves = (y: number): string =>
  drawRepeated(3, (index) => drawOval(index * 36 - 36, y, 22, 15, index % 2 ? '#f6dca4' : CRUST));

const drawBakersBaskets = (): string =>
  drawRepeated(3, (index) =>
    applyTransform(
      { y: -index * 54 },
      drawLoaves(-44) + drawPanel('M-48 0L-66-40H66L48 0Z', STRAW, drawWeave(-66, -40, 132, 40, STRAW)),
    ),
  );

const drawFivePortions = (): string =>
  drawRepeated(5, (index) =>
    applyTransform(
      { x: (index % 2) * 8 - 4, y: -index * 42 },
      (index % 2
        ? drawRepeated(4, (fruit) => drawSphere(fruit * 28 - 42, -26, 15, BLOSSOM_COLORS[fruit]))
        : drawLoaves(-26)) + drawPanel('M-44 0L-72-16H72L44 0Z', '#26989a'),
    ),
  );

const drawKeyRing = (): string =>
  drawAtPositions(
    [
      [-14, -76, 1, 28],
      [0, -72],
      [14, -76, 1, -28],
    ],
    () => drawStroke('M0 0a9 9 0 1 0 .1 0M0 18V68h14M0 54h11', GOLD, 7),
  ) + drawStroke('M0-124a28 28 0 1 0 .1 0', IRON, 7);

const drawPouredStream = ({ color = WATER }: PartContext): string =>
  drawPath('M-30-150Q22-140 24 0H-6Q4-110-34-134Z', color) +
  drawStroke('M-14-132Q10-100 10-20', '#ffffff', 4, 0.7) +
  drawAtPositions(
    [
      [-22, -14],
      [40, -20],
      [50, -4, 0.7],
    ],
    () => drawCircle(0, 0, 6, color),
  );

function drawClimbingVine(): string {
  const leaves = drawAtPositions(
    [
      [0, 0, 0.7, -150],
      [0, 0, 0.7, -30],
      [0, 0, 0.6, -90],
    ],
    () => drawLeaf('#4fa852'),
  );
  return (
    drawStroke(
      'M-200 0C-250-140-160-200-170-300C-150-420 40-420 120-340S250-240 250-130M-180-230C-80-320 20-280 60-170',
      '#7a5034',
      18,
    ) +
    drawAtPositions(
      [
        [-215, -140],
        [-170, -300],
        [-90, -385],
        [20, -388],
        [120, -340],
        [210, -250],
        [250, -140],
        [-70, -275],
        [50, -190],
      ],
      () => leaves + applyTransform({ scale: 1.1 }, drawGrapeCluster()),
    )
  );
}

const drawFlowerGarlands = (): string =>
  drawRepeated(33, (index) =>
    applyTransform(
      { x: index * 37.5, y: 110 + Math.abs(Math.sin((index * Math.PI) / 16)) * 150 },
      index % 2
        ? applyTransform({ x: -30, scale: 0.7, rotation: 20 }, drawLeaf('#4fa852'))
        : applyTransform({ scale: 0.55 }, drawBlossom(BLOSSOM_COLORS[index % 5])),
    ),
  );

function drawTentFlap(): string {
  const stripes = drawRepeated(7, (index) =>
    drawStroke(
      `M${60 + index * 110} 0Q${index * 50} 520 ${index * 22 - 40} 820L${index * 44 - 30} 1200`,
      index % 2 ? '#a8442f' : '#f2e4c2',
      34,
    ),
  );
  return (
    drawPanel('M0 0H760Q300 300 130 820L250 1200H0Z', '#7c4630', stripes) +
    drawStroke('M-10 800Q70 850 136 816', GOLD, 20)
  );
}

const drawRedStew = (): string =>
  applyTransform({ scale: 2.4 }, drawSteam(-16, -56, 40) + drawSteam(16, -56, 46)) +
  drawOval(0, -66, 104, 66, '#4a4458') +
  drawEllipse(0, -108, 92, 26, '#6a647c') +
  drawEllipse(0, -108, 80, 19, '#dc3c28') +
  drawAtPositions(
    [
      [-40, -110],
      [6, -116, 1.3],
      [44, -106],
    ],
    () => drawSphere(0, 0, 8, '#f47a3c'),
  );

export const PROP_PARTS: PartTable = {
  'tar-pit': { width: 380, height: 80, draw: drawTarPit },
  'hot-spring': { width: 420, height: 340, isOpenwork: true, draw: drawHotSpring },
  'peeled-rods': { width: 300, height: 300, isOpenwork: true, draw: drawPeeledRods },
  'bakers-baskets': { width: 132, height: 168, draw: drawBakersBaskets },
  'five-portions': { width: 150, height: 212, draw: drawFivePortions },
  'key-ring': { width: 100, height: 128, grip: [0, -120], draw: drawKeyRing },
  'poured-stream': { width: 100, height: 150, anchor: 'air', isOpenwork: true, draw: drawPouredStream },
  'climbing-vine': { width: 600, height: 450, isOpenwork: true, draw: drawClimbingVine },
  'well-stone': {
    width: 220,
    height: 220,
    draw: () =>
      drawOval(0, -110, 110, 110, STONE, drawStroke('M0-186a76 76 0 1 0 .1 0M-20-130l24 20l-8 26', '#857c7c', 4)),
  },
  'red-stew': { width: 208, height: 240, draw: drawRedStew },
  'flower-garlands': createOverlay(drawFlowerGarlands),
  'tent-flap': createOverlay(drawTentFlap),
};

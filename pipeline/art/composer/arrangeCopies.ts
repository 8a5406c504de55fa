/** One copy of a part, in pixels relative to the group's origin. `scale` multiplies the group's scale. */
export interface Copy {
  x: number;
  y: number;
  scale: number;
}

export interface Group {
  count: number;
  /** The size of one copy, in pixels. */
  width: number;
  height: number;
  /** The distance between the outermost copies, in pixels. */
  spread: number;
  getRandom: () => number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MAX_SCATTER_DEPTH = 260;
const MAX_HERD_RANKS = 4;
const MAX_HERD_DEPTH = 130;

export function arrangeSwarm({ count, spread, getRandom }: Group): Copy[] {
  return Array.from({ length: count }, (_, index) => {
    const radius = (Math.sqrt((index + 0.5) / count) * spread) / 2;
    const angle = index * GOLDEN_ANGLE;
    return { x: Math.cos(angle) * radius, y: Math.sin(angle) * radius * 0.55, scale: 0.65 + getRandom() * 0.35 };
  });
}

export function arrangeHeap({ count, width, height }: Group): Copy[] {
  const baseCount = Math.ceil((Math.sqrt(8 * count + 1) - 1) / 2);
  const copies: Copy[] = [];
  for (let level = 0; copies.length < count; level++) {
    const levelCount = Math.min(baseCount - level, count - copies.length);
    for (let index = 0; index < levelCount; index++) {
      copies.push({ x: (index - (baseCount - level - 1) / 2) * width * 0.82, y: -level * height * 0.4, scale: 1 });
    }
  }
  return copies.reverse();
}

/** Strews small parts over the ground and returns them from back to front. */
export function arrangeScatter({ count, height, spread }: Group): Copy[] {
  const depth = Math.min(MAX_SCATTER_DEPTH, height * Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => {
    const distance = 1 - index / (count - 1);
    return {
      x: (((index * GOLDEN_RATIO + 0.1) % 1) - 0.5) * spread,
      y: (0.15 - distance) * depth,
      scale: 1 - distance * 0.3,
    };
  });
}

/** Staggers the copies in ranks and returns them from back to front. */
export function arrangeHerd({ count, width, height, spread, getRandom }: Group): Copy[] {
  const rankCount = Math.min(count, MAX_HERD_RANKS, Math.max(2, Math.ceil((count * width) / (spread + width))));
  const rankDepth = Math.min(height * 0.24, MAX_HERD_DEPTH / rankCount);
  const step = spread / (count - 1);
  const copies = Array.from({ length: count }, (_, index) => {
    const rank = index % rankCount;
    return {
      x: (index + (getRandom() - 0.5) * 0.4) * step - spread / 2,
      y: -(rank + getRandom() * 0.25) * rankDepth,
      scale: 1 - rank * 0.07 - getRandom() * 0.06,
    };
  });
  return copies.sort((first, second) => first.y - second.y);
}

// Path data for the illuminated frame. Each color is one path, so the node count does not depend on the length.

/** The thickness of a border, and the side of a corner, in viewBox units. */
export const BAND_SIZE = 40;

const REPEAT_LENGTH = 76;

export interface VinePaths {
  stem: string;
  leaves: string;
  whitePetals: string;
  redPetals: string;
  goldDots: string;
}

export function drawCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function drawFlower(x: number, y: number): string {
  const angles = [0, 1, 2, 3, 4].map((index) => (index * 2 * Math.PI) / 5);
  return angles.map((angle) => drawCircle(x + 3.7 * Math.sin(angle), y - 3.7 * Math.cos(angle), 2.5)).join('');
}

/** The viewBox length nearest to `aspectRatio` that holds a whole number of repeats. */
export function computeVineLength(aspectRatio: number): number {
  return Math.max(1, Math.round((aspectRatio * BAND_SIZE) / REPEAT_LENGTH)) * REPEAT_LENGTH;
}

export function drawVine(length: number): VinePaths {
  const offsets = Array.from({ length: length / REPEAT_LENGTH }, (_, index) => index * REPEAT_LENGTH);
  const repeatPath = (draw: (x: number) => string): string => offsets.map(draw).join('');
  return {
    stem: repeatPath((x) => `M${x} 20c10 -15 28 -15 38 0s28 15 38 0M${x + 33} 14q1 11 -8 11M${x + 71} 26q1 -11 -8 -11`),
    leaves: repeatPath(
      (x) =>
        `M${x + 37} 18q-1 -10 9 -11q1 9 -9 11zM${x + 39} 22q1 10 -9 11q-1 -9 9 -11z` +
        `M${x + 1} 21q-1 10 9 12q1 -9 -9 -12zM${x + 4} 15q-6 -4 -3 -9q6 3 3 9z`,
    ),
    whitePetals: repeatPath((x) => drawFlower(x + 19, 23)),
    redPetals: repeatPath((x) => drawFlower(x + 57, 17)),
    goldDots: repeatPath((x) => drawCircle(x + 19, 23, 2.1) + drawCircle(x + 57, 17, 2.1)),
  };
}

/** Eight pointed petals around the center of a corner. */
export function drawRosette(): string {
  const center = BAND_SIZE / 2;
  const formatPoint = (angle: number, radius: number): string =>
    `${(center + radius * Math.cos(angle)).toFixed(2)} ${(center + radius * Math.sin(angle)).toFixed(2)}`;
  return Array.from({ length: 8 }, (_, index) => {
    const angle = (index * Math.PI) / 4;
    const base = formatPoint(angle, 3);
    return `M${base}Q${formatPoint(angle - 0.5, 10)} ${formatPoint(angle, 13)}Q${formatPoint(angle + 0.5, 10)} ${base}z`;
  }).join('');
}

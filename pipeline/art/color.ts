const SHADOW_COLOR = '#241a3a';
const HIGHLIGHT_COLOR = '#fff4dc';

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const fromValue = parseInt(from.slice(offset, offset + 2), 16);
    const toValue = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(fromValue + (toValue - fromValue) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export const shadeColor = (color: string, ratio = 0.2): string => mixColors(color, SHADOW_COLOR, ratio);

export const tintColor = (color: string, ratio = 0.2): string => mixColors(color, HIGHLIGHT_COLOR, ratio);

import { mixColors } from '../color';
import { applyTransform, createGradient, drawPath, drawRect, drawRepeated, markLuminous } from '../svg';
import type { SettingContext, SettingTable } from './setting';
import { drawCloudBank, drawStarField } from './sky';
import { drawSea } from './waters';

function drawVoid({ getRandom }: SettingContext): string {
  const swirls = drawRepeated(7, (index) =>
    applyTransform(
      { x: 600, y: 540, scale: 8.4 - index * 1.1, rotation: index * 70 + getRandom() * 40 },
      drawPath(
        'M0-100C60-104 106-50 98 6C92 66 44 98-8 94C-70 90-102 44-96-10C-90-60-54-96 0-100Z',
        mixColors('#12163a', '#343a80', index / 6),
      ),
    ),
  );
  return markLuminous(drawRect(0, 0, 1200, 1200, '#0d1030') + swirls);
}

function drawHeavens({ lighting, getRandom }: SettingContext): string {
  const banks = drawRepeated(4, (index) => {
    const color = mixColors(lighting.skyColors[2], lighting.cloudColor, 0.4 + index * 0.2);
    return drawCloudBank(
      740 + index * 115,
      1300,
      createGradient([color, mixColors(color, lighting.skyColors[0], 0.55)]),
      getRandom,
    );
  });
  return markLuminous(banks);
}

export const COSMOS_SETTINGS: SettingTable = {
  void: { isIndoor: true, drawBackground: drawVoid },
  deep: {
    isIndoor: true,
    waterRows: ['front', 'middle', 'back', 'far', 'water'],
    drawBackground: (context) => drawVoid(context) + drawSea({ ...context, waterColor: '#1f3f7c' }, 700, true),
  },
  space: {
    isIndoor: true,
    drawBackground: (context) => drawVoid(context) + markLuminous(drawStarField(200, 1200, context.getRandom)),
  },
  heavens: { drawBackground: drawHeavens },
};

import type { Setting } from './setting';
import { createRidge, drawGround } from './terrain';

const createPlain = (color: string): Setting => ({
  drawBackground: (context) =>
    createRidge(context, 600, 60, context.lighting.hazeColor).markup + drawGround(context, color),
});

export const SETTINGS: ReadonlyMap<string, Setting> = new Map(
  Object.entries({ desert: createPlain('#e0ac66'), field: createPlain('#dcae4c'), pasture: createPlain('#6ba254') }),
);

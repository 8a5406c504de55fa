import { COSMOS_SETTINGS } from './cosmos';
import { COUNTRYSIDE_SETTINGS } from './countryside';
import { DRYLAND_SETTINGS } from './drylands';
import { EGYPT_SETTINGS } from './egypt';
import { INTERIOR_SETTINGS } from './interiors';
import { SANCTUARY_SETTINGS } from './sanctuary';
import type { Setting } from './setting';
import { TOWN_SETTINGS } from './towns';
import { WATER_SETTINGS } from './waters';

export const SETTINGS: ReadonlyMap<string, Setting> = new Map(
  Object.entries({
    ...COSMOS_SETTINGS,
    ...COUNTRYSIDE_SETTINGS,
    ...DRYLAND_SETTINGS,
    ...WATER_SETTINGS,
    ...EGYPT_SETTINGS,
    ...TOWN_SETTINGS,
    ...INTERIOR_SETTINGS,
    ...SANCTUARY_SETTINGS,
  }),
);

import type { PartTable } from '../../part';
import { CREATION_PARTS } from './creation';
import { CREATURE_PARTS } from './creatures';
import { EDEN_PARTS } from './eden';
import { FALL_PARTS } from './fall';
import { FAMILY_PARTS } from './family';
import { FLOOD_PARTS } from './flood';
import { JOSEPH_PARTS } from './joseph';
import { NATION_PARTS } from './nations';
import { PATRIARCH_PARTS } from './patriarchs';
import { PROP_PARTS } from './props';
import { SEA_LIFE_PARTS } from './seaLife';
import { VISION_PARTS } from './visions';

export const GENESIS_PARTS: PartTable = {
  ...CREATION_PARTS,
  ...CREATURE_PARTS,
  ...EDEN_PARTS,
  ...FALL_PARTS,
  ...FAMILY_PARTS,
  ...FLOOD_PARTS,
  ...JOSEPH_PARTS,
  ...NATION_PARTS,
  ...PATRIARCH_PARTS,
  ...PROP_PARTS,
  ...SEA_LIFE_PARTS,
  ...VISION_PARTS,
};

import type { PartTable } from '../part';
import { EFFECT_PARTS } from './effectParts';
import { LAND_PARTS } from './landParts';
import { SKY_PARTS } from './skyParts';

export const NATURE_PARTS: PartTable = { ...LAND_PARTS, ...SKY_PARTS, ...EFFECT_PARTS };

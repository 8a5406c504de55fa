import type { PartTable } from '../../part';
import { EMBLEM_PARTS } from './emblems';
import { GIDEON_PARTS } from './gideon';
import { SAMSON_PARTS } from './samson';

export const JUDGES_PARTS: PartTable = { ...EMBLEM_PARTS, ...GIDEON_PARTS, ...SAMSON_PARTS };

import type { PartTable } from '../../part';
import { ALLOTMENT_PARTS } from './allotments';
import { CONQUEST_PARTS } from './conquest';
import { JERICHO_PARTS } from './jericho';

export const JOSHUA_PARTS: PartTable = { ...JERICHO_PARTS, ...CONQUEST_PARTS, ...ALLOTMENT_PARTS };

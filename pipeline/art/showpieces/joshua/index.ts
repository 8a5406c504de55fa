import type { PartTable } from '../../part';
import { ALLOTMENT_PARTS } from './allotments';
import { CHARIOT_PARTS } from './chariots';
import { CONQUEST_PARTS } from './conquest';
import { JERICHO_PARTS } from './jericho';
import { PANORAMA_PARTS } from './panoramas';

export const JOSHUA_PARTS: PartTable = {
  ...JERICHO_PARTS,
  ...CONQUEST_PARTS,
  ...ALLOTMENT_PARTS,
  ...CHARIOT_PARTS,
  ...PANORAMA_PARTS,
};

import type { PartTable } from '../../part';
import { DESERT_ROAD_PARTS } from './desertRoad';
import { PLAGUE_PARTS } from './plagues';
import { RED_SEA_PARTS } from './redSea';
import { SINAI_PARTS } from './sinai';
import { TABERNACLE_PARTS } from './tabernacle';
import { VISION_PARTS } from './visions';
import { WORKSHOP_PARTS } from './workshop';
import { YOUNG_MOSES_PARTS } from './youngMoses';

export const EXODUS_PARTS: PartTable = {
  ...YOUNG_MOSES_PARTS,
  ...PLAGUE_PARTS,
  ...RED_SEA_PARTS,
  ...DESERT_ROAD_PARTS,
  ...SINAI_PARTS,
  ...VISION_PARTS,
  ...TABERNACLE_PARTS,
  ...WORKSHOP_PARTS,
};

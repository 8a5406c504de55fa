import type { PartTable } from '../part';
import { ARMS_PARTS } from './arms';
import { BANNER_PARTS } from './banner';
import { CLOTHING_PARTS } from './clothing';
import { FOOD_PARTS } from './food';
import { FURNITURE_PARTS } from './furniture';
import { HARVEST_PARTS } from './harvest';
import { IDOL_PARTS } from './idols';
import { SANCTUARY_PARTS } from './sanctuary';
import { TOOL_PARTS } from './tools';
import { VEHICLE_PARTS } from './vehicles';
import { VESSEL_PARTS } from './vessels';
import { WRITING_AND_MUSIC_PARTS } from './writingAndMusic';

export const OBJECT_PARTS: PartTable = {
  ...ARMS_PARTS,
  ...BANNER_PARTS,
  ...CLOTHING_PARTS,
  ...FOOD_PARTS,
  ...FURNITURE_PARTS,
  ...HARVEST_PARTS,
  ...IDOL_PARTS,
  ...SANCTUARY_PARTS,
  ...TOOL_PARTS,
  ...VEHICLE_PARTS,
  ...VESSEL_PARTS,
  ...WRITING_AND_MUSIC_PARTS,
};

import type { PartTable } from '../part';
import { ARMS_PARTS } from './arms';
import { BANNER_PARTS } from './banner';
import { CLOTHING_PARTS } from './clothing';
import { CONTAINER_PARTS } from './containers';
import { FARM_TOOL_PARTS } from './farmTools';
import { FOOD_PARTS } from './food';
import { FURNITURE_PARTS } from './furniture';
import { HARVEST_PARTS } from './harvest';
import { IDOL_PARTS } from './idols';
import { PRODUCE_PARTS } from './produce';
import { SANCTUARY_PARTS } from './sanctuary';
import { SIGN_PARTS } from './signs';
import { TOOL_PARTS } from './tools';
import { VEHICLE_PARTS } from './vehicles';
import { VESSEL_PARTS } from './vessels';
import { VESTMENT_PARTS } from './vestments';
import { WRITING_AND_MUSIC_PARTS } from './writingAndMusic';

export const OBJECT_PARTS: PartTable = {
  ...ARMS_PARTS,
  ...BANNER_PARTS,
  ...CLOTHING_PARTS,
  ...CONTAINER_PARTS,
  ...FARM_TOOL_PARTS,
  ...FOOD_PARTS,
  ...FURNITURE_PARTS,
  ...HARVEST_PARTS,
  ...IDOL_PARTS,
  ...PRODUCE_PARTS,
  ...SANCTUARY_PARTS,
  ...SIGN_PARTS,
  ...TOOL_PARTS,
  ...VEHICLE_PARTS,
  ...VESSEL_PARTS,
  ...VESTMENT_PARTS,
  ...WRITING_AND_MUSIC_PARTS,
};

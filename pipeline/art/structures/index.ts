import type { PartTable } from '../part';
import { CITY_PARTS } from './cities';
import { DWELLING_PARTS } from './dwellings';
import { FARM_BUILDING_PARTS } from './farmBuildings';
import { MONUMENT_PARTS } from './monuments';
import { STONEWORK_PARTS } from './stonework';

export const STRUCTURE_PARTS: PartTable = {
  ...CITY_PARTS,
  ...DWELLING_PARTS,
  ...FARM_BUILDING_PARTS,
  ...MONUMENT_PARTS,
  ...STONEWORK_PARTS,
};

import type { PartTable } from '../../part';
import { BALAAM_PARTS } from './balaam';
import { ENCAMPMENT_PARTS } from './encampment';
import { INHERITANCE_PARTS } from './inheritance';
import { JOURNEY_PARTS } from './journey';
import { SERVICE_PARTS } from './service';
import { WONDER_PARTS } from './wonders';

export const NUMBERS_PARTS: PartTable = {
  ...ENCAMPMENT_PARTS,
  ...SERVICE_PARTS,
  ...JOURNEY_PARTS,
  ...WONDER_PARTS,
  ...BALAAM_PARTS,
  ...INHERITANCE_PARTS,
};

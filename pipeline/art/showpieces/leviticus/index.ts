import type { PartTable } from '../../part';
import { CEREMONY_PARTS } from './ceremonies';
import { CREATURE_PARTS } from './creatures';
import { OFFERING_PARTS } from './offerings';
import { PURITY_PARTS } from './purity';
import { WARNING_PARTS } from './warnings';

export const LEVITICUS_PARTS: PartTable = {
  ...CEREMONY_PARTS,
  ...CREATURE_PARTS,
  ...OFFERING_PARTS,
  ...PURITY_PARTS,
  ...WARNING_PARTS,
};

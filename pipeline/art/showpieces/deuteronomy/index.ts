import type { PartTable } from '../../part';
import { BIRD_PARTS } from './birds';
import { EMBLEM_PARTS } from './emblems';
import { LANDSCAPE_PARTS } from './landscapes';
import { NEBO_VIEW } from './neboView';
import { PROP_PARTS } from './props';

export const DEUTERONOMY_PARTS: PartTable = {
  ...BIRD_PARTS,
  ...EMBLEM_PARTS,
  ...LANDSCAPE_PARTS,
  ...PROP_PARTS,
  'nebo-view': NEBO_VIEW,
};

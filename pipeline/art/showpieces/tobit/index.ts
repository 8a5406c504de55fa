import type { PartTable } from '../../part';

export const TOBIT_PARTS: PartTable = {};

import type { PartTable } from '../../part';

export const RUTH_PARTS: PartTable = {};

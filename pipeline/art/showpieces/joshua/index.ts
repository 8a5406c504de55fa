import type { PartTable } from '../../part';

export const JOSHUA_PARTS: PartTable = {};

import type { PartTable } from '../../part';

export const GENESIS_PARTS: PartTable = {};

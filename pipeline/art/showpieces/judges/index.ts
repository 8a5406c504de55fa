import type { PartTable } from '../../part';

export const JUDGES_PARTS: PartTable = {};

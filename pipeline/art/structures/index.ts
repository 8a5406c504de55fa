import type { PartTable } from '../part';

export const STRUCTURE_PARTS: PartTable = {};

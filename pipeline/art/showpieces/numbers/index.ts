import type { PartTable } from '../../part';

export const NUMBERS_PARTS: PartTable = {};

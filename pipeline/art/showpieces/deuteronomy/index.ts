import type { PartTable } from '../../part';

export const DEUTERONOMY_PARTS: PartTable = {};

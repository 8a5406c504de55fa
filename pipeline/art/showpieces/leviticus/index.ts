import type { PartTable } from '../../part';

export const LEVITICUS_PARTS: PartTable = {};

import type { PartTable } from '../../part';

export const EXODUS_PARTS: PartTable = {};

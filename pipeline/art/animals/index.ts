import type { PartTable } from '../part';

export const ANIMAL_PARTS: PartTable = {};

import type { Part, PartTable } from './part';
import { ANIMAL_PARTS } from './animals';
import { NATURE_PARTS } from './nature';
import { OBJECT_PARTS } from './objects';
import { PEOPLE_PARTS } from './people';
import { STRUCTURE_PARTS } from './structures';
import { GENESIS_PARTS } from './showpieces/genesis';
import { EXODUS_PARTS } from './showpieces/exodus';
import { LEVITICUS_PARTS } from './showpieces/leviticus';
import { NUMBERS_PARTS } from './showpieces/numbers';
import { DEUTERONOMY_PARTS } from './showpieces/deuteronomy';
import { JOSHUA_PARTS } from './showpieces/joshua';
import { JUDGES_PARTS } from './showpieces/judges';
import { RUTH_PARTS } from './showpieces/ruth';
import { TOBIT_PARTS } from './showpieces/tobit';

export const PART_TABLES: Readonly<Record<string, PartTable>> = {
  animals: ANIMAL_PARTS,
  nature: NATURE_PARTS,
  objects: OBJECT_PARTS,
  people: PEOPLE_PARTS,
  structures: STRUCTURE_PARTS,
  genesis: GENESIS_PARTS,
  exodus: EXODUS_PARTS,
  leviticus: LEVITICUS_PARTS,
  numbers: NUMBERS_PARTS,
  deuteronomy: DEUTERONOMY_PARTS,
  joshua: JOSHUA_PARTS,
  judges: JUDGES_PARTS,
  ruth: RUTH_PARTS,
  tobit: TOBIT_PARTS,
};

export function mergePartTables(tables: Readonly<Record<string, PartTable>>): Map<string, Part> {
  const parts = new Map<string, Part>();
  for (const [tableName, table] of Object.entries(tables)) {
    for (const [name, part] of Object.entries(table)) {
      if (parts.has(name)) throw new Error(`Duplicate part name "${name}" in table "${tableName}".`);
      parts.set(name, part);
    }
  }
  return parts;
}

export const PARTS: ReadonlyMap<string, Part> = mergePartTables(PART_TABLES);

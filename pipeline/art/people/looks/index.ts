import type { LookTable } from '../look';
import { DEUTERONOMY_LOOKS } from './deuteronomy';
import { EXODUS_LOOKS } from './exodus';
import { GENESIS_LOOKS } from './genesis';
import { JOSHUA_LOOKS } from './joshua';
import { JUDGES_LOOKS } from './judges';
import { LEVITICUS_LOOKS } from './leviticus';
import { NUMBERS_LOOKS } from './numbers';
import { RUTH_LOOKS } from './ruth';
import { TOBIT_LOOKS } from './tobit';

/** A person is listed once, under the book in which they first appear. */
export const LOOKS_BY_BOOK: readonly LookTable[] = [
  GENESIS_LOOKS,
  EXODUS_LOOKS,
  LEVITICUS_LOOKS,
  NUMBERS_LOOKS,
  DEUTERONOMY_LOOKS,
  JOSHUA_LOOKS,
  JUDGES_LOOKS,
  RUTH_LOOKS,
  TOBIT_LOOKS,
];

export const NAMED_LOOKS: LookTable = Object.assign({}, ...LOOKS_BY_BOOK);

import type { PartTable } from '../part';
import { CROWD } from './crowd';
import { NAMED_LOOKS } from './looks';
import { createPersonPart } from './person';
import { UNNAMED_LOOKS } from './unnamedLooks';

export const PEOPLE_PARTS: PartTable = {
  ...Object.fromEntries(
    Object.entries(UNNAMED_LOOKS).map(([name, createLook]) => [name, createPersonPart(createLook)]),
  ),
  ...Object.fromEntries(Object.entries(NAMED_LOOKS).map(([name, look]) => [name, createPersonPart(() => look)])),
  crowd: CROWD,
};

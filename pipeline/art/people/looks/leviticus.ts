import { createMan, createWoman, type LookTable } from '../look';

export const LEVITICUS_LOOKS: LookTable = {
  mishael: createMan('cream', 'teal', 'teal', 'cap', 'shortBeard'),
  elzaphan: createMan('cream', 'brown', 'camel', 'turban', 'shortBeard'),
  shelomith: createWoman('gray', 'plum', 'sand', 'banded'),
};

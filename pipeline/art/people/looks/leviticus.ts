import { createMan, createWoman, type LookTable } from '../look';

export const LEVITICUS_LOOKS: LookTable = {
  mishael: createMan('cream', 'teal', 'teal', 'cap', 'shortBeard'),
  elzaphan: createMan('cream', 'brown', 'camel', 'turban', 'shortBeard'),
  shelomith: createWoman('gray', 'plum', 'sand', 'banded'),
  'shelomiths-son': createMan('white', 'teal', 'teal', 'tunic', 'headband', 'shortBeard', 'blackHair'),
  'repentant-man': createMan('rust', 'cream', 'olive', 'cap', 'striped', 'shortBeard'),
  'sick-man': createMan('olive', 'sand', 'brown', 'tunic', 'patched', 'barefoot', 'shortBeard'),
  'bald-man': createMan('teal', 'cream', 'gold', 'shaved', 'shortBeard', 'striped'),
  'healed-man': createMan('white', 'sky', 'blue', 'shaved', 'beardless', 'barefoot'),
  'pale-man': {
    ...createMan('olive', 'sand', 'brown', 'tunic', 'barefoot', 'shortBeard'),
    skinColor: '#f6ebe2',
    hairColor: '#dcd8d4',
  },
};

import { createMan, createWoman, type LookTable } from '../look';

export const NUMBERS_LOOKS: LookTable = {
  caleb: createMan('sand', 'orange', 'brown', 'curly', 'mantle', 'chestnutHair'),
  korah: createMan('purple', 'saffron', 'saffron', 'turban', 'banded', 'blackHair'),
  dathan: createMan('rust', 'charcoal', 'sand', 'scarf', 'striped'),
  abiram: createMan('olive', 'wine', 'gray', 'cap', 'mantle', 'blackHair'),
  eldad: createMan('mint', 'forest', 'cream', 'old', 'scarf'),
  medad: createMan('rose', 'wine', 'cream', 'old', 'cap'),
  hobab: createMan('camel', 'red', 'white', 'scarf', 'satchel', 'darkSkin', 'blackHair'),
  nahshon: createMan('sky', 'gold', 'white', 'scarf', 'sash'),
  balaam: createMan('plum', 'saffron', 'teal', 'old', 'longBeard', 'turban', 'mantle', 'dotted'),
  balak: createMan('red', 'indigo', 'gold', 'crown', 'mantle', 'squareBeard', 'blackHair'),
  phinehas: createMan('white', 'red', 'red', 'headband', 'sash', 'shortBeard'),
  sihon: createMan('saffron', 'wine', 'wine', 'crown', 'armor', 'blackHair'),
  og: createMan('charcoal', 'wine', 'gold', 'giant', 'crown', 'armor', 'wavy', 'redHair'),
  'king-of-edom': createMan('rust', 'umber', 'gold', 'crown', 'mantle', 'redHair'),
  zelophehad: createMan('sand', 'teal', 'cream', 'old', 'striped', 'cap'),
  mahlah: createWoman('red', 'cream', 'gold', 'dotted'),
  'noah-daughter-of-zelophehad': createWoman('green', 'gold', 'cream', 'kerchief'),
  hoglah: createWoman('blue', 'rose', 'white', 'banded'),
  'milcah-daughter-of-zelophehad': createWoman('saffron', 'plum', 'plum', 'youth', 'braids', 'headband'),
  tirzah: createWoman('lilac', 'teal', 'white', 'child', 'braids', 'kerchief'),
};

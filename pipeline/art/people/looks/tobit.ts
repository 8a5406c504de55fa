import { createMan, createOutfit, createWoman, type LookTable } from '../look';

export const TOBIT_LOOKS: LookTable = {
  tobit: createMan('sand', 'forest', 'rust', 'old', 'longBeard', 'cap', 'mantle'),
  anna: createWoman('wine', 'cream', 'saffron', 'old', 'banded'),
  tobias: {
    ...createMan('red', 'cream', 'gold', 'tunic', 'curly', 'satchel', 'beardless'),
    outfits: { traveler: {}, father: { ...createOutfit('red', 'cream', 'gold', 'satchel'), beard: 'full' } },
  },
  raphael: {
    ...createMan('white', 'green', 'gold', 'beardless', 'wavy', 'chestnutHair', 'mantle', 'satchel', 'brownSkin'),
    outfits: { traveler: {}, winged: createOutfit('white', 'green', 'gold', 'sash', 'winged') },
  },
  'sarah-of-ecbatana': createWoman('sky', 'white', 'gold', 'necklace', 'dotted', 'blackHair', 'brownSkin'),
  raguel: createMan('orange', 'indigo', 'cream', 'turban', 'mantle', 'brownSkin'),
  edna: createWoman('green', 'rose', 'gold', 'necklace', 'brownSkin'),
  'first-maid-of-raguel': createWoman('brown', 'sand', 'cream', 'kerchief', 'chestnutHair'),
  'second-maid-of-raguel': createWoman('olive', 'camel', 'cream', 'kerchief', 'braids', 'brownSkin'),
  gabael: createMan('teal', 'camel', 'white', 'old', 'turban', 'striped'),
  ahikar: createMan('blue', 'saffron', 'gold', 'fez', 'squareBeard', 'sash', 'blackHair'),
  shalmaneser: createMan('purple', 'crimson', 'gold', 'fez', 'squareBeard', 'dotted', 'blackHair'),
  sennacherib: createMan('crimson', 'charcoal', 'gold', 'fez', 'squareBeard', 'mantle', 'blackHair'),
  esarhaddon: createMan('teal', 'purple', 'gold', 'fez', 'squareBeard', 'mantle', 'blackHair'),
};

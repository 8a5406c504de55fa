import { createMan, createWoman, type LookTable } from '../look';

export const JOSHUA_LOOKS: LookTable = {
  rahab: createWoman('red', 'plum', 'gold', 'kerchief', 'necklace', 'blackHair'),
  'first-jericho-spy': createMan('brown', 'sand', 'cream', 'scarf', 'shortBeard'),
  'second-jericho-spy': createMan('teal', 'cream', 'saffron', 'cap', 'curly', 'shortBeard'),
  achan: createMan('umber', 'saffron', 'gray', 'cap', 'shortBeard', 'striped'),
  'king-of-jericho': createMan('purple', 'orange', 'gold', 'crown', 'mantle'),
  'king-of-ai': createMan('olive', 'crimson', 'gold', 'crown', 'sash', 'squareBeard'),
  'adoni-zedek': createMan('indigo', 'saffron', 'gold', 'crown', 'mantle', 'longBeard', 'blackHair'),
  achsah: createWoman('orange', 'sky', 'white', 'dotted', 'necklace'),
  'first-gibeonite': createMan('olive', 'umber', 'sand', 'tunic', 'patched', 'curly', 'chestnutHair'),
  'second-gibeonite': createMan('gray', 'camel', 'rust', 'tunic', 'patched', 'cap', 'shortBeard', 'lightSkin'),
  'canaanite-soldier': createMan('wine', 'charcoal', 'gray', 'armor', 'fez', 'squareBeard'),
  'man-of-gad': createMan('blue', 'camel', 'sand', 'scarf', 'banded', 'brownSkin'),
};

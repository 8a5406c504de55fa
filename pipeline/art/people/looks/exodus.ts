import { createMan, createOutfit, createWoman, type LookTable } from '../look';

const HIGH_PRIEST_OUTFITS = {
  plain: {},
  vestments: createOutfit('blue', 'purple', 'gold', 'miter', 'breastplate'),
  linen: createOutfit('white', 'white', 'white', 'turban'),
};

export const EXODUS_LOOKS: LookTable = {
  moses: {
    ...createMan('cream', 'crimson', 'brown', 'old', 'longBeard', 'wavy', 'mantle'),
    outfits: {
      mantled: {},
      prince: createOutfit('white', 'crimson', 'gold', 'adult', 'egyptian', 'headband'),
      shining: { hasHalo: true },
    },
  },
  aaron: { ...createMan('sky', 'olive', 'saffron', 'old', 'cap', 'mantle'), outfits: HIGH_PRIEST_OUTFITS },
  miriam: {
    ...createWoman('teal', 'saffron', 'red', 'kerchief', 'braids', 'dotted'),
    outfits: { plain: {}, leprous: { skinColor: '#faf3ee' } },
  },
  amram: createMan('camel', 'blue', 'cream', 'striped', 'scarf'),
  jochebed: createWoman('blue', 'cream', 'rust', 'banded'),
  shiphrah: createWoman('mint', 'white', 'teal', 'kerchief'),
  puah: createWoman('coral', 'white', 'rust', 'kerchief', 'brownSkin'),
  pharaoh: createMan('white', 'blue', 'gold', 'egyptian', 'nemes', 'ceremonialBeard', 'mantle'),
  'pharaoh-of-the-oppression': createMan(
    'white',
    'charcoal',
    'gold',
    'egyptian',
    'shaved',
    'tallCrown',
    'ceremonialBeard',
    'mantle',
  ),
  'pharaohs-daughter': createWoman('white', 'teal', 'gold', 'egyptian', 'diadem', 'brownSkin'),
  jannes: createMan('purple', 'red', 'gold', 'egyptian', 'shaved', 'fez', 'mantle'),
  jambres: createMan('forest', 'plum', 'gold', 'egyptian', 'shaved', 'fez', 'mantle', 'lightSkin'),
  'quarreling-hebrew': createMan('gray', 'camel', 'sand', 'tunic', 'patched', 'barefoot', 'shortBeard'),
  jethro: createMan('cream', 'rust', 'orange', 'old', 'longBeard', 'turban', 'striped', 'darkSkin'),
  zipporah: createWoman('saffron', 'indigo', 'coral', 'necklace', 'darkSkin', 'blackHair'),
  gershom: createMan('orange', 'cream', 'indigo', 'child', 'tunic', 'curly', 'brownSkin'),
  joshua: {
    ...createMan('forest', 'red', 'red', 'shortBeard', 'headband', 'sash', 'blackHair'),
    outfits: { plain: {}, armored: createOutfit('forest', 'red', 'red', 'armor', 'helmet', 'mantle') },
  },
  hur: createMan('gray', 'olive', 'cream', 'old', 'scarf', 'mantle'),
  nadab: createMan('white', 'rust', 'rust', 'shortBeard', 'cap'),
  abihu: createMan('white', 'olive', 'olive', 'shortBeard', 'cap', 'blackHair'),
  eleazar: { ...createMan('white', 'sky', 'sky', 'turban', 'sash', 'blackHair'), outfits: HIGH_PRIEST_OUTFITS },
  ithamar: createMan('white', 'plum', 'lilac', 'turban', 'sash', 'shortBeard'),
  bezalel: createMan('teal', 'brown', 'gold', 'tunic', 'curly', 'headband', 'satchel'),
  oholiab: createMan('plum', 'sky', 'cream', 'cap', 'banded', 'shortBeard'),
};

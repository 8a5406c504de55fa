import { createMan, createWoman, type LookTable } from '../look';

export const RUTH_LOOKS: LookTable = {
  naomi: createWoman('indigo', 'lilac', 'cream', 'old'),
  ruth: createWoman('teal', 'coral', 'gold', 'brownSkin'),
  orpah: createWoman('saffron', 'olive', 'cream', 'kerchief', 'braids'),
  boaz: createMan('cream', 'purple', 'white', 'scarf', 'mantle', 'brownSkin'),
  elimelech: createMan('brown', 'blue', 'sand', 'turban', 'mantle'),
  mahlon: createMan('sky', 'cream', 'brown', 'shortBeard', 'curly', 'banded'),
  chilion: createMan('olive', 'cream', 'rust', 'shortBeard', 'sash'),
  kinsman: createMan('gray', 'orange', 'cream', 'turban', 'striped'),
  obed: createMan('gold', 'sky', 'cream', 'baby', 'curly'),
  jesse: createMan('sand', 'forest', 'cream', 'old', 'scarf', 'striped'),
  david: createMan('cream', 'red', 'blue', 'youth', 'tunic', 'curly', 'redHair', 'satchel'),
};

import { createMan, type LookTable } from '../look';

export const DEUTERONOMY_LOOKS: LookTable = {
  'jair-son-of-manasseh': createMan('green', 'sand', 'bronze', 'armor', 'headband'),
  'son-of-anak': createMan('rust', 'charcoal', 'charcoal', 'giant', 'armor', 'wavy', 'headband'),
  'false-prophet': createMan('orange', 'purple', 'purple', 'headband', 'wavy', 'striped', 'shortBeard'),
  'proud-merchant': createMan('crimson', 'teal', 'gold', 'cap', 'mantle', 'necklace', 'burly'),
  woodcutter: createMan('green', 'brown', 'sand', 'tunic', 'headband', 'shortBeard'),
};

import { createMan, type LookTable } from '../look';

export const DEUTERONOMY_LOOKS: LookTable = {
  'jair-son-of-manasseh': createMan('green', 'sand', 'bronze', 'armor', 'headband'),
};

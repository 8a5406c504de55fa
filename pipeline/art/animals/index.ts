import type { PartTable } from '../part';
import { BIRDS } from './birds';
import { INSECTS } from './insects';
import { LIVESTOCK } from './livestock';
import { REPTILES } from './reptiles';
import { SEA_CREATURES } from './seaCreatures';
import { UPRIGHT_ANIMALS } from './uprightAnimals';
import { WILDLIFE } from './wildlife';

export const ANIMAL_PARTS: PartTable = {
  ...LIVESTOCK,
  ...WILDLIFE,
  ...UPRIGHT_ANIMALS,
  ...BIRDS,
  ...REPTILES,
  ...INSECTS,
  ...SEA_CREATURES,
};

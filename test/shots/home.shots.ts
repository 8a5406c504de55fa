import { defineShots } from './defineShots';

defineShots('home', [
  { name: 'new', sample: 'new' },
  { name: 'ten-chapters', sample: 'tannous' },
  { name: 'paused', sample: 'paused' },
  { name: 'class-small-text', sample: 'class', textScale: 0.8 },
  { name: 'large-text', sample: 'longNames', textScale: 2 },
]);

import { defineShots } from './defineShots';

defineShots('home', [
  { name: 'new', sample: 'new' },
  { name: 'ten-chapters', sample: 'tannous' },
  { name: 'paused', sample: 'paused' },
  { name: 'class-small-text', sample: 'class', textScale: 0.8 },
  { name: 'long-names', sample: 'longNames' },
  { name: 'large-text', sample: 'longNames', textScale: 2 },
]);

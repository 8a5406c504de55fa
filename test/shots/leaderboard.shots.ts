import { getButton } from '../browser/support/app';
import { defineShots } from './defineShots';

const path = '/leaderboard';

const scrollToHeading = (name) => (page) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => void heading.scrollIntoView());

defineShots('leaderboard', [
  { name: 'week', path, sample: 'tannous' },
  { name: 'empty', path, sample: 'new' },
  {
    name: 'class-small-text',
    path,
    sample: 'class',
    readings: [{ bookId: 'RUT', chapter: 4, daysAgo: 0 }],
    textScale: 0.8,
  },
  { name: 'large-text', path, sample: 'longNames', textScale: 2 },
  { name: 'large-text-readers', path, sample: 'longNames', textScale: 2, preparePage: scrollToHeading('Readers') },
  { name: 'achievements', path, sample: 'tannous', preparePage: scrollToHeading('Achievements') },
  { name: 'member-badges', path, sample: 'tannous', preparePage: (page) => getButton(page, /^Mira,/).click() },
]);

import { expect, test } from 'vitest';
import { listWeekDates } from '../../rules/week';

test.each(['2026-12-27', '2026-12-31', '2027-01-02'])('the week of %s runs from Sunday across the new year', (date) => {
  expect(listWeekDates(date)).toEqual([
    '2026-12-27',
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

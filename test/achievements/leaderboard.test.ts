import { describe, expect, it } from 'vitest';
import { buildCalendarMonth } from '../../rules/calendar';
import { listPodiumSteps, rankMembers } from '../../rules/leaderboard';
import { findNextMeetingWeekday } from '../../rules/streak';
import { createTestServices } from '../support/createTestServices';
import { buildMemberInput, createTestFamily, readChapter } from '../support/readingActions';

function rankPoints(pointsByMember, archived = false) {
  const scores = pointsByMember.map((points, id) => ({
    member: { id, points, archived },
    weekPoints: 0,
    weekDayCount: 0,
  }));
  return rankMembers(scores, 'allTime');
}

describe('rankMembers', () => {
  it('gives tied members one rank and skips the next', () => {
    expect(rankPoints([10, 30, 30, 5]).map(({ member, rank }) => [member.id, rank])).toEqual([
      [1, 1],
      [2, 1],
      [0, 3],
      [3, 4],
    ]);
  });

  it('gives no rank without points', () => {
    expect(rankPoints([0, 4]).map(({ rank }) => rank)).toEqual([1, null]);
  });

  it('lists an archived member only with points', () => {
    expect(rankPoints([0, 4], true).map(({ member }) => member.id)).toEqual([1]);
  });
});

describe('listPodiumSteps', () => {
  it.each([
    ['all of a family of five', [50, 40, 30, 20, 1], [1, 1, 1, 1, 1]],
    ['the first three ranks of a class', [60, 50, 50, 40, 30, 20, 1], [1, 2, 1]],
    ['nobody without points', [0, 0], []],
  ])('holds %s', (_, pointsByMember, expectedSizes) => {
    expect(listPodiumSteps(rankPoints(pointsByMember)).map(({ members }) => members.length)).toEqual(expectedSizes);
  });
});

it('starts the week on the local Sunday, across a new year', async () => {
  const services = await createTestServices();
  const family = await createTestFamily(services, [buildMemberInput('Mira', 'adult')]);
  for (const localTime of ['2026-12-26T23:59', '2026-12-27T00:01', '2027-01-02T23:59', '2027-01-03T00:01']) {
    services.adapters.clock.setTime(`${localTime}:00+13:00`, 'Pacific/Auckland');
    await readChapter(services, family);
  }
  expect(await services.leaderboard.listMemberScores(family.familyId, '2027-01-01')).toMatchObject([
    { weekPoints: 40, weekDayCount: 2, member: { points: 80 } },
  ]);
});

describe('buildCalendarMonth', () => {
  it('steps from 31 March to a leap February', () => {
    expect(buildCalendarMonth('2028-03-31', -1)).toMatchObject({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
  });

  it('puts each date under its weekday', () => {
    const { weeks } = buildCalendarMonth('2026-08-15', 0);
    expect(weeks[0]).toEqual([null, null, null, null, null, null, '2026-08-01']);
    expect(weeks[5]).toEqual(['2026-08-30', '2026-08-31', null, null, null, null, null]);
  });
});

it.each([
  ['2026-03-02', 3],
  ['2026-03-05', 0],
])('finds the next meeting after %s on weekday %i', (date, expected) => {
  expect(findNextMeetingWeekday({ meetingDays: [0, 3] }, date)).toBe(expected);
});

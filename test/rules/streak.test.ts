import { afterEach, describe, expect, it, vi } from 'vitest';
import { ALL_WEEKDAYS, applyDayRead, getVisibleStreak, hasReadToday } from '../../rules/streak';
import { systemClock } from '../../services/device/systemClock';

function buildState(streakCurrent, lastReadDate, meetingDays = [...ALL_WEEKDAYS]) {
  return { streakCurrent, streakLongest: streakCurrent, lastReadDate, meetingDays };
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

describe('daily streak', () => {
  it.each([
    ['never', null, 0, 1, '2026-06-10'],
    ['yesterday', '2026-06-09', 3, 4, '2026-06-10'],
    ['today', '2026-06-10', 3, 3, '2026-06-10'],
    ['two days ago', '2026-06-08', 0, 1, '2026-06-10'],
    ['one day ahead', '2026-06-11', 3, 3, '2026-06-11'],
    ['two days ahead', '2026-06-12', 3, 3, '2026-06-12'],
    ['three days ahead', '2026-06-13', 3, 1, '2026-06-10'],
  ])('last read %s', (_, lastReadDate, expectedVisible, expectedAfter, expectedDate) => {
    const state = buildState(3, lastReadDate);
    expect(getVisibleStreak(state, '2026-06-10')).toBe(expectedVisible);
    expect(applyDayRead(state, '2026-06-10')).toMatchObject({
      streakCurrent: expectedAfter,
      lastReadDate: expectedDate,
    });
  });

  it('reports today as done after travel west', () => {
    expect(hasReadToday(buildState(5, '2026-06-10'), '2026-06-09')).toBe(true);
  });

  // Cairo and Santiago skip midnight when daylight saving time starts; Lord Howe shifts by 30 minutes.
  it.each(['Europe/Amsterdam', 'Africa/Cairo', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
    'counts every day of a leap year in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(systemClock.getTimeZone()).toBe(timeZone);
      const dates = Array.from({ length: 366 }, (_, index) =>
        new Date(Date.UTC(2028, 0, index + 1)).toISOString().slice(0, 10),
      );
      expect(dates.reduce((state, date) => applyDayRead(state, date), buildState(0, null)).streakCurrent).toBe(366);
    },
  );

  it("takes the date from the device's time zone", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    vi.useFakeTimers({ now: new Date('2026-06-10T04:30:00Z') });
    expect(systemClock.getLocalDate()).toBe('2026-06-09');
  });
});

describe('meeting days', () => {
  it('holds a Sunday streak all week, then raises it', () => {
    const state = buildState(1, '2026-03-01', [0]);
    expect([2, 3, 4, 5, 6, 7, 8].map((day) => getVisibleStreak(state, `2026-03-0${day}`))).toEqual(Array(7).fill(1));
    expect(applyDayRead(state, '2026-03-08').streakCurrent).toBe(2);
  });

  it('breaks the same readings under the daily default', () => {
    const state = buildState(1, '2026-03-01');
    expect(getVisibleStreak(state, '2026-03-03')).toBe(0);
    expect(applyDayRead(state, '2026-03-08').streakCurrent).toBe(1);
  });

  it('breaks on the day after a missed meeting day', () => {
    expect(getVisibleStreak(buildState(4, '2026-03-01', [0]), '2026-03-09')).toBe(0);
  });

  it('counts a reading on a day off', () => {
    expect(applyDayRead(buildState(1, '2026-03-01', [0]), '2026-03-04').streakCurrent).toBe(2);
  });
});

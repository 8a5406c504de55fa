import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate, StreakState } from '../types/records';

export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

/** Time zones span 26 hours, so travel can put the last-read date up to two calendar days ahead. */
const MAX_TRAVEL_DAYS = 2;

function countDaysSince(date: LocalDate, today: LocalDate): number {
  return differenceInCalendarDays(parseISO(today), parseISO(date));
}

/** True when a meeting day passed unread after `lastReadDate`, and on or after `scheduleChangeDate`. */
function hasMissedMeetingDay(
  { meetingDays, scheduleChangeDate }: StreakState,
  lastReadDate: LocalDate,
  today: LocalDate,
): boolean {
  const unreadDayCount =
    scheduleChangeDate && scheduleChangeDate > lastReadDate && scheduleChangeDate <= today
      ? countDaysSince(scheduleChangeDate, today)
      : countDaysSince(lastReadDate, today) - 1;
  const currentWeekday = getDay(parseISO(today));
  return meetingDays.some((weekday) => {
    const daysSinceMeeting = (currentWeekday - weekday + 7) % 7 || 7;
    return daysSinceMeeting <= unreadDayCount;
  });
}

export function hasReadToday({ lastReadDate }: StreakState, today: LocalDate): boolean {
  if (lastReadDate === null) return false;
  const elapsedDays = countDaysSince(lastReadDate, today);
  return elapsedDays <= 0 && elapsedDays >= -MAX_TRAVEL_DAYS;
}

export function isMeetingDay({ meetingDays }: StreakState, date: LocalDate): boolean {
  return meetingDays.includes(getDay(parseISO(date)));
}

/** The first meeting weekday after `date`. */
export function findNextMeetingWeekday({ meetingDays }: StreakState, date: LocalDate): number {
  return meetingDays.find((weekday) => weekday > getDay(parseISO(date))) ?? meetingDays[0];
}

/** The streak to show on `today`: zero once a meeting day has been missed. */
export function getVisibleStreak(state: StreakState, today: LocalDate): number {
  return state.lastReadDate === null || hasMissedMeetingDay(state, state.lastReadDate, today) ? 0 : state.streakCurrent;
}

/** The new days apply to a running streak from `today` on, and to a lapsed one in retrospect, which can restore it. */
export function applyMeetingDays(state: StreakState, meetingDays: number[], today: LocalDate): StreakState {
  return {
    ...state,
    meetingDays,
    scheduleChangeDate: getVisibleStreak(state, today) > 0 ? today : state.scheduleChangeDate,
  };
}

/** The state after a reading that counts for `today`. */
export function applyDayRead<State extends StreakState>(state: State, today: LocalDate): State {
  if (hasReadToday(state, today)) return state;
  const isLastReadInFuture = state.lastReadDate !== null && state.lastReadDate > today;
  const streakCurrent = isLastReadInFuture ? 1 : getVisibleStreak(state, today) + 1;
  return { ...state, streakCurrent, streakLongest: Math.max(state.streakLongest, streakCurrent), lastReadDate: today };
}

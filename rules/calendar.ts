import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { LocalDate } from '../types/records';
import { formatLocalDate } from './localDate';
import { ALL_WEEKDAYS } from './streak';

export interface CalendarMonth {
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Seven cells each, from Sunday. A cell outside the month is null. */
  weeks: (LocalDate | null)[][];
}

/** The month that lies `monthOffset` months after that of `today`. */
export function buildCalendarMonth(today: LocalDate, monthOffset: number): CalendarMonth {
  const start = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map(formatLocalDate);
  const leadingCellCount = start.getDay();
  const weeks = Array.from({ length: Math.ceil((leadingCellCount + dates.length) / 7) }, (_, weekIndex) =>
    ALL_WEEKDAYS.map((weekday) => dates[weekIndex * 7 + weekday - leadingCellCount] ?? null),
  );
  return { firstDate: dates[0], lastDate: dates[dates.length - 1], weeks };
}

export function getDayOfMonth(date: LocalDate): number {
  return parseISO(date).getDate();
}

import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { LocalDate } from '../types/records';
import { formatLocalDate } from './localDate';

/** The seven dates of the week that holds `date`, from Sunday. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const sunday = startOfWeek(parseISO(date), { weekStartsOn: 0 });
  return Array.from({ length: 7 }, (_, weekday) => formatLocalDate(addDays(sunday, weekday)));
}

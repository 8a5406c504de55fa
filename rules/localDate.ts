import { lightFormat } from 'date-fns/lightFormat';
import type { LocalDate } from '../types/records';

export function formatLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

import { lightFormat } from 'date-fns/lightFormat';
import type { ClockAdapter } from '../../types/adapters';

export const systemClock: ClockAdapter = {
  getNow: () => new Date(),
  getLocalDate: () => lightFormat(new Date(), 'yyyy-MM-dd'),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

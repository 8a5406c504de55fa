import { formatLocalDate } from '../../rules/localDate';
import type { ClockAdapter } from '../../types/adapters';

export const systemClock: ClockAdapter = {
  getNow: () => new Date(),
  getLocalDate: () => formatLocalDate(new Date()),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

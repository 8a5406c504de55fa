import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

/** `isoValue` is a `LocalDate`, or a timestamp, which is shown in the device's zone. */
type DateFormatter = (isoValue: string) => string;

/** i18next's `datetime` format caches its formatter, which keeps the old zone after the device travels. */
export function useDateFormat(): { formatDate: DateFormatter; formatMonth: DateFormatter } {
  const { t } = useTranslation();

  function splitDate(isoValue: string): { year: number; month: string; day: number } {
    const date = parseISO(isoValue);
    return {
      year: date.getFullYear(),
      month: t('months', { returnObjects: true })[date.getMonth()],
      day: date.getDate(),
    };
  }

  return {
    formatDate: (isoValue) => t('fullDate', splitDate(isoValue)),
    formatMonth: (isoValue) => t('monthAndYear', splitDate(isoValue)),
  };
}

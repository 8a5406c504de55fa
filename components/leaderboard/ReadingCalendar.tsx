import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { ANNOUNCED_LIVE_REGION, useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { buildCalendarMonth, getDayOfMonth } from '../../rules/calendar';
import type { Family, LocalDate } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ErrorMessage } from '../ui/StatusMessage';

const DAY_SIZE = 36;

function Day({ date, isRead, isToday }: { date: LocalDate; isRead: boolean; isToday: boolean }): ReactElement {
  const label = (
    <AppText
      variant={isRead || isToday ? 'label' : 'caption'}
      color={isRead ? colors.onAccent : undefined}
      maxScale={1.4}
    >
      {getDayOfMonth(date)}
    </AppText>
  );
  if (!isRead && !isToday) return label;
  return <View style={[styles.day, isRead && styles.readDay, isToday && styles.today]}>{label}</View>;
}

export function ReadingCalendar({ family, today }: { family: Family; today: LocalDate }): ReactElement {
  const { t } = useTranslation(['leaderboard', 'common']);
  const { formatMonth } = useDateFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDate, lastDate, weeks } = buildCalendarMonth(today, monthOffset);
  const {
    data: daysRead,
    hasError,
    reload,
  } = useServiceQuery({
    key: [family.id, firstDate],
    topics: ['progress'],
    urgentTopics: ['progress'],
    load: ({ progress }) => progress.listDaysRead(family.id, firstDate, lastDate),
  });
  const month = formatMonth(firstDate);
  useChangeAnnouncement(month);
  if (hasError) return <ErrorMessage onRetry={reload} />;
  const daysReadLabel = daysRead ? t('calendar.daysRead', { count: daysRead.length }) : ' ';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('calendar.previous')}
          allowRepeat
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View style={styles.month} aria-live={ANNOUNCED_LIVE_REGION}>
          <AppText variant="heading" align="center" maxScale={1.6}>
            {month}
          </AppText>
          <AppText variant="caption" align="center" maxScale={1.6}>
            {daysReadLabel}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('calendar.next')}
          allowRepeat
          disabled={monthOffset >= 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('calendar.summary', {
          month,
          daysRead: daysReadLabel,
          days: daysRead?.map(getDayOfMonth).join(', ') ?? '',
        })}
        style={styles.weeks}
      >
        <View style={styles.row}>
          {t('common:weekdayInitials', { returnObjects: true }).map((initial, weekday) => (
            <AppText key={weekday} variant="overline" align="center" maxScale={1.4} style={styles.cell}>
              {initial}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={[styles.row, styles.week]}>
            {week.map((date, weekday) => (
              <View key={weekday} style={styles.cell}>
                {date !== null && (
                  <Day date={date} isRead={daysRead?.includes(date) ?? false} isToday={date === today} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  weeks: { gap: spacing.sm },
  week: { height: DAY_SIZE },
  cell: { flex: 1, alignItems: 'center' },
  day: { width: DAY_SIZE, height: DAY_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  readDay: { backgroundColor: colors.accent },
  today: { borderWidth: 2, borderColor: colors.ink },
});

import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useToday } from '../../hooks/useToday';
import { useActiveFamily } from '../../providers/FamilyContext';
import { ALL_WEEKDAYS, findNextMeetingWeekday, getVisibleStreak, hasReadToday, isMeetingDay } from '../../rules/streak';
import { listWeekDates } from '../../rules/week';
import type { Family, LocalDate } from '../../types/records';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';

function WeekDots({
  family: { id: familyId, meetingDays },
  today,
}: {
  family: Family;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const dates = listWeekDates(today);
  const { data: daysRead = [] } = useServiceQuery({
    key: [familyId, dates[0]],
    topics: ['progress'],
    load: ({ progress }) => progress.listDaysRead(familyId, dates[0], dates[6]),
  });
  return (
    <View accessible role="img" aria-label={t('streak.week', { count: daysRead.length })} style={styles.week}>
      {dates.map((date, weekday) => (
        <View key={date} style={styles.day}>
          <AppText variant="overline" maxScale={1.4} color={date === today ? colors.accent : undefined}>
            {t('common:weekdayInitials', { returnObjects: true })[weekday]}
          </AppText>
          <View
            style={[
              styles.dot,
              !meetingDays.includes(weekday) && styles.dayOffDot,
              date === today && styles.todayDot,
              daysRead.includes(date) && styles.readDot,
            ]}
          >
            {daysRead.includes(date) && <Icon name="checkmark-sharp" size={12} color={colors.onAccent} />}
          </View>
        </View>
      ))}
    </View>
  );
}

export function StreakCard(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { family } = useActiveFamily();
  const today = useToday();
  const streak = getVisibleStreak(family, today);
  const isDone = hasReadToday(family, today);
  const isDaily = family.meetingDays.length === ALL_WEEKDAYS.length;
  const weekday = t('common:weekdays', { returnObjects: true })[findNextMeetingWeekday(family, today)];
  const pendingLabel = isMeetingDay(family, today) ? t('streak.notDone') : t('streak.dayOff', { weekday });

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconBadge
          icon={streak > 0 ? 'flame' : 'flame-outline'}
          size={44}
          color={isDone ? colors.onAccent : colors.ember}
          backgroundColor={isDone ? colors.ember : colors.accentTint}
        />
        <View style={styles.text}>
          <AppText variant="heading">
            <Trans
              t={t}
              i18nKey={isDaily ? 'streak.days' : 'streak.meetings'}
              count={streak}
              components={{ number: <AppText variant="heading" testID="streak" /> }}
            />
          </AppText>
          <AppText variant="caption" color={isDone ? colors.success : undefined}>
            {isDone ? t('streak.done') : pendingLabel}
          </AppText>
        </View>
      </View>
      <WeekDots family={family} today={today} />
    </Card>
  );
}

const DOT_SIZE = 18;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
  week: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', gap: 3 },
  day: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.hairline,
  },
  // A small dot, so that a day without a meeting does not look missed.
  dayOffDot: { borderWidth: 6, borderColor: colors.card, backgroundColor: colors.hairline },
  todayDot: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  readDot: { borderWidth: 0, backgroundColor: colors.accent },
});

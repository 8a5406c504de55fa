import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { ALL_WEEKDAYS } from '../../rules/streak';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { ChoicePill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const SUNDAY = 0;

export function StreakSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { families } = useServices();
  const { id: familyId, meetingDays, sceneCountsForDay } = useActiveFamily().family;
  const isDaily = meetingDays.length === ALL_WEEKDAYS.length;

  function saveMeetingDays(weekdays: readonly number[]): Promise<void> {
    return families.updateFamily(familyId, { meetingDays: [...weekdays] });
  }

  async function toggleWeekday(weekday: number): Promise<void> {
    if (!meetingDays.includes(weekday)) await saveMeetingDays([...meetingDays, weekday]);
    else if (meetingDays.length > 1) await saveMeetingDays(meetingDays.filter((other) => other !== weekday));
  }

  return (
    <Section title={t('streak.title')}>
      <RowGroup>
        <View style={styles.schedule}>
          <AppText variant="strong">{t('streak.schedule')}</AppText>
          <View role="radiogroup" aria-label={t('streak.schedule')} style={styles.choices}>
            <ChoicePill
              label={t('streak.daily')}
              isSelected={isDaily}
              onPress={() => saveMeetingDays(ALL_WEEKDAYS)}
              style={styles.choice}
            />
            <ChoicePill
              label={t('streak.meetings')}
              isSelected={!isDaily}
              onPress={() => saveMeetingDays(isDaily ? [SUNDAY] : meetingDays)}
              style={styles.choice}
            />
          </View>
          <AppText variant="caption">{t(isDaily ? 'streak.dailyHint' : 'streak.meetingsHint')}</AppText>
          {!isDaily && (
            <View role="group" aria-label={t('streak.meetingDays')} style={styles.choices}>
              {t('common:weekdays', { returnObjects: true }).map((weekdayName, weekday) => (
                <ChoicePill
                  key={weekday}
                  role="checkbox"
                  label={t('streak.shortWeekdays', { returnObjects: true })[weekday]}
                  aria-label={weekdayName}
                  isSelected={meetingDays.includes(weekday)}
                  onPress={() => toggleWeekday(weekday)}
                  style={styles.weekday}
                />
              ))}
            </View>
          )}
        </View>
        <SwitchRow
          title={t('streak.scene')}
          subtitle={t('streak.sceneHint')}
          value={sceneCountsForDay}
          onValueChange={(value) => families.updateFamily(familyId, { sceneCountsForDay: value })}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.sm, padding: spacing.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1 },
  weekday: { flexGrow: 1, minWidth: '22%', paddingHorizontal: spacing.sm },
});

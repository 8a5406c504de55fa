import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import type { LeaderboardPeriod, Standing } from '../../types/achievements';
import type { Member } from '../../types/records';
import { MemberAchievements } from '../achievements/AchievementSections';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { CollapsibleRowGroup } from '../ui/CollapsibleRowGroup';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface StandingRowProps {
  standing: Standing;
  period: LeaderboardPeriod;
  onPress: () => void;
}

function StandingRow({
  standing: { member, rank, points, weekDayCount },
  period,
  onPress,
}: StandingRowProps): ReactElement {
  const { t } = useTranslation('leaderboard');
  const formatMemberLabel = useMemberLabel();
  const name = formatMemberLabel(member);
  const { isLargeText } = useLayout();
  const activity = period === 'week' ? t('weekDays', { count: weekDayCount }) : t('lines', { count: member.lineCount });
  return (
    <Row
      title={name}
      subtitle={isLargeText ? `${t('shortPoints', { count: points })}\n${activity}` : activity}
      aria-label={rank === null ? t('unranked', { name }) : t('standing', { name, rank, count: points })}
      leading={
        <View style={!isLargeText && styles.leading}>
          <AppText variant="heading" color={colors.secondaryText} align="center" maxScale={1.3} style={styles.rank}>
            {rank ?? '–'}
          </AppText>
          <Avatar member={member} />
        </View>
      }
      trailing={!isLargeText && <AppText variant="heading">{t('points', { count: points })}</AppText>}
      onPress={onPress}
      style={styles.row}
    />
  );
}

export function StandingList({
  standings,
  period,
}: {
  standings: Standing[];
  period: LeaderboardPeriod;
}): ReactElement {
  const { t } = useTranslation(['leaderboard', 'achievements']);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <Section title={t('readers')} trailing={<AppText variant="caption">{t('achievements:personalHint')}</AppText>}>
      <CollapsibleRowGroup>
        {standings.map((standing) => (
          <StandingRow
            key={standing.member.id}
            standing={standing}
            period={period}
            onPress={() => setSelectedMember(standing.member)}
          />
        ))}
      </CollapsibleRowGroup>
      {selectedMember && (
        <Sheet isOpen title={selectedMember.name} onClose={() => setSelectedMember(null)}>
          <MemberAchievements memberId={selectedMember.id} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: { minWidth: spacing.lg + spacing.xs },
});

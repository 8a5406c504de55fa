import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMemberColor, spacing } from '../../constants/theme';
import { openCasting } from '../../hooks/navigation';
import { useLayout } from '../../hooks/useLayout';
import { useActiveFamily } from '../../providers/FamilyContext';
import { getChapterRoleName } from '../../rules/casting';
import type { Cast } from '../../types/casting';
import type { ChapterText } from '../../types/library';
import { AppText } from '../ui/AppText';
import { Avatar, AvatarStack } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/Section';

const MAX_LISTED_MEMBERS = 6;
const MAX_SINGLE_COLUMN_MEMBERS = 5;

function listRoleNames(text: ChapterText, cast: Cast, memberId: string): string[] {
  return text.roles
    .filter(({ id }) => Array.isArray(cast[id]) && cast[id].includes(memberId))
    .map((role) => getChapterRoleName(text, role));
}

interface CastPreviewProps {
  text: ChapterText;
  cast: Cast;
  memberIds: string[];
  /** False for a reading that has started. */
  canChange: boolean;
}

export function CastPreview({ text, cast, memberIds, canChange }: CastPreviewProps): ReactElement | null {
  const { t } = useTranslation('home');
  const { isTablet, isWide, isLargeText } = useLayout();
  const members = useActiveFamily().members.filter(({ id }) => memberIds.includes(id));
  const changeButton = canChange && (
    <Button variant="text" icon="shuffle" label={t('cast.change')} onPress={() => openCasting(text)} />
  );

  if (!isTablet) {
    if (!canChange) return null;
    return (
      <Card style={styles.compactCard}>
        <AvatarStack members={members} size={34} />
        {changeButton}
      </Card>
    );
  }
  const isSingleColumn = isLargeText || (!isWide && members.length <= MAX_SINGLE_COLUMN_MEMBERS);
  return (
    <Card style={[styles.card, canChange && styles.cardWithButton, !isWide && styles.grow]}>
      <SectionHeading title={t('cast.title')} trailing={changeButton} />
      <View style={styles.grid}>
        {members.slice(0, MAX_LISTED_MEMBERS).map((member) => (
          <View key={member.id} accessible style={[styles.member, { width: isSingleColumn ? '100%' : '50%' }]}>
            <Avatar member={member} />
            <View style={styles.memberText}>
              <AppText variant="strong" color={getMemberColor(member.color)}>
                {member.name}
              </AppText>
              <AppText variant="caption">
                {listRoleNames(text, cast, member.id).join(', ') || t('cast.joinsIn')}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      {members.length > MAX_LISTED_MEMBERS && (
        <AppText variant="caption">{t('cast.otherCount', { count: members.length - MAX_LISTED_MEMBERS })}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  card: { gap: spacing.sm },
  cardWithButton: { paddingTop: spacing.xs, paddingRight: spacing.sm },
  grow: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  memberText: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { useLiveReading } from '../../providers/liveReadingStore';
import type { CurtainSummary, ReaderResult } from '../../types/reading';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { EarnedAchievements } from './EarnedAchievements';
import { FindGrid } from './FindGrid';
import { formatReaderResult } from './summaryLabels';

function ReaderTile({ result }: { result: ReaderResult }): ReactElement {
  const { t } = useTranslation('curtain');
  const formatMemberLabel = useMemberLabel();
  const { isTablet } = useLayout();
  const { participant } = result;
  return (
    <View accessible testID="reader-result" style={styles.reader}>
      <Avatar member={participant} size={isTablet ? 60 : 48} />
      <AppText variant="strong" align="center" style={styles.readerText}>
        {formatMemberLabel(participant)}
      </AppText>
      <AppText variant="caption" align="center" style={styles.result}>
        {formatReaderResult(t, result)}
      </AppText>
    </View>
  );
}

/** The sections of the full summary, in order. */
export function CurtainDetails({ summary }: { summary: CurtainSummary }): ReactElement {
  const { t } = useTranslation('curtain');
  const talk = useLiveReading(({ script }) => script.chapter.talk);
  return (
    <View style={styles.sections}>
      <Section title={t('readers')}>
        <View style={styles.readers}>
          {summary.readers.map((result) => (
            <ReaderTile key={result.participant.id} result={result} />
          ))}
        </View>
      </Section>
      {summary.achievements.length > 0 && <EarnedAchievements summary={summary} />}
      <Card style={styles.talk}>
        <Section title={t('talk')}>
          <AppText variant="scripture">{talk}</AppText>
        </Section>
      </Card>
      {summary.finds.length > 0 && <FindGrid finds={summary.finds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  readers: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  reader: { flexGrow: 1, alignItems: 'center', minWidth: '25%', maxWidth: '100%' },
  readerText: { maxWidth: '100%', marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  result: { fontSize: 12 },
  talk: { backgroundColor: colors.scriptPage, borderColor: colors.gold },
});

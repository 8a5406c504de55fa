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

/** A longer list of readers comes last, so that it does not bury the question to talk about. */
const MAX_LEADING_READER_COUNT = 8;
/** The longest names that fit a quarter and a third of a phone's width. */
const MAX_NAME_LENGTHS = { quarter: 7, third: 11 };

/** With one column, the reader is a row. */
function ReaderTile({ result, columnCount }: { result: ReaderResult; columnCount: number }): ReactElement {
  const { t } = useTranslation('curtain');
  const formatMemberLabel = useMemberLabel();
  const { isTablet } = useLayout();
  const { participant } = result;
  const isRow = columnCount === 1;
  const align = isRow ? 'left' : 'center';
  return (
    <View
      accessible
      testID="reader-result"
      style={[styles.reader, isRow && styles.readerRow, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <Avatar member={participant} size={isTablet ? 60 : 48} />
      <View style={styles.readerText}>
        <AppText variant="strong" align={align}>
          {formatMemberLabel(participant)}
        </AppText>
        <AppText variant="caption" align={align} style={styles.result}>
          {formatReaderResult(t, result)}
        </AppText>
      </View>
    </View>
  );
}

function ReaderResults({ readers }: Pick<CurtainSummary, 'readers'>): ReactElement {
  const { t } = useTranslation('curtain');
  const { isTablet, isLargeText, textScale } = useLayout();
  const nameLength = Math.max(...readers.map(({ participant }) => participant.name.length)) * textScale;

  function getColumnCount(): number {
    if (isLargeText || nameLength > MAX_NAME_LENGTHS.third) return 1;
    return isTablet || nameLength <= MAX_NAME_LENGTHS.quarter ? 4 : 3;
  }

  return (
    <Section title={t('readers')}>
      <View style={styles.readers}>
        {readers.map((result) => (
          <ReaderTile key={result.participant.id} result={result} columnCount={getColumnCount()} />
        ))}
      </View>
    </Section>
  );
}

/** The sections of the full summary, in order. */
export function CurtainDetails({ summary }: { summary: CurtainSummary }): ReactElement {
  const { t } = useTranslation('curtain');
  const talk = useLiveReading(({ script }) => script.chapter.talk);
  const areReadersFirst = summary.readers.length <= MAX_LEADING_READER_COUNT;
  const readerResults = <ReaderResults readers={summary.readers} />;
  return (
    <View style={styles.sections}>
      {areReadersFirst && readerResults}
      {summary.achievements.length > 0 && <EarnedAchievements summary={summary} />}
      <Card style={styles.talk}>
        <Section title={t('talk')}>
          <AppText variant="scripture">{talk}</AppText>
        </Section>
      </Card>
      {summary.finds.length > 0 && <FindGrid finds={summary.finds} />}
      {!areReadersFirst && readerResults}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  readers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  reader: { alignItems: 'center', rowGap: spacing.xs, columnGap: spacing.md },
  readerRow: { flexDirection: 'row' },
  readerText: { flexShrink: 1, maxWidth: '100%' },
  result: { fontSize: 12 },
  talk: { backgroundColor: colors.scriptPage, borderColor: colors.gold },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useGameLabels } from '../../../hooks/useGameLabels';
import { useGameResults } from '../../../hooks/useGameQueries';
import type { Member } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { ErrorMessage } from '../../ui/StatusMessage';
import { Standings } from '../Standings';

const PAGE_SIZE = 5;

export function ResultList({
  members,
  isHiddenWhenEmpty,
}: {
  members: Member[];
  isHiddenWhenEmpty: boolean;
}): ReactElement | null {
  const { t } = useTranslation('games');
  const { labelResult } = useGameLabels(members);
  const { data: results, hasError, reload } = useGameResults();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (hasError) return <ErrorMessage onRetry={reload} />;
  if (!results?.length && isHiddenWhenEmpty) return null;
  if (!results) return <Skeleton height={120} />;

  return (
    <Section title={t('hub.results')}>
      <RowGroup>
        {results.length === 0 && (
          <Row icon="trophy-outline" title={t('hub.noResults')} subtitle={t('hub.noResultsMessage')} />
        )}
        {results.slice(0, visibleCount).map((result) => {
          const { headline, teams } = labelResult(result);
          return (
            <View key={result.id} testID="game-result" style={styles.result}>
              <View>
                <AppText variant="caption">
                  {t('hub.resultHeading', { title: t(`titles.${result.gameType}`), date: new Date(result.startedAt) })}
                </AppText>
                <AppText variant="heading">{headline}</AppText>
              </View>
              <Standings gameType={result.gameType} teams={teams} isCompact />
            </View>
          );
        })}
      </RowGroup>
      {results.length > visibleCount && (
        <Button variant="secondary" label={t('hub.moreResults')} onPress={() => setVisibleCount(visibleCount * 2)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.sm, padding: spacing.lg } });

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useGameLabels } from '../../../hooks/useGameLabels';
import { useGameResults } from '../../../hooks/useGameQueries';
import { useActiveFamily } from '../../../providers/FamilyContext';
import type { Member } from '../../../types/records';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { ErrorMessage } from '../../ui/StatusMessage';
import { Standings } from '../Standings';
import { EmptyResults } from './EmptyResults';

const PAGE_SIZE = 5;

/** The results from `offset` on. Each page loads only when the host asks for it. */
function ResultPages({ members, offset }: { members: Member[]; offset: number }): ReactElement {
  const { t } = useTranslation('games');
  const { formatDate } = useDateFormat();
  const { labelResult } = useGameLabels(members);
  // One extra result shows whether there is another page.
  const { data: results, hasError, reload } = useGameResults(PAGE_SIZE + 1, offset);
  const [isNextPageShown, setIsNextPageShown] = useState(false);
  if (hasError) return <ErrorMessage onRetry={reload} />;
  if (!results) return <Skeleton shape="row" height={56} count={2} />;
  if (results.length === 0) return <EmptyResults />;
  return (
    <>
      {results.slice(0, PAGE_SIZE).map((result) => {
        const { headline, teams } = labelResult(result);
        return (
          <Card key={result.id} testID="game-result" style={styles.result}>
            <View>
              <AppText variant="caption">
                {t('hub.resultHeading', { title: t(`titles.${result.gameType}`), date: formatDate(result.startedAt) })}
              </AppText>
              <AppText variant="heading">{headline}</AppText>
            </View>
            <Standings gameType={result.gameType} teams={teams} isCompact />
          </Card>
        );
      })}
      {isNextPageShown && <ResultPages members={members} offset={offset + PAGE_SIZE} />}
      {!isNextPageShown && results.length > PAGE_SIZE && (
        <Button variant="secondary" label={t('hub.moreResults')} onPress={() => setIsNextPageShown(true)} />
      )}
    </>
  );
}

export function ResultList({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation('games');
  const { family } = useActiveFamily();
  return (
    <Section title={t('hub.results')}>
      <ResultPages key={family.id} members={members} offset={0} />
    </Section>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.sm } });

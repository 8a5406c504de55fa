import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { returnHome } from '../../hooks/navigation';
import { useLayout } from '../../hooks/useLayout';
import { useOpenedReading } from '../../hooks/useOpenedReading';
import { LiveReadingContext } from '../../providers/liveReadingStore';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EmptyMessage, ErrorMessage } from '../ui/StatusMessage';
import { Performance } from './Performance';

export function PerformanceScreen({ sessionId }: { sessionId?: string }): ReactElement {
  const { t } = useTranslation(['stage', 'common']);
  const { height } = useLayout();
  const { data, hasError, reload } = useOpenedReading(sessionId);

  if (data && 'store' in data) {
    return (
      <LiveReadingContext value={data.store}>
        <Performance />
      </LiveReadingContext>
    );
  }
  if (!data && !hasError) {
    return (
      <Screen isScrollable={false}>
        <Skeleton shape="row" height={sizes.touchTarget} />
        <Skeleton shape="card" height={height * 0.7} />
      </Screen>
    );
  }
  return (
    <Screen isNarrow footer={<Button variant="secondary" label={t('common:screens.home')} onPress={returnHome} />}>
      {data ? (
        <EmptyMessage
          icon="book-outline"
          title={t(`refusal.${data.refusalCode}.title`)}
          message={t(`refusal.${data.refusalCode}.message`)}
          action={{ label: t('common:screens.library'), onPress: () => router.dismissTo('/library') }}
        />
      ) : (
        <ErrorMessage onRetry={reload} />
      )}
    </Screen>
  );
}

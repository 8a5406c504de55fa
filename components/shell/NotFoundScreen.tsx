import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyContext } from '../../providers/FamilyContext';
import { Screen } from '../ui/Screen';
import { EmptyMessage } from '../ui/StatusMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homePath = use(FamilyContext) ? '/' : '/setup';
  return (
    <Screen>
      <EmptyMessage
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('screens.home'), icon: 'home', onPress: () => router.dismissTo(homePath) }}
      />
    </Screen>
  );
}

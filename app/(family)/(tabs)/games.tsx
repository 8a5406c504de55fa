import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui/Screen';
import { TitleBar } from '../../../components/ui/TitleBar';

export default function GamesRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen hasTabBar header={<TitleBar title={t('screens.games')} />} />;
}

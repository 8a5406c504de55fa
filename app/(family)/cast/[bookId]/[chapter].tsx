import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/ui/Screen';
import { navigateBack, TitleBar } from '../../../../components/ui/TitleBar';

export default function CastRoute(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TitleBar title={t('appName')} onBack={navigateBack} />} />;
}

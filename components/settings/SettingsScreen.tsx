import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { DataSection } from '../backup/DataSection';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ErrorMessage } from '../ui/StatusMessage';
import { navigateBack, TitleBar } from '../ui/TitleBar';
import { TwoPane } from '../ui/TwoPane';
import { DeviceSection } from './DeviceSection';
import { FamilySection } from './FamilySection';
import { FormerMembersSection } from './FormerMembersSection';
import { GroupsSection } from './GroupsSection';
import { StreakSection } from './StreakSection';

function AllGroupsSections(): ReactElement {
  const {
    data: families,
    hasError,
    reload,
  } = useServiceQuery({ key: [], topics: ['family'], load: (services) => services.families.listFamilies() });
  if (hasError) return <ErrorMessage onRetry={reload} />;
  if (!families) return <Skeleton shape="row" height={64} count={5} />;
  return (
    <>
      <GroupsSection families={families} />
      <DataSection families={families} />
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleBar title={t('screens.settings')} onBack={navigateBack} />}>
      <TwoPane
        start={
          <>
            <FamilySection />
            <FormerMembersSection />
            <StreakSection />
          </>
        }
        end={
          <>
            <DeviceSection />
            <AllGroupsSections />
          </>
        }
      />
    </Screen>
  );
}

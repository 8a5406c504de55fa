import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { returnHome } from '../../hooks/navigation';
import { useFamilySetupForm } from '../../hooks/useFamilySetupForm';
import { navigateBack, TitleBar } from '../ui/TitleBar';
import { FamilySetupScreen } from './FamilySetupScreen';
import { LeaveGuard } from './LeaveGuard';

/** Setup for a further family. It asks before leaving with typed names. */
export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const form = useFamilySetupForm();
  const [isCreated, setIsCreated] = useState(false);
  useEffect(() => {
    if (isCreated) returnHome();
  }, [isCreated]);

  return (
    <>
      <FamilySetupScreen
        form={form}
        header={<TitleBar title={t('groups.add')} onBack={navigateBack} />}
        onCreated={() => setIsCreated(true)}
      />
      <LeaveGuard isEnabled={form.isDirty && !isCreated} />
    </>
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { returnHome } from '../../hooks/navigation';
import { useFamilySetupForm } from '../../hooks/useFamilySetupForm';
import { navigateBack, TitleBar } from '../ui/TitleBar';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FamilySetupScreen } from './FamilySetupScreen';

/** Setup for a further family. It asks before leaving with typed names. */
export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const form = useFamilySetupForm();
  const [isCreated, setIsCreated] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDirty = form.familyName !== '' || form.draft.name !== '' || form.members.length > 0;

  usePreventRemove(isDirty && !isCreated, ({ data }) => setBlockedAction(data.action));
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
      {blockedAction && (
        <DiscardChangesDialog
          isOpen
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

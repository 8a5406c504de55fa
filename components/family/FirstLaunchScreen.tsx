import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFamilyImport } from '../../hooks/useFamilyImport';
import { useFamilySetupForm } from '../../hooks/useFamilySetupForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { ImportStatus } from '../backup/ImportStatus';
import { Button } from '../ui/Button';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { FamilySetupScreen } from './FamilySetupScreen';

function FirstLaunchForm({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation('backup');
  const form = useFamilySetupForm();
  const familyImport = useFamilyImport();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // This is the only screen, so the back button would close the app with the typed names.
  useHardwareBack(form.isDirty ? () => setIsConfirmingDiscard(true) : undefined);
  return (
    <>
      <FamilySetupScreen
        form={form}
        titleAction={
          <Button
            variant="text"
            icon="download-outline"
            label={t('import.action')}
            accessibilityHint={t('import.hint')}
            onPress={familyImport.startImport}
          />
        }
        notice={<ImportStatus familyImport={familyImport} />}
      />
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

export function FirstLaunchScreen(): ReactElement {
  const [formKey, setFormKey] = useState(0);
  return <FirstLaunchForm key={formKey} onDiscard={() => setFormKey(formKey + 1)} />;
}

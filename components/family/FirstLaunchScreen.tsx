import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFamilyImport } from '../../hooks/useFamilyImport';
import { useFamilySetupForm } from '../../hooks/useFamilySetupForm';
import { ImportStatus } from '../backup/ImportStatus';
import { Button } from '../ui/Button';
import { FamilySetupScreen } from './FamilySetupScreen';

export function FirstLaunchScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const form = useFamilySetupForm();
  const familyImport = useFamilyImport();
  return (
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
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportRow } from '../components/backup/ImportRow';
import { FamilySetupScreen } from '../components/family/FamilySetupScreen';
import { RowGroup } from '../components/ui/Card';
import { useFamilySetupForm } from '../hooks/useFamilySetupForm';

export default function SetupRoute(): ReactElement {
  const { t } = useTranslation('backup');
  const form = useFamilySetupForm();
  return (
    <FamilySetupScreen form={form}>
      <RowGroup>
        <ImportRow subtitle={t('import.setupHint')} />
      </RowGroup>
    </FamilySetupScreen>
  );
}

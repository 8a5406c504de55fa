import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { isNameConfirmed } from '../../rules/names';
import type { Family } from '../../types/records';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';
import { ExportRow } from './ExportRow';

export function EraseDialog({ families, onClose }: { families: readonly Family[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['backup', 'common', 'family']);
  const { backup } = useServices();
  const { family } = useActiveFamily();
  const [typedName, setTypedName] = useState('');
  const [isErasing, setIsErasing] = useState(false);

  async function eraseAllData(): Promise<void> {
    setIsErasing(true);
    try {
      await backup.eraseAllData();
      onClose();
    } finally {
      setIsErasing(false);
    }
  }

  return (
    <Dialog
      isOpen
      title={t('erase.title')}
      message={t('erase.message')}
      onClose={onClose}
      actions={[
        {
          label: t('erase.confirm'),
          variant: 'danger',
          disabled: !isNameConfirmed(typedName, family.name),
          isBusy: isErasing,
          onPress: eraseAllData,
        },
        { label: t('common:cancel'), variant: 'secondary', disabled: isErasing, onPress: onClose },
      ]}
    >
      <RowGroup>
        {families.map(({ id, name }) => (
          <ExportRow key={id} familyId={id} title={t('export.first', { name })} />
        ))}
      </RowGroup>
      <AppText>{t('erase.prompt', { name: family.name })}</AppText>
      <TextField
        label={t('family:familyName.label')}
        value={typedName}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setTypedName}
      />
    </Dialog>
  );
}

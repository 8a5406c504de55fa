import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesContext';
import type { Member } from '../../types/records';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function RemoveMemberButton({
  member: { id, name },
  onRemoved,
}: {
  member: Member;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation(['settings', 'family', 'common']);
  const { members } = useServices();
  const [confirmationMessage, setConfirmationMessage] = useState<string>();
  const closeDialog = (): void => setConfirmationMessage(undefined);

  async function openDialog(): Promise<void> {
    const hasHistory = await members.hasHistory(id);
    setConfirmationMessage(t(hasHistory ? 'family.archiveMessage' : 'family.deleteMessage', { name }));
  }

  return (
    <>
      <Button variant="text" icon="trash-outline" label={t('family:removeMember')} onPress={openDialog} />
      <Dialog
        isOpen={confirmationMessage !== undefined}
        title={t('family.removeTitle', { name })}
        message={confirmationMessage}
        onClose={closeDialog}
        actions={[
          { label: t('family.remove'), variant: 'danger', onPress: () => members.removeMember(id).then(onRemoved) },
          { label: t('common:cancel'), variant: 'secondary', onPress: closeDialog },
        ]}
      />
    </>
  );
}

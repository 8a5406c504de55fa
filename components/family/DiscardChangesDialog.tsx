import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../ui/Dialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({ isOpen, onDiscard, onClose }: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation('family');
  return (
    <Dialog
      isOpen={isOpen}
      title={t('discard.title')}
      onClose={onClose}
      actions={[
        { label: t('discard.confirm'), variant: 'danger', onPress: onDiscard },
        { label: t('discard.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    />
  );
}

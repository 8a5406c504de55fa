import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '../../hooks/useServiceSnapshot';
import type { Session } from '../../types/records';
import { Dialog } from '../ui/Dialog';

interface AbandonReadingDialogProps {
  openSession: Session;
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Asks before another reading replaces `openSession`. Mount it to open it. */
export function AbandonReadingDialog({ openSession, onConfirm, onCancel }: AbandonReadingDialogProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const book = useBooks().find(({ bookId }) => bookId === openSession.bookId);
  const reference = t('common:chapterRef', { book: book?.title ?? openSession.bookId, chapter: openSession.chapter });
  return (
    <Dialog
      isOpen
      title={t('switchReading.title', { reference })}
      message={t('switchReading.message')}
      onClose={onCancel}
      actions={[
        { label: t('switchReading.confirm'), onPress: onConfirm },
        { label: t('common:cancel'), variant: 'secondary', onPress: onCancel },
      ]}
    />
  );
}

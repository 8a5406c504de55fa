import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCastEditor } from '../../hooks/useCastEditor';
import { useSubscribedQuery } from '../../hooks/useServiceQuery';
import { createRecastDraft, createRecastSetup } from '../../rules/casting/draft';
import type { CastingHistory } from '../../types/casting';
import type { Role } from '../../types/pack';
import type { CastSetup, Reading } from '../../types/reading';
import { DiscardChangesDialog } from '../family/DiscardChangesDialog';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ErrorMessage } from '../ui/StatusMessage';
import { Attendance } from './Attendance';
import { CastActions } from './CastActions';
import { PassageNotice } from './PassageNotice';
import { ReaderPickerSheet } from './ReaderPickerSheet';
import { RoleList } from './RoleList';
import { ShareSummary } from './ShareSummary';

interface RecastSheetProps {
  reading: Reading;
  /** Receives the argument for `recastReading`. The sheet closes once it resolves. */
  onRecast: (setup: CastSetup) => Promise<void>;
  onClose: () => void;
}

function RecastForm({
  reading,
  history,
  onRecast,
  onClose,
}: RecastSheetProps & { history: CastingHistory }): ReactElement {
  const { t } = useTranslation('casting');
  const editor = useCastEditor(reading.text, history, createRecastDraft(reading));
  const [editedRole, setEditedRole] = useState<Role | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function submitRecast(setup: CastSetup): Promise<void> {
    if (editor.isDirty) await onRecast(createRecastSetup(reading, setup));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('recast.title')}
      subtitle={t('recast.hint')}
      canSwipeToClose={!editor.isDirty}
      onClose={editor.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <Section title={t('attendance.title')}>
        <Attendance editor={editor} />
      </Section>
      <PassageNotice editor={editor} />
      <ShareSummary editor={editor} />
      <RoleList editor={editor} onSelect={setEditedRole} />
      <CastActions editor={editor} submitLabel={t('recast.confirm')} onSubmit={submitRecast} />
      {editedRole && <ReaderPickerSheet role={editedRole} editor={editor} onClose={() => setEditedRole(null)} />}
      <DiscardChangesDialog
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}

/** Edits who is present and who reads each role, from the current line on. Mount it to open it. */
export function RecastSheet(props: RecastSheetProps): ReactElement {
  const { t } = useTranslation('casting');
  const { familyId } = props.reading.session;
  const {
    data: history,
    hasError,
    reload,
  } = useSubscribedQuery({
    key: [familyId],
    topics: [],
    load: ({ reading }) => reading.getCastingHistory(familyId),
  });
  if (history) return <RecastForm {...props} history={history} />;
  return (
    <Sheet isOpen={hasError} title={t('recast.title')} onClose={props.onClose}>
      <ErrorMessage onRetry={reload} />
    </Sheet>
  );
}

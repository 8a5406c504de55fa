import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCastEditor } from '../../hooks/useCastEditor';
import { useSubscribedQuery } from '../../hooks/useServiceQuery';
import { createRecastDraft, createRecastSetup } from '../../rules/casting/draft';
import type { CastingHistory } from '../../types/casting';
import type { Role } from '../../types/pack';
import type { CastSetup, Reading } from '../../types/reading';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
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

  async function submitRecast(setup: CastSetup): Promise<void> {
    if (editor.isDirty) await onRecast(createRecastSetup(reading, setup));
    onClose();
  }

  return (
    <>
      <Section title={t('attendance.title')}>
        <Attendance editor={editor} />
      </Section>
      <PassageNotice editor={editor} />
      <ShareSummary editor={editor} />
      <RoleList editor={editor} onSelect={setEditedRole} />
      <CastActions editor={editor} submitLabel={t('recast.confirm')} onSubmit={submitRecast} />
      {editedRole && <ReaderPickerSheet role={editedRole} editor={editor} onClose={() => setEditedRole(null)} />}
    </>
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
  const fallback = hasError ? <ErrorMessage onRetry={reload} /> : <Skeleton height={120} count={5} />;
  return (
    <Sheet isOpen title={t('recast.title')} subtitle={t('recast.hint')} onClose={props.onClose}>
      {history ? <RecastForm {...props} history={history} /> : fallback}
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceWithPerformance } from '../../hooks/navigation';
import type { CastEditor } from '../../hooks/useCastEditor';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useServices } from '../../providers/ServicesContext';
import { setStartedReading } from '../../providers/startedReading';
import type { ChapterText } from '../../types/library';
import type { CastSetup } from '../../types/reading';
import type { Session } from '../../types/records';
import { AbandonReadingDialog } from '../library/AbandonReadingDialog';
import { Dialog } from '../ui/Dialog';
import { CastActions } from './CastActions';

interface SessionConflict {
  openSession: Session;
  setup: CastSetup;
}

/** Starts the reading, asking first when it would abandon an open one. */
export function StartActions({ text, editor }: { text: ChapterText; editor: CastEditor }): ReactElement {
  const { t } = useTranslation(['casting', 'common']);
  const { reading } = useServices();
  const familyId = useActiveFamily().family.id;
  const [conflict, setConflict] = useState<SessionConflict | null>(null);
  const { bookId, bookTitle, chapter } = text;
  const clearConflict = (): void => setConflict(null);

  async function startReading(setup: CastSetup): Promise<void> {
    const started = await reading.startReading({ familyId, bookId, chapter, ...setup }, { abandonOpenSession: true });
    clearConflict();
    setStartedReading(started);
    replaceWithPerformance(started.session.id);
  }

  async function requestStart(setup: CastSetup): Promise<void> {
    const openSession = await reading.getOpenSession(familyId);
    if (openSession) setConflict({ openSession, setup });
    else await startReading(setup);
  }

  function continueReading(sessionId: string): void {
    clearConflict();
    replaceWithPerformance(sessionId);
  }

  function renderConflictDialog({ openSession, setup }: SessionConflict): ReactElement {
    if (openSession.bookId !== bookId || openSession.chapter !== chapter) {
      return (
        <AbandonReadingDialog
          openSession={openSession}
          onConfirm={() => startReading(setup)}
          onCancel={clearConflict}
        />
      );
    }
    // A session cannot be resumed once its own chapter is started again.
    return (
      <Dialog
        isOpen
        title={t('restart.title', { reference: t('common:chapterRef', { book: bookTitle, chapter }) })}
        message={t('restart.message')}
        onClose={clearConflict}
        actions={[
          { label: t('restart.continue'), onPress: () => continueReading(openSession.id) },
          { label: t('restart.confirm'), variant: 'secondary', onPress: () => startReading(setup) },
          { label: t('common:cancel'), variant: 'text', onPress: clearConflict },
        ]}
      />
    );
  }

  return (
    <>
      <CastActions editor={editor} submitLabel={t('start')} onSubmit={requestStart} />
      {conflict && renderConflictDialog(conflict)}
    </>
  );
}

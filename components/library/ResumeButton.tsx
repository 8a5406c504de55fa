import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPerformance } from '../../hooks/navigation';
import { useServices } from '../../providers/ServicesContext';
import type { Session } from '../../types/records';
import { Button } from '../ui/Button';
import { AbandonReadingDialog } from './AbandonReadingDialog';

export function ResumeButton({ session, chapterTitle }: { session: Session; chapterTitle: string }): ReactElement {
  const { t } = useTranslation('library');
  const { reading } = useServices();
  const [conflictingSession, setConflictingSession] = useState<Session | null>(null);

  async function resumeSession(): Promise<void> {
    await reading.resumeReading(session.id, { abandonOpenSession: true });
    setConflictingSession(null);
    openPerformance(session.id);
  }

  async function requestResume(): Promise<void> {
    const openSession = await reading.getOpenSession(session.familyId);
    if (openSession && openSession.id !== session.id) setConflictingSession(openSession);
    else await resumeSession();
  }

  return (
    <>
      <Button
        icon="play"
        label={t('resume')}
        aria-label={t('resumeChapter', { title: chapterTitle })}
        onPress={requestResume}
      />
      {conflictingSession && (
        <AbandonReadingDialog
          openSession={conflictingSession}
          onConfirm={resumeSession}
          onCancel={() => setConflictingSession(null)}
        />
      )}
    </>
  );
}

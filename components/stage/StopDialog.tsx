import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { returnHome } from '../../hooks/navigation';
import { useToday } from '../../hooks/useToday';
import { useActiveFamily } from '../../providers/FamilyContext';
import { useLiveActions, useLiveReading } from '../../providers/liveReadingStore';
import { computeReadAloudMinutes } from '../../rules/readingTime';
import { getStopOutcome } from '../../rules/stage/stopOutcome';
import { getVisibleStreak } from '../../rules/streak';
import { RowGroup } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Row';

export function StopDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('stage');
  const { family } = useActiveFamily();
  const today = useToday();
  const { stopAtSceneEnd } = useLiveActions();
  const minutes = useLiveReading(({ script, position }) => computeReadAloudMinutes(script.lines.slice(position + 1)));

  async function stopReading(): Promise<void> {
    await stopAtSceneEnd();
    onClose();
    returnHome();
  }

  return (
    <Dialog
      isOpen
      title={t('stop.title')}
      message={t('stop.message', { count: minutes })}
      onClose={onClose}
      actions={[
        { label: t('stop.confirm'), onPress: stopReading },
        { label: t('stop.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <RowGroup>
        <Row
          icon="flame"
          title={t(`stop.${getStopOutcome(family, today)}`, { count: getVisibleStreak(family, today) })}
        />
      </RowGroup>
    </Dialog>
  );
}

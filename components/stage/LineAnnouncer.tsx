import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { ANNOUNCED_LIVE_REGION, useAnnouncement } from '../../hooks/useAnnouncement';
import { selectCurrentLine, useLiveReading, useLiveReadingStore } from '../../providers/liveReadingStore';
import { useServices } from '../../providers/ServicesContext';
import { concealSensitiveLine } from '../../rules/stage/stageScript';
import type { Find } from '../../types/reading';
import { formatSpeaker } from './lineLabels';

/** Not in the toast, which the TV shows too. */
function useFindAnnouncements(): void {
  const { t } = useTranslation('stage');
  const { accessibility } = useServices().adapters;
  const store = useLiveReadingStore();
  useEffect(() => {
    function announceFinds(finds: Find[]): void {
      for (const { itemType, name } of finds) accessibility.announce(t(`toast.${itemType}`, { name }));
    }
    announceFinds(store.getState().toastFinds);
    return store.subscribe(({ toastFinds }, previousState) =>
      announceFinds(toastFinds.filter((find) => !previousState.toastFinds.includes(find))),
    );
  }, [accessibility, store, t]);
}

interface AnnouncementProps {
  /** Leaves out the words of a sensitive line. */
  isConcealing?: boolean;
}

function Announcements({ isConcealing }: AnnouncementProps): null {
  const { t } = useTranslation('stage');
  const currentLine = useLiveReading(selectCurrentLine);
  const line = isConcealing ? concealSensitiveLine(currentLine) : currentLine;
  useAnnouncement(t('announcement', { speaker: formatSpeaker(t, line), text: line.text }), line.lineIndex);
  useFindAnnouncements();
  return null;
}

/** Wraps the current line, and tells a screen reader each new line, its reader and its finds. */
export function LineAnnouncer({ isConcealing, children, ...viewProps }: ViewProps & AnnouncementProps): ReactElement {
  return (
    <View {...viewProps} aria-atomic aria-live={ANNOUNCED_LIVE_REGION}>
      <Announcements isConcealing={isConcealing} />
      {children}
    </View>
  );
}

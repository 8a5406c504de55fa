import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { ANNOUNCED_LIVE_REGION } from '../../hooks/useAnnouncement';
import { selectPaintedLine, useLiveReadingStore, type LiveReadingState } from '../../providers/liveReadingStore';
import { useServices } from '../../providers/ServicesContext';
import { concealSensitiveLine } from '../../rules/stage/stageScript';
import type { Find } from '../../types/reading';
import { formatSpeaker } from './lineLabels';

interface Announcement {
  lineIndex: number;
  message: string;
  finds: Find[];
}

/** Waits for each move to be painted, so that the finds of a quick write never precede their line. */
function useLineAnnouncements(isConcealing: boolean): void {
  const { t } = useTranslation('stage');
  const { accessibility } = useServices().adapters;
  const store = useLiveReadingStore();
  const lastAnnouncement = useRef<Announcement>(null);

  useEffect(() => {
    function announceChanges(state: LiveReadingState): void {
      if (state.painted.position !== state.position) return;
      const line = isConcealing ? concealSensitiveLine(selectPaintedLine(state)) : selectPaintedLine(state);
      const message = t('announcement', { speaker: formatSpeaker(t, line), text: line.text });
      const previous = lastAnnouncement.current;
      lastAnnouncement.current = { lineIndex: line.lineIndex, message, finds: state.toastFinds };

      if (line.lineIndex !== previous?.lineIndex || message !== previous.message) accessibility.announce(message);
      for (const find of state.toastFinds) {
        if (!previous?.finds.includes(find)) accessibility.announce(t(`toast.${find.itemType}`, { name: find.name }));
      }
    }
    announceChanges(store.getState());
    return store.subscribe(announceChanges);
  }, [accessibility, isConcealing, store, t]);
}

interface LineAnnouncerProps extends ViewProps {
  /** Leaves out the words of a sensitive line. */
  isConcealing?: boolean;
}

/** Wraps the current line, and tells a screen reader each new line, its reader and its finds. */
export function LineAnnouncer({ isConcealing = false, ...viewProps }: LineAnnouncerProps): ReactElement {
  useLineAnnouncements(isConcealing);
  return <View {...viewProps} aria-atomic aria-live={ANNOUNCED_LIVE_REGION} />;
}

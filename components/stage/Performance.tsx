import { StatusBar } from 'expo-status-bar';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useAudienceView, useIsDisplayConnected } from '../../hooks/useAudienceView';
import {
  useAutomaticTvMode,
  useLandscapeLock,
  useLineKeys,
  usePaintTracking,
  useReadingLifecycle,
} from '../../hooks/usePerformanceEffects';
import { useLiveReading, useLiveReadingStore } from '../../providers/liveReadingStore';
import { CurtainCall } from '../curtain/CurtainCall';
import { CurtainTransition } from '../curtain/CurtainTransition';
import { AudienceReading } from '../tv/AudienceReading';
import { SplitLayout } from '../tv/SplitLayout';
import { TvHelpSheet } from '../tv/TvHelpSheet';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';
import { DeviceLayout } from './DeviceLayout';
import { OpenOverlayContext, type StageOverlay } from './overlayContext';
import { ReadingMenu } from './ReadingMenu';
import { StopDialog } from './StopDialog';

export const Performance = memo(function Performance(): ReactElement {
  const store = useLiveReadingStore();
  const isTvMode = useLiveReading((state) => state.isTvMode);
  const isCurtainClosed = useLiveReading((state) => state.isCurtainClosed);
  const isDisplayConnected = useIsDisplayConnected();
  const isSplit = isTvMode && !isDisplayConnected;
  const [overlay, setOverlay] = useState<StageOverlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  useReadingLifecycle();
  usePaintTracking();
  useAutomaticTvMode();
  useLandscapeLock(isSplit);
  useLineKeys(overlay === null);
  useAudienceView(useMemo(() => (isTvMode ? <AudienceReading store={store} /> : null), [isTvMode, store]));

  return (
    <OpenOverlayContext value={setOverlay}>
      {(isSplit || isCurtainClosed) && <StatusBar style="light" />}
      <CurtainTransition renderSummary={(summary) => <CurtainCall summary={summary} />}>
        {isSplit ? <SplitLayout /> : <DeviceLayout isPromptBook={isTvMode} />}
      </CurtainTransition>
      {overlay?.kind === 'menu' && <ReadingMenu onClose={closeOverlay} />}
      {overlay?.kind === 'tvHelp' && <TvHelpSheet onClose={closeOverlay} />}
      {overlay?.kind === 'stop' && <StopDialog onClose={closeOverlay} />}
      {overlay?.kind === 'definition' && (
        <Sheet isOpen title={overlay.entry.word} subtitle={overlay.entry.say} onClose={closeOverlay}>
          <AppText variant="scripture">{overlay.entry.meaning}</AppText>
        </Sheet>
      )}
    </OpenOverlayContext>
  );
});

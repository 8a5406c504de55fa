import type { ReactElement } from 'react';
import {
  LiveReadingContext,
  selectCurrentLine,
  useLiveReading,
  type LiveReadingStore,
} from '../../providers/liveReadingStore';
import { concealSensitiveLine } from '../../rules/stage/stageScript';
import { CurtainTransition } from '../curtain/CurtainTransition';
import { TvCurtain } from './TvCurtain';
import { TvStage } from './TvStage';

function AudienceStage(): ReactElement {
  return <TvStage line={concealSensitiveLine(useLiveReading(selectCurrentLine))} />;
}

/** A reading on the external display. */
export function AudienceReading({ store }: { store: LiveReadingStore }): ReactElement {
  return (
    <LiveReadingContext value={store}>
      <CurtainTransition renderSummary={(summary) => <TvCurtain summary={summary} />}>
        <AudienceStage />
      </CurtainTransition>
    </LiveReadingContext>
  );
}

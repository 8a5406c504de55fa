import type { ReactElement } from 'react';
import { LiveReadingContext, type LiveReadingStore } from '../../providers/liveReadingStore';
import { CurtainTransition } from '../curtain/CurtainTransition';
import { TvCurtain } from './TvCurtain';
import { TvStage } from './TvStage';

/** A reading on the external display. */
export function AudienceReading({ store }: { store: LiveReadingStore }): ReactElement {
  return (
    <LiveReadingContext value={store}>
      <CurtainTransition renderSummary={(summary) => <TvCurtain summary={summary} />}>
        <TvStage />
      </CurtainTransition>
    </LiveReadingContext>
  );
}

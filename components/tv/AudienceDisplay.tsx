import { useEffect, type ReactElement } from 'react';
import { useAudienceStore } from '../../providers/audienceStore';
import { ServicesContext, useServices } from '../../providers/ServicesContext';
import { AudienceErrorBoundary } from './AudienceErrorBoundary';
import { IdleCard } from './IdleCard';
import { TvSurface } from './TvSurface';

function AudienceView(): ReactElement {
  const view = useAudienceStore(({ views }) => views.at(-1));
  return <TvSurface>{view ? <AudienceErrorBoundary view={view} /> : <IdleCard />}</TvSurface>;
}

/** Registers the external display's React root. It renders nothing on the device. */
export function AudienceDisplay(): null {
  const services = useServices();
  useEffect(() => {
    services.adapters.display.registerRoot(() => (
      <ServicesContext value={services}>
        <AudienceView />
      </ServicesContext>
    ));
  }, [services]);
  return null;
}

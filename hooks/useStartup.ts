import { useEffect, useState } from 'react';
import { useTextScaleStore } from '../providers/textScaleStore';
import { createServices } from '../services/createServices';
import { hasErrorCode } from '../services/serviceError';
import type { Adapters } from '../types/adapters';
import type { Services } from '../types/services';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; reason: 'databaseUnavailable' | 'databaseTooNew' };

function syncTextScale({ events, settings }: Services): void {
  const copyTextScale = (): void => useTextScaleStore.setState({ textScale: settings.getSettings().textScale });
  copyTextScale();
  events.subscribe(['settings'], copyTextScale);
}

async function startServices(adapters: Adapters): Promise<StartupState> {
  try {
    const services = await createServices(adapters);
    syncTextScale(services);
    return { status: 'ready', services };
  } catch (error) {
    console.warn('Startup failed', error);
    return {
      status: 'failed',
      reason: hasErrorCode(error, 'databaseTooNew') ? 'databaseTooNew' : 'databaseUnavailable',
    };
  }
}

// Android remounts the root when it recreates the activity. A second set of services would share the database
// connection without sharing its queue, and delete the files of an install that the first is still running.
let startup: Promise<StartupState> | undefined;

/** Creates the services once. They stay open until the process exits. */
export function useStartup(adapters: Adapters): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  useEffect(() => {
    startup ??= startServices(adapters);
    void startup.then(setState);
  }, [adapters]);
  return state;
}

import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../providers/ServicesContext';
import type { BookPack } from '../types/library';
import type { Settings } from '../types/records';
import type { ChangeTopic, Services } from '../types/services';

/** `getSnapshot` must return the same value until `topic` is emitted. */
export function useServiceSnapshot<Value>(topic: ChangeTopic, getSnapshot: (services: Services) => Value): Value {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => services.events.subscribe([topic], listener),
    [services, topic],
  );
  return useSyncExternalStore(subscribe, () => getSnapshot(services));
}

export function useBooks(): BookPack[] {
  return useServiceSnapshot('books', ({ library }) => library.listBooks());
}

export function useSettings(): Settings {
  return useServiceSnapshot('settings', ({ settings }) => settings.getSettings());
}

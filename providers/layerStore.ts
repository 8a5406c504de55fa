import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The root window and the open modals, from bottom to top. */
const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** Registers the calling component as a layer, and returns true while a later one is mounted. */
export function useIsLayerCovered(): boolean {
  const layerId = useId();
  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () => useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId]);
  return useLayerStore(({ layerIds }) => layerIds.slice(0, -1).includes(layerId));
}

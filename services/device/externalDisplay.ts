import { AppRegistry } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { getExternalDisplayModule } from '../../modules/external-display';
import type { DisplayAdapter } from '../../types/display';

const ROOT_NAME = 'externalDisplay';

/** The display attached by cable, AirPlay or Cast. It never connects in a build without the native module. */
export function createExternalDisplay(): DisplayAdapter {
  const nativeModule = getExternalDisplayModule();
  const connectionStore = createStore<boolean>(() => false);
  nativeModule?.addListener('onConnectionChange', ({ isConnected }) => connectionStore.setState(isConnected));

  return {
    isConnected: connectionStore.getState,
    subscribe: connectionStore.subscribe,
    registerRoot(component): void {
      AppRegistry.registerComponent(ROOT_NAME, () => component);
      void nativeModule?.startPresenting(ROOT_NAME);
    },
  };
}

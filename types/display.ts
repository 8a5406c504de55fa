import type { ComponentType } from 'react';

/** An external display: a cable, AirPlay or Cast screen on a device, a second window in a browser. */
export interface DisplayAdapter {
  isConnected(): boolean;
  /** Calls `listener` on each connect and disconnect. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
  /**
   * Registers the component that fills the display while one is connected. It mounts as a separate React
   * root, so it shares stores with the app but no context.
   */
  registerRoot(component: ComponentType): void;
  /** Present only where the app can open a display itself; a device connects through its system settings. */
  openDisplay?: () => void;
}

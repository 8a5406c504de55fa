import type { ComponentType } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { createStore } from 'zustand/vanilla';

import type { DisplayAdapter } from '../../types/display';
import { createStyleSheetMirror } from './styleSheetMirror';

const WINDOW_FEATURES = 'popup,width=1280,height=720';

interface Connection {
  displayWindow: Window;
  reactRoot: Root;
}

function createContainer(displayWindow: Window): HTMLElement {
  const displayDocument = displayWindow.document;
  // A blank window is in quirks mode until a doctype is parsed.
  displayDocument.write('<!doctype html><title>Tentlight TV</title><body>');
  displayDocument.close();
  displayDocument.documentElement.lang = document.documentElement.lang;
  const container = displayDocument.createElement('main');
  container.style.cssText = 'position: fixed; inset: 0; display: flex; flex-direction: column';
  displayDocument.body.append(container);
  return container;
}

/**
 * react-native-web inserts its CSS rules into the opener, and measures `onLayout` with the opener's ResizeObserver,
 * which runs only in the opener's frames. Each change to `displayWindow` therefore copies the rules and requests a frame.
 */
function synchronizeWithOpener(displayWindow: Window): void {
  const copyStyleSheets = createStyleSheetMirror(displayWindow);
  const requestOpenerFrame = (): void => void window.requestAnimationFrame(() => undefined);
  const { body, fonts } = displayWindow.document;

  copyStyleSheets();
  new MutationObserver(copyStyleSheets).observe(body, { subtree: true, childList: true });
  new MutationObserver(requestOpenerFrame).observe(body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  displayWindow.addEventListener('resize', requestOpenerFrame);
  fonts.addEventListener('loadingdone', requestOpenerFrame);
}

/** A browser window as the external display: opening it is a connect, and closing it a disconnect. */
export function createSecondWindowDisplay(): DisplayAdapter {
  const connectionStore = createStore<Connection | null>(() => null);
  let RootComponent: ComponentType | null = null;

  function renderRoot(): void {
    connectionStore.getState()?.reactRoot.render(RootComponent && <RootComponent />);
  }

  function closeDisplay(): void {
    const connection = connectionStore.getState();
    if (!connection) return;
    connectionStore.setState(null);
    connection.reactRoot.unmount();
    connection.displayWindow.close();
  }

  function openDisplay(): void {
    const connection = connectionStore.getState();
    if (connection) {
      connection.displayWindow.focus();
      return;
    }
    const displayWindow = window.open('', '_blank', WINDOW_FEATURES);
    // The browser tells the user itself when it blocks a pop-up.
    if (!displayWindow) return;
    const reactRoot = createRoot(createContainer(displayWindow));
    synchronizeWithOpener(displayWindow);
    displayWindow.addEventListener('pagehide', closeDisplay);
    connectionStore.setState({ displayWindow, reactRoot });
    renderRoot();
  }

  window.addEventListener('pagehide', closeDisplay);

  return {
    isConnected: () => connectionStore.getState() !== null,
    subscribe: connectionStore.subscribe,
    registerRoot(component): void {
      RootComponent = component;
      renderRoot();
    },
    openDisplay,
  };
}

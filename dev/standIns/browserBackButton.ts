import { router } from 'expo-router';
import type { BackButtonAdapter } from '../../types/adapters';

declare global {
  interface Window {
    /** Acts as Android's back button. Returns false when Android would leave the app. */
    pressBackButton(): boolean;
  }
}

const isModalOpen = (): boolean => document.querySelector('[aria-modal]') !== null;

/** Escape calls the latest listener, but does not navigate. */
export function createBrowserBackButton(): BackButtonAdapter {
  const listeners: (() => void)[] = [];

  // In the capture phase, so that it runs before a modal closes on the same event.
  document.addEventListener(
    'keyup',
    ({ key }) => {
      if (key === 'Escape' && !isModalOpen()) listeners.at(-1)?.();
    },
    { capture: true },
  );

  // Android's order: the top modal, the listeners from the latest, then the router's own listener.
  window.pressBackButton = () => {
    if (isModalOpen() || listeners.length > 0)
      document.body.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }));
    else if (router.canGoBack()) router.back();
    else return false;
    return true;
  };

  return {
    subscribe(onBack) {
      listeners.push(onBack);
      return () => void listeners.splice(listeners.lastIndexOf(onBack), 1);
    },
  };
}

import { AccessibilityInfo } from 'react-native';
import type { AccessibilityAdapter, FocusTarget } from '../../types/adapters';

/** The system moves the screen reader's focus itself when a screen or a modal has finished its transition. */
export const FOCUS_DELAY_MS = 600;

/** A focus move interrupts speech, so announcements wait for a pending one. */
export function createDeviceAccessibility(): AccessibilityAdapter {
  const pendingMessages = new Set<string>();
  let pendingTarget: FocusTarget | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flushRequests(): void {
    const control = pendingTarget?.nearestControl;
    if (control?.isConnected) AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
    // Without `queue`, VoiceOver would cut a line short to announce its find.
    for (const message of pendingMessages)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    pendingTarget = undefined;
    pendingMessages.clear();
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(flushRequests, delayMs);
  }

  return {
    announce(message) {
      pendingMessages.add(message);
      if (!pendingTarget) scheduleFlush(0);
    },
    moveFocus(target) {
      pendingTarget = target;
      scheduleFlush(FOCUS_DELAY_MS);
    },
  };
}

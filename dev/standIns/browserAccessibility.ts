import { colors } from '../../constants/theme';
import type { AccessibilityAdapter } from '../../types/adapters';

declare global {
  interface Window {
    /** The latest messages that a device would have spoken. A browser's screen reader follows the live regions. */
    announcements: string[];
  }
}

const MAX_ANNOUNCEMENT_COUNT = 100;

/** A device draws its own ring. A browser's lies under a control's children, and merges with a dark control. */
const FOCUS_RING_RULE = `[role][tabindex='0']:focus-visible::after {
  content: ''; position: absolute; inset: 0; z-index: 1; border-radius: inherit; pointer-events: none;
  box-shadow: inset 0 0 0 2px ${colors.night}, inset 0 0 0 4px ${colors.card};
}`;

/** A device activates every control with both keys. react-native-web leaves these out. */
const UNHANDLED_ROLES_BY_KEY: Partial<Record<string, string[]>> = {
  ' ': ['checkbox', 'radio', 'switch', 'tab'],
  Enter: ['link'],
};

function activateControl(event: KeyboardEvent): void {
  const element = event.target as HTMLElement;
  if (!UNHANDLED_ROLES_BY_KEY[event.key]?.includes(element.role ?? '')) return;
  event.preventDefault();
  event.stopPropagation();
  if (!event.repeat) element.click();
}

let focusedContainer: HTMLElement | undefined;

/** Tab then continues at the container's first control, and no control takes an Enter that was meant for another. */
function focusContainer(container: HTMLElement): void {
  focusedContainer = container;
  container.tabIndex = -1;
  container.style.outline = 'none';
  container.onblur = () => {
    if (document.activeElement !== container) container.removeAttribute('tabindex');
  };
  container.focus({ preventScroll: true });
}

function focusElement(element: HTMLElement): void {
  if (element.matches(':disabled') && element.parentElement) focusElement(element.parentElement);
  else if (element.matches('button, [tabindex]')) element.focus({ preventScroll: true });
  else focusContainer(element);
}

function isVisibleControlFocused(): boolean {
  const element = document.activeElement;
  if (!element || element === document.body || element === focusedContainer) return false;
  return element.checkVisibility({ visibilityProperty: true });
}

/** A device keeps the focus on a control that becomes disabled. A browser drops it. */
function keepFocusNearDisabledControls(): void {
  let focusedElement: HTMLElement | undefined;
  document.addEventListener('focusin', ({ target }) => (focusedElement = target as HTMLElement));
  new MutationObserver(() => {
    if (focusedElement?.matches(':disabled')) focusElement(focusedElement);
  }).observe(document.body, { subtree: true, attributeFilter: ['disabled'] });
}

/** Moves the keyboard focus, which a browser's screen reader follows, and gives the keys their behavior on a device. */
export function createBrowserAccessibility(): AccessibilityAdapter {
  document.addEventListener('keydown', activateControl, { capture: true });
  keepFocusNearDisabledControls();
  document.head.append(Object.assign(document.createElement('style'), { textContent: FOCUS_RING_RULE }));

  window.announcements = [];
  return {
    announce(message) {
      window.announcements = [...window.announcements, message].slice(-MAX_ANNOUNCEMENT_COUNT);
    },
    moveFocus({ view }) {
      if (!isVisibleControlFocused()) focusElement(view as unknown as HTMLElement);
    },
  };
}

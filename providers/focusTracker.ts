import type { HostInstance } from 'react-native';
import type { FocusTarget } from '../types/adapters';

/** A screen, an overlay, or a part of a screen that replaces another. */
export interface FocusScopeOptions {
  view: HostInstance;
  /** When false, the scope takes the focus only if it was lost. */
  autoFocus: boolean;
  moveFocus(target: FocusTarget): void;
}

export interface FocusTracker {
  /** The ref callback of every control. */
  trackControl(control: HostInstance | null): void;
  /** Call it when a control is pressed or takes the keyboard focus: React Native reports no screen reader focus. */
  recordFocus(control: HostInstance): void;
  /** Returns the function that deactivates the scope. */
  activateScope(scope: FocusScopeOptions): () => void;
}

/** `view`, then its ancestors. */
function listPath(view: HostInstance | null): HostInstance[] {
  return view ? [view, ...listPath(view.parentElement as HostInstance | null)] : [];
}

/** Moves the focus into a new scope, back to the control that opened it, and near a control that has unmounted. */
export function createFocusTracker(): FocusTracker {
  const controls = new WeakSet<HostInstance>();
  /** By scope view: the path of the control that last had the focus in it. */
  const lastPaths = new WeakMap<HostInstance, HostInstance[]>();
  /** From bottom to top. */
  let activeScopes: FocusScopeOptions[] = [];
  let focusedPath: HostInstance[] = [];
  let isMovePending = false;

  function findFirstControl(views: HostInstance[]): HostInstance | undefined {
    for (const view of views) {
      const control = controls.has(view) ? view : findFirstControl(Array.from(view.children) as HostInstance[]);
      if (control) return control;
    }
  }

  /** The move stays pending while no scope is active, as between two screens. */
  function flushMove(): void {
    const scope = activeScopes.findLast(({ view }) => view.isConnected);
    if (!isMovePending || !scope) return;
    isMovePending = false;
    focusedPath = listPath(lastPaths.get(scope.view)?.find((view) => view.isConnected) ?? scope.view);
    const pathInScope = focusedPath.slice(0, focusedPath.indexOf(scope.view) + 1);
    scope.moveFocus({ view: focusedPath[0], nearestControl: findFirstControl(pathInScope) });
  }

  /** Waits for the end of the commit, which may change several scopes. */
  function requestMove(): void {
    isMovePending = true;
    queueMicrotask(flushMove);
  }

  let isCheckQueued = false;
  function checkFocusedView(): void {
    isCheckQueued = false;
    if (focusedPath[0]?.isConnected === false) requestMove();
  }

  return {
    trackControl(control) {
      if (control) {
        controls.add(control);
      } else if (!isCheckQueued) {
        isCheckQueued = true;
        queueMicrotask(checkFocusedView);
      }
    },
    recordFocus(control) {
      if (!controls.has(control)) return;
      focusedPath = listPath(control);
      const scopeView = focusedPath.find((view) => activeScopes.some((scope) => scope.view === view));
      if (scopeView) lastPaths.set(scopeView, focusedPath);
    },
    activateScope(scope) {
      // React activates a child before its parent.
      const childIndex = activeScopes.findIndex(({ view }) => listPath(view).includes(scope.view));
      activeScopes.splice(childIndex === -1 ? activeScopes.length : childIndex, 0, scope);
      if (scope.autoFocus || isMovePending) requestMove();
      return () => {
        activeScopes = activeScopes.filter((activeScope) => activeScope !== scope);
        if (focusedPath.includes(scope.view)) requestMove();
      };
    },
  };
}

export const focusTracker = createFocusTracker();

import { setImmediate as waitForCommit } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import { createFocusTracker } from '../../providers/focusTracker';

/** The part of React Native's node API that the tracker reads. */
class TestView {
  children = [];
  isConnected = true;

  constructor(public parentElement = null) {
    parentElement?.children.push(this);
  }

  remove() {
    for (const child of [...this.children]) child.remove();
    this.parentElement?.children.splice(this.parentElement.children.indexOf(this), 1);
    this.parentElement = null;
    this.isConnected = false;
    tracker.trackControl(null);
  }
}

let tracker;
let moveFocus;

beforeEach(() => {
  tracker = createFocusTracker();
  moveFocus = vi.fn();
});

function mountControl(parent) {
  const control = new TestView(parent);
  tracker.trackControl(control);
  return control;
}

function activateScope(view, autoFocus = true) {
  return tracker.activateScope({ view, autoFocus, moveFocus });
}

/** Shows a screen with a header and a row, and presses the row's control. */
async function pressRowControl() {
  const screen = new TestView();
  const headerControl = mountControl(screen);
  const row = new TestView(screen);
  const rowControl = mountControl(row);
  const deactivateScreen = activateScope(screen);
  await waitForCommit();
  tracker.recordFocus(rowControl);
  moveFocus.mockClear();
  return { screen, headerControl, row, rowControl, deactivateScreen };
}

async function expectFocusTarget(view, nearestControl) {
  await waitForCommit();
  expect(moveFocus.mock.lastCall[0].view).toBe(view);
  expect(moveFocus.mock.lastCall[0].nearestControl).toBe(nearestControl);
}

async function expectNoMove() {
  await waitForCommit();
  expect(moveFocus).not.toHaveBeenCalled();
}

it('moves to the first control of a new scope', async () => {
  const screen = new TestView();
  const firstControl = mountControl(new TestView(screen));
  mountControl(screen);
  activateScope(screen);
  await expectFocusTarget(screen, firstControl);
});

it('returns to the control that opened an overlay', async () => {
  const { rowControl } = await pressRowControl();
  const deactivateOverlay = activateScope(new TestView());
  await waitForCommit();
  deactivateOverlay();
  await expectFocusTarget(rowControl, rowControl);
});

it('returns to the control that left a tab, when the tab is shown in a later commit', async () => {
  const { screen, rowControl, deactivateScreen } = await pressRowControl();
  deactivateScreen();
  await waitForCommit();
  activateScope(screen, false);
  await expectFocusTarget(rowControl, rowControl);
});

it('stays on the tab bar when it switches tabs', async () => {
  const { deactivateScreen } = await pressRowControl();
  tracker.recordFocus(mountControl(new TestView()));
  deactivateScreen();
  activateScope(new TestView(), false);
  await expectNoMove();
});

it('moves to a sibling of a focused control that unmounts', async () => {
  const { row, rowControl } = await pressRowControl();
  const siblingControl = mountControl(row);
  rowControl.remove();
  await expectFocusTarget(row, siblingControl);
});

it('searches the ancestors when an unmounted control has no sibling', async () => {
  const { headerControl, row, rowControl } = await pressRowControl();
  rowControl.remove();
  await expectFocusTarget(row, headerControl);
});

it('stays when another control unmounts', async () => {
  const { headerControl } = await pressRowControl();
  headerControl.remove();
  await expectNoMove();
});

it('prefers an overlay to the screen that activates after it', async () => {
  const screen = new TestView();
  const overlay = new TestView(screen);
  const overlayControl = mountControl(overlay);
  activateScope(overlay);
  activateScope(screen);
  await expectFocusTarget(overlay, overlayControl);
});

import { requireOptionalNativeModule } from 'expo';
import { EventEmitter } from 'node:events';
import { AppRegistry } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createSecondWindowDisplay } from '../../dev/standIns/secondWindow';
import { createExternalDisplay } from '../../services/device/externalDisplay';

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }));
vi.mock('react-native', () => ({ AppRegistry: { registerComponent: vi.fn() } }));
vi.mock('react-dom/client', () => ({ createRoot: () => ({ render() {}, unmount() {} }) }));
vi.mock('../../dev/standIns/styleSheetMirror', () => ({ createStyleSheetMirror: () => () => {} }));

const Stage = () => null;
let nativeModule;

function emitConnection(isConnected) {
  nativeModule.emit('onConnectionChange', { isConnected });
}

beforeEach(() => {
  vi.resetAllMocks();
  nativeModule = Object.assign(new EventEmitter(), { startPresenting: vi.fn() });
  vi.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
});

function createDeviceFixture() {
  return { display: createExternalDisplay(), setConnected: emitConnection };
}

function createBrowserFixture() {
  const document = {
    write() {},
    close() {},
    documentElement: {},
    fonts: new EventTarget(),
    body: { append() {} },
    createElement: () => ({ style: {} }),
  };
  const displayWindow = Object.assign(new EventTarget(), { document, focus() {}, close() {} });
  vi.stubGlobal('document', document);
  vi.stubGlobal(
    'MutationObserver',
    class {
      observe() {}
    },
  );
  vi.stubGlobal('window', { open: () => displayWindow, addEventListener() {}, requestAnimationFrame() {} });
  const display = createSecondWindowDisplay();
  const setConnected = (isConnected) =>
    isConnected ? display.openDisplay() : displayWindow.dispatchEvent(new Event('pagehide'));
  return { display, setConnected };
}

describe.each([
  ['device', createDeviceFixture],
  ['browser', createBrowserFixture],
])('the %s display adapter', (_, createFixture) => {
  test('notifies a subscriber of each connect and disconnect', () => {
    const { display, setConnected } = createFixture();
    const states = [];
    display.subscribe(() => states.push(display.isConnected()));
    [true, false, true].forEach(setConnected);
    expect(states).toEqual([true, false, true]);
  });

  test('ignores an event that repeats the current state', () => {
    const { display, setConnected } = createFixture();
    const listener = vi.fn();
    display.subscribe(listener);
    [false, true, true].forEach(setConnected);
    expect(listener).toHaveBeenCalledOnce();
  });

  test('does not notify after unsubscribing', () => {
    const { display, setConnected } = createFixture();
    const listener = vi.fn();
    const unsubscribe = display.subscribe(listener);
    unsubscribe();
    setConnected(true);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('reports a display that is attached at launch', () => {
  nativeModule.startPresenting.mockImplementation(() => emitConnection(true));
  const display = createExternalDisplay();
  display.registerRoot(Stage);
  expect(display.isConnected()).toBe(true);
});

test('registers the component before the native module mounts it', () => {
  const providers = new Map();
  vi.mocked(AppRegistry.registerComponent).mockImplementation((name, provider) => providers.set(name, provider));
  nativeModule.startPresenting.mockImplementation((rootName) => providers.get(rootName)());
  createExternalDisplay().registerRoot(Stage);
  expect(nativeModule.startPresenting).toHaveReturnedWith(Stage);
});

test('stays disconnected in a build without the native module', () => {
  vi.mocked(requireOptionalNativeModule).mockReturnValue(null);
  const display = createExternalDisplay();
  display.registerRoot(Stage);
  expect(display.isConnected()).toBe(false);
});

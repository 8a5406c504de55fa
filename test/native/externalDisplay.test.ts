import { requireOptionalNativeModule } from 'expo';
import { EventEmitter } from 'node:events';
import { AppRegistry } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { createExternalDisplay } from '../../services/device/externalDisplay';

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }));
vi.mock('react-native', () => ({ AppRegistry: { registerComponent: vi.fn() } }));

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

test('notifies a subscriber of each connect and disconnect', () => {
  const display = createExternalDisplay();
  const states = [];
  display.subscribe(() => states.push(display.isConnected()));
  [true, false, true].forEach(emitConnection);
  expect(states).toEqual([true, false, true]);
});

test('ignores an event that repeats the current state', () => {
  const listener = vi.fn();
  createExternalDisplay().subscribe(listener);
  [false, true, true].forEach(emitConnection);
  expect(listener).toHaveBeenCalledOnce();
});

test('does not notify after unsubscribing', () => {
  const listener = vi.fn();
  const unsubscribe = createExternalDisplay().subscribe(listener);
  unsubscribe();
  emitConnection(true);
  expect(listener).not.toHaveBeenCalled();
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

import { BackHandler } from 'react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createDeviceAccessibility, FOCUS_DELAY_MS } from '../../services/device/deviceAccessibility';
import { deviceBackButton } from '../../services/device/deviceBackButton';

const recordNativeCall = vi.hoisted(() => vi.fn());

vi.mock('react-native', () => ({
  AccessibilityInfo: {
    announceForAccessibilityWithOptions: recordNativeCall,
    sendAccessibilityEvent: recordNativeCall,
  },
  BackHandler: { addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));

beforeEach(() => void vi.clearAllMocks().useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('accessibility', () => {
  const createTarget = (name) => ({ view: {}, nearestControl: { name, isConnected: true } });

  it('queues announcements in order, so that none interrupts another', () => {
    const { announce } = createDeviceAccessibility();
    announce('line');
    announce('find');
    vi.advanceTimersByTime(0);
    expect(recordNativeCall.mock.calls).toEqual([
      ['line', { queue: true }],
      ['find', { queue: true }],
    ]);
  });

  it('speaks a message once when two views announce it together', () => {
    const { announce } = createDeviceAccessibility();
    announce('offline');
    announce('offline');
    vi.runAllTimers();
    expect(recordNativeCall).toHaveBeenCalledOnce();
  });

  it('waits for the transition, moves the focus, and then announces', () => {
    const { announce, moveFocus } = createDeviceAccessibility();
    const target = createTarget('exit');
    announce('line');
    moveFocus(target);
    vi.advanceTimersByTime(FOCUS_DELAY_MS - 1);
    expect(recordNativeCall).not.toHaveBeenCalled();
    vi.advanceTimersByTime(1);
    expect(recordNativeCall.mock.calls).toEqual([
      [target.nearestControl, 'focus'],
      ['line', { queue: true }],
    ]);
  });

  it('focuses only the latest target', () => {
    const { moveFocus } = createDeviceAccessibility();
    const latestTarget = createTarget('latest');
    moveFocus(createTarget('earlier'));
    moveFocus(latestTarget);
    vi.runAllTimers();
    expect(recordNativeCall.mock.calls).toEqual([[latestTarget.nearestControl, 'focus']]);
  });

  it('does not focus a control that unmounted during the transition', () => {
    const target = createTarget('close');
    createDeviceAccessibility().moveFocus(target);
    target.nearestControl.isConnected = false;
    vi.runAllTimers();
    expect(recordNativeCall).not.toHaveBeenCalled();
  });
});

describe('back button', () => {
  it('consumes the press, which would otherwise navigate', () => {
    const onBack = vi.fn();
    deviceBackButton.subscribe(onBack);
    const [eventName, handlePress] = BackHandler.addEventListener.mock.lastCall;
    expect(eventName).toBe('hardwareBackPress');
    expect(handlePress()).toBe(true);
    expect(onBack).toHaveBeenCalledOnce();
  });

  it('removes its listener', () => {
    const unsubscribe = deviceBackButton.subscribe(vi.fn());
    unsubscribe();
    expect(BackHandler.addEventListener.mock.results[0].value.remove).toHaveBeenCalledOnce();
  });
});
